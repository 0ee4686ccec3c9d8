import { sessionsToCsv } from "../../rules/csv.js";
import { draftSession, findOverlap, timeline } from "../../rules/sessions.js";
import { summariseDays } from "../../rules/summaries.js";
import { offsetsOf } from "../support/zones.js";

const NOW = Date.parse("2027-01-07T23:01:00Z");
const BERLIN = offsetsOf("Europe/Berlin");
const TOKYO = offsetsOf("Asia/Tokyo");

const original = {
  id: "a",
  startedAt: Date.parse("2027-01-07T07:00:42Z"),
  endedAt: Date.parse("2027-01-07T07:03:12Z"),
  durationSec: 120,
  sceneIds: "stripes,bubbles",
  source: "timer",
  localDate: "2027-01-07",
  utcOffsetMin: 60,
};

describe("the editor", () => {
  const edit = (day, time, durationSec, zone, session = original) =>
    draftSession({ original: session, start: { day, time }, durationSec }, NOW, zone);

  test("a session that ended just after midnight began yesterday", () => {
    expect(draftSession({ durationSec: 180 }, NOW, BERLIN)).toEqual({
      startedAt: Date.parse("2027-01-07T22:58:00Z"),
      endedAt: NOW,
      durationSec: 180,
      sceneIds: "",
      source: "manual",
      localDate: "2027-01-07",
      utcOffsetMin: 60,
    });
  });

  test("a session added to last summer takes summer's offset", () => {
    const fields = { start: { day: "2026-07-01", time: "00:30" }, durationSec: 60 };
    expect(draftSession(fields, NOW, BERLIN)).toMatchObject({
      startedAt: Date.parse("2026-06-30T22:30:00Z"),
      localDate: "2026-07-01",
      utcOffsetMin: 120,
    });
  });

  test("untouched fields leave the session as it is, also abroad", () => {
    expect(edit("2027-01-07", "08:00", 120, TOKYO)).toBe(original);
  });

  test("a new length keeps the start to the second", () => {
    expect(edit("2027-01-07", "08:00", 720, TOKYO)).toEqual({
      ...original,
      durationSec: 720,
      endedAt: Date.parse("2027-01-07T07:12:42Z"),
    });
  });

  test("a new time stays on the clocks where the session happened", () => {
    expect(edit("2027-01-07", "23:30", 120, TOKYO)).toMatchObject({
      startedAt: Date.parse("2027-01-07T22:30:00Z"),
      localDate: "2027-01-07",
      utcOffsetMin: 60,
    });
  });

  test("a new day is read on the phone's clocks, and moves the session to it", () => {
    expect(edit("2027-01-05", "08:00", 120, TOKYO)).toMatchObject({
      startedAt: Date.parse("2027-01-04T23:00:00Z"),
      localDate: "2027-01-05",
      utcOffsetMin: 540,
      source: "timer",
    });
  });

  test("a new time beyond that day's change of clocks takes the new offset", () => {
    const night = edit("2027-03-28", "01:00", 120, BERLIN);
    expect(edit("2027-03-28", "09:00", 120, BERLIN, night)).toMatchObject({
      startedAt: Date.parse("2027-03-28T07:00:00Z"),
      utcOffsetMin: 120,
    });
  });

  test.each([
    ["ends as the other starts", "b", 0, 100, false],
    ["starts as the other ends", "b", 200, 300, false],
    ["reaches into the other", "b", 0, 101, true],
    ["lies inside the other", "b", 120, 130, true],
    ["is the other", "a", 120, 130, false],
  ])("overlap of a session that %s", (_, id, startedAt, endedAt, overlaps) => {
    const other = { id: "a", startedAt: 100, endedAt: 200 };
    expect(findOverlap({ id, startedAt, endedAt }, [other])).toBe(overlaps ? other : undefined);
  });
});

test("the timeline lists each day once, newest first, even after a flight west", () => {
  const sessions = ["2027-01-06", "2027-01-07", "2027-01-06"].map((localDate, id) => ({
    id,
    localDate,
    durationSec: 60,
  }));
  const rows = timeline(sessions, summariseDays(sessions, []));
  expect(rows.map((row) => row.id ?? row.localDate)).toEqual(["2027-01-07", 1, "2027-01-06", 2, 0]);
});

test("the CSV has each session on its own clocks", () => {
  const abroad = draftSession(
    { start: { day: "2027-01-08", time: "23:59" }, durationSec: 90 },
    NOW,
    TOKYO,
  );
  expect(sessionsToCsv([original, abroad]).split("\r\n")).toEqual([
    "date,start_time,end_time,duration_seconds,scenes,source",
    '2027-01-07,2027-01-07T08:00:42,2027-01-07T08:03:12,120,"stripes,bubbles",timer',
    "2027-01-08,2027-01-08T23:59:00,2027-01-09T00:00:30,90,,manual",
  ]);
});
