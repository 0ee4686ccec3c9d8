import { checkReminder } from "../../rules/validation.js";
import { selectReminders } from "../selectors.js";
import { reminderPermissionChanged, showToast } from "../slices/app.js";
import { reminderRemoved, reminderSaved, reminderScheduled } from "../slices/records.js";

/** Calls to the scheduler take turns: a permission dialog can hold one up while others arrive. */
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
        await job({ apply, scheduler: reminderScheduler, reminders: selectReminders(getState()) });
        dispatch(reminderPermissionChanged(await reminderScheduler.permissionStatus()));
      } catch {
        dispatch(showToast("error", "remindersFailed"));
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
export const reconcileReminders = ({ mayAsk = false } = {}) =>
  withScheduler(async ({ apply, scheduler, reminders }) => {
    await scheduler.cancelAll();
    if (!mayAsk && (await scheduler.permissionStatus()) !== "granted") return;
    for (const { id } of reminders) {
      if ((await apply(id)) === "denied") return;
    }
  });
