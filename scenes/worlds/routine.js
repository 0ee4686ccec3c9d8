"worklet";
// Habits are worked out from a looping clock, so that nobody drifts however long a session lasts.
import { arc, mix, progress, ramp, swell } from "../kit/motion.js";

const TURN_SECONDS = 0.45;

/** Laughs with happy eyes between two times. */
export function laugh(actor, clock, from, to) {
  actor.joy = actor.mouth = swell(clock, from, to, 0.3);
}

/**
 * Moves an actor along a looping route, turning before each leg. A leg { from, to, goal, hops } runs
 * between two times and ends `goal` reaches from home. It sets `walk`, or `air` if it has `hops`.
 */
export function roam(actor, route, clock) {
  let start = route[route.length - 1].goal;
  let place = start;
  let facing = Math.sign(start - route[route.length - 2].goal);
  actor.walk = actor.air = actor.squash = 0;
  for (let i = 0; i < route.length; i++) {
    const { from, to, goal, hops } = route[i];
    const along = progress(clock, from, to);
    facing = mix(facing, Math.sign(goal - start), ramp(clock, from - TURN_SECONDS, from));
    if (hops) {
      const hop = (along * hops) % 1;
      place = mix(place, goal, (Math.floor(along * hops) + ramp(hop, 0.15, 0.9)) / hops);
      actor.air += arc(hop, 0.22, 0.82);
      actor.squash += (swell(hop, 0, 0.28, 0.14) + swell(hop, 0.78, 1, 0.11)) * 0.1;
    } else {
      place = mix(place, goal, mix(along, ramp(along, 0, 1), 0.6));
      actor.walk += swell(clock, from, to, 0.4);
    }
    start = goal;
  }
  actor.x = actor.home.x + place * actor.home.reach;
  // A flat drawing vanishes edge on, so a turn skips its narrowest part and hides it in a skip.
  actor.facing = (facing < 0 ? -1 : 1) * mix(0.45, 1, Math.abs(facing));
  actor.lift = (1 - facing * facing) * 9 * actor.scale;
}
