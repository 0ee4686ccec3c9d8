import { swell, TAU, wave } from "../../kit/motion.js";
import { clipTo, enter, paintShader, place, stretch } from "../../kit/place.js";
import { blendPalettes, paletteTable } from "../palettes.js";

// The low, middle and high curtains, and the tint at the top of their rays.
const PALETTES = paletteTable([
  ["#38F07A", "#18D0A8", "#B040B0", "#A020B8"],
  ["#20E0C0", "#30D860", "#E04890", "#6030E0"],
  ["#78F030", "#20A8E0", "#8048E0", "#C02878"],
  ["#28C8F0", "#9858E8", "#E04890", "#7030C8"],
]);
const PALETTE_SECONDS = 17;
const [SWEEP, RIPPLE, SHIMMER, STRENGTH] = [12, 15, 18, 21];
export const SKY_UNIFORMS = 24;
const STARS = 22;

export function stepSky(uniforms, time) {
  "worklet";
  blendPalettes(uniforms, PALETTES, time / PALETTE_SECONDS);
  for (let i = 0; i < 3; i++) {
    const way = i === 1 ? -1 : 1;
    uniforms[SWEEP + i] = (way * time * (0.2 + i * 0.037) + i * 0.9) % TAU;
    uniforms[RIPPLE + i] = (-way * time * (0.55 + i * 0.11) + i * 2) % TAU;
    uniforms[SHIMMER + i] = (time * (0.16 + i * 0.03)) % 1;
    uniforms[STRENGTH + i] = 0.8 - i * 0.1 + 0.2 * wave(time, 0.043, 0.2 + i / 3);
  }
}

function paintAurora(canvas, world, { light, area }, flatten) {
  "worklet";
  const { horizon } = world.layout;
  canvas.save();
  clipTo(canvas, area);
  enter(canvas, world.width / 2 + world.tiltX * 60, horizon, 260 + horizon / 2, horizon * flatten);
  paintShader(canvas, light, world.uniforms);
  canvas.restore();
  canvas.restore();
}

export function drawSky(canvas, world, art) {
  "worklet";
  const { layout, width, time } = world;
  paintAurora(canvas, world, art.sky, 1);
  paintAurora(canvas, world, art.lake, (1.9 * (layout.horizon - layout.shore)) / layout.horizon);
  for (let i = 0; i < STARS; i++) {
    const x = ((i * 0.7549 + 0.1) % 1) * width + world.tiltX * 8;
    const y = ((i * i * 0.137 + i * 0.5698) % 1) * (layout.horizon - layout.peak) + 10;
    place(canvas, art.star, x, y, 0.45 + (i % 4) * 0.2, 0, 0.7 + 0.28 * wave(time, 0.2, i * 0.37));
  }
}

/** The sky's visitors: a shooting star, and a picture that the stars make. */
export function drawSights(canvas, { comet, constellation }, art) {
  "worklet";
  const { x, y, scale, alpha, figure } = constellation;
  place(canvas, art.constellations[figure % art.constellations.length], x, y, scale, 0, alpha);
  const shown = swell(comet.progress, 0, 1, 0.1);
  stretch(canvas, art.comet, comet.x, comet.y, comet.way, 1, comet.rotation, shown);
}
