import { contactShadow } from "../../art/face.js";
import { frog } from "../../art/farm/frog.js";
import { horse } from "../../art/farm/horse.js";
import { sheep } from "../../art/farm/sheep.js";
import { swell } from "../../kit/motion.js";
import { group } from "../../kit/shapes.js";
import { posed } from "../../kit/world.js";
import { bear } from "../forest/animals/bear.js";
import { fawn } from "../forest/animals/fawn.js";
import { rabbit } from "../forest/animals/rabbit.js";
import { spotsFor } from "../spots.js";
import { countryArt } from "./country.js";
import { createTravellers, stepTravellers } from "./habits.js";
import { hillArt } from "./hills.js";
import { DEPARTS, distanceAt, focusAt, LAP_SECONDS, paceAt, turnCrank } from "./journey.js";
import { landmarkArt } from "./landmarks.js";
import { COMPOSITIONS } from "./layout.js";
import { passengerArt } from "./passengers.js";
import { trainArt } from "./train.js";

export { drawRailway as draw } from "./drawing.js";

export function art(size) {
  const layout = spotsFor(size, COMPOSITIONS);
  return {
    ...countryArt(size, layout),
    ...hillArt(size, layout),
    ...landmarkArt(size, layout),
    ...trainArt(),
    ...passengerArt(layout),
    onlookers: {
      bear: bear(),
      fawn: fawn(),
      frog: group({ scale: 0.72 }, frog()),
      horse: horse(),
      rabbit: rabbit(),
      sheep: sheep(),
    },
    shadow: contactShadow(0, 0, 80),
  };
}

export function step(world, dt) {
  "worklet";
  const clock = world.time % LAP_SECONDS;
  const before = world.distance + world.focus;
  world.distance = distanceAt(world.time);
  world.focus = focusAt(clock, world.span);
  world.pace = paceAt(clock);
  world.clear = swell(clock, DEPARTS - 3, LAP_SECONDS, 1.2);
  if (!world.calm) world.parallax += world.distance + world.focus - before;
  turnCrank(world.gear, world.distance);
  stepTravellers(world, clock, dt);
}

export function create(size, seed) {
  "worklet";
  const layout = spotsFor(size, COMPOSITIONS);
  const span = size.width / layout.train.scale;
  const journey = { layout, span, distance: 0, focus: focusAt(0, span), parallax: 0, gear: {} };
  return posed(Object.assign(journey, createTravellers(seed, layout)), size, step);
}
