import { sparkle } from "../../art/scenery.js";
import { createActor, stepActor } from "../../kit/actor.js";
import { clamp, swell } from "../../kit/motion.js";
import { drawPart } from "../../kit/place.js";
import { circle, glow, part } from "../../kit/shapes.js";
import { GUESTS, lookingGlass } from "./lookingGlass.js";
import { createParade, drawParade, stepParade } from "./parade.js";
import { stickers } from "./stickers.js";

const VISIT_SECONDS = 12;
const FADE_SECONDS = 0.8;

export function art(size) {
  const glint = (colour) =>
    part(
      circle(0, 0, 17, glow(colour, 0.05), { opacity: 0.55 }),
      sparkle(19, colour),
      sparkle(10, "#FFFFFF"),
    );
  return {
    lookingGlass: lookingGlass(size),
    stickers: stickers(),
    sparkles: ["#FFE070", "#FFFFFF", "#8FEBFF", "#FFB3D4"].map(glint),
  };
}

/** With `inputs.camera`, all but the stickers and sparkles fades away to show what is behind the canvas. */
export function create(size, seed, inputs, previous) {
  "worklet";
  const camera = inputs.camera === true;
  if (previous) {
    const { time, cover, guest, parade } = previous;
    return { camera, time, cover, guest, parade };
  }
  const guest = createActor(seed + 20, { twirl: 0, lean: 0, wave: 0, cheer: 0 });
  return { camera, cover: camera ? 0 : 1, guest, parade: createParade(seed) };
}

function stepGuest(world, dt) {
  "worklet";
  const { guest } = world;
  // The glass twirls from one guest to the next, and opens with the first already facing out.
  const clock = world.time + 1.5;
  const visit = Math.floor(clock / VISIT_SECONDS) % GUESTS.length;
  const age = clock % VISIT_SECONDS;
  stepActor(guest, dt);
  for (let i = 0; i < GUESTS.length; i++) guest[GUESTS[i]] = i === visit ? 1 : 0;
  guest.twirl = 1 - Math.sin((Math.min(1, age, VISIT_SECONDS - age) * Math.PI) / 2);
  guest.cheer = swell(age, 0.8, 3.8, 0.6);
  guest.wave = swell(age, 6.5, 10, 0.6);
  guest.joy = swell(age, 1.6, 3.2, 0.2);
  guest.mouth = Math.max(guest.cheer, guest.wave * 0.7);
  guest.lean = world.tiltX;
}

export function step(world, dt, input) {
  "worklet";
  world.cover = clamp(
    world.cover + (world.camera ? -input.realDt : input.realDt) / FADE_SECONDS,
    0,
    1,
  );
  stepGuest(world, dt);
  stepParade(world, dt);
}

export function draw(canvas, world, art) {
  "worklet";
  drawPart(canvas, art.lookingGlass, world.guest, world.cover);
  drawParade(canvas, world.parade, art);
}
