import { MAX_PHOTOS } from "../../data/limits.js";
import { selectPhotos, selectProfile } from "../selectors.js";
import { photoFilesListed, showToast } from "../slices/app.js";
import { photoAdded, photoRemoved } from "../slices/records.js";

/** Notes which photo files exist, and removes those that no record names. */
export const sweepPhotoFiles =
  () =>
  async (dispatch, getState, { photoFiles }) => {
    const uris = await photoFiles.list();
    dispatch(photoFilesListed(uris));
    const kept = new Set(selectPhotos(getState()).map((photo) => photo.localUri));
    await Promise.all(
      Object.keys(uris)
        .filter((name) => !kept.has(name))
        .map(photoFiles.remove),
    );
  };

const importPhoto =
  (picked, isErased) =>
  async (dispatch, _, { photoPicker, photoFiles, clock, newId }) => {
    const id = newId();
    const localUri = `${id}.jpg`;
    await photoFiles.keep(localUri, await photoPicker.shrink(picked));
    dispatch(photoFilesListed(await photoFiles.list()));
    if (isErased()) await photoFiles.remove(localUri);
    else dispatch(photoAdded({ id, localUri, addedAt: clock.now() }));
  };

/** Imports take turns, since each counts on the room that is left and clears the picker's copies. */
export const addPhotos =
  () =>
  (dispatch, getState, { photoPicker, photoFiles, inImportTurn }) => {
    const room = () => MAX_PHOTOS - selectPhotos(getState()).length;
    // An import goes on after its screen is left, and so can be overtaken by "Delete all data".
    const babyId = selectProfile(getState()).id;
    const isErased = () => selectProfile(getState())?.id !== babyId;

    return inImportTurn(async () => {
      if (room() <= 0 || isErased()) return;
      let unreadable = 0;
      let leftOver = 0;
      try {
        // One at a time: a single large picture can take 200 MB while it is open.
        for (const picked of await photoPicker.pick(room())) {
          if (isErased()) break;
          if (room() <= 0) leftOver++;
          else await dispatch(importPhoto(picked, isErased)).catch(() => unreadable++);
        }
      } catch {
        dispatch(showToast("error", "photosFailed"));
      }
      // Copies that cannot be cleared now are cleared at the next launch.
      await Promise.allSettled([photoFiles.clearPicked()]);
      if (isErased()) return;
      if (unreadable > 0) dispatch(showToast("error", "photosUnreadable", { count: unreadable }));
      else if (leftOver > 0) dispatch(showToast("info", "photosLeftOver", { count: leftOver }));
    });
  };

export const removePhoto =
  (photo) =>
  async (dispatch, _, { photoFiles }) => {
    dispatch(photoRemoved(photo.id));
    // A file that cannot be removed now is swept up at the next launch.
    await Promise.allSettled([photoFiles.remove(photo.localUri)]);
  };
