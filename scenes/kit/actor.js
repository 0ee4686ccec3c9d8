"worklet";
import { approach, clamp, swell, wave } from "./motion.js";
import { between, createRandom } from "./random.js";

const BLINK_SECONDS = 0.22;

/**
 * Where a character stands, and the channels that its joints read. `extras` adds the scene's own
 * channels and state. `facing` is 1 or -1; `lift` raises it off the ground; `squash` flattens it.
 */
export function createActor(seed, extras) {
  const random = createRandom(seed);
  const body = { x: 0, y: 0, lift: 0, scale: 1, facing: 1, rotation: 0, squash: 0, alpha: 1 };
  const face = { blink: 0, breath: 0, lookX: 0, lookY: 0, joy: 0, mouth: 0 };
  const habits = { blinkIn: between(random, 1, 4), gazeIn: 1, gazeX: 0, gazeY: 0 };
  return Object.assign({ random, time: between(random, 0, 60) }, body, face, habits, extras);
}

/** Turns the character's gaze to a point for a couple of seconds. */
export function lookAt(actor, x, y) {
  actor.gazeX = clamp((x - actor.x) / 110, -1, 1) * Math.sign(actor.facing);
  actor.gazeY = clamp((y - actor.y) / 160, -1, 1);
  actor.gazeIn = 2.2;
}

/** Keeps a character alive: it breathes, blinks and looks about. */
export function stepActor(actor, dt) {
  actor.time += dt;
  actor.breath = wave(actor.time, 0.3);

  actor.blinkIn -= dt;
  actor.blink = swell(-actor.blinkIn, 0, BLINK_SECONDS, BLINK_SECONDS / 2);
  if (actor.blinkIn < -BLINK_SECONDS) actor.blinkIn = between(actor.random, 2, 5);

  actor.gazeIn -= dt;
  if (actor.gazeIn < 0) {
    actor.gazeIn = between(actor.random, 1.5, 4);
    actor.gazeX = between(actor.random, -0.8, 0.8);
    actor.gazeY = between(actor.random, -0.4, 0.4);
  }
  actor.lookX = approach(actor.lookX, actor.gazeX, 6, dt);
  actor.lookY = approach(actor.lookY, actor.gazeY, 6, dt);
}
