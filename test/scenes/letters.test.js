import * as scene from "../../scenes/personal/letters/scene.js";
import { LANDSCAPE, PORTRAIT, simulate, TABLET } from "../../scripts/scenes/playback.js";

const SCREENS = [
  PORTRAIT,
  LANDSCAPE,
  TABLET,
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
];
const upTo = (count) => [...Array(count).keys()];
const floating = (world) => world.parade.filter(({ alpha }) => alpha > 0);

function watch(screen, seconds, look) {
  const simulation = simulate(scene, { screen });
  for (let frame = 0; frame < seconds * 20; frame++) {
    simulation.frame(1 / 20);
    look(simulation.world);
  }
}

it("brings on A to Z in order, and then starts again", () => {
  const arrivals = [];
  let before = [];
  watch(PORTRAIT, 245, (world) => {
    const letters = floating(world).map(({ letter }) => letter);
    arrivals.push(...letters.filter((letter) => !before.includes(letter)));
    before = letters;
  });
  expect(arrivals.slice(0, 29)).toEqual([...upTo(26), 0, 1, 2]);
});

describe.each(SCREENS)("on a screen of $width by $height", (screen) => {
  it("counts from 1 to 10, each with that many things apart and in view", () => {
    const counted = [];
    watch(screen, 180, ({ lesson, width }) => {
      const shown = lesson.things.filter(({ scale }) => scale > 0.5);
      const clear = shown.filter(
        (thing) =>
          Math.min(thing.x, width - thing.x) > 24 * thing.scale &&
          shown.every(
            (other) =>
              other === thing ||
              Math.hypot(other.x - thing.x, other.y - thing.y) > 46 * thing.scale,
          ),
      );
      if (clear.length === lesson.count && counted.at(-1) !== lesson.count)
        counted.push(shown.length);
    });
    expect(counted.slice(0, 11)).toEqual([...upTo(10).map((index) => index + 1), 1]);
  });

  it("never runs one letter into another", () => {
    let closest = Infinity;
    watch(screen, 90, (world) => {
      for (const one of floating(world)) {
        for (const other of floating(world).filter((letter) => letter !== one)) {
          closest = Math.min(closest, Math.hypot(one.x - other.x, one.y - other.y) / one.scale);
        }
      }
    });
    expect(closest).toBeGreaterThan(134);
  });
});

it("keeps its place when the phone is turned", () => {
  const placeOf = ({ world }) => [
    world.lesson.count,
    ...floating(world).map(({ letter }) => letter),
  ];
  const upright = simulate(scene);
  upright.play(100, 20);
  const turned = simulate(scene, { screen: LANDSCAPE, previous: upright.world });
  turned.frame();
  expect(placeOf(turned)).toEqual(placeOf(upright));
  expect(turned.world.lesson.number.y).toBeLessThan(LANDSCAPE.height);
});
