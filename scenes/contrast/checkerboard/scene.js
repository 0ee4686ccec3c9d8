import { createActor } from "../../kit/actor.js";
import { perform } from "../../kit/place.js";
import { posed } from "../../kit/world.js";
import { createLoops, createRound, printLoops, stepRound } from "../pattern.js";
import { press } from "../press.js";
import { bird } from "./bird.js";
import { createBend, FIGURES, shapeBoard, STRIP_POINTS, STRIPS } from "./board.js";
import { stepBird } from "./hopping.js";

export function art(size) {
  return { press: press(size), bird: bird() };
}

export function step(world, dt) {
  "worklet";
  stepRound(world.round, world.time, FIGURES.length);
  shapeBoard(world);
  stepBird(world, dt);
}

export function create(size, seed) {
  "worklet";
  const own = {
    round: createRound(),
    strips: createLoops(STRIPS, STRIP_POINTS),
    bend: createBend(size),
    spot: { x: 0, y: 0 },
    bird: createActor(seed, { scale: 1.08, flying: 0 }),
    hop: { age: 0, fromU: 0, fromV: 0, toU: 1, toV: 1 },
  };
  return posed(own, size, step);
}

export function draw(canvas, world, art) {
  "worklet";
  printLoops(canvas, art.press, world.strips);
  perform(canvas, art.bird, world.bird);
}
