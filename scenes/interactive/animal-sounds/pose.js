"worklet";
import { STRIDES } from "../../art/farm/strides.js";
import { clamp, progress, swell, wave, wobble, wrap } from "../../kit/motion.js";
import { HABITS } from "./habits.js";

const CROUCH_SECONDS = 0.2;
const SETTLE_SECONDS = 0.4;
const AIRBORNE_SHARE = 0.65;
const FULL_STRETCH_LIFT = 36;
const TURN_LIFT = 14;
const NARROWEST_TURN = 0.7;

function bounceOf(animal) {
  const gait = HABITS[animal.kind].gait;
  const phase = wrap(animal.time * STRIDES[animal.kind] * gait.bounces, 0, 1);
  return Math.sin(Math.min(1, gait.pauses ? phase / AIRBORNE_SHARE : phase) * Math.PI);
}

/** Units a second over the ground. A hopper only travels while it is in the air. */
export function paceOf(animal) {
  const gait = HABITS[animal.kind].gait;
  const surge = gait.pauses ? (bounceOf(animal) * Math.PI) / 2 / AIRBORNE_SHARE : 1;
  return gait.speed * animal.scale * animal.walk * surge;
}

/** Sets the body's stance from its gait, its trick, its turning and the last pat. */
export function pose(animal) {
  const { gait, trick } = HABITS[animal.kind];
  const age = animal.trickAge;
  const landsAt = trick.seconds - SETTLE_SECONDS;
  const hopped = progress(age, CROUCH_SECONDS, landsAt) * trick.hops;
  const hop = Math.abs(Math.sin(hopped * Math.PI)) * trick.lift;
  const bounce = bounceOf(animal);
  const turning = 1 - Math.abs(animal.turn);

  animal.act = swell(age, CROUCH_SECONDS / 2, trick.seconds, SETTLE_SECONDS);
  // The eyes stay open at first, so that it is seen to look at the hand.
  animal.joy = age > trick.seconds * 0.35 && age < trick.seconds * 0.9 ? 1 : 0;
  animal.lift = hop + (bounce * gait.lift + gait.flies) * animal.walk + turning * TURN_LIFT;
  animal.air = clamp(animal.lift / FULL_STRETCH_LIFT, 0, 1);
  animal.lift *= animal.scale;
  animal.facing = (animal.turn < 0 ? -1 : 1) * (1 - turning * (1 - NARROWEST_TURN));
  const rock = wave(animal.time, STRIDES[animal.kind]) * gait.rock + (gait.flies > 0 ? 9 : 0);
  animal.rotation = (rock * animal.walk + trick.lean * animal.act) * animal.turn;
  animal.squash =
    swell(age, 0, CROUCH_SECONDS * 1.4, CROUCH_SECONDS * 0.7) * 0.08 +
    wobble(age - landsAt, 2, 6) * 0.08 +
    wobble(animal.patAge, 2.5, 6) * 0.05 +
    (0.5 - bounce) * gait.lift * animal.walk * 0.004 -
    trick.stretch * animal.act;
}
