import { SAVE } from "../../services/database/queries.js";
import {
  selectDay,
  selectLatestMilestone,
  selectSessions,
  selectStanding,
  selectStreak,
  selectTimeline,
  selectToast,
  selectTodaySummary,
  selectUnseenCount,
} from "../../store/selectors.js";
import { milestonesSeen } from "../../store/slices/records.js";
import { enterForeground } from "../../store/thunks/lifecycle.js";
import { exportCsv, shareMilestoneCard } from "../../store/thunks/outside.js";
import { playScene } from "../../store/thunks/player.js";
import { setGoal } from "../../store/thunks/profile.js";
import { deleteSession, saveEditedSession } from "../../store/thunks/sessions.js";
import { addSession, lengthsIn, onboardedApp, play, unlockedIn, watch } from "./parent.js";

let app;

beforeEach(async () => {
  app = await onboardedApp();
});

async function threeDaysRunning() {
  await app.run(addSession(app, "2027-01-06", 60), addSession(app, "2027-01-05", 30));
  await play(app, "dots", 15);
}

test("two days added by hand and one timed make a 3-day streak", async () => {
  await threeDaysRunning();
  expect(lengthsIn(app)).toEqual([30, 60, 15]);
  expect(app.select(selectStreak)).toBe(3);
  expect(app.select(selectLatestMilestone).title).toBe("3-Day Streak");
});

test("a session and its unlocks are one statement, sent before anything else can run", async () => {
  const { steps } = app.device;
  steps.length = 0;
  const saving = app.run(addSession(app, "2027-01-06", 60));
  expect(steps).toEqual([SAVE]);
  await saving;
  expect(steps).toEqual([SAVE]);
  expect(unlockedIn(await app.relaunch())).toEqual(["sessions-1"]);
});

test("deleting breaks the streak, and takes no milestone away", async () => {
  await threeDaysRunning();
  await app.run(deleteSession("2027-01-06 07:00"));
  const next = await app.relaunch();
  expect(lengthsIn(next)).toEqual([30, 15]);
  expect(next.select(selectStanding)).toMatchObject({ streak: 1, sessions: 2 });
  expect(unlockedIn(next)).toEqual(["sessions-1", "streak-3"]);
});

test("an edit changes the day's total, and can meet the goal and unlock", async () => {
  await play(app, "dots", 12);
  const [session] = app.select(selectSessions);
  await app.run(saveEditedSession({ ...session, durationSec: 900 }));
  expect(app.select(selectToast).values).toEqual({ count: 1, title: "Lift-Off" });
  expect((await app.relaunch()).select(selectTodaySummary)).toMatchObject({
    totalSec: 900,
    sessionCount: 1,
    goalMet: true,
  });
});

test("a new goal leaves earlier days as they were", async () => {
  await app.run(addSession(app, "2027-01-01", 600), addSession(app, "2027-01-07", 600));
  app.device.pass(86_400);
  await app.run(setGoal(3), setGoal(15), addSession(app, "2027-01-08", 600));
  const next = await app.relaunch();
  const days = ["2027-01-01", "2027-01-07", "2027-01-08"].map((day) => next.select(selectDay, day));
  expect(days).toMatchObject([
    { goalMin: 10, goalMet: true },
    { goalMin: 10, goalMet: true },
    { goalMin: 15, goalMet: false },
  ]);
});

test("milestones are new until they have been seen", async () => {
  await threeDaysRunning();
  expect(app.select(selectUnseenCount)).toBe(2);
  await app.run(milestonesSeen());
  expect((await app.relaunch()).select(selectUnseenCount)).toBe(0);
});

test("a running session recomputes nothing about the history", async () => {
  await threeDaysRunning();
  const selectors = [selectTimeline, selectTodaySummary, selectStanding];
  const before = selectors.map((selector) => app.select(selector));
  await app.run(playScene("ocean"));
  await watch(app, 11);
  selectors.forEach((selector, index) => expect(app.select(selector)).toBe(before[index]));
});

test("the export is oldest first, and the same after a flight", async () => {
  await threeDaysRunning();
  app.device.zone = "America/Los_Angeles";
  await app.run(enterForeground(), exportCsv());
  expect(app.device.exports).toEqual([
    {
      name: "liftling-sessions-2027-01-06.csv",
      mimeType: "text/csv",
      encoding: "utf8",
      content: [
        "date,start_time,end_time,duration_seconds,scenes,source",
        "2027-01-05,2027-01-05T07:00:00,2027-01-05T07:00:30,30,,manual",
        "2027-01-06,2027-01-06T07:00:00,2027-01-06T07:01:00,60,,manual",
        "2027-01-07,2027-01-07T08:00:00,2027-01-07T08:00:15,15,dots,timer",
      ].join("\r\n"),
    },
  ]);
});

test("an empty history gives a message instead of a file", async () => {
  await app.run(exportCsv());
  expect([app.device.exports, app.toasts()]).toEqual([[], ["nothingToExport"]]);
});

test("a milestone's card is shared as a PNG", async () => {
  await app.run(shareMilestoneCard("pro", async () => "iVBORw=="));
  expect(app.device.exports).toEqual([
    { name: "liftling-pro.png", content: "iVBORw==", encoding: "base64", mimeType: "image/png" },
  ]);
});
