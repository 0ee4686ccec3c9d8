import { MAX_PHOTOS } from "../../data/limits.js";
import { selectPhotos } from "../selectors.js";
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
  (picked) =>
  async (dispatch, _, { photoPicker, photoFiles, clock, newId }) => {
    const id = newId();
    const localUri = `${id}.jpg`;
    await photoFiles.keep(localUri, await photoPicker.shrink(picked));
    dispatch(photoFilesListed(await photoFiles.list()));
    dispatch(photoAdded({ id, localUri, addedAt: clock.now() }));
  };

export const addPhotos =
  () =>
  async (dispatch, getState, { photoPicker, photoFiles }) => {
    const room = () => MAX_PHOTOS - selectPhotos(getState()).length;
    if (room() <= 0) return;
    let unreadable = 0;
    let leftOver = 0;
    try {
      // One at a time: a single large picture can take 200 MB while it is open.
      for (const picked of await photoPicker.pick(room())) {
        if (room() <= 0) leftOver++;
        else await dispatch(importPhoto(picked)).catch(() => unreadable++);
      }
      await photoFiles.clearPicked();
    } catch {
      dispatch(showToast("error", "photosFailed"));
    }
    if (unreadable > 0) dispatch(showToast("error", "photosUnreadable", { count: unreadable }));
    else if (leftOver > 0) dispatch(showToast("info", "photosLeftOver", { count: leftOver }));
  };

export const removePhoto =
  (photo) =>
  async (dispatch, _, { photoFiles }) => {
    dispatch(photoRemoved(photo.id));
    // A file that cannot be removed now is swept up at the next launch.
    await Promise.allSettled([photoFiles.remove(photo.localUri)]);
  };
