import { DEFAULT_GOAL_MIN } from "../data/limits.js";

/** The last goal set on or before the day; for earlier days, the first. Changes are oldest first. */
export function goalOn(day, goalChanges) {
  const change = goalChanges.findLast(({ localDate }) => localDate <= day) ?? goalChanges[0];
  return change?.dailyGoalMin ?? DEFAULT_GOAL_MIN;
}

/** A new goal holds from its day on, also where travel has turned the calendar back. */
export const withGoalChange = (goalChanges, change) => [
  ...goalChanges.filter(({ localDate }) => localDate < change.localDate),
  change,
];

export const isGoalMet = (totalSec, goalMin) => totalSec >= goalMin * 60;

export const goalProgress = (totalSec, goalMin) => Math.min(1, totalSec / (goalMin * 60));

export const wholeMinutes = (seconds) => Math.floor(seconds / 60);
