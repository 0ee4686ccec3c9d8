import { SITTERS } from "../../scenes/contrast/faces/pages.js";
import { SHORT_SIDE } from "../../scenes/stage/run.js";
import { LANDSCAPE, PORTRAIT, simulate, TABLET } from "../../scripts/scenes/playback.js";
import { requireScene } from "../support/scenes.js";

const SCREENS = [PORTRAIT, LANDSCAPE, TABLET, { width: 390, height: 520 }];
const RATE = 20;

/** What `read` finds in the world at each frame, starting before the first step. */
function watch(id, seconds, read, options) {
  const simulation = simulate(requireScene(id), options);
  return Array.from({ length: seconds * RATE }, () => {
    const seen = read(simulation.world);
    simulation.frame(1 / RATE);
    return seen;
  });
}

const placeOf = ({ x, y, lift }, { width, height }) => ({ x, y: y - lift, width, height });

it.each([
  ["bullseye", "rider"],
  ["stripes", "fish"],
  ["checkerboard", "bird"],
  ["dots", "head"],
  ["ladybird", "ladybird"],
])("%s keeps its red target in view, at half the short side a second or less", (id, target) => {
  for (const screen of SCREENS) {
    const track = watch(id, 125, (world) => placeOf(world[target], world), { screen });
    const speeds = track
      .slice(1)
      .map(({ x, y }, i) => Math.hypot(x - track[i].x, y - track[i].y) * RATE);
    const margins = track.map(({ x, y, width, height }) => Math.min(x, y, width - x, height - y));
    expect(Math.max(...speeds)).toBeLessThanOrEqual(SHORT_SIDE / 2);
    expect(Math.max(...speeds)).toBeGreaterThan(30);
    expect(Math.min(...margins)).toBeGreaterThanOrEqual(30);
  }
});

it("checkerboard's bird visits many squares, all of them white", () => {
  const squares = watch("checkerboard", 120, ({ hop }) => [hop.toU, hop.toV]);
  expect(squares.filter(([u, v]) => (u + v) % 2 !== 0)).toEqual([]);
  expect(new Set(squares.map(String)).size).toBeGreaterThanOrEqual(5);
});

it("faces has each face laugh on a settled page, and then starts again", () => {
  const moments = watch("faces", 16 * (SITTERS.length + 1), ({ page, turned, face }) => ({
    page,
    laughing: turned === 0 && face.joy > 0.5,
  }));
  const laughers = new Set(moments.filter(({ laughing }) => laughing).map(({ page }) => page));
  expect([...laughers]).toEqual([...SITTERS.keys()]);
  expect(moments.at(-1).page).toBe(0);
});

it("ladybird reaches both sides, faces the way she goes, and flies only with open wings", () => {
  const read = ({ ladybird: { x, heading, lift, open } }) => ({ x, heading, lift, open });
  const track = watch("ladybird", 80, read, { screen: LANDSCAPE });
  const across = track.map(({ x }) => x / LANDSCAPE.width);
  const aloft = track.filter(({ lift }) => lift > 40);
  expect(Math.min(...across)).toBeLessThan(0.15);
  expect(Math.max(...across)).toBeGreaterThan(0.85);
  expect(track.slice(1).filter(({ x, heading }, i) => (x - track[i].x) * heading < 0)).toEqual([]);
  expect(aloft.length).toBeGreaterThan(0);
  expect(aloft.filter(({ open }) => open < 0.9)).toEqual([]);
});
