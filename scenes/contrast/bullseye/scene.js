import { eyes, smile } from "../../art/face.js";
import { createActor, stepActor } from "../../kit/actor.js";
import { drift, swell, TAU, wave } from "../../kit/motion.js";
import { perform, place } from "../../kit/place.js";
import { circle, part, rect } from "../../kit/shapes.js";
import { BLACK, RED, WHITE } from "../palette.js";

const RINGS = 4;

export function art({ width, height }) {
  return {
    ground: rect(0, 0, width, height, BLACK),
    discs: [circle(0, 0, 100, WHITE), circle(0, 0, 100, BLACK)],
    centre: part(circle(0, 0, 58, RED), eyes(20, -8, 8, BLACK), smile(0, 14, 30, WHITE)),
    moon: circle(0, 0, 22, RED),
  };
}

export function create(size, seed) {
  "worklet";
  return { centre: createActor(seed, null) };
}

export function step(world, dt) {
  "worklet";
  const { centre, time } = world;
  stepActor(centre, dt);
  centre.x = world.width / 2 + drift(time * 0.4, 1) * 30 + world.tiltX * 30;
  centre.y = world.height / 2 + drift(time * 0.33, 2) * 30 + world.tiltY * 30;
  centre.joy = swell(time % 9, 6, 8, 0.2);
}

export function draw(canvas, world, art) {
  "worklet";
  const { centre, time } = world;
  place(canvas, art.ground);
  for (let ring = RINGS - 2; ring >= 0; ring--) {
    const radius = 120 + ring * 75 + (world.calm ? 0 : wave(time, 0.12, -ring * 0.12) * 10);
    place(canvas, art.discs[ring % 2], centre.x, centre.y, radius / 100);
  }
  const angle = (time / 14) * TAU;
  place(canvas, art.moon, centre.x + Math.cos(angle) * 158, centre.y + Math.sin(angle) * 158);
  perform(canvas, art.centre, centre);
}
