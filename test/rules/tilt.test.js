import { createTiltFilter } from "../../rules/tilt.js";

const PROPPED = { x: 0, y: 0.8 };
const near = (x, y) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });

function resting() {
  const filter = createTiltFilter();
  filter(PROPPED, 100, 0);
  return filter;
}

test("however the phone rests is level", () => {
  expect(resting()(PROPPED, 100.05, 0)).toEqual({ x: 0, y: 0 });
});

test.each([
  [0, 0.3, 0],
  [1, 0, -0.3],
  [2, -0.3, 0],
  [3, 0, 0.3],
])("at %d quarter turns, a lean to the phone's right edge is (%d, %d)", (turns, x, y) => {
  expect(resting()({ x: 0.1, y: 0.8 }, 100.05, turns)).toEqual(near(x, y));
});

test("a shake goes no further than a full tilt", () => {
  expect(resting()({ x: 4, y: -4 }, 100.05, 0)).toEqual({ x: 1, y: -1 });
});

test.each([5, 60])("a lean that is kept fades alike at %d samples a second", (rate) => {
  const filter = resting();
  const tilts = Array.from({ length: 30 * rate }, (_, index) =>
    filter({ x: 0.3, y: 0.8 }, 100 + (index + 1) / rate, 0),
  );
  expect(tilts[6 * rate - 1]).toEqual(near(0.33, 0));
  expect(tilts.at(-1)).toEqual(near(0, 0));
});
