import { differenceInMonths } from "date-fns/differenceInMonths";

import { daysBetween } from "./days.js";

/** An age in the unit that parents use for it. */
export function ageOn(day, birthDate) {
  const days = Math.max(0, daysBetween(birthDate, day));
  const months = differenceInMonths(`${day}T12:00:00`, `${birthDate}T12:00:00`);
  if (days < 14) return { unit: "days", count: days };
  if (months < 3) return { unit: "weeks", count: Math.floor(days / 7) };
  if (months < 24) return { unit: "months", count: months };
  return { unit: "years", count: Math.floor(months / 12) };
}
