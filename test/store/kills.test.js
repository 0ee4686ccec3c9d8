import { selectPhotos, selectStatus } from "../../store/selectors.js";
import { playScene } from "../../store/thunks/player.js";
import { deleteSession } from "../../store/thunks/sessions.js";
import { createDevice, kill } from "../support/device.js";
import { atEachStep } from "./faults.js";
import {
  addSession,
  freshApp,
  lengthsIn,
  onboard,
  onboardedApp,
  pickPhotos,
  play,
  unlockedIn,
  watch,
} from "./parent.js";

/** The different things that `observe` finds on the launch after a kill, in order of the steps. */
async function outcomesOfKills(arrange, act, observe) {
  const outcomes = new Set();
  const check = async (app, second) =>
    outcomes.add(JSON.stringify(await observe(await app.relaunch(), second)));
  await atEachStep({ arrange, act, check, fault: kill });
  return [...outcomes].map((outcome) => JSON.parse(outcome));
}

const history = (app) => [lengthsIn(app), unlockedIn(app)];

test("a session loses at most 5 s, and is never saved twice or without its unlock", async () => {
  const outcomes = await outcomesOfKills(
    onboardedApp,
    (app) => play(app, "stripes", 22),
    async (app, second) => [second, ...history(await app.relaunch())],
  );
  expect(outcomes).toEqual([
    [0, [], []],
    [5, [], []],
    [10, [], []],
    [15, [10], ["sessions-1"]],
    [20, [15], ["sessions-1"]],
    [22, [20], ["sessions-1"]],
  ]);
});

test("a launch that is killed while recovering a session leaves it for the next", async () => {
  async function interrupted() {
    const app = await onboardedApp();
    await app.run(playScene("dots"));
    await watch(app, 17);
    return app;
  }
  const outcomes = await outcomesOfKills(interrupted, (app) => app.device.launch(), history);
  expect(outcomes).toEqual([[[15], ["sessions-1"]]]);
});

test.each([
  ["adding", (app) => addSession(app, "2027-01-06", 900)],
  ["editing", (app) => addSession(app, "2027-01-05", 900)],
  ["deleting", () => deleteSession("2027-01-05 07:00")],
])("%s a session, cut short, leaves the history as it was", async (_, action) => {
  async function withOne() {
    const app = await onboardedApp();
    await app.run(addSession(app, "2027-01-05", 60));
    return app;
  }
  const outcomes = await outcomesOfKills(withOne, (app) => app.run(action(app)), history);
  expect(outcomes).toEqual([[[60], ["sessions-1"]]]);
});

test("onboarding is stored whole or not at all, and so are its notifications", async () => {
  async function allowed() {
    const app = await freshApp();
    app.device.notifications.permission = "granted";
    return app;
  }
  const outcomes = await outcomesOfKills(
    allowed,
    (app) => app.run(onboard({ reminderTimes: ["09:30", "14:00"] })),
    (app) => {
      const { profile, settings, goalChanges, reminders } = app.records();
      const counts = [goalChanges.length, reminders.length];
      return [profile?.name, settings.onboardingDone, counts, app.device.notifications.times()];
    },
  );
  expect(outcomes).toEqual([
    [null, false, [0, 0], []],
    ["Mila", true, [1, 2], ["09:30", "14:00"]],
  ]);
});

test("the very first launch can be killed while it makes the tables", async () => {
  async function unopened() {
    const device = await createDevice();
    const relaunch = () => {
      device.mend();
      return device.launch();
    };
    return { device, relaunch };
  }
  const outcomes = await outcomesOfKills(
    unopened,
    ({ device }) => device.launch(),
    (app) => app.select(selectStatus),
  );
  expect(outcomes).toEqual(["ready"]);
});

test("an import leaves no record without a file, and no file without a record", async () => {
  const outcomes = await outcomesOfKills(
    onboardedApp,
    (app) => pickPhotos(app, "mum", "dad"),
    ({ select, device }) => ({
      shown: select(selectPhotos).map(({ uri }) => uri),
      files: [...device.photos.values(), ...device.picked],
    }),
  );
  expect(outcomes).toEqual([
    { shown: [], files: [] },
    { shown: ["mum"], files: ["mum"] },
    { shown: ["mum", "dad"], files: ["mum", "dad"] },
  ]);
});
