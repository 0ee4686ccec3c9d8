import * as fc from "fast-check";

import {
  elapsedSec,
  pauseTimer,
  resumeTimer,
  sessionFrom,
  startTimer,
  withScene,
} from "../../rules/sessionTimer.js";

const START = Date.parse("2027-01-07T22:59:00Z");
const at = (wallMs, steadyMs = wallMs) => ({ wall: START + wallMs, steady: 500.25 + steadyMs });
const timer = startTimer({ id: "a", sceneId: "stripes", utcOffsetMin: 60 }, at(0));
const paused = pauseTimer(timer, at(30_000));

test.each([
  [0, 0],
  [9_999, 9],
  [10_000, 10],
  [3_599_999, 3599],
  [9_000_000, 3600],
])("%d ms count as %d s", (ms, seconds) => {
  expect(elapsedSec(timer, at(ms))).toBe(seconds);
});

test.each([-86_400_000, 86_400_000])("a wall clock that jumps %d ms adds nothing", (jump) => {
  expect(sessionFrom(timer, at(jump, 20_000))).toMatchObject({
    durationSec: 20,
    endedAt: START + 20_000,
  });
});

test("a paused timer stands still, and a second pause does not restart the absence", () => {
  expect(elapsedSec(paused, at(90_000))).toBe(30);
  expect(resumeTimer(pauseTimer(paused, at(140_000)), at(160_000))).toBeNull();
});

test("resuming a running timer changes nothing", () => {
  expect(resumeTimer(timer, at(900_000))).toBe(timer);
});

test.each([
  [0, true],
  [120_000, true],
  [120_001, false],
  [-1, false],
])("after %d ms away, with the steady clock asleep, it resumes: %s", (away, resumes) => {
  expect(resumeTimer(paused, at(30_000 + away, 30_000)) !== null).toBe(resumes);
});

test("a session over midnight keeps its first day, and lists each scene once", () => {
  const resumed = resumeTimer(paused, at(90_000));
  const switched = ["bubbles", "stripes", "dots"].reduce(withScene, resumed);
  expect(sessionFrom(switched, at(180_900))).toEqual({
    id: "a",
    startedAt: START,
    endedAt: START + 180_000,
    durationSec: 120,
    sceneIds: "stripes,bubbles,dots",
    source: "timer",
    localDate: "2027-01-07",
    utcOffsetMin: 60,
  });
});

test("no fraction of a second is lost over any number of absences", () => {
  const spells = fc.array(fc.tuple(fc.nat(900_000), fc.nat(120_000), fc.boolean()));
  const property = fc.property(spells, (list) => {
    let [running, wall, steady, played] = [timer, 0, 0, 0];
    for (const [active, away, asleep] of list) {
      running = pauseTimer(running, at(wall + active, steady + active));
      wall += active + away;
      steady += active + (asleep ? 0 : away);
      played += active;
      running = resumeTimer(running, at(wall, steady));
    }
    expect(elapsedSec(running, at(wall, steady))).toBe(Math.min(3600, Math.floor(played / 1000)));
  });
  fc.assert(property, { seed: 7 });
});
