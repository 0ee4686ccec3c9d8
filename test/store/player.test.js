import {
  selectIsPaused,
  selectIsTiming,
  selectOutcome,
  selectSessionDay,
  selectSessions,
  selectStreak,
  selectToast,
  selectTodaySummary,
} from "../../store/selectors.js";
import { settingsChanged } from "../../store/slices/records.js";
import { enterBackground, enterForeground, refreshToday } from "../../store/thunks/lifecycle.js";
import { endSession, playScene, tickSession } from "../../store/thunks/player.js";
import { MORNING } from "../support/device.js";
import { lengthsIn, onboardedApp, unlockedIn, watch } from "./parent.js";

let app;
let device;

beforeEach(async () => {
  app = await onboardedApp();
  device = app.device;
});

async function playFor(seconds) {
  await app.run(playScene("stripes"));
  await watch(app, seconds);
}

test("two minutes over two scenes are one session, which unlocks First Session", async () => {
  await playFor(60);
  await app.run(playScene("bubbles"));
  await watch(app, 60);
  await app.run(endSession());

  const session = {
    id: "id-2",
    startedAt: MORNING,
    endedAt: MORNING + 120_000,
    durationSec: 120,
    sceneIds: "stripes,bubbles",
    source: "timer",
    localDate: "2027-01-07",
    utcOffsetMin: 60,
  };
  expect(app.select(selectOutcome)).toEqual({ session, unlockedIds: ["sessions-1"] });
  expect(app.select(selectTodaySummary)).toMatchObject({ totalSec: 120, goalMin: 10 });
  expect((await app.relaunch()).records()).toMatchObject({
    sessions: [session],
    checkpoint: null,
    unlocks: [{ milestoneId: "sessions-1", unlockedAt: MORNING + 120_000, seen: false }],
    settings: { lastSceneId: "bubbles" },
  });
});

test.each([
  [9.999, [], ["tooShort"]],
  [10, [10], []],
])("after %d s, %j is saved", async (seconds, lengths, toasts) => {
  await playFor(0);
  device.pass(seconds);
  await app.run(endSession());
  expect(app.toasts()).toEqual(toasts);
  expect(lengthsIn(await app.relaunch())).toEqual(lengths);
});

test("the widgets hear of the session, and not of each checkpoint", async () => {
  await playFor(0);
  device.widgetRefreshes = 0;
  await watch(app, 30);
  expect(device.widgetRefreshes).toBe(0);
  await app.run(endSession());
  expect(device.widgetRefreshes).toBe(1);
});

describe("in the background", () => {
  async function leaveFor(seconds) {
    await app.run(enterBackground());
    expect(app.select(selectIsPaused)).toBe(true);
    device.wall += seconds * 1000;
    await app.run(enterForeground());
  }

  test("two minutes away pause the session", async () => {
    await playFor(33);
    await leaveFor(120);
    await watch(app, 7);
    await app.run(endSession());
    expect(app.select(selectSessions)).toMatchObject([
      { durationSec: 40, endedAt: MORNING + 160_000 },
    ]);
  });

  test.each([121, 86_400, -1])("%d s away end it where it was left", async (away) => {
    await playFor(33);
    await leaveFor(away);
    expect(app.select(selectIsTiming)).toBe(false);
    expect(app.select(selectOutcome).session.endedAt).toBe(MORNING + 33_000);
    expect(lengthsIn(await app.relaunch())).toEqual([33]);
  });

  test("a short session that is left is dropped, with the reason", async () => {
    await playFor(6);
    await leaveFor(300);
    expect([lengthsIn(app), app.toasts()]).toEqual([[], ["tooShort"]]);
  });

  test("ticks that still arrive add nothing", async () => {
    await playFor(12);
    await app.run(enterBackground());
    await watch(app, 20);
    expect(lengthsIn(await app.relaunch())).toEqual([12]);
  });
});

describe("after a kill", () => {
  test("the next launch saves up to the checkpoint and says so, once", async () => {
    await playFor(49);
    device.pass(3 * 86_400);
    const second = await app.relaunch();
    expect(second.select(selectSessions)).toMatchObject([
      { durationSec: 45, localDate: "2027-01-07" },
    ]);
    expect(second.select(selectToast)).toMatchObject({ key: "recovered", values: { seconds: 45 } });

    const third = await app.relaunch();
    expect([lengthsIn(third), unlockedIn(third), third.toasts()]).toEqual([
      [45],
      ["sessions-1"],
      [],
    ]);
  });

  test("a checkpoint under 10 s is dropped, with the reason", async () => {
    await playFor(9);
    const next = await app.relaunch();
    expect([lengthsIn(next), next.toasts()]).toEqual([[], ["tooShort"]]);
    expect(device.file.query("SELECT * FROM checkpoint")).toEqual([]);
  });
});

describe("at 60 minutes", () => {
  test.each([
    [true, 1],
    [false, 0],
  ])("the session ends by itself; with sound %s there are %d chimes", async (soundOn, chimes) => {
    await app.run(settingsChanged({ soundOn }));
    await playFor(0);
    device.pass(3598);
    await watch(app, 1);
    expect(app.select(selectIsTiming)).toBe(true);
    await watch(app, 1);
    expect(app.select(selectIsTiming)).toBe(false);
    await watch(app, 2);
    expect([lengthsIn(await app.relaunch()), device.chimes]).toEqual([[3600], chimes]);
  });

  test("a late tick still saves exactly an hour", async () => {
    await playFor(0);
    device.pass(5000);
    await app.run(tickSession());
    expect(app.select(selectSessions)).toMatchObject([
      { durationSec: 3600, endedAt: MORNING + 3_600_000 },
    ]);
  });
});

test.each([
  ["the clock is set a day ahead", () => (device.wall += 86_400_000)],
  ["the clock is set a day back", () => (device.wall -= 86_400_000)],
  ["the zone changes", () => (device.zone = "Pacific/Honolulu")],
])("a session is unmoved when %s", async (_, change) => {
  await playFor(20);
  change();
  await app.run(refreshToday());
  await watch(app, 20);
  await app.run(endSession());
  expect((await app.relaunch()).select(selectSessions)).toMatchObject([
    { endedAt: MORNING + 40_000, durationSec: 40, localDate: "2027-01-07", utcOffsetMin: 60 },
  ]);
});

test("a session over midnight counts wholly towards the day it began", async () => {
  device.wall = Date.parse("2027-01-07T23:59:50+01:00");
  await playFor(30);
  await app.run(refreshToday());
  expect(app.select(selectSessionDay).localDate).toBe("2027-01-07");
  await app.run(endSession());
  expect(app.select(selectTodaySummary)).toMatchObject({ localDate: "2027-01-08", totalSec: 0 });
  expect(app.select(selectStreak)).toBe(1);

  device.pass(86_400);
  await app.run(enterForeground());
  expect(app.select(selectStreak)).toBe(0);
});
