import { Directory, File, Paths } from "expo-file-system";

import { ensureFolder, removeIfPresent } from "./folders.js";

// Where the picker and the manipulator leave their copies. The picker's still hold the location.
const PICKED_FOLDERS = ["ImagePicker", "ImageManipulator"];

const folder = () => ensureFolder(new Directory(Paths.document, "photos"));

/** The app's own copies of photos, by file name: an update can change the folder's path on iOS. */
export const photoFiles = {
  list: async () =>
    Object.fromEntries(
      folder()
        .list()
        .map((file) => [file.name, file.uri]),
    ),
  keep: async (name, sourceUri) => new File(sourceUri).move(new File(folder(), name)),
  remove: async (name) => removeIfPresent(new File(folder(), name)),
  clearPicked: async () =>
    PICKED_FOLDERS.forEach((name) => removeIfPresent(new Directory(Paths.cache, name))),
};
