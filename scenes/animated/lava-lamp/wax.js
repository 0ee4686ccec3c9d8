"worklet";
// Blobs swell out of the pool, rise, rest under the cap and sink back, each at its own pace.
import { createActor, lookAt, stepActor } from "../../kit/actor.js";
import { approach, drift, mix, ramp, swell, TAU, wave } from "../../kit/motion.js";
import { glassAt } from "./layout.js";

/** The first blobs are the ones with faces. */
export const FACES = 3;
export const BALLS = 6;
/** In the uniforms, the balls follow the palette. */
export const FIRST_BALL = 12;
// The faces take turns, about a third of a trip apart, so that the lamp is never without one.
const BLOBS = [
  { size: 1.1, seconds: 36, phase: 0.24, lane: -0.62 },
  { size: 0.98, seconds: 36, phase: 0.58, lane: 0.7 },
  { size: 0.86, seconds: 36, phase: 0.91, lane: 0.2 },
  { size: 0.56, seconds: 23, phase: 0.42, lane: -0.45 },
  { size: 0.46, seconds: 19, phase: 0.25, lane: 0.55 },
];

export function createBlobs(seed) {
  return BLOBS.map((_, i) => createActor(seed + i, { radius: 0, stretch: 1, asleep: 0, glee: 0 }));
}

function float(blob, index, world) {
  const { lamp, time } = world;
  const { size, seconds, phase, lane } = BLOBS[index];
  const turn = (time / seconds + phase + 0.15 * wave(time, 0.011 + index * 0.003) * lane) % 1;
  const risen = 0.5 - 0.5 * Math.cos(turn * TAU);
  blob.radius = size * lamp.blobSize;
  blob.stretch = 0.92 + 0.2 * Math.sin(turn * TAU) ** 2 + 0.04 * wave(time, 0.23, phase * 3);
  blob.y = mix(lamp.bottom - blob.radius * 0.55, lamp.top + blob.radius * 1.15, risen);
  blob.y += world.tiltY * 100 * risen * (1 - risen);
  const room = Math.max(glassAt(lamp, blob.y) - blob.radius * 1.15, 0);
  // Warm wax goes up on the left and cool wax comes down on the right.
  const current = index < FACES ? lane * 0.2 - 0.62 * Math.sin(turn * TAU) : lane;
  const aside = current + 0.5 * drift(time * 0.16, index) + world.tiltX * 0.9;
  blob.x = lamp.x + room * Math.tanh(aside * 1.3);

  // It yawns at the top, and sleeps on the way down unless another blob tickles it.
  blob.asleep = turn > 0.5 && blob.glee < 0.5 ? 1 : 0;
  blob.mouth = Math.max(swell(turn, 0.47, 0.57, 0.04), ramp(blob.glee, 0.3, 0.9));
  blob.joy = blob.glee;
  blob.scale = blob.radius / 50;
  blob.squash = (1 - blob.stretch) * 0.5;
  blob.rotation = 7 * wave(time, 0.08, phase) + world.tiltX * 10;
}

/** The distance between two blobs' middles, where 1 is just touching. */
function gapBetween(one, other) {
  return Math.hypot(one.x - other.x, one.y - other.y) / (one.radius + other.radius);
}

/** 1 in open liquid, falling to 0 behind a blob. */
export function clearOfWax(blobs, x, y) {
  let clear = 1;
  for (let i = 0; i < blobs.length; i++) {
    clear *= ramp(Math.hypot(x - blobs[i].x, y - blobs[i].y) - blobs[i].radius, -6, 24);
  }
  return clear;
}

// Faces that touch laugh together. Once they are one blob, only the larger keeps its face.
function meetOthers(blobs, index, dt) {
  const blob = blobs[index];
  let touching = 0;
  blob.alpha = 1;
  for (let i = 0; i < FACES; i++) {
    if (i === index) continue;
    const gap = gapBetween(blob, blobs[i]);
    if (gap < 1.5) lookAt(blob, blobs[i].x, blobs[i].y);
    if (gap < 1.15) touching = 1;
    if (i < index) blob.alpha *= ramp(gap, 0.45, 0.6);
  }
  blob.glee = approach(blob.glee, touching, 2.5, dt);
}

export function stepBlobs(world, dt) {
  for (let i = 0; i < world.blobs.length; i++) float(world.blobs[i], i, world);
  for (let i = 0; i < FACES; i++) {
    meetOthers(world.blobs, i, dt);
    stepActor(world.blobs[i], dt);
  }
}

function writeBall(uniforms, at, x, y, radiusX, radiusY, firmness) {
  uniforms[at] = x;
  uniforms[at + BALLS] = y;
  uniforms[at + BALLS * 2] = 1 / radiusX;
  uniforms[at + BALLS * 3] = 1 / radiusY;
  uniforms[at + BALLS * 4] = firmness;
}

/** Writes the blobs, and the pool as one wide ball, in the order that waxShader.js reads them. */
export function writeBalls(world) {
  const { blobs, lamp, time, uniforms } = world;
  for (let i = 0; i < blobs.length; i++) {
    const { x, y, radius, stretch } = blobs[i];
    writeBall(
      uniforms,
      FIRST_BALL + i,
      x,
      y,
      radius / stretch,
      radius * stretch,
      0.16 + radius / 170,
    );
  }
  const poolX = lamp.x + lamp.foot * (0.2 * wave(time, 0.07) + 0.6 * world.tiltX);
  const depth = lamp.blobSize * (1.12 + 0.05 * wave(time, 0.11));
  const poolY = lamp.bottom + lamp.blobSize * 0.4;
  writeBall(uniforms, FIRST_BALL + blobs.length, poolX, poolY, lamp.belly * 1.5, depth, 0.4);
}
