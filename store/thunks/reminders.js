import { checkReminder } from "../../rules/validation.js";
import { selectReminders } from "../selectors.js";
import { reminderPermissionChanged, showToast } from "../slices/app.js";
import { reminderRemoved, reminderSaved, reminderScheduled } from "../slices/records.js";

/**
 * Calls to the scheduler take turns: a permission dialog can hold one up while others arrive.
 * Resolves with whether the job worked.
 */
const withScheduler =
  (job) =>
  (dispatch, getState, { reminderScheduler, inReminderTurn }) =>
    inReminderTurn(async () => {
      // Makes the system agree with the record as it is by now. Scheduling may ask for permission.
      async function apply(id) {
        const reminder = selectReminders(getState()).find((row) => row.id === id);
        const result = reminder?.enabled
          ? await reminderScheduler.schedule(id, reminder.time)
          : await reminderScheduler.cancel(id);
        const notificationId = reminder?.enabled && result !== "denied" ? result : null;
        dispatch(reminderScheduled({ id, notificationId }));
        return result;
      }

      try {
        await job({ apply, scheduler: reminderScheduler });
        const status = await reminderScheduler.permissionStatus();
        // A question that was waved away silences a reminder just as a refusal does.
        const wanted = selectReminders(getState()).some(({ enabled }) => enabled);
        dispatch(reminderPermissionChanged(wanted && status !== "granted" ? "denied" : status));
        return true;
      } catch {
        dispatch(showToast("error", "remindersFailed"));
        return false;
      }
    });

/** Returns the problem's code if the reminder cannot be saved. */
export const saveReminder =
  (changes) =>
  (dispatch, getState, { newId }) => {
    const reminder = { id: newId(), enabled: true, notificationId: null, ...changes };
    const problem = checkReminder(reminder, selectReminders(getState()));
    if (problem) return problem;
    dispatch(reminderSaved(reminder));
    dispatch(withScheduler(({ apply }) => apply(reminder.id)));
    return null;
  };

export const removeReminder = (id) => (dispatch) => {
  dispatch(reminderRemoved(id));
  return dispatch(withScheduler(({ apply }) => apply(id)));
};

/** Sets every reminder afresh, which also follows a change of time zone or of permission. */
export const reconcileReminders =
  ({ mayAsk = false } = {}) =>
  (dispatch, getState) =>
    dispatch(
      withScheduler(async ({ apply, scheduler }) => {
        let allowed = mayAsk || (await scheduler.permissionStatus()) === "granted";
        await scheduler.cancelAll();
        for (const { id } of selectReminders(getState())) {
          if (allowed) allowed = (await apply(id)) !== "denied";
          else dispatch(reminderScheduled({ id, notificationId: null }));
        }
      }),
    );
