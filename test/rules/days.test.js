import { ageOn } from "../../rules/age.js";
import {
  addDays,
  dayAt,
  daysBetween,
  daysUpTo,
  momentOf,
  msUntilNextMinute,
  partOfDay,
  wallClock,
} from "../../rules/days.js";
import { offsetsOf } from "../support/zones.js";

test.each([
  ["2027-01-07T22:59:59.999Z", 60, "2027-01-07"],
  ["2027-01-07T23:00:00Z", 60, "2027-01-08"],
  ["2027-01-01T07:59:59Z", -480, "2026-12-31"],
  ["2027-01-07T18:15:00Z", 345, "2027-01-08"],
  ["2027-01-07T10:00:00Z", 840, "2027-01-08"],
])("%s at offset %d falls on %s", (instant, offset, day) => {
  expect(dayAt(Date.parse(instant), offset)).toBe(day);
});

test.each([
  ["2027-02-28", 1, "2027-03-01"],
  ["2028-02-28", 1, "2028-02-29"],
  ["2027-01-01", -1, "2026-12-31"],
  ["2027-03-27", 2, "2027-03-29"],
  ["2027-11-01", -2, "2027-10-30"],
])("%s and %d days is %s", (from, count, to) => {
  expect(addDays(from, count)).toBe(to);
  expect(daysBetween(from, to)).toBe(count);
});

test("a period ends with its last day", () => {
  expect(daysUpTo("2028-03-01", 3)).toEqual(["2028-02-28", "2028-02-29", "2028-03-01"]);
});

test.each([
  ["skipped", "Europe/London", "2027-03-28", "01:30"],
  ["skipped", "America/New_York", "2027-03-14", "02:30"],
  ["skipped", "America/Santiago", "2027-09-05", "00:30"],
  ["repeated", "Europe/London", "2027-10-31", "01:30"],
  ["repeated", "America/Santiago", "2027-04-03", "23:30"],
])("a %s time in %s is shown again as it was entered", (_, zone, day, time) => {
  const { instant, offset } = momentOf(day, time, offsetsOf(zone));
  expect(wallClock(instant, offset)).toBe(`${day}T${time}:00`);
});

test("the day has three parts", () => {
  expect(["00:00", "11:59", "12:00", "17:59", "18:00"].map(partOfDay)).toEqual(
    "morning morning afternoon afternoon evening".split(" "),
  );
});

test("the next minute is never now", () => {
  expect([120_000, 120_001, 179_999].map(msUntilNextMinute)).toEqual([60_000, 59_999, 1]);
});

test.each([
  ["2027-01-07", "2027-01-07", 0, "days"],
  ["2027-01-07", "2027-01-06", 0, "days"],
  ["2027-01-07", "2027-01-20", 13, "days"],
  ["2027-01-07", "2027-01-21", 2, "weeks"],
  ["2027-01-07", "2027-04-06", 12, "weeks"],
  ["2027-01-07", "2027-04-07", 3, "months"],
  ["2026-11-30", "2027-02-28", 3, "months"],
  ["2027-01-31", "2027-05-01", 3, "months"],
  ["2027-01-07", "2029-01-06", 23, "months"],
  ["2027-01-07", "2029-01-07", 2, "years"],
  ["2028-02-29", "2030-03-01", 2, "years"],
])("born on %s, on %s a baby is %d %s old", (birthDate, day, count, unit) => {
  expect(ageOn(day, birthDate)).toEqual({ count, unit });
});
