import { LANDSCAPE, PORTRAIT, simulate, TABLET } from "../../scripts/scenes/playback.js";
import { requireScene } from "../support/scenes.js";

const RATE = 20;
const SCREENS = [PORTRAIT, LANDSCAPE, TABLET, { width: 820, height: 1180 }];
// How far each traveller's drawing reaches from where it stands.
const REACHES = {
  winter: { sleigh: 150, robin: 60, penguin: 170 },
  halloween: { kitten: 128, ghost: 100, bat: 100 },
  space: { rocket: 170, comet: 185, saucer: 90, babyStar: 40, astronaut: 140 },
};

/** What `read` sees after each frame. */
function record(id, seconds, read, screen) {
  const simulation = simulate(requireScene(id), { screen });
  return Array.from({ length: seconds * RATE }, () => {
    simulation.frame(1 / RATE);
    return read(simulation.world);
  });
}

const withoutRepeats = (values) => values.filter((value, index) => value !== values[index - 1]);

describe.each(Object.entries(REACHES))("%s", (id, reaches) => {
  it.each(Object.entries(reaches))("never lets the %s jump or vanish in view", (name, reach) => {
    const sighting = ({ [name]: { x, y, scale, alpha }, width, height }) => {
      const outside = Math.max(-x, x - width, -y, y - height);
      return { x, y, alpha, seen: alpha > 0 && outside < reach * scale };
    };
    for (const screen of SCREENS) {
      const path = record(id, 130, sighting, screen);
      const jumps = path.slice(1).filter((now, index) => {
        const was = path[index];
        const jumped = now.alpha !== was.alpha || Math.hypot(now.x - was.x, now.y - was.y) > 16;
        return jumped && (now.seen || was.seen);
      });
      expect(path.some(({ seen }) => seen)).toBe(true);
      expect(jumps).toEqual([]);
    }
  });
});

it("winter's present holds each toy in turn, and swaps them only while it is shut", () => {
  const showing = record("winter", 120, ({ present }) => (present.open > 0 ? present.toy : "shut"));
  expect(withoutRepeats(showing)).toEqual(["shut", 0, "shut", 1, "shut", 2, "shut", 0, "shut"]);
});

it("winter's snow still fills the screen after an hour of leaning one way", () => {
  const simulation = simulate(requireScene("winter"));
  simulation.tilt(1, 1);
  simulation.play(3600, RATE);
  const { snow, width, height } = simulation.world;
  const inView = snow.filter(({ x, y }) => x > 0 && x < width && y > 0 && y < height);
  const quarters = new Set(inView.map(({ x, y }) => `${x > width / 2} ${y > height / 2}`));
  expect(quarters.size).toBe(4);
});

it("halloween's ghost hides behind the big pumpkin, peeps, and comes back", () => {
  const whereabouts = record("halloween", 30, ({ ghost, sites: { big } }) => {
    const above = (big.y - ghost.y) / big.scale;
    return above < 70 ? "hidden" : above < 160 ? "peeping" : "out";
  });
  expect(withoutRepeats(whereabouts).join(" ")).toBe(
    "out peeping hidden peeping hidden peeping out",
  );
});
