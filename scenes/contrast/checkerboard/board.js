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

/** Puts `point` on the flat board, `u` squares across and `v` down from its middle. */
function lay(point, u, v) {
  point.u = u;
  point.v = v;
  point.nearness = Math.exp(-(u * u + v * v) / 2.6);
  return point;
}

function flatStrip(strip) {
  const points = [];
  for (let i = 0; i < STRIP_POINTS; i++) {
    const back = i >= POINTS_ALONG;
    const along = (back ? STRIP_POINTS - 1 - i : i) / STEPS_A_SQUARE - REACH;
    const across = (strip >> 1) * 2 - (back ? 2.5 : 3.5);
    points.push(strip % 2 === 0 ? lay({}, across, along) : lay({}, along, across));
  }
  return points;
}

export function createBend({ width, height }) {
  // Few enough squares that a line from corner to corner crosses five light-dark pairs at most.
  const square = Math.max(132, (width + height) / 7.8);
  const flat = [];
  for (let strip = 0; strip < STRIPS; strip++) flat.push(flatStrip(strip));
  const lone = { flat: [{}], shown: [0, 0] };
  return { square, flat, lone, dome: 0, flag: 0, whirl: 0, fan: 0, cos: 1, sin: 0 };
}

/** Writes to `shown` where on the screen each of the `flat` board's points is. */
function bendPoints(shown, flat, { bend, time, width, height, tiltX, tiltY }) {
  const { dome, flag, whirl, fan, cos, sin } = bend;
  const middleX = width / 2 + tiltX * 26;
  const middleY = height / 2 + tiltY * 26;
  for (let i = 0; i < flat.length; i++) {
    const { u, v, nearness } = flat[i];
    const swollen = 1 + dome * (nearness - 0.15);
    let x = u * swollen;
    let y = v * swollen;
    if (flag !== 0) {
      x += flag * Math.sin(v * 2.6 + time * 0.9);
      y += flag * Math.sin(u * 2.6 + time * 0.7);
    }
    if (whirl !== 0) {
      const whirlCos = Math.cos(whirl * nearness);
      const whirlSin = Math.sin(whirl * nearness);
      const turned = x * whirlCos - y * whirlSin;
      y = x * whirlSin + y * whirlCos;
      x = turned;
    }
    if (fan !== 0) x *= Math.exp(fan * y * 2);
    shown[i * 2] = middleX + x * cos - y * sin;
    shown[i * 2 + 1] = middleY + x * sin + y * cos;
  }
}

/** Moves `point` to where the board shows `u` squares across and `v` down from its middle. */
export function locate(point, world, u, v) {
  const { flat, shown } = world.bend.lone;
  lay(flat[0], u, v);
  bendPoints(shown, flat, world);
  point.x = shown[0];
  point.y = shown[1];
}

/** The board is black strips down and across: where two cross, the paper shows again. */
export function shapeBoard(world) {
  const { bend, round, time } = world;
  const turn = trait(FIGURES, round, "turn") + wave(time, 0.06) * 0.06;
  bend.cos = Math.cos(turn) * bend.square;
  bend.sin = Math.sin(turn) * bend.square;
  bend.dome = trait(FIGURES, round, "dome") * (world.calm ? 1 : 1 + wave(time, 0.12) * 0.25);
  bend.flag = trait(FIGURES, round, "flag");
  bend.whirl = trait(FIGURES, round, "whirl") * (1 + wave(time, 0.1) * 0.2);
  bend.fan = trait(FIGURES, round, "fan");

  for (let i = 0; i < STRIPS; i++) bendPoints(world.strips[i], bend.flat[i], world);
}
