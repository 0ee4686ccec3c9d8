import { SCENES } from "../../data/scenes.js";
import { createPlayback, LANDSCAPE, simulate, TABLET } from "../../scripts/scenes/playback.js";
import { loadSkia } from "../../scripts/scenes/skia.js";
import { changedShare, film, requireScene } from "../support/scenes.js";

const SCREENS = [{ width: 320, height: 568 }, { width: 360, height: 880 }, LANDSCAPE, TABLET];

async function pixelsAfter(id, seconds, options) {
  const { frames } = await film(requireScene(id), { seconds, rate: 1 / seconds, ...options });
  return frames[0].pixels;
}

async function effectOf(id, change, both) {
  return changedShare(
    await pixelsAfter(id, 2, both),
    await pixelsAfter(id, 2, { ...both, ...change }),
  );
}

describe.each(SCENES)("$id", ({ id, interactive }) => {
  it("fills every screen, however it is tilted", async () => {
    for (const screen of SCREENS) {
      for (const lean of [-1, 1]) {
        const pixels = await pixelsAfter(id, 3, { screen, tilt: [lean, lean] });
        expect(pixels.filter((byte, at) => at % 4 === 3 && byte < 250).length).toBe(0);
      }
    }
  });

  if (id === "just-us") {
    it("is still", async () => {
      const later = await pixelsAfter(id, 9, { tilt: [1, 1] });
      expect(changedShare(await pixelsAfter(id, 2), later)).toBe(0);
    });
  } else {
    it("moves, and answers tilt unless motion is reduced", async () => {
      expect(changedShare(await pixelsAfter(id, 2), await pixelsAfter(id, 9))).toBeGreaterThan(
        0.01,
      );
      expect(await effectOf(id, { tilt: [1, 0] })).toBeGreaterThan(0.01);
      expect(await effectOf(id, { tilt: [1, 0] }, { calm: true })).toBe(0);
    });
  }

  if (!interactive) {
    it("ignores touch", () => {
      const [touched, alone] = [simulate(requireScene(id)), simulate(requireScene(id))];
      for (let second = 0; second < 12; second++) {
        touched.tap(30 * second, 70 * second);
        touched.play(1);
        alone.play(1);
      }
      expect(touched.world).toEqual(alone.world);
      expect(touched.events).toEqual([]);
    });
    return;
  }

  it("shows an answer to a touch anywhere in the very next frame", async () => {
    const Skia = await loadSkia();
    const frameAfter = (point) => {
      const playback = createPlayback(Skia, requireScene(id), { scale: 1 / 4 });
      playback.play(1);
      if (point) playback.tap(...point);
      playback.frame();
      const pixels = playback.pixels();
      playback.dispose();
      return pixels;
    };
    const untouched = frameAfter(null);
    for (const x of [15, 195, 375]) {
      for (const y of [20, 220, 420, 620, 825]) {
        expect(changedShare(untouched, frameAfter([x, y]))).toBeGreaterThan(0.0005);
      }
    }
  });

  it("falls quiet under a resting hand, and plays by itself without haptics", () => {
    const simulation = simulate(requireScene(id));
    const hand = [0, 1, 2, 3, 4].map((finger) => [finger, 120 + finger * 35, 500]);
    hand.forEach((finger) => simulation.press(...finger));
    for (let frame = 0; frame < 60 * 30; frame++) {
      hand.forEach(([finger, x, y]) => simulation.move(finger, x + (frame % 5), y - (frame % 3)));
      simulation.frame();
    }
    const settled = simulation.events.filter((event) => event.at > 3);
    expect(simulation.events.some((event) => event.touched)).toBe(true);
    expect(settled.filter((event) => event.touched)).toEqual([]);
    expect(settled.length).toBeGreaterThanOrEqual(3);
    expect(settled.length).toBeLessThanOrEqual(27);
  });
});

it("runs scenes at a third of the speed when motion is reduced", () => {
  const simulation = simulate(requireScene("bullseye"), { calm: true });
  simulation.play(9);
  expect(simulation.world.time).toBeCloseTo(3);
});
