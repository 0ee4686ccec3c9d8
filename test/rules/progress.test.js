import { goalOn, goalProgress, isGoalMet, wholeMinutes, withGoalChange } from "../../rules/goal.js";
import { currentStreak, longestStreak } from "../../rules/streak.js";
import { dailySeries, trends } from "../../rules/trends.js";
import { daysWith, goal } from "./history.js";

const TODAY = "2027-01-07";

describe("the goal", () => {
  test("4:59 of 5 minutes shows 4 and is unmet", () => {
    expect([wholeMinutes(299), isGoalMet(299, 5)]).toEqual([4, false]);
    expect([wholeMinutes(300), isGoalMet(300, 5)]).toEqual([5, true]);
  });

  test("the ring follows seconds, and stops when full", () => {
    expect([0, 30, 300, 900].map((seconds) => goalProgress(seconds, 5))).toEqual([0, 0.1, 1, 1]);
  });

  test("seconds are summed before they are rounded", () => {
    expect(daysWith({ [TODAY]: [89, 91] }, [goal(TODAY, 3)]).get(TODAY)).toEqual({
      localDate: TODAY,
      totalSec: 180,
      sessionCount: 2,
      longestSec: 91,
      goalMin: 3,
      goalMet: true,
    });
  });

  test.each([
    ["2026-12-01", 3],
    ["2027-01-03", 3],
    ["2027-01-05", 3],
    ["2027-01-06", 15],
    ["2027-06-01", 15],
  ])("%s is judged by %d minutes", (day, minutes) => {
    expect(goalOn(day, [goal("2027-01-03", 3), goal("2027-01-06", 15)])).toBe(minutes);
  });

  test("a change replaces that day's, and a later one after a flight west", () => {
    const changes = [goal("2027-01-01", 3), goal(TODAY, 5), goal("2027-01-08", 15)];
    expect(withGoalChange(changes, goal(TODAY, 10))).toEqual([changes[0], goal(TODAY, 10)]);
  });
});

test.each([
  ["no history", [], 0, 0],
  ["today alone", [7], 1, 1],
  ["a run that waits for today", [5, 6], 2, 2],
  ["a run that includes today", [5, 6, 7], 3, 3],
  ["a run that lapsed yesterday", [3, 4, 5], 0, 3],
  ["a gap", [1, 2, 3, 6, 7], 2, 3],
  ["days filled in afterwards", [7, 5, 6], 3, 3],
  ["a tomorrow left by a flight west", [6, 7, 8], 2, 3],
])("the streak with %s", (_, dates, current, longest) => {
  const days = daysWith(Object.fromEntries(dates.map((date) => [`2027-01-0${date}`, 1])));
  expect([currentStreak(days, TODAY), longestStreak(days)]).toEqual([current, longest]);
});

test("the rolling average counts empty days, and days before the chart's first bar", () => {
  const days = daysWith({ "2026-12-25": 3500, "2026-12-26": 700, [TODAY]: 70 });
  const series = dailySeries(days, [], TODAY, 7);
  expect(series.map(({ averageSec }) => averageSec)).toEqual([100, 0, 0, 0, 0, 0, 10]);
  expect(series[0]).toMatchObject({ localDate: "2027-01-01", totalSec: 0, goalMin: 5 });
});

test("trends set a period against the one before it", () => {
  const days = daysWith({
    "2026-12-24": 3600,
    "2026-12-31": 140,
    "2027-01-01": [100, 300],
    [TODAY]: 101,
  });
  expect(trends(days, TODAY, 7)).toEqual({
    current: { dailyAverage: 71, sessionsPerDay: 0.43, averageSession: 167, longestSession: 300 },
    previous: { dailyAverage: 20, sessionsPerDay: 0.14, averageSession: 140, longestSession: 140 },
  });
});

test("an empty period's trends are zero", () => {
  expect(Object.values(trends(new Map(), TODAY, 30).current)).toEqual([0, 0, 0, 0]);
});
