import { nextHold } from "../../rules/hold.js";

const END = { name: "end", x: 16, y: 60, width: 48, height: 48 };
const SWITCH = { name: "switch", x: 326, y: 60, width: 48, height: 48 };

/** Plays frames of { id: [x, y] }, and returns the name of the button held after each. */
function holdsThrough(...frames) {
  let hold = null;
  return frames.map((frame, index) => {
    const touches = Object.entries(frame).map(([id, [x, y]]) => ({ id, x, y }));
    const landed = touches.filter(({ id }) => !frames[index - 1]?.[id]);
    hold = nextHold(hold, touches, landed, [END, SWITCH]);
    return hold?.target.name ?? null;
  });
}

const thumb = [40, 84];

test("a finger holds the button that it lands on, until it lifts", () => {
  expect(holdsThrough({ thumb }, {}, { thumb: [350, 84] })).toEqual(["end", null, "switch"]);
});

test("a finger may roll a little past the edge, but sliding off is final", () => {
  const frames = [thumb, [74, 84], [75, 84], thumb].map((point) => ({ thumb: point }));
  expect(holdsThrough(...frames)).toEqual(["end", "end", null, null]);
});

test("landing beside the button and sliding on to it starts nothing", () => {
  expect(holdsThrough({ thumb: [66, 84] }, { thumb })).toEqual([null, null]);
});

test("a palm starts nothing, nor does the finger that it leaves behind", () => {
  expect(holdsThrough({ thumb, palm: [70, 150] }, { thumb })).toEqual([null, null]);
});

test("a second contact close by cancels for good", () => {
  const frames = [{ thumb }, { thumb, palm: [50, 90] }, { thumb }];
  expect(holdsThrough(...frames)).toEqual(["end", null, null]);
});

test("a parent can hold while the baby plays elsewhere, even on the other button", () => {
  const baby = { left: [180, 600], right: [200, 610] };
  const frames = [baby, { ...baby, thumb }, { thumb, slap: [350, 84] }, { thumb }];
  expect(holdsThrough(...frames)).toEqual([null, "end", "end", "end"]);
});
