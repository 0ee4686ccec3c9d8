// The running session, as a state machine. A `reading` is { wall, steady }: the wall clock, which
// can jump, and a monotonic one, which can stop while the phone sleeps. Active time is measured on
// the steady clock and absence on the wall clock.
import { MAX_SESSION_SEC } from "../data/limits.js";
import { dayAt } from "./days.js";

export const CHECKPOINT_SEC = 5;
const LONGEST_ABSENCE_MS = 120_000;

export const startTimer = ({ id, sceneId, utcOffsetMin }, reading) => ({
  id,
  utcOffsetMin,
  sceneIds: [sceneId],
  startedAt: reading.wall,
  runningSince: reading.steady,
  pausedAt: null,
  bankedMs: 0,
  absentMs: 0,
});

export const isPaused = (timer) => timer.pausedAt !== null;

export function activeMs(timer, reading) {
  const running = isPaused(timer) ? 0 : Math.round(reading.steady - timer.runningSince);
  return Math.min(timer.bankedMs + running, MAX_SESSION_SEC * 1000);
}

export const elapsedSec = (timer, reading) => Math.floor(activeMs(timer, reading) / 1000);

export const withScene = (timer, sceneId) =>
  timer.sceneIds.includes(sceneId) ? timer : { ...timer, sceneIds: [...timer.sceneIds, sceneId] };

export const pauseTimer = (timer, reading) =>
  isPaused(timer)
    ? timer
    : { ...timer, bankedMs: activeMs(timer, reading), pausedAt: reading.wall };

/** The timer running again, or null if it was away too long and the session is over. */
export function resumeTimer(timer, reading) {
  if (!isPaused(timer)) return timer;
  const absence = reading.wall - timer.pausedAt;
  if (absence < 0 || absence > LONGEST_ABSENCE_MS) return null;
  const absentMs = timer.absentMs + absence;
  return { ...timer, pausedAt: null, runningSince: reading.steady, absentMs };
}

/** The session so far. */
export const sessionFrom = (timer, reading) => ({
  id: timer.id,
  startedAt: timer.startedAt,
  endedAt: timer.startedAt + timer.absentMs + elapsedSec(timer, reading) * 1000,
  durationSec: elapsedSec(timer, reading),
  sceneIds: timer.sceneIds.join(","),
  source: "timer",
  localDate: dayAt(timer.startedAt, timer.utcOffsetMin),
  utcOffsetMin: timer.utcOffsetMin,
});
