import { createActor } from "../../kit/actor.js";
import { animate, enter, perform, place } from "../../kit/place.js";
import { posed } from "../../kit/world.js";
import { garden } from "./garden.js";
import { ladybird } from "./ladybird.js";
import { stepLadybird } from "./walking.js";

export { stepLadybird as step } from "./walking.js";

export function art(size) {
  return { ...garden(size), ladybird: ladybird() };
}

export function create(size, seed) {
  "worklet";
  const channels = { scale: 0.88, smile: 0, heading: 0, walking: 0, open: 0 };
  return posed({ ladybird: createActor(seed, channels) }, size, stepLadybird);
}

export function draw(canvas, world, art) {
  "worklet";
  const { tiltX, tiltY } = world;
  place(canvas, art.sky);
  animate(canvas, art.flowers, world, tiltX * 2, tiltY * 3);
  enter(canvas, tiltX * 5, tiltY * 8);
  place(canvas, art.hill);
  perform(canvas, art.ladybird, world.ladybird);
  canvas.restore();
  animate(canvas, art.border, world, tiltX * 24, tiltY * 8);
}
