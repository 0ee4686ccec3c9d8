import { milestonesSeen, photoMoved, settingsChanged } from "../../store/slices/records.js";
import {
  deleteAllData,
  enterBackground,
  enterForeground,
  openApp,
} from "../../store/thunks/lifecycle.js";
import { removePhoto } from "../../store/thunks/photos.js";
import { endSession, playScene } from "../../store/thunks/player.js";
import { saveProfile, setGoal, toggleFavourite } from "../../store/thunks/profile.js";
import { removeReminder, saveReminder } from "../../store/thunks/reminders.js";
import { deleteSession } from "../../store/thunks/sessions.js";
import { addSession, freshApp, onboard, onboardedApp, pickPhotos, watch } from "./parent.js";

async function inUse() {
  const app = await onboardedApp({ reminderTimes: ["09:30"] });
  await pickPhotos(app, "mum", "dad");
  await app.run(addSession(app, "2027-01-05", 60));
  return app;
}

async function playing() {
  const app = await onboardedApp();
  await app.run(playScene("dots"));
  await watch(app, 12);
  return app;
}

async function longAway() {
  const app = await playing();
  await app.run(enterBackground());
  app.device.pass(600);
  return app;
}

const everythingOn = ({ file, photos, notifications }) => ({
  tables: file
    .query("SELECT name FROM sqlite_master WHERE type = 'table'")
    .map(({ name }) => file.query(`SELECT * FROM ${name} ORDER BY 1`)),
  photos: [...photos],
  notifications: notifications.times(),
});

test.each([
  ["finishing onboarding", freshApp, () => onboard({ reminderTimes: ["09:30"] })],
  ["starting a scene", inUse, () => playScene("dots")],
  ["switching scene", playing, () => playScene("ocean")],
  ["ending a session", playing, () => endSession()],
  ["leaving the app", playing, () => enterBackground()],
  ["returning too late", longAway, () => enterForeground()],
  ["opening on a checkpoint", playing, () => openApp()],
  ["adding a session", inUse, (app) => addSession(app, "2027-01-06", 900)],
  ["deleting a session", inUse, () => deleteSession("2027-01-05 07:00")],
  ["saving the profile", inUse, () => saveProfile({ name: "Noor" })],
  ["setting the goal", inUse, () => setGoal(3)],
  ["changing a setting", inUse, () => settingsChanged({ soundOn: false })],
  ["seeing milestones", inUse, () => milestonesSeen()],
  ["adding a reminder", inUse, () => saveReminder({ time: "14:00" })],
  ["removing a reminder", inUse, () => removeReminder("id-2")],
  ["moving a photo", inUse, () => photoMoved({ id: "id-3", to: 1 })],
  ["removing a photo", inUse, () => removePhoto({ id: "id-3", localUri: "id-3.jpg" })],
  ["deleting all data", inUse, () => deleteAllData()],
])("%s twice is the same as once", async (_, arrange, action) => {
  const [once, together, apart] = [await arrange(), await arrange(), await arrange()];
  const before = everythingOn(once.device);
  await once.run(action(once));
  await together.run(action(together), action(together));
  await apart.run(action(apart));
  await apart.run(action(apart));

  const after = everythingOn(once.device);
  expect(after).not.toEqual(before);
  for (const twice of [together, apart]) {
    expect(everythingOn(twice.device)).toEqual(after);
    expect(twice.records()).toEqual(once.records());
    expect(new Set(twice.toasts())).toEqual(new Set(once.toasts()));
  }
});

test("a heart tapped twice is off again", async () => {
  const app = await onboardedApp();
  await app.run(toggleFavourite("dots"), toggleFavourite("ocean"), toggleFavourite("dots"));
  expect(app.device.file.query("SELECT sceneId FROM favourites")).toEqual([{ sceneId: "ocean" }]);
});
