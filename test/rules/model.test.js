// The rules against a naive model that asks Intl for every date and recounts everything.
import * as fc from "fast-check";

import { MILESTONES } from "../../data/milestones.js";
import { momentOf, wallClock } from "../../rules/days.js";
import { withGoalChange } from "../../rules/goal.js";
import { measureProgress, newlyReached } from "../../rules/milestones.js";
import { sessionFrom, startTimer } from "../../rules/sessionTimer.js";
import { currentStreak } from "../../rules/streak.js";
import { summariseDays } from "../../rules/summaries.js";
import { dailySeries, trends } from "../../rules/trends.js";
import { clocksIn, offsetsOf } from "../support/zones.js";

// Each zone with a day on which its clocks change, or its year or month does.
const PLACES = [
  ["Europe/London", "2027-03-28"],
  ["Europe/London", "2027-10-31"],
  ["America/Los_Angeles", "2027-03-14"],
  ["America/St_Johns", "2027-11-07"],
  ["America/Santiago", "2027-09-05"],
  ["America/Santiago", "2027-04-04"],
  ["Australia/Lord_Howe", "2027-10-03"],
  ["Pacific/Chatham", "2027-04-04"],
  ["Asia/Kathmandu", "2028-02-29"],
  ["Pacific/Kiritimati", "2028-01-01"],
  ["Pacific/Pago_Pago", "2028-01-01"],
];

const place = fc.constantFrom(...PLACES);
const secondOfDay = fc.oneof(fc.integer({ min: -2, max: 2 }), fc.nat(86_399));
const when = fc.record({
  day: fc.integer({ min: -9, max: 4 }),
  second: secondOfDay,
  abroad: fc.oneof({ arbitrary: fc.constant(null), weight: 5 }, place),
});

function locate([home, date], { day, second, abroad }) {
  const zone = abroad?.[0] ?? home;
  const asUtc = Date.parse(date) + day * 86_400_000 + second * 1000;
  const instant = asUtc - offsetsOf(zone)(asUtc) * 60_000;
  return { zone, instant, date: clocksIn(zone, instant).slice(0, 10) };
}

const many = (item, minLength, maxLength) => fc.array(item, { minLength, maxLength, size: "max" });
const length = fc.oneof(fc.constantFrom(179, 180, 300, 900), fc.integer({ min: 10, max: 1800 }));
const lives = fc
  .tuple(
    place,
    when,
    many(fc.tuple(when, length, fc.nat(12)), 0, 40),
    many(fc.tuple(when, fc.constantFrom(3, 5, 10, 15)), 1, 4),
  )
  .map(([home, now, plays, goals]) => ({
    today: locate(home, now).date,
    plays: plays.map(([at, seconds, scene]) => ({ ...locate(home, at), seconds, scene })),
    goals: goals
      .map(([at, minutes]) => ({ ...locate(home, at), minutes }))
      .sort((a, b) => a.instant - b.instant),
  }));

function byTheRules({ plays, goals }) {
  const sessions = plays.map(({ zone, instant: wall, seconds, scene }) => {
    const fields = { sceneId: `scene-${scene}`, utcOffsetMin: offsetsOf(zone)(wall) };
    return sessionFrom(startTimer(fields, { wall, steady: 0 }), { wall, steady: seconds * 1000 });
  });
  const goalChanges = goals
    .map(({ date, minutes }) => ({ localDate: date, dailyGoalMin: minutes }))
    .reduce(withGoalChange, []);
  return { sessions, goalChanges, days: summariseDays(sessions, goalChanges) };
}

function back(date, count) {
  const calendar = new Date(date);
  calendar.setUTCDate(calendar.getUTCDate() - count);
  return calendar.toISOString().slice(0, 10);
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function naively({ plays, goals }) {
  const lengths = (first, last = first) =>
    plays.filter(({ date }) => first <= date && date <= last).map(({ seconds }) => seconds);
  const runTo = (date) => (lengths(date).length > 0 ? 1 + runTo(back(date, 1)) : 0);
  const [firstGoalDate] = goals.map(({ date }) => date).sort();
  const goalOn = (day) =>
    goals.findLast(({ date }) => date <= day)?.minutes ?? goalOn(firstGoalDate);
  return { lengths, runTo, goalOn, met: (day) => sum(lengths(day)) >= goalOn(day) * 60 };
}

const holds = (check) =>
  fc.assert(
    fc.property(lives, (life) => check(life, byTheRules(life), naively(life))),
    { seed: 7, numRuns: 120 },
  );

test("a session has the date and time of the clocks where it began", () => {
  holds(({ plays }, { sessions }) => {
    expect(
      sessions.map((row) => [row.localDate, wallClock(row.startedAt, row.utcOffsetMin)]),
    ).toEqual(plays.map(({ date, zone, instant }) => [date, clocksIn(zone, instant)]));
  });
});

test.each(PLACES)("every half hour in %s around %s leads back to itself", (zone, date) => {
  for (let step = -48; step <= 72; step++) {
    const shown = clocksIn(zone, Date.parse(date) + step * 1_800_000);
    const { instant } = momentOf(shown.slice(0, 10), shown.slice(11, 16), offsetsOf(zone));
    expect(clocksIn(zone, instant)).toBe(shown);
  }
});

test("the streak", () => {
  const seen = new Set();
  holds(({ today }, { days }, { runTo }) => {
    const streak = runTo(today) || runTo(back(today, 1));
    expect(currentStreak(days, today)).toBe(streak);
    seen.add(streak);
  });
  expect(seen.size).toBeGreaterThan(7);
});

test("daily totals, each day's goal and the rolling average", () => {
  holds(({ today }, { days, goalChanges }, { lengths, goalOn, met }) => {
    const dates = [6, 5, 4, 3, 2, 1, 0].map((age) => back(today, age));
    expect(dailySeries(days, goalChanges, today, 7)).toMatchObject(
      dates.map((date) => ({
        localDate: date,
        totalSec: sum(lengths(date)),
        goalMin: goalOn(date),
        goalMet: met(date),
        averageSec: sum(lengths(back(date, 6), date)) / 7,
      })),
    );
  });
});

test("trends", () => {
  const figures = (week) => ({
    dailyAverage: Math.floor(sum(week) / 7),
    sessionsPerDay: Number((week.length / 7).toFixed(2)),
    averageSession: Math.floor(sum(week) / week.length) || 0,
    longestSession: Math.max(0, ...week),
  });
  holds(({ today }, { days }, { lengths }) => {
    expect(trends(days, today, 7)).toEqual({
      current: figures(lengths(back(today, 6), today)),
      previous: figures(lengths(back(today, 13), back(today, 7))),
    });
  });
});

test("unlocks", () => {
  const seen = new Set();
  holds(({ plays }, { sessions, days }, { lengths, runTo, met }) => {
    const dates = [...new Set(plays.map(({ date }) => date))];
    const earned = {
      sessions: (count) => plays.length >= count,
      streak: (count) => dates.some((date) => runTo(date) >= count),
      totalMinutes: (count) => sum(plays.map(({ seconds }) => seconds)) >= count * 60,
      dayMinutes: () => dates.some((date) => sum(lengths(date)) >= 1800),
      explorer: () => new Set(plays.map(({ scene }) => scene)).size >= 10,
      pro: () => dates.filter(met).length >= 7,
    };
    const ids = MILESTONES.filter(({ id, kind, threshold }) =>
      (earned[kind] ?? earned[id])(threshold),
    ).map(({ id }) => id);
    expect(newlyReached(measureProgress(sessions, days), [])).toEqual(ids);
    ids.forEach((id) => seen.add(id));
  });
  expect([...seen]).toEqual(
    expect.arrayContaining(["streak-7", "dayMinutes-30", "explorer", "pro"]),
  );
});
