// A board book: each face has a page, which slides away across the screen's short side.
import { createActor, stepActor } from "../../kit/actor.js";
import { ramp, swell, wave } from "../../kit/motion.js";
import { enter, perform, place } from "../../kit/place.js";
import { posed } from "../../kit/world.js";
import { laugh } from "../acting.js";
import { page, SITTERS } from "./pages.js";

const PAGES = SITTERS.length;
const PAGE_SECONDS = 16;
const TURN_SECONDS = 3.8;

export function art(size) {
  return { pages: SITTERS.map((sitter) => page(size, sitter())) };
}

export function step(world, dt) {
  "worklet";
  const { face, time } = world;
  const age = time % PAGE_SECONDS;
  world.page = Math.floor(time / PAGE_SECONDS) % PAGES;
  world.turned = ramp(age, PAGE_SECONDS - TURN_SECONDS, PAGE_SECONDS);

  stepActor(face, dt);
  laugh(face, age - 7.5);
  const greeting = swell(age, 1, 5, 1);
  face.smile += greeting;
  face.mouth += greeting * 0.85;
  face.x = world.width / 2 + world.tiltX * 14;
  face.y = world.height / 2 + world.tiltY * 10 + face.breath * 2.5;
  face.rotation = wave(time, 0.09) * 5 + world.tiltX * 6;
}

export function create(size, seed) {
  "worklet";
  return posed({ face: createActor(seed, { smile: 0 }), page: 0, turned: 0 }, size, step);
}

function drawPage(canvas, world, leaf, offset) {
  "worklet";
  const { width, height, tiltX, tiltY } = world;
  const wide = width > height;
  enter(canvas, wide ? 0 : offset * width, wide ? offset * height : 0);
  place(canvas, leaf.paper);
  const shift = wave(world.time, 0.07) * 8 - (wide ? tiltX : tiltY) * 12;
  place(canvas, leaf.backdrop, width / 2 + (wide ? shift : 0), height / 2 + (wide ? 0 : shift));
  place(canvas, leaf.body, width / 2 + tiltX * 8, height / 2 + tiltY * 8);
  perform(canvas, leaf.head, world.face);
  canvas.restore();
}

export function draw(canvas, world, art) {
  "worklet";
  drawPage(canvas, world, art.pages[world.page], -world.turned);
  if (world.turned > 0)
    drawPage(canvas, world, art.pages[(world.page + 1) % PAGES], 1 - world.turned);
}
