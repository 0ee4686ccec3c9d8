import { MILESTONES } from "../data/milestones.js";
import { wholeMinutes } from "./goal.js";
import { scenesOf } from "./sessions.js";
import { longestStreak } from "./streak.js";

/** The figures that milestones are judged on. */
export function measureProgress(sessions, days) {
  const summaries = [...days.values()];
  const sceneLists = [...new Set(sessions.map(({ sceneIds }) => sceneIds))];
  return {
    sessions: sessions.length,
    streak: longestStreak(days),
    totalMinutes: wholeMinutes(summaries.reduce((sum, day) => sum + day.totalSec, 0)),
    dayMinutes: wholeMinutes(summaries.reduce((most, day) => Math.max(most, day.totalSec), 0)),
    scenesUsed: new Set(sceneLists.flatMap((sceneIds) => scenesOf({ sceneIds }))).size,
    goalDays: summaries.filter((day) => day.goalMet).length,
  };
}

/** The ids of milestones that are reached and not yet unlocked. */
export function newlyReached(progress, unlocks) {
  const unlocked = new Set(unlocks.map((unlock) => unlock.milestoneId));
  return MILESTONES.filter(
    ({ id, measure, threshold }) => !unlocked.has(id) && progress[measure] >= threshold,
  ).map(({ id }) => id);
}
