// What a parent does, as the screens dispatch it.
import { draftSession } from "../../rules/sessions.js";
import { selectSessions, selectUnlocks } from "../../store/selectors.js";
import { playerClosed } from "../../store/slices/player.js";
import { addPhotos } from "../../store/thunks/photos.js";
import { endSession, playScene, tickSession } from "../../store/thunks/player.js";
import { finishOnboarding } from "../../store/thunks/profile.js";
import { saveEditedSession } from "../../store/thunks/sessions.js";
import { createDevice } from "../support/device.js";

export const onboard = (answers) =>
  finishOnboarding({
    name: "Mila",
    birthDate: null,
    dailyGoalMin: 10,
    reminderTimes: [],
    ...answers,
  });

export const freshApp = async () => (await createDevice()).launch();

export async function onboardedApp(answers) {
  const app = await freshApp();
  await app.run(onboard(answers));
  return app;
}

/** Lets the player run, ticking each second. */
export async function watch(app, seconds) {
  for (let second = 0; second < seconds; second++) {
    app.device.pass(1);
    await app.run(tickSession());
  }
}

export async function play(app, sceneId, seconds) {
  await app.run(playScene(sceneId));
  await watch(app, seconds);
  await app.run(endSession(), playerClosed());
}

export function addSession({ device: { clock } }, day, durationSec, time = "07:00") {
  const draft = draftSession({ start: { day, time }, durationSec }, clock.now(), clock.offsetAt);
  return saveEditedSession({ id: `${day} ${time}`, ...draft });
}

export function pickPhotos(app, ...uris) {
  app.device.selection = uris;
  return app.run(addPhotos());
}

export const lengthsIn = (app) => app.select(selectSessions).map(({ durationSec }) => durationSec);

export const unlockedIn = (app) => app.select(selectUnlocks).map(({ milestoneId }) => milestoneId);
