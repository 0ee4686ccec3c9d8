"worklet";
// Cubs (cub.js) that watch the baby's name or photos, and cheer them on.
import { createActor, lookAt, stepActor } from "../kit/actor.js";
import { swell, wave } from "../kit/motion.js";
import { perform } from "../kit/place.js";

/** Each of `seats` is { x, y, scale }. */
export function createOnlookers(seats, seed) {
  return seats.map((seat, i) => createActor(seed + i, Object.assign({ cheer: 0, wave: 0 }, seat)));
}

/** `age` is the seconds since `subject` did something new: they look, cheer, then wave in turn. */
export function stepOnlookers(onlookers, subject, age, dt) {
  for (let i = 0; i < onlookers.length; i++) {
    const cub = onlookers[i];
    if (age < 1) lookAt(cub, subject.x, subject.y);
    stepActor(cub, dt);
    cub.cheer = swell(age - i * 0.35, 1.2, 4.2, 0.6);
    cub.wave = swell(age - i * 0.9, 5.4, 8, 0.6);
    cub.joy = swell(age - i * 0.9, 1.4, 3, 0.2);
    cub.mouth = Math.max(cub.cheer, cub.wave * 0.6);
    cub.squash = cub.cheer * wave(age, 1.1, i * 0.3) * 0.035;
  }
}

export function drawOnlookers(canvas, onlookers, parts) {
  for (let i = 0; i < onlookers.length; i++) perform(canvas, parts[i], onlookers[i]);
}
