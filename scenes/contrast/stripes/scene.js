import { createActor } from "../../kit/actor.js";
import { perform, place } from "../../kit/place.js";
import { posed } from "../../kit/world.js";
import { createLoops, createRound, printLoops, stepRound } from "../pattern.js";
import { press } from "../press.js";
import { BANDS, FIGURES, pointsAlong, shapeBands } from "./bands.js";
import { bubble, fish } from "./fish.js";
import { BUBBLES, stepBubbles, stepFish } from "./swimming.js";

export function art(size) {
  return { press: press(size), fish: fish(), bubble: bubble() };
}

export function step(world, dt) {
  "worklet";
  stepRound(world.round, world.time, FIGURES.length);
  shapeBands(world);
  stepFish(world, dt);
  stepBubbles(world, dt);
}

export function create(size, seed) {
  "worklet";
  const own = {
    round: createRound(),
    bands: createLoops(BANDS, pointsAlong(size.width) * 2),
    bend: { slope: 0, arch: 0, fan: 0 },
    fish: createActor(seed, { scale: 1.18, roll: 0, curl: 0 }),
    ahead: { x: 0, y: 0 },
    bubbles: [],
  };
  for (let i = 0; i < BUBBLES; i++) own.bubbles.push({ x: 0, y: 0, size: 0 });
  return posed(own, size, step);
}

export function draw(canvas, world, art) {
  "worklet";
  printLoops(canvas, art.press, world.bands);
  for (let i = 0; i < world.bubbles.length; i++) {
    const { x, y, size } = world.bubbles[i];
    if (size > 0.05) place(canvas, art.bubble, x, y, size);
  }
  perform(canvas, art.fish, world.fish);
}
