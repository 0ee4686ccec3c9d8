import { tidyName } from "../../rules/validation.js";
import { selectOnboarded, selectRemindersDenied } from "../selectors.js";
import { showToast } from "../slices/app.js";
import {
  favouriteToggled,
  goalSet,
  profileSaved,
  reminderSaved,
  settingsChanged,
} from "../slices/records.js";
import { reconcileReminders } from "./reminders.js";

export const saveProfile = (profile) => profileSaved({ ...profile, name: tidyName(profile.name) });

export const setGoal =
  (dailyGoalMin) =>
  (dispatch, _, { clock }) => {
    dispatch(goalSet({ localDate: clock.dayOf(clock.now()), dailyGoalMin }));
  };

export const toggleFavourite =
  (sceneId) =>
  (dispatch, _, { clock }) => {
    dispatch(favouriteToggled({ sceneId, addedAt: clock.now() }));
  };

export const finishOnboarding =
  ({ name, birthDate, dailyGoalMin, reminderTimes }) =>
  async (dispatch, getState, { clock, newId }) => {
    if (selectOnboarded(getState())) return;
    dispatch(saveProfile({ id: newId(), name, birthDate, createdAt: clock.now() }));
    dispatch(setGoal(dailyGoalMin));
    for (const time of reminderTimes) {
      dispatch(reminderSaved({ id: newId(), time, enabled: true, notificationId: null }));
    }
    dispatch(settingsChanged({ onboardingDone: true }));

    if (reminderTimes.length === 0) return;
    await dispatch(reconcileReminders({ mayAsk: true }));
    if (selectRemindersDenied(getState())) dispatch(showToast("info", "remindersDenied"));
  };
