import { addDays, daysUpTo } from "./days.js";
import { summaryOf } from "./summaries.js";

const WEEK = 7;

const sumOf = (summaries, field) => summaries.reduce((sum, day) => sum + day[field], 0);

/** The last `count` days, each with the mean of itself and the six days before it. */
export function dailySeries(days, goalChanges, today, count) {
  const padded = daysUpTo(today, count + WEEK - 1).map((day) => summaryOf(day, days, goalChanges));
  return padded.slice(WEEK - 1).map((summary, index) => ({
    ...summary,
    averageSec: sumOf(padded.slice(index, index + WEEK), "totalSec") / WEEK,
  }));
}

function periodFigures(days, last, count) {
  const active = daysUpTo(last, count).flatMap((day) => days.get(day) ?? []);
  const totalSec = sumOf(active, "totalSec");
  const sessionCount = sumOf(active, "sessionCount");
  return {
    dailyAverage: Math.floor(totalSec / count),
    sessionsPerDay: Math.round((sessionCount / count) * 100) / 100,
    averageSession: sessionCount === 0 ? 0 : Math.floor(totalSec / sessionCount),
    longestSession: Math.max(0, ...active.map((day) => day.longestSec)),
  };
}

/** Figures for the last `count` days and for the `count` before them. Lengths are in seconds. */
export const trends = (days, today, count) => ({
  current: periodFigures(days, today, count),
  previous: periodFigures(days, addDays(today, -count), count),
});
