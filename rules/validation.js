// Each check returns null, or a code that has its message under `problems` in the translations.
import {
  MAX_NAME_LENGTH,
  MAX_REMINDERS,
  MAX_SESSION_SEC,
  MIN_SESSION_SEC,
} from "../data/limits.js";

const UNSEEN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164\ufe0f ]/g;
const AMOUNT = /^(\d+[.,]?\d*|[.,]\d+) ?(m|mins?|minutes?|s|secs?|seconds?)?\.?$/;
const MINUTES_AND_SECONDS = /^(\d+) ?: ?([0-5]\d)$/;

export const tidyName = (text) =>
  text
    .normalize("NFC")
    .replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, " ")
    .trim();

export function checkName(text) {
  const name = tidyName(text);
  if (name.replace(UNSEEN, "") === "") return "nameMissing";
  return [...name].length > MAX_NAME_LENGTH ? "nameTooLong" : null;
}

export const checkBirthDate = (birthDate, today) =>
  birthDate !== null && birthDate > today ? "birthInFuture" : null;

// Arabic and Persian keypads type their own digits, whose code points end in the digit's value.
const plainDigits = (text) =>
  text
    .normalize("NFKC")
    .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace("٫", ".");

function secondsIn(text, usualUnit) {
  const typed = plainDigits(text).trim().toLowerCase();
  if (typed === "") return 0;
  const clock = MINUTES_AND_SECONDS.exec(typed);
  if (clock) return Number(clock[1]) * 60 + Number(clock[2]);
  const [, amount, unit = usualUnit] = AMOUNT.exec(typed) ?? [];
  return Number(amount?.replace(",", ".")) * (unit.startsWith("m") ? 60 : 1);
}

/** Seconds, from what was typed for minutes and for seconds. NaN if either is not a length. */
export const parseDuration = (minutes, seconds) =>
  Math.round(secondsIn(minutes, "m") + secondsIn(seconds, "s"));

export function checkDuration(seconds, isNew) {
  if (Number.isNaN(seconds)) return "durationUnreadable";
  if (seconds > MAX_SESSION_SEC) return "durationTooLong";
  if (seconds < 1) return "durationMissing";
  return isNew && seconds < MIN_SESSION_SEC ? "durationTooShort" : null;
}

export const checkStart = (startedAt, now) => (startedAt > now ? "startInFuture" : null);

/** `reminders` are the ones that exist, whether on or off. */
export function checkReminder({ id, time }, reminders) {
  const others = reminders.filter((reminder) => reminder.id !== id);
  if (others.length >= MAX_REMINDERS) return "tooManyReminders";
  return others.some((other) => other.time === time) ? "reminderTimeTaken" : null;
}

export function checkConfirmation(text, word) {
  const bare = (value) => value.normalize("NFKC").replace(/\s/g, "").toLowerCase();
  return bare(text) === bare(word) ? null : "confirmationMismatch";
}
