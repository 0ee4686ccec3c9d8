import { readFileSync } from "node:fs";

import * as fc from "fast-check";
import initSqlJs from "sql.js";

import { GOAL_CHOICES } from "../../data/limits.js";
import { addDays } from "../../rules/days.js";
import { withGoalChange } from "../../rules/goal.js";
import { currentStreak } from "../../rules/streak.js";
import { summariseDays, summaryOf } from "../../rules/summaries.js";
import { MIGRATIONS } from "../../services/database/migrations.js";
import { DELETE_EVERYTHING, SAVE, TRIGGERS } from "../../services/database/queries.js";
import { readSource } from "./sources.js";

const TODAY_SQL = readSource("today.sql");
const SETTINGS = {
  id: "singleton",
  dailyGoalMin: 15,
  rotationLock: "off",
  keepScreenOn: true,
  soundOn: true,
  hapticsOn: true,
  motionOn: true,
  onboardingDone: true,
};

let database;

beforeAll(async () => {
  const wasmBinary = readFileSync(require.resolve("sql.js/dist/sql-wasm.wasm"));
  database = new (await initSqlJs({ wasmBinary })).Database();
  [...MIGRATIONS, ...TRIGGERS].forEach((sql) => database.exec(sql));
});

afterAll(() => database.close());

function fill(tables) {
  database.exec(`PRAGMA query_only = OFF; ${DELETE_EVERYTHING}`);
  for (const [table, put] of Object.entries({ settings: [SETTINGS], ...tables })) {
    database.run(SAVE, [JSON.stringify({ [table]: { put } })]);
  }
  database.exec("PRAGMA query_only = ON");
}

const readDay = (day) => database.exec(TODAY_SQL, [day])[0]?.values ?? [];

const session = (localDate, durationSec, index) => ({
  id: `session-${index}`,
  startedAt: 0,
  endedAt: durationSec * 1000,
  durationSec,
  sceneIds: "",
  source: "manual",
  localDate,
  utcOffsetMin: 0,
});

// Days after today stand for a flight west; the todays follow the ends of months and years.
const dayOffset = fc.integer({ min: -12, max: 2 });
const history = fc
  .tuple(
    fc.constantFrom("2027-01-02", "2027-03-01", "2028-03-01", "2027-03-29", "2027-10-31"),
    fc.array(fc.tuple(dayOffset, fc.integer({ min: 1, max: 3600 })), {
      maxLength: 50,
      size: "max",
    }),
    fc.array(fc.tuple(dayOffset, fc.constantFrom(...GOAL_CHOICES)), { maxLength: 5 }),
  )
  .map(([today, sessions, goals]) => ({
    today,
    sessions: sessions.map(([offset, length], index) =>
      session(addDays(today, offset), length, index),
    ),
    goalChanges: goals
      .map(([offset, dailyGoalMin]) => ({ localDate: addDays(today, offset), dailyGoalMin }))
      .reduce(withGoalChange, []),
  }));

test("the SQL agrees with the rules on 500 histories, today and at the next two midnights", () => {
  const streaks = new Set();
  fc.assert(
    fc.property(history, ({ today, sessions, goalChanges }) => {
      fill({ sessions, goalChanges });
      const days = summariseDays(sessions, goalChanges);
      for (const day of [today, addDays(today, 1), addDays(today, 2)]) {
        const { totalSec, goalMin } = summaryOf(day, days, goalChanges);
        const streak = currentStreak(days, day);
        expect(readDay(day)).toEqual([[totalSec, goalMin, streak]]);
        streaks.add(streak);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
  expect(streaks.size).toBeGreaterThan(12);
});

test("a long streak survives the first midnight and lapses at the second", () => {
  const sessions = Array.from({ length: 1200 }, (_, age) =>
    session(addDays("2028-03-01", -age), 60, age),
  );
  fill({ sessions, goalChanges: [{ localDate: "2028-01-01", dailyGoalMin: 10 }] });
  expect(readDay("2028-03-01")).toEqual([[60, 10, 1200]]);
  expect(readDay("2028-03-02")).toEqual([[0, 10, 1200]]);
  expect(readDay("2028-03-03")).toEqual([[0, 10, 0]]);
});

test("a day before every goal change takes the first goal", () => {
  fill({
    goalChanges: [
      { localDate: "2027-01-08", dailyGoalMin: 3 },
      { localDate: "2027-01-09", dailyGoalMin: 10 },
    ],
  });
  expect(readDay("2027-01-07")).toEqual([[0, 3, 0]]);
});

test("there is no row before onboarding or after Delete all data", () => {
  fill({ settings: [{ ...SETTINGS, onboardingDone: false }] });
  expect(readDay("2027-01-07")).toEqual([]);
  fill({ settings: [] });
  expect(readDay("2027-01-07")).toEqual([]);
});

describe("the statement", () => {
  const statement = TODAY_SQL.replace(/--.*/g, "");
  const words = (pattern) => new Set([...statement.matchAll(pattern)].map(([, word]) => word));

  test("reads neither the name nor the photos", () => {
    expect(words(/(?:FROM|JOIN) (\w+)/g)).toEqual(
      new Set(["run", "sessions", "goalChanges", "settings"]),
    );
  });

  test("uses nothing newer than Android 7's SQLite", () => {
    expect(words(/(\w+)\(/g)).toEqual(new Set(["run", "max", "date", "coalesce", "sum", "count"]));
    expect(statement).not.toMatch(/\b(OVER|FILTER|TRUE|FALSE|NULLS|MATERIALIZED)\b|->/i);
    // One table that it cannot parse makes the whole file unreadable.
    expect(MIGRATIONS.join()).not.toMatch(/\b(STRICT|GENERATED|TRUE|FALSE|iif|json\w*)\b|->/i);
  });
});
