import { dayAt, timeAt } from "../rules/days.js";

/** `offsetAt(instant)` gives the minutes east of UTC where the phone is now. */
export const createClock = (
  offsetAt,
  now = () => Date.now(),
  steady = () => performance.now(),
) => ({
  now,
  offsetAt,
  read: () => ({ wall: now(), steady: steady() }),
  dayOf: (instant) => dayAt(instant, offsetAt(instant)),
  timeOf: (instant) => timeAt(instant, offsetAt(instant)),
});
