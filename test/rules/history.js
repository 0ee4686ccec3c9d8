import { summariseDays } from "../../rules/summaries.js";

/** Sessions from { day: seconds } or { day: [seconds, seconds] }. */
export const sessionsOn = (lengths) =>
  Object.entries(lengths).flatMap(([localDate, seconds]) =>
    [seconds].flat().map((durationSec) => ({ localDate, durationSec, sceneIds: "" })),
  );

export const daysWith = (lengths, goalChanges = []) =>
  summariseDays(sessionsOn(lengths), goalChanges);

export const goal = (localDate, dailyGoalMin) => ({ localDate, dailyGoalMin });
