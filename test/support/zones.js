// Real time zones, from Intl rather than from the app's own arithmetic.

const formatters = new Map();

/** "YYYY-MM-DDTHH:mm:ss", as clocks in the zone show the instant. */
export function clocksIn(timeZone, instant) {
  if (!formatters.has(timeZone)) {
    const options = { timeZone, dateStyle: "short", timeStyle: "medium" };
    formatters.set(timeZone, new Intl.DateTimeFormat("sv-SE", options));
  }
  return formatters.get(timeZone).format(instant).replace(" ", "T");
}

/** The zone's `offsetAt`. */
export const offsetsOf = (timeZone) => (instant) =>
  Math.round((Date.parse(`${clocksIn(timeZone, instant)}Z`) - instant) / 60_000) + 0;
