import { selectReminders, selectRemindersDenied } from "../../store/selectors.js";
import { deleteAllData, enterForeground } from "../../store/thunks/lifecycle.js";
import { removeReminder, saveReminder } from "../../store/thunks/reminders.js";
import { failure } from "../support/device.js";
import { freshApp, onboard } from "./parent.js";

let app;
let notifications;

beforeEach(async () => {
  app = await freshApp();
  notifications = app.device.notifications;
});

const begin = (...reminderTimes) => app.run(onboard({ reminderTimes }));
const reminderAt = (time) => app.select(selectReminders).find((row) => row.time === time);
const change = (time, changes) => saveReminder({ ...reminderAt(time), ...changes });
const stored = () => app.device.file.query("SELECT * FROM reminders ORDER BY time");

test("onboarding schedules its reminders after one question, and stores their ids", async () => {
  await begin("18:00", "09:30");
  expect([notifications.times(), notifications.asked]).toEqual([["09:30", "18:00"], 1]);
  expect(stored()).toEqual([
    { id: "id-3", time: "09:30", enabled: 1, notificationId: "notification-id-3" },
    { id: "id-2", time: "18:00", enabled: 1, notificationId: "notification-id-2" },
  ]);
});

test("permission is asked for only on turning a reminder on", async () => {
  await begin();
  await app.run(saveReminder({ time: "09:30", enabled: false }), enterForeground());
  await app.run(change("09:30", { time: "10:00" }));
  app = await app.relaunch();
  expect([notifications.asked, app.select(selectRemindersDenied)]).toEqual([0, false]);
  await app.run(change("10:00", { enabled: true }));
  expect([notifications.asked, notifications.times()]).toEqual([1, ["10:00"]]);
});

test("moving, turning off and removing reach the system", async () => {
  await begin("09:30", "14:00", "18:00");
  await app.run(
    change("09:30", { time: "20:00" }),
    change("14:00", { enabled: false }),
    removeReminder(reminderAt("18:00").id),
  );
  expect(notifications.times()).toEqual(["20:00"]);
  expect(stored()).toMatchObject([
    { time: "14:00", enabled: 0, notificationId: null },
    { time: "20:00", enabled: 1, notificationId: "notification-id-2" },
  ]);
});

test("a fourth reminder and a shared time are refused, counting those that are off", async () => {
  await begin("09:30", "14:00", "18:00");
  await app.run(change("14:00", { enabled: false }));
  expect(app.dispatch(saveReminder({ time: "20:00" }))).toBe("tooManyReminders");
  expect(app.dispatch(change("18:00", { time: "14:00" }))).toBe("reminderTimeTaken");
  await app.run();
  expect(stored().map(({ time }) => time)).toEqual(["09:30", "14:00", "18:00"]);
  expect(notifications.times()).toEqual(["09:30", "18:00"]);
});

test("two reminders can trade times within one save", async () => {
  await begin("09:30", "14:00");
  app.dispatch(change("09:30", { time: "07:00" }));
  app.dispatch(change("14:00", { time: "09:30" }));
  await app.run(change("07:00", { time: "14:00" }));
  expect(stored().map(({ id, time }) => `${id} ${time}`)).toEqual(["id-3 09:30", "id-2 14:00"]);
});

test("denied, the list warns and stays editable, and it starts once allowed", async () => {
  notifications.answer = "denied";
  await begin("09:30", "14:00");
  await app.run(saveReminder({ time: "18:00" }), change("14:00", { enabled: false }));
  expect([app.select(selectRemindersDenied), app.toasts()]).toEqual([true, ["remindersDenied"]]);
  expect(stored().map(({ notificationId }) => notificationId)).toEqual([null, null, null]);

  notifications.permission = "granted";
  await app.run(enterForeground());
  expect(app.select(selectRemindersDenied)).toBe(false);
  expect(notifications.times()).toEqual(["09:30", "18:00"]);
});

test("permission that is taken away shows the warning, and leaves no stale id", async () => {
  await begin("09:30");
  notifications.permission = "denied";
  await app.run(enterForeground());
  expect(app.select(selectRemindersDenied)).toBe(true);
  expect(stored()).toMatchObject([{ enabled: 1, notificationId: null }]);
});

test("a dialog that is waved away is not repeated, and the list warns", async () => {
  notifications.answer = "undetermined";
  await begin("09:30", "14:00");
  await app.run(enterForeground());
  expect([notifications.asked, app.select(selectRemindersDenied)]).toEqual([1, true]);
});

test("after a kill during the dialog, a reminder that cannot appear has its warning", async () => {
  app.device.delay(/reminderScheduler.schedule/);
  await begin("09:30");
  app = await app.relaunch();
  expect(reminderAt("09:30").enabled).toBe(true);
  expect(app.select(selectRemindersDenied)).toBe(true);
});

test("returning to the app restores what a failure left unscheduled", async () => {
  await begin("09:30");
  app.device.at(/reminderScheduler/, failure);
  await app.run(saveReminder({ time: "14:00" }), removeReminder(reminderAt("09:30").id));
  expect(notifications.times()).toEqual(["09:30"]);
  app.device.mend();
  await app.run(enterForeground());
  expect(notifications.times()).toEqual(["14:00"]);
});

test.each([
  ["removing the reminder", () => removeReminder(reminderAt("09:30").id)],
  ["Delete all data", deleteAllData],
])("%s while it is being scheduled leaves no notification", async (_, remove) => {
  const answer = app.device.delay(/reminderScheduler.schedule/);
  await begin("09:30");
  await app.run(remove());
  await answer();
  expect([notifications.times(), stored()]).toEqual([[], []]);
});
