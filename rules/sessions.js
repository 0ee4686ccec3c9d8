import { dayAt, momentOf, timeAt } from "./days.js";

export const scenesOf = ({ sceneIds }) => (sceneIds === "" ? [] : sceneIds.split(","));

export const startTimeOf = (session) => timeAt(session.startedAt, session.utcOffsetMin);

function startOf({ original, start, durationSec }, now, offsetAt) {
  if (!start) {
    const instant = now - durationSec * 1000;
    return { instant, offset: offsetAt(instant) };
  }
  if (start.day !== original?.localDate) return momentOf(start.day, start.time, offsetAt);
  const offset = original.utcOffsetMin;
  if (start.time === startTimeOf(original)) return { instant: original.startedAt, offset };
  // Within its own day, a session stays on the clocks of the place where it happened.
  const happenedHere = offsetAt(original.startedAt) === offset;
  return momentOf(start.day, start.time, happenedHere ? offsetAt : () => offset);
}

/**
 * The session that the editor's fields describe. `original` is absent when adding one, and so is
 * `start` ({ day, time }) for a session that ended just now.
 */
export function draftSession(fields, now, offsetAt) {
  const { original, durationSec } = fields;
  const { instant, offset } = startOf(fields, now, offsetAt);
  if (original?.startedAt === instant && original.durationSec === durationSec) return original;
  return {
    sceneIds: "",
    source: "manual",
    ...original,
    startedAt: instant,
    endedAt: instant + durationSec * 1000,
    durationSec,
    localDate: dayAt(instant, offset),
    utcOffsetMin: offset,
  };
}

export const findOverlap = (session, sessions) =>
  sessions.find(
    (other) =>
      other.id !== session.id &&
      other.startedAt < session.endedAt &&
      session.startedAt < other.endedAt,
  );

/** Newest first, each day's summary followed by its sessions. `sessions` are oldest first. */
export function timeline(sessions, days) {
  const byDay = new Map(
    [...days.keys()]
      .sort()
      .reverse()
      .map((day) => [day, [days.get(day)]]),
  );
  for (let i = sessions.length - 1; i >= 0; i--) byDay.get(sessions[i].localDate).push(sessions[i]);
  return [...byDay.values()].flat();
}
