import { createActor, lookAt, stepActor } from "../../kit/actor.js";
import { wave } from "../../kit/motion.js";
import { perform } from "../../kit/place.js";
import { posed } from "../../kit/world.js";
import { laugh } from "../acting.js";
import { createLoops, createRound, printLoops, stepRound } from "../pattern.js";
import { BLACK } from "../palette.js";
import { press } from "../press.js";
import { bigCherry, littleCherry } from "./cherries.js";
import { FIGURES, POINTS } from "./figures.js";
import { centreOn, EDGES, rideRing, shapeRings, SWIRL_SECONDS } from "./rings.js";

export function art(size) {
  return { press: press(size, BLACK), centre: bigCherry(), rider: littleCherry() };
}

export function step(world, dt) {
  "worklet";
  const { centre, rider, time } = world;
  stepRound(world.round, time, FIGURES.length);
  shapeRings(world);

  // Half a turn behind the swirl, the rider is always where its ring is widest.
  rideRing(world, time / SWIRL_SECONDS + 0.5);
  rider.rotation = wave(time, 0.35) * 16;
  lookAt(rider, centre.x, centre.y);
  stepActor(rider, dt);

  centreOn(centre, world, -1);
  lookAt(centre, rider.x, rider.y);
  stepActor(centre, dt);
  laugh(centre, (time + 7) % 10);
  centre.rotation = centre.lookX * 7 + centre.smile * wave(time, 0.6) * 5;
  centre.squash = centre.breath * 0.02;
}

export function create(size, seed) {
  "worklet";
  const own = {
    round: createRound(),
    rings: createLoops(EDGES, POINTS),
    middle: { x: 0, y: 0 },
    centre: createActor(seed, { smile: 0 }),
    rider: createActor(seed + 1),
  };
  return posed(own, size, step);
}

export function draw(canvas, world, art) {
  "worklet";
  printLoops(canvas, art.press, world.rings);
  perform(canvas, art.centre, world.centre);
  perform(canvas, art.rider, world.rider);
}
