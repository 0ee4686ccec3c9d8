"worklet";
import { arc, DEGREES, progress, ramp, TAU } from "../../kit/motion.js";

export const HOP_SECONDS = 2.6;
export const HOPS_AN_ACT = 5;
const ACTS = { ripple: 0, somersault: 1, seesaw: 2, arch: 3, stairs: 4 };
const ACT_COUNT = 5;
// The share of a hop spent squashed on the mat.
const LANDING = 0.16;

/** Adds to each resting place the pieces that it is stacked on. */
export function stack(places) {
  return places.map((place) => {
    const beneath = [];
    places.forEach((other, i) => {
      const touching = Math.abs(other.x - place.x) < (other.width + place.width) / 2;
      if (other.row > place.row && touching) beneath.push(i);
    });
    return Object.assign({ beneath }, place);
  });
}

/** How high a hop goes, from 0 to 1. `across` is where the piece is, from 0 to 1. */
function strengthOf(act, hop, index, across) {
  if (act === ACTS.somersault) return hop % 2 === 1 ? 1 : 0.45;
  if (act === ACTS.seesaw) return (hop + index) % 2 === 0 ? 0.9 : 0.25;
  if (act === ACTS.arch) return Math.sin(across * Math.PI) * (0.6 + hop * 0.1);
  if (act === ACTS.stairs) return 0.2 + 0.8 * (hop % 2 === 0 ? across : 1 - across);
  return 0.62;
}

function bounce(world, index) {
  const place = world.places[index];
  const pin = world.pins[index];
  const across = place.x / world.width;
  const hops = world.time / HOP_SECONDS + 0.6 - across * 0.3;
  const hop = Math.floor(hops) % HOPS_AN_ACT;
  const act = Math.floor(hops / HOPS_AN_ACT) % ACT_COUNT;
  const flight = progress(hops % 1, LANDING, 1);
  const air = arc(hops % 1, LANDING, 1);
  const squash = Math.sin(progress(hops % 1, 0, LANDING) * Math.PI) * 0.16;

  let lift = air * strengthOf(act, hop, index, across) * world.headroom;
  lift -= squash * (place.height / 2 + 30);
  for (let i = 0; i < place.beneath.length; i++) {
    const under = place.beneath[i];
    lift = Math.max(lift, world.places[under].y - world.pins[under].y);
  }

  const round = Math.abs(place.width / place.height - 1) < 0.1;
  const tumbling = round && act === ACTS.somersault && hop % 2 === 1;
  const rock = Math.min(round ? 10 : 4, (26 / place.width) * DEGREES);
  const lean = Math.sin(flight * TAU) * (hop % 2 === 0 ? 0.7 : -0.7) + world.tiltX;
  pin.x = place.x + world.tiltX * air * world.leeway;
  pin.y = place.y - lift;
  pin.scaleX = 1 + squash * Math.min(0.5, 50 / place.width);
  pin.scaleY = 1 - squash;
  pin.rotation = rock * lean * air + (tumbling ? 360 * ramp(flight, 0, 1) : 0);
}

/** From the bottom row up, so that each piece can ride on those beneath it. */
export function stepBouncing(world) {
  for (let i = world.pins.length - 1; i >= 0; i--) bounce(world, i);
}
