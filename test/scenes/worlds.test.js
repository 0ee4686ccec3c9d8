import * as forest from "../../scenes/worlds/forest/scene.js";
import { BLOWHOLE } from "../../scenes/worlds/ocean/animals/whale.js";
import * as ocean from "../../scenes/worlds/ocean/scene.js";
import {
  ARRIVES,
  DEPARTS,
  LAP_LENGTH,
  LAP_SECONDS,
  STATION_AT,
} from "../../scenes/worlds/railway/journey.js";
import { PISTON, TRAIN_ENDS } from "../../scenes/worlds/railway/layout.js";
import * as railway from "../../scenes/worlds/railway/scene.js";
import { LANDSCAPE, PORTRAIT, simulate, TABLET } from "../../scripts/scenes/playback.js";

const SCREENS = [PORTRAIT, LANDSCAPE, TABLET, { width: 390, height: 520 }];
const RATE = 20;
const HOUR = 3600;

/** What `read` makes of the world at each frame of `seconds`, starting `from` seconds in. */
function watch(scene, { from = 0, seconds, ...options }, read) {
  const simulation = simulate(scene, options);
  simulation.world.time = from;
  return Array.from({ length: seconds * RATE }, () => {
    simulation.frame(1 / RATE);
    return read(simulation.world);
  });
}

describe.each([
  ["forest", forest],
  ["ocean", ocean],
])("%s", (_, scene) => {
  it("never jumps an animal that is in view, as its round loops an hour in", () => {
    for (const screen of SCREENS) {
      const frames = watch(scene, { screen, from: HOUR, seconds: 62 }, ({ cast, width }) =>
        Object.values(cast).map(({ x, y, lift }) => ({
          x,
          y: y - lift,
          seen: x > -110 && x < width + 110,
        })),
      );
      const strides = frames.slice(1).flatMap((animals, frame) =>
        animals.map(({ x, y, seen }, index) => {
          const before = frames[frame][index];
          return seen || before.seen ? Math.hypot(x - before.x, y - before.y) : 0;
        }),
      );
      expect(Math.max(...strides)).toBeGreaterThan(2);
      expect(Math.max(...strides)).toBeLessThan(16);
    }
  });
});

describe("ocean", () => {
  it("spouts only with the blowhole above the water", () => {
    for (const screen of SCREENS) {
      const clearances = watch(ocean, { screen, seconds: 60 }, ({ cast: { whale }, layout }) =>
        whale.spout > 0 ? [layout.sea.y - whale.y - BLOWHOLE.y * whale.scale] : [],
      ).flat();
      expect(clearances.length).toBeGreaterThan(0);
      expect(Math.min(...clearances)).toBeGreaterThan(10);
    }
  });
});

describe("railway", () => {
  it.each([0, 50])("stands at the platform on lap %i", (lap) => {
    const stop = { from: lap * LAP_SECONDS + ARRIVES, seconds: DEPARTS - ARRIVES };
    for (const place of watch(railway, stop, ({ distance }) => distance % LAP_LENGTH)) {
      expect(place).toBeCloseTo(STATION_AT);
    }
  });

  it("brakes, pulls away and begins the next lap without a jolt", () => {
    const changes = (values) => values.slice(1).map((value, index) => value - values[index]);
    const steps = changes(watch(railway, { seconds: LAP_SECONDS + 2 }, (world) => world.distance));
    expect(Math.min(...steps)).toBeCloseTo(0);
    expect(Math.max(...changes(steps).map(Math.abs))).toBeLessThan(0.05);
  });

  it.each(SCREENS)(
    "shows the whole engine for most of a lap, and the last wagon too, on %j",
    (screen) => {
      const views = watch(railway, { screen, seconds: LAP_SECONDS }, ({ focus, span }) => ({
        engine: focus + span / 2 > TRAIN_ENDS.front - 20,
        lastWagon: focus - span / 2 < TRAIN_ENDS.back + 20,
      }));
      expect(views.filter(({ engine }) => engine).length / views.length).toBeGreaterThan(0.75);
      expect(views.some(({ lastWagon }) => lastWagon)).toBe(true);
    },
  );

  it("keeps the connecting rod joined to the crank and the piston", () => {
    const gaps = watch(railway, { seconds: 4 }, ({ gear }) =>
      Math.hypot(gear.crossheadX - gear.pinX, PISTON.y - gear.pinY),
    );
    gaps.forEach((gap) => expect(gap).toBeCloseTo(PISTON.rod));
  });

  it("holds the distant layers still when motion is reduced", () => {
    const slid = (calm) => watch(railway, { calm, seconds: 3 }, (world) => world.parallax).at(-1);
    expect(slid(false)).toBeGreaterThan(100);
    expect(slid(true)).toBe(0);
  });
});
