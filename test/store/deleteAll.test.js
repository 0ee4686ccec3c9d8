import { DELETE_EVERYTHING } from "../../services/database/queries.js";
import {
  selectIsTiming,
  selectOnboarded,
  selectOnboardingDraft,
  selectToast,
} from "../../store/selectors.js";
import { draftChanged } from "../../store/slices/onboarding.js";
import { deleteAllData, enterBackground } from "../../store/thunks/lifecycle.js";
import { exportCsv } from "../../store/thunks/outside.js";
import { endSession, playScene } from "../../store/thunks/player.js";
import { toggleFavourite } from "../../store/thunks/profile.js";
import { failure, kill } from "../support/device.js";
import { atEachStep } from "./faults.js";
import { addSession, lengthsIn, onboard, onboardedApp, pickPhotos, watch } from "./parent.js";

const NOTHING = { rows: 0, photos: 0, exports: 0, notifications: 0 };
const EVERYTHING = { rows: 8, photos: 1, exports: 1, notifications: 1 };

async function fullApp() {
  const app = await onboardedApp({ name: "Wilhelmina", reminderTimes: ["09:30"] });
  await pickPhotos(app, "mum");
  await app.run(addSession(app, "2027-01-05", 60), toggleFavourite("dots"), exportCsv());
  return app;
}

const leftOn = ({ file, photos, exports, notifications }) => ({
  rows: file
    .query("SELECT name FROM sqlite_master WHERE type = 'table'")
    .flatMap(({ name }) => file.query(`SELECT * FROM ${name}`)).length,
  photos: photos.size,
  exports: exports.length,
  notifications: notifications.times().length,
});

const deleting = { arrange: fullApp, act: (app) => app.run(deleteAllData()) };

test("it leaves no row, file or reminder, and returns to a blank onboarding", async () => {
  const app = await fullApp();
  expect(leftOn(app.device)).toEqual(EVERYTHING);
  app.device.widgetRefreshes = 0;
  await app.run(draftChanged({ name: "Wilhelmina" }), deleteAllData());
  expect(leftOn(app.device)).toEqual(NOTHING);
  expect([app.select(selectOnboarded), app.select(selectOnboardingDraft).name]).toEqual([
    false,
    "",
  ]);
  expect([app.select(selectToast).key, app.device.widgetRefreshes]).toEqual(["deleted", 1]);
  expect(app.device.steps).toContain("VACUUM");
});

test("the name cannot be read from the file afterwards, even if the vacuum fails", async () => {
  const app = await fullApp();
  expect(app.device.file.bytes().includes("Wilhelmina")).toBe(true);
  app.device.at(/VACUUM/, failure);
  await app.run(deleteAllData());
  expect(app.device.file.bytes().includes("Wilhelmina")).toBe(false);
  expect(app.select(selectToast).key).toBe("deleted");
});

describe("nothing comes back from", () => {
  async function expectFreshStart(app) {
    await app.run(enterBackground());
    expect(leftOn(app.device)).toEqual(NOTHING);
    await app.run(onboard({ name: "Noor" }));
    expect((await app.relaunch()).records()).toMatchObject({
      profile: { name: "Noor" },
      sessions: [],
      unlocks: [],
    });
  }

  test("a write that had failed", async () => {
    const app = await fullApp();
    app.device.at(/^INSERT/, failure);
    await app.run(addSession(app, "2027-01-06", 90));
    app.device.mend();
    await app.run(deleteAllData());
    await expectFreshStart(app);
  });

  test("writes that are queued before it and behind it", async () => {
    const app = await fullApp();
    const finish = app.device.delay(/^INSERT/);
    await app.run(addSession(app, "2027-01-06", 90));
    await app.run(addSession(app, "2027-01-04", 90), deleteAllData());
    await app.run(addSession(app, "2027-01-03", 90));
    await finish();
    await expectFreshStart(app);
  });

  test("a running session", async () => {
    const app = await fullApp();
    await app.run(playScene("dots"));
    await watch(app, 15);
    await app.run(deleteAllData());
    expect(app.select(selectIsTiming)).toBe(false);
    await watch(app, 6);
    await app.run(endSession());
    await expectFreshStart(app);
  });
});

test("after a kill at any step, the next launch has everything or nothing", async () => {
  const outcomes = [];
  const check = async (app) => outcomes.push(leftOn((await app.relaunch()).device));
  const steps = await atEachStep({ ...deleting, fault: kill, check });
  const commit = steps.indexOf(DELETE_EVERYTHING);
  expect(steps.slice(commit)).toContain("photoFiles.remove");
  expect(outcomes).toEqual(steps.map((_, index) => (index <= commit ? EVERYTHING : NOTHING)));
});

test("a failure at any statement changes nothing and says so, and a second try works", async () => {
  async function check(app) {
    expect([app.select(selectToast).key, lengthsIn(app)]).toEqual(["deleteFailed", [60]]);
    expect(leftOn(app.device)).toEqual(EVERYTHING);
    await app.run(deleteAllData());
    expect(leftOn(app.device)).toEqual(NOTHING);
  }
  const only = /^DELETE/;
  expect(await atEachStep({ ...deleting, fault: failure, only, check })).toEqual([
    DELETE_EVERYTHING,
  ]);
});

test("a file or reminder that stays is admitted, and goes at the next launch", async () => {
  async function check(app) {
    expect(app.select(selectToast).key).toBe("deleteUnfinished");
    expect(leftOn((await app.relaunch()).device)).toEqual(NOTHING);
  }
  expect(await atEachStep({ ...deleting, fault: failure, only: /^[a-z]/, check })).toEqual(
    expect.arrayContaining(["photoFiles.remove", "sharing.clear", "reminderScheduler.cancelAll"]),
  );
});
