"worklet";
import { wave } from "../../kit/motion.js";
import { trait } from "../pattern.js";

// Lines run from -REACH to REACH squares, which covers the screen however the board is turned.
const REACH = 5;
const STEPS_A_SQUARE = 3;
const POINTS_ALONG = REACH * 2 * STEPS_A_SQUARE + 1;
export const STRIPS = 8;
export const STRIP_POINTS = POINTS_ALONG * 2;

/** `turn` and `whirl` are in radians; the others are shares of a square. */
export const FIGURES = [
  { dome: 0.5 },
  { turn: Math.PI / 4 },
  { flag: 0.17, turn: 0.1 },
  { whirl: 0.95 },
  {},
  { fan: 0.11 },
  { turn: -Math.PI / 4, dome: 0.4 },
];

export function createBend({ width, height }) {
  // Few enough squares that a line from corner to corner crosses five light-dark pairs at most.
  const square = Math.max(132, (width + height) / 7.8);
  return { square, dome: 0, flag: 0, whirl: 0, fan: 0, cos: 1, sin: 0 };
}

/** Moves `point` to where the board shows `u` squares across and `v` down from its middle. */
export function locate(point, world, u, v) {
  const { bend, time } = world;
  const nearness = Math.exp(-(u * u + v * v) / 2.6);
  const swollen = 1 + bend.dome * (nearness - 0.15);
  let x = u * swollen;
  let y = v * swollen;
  if (bend.flag !== 0) {
    x += bend.flag * Math.sin(v * 2.6 + time * 0.9);
    y += bend.flag * Math.sin(u * 2.6 + time * 0.7);
  }
  if (bend.whirl !== 0) {
    const cos = Math.cos(bend.whirl * nearness);
    const sin = Math.sin(bend.whirl * nearness);
    const turned = x * cos - y * sin;
    y = x * sin + y * cos;
    x = turned;
  }
  if (bend.fan !== 0) x *= Math.exp(bend.fan * y * 2);
  point.x = world.width / 2 + x * bend.cos - y * bend.sin + world.tiltX * 26;
  point.y = world.height / 2 + x * bend.sin + y * bend.cos + world.tiltY * 26;
}

/** The board is black strips down and across: where two cross, the paper shows again. */
export function shapeBoard(world) {
  const { bend, round, time, spot } = world;
  const turn = trait(FIGURES, round, "turn") + wave(time, 0.06) * 0.06;
  bend.cos = Math.cos(turn) * bend.square;
  bend.sin = Math.sin(turn) * bend.square;
  bend.dome = trait(FIGURES, round, "dome") * (world.calm ? 1 : 1 + wave(time, 0.12) * 0.25);
  bend.flag = trait(FIGURES, round, "flag");
  bend.whirl = trait(FIGURES, round, "whirl") * (1 + wave(time, 0.1) * 0.2);
  bend.fan = trait(FIGURES, round, "fan");

  for (let strip = 0; strip < STRIPS; strip++) {
    const points = world.strips[strip];
    for (let i = 0; i < STRIP_POINTS; i++) {
      const back = i >= POINTS_ALONG;
      const along = (back ? STRIP_POINTS - 1 - i : i) / STEPS_A_SQUARE - REACH;
      const across = (strip >> 1) * 2 - (back ? 2.5 : 3.5);
      if (strip % 2 === 0) locate(spot, world, across, along);
      else locate(spot, world, along, across);
      points[i * 2] = spot.x;
      points[i * 2 + 1] = spot.y;
    }
  }
}
