import { SCENES } from "../../data/scenes.js";
import { place } from "../../scenes/kit/place.js";
import { part, rect, repeat } from "../../scenes/kit/shapes.js";
import { LANDSCAPE, PORTRAIT, TABLET } from "../../scripts/scenes/playback.js";
import * as comfort from "../support/comfort.js";
import { film, requireScene } from "../support/scenes.js";

const RATE = 20;
const LIMITS = { flashes: 3, reversal: 0.2, pairs: 5, offPalette: 0.001, outrun: 0.002 };

async function flicker(scene, options) {
  const { frames } = await film(scene, { rate: RATE, ...options });
  return { flashes: comfort.worstFlashRate(frames, RATE), reversal: comfort.worstReversal(frames) };
}

async function pattern(scene, screen, { seconds = 60, abreast = 1 } = {}) {
  const { frames } = await film(scene, { seconds, rate: 1 / 6, scale: 1 / 4, screen });
  return { pairs: Math.max(...frames.map((frame) => comfort.mostRegularPairs(frame, abreast))) };
}

// At five frames a second and an eighth of the size, half the short side a second is five pixels.
async function newbornFit(scene) {
  const { frames } = await film(scene, { seconds: 60, rate: 5 });
  const outruns = frames.slice(1).map((frame, i) => comfort.outrunShare(frames[i], frame, 5));
  return {
    offPalette: Math.max(...frames.map(comfort.offPaletteShare)),
    outrun: Math.max(...outruns),
  };
}

const breaches = (measures) =>
  Object.fromEntries(Object.entries(measures).filter(([name, value]) => !(value <= LIMITS[name])));

describe.each(SCENES)("$id", ({ id, category, interactive }) => {
  it("does not flash or reverse under ten slapping fingers and shaking", async () => {
    const scene = requireScene(id);
    const upright = await flicker(scene, { seconds: 30, rough: true });
    const sideways = await flicker(scene, { seconds: 8, rough: true, screen: LANDSCAPE });
    expect([breaches(upright), breaches(sideways)]).toEqual([{}, {}]);
  });

  it("shows at most five regular light-dark pairs", async () => {
    for (const screen of [PORTRAIT, LANDSCAPE, TABLET]) {
      expect(breaches(await pattern(requireScene(id), screen))).toEqual({});
    }
  });

  if (interactive) {
    it("does not flash when left alone", async () => {
      expect(breaches(await flicker(requireScene(id), { seconds: 20 }))).toEqual({});
    });
  }

  if (category === "contrast") {
    // One line can chance on eyes and antennae at even spaces, which two side by side do not.
    it("keeps to five pairs through all its figures", async () => {
      for (const screen of [PORTRAIT, LANDSCAPE]) {
        const measures = await pattern(requireScene(id), screen, { seconds: 132, abreast: 2 });
        expect(breaches(measures)).toEqual({});
      }
    });

    it("is black, white and red, and slow enough for a newborn to follow", async () => {
      expect(breaches(await newbornFit(requireScene(id)))).toEqual({});
    });
  }
});

describe("the limits catch", () => {
  const bars = (count, colour, offsetAt) => ({
    art: ({ width, height }) => ({
      ground: rect(0, 0, width, height, "#000000"),
      bars: part(
        repeat(count + 1, (i) =>
          rect(0, ((i - 1) * height) / count, width, height / count / 2, colour),
        ),
      ),
    }),
    draw(canvas, world, art) {
      place(canvas, art.ground);
      place(canvas, art.bars, 0, ((offsetAt(world.time) % 1) * world.height) / count);
    },
  });

  const blinker = (rate) => ({
    art: () => ({ lamp: rect(90, 300, 110, 110, "#FFFFFF") }),
    draw: (canvas, world, art) => (world.time * rate + 0.05) % 1 < 0.5 && place(canvas, art.lamp),
  });

  it("a patch that flashes four times a second, but not twice", async () => {
    expect(breaches(await flicker(blinker(4), { seconds: 3 }))).toEqual({ flashes: 4 });
    expect(breaches(await flicker(blinker(2), { seconds: 3 }))).toEqual({});
  });

  it("stripes that swap black and white", async () => {
    const swapping = bars(3, "#FFFFFF", (time) => Math.floor(time) / 2);
    expect(Object.keys(breaches(await flicker(swapping, { seconds: 3 })))).toEqual(["reversal"]);
  });

  it("six pairs of stripes, but not five", async () => {
    const still = (count) => bars(count, "#FFFFFF", () => 0);
    expect(breaches(await pattern(still(6), PORTRAIT))).toEqual({ pairs: 6 });
    expect(breaches(await pattern(still(6), PORTRAIT, { abreast: 2 }))).toEqual({ pairs: 6 });
    expect(breaches(await pattern(still(5), PORTRAIT))).toEqual({});
  });

  it("a yellow pattern that moves a whole short side a second", async () => {
    const racing = bars(2, "#FFEE00", (time) => time);
    expect(Object.keys(breaches(await newbornFit(racing)))).toEqual(["offPalette", "outrun"]);
  });
});
