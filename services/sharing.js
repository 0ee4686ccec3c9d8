import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { ensureFolder, removeIfPresent } from "./folders.js";

const APPLE_TYPES = { "text/csv": "public.comma-separated-values-text", "image/png": "public.png" };

const exportsFolder = () => new Directory(Paths.cache, "exports");

export const sharing = {
  /** Writes a file and offers it in the share sheet. It stays, since another app may read it later. */
  async share({ name, content, encoding, mimeType }) {
    const file = new File(ensureFolder(exportsFolder()), name);
    file.create({ overwrite: true });
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] });
  },

  clear: async () => removeIfPresent(exportsFolder()),
};
