import { goalOn, isGoalMet } from "./goal.js";

const emptyDay = (localDate, goalChanges) => ({
  localDate,
  totalSec: 0,
  sessionCount: 0,
  longestSec: 0,
  goalMin: goalOn(localDate, goalChanges),
  goalMet: false,
});

/** A map from each day that has sessions to its summary. */
export function summariseDays(sessions, goalChanges) {
  const days = new Map();
  for (const { localDate, durationSec } of sessions) {
    if (!days.has(localDate)) days.set(localDate, emptyDay(localDate, goalChanges));
    const day = days.get(localDate);
    day.totalSec += durationSec;
    day.sessionCount += 1;
    day.longestSec = Math.max(day.longestSec, durationSec);
    day.goalMet = isGoalMet(day.totalSec, day.goalMin);
  }
  return days;
}

export const summaryOf = (day, days, goalChanges) => days.get(day) ?? emptyDay(day, goalChanges);
