import { MILESTONES } from "../../data/milestones.js";
import { daysUpTo } from "../../rules/days.js";
import { measureProgress, newlyReached } from "../../rules/milestones.js";
import { summariseDays } from "../../rules/summaries.js";
import { goal, sessionsOn } from "./history.js";

const reached = (sessions, goalChanges = [], unlocks = []) =>
  newlyReached(measureProgress(sessions, summariseDays(sessions, goalChanges)), unlocks);

const everyOtherDay = (count, durationSec) =>
  daysUpTo("2027-01-31", count * 2)
    .filter((_, index) => index % 2 === 1)
    .map((localDate) => ({ localDate, durationSec, sceneIds: "" }));

test("there are exactly these 26", () => {
  const levels = {};
  for (const { kind, threshold } of MILESTONES) (levels[kind] ??= []).push(threshold);
  expect(levels).toEqual({
    sessions: [1, 10, 25, 50, 100, 200, 365],
    streak: [3, 7, 14, 21, 30, 60],
    totalMinutes: [15, 30, 60, 120, 180, 300, 600, 900, 1200, 1800],
    dayMinutes: [30],
    special: [10, 7],
  });
  const titles = Object.fromEntries(MILESTONES.map(({ id, title }) => [id, title]));
  expect(new Set(Object.values(titles)).size).toBe(26);
  expect(titles).toMatchObject({
    "sessions-1": "First Session",
    "streak-3": "3-Day Streak",
    "dayMinutes-30": "Half Hour Hero",
    explorer: "Explorer",
    pro: "Tummy Time Pro",
  });
});

test("nothing is reached without a session, and nothing is reached twice", () => {
  const one = sessionsOn({ "2027-01-07": 10 });
  expect(reached([])).toEqual([]);
  expect(reached(one)).toEqual(["sessions-1"]);
  expect(reached(one, [], [{ milestoneId: "sessions-1" }])).toEqual([]);
});

test("Half Hour Hero takes 30 whole minutes in one day", () => {
  const earlier = ["sessions-1", "totalMinutes-15"];
  expect(reached(sessionsOn({ "2027-01-07": [900, 899] }))).toEqual(earlier);
  expect(reached(sessionsOn({ "2027-01-06": 900, "2027-01-07": 900 }))).toEqual([
    ...earlier,
    "totalMinutes-30",
  ]);
  expect(reached(sessionsOn({ "2027-01-07": [901, 899] }))).toContain("dayMinutes-30");
});

test("a streak that has ended still counts", () => {
  const lengths = { "2026-05-30": 10, "2026-05-31": 10, "2026-06-01": 10, "2027-01-07": 10 };
  expect(reached(sessionsOn(lengths))).toEqual(["sessions-1", "streak-3"]);
});

test("Explorer takes ten different scenes, and a session without one adds none", () => {
  const played = (...lists) =>
    lists.map((sceneIds) => ({ localDate: "2027-01-07", durationSec: 10, sceneIds }));
  const nine = played("dots,stripes,ocean", "", "dots,forest,space", "name,winter,mirror,faces");
  expect(reached(nine)).not.toContain("explorer");
  expect(reached([...nine, ...played("dots,bubbles")])).toContain("explorer");
});

test("Tummy Time Pro takes any seven days, each judged by its own goal", () => {
  const seven = everyOtherDay(7, 180);
  expect(reached(everyOtherDay(6, 180), [goal("2027-01-01", 3)])).not.toContain("pro");
  expect(reached(seven, [goal("2027-01-01", 3), goal("2027-02-01", 15)])).toContain("pro");
  expect(reached(seven, [goal("2027-01-01", 5), goal("2027-01-31", 3)])).not.toContain("pro");
});

test("all 26 can be reached", () => {
  const year = daysUpTo("2027-12-31", 365).map((localDate, index) => ({
    localDate,
    durationSec: index === 0 ? 1800 : 300,
    sceneIds: `scene-${index % 10}`,
  }));
  expect(reached(year)).toHaveLength(26);
});
