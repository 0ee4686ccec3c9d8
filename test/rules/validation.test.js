import {
  checkBirthDate,
  checkConfirmation,
  checkDuration,
  checkName,
  checkReminder,
  checkStart,
  parseDuration,
  tidyName,
} from "../../rules/validation.js";

describe("a name", () => {
  test.each([
    ["Mila ", "Mila"],
    ["\u00a0Anna  Lena\n", "Anna Lena"],
    ["Zoe\u0308", "Zo\u00eb"],
    ["D’Arcy-O'Neil", "D’Arcy-O'Neil"],
    ["美", "美"],
    ["علی\u200cرضا", "علی\u200cرضا"],
    ["👩‍👧", "👩‍👧"],
    ["Mi\u0000la", "Mi la"],
    ["🐣".repeat(30), "🐣".repeat(30)],
    [` ${"e\u0301".repeat(30)} `, "\u00e9".repeat(30)],
  ])("%j is kept as %j", (typed, kept) => {
    expect([checkName(typed), tidyName(typed)]).toEqual([null, kept]);
  });

  test.each(["", "   ", "\n\t", "\u3000", "\u200b \u200d", "\ufeff", "\ufe0f", "\u3164", "\u007f"])(
    "%j shows nothing, and is missing",
    (typed) => expect(checkName(typed)).toBe("nameMissing"),
  );

  test.each(["a", "🐣"])("31 of %s are too many", (letter) => {
    expect(checkName(letter.repeat(31))).toBe("nameTooLong");
  });
});

describe("a length", () => {
  test.each([
    ["12", "", 720],
    ["", "45", 45],
    [" 05 ", "09", 309],
    ["2.5", "0", 150],
    ["2,5", "", 150],
    [".5", "", 30],
    ["5.", "", 300],
    ["1.1", "", 66],
    ["2:30", "0", 150],
    ["5 min", "30s", 330],
    ["5 Mins.", "", 300],
    ["90 seconds", "", 90],
    ["", "2m", 120],
    ["0", "90", 90],
    ["１２", "", 720],
    ["٢٫٥", "۱۰", 160],
    ["", "", 0],
  ])("%j minutes and %j seconds are %d s", (minutes, seconds, total) => {
    expect(parseDuration(minutes, seconds)).toBe(total);
  });

  test.each(["-5", "five", "1e2", "0x10", "Infinity", "1.2.3", "2:75", "5 5", ".", "1h"])(
    "%j is unreadable in either field",
    (typed) => {
      expect(checkDuration(parseDuration(typed, "0"), true)).toBe("durationUnreadable");
      expect(checkDuration(parseDuration("1", typed), true)).toBe("durationUnreadable");
    },
  );

  test.each([
    [0, "durationMissing", "durationMissing"],
    [1, "durationTooShort", null],
    [9, "durationTooShort", null],
    [10, null, null],
    [3600, null, null],
    [3601, "durationTooLong", "durationTooLong"],
    [Infinity, "durationTooLong", "durationTooLong"],
  ])("%d s: %s when new, %s when edited", (seconds, whenNew, whenEdited) => {
    expect(checkDuration(seconds, true)).toBe(whenNew);
    expect(checkDuration(seconds, false)).toBe(whenEdited);
  });
});

test("a birth date is optional, and may be today", () => {
  const checked = [null, "2027-01-07", "2027-01-08"].map((day) =>
    checkBirthDate(day, "2027-01-07"),
  );
  expect(checked).toEqual([null, null, "birthInFuture"]);
});

test("a session may start now, and no later", () => {
  expect([checkStart(1000, 1000), checkStart(1001, 1000)]).toEqual([null, "startInFuture"]);
});

test.each([
  ["d", "20:00", 3, "tooManyReminders"],
  ["c", "20:00", 3, null],
  ["c", "18:00", 3, null],
  ["c", "09:30", 3, "reminderTimeTaken"],
  ["d", "20:00", 2, null],
  ["d", "14:00", 2, "reminderTimeTaken"],
])("reminder %s at %s, beside %d that are off: %s", (id, time, count, problem) => {
  const reminders = [
    { id: "a", time: "09:30", enabled: false },
    { id: "b", time: "14:00", enabled: false },
    { id: "c", time: "18:00", enabled: false },
  ];
  expect(checkReminder({ id, time }, reminders.slice(0, count))).toBe(problem);
});

test.each([
  ["DELETE", null],
  ["Delete ", null],
  ["ｄｅｌｅｔｅ", null],
  ["", "confirmationMismatch"],
  ["DELET", "confirmationMismatch"],
  ["don't delete", "confirmationMismatch"],
])("confirming with %j: %s", (typed, problem) => {
  expect(checkConfirmation(typed, "DELETE")).toBe(problem);
});
