"worklet";
import { swell } from "../kit/motion.js";

/** A smile that grows into a laugh and fades, over the four seconds after `age` is 0. */
export function laugh(actor, age) {
  actor.smile = swell(age, 0, 4, 0.9);
  actor.mouth = swell(age, 0.6, 3.5, 0.6);
  actor.joy = swell(age, 1.6, 2.9, 0.3);
}

/** A new world with everything in its place, since a frame may be drawn before the first step. */
export function posed(own, size, step) {
  const world = Object.assign({ time: 0, tiltX: 0, tiltY: 0, calm: false }, size, own);
  step(world, 0);
  return world;
}
