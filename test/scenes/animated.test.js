import { glassAt } from "../../scenes/animated/lava-lamp/layout.js";
import { writeBalls } from "../../scenes/animated/lava-lamp/wax.js";
import {
  createPlayback,
  LANDSCAPE,
  PORTRAIT,
  simulate,
  TABLET,
} from "../../scripts/scenes/playback.js";
import { loadSkia } from "../../scripts/scenes/skia.js";
import { requireScene } from "../support/scenes.js";

const SCREENS = [PORTRAIT, LANDSCAPE, TABLET];
const RATE = 20;

/** Calls `look` with the world after each frame. */
function watch(id, seconds, options, look) {
  const simulation = simulate(requireScene(id), options);
  for (let frame = 0; frame < seconds * RATE; frame++) {
    simulation.frame(1 / RATE);
    look(simulation.world);
  }
}

/** Renders the frame, and gives a function that reads its [red, green, blue] at a point. */
function photograph(playback) {
  const pixels = playback.pixels();
  const scale = playback.width / playback.world.width;
  return (x, y) => {
    const at = (Math.floor(y * scale) * playback.width + Math.floor(x * scale)) * 4;
    return [...pixels.slice(at, at + 3)];
  };
}

describe("kaleidoscope", () => {
  /** The share of points whose colour differs from that of their image across a line. */
  function mismatchAcross(degrees, colourAt, { centreX, centreY }) {
    const polar = (radius, angle) =>
      colourAt(
        centreX + radius * Math.cos((angle * Math.PI) / 180),
        centreY + radius * Math.sin((angle * Math.PI) / 180),
      );
    const differs = [];
    for (let radius = 20; radius < 165; radius += 5) {
      for (let aside = 2; aside < 180; aside += 7) {
        const [one, other] = [polar(radius, degrees + aside), polar(radius, degrees - aside)];
        differs.push(one.some((channel, i) => Math.abs(channel - other[i]) > 60));
      }
    }
    return differs.filter(Boolean).length / differs.length;
  }

  it("is symmetrical across its six mirrors and not between them, also when tilted", async () => {
    const screen = { width: 390, height: 390 };
    const playback = createPlayback(await loadSkia(), requireScene("kaleidoscope"), { screen });
    const { world } = playback;
    for (const lean of [0, 0.7, -0.5]) {
      playback.tilt(lean, 0);
      playback.play(11, RATE);
      const colourAt = photograph(playback);
      for (let mirror = 0; mirror < 180; mirror += 30) {
        expect(mismatchAcross(world.turn + mirror, colourAt, world)).toBeLessThan(0.1);
      }
      expect(mismatchAcross(world.turn + 15, colourAt, world)).toBeGreaterThan(0.3);
    }
    playback.dispose();
  });

  it("still brings every cut in many tints after an hour", () => {
    const seen = new Set();
    const cuts = new Set();
    watch("kaleidoscope", 3600, {}, ({ time, chamber }) => {
      if (time < 3420) return;
      for (const { cut, tint } of chamber.pieces) {
        cuts.add(cut);
        seen.add(`${cut} ${tint}`);
      }
    });
    expect(cuts.size).toBe(8);
    expect(seen.size).toBeGreaterThan(24);
  });
});

describe("lava-lamp", () => {
  it("joins two blobs by a neck before they touch, and parts them further off", async () => {
    const playback = createPlayback(await loadSkia(), requireScene("lava-lamp"), { scale: 1 / 3 });
    const { world } = playback;
    const [large, , , small] = world.blobs;
    const rednessBetween = (gap) => {
      world.blobs.forEach((blob) => Object.assign(blob, { y: world.lamp.bottom }));
      Object.assign(large, { x: 195, y: 300 - gap / 2 - large.radius, stretch: 1 });
      Object.assign(small, { x: 195, y: 300 + gap / 2 + small.radius, stretch: 1 });
      writeBalls(world);
      return photograph(playback)(195, 300)[0];
    };
    expect(rednessBetween(10)).toBeGreaterThan(240);
    expect(rednessBetween(60)).toBeLessThan(120);
    playback.dispose();
  });

  it.each(SCREENS)("keeps the wax in the glass when rocked, at $width × $height", (screen) => {
    const simulation = simulate(requireScene("lava-lamp"), { screen });
    const { blobs, lamp } = simulation.world;
    let furthest = -Infinity;
    for (let second = 0; second < 200; second++) {
      simulation.tilt(second % 14 < 7 ? 1 : -1, second % 10 < 5 ? 1 : -1);
      simulation.play(1, RATE);
      for (const { x, y, radius } of blobs) {
        const out = Math.abs(x - lamp.x) + radius - glassAt(lamp, y);
        furthest = Math.max(furthest, out, lamp.top + radius - y);
      }
    }
    expect(furthest).toBeLessThanOrEqual(0);
  });

  it("makes faces laugh when they meet", () => {
    let laughs = 0;
    watch("lava-lamp", 180, {}, ({ blobs }) => (laughs += blobs[0].joy > 0.5 ? 1 / RATE : 0));
    expect(laughs).toBeGreaterThan(3);
  });
});

describe("northern-lights", () => {
  it("begins a new sight at least every 20 seconds", () => {
    let [before, lastNew, longestWait] = [[], 0, 0];
    watch("northern-lights", 300, {}, ({ time, comet, constellation, surfaced, snowfall }) => {
      const passing = comet.progress > 0 && comet.progress < 1;
      const showing = [passing, constellation.alpha > 0.5, surfaced > 0.5, snowfall > 0.5];
      if (showing.some((shown, i) => shown && !before[i])) lastNew = time;
      longestWait = Math.max(longestWait, time - lastNew);
      before = showing;
    });
    expect(longestWait).toBeLessThan(20);
  });

  it("moves no animal abruptly, even where one round joins the next", () => {
    let [before, largestJump] = [null, 0];
    watch("northern-lights", 140, {}, ({ bear, cub, fox, narwhal }) => {
      const poses = [bear, cub, fox, narwhal].flatMap((animal) => [
        animal.lift / 100,
        animal.act,
        animal.wonder,
        animal.nuzzle,
      ]);
      before?.forEach(
        (pose, i) => (largestJump = Math.max(largestJump, Math.abs(poses[i] - pose))),
      );
      before = poses;
    });
    expect(largestJump).toBeLessThan(0.15);
  });
});

describe("spiral-tunnel", () => {
  it.each(SCREENS)("swaps a friend only out of sight, at $width × $height", (screen) => {
    const swaps = [];
    let before = [];
    watch("spiral-tunnel", 120, { screen }, ({ travellers, width, height }) => {
      before.forEach(({ serial, x, y, scale }, i) => {
        if (travellers.friends[i].serial === serial) return;
        const beyondEdge = Math.max(-x, x - width, -y, y - height);
        swaps.push(beyondEdge > scale * 100 && travellers.friends[i].scale < 0.02);
      });
      before = travellers.friends.map((friend) => ({ ...friend }));
    });
    expect(swaps).toEqual(new Array(15).fill(true));
  });

  it("brings nothing closer when motion is reduced", () => {
    const sizesSeen = (calm) => {
      const sizes = new Set();
      watch("spiral-tunnel", 10, { calm }, ({ travellers, travelled }) => {
        const scales = [...travellers.friends, ...travellers.trinkets].map(({ scale }) => scale);
        sizes.add([travelled, ...scales].join());
      });
      return sizes.size;
    };
    expect(sizesSeen(true)).toBe(1);
    expect(sizesSeen(false)).toBe(10 * RATE);
  });
});
