"worklet";
import { CALLS, MOUTH_RATE } from "../../../data/calls.js";
import { mix } from "../../kit/motion.js";
import { HABITS } from "./habits.js";

/** Real seconds since the animal's last call ended; negative while it lasts. */
export function quietFor(animal) {
  return animal.callAge - CALLS[animal.kind][animal.take].length / MOUTH_RATE;
}

export function startCall(world, animal, touched, emit) {
  animal.take = world.nextTake[animal.kind];
  world.nextTake[animal.kind] = (animal.take + 1) % CALLS[animal.kind].length;
  animal.callAge = 0;
  animal.owesTrick = true;
  world.sinceCall = 0;
  emit(`${animal.kind}-${animal.take}`, touched);
}

/** The mouth keeps to the sound's real time, while the trick slows with the rest of the scene. */
export function stepVoice(animal, dt, realDt) {
  animal.callAge += realDt;
  const track = CALLS[animal.kind][animal.take];
  const at = animal.callAge * MOUTH_RATE;
  const index = Math.floor(at);
  animal.mouth = index < track.length ? mix(track[index], track[index + 1] || 0, at - index) : 0;

  // A trick under way is finished first, or the body would snap out of mid-air.
  if (animal.owesTrick && animal.trickAge >= HABITS[animal.kind].trick.seconds) {
    animal.owesTrick = false;
    animal.trickAge = 0;
  }
  animal.trickAge += dt;
}
