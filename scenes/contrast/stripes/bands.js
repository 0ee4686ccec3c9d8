"worklet";
import { TAU, wave } from "../../kit/motion.js";
import { trait } from "../pattern.js";

// Four black bands and the fish make the five light-dark pairs that a line may cross.
export const BANDS = 4;
const STEPS_A_WAVE = 12;

/**
 * How far each kind of bend moves an edge, in units. `slope` is a gradient, `arch` bows the bands
 * like a rainbow, and `fan` spreads them towards one side.
 */
export const FIGURES = [
  { ripple: 22, slope: -0.1 },
  { slope: -0.42 },
  { zigzag: 42 },
  { arch: 1 },
  { beads: 0.3 },
  { fan: 0.62 },
  { scallop: 68 },
  { ripple: 20, beads: 0.12, slope: 0.3 },
];

function stepOf(width) {
  return (130 + width / 6) / STEPS_A_WAVE;
}

/** How many points run along one edge. They overhang the screen, so a band's ends never show. */
export function pointsAlong(width) {
  return Math.ceil(width / stepOf(width)) + 5;
}

function bandWidth({ height }) {
  return Math.max(78, (height + 50) / (BANDS * 2));
}

/** The height of the bands' broad course at `x`, `offset` below the middle one. */
function courseAt(world, x, offset) {
  const { bend, width, height } = world;
  const across = (x - width / 2) / (width / 2);
  const fanned = offset * (1 + bend.fan * (across + 0.3));
  const arched = bend.arch * (across * across - 0.4) * (70 + width * 0.11);
  return height / 2 + fanned + arched + bend.slope * across * 230 + world.tiltY * 22;
}

export function shapeBands(world) {
  const { round, time, bend } = world;
  const thickness = bandWidth(world);
  const ripple = trait(FIGURES, round, "ripple");
  const zigzag = trait(FIGURES, round, "zigzag");
  const scallop = trait(FIGURES, round, "scallop");
  const beads = trait(FIGURES, round, "beads") * thickness;
  bend.slope = trait(FIGURES, round, "slope") + wave(time, 0.08) * 0.07 + world.tiltX * 0.14;
  bend.arch = trait(FIGURES, round, "arch") * (1 + wave(time, 0.13) * 0.2);
  bend.fan = trait(FIGURES, round, "fan") * (1 + wave(time, 0.11) * 0.15);

  // The points travel with the waves, so that a crest keeps its shape as it goes.
  const step = stepOf(world.width);
  const travel = ((time * 24) / step) % STEPS_A_WAVE;
  const passed = Math.floor(travel);
  const count = world.bands[0].length / 4;
  for (let i = 0; i < count; i++) {
    const x = (i - 2.5 + travel - passed) * step;
    const phase = ((i - passed + STEPS_A_WAVE) % STEPS_A_WAVE) / STEPS_A_WAVE;
    const peaks = zigzag * (Math.abs(phase - 0.5) * 4 - 1);
    const cups = scallop * (Math.sin(phase * Math.PI) - 0.64);
    const swelling = beads * Math.sin(phase * TAU);
    const middle = courseAt(world, x, 0);
    const gap = courseAt(world, x, thickness) - middle;
    for (let edge = 0; edge < BANDS * 2; edge++) {
      const upper = edge % 2 === 0;
      const points = world.bands[edge >> 1];
      const at = (upper ? i : count * 2 - 1 - i) * 2;
      const rolling = ripple * Math.sin(phase * TAU + edge * 0.55) + (upper ? swelling : -swelling);
      points[at] = x;
      points[at + 1] = middle + gap * (edge + 0.5 - BANDS) + peaks + cups + rolling;
    }
  }
}
