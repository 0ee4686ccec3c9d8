import { addDays, daysBetween } from "./days.js";

/** Days in a row up to today. A today with nothing in it yet does not break the run. */
export function currentStreak(days, today) {
  const last = days.has(today) ? today : addDays(today, -1);
  const newestFirst = [...days.keys()]
    .filter((day) => day <= last)
    .sort()
    .reverse();
  const gap = newestFirst.findIndex((day, index) => daysBetween(day, last) !== index);
  return gap === -1 ? newestFirst.length : gap;
}

export function longestStreak(days) {
  let longest = 0;
  let run = 0;
  [...days.keys()].sort().forEach((day, index, sorted) => {
    run = index > 0 && daysBetween(sorted[index - 1], day) === 1 ? run + 1 : 1;
    longest = Math.max(longest, run);
  });
  return longest;
}
