import { getCalendars, getLocales } from "expo-localization";

import { daysBetween } from "../rules/days.js";
import { wholeMinutes } from "../rules/goal.js";
import i18n from "./index.js";

const STYLES = {
  full: { day: "numeric", month: "long", year: "numeric" },
  medium: { day: "numeric", month: "short", year: "numeric" },
  withWeekday: { weekday: "short", day: "numeric", month: "short" },
  short: { day: "numeric", month: "short" },
  month: { month: "long", year: "numeric" },
  weekday: { weekday: "short" },
  time24: { hour: "2-digit", minute: "2-digit", hourCycle: "h23" },
  time12: { hour: "numeric", minute: "2-digit", hourCycle: "h12" },
};

const formatters = new Map();
const [locale] = getLocales();

export const USES_24_HOURS = getCalendars()[0].uses24hourClock ?? true;

// Days and times have no zone by the time they are shown, so they are read and written as UTC.
function format(style, text) {
  if (!formatters.has(style)) {
    const region = locale.languageCode === "en" && locale.regionCode ? locale.regionCode : "GB";
    const options = { ...STYLES[style], timeZone: "UTC" };
    formatters.set(style, new Intl.DateTimeFormat(`en-${region}`, options));
  }
  return formatters.get(style).format(Date.parse(text));
}

export const formatDay = (day, style = "full") => format(style, day);

export const formatTime = (time) =>
  format(USES_24_HOURS ? "time24" : "time12", `2000-01-01T${time}:00Z`);

export function formatRelativeDay(day, today) {
  if (day === today) return i18n.t("days.today");
  if (daysBetween(day, today) === 1) return i18n.t("days.yesterday");
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? "withWeekday" : "medium");
}

/** A total, in whole minutes, or in seconds while it is under one. */
export function formatTotal(seconds) {
  const brief = seconds > 0 && seconds < 60;
  return i18n.t(brief ? "units.sec" : "units.min", { n: brief ? seconds : wholeMinutes(seconds) });
}

function joinLength(seconds, minutesText, secondsText) {
  const [whole, rest] = [wholeMinutes(seconds), seconds % 60];
  const parts = [(whole > 0 || rest === 0) && minutesText(whole), rest > 0 && secondsText(rest)];
  return parts.filter(Boolean).join(" ");
}

/** "2 min 5 sec". */
export const formatLength = (seconds) =>
  joinLength(
    seconds,
    (n) => i18n.t("units.min", { n }),
    (n) => i18n.t("units.sec", { n }),
  );

/** "2 minutes 5 seconds", for speaking. */
export const speakLength = (seconds) =>
  joinLength(
    seconds,
    (count) => i18n.t("units.minutes", { count }),
    (count) => i18n.t("units.seconds", { count }),
  );

/** "2:05". */
export const formatStopwatch = (seconds) =>
  `${wholeMinutes(seconds)}:${String(seconds % 60).padStart(2, "0")}`;

i18n.services.formatter.add("length", formatLength);
