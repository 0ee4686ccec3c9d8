import { SCENES } from "../../data/scenes.js";
import { partOfDay } from "../../rules/days.js";
import { selectOnboarded } from "../selectors.js";
import { showToast, statusChanged, todayChanged } from "../slices/app.js";
import { playerClosed } from "../slices/player.js";
import { recordsErased, recordsLoaded } from "../slices/records.js";
import { sweepPhotoFiles } from "./photos.js";
import { pauseSession, recoverSession, resumeSession } from "./player.js";
import { reconcileReminders } from "./reminders.js";

export const refreshToday =
  () =>
  (dispatch, _, { clock }) => {
    dispatch(
      todayChanged({
        today: clock.dayOf(clock.now()),
        partOfDay: partOfDay(clock.timeOf(clock.now())),
      }),
    );
  };

/**
 * Makes everything outside the database agree with it, and resolves with whether that worked. It
 * runs at each launch, which finishes a "Delete all data" that was cut short.
 */
const tidyUp =
  () =>
  async (dispatch, getState, { photoFiles, sharing, system }) => {
    system.refreshWidgets();
    const reconciled = dispatch(reconcileReminders());
    const files = await Promise.allSettled([
      dispatch(sweepPhotoFiles()),
      photoFiles.clearPicked(),
      selectOnboarded(getState()) || sharing.clear(),
    ]);
    return (await reconciled) && files.every(({ status }) => status === "fulfilled");
  };

export const openApp =
  () =>
  async (dispatch, _, { database, saves, system }) => {
    try {
      await saves.replace(async () => dispatch(recordsLoaded(await database.load())));
    } catch {
      dispatch(statusChanged("damaged"));
      return false;
    }
    dispatch(refreshToday());
    dispatch(recoverSession());
    dispatch(statusChanged("ready"));
    system.prepare(SCENES);
    await dispatch(tidyUp());
    return true;
  };

export const enterBackground =
  () =>
  (dispatch, _, { saves }) => {
    dispatch(pauseSession());
    return saves.save();
  };

/** Accounts for the time that passed while the app was away. */
export const catchUp = () => (dispatch) => {
  dispatch(refreshToday());
  dispatch(resumeSession());
};

export const enterForeground =
  () =>
  (dispatch, _, { system }) => {
    dispatch(catchUp());
    system.refreshWidgets();
    return dispatch(reconcileReminders());
  };

export const deleteAllData =
  () =>
  async (dispatch, _, { database, saves }) => {
    try {
      await saves.replace(async () => {
        await database.empty();
        dispatch(playerClosed());
        dispatch(recordsErased());
      });
    } catch {
      dispatch(showToast("error", "deleteFailed"));
      return;
    }
    // Deleted rows are already overwritten, so a vacuum that fails leaves only empty space.
    const [tidied] = await Promise.allSettled([dispatch(tidyUp()), database.vacuum()]);
    dispatch(
      tidied.value ? showToast("success", "deleted") : showToast("error", "deleteUnfinished"),
    );
  };

export const retryOpening = () => async (dispatch) => {
  if (!(await dispatch(openApp()))) dispatch(showToast("error", "stillDamaged"));
};

/** Starts afresh when the database cannot be opened. */
export const resetDatabase =
  () =>
  async (dispatch, _, { database }) => {
    // There may be no file to remove; opening again shows whether the way is clear.
    await Promise.allSettled([database.destroy()]);
    await dispatch(retryOpening());
  };
