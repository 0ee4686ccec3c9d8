"worklet";
import { swell } from "../kit/motion.js";

/** A smile that grows into a laugh and fades, over the four seconds after `age` is 0. */
export function laugh(actor, age) {
  actor.smile = swell(age, 0, 4, 0.9);
  actor.mouth = swell(age, 0.6, 3.5, 0.6);
  actor.joy = swell(age, 1.6, 2.9, 0.3);
}
