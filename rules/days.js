// A day is "YYYY-MM-DD" and has no time zone. An instant is milliseconds since 1970, and an offset
// is minutes east of UTC. Wall-clock arithmetic is done in UTC, where no hour is ever skipped.

const MINUTE = 60_000;
const DAY = 86_400_000;

/** "YYYY-MM-DDTHH:mm:ss", as a clock at that offset shows the instant. */
export const wallClock = (instant, offset) =>
  new Date(instant + offset * MINUTE).toISOString().slice(0, 19);

export const dayAt = (instant, offset) => wallClock(instant, offset).slice(0, 10);

/** "HH:mm". */
export const timeAt = (instant, offset) => wallClock(instant, offset).slice(11, 16);

export const addDays = (day, count) => dayAt(Date.parse(day) + count * DAY, 0);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** The `count` days that end with `last`, oldest first. */
export const daysUpTo = (last, count) =>
  Array.from({ length: count }, (_, index) => addDays(last, index + 1 - count));

/** When clocks show `time` on `day`, in the zone whose offsets `offsetAt(instant)` gives. */
export function momentOf(day, time, offsetAt) {
  const asUtc = Date.parse(`${day}T${time}:00Z`);
  const offset = offsetAt(asUtc - offsetAt(asUtc) * MINUTE);
  return { instant: asUtc - offset * MINUTE, offset };
}

export const partOfDay = (time) =>
  time < "12:00" ? "morning" : time < "18:00" ? "afternoon" : "evening";

export const msUntilNextMinute = (instant) => MINUTE - (instant % MINUTE);
