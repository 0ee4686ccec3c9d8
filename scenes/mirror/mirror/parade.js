"worklet";
// The stickers and sparkles keep to a track round the edge, and leave the middle for the baby's face.
import { createActor, stepActor } from "../../kit/actor.js";
import { clamp, swell, wave, wrap } from "../../kit/motion.js";
import { perform, place } from "../../kit/place.js";

const STICKERS = 6;
const TWINKLES = 24;
const TAIL = 12;
const INSET = 47;
const BEND = 60;
const SPEED = 13;
const SWAP_SECONDS = 7;
const COMET_SECONDS = 18;

/** Puts `point` a share `along` of the way round the track, and `inward` of it. */
function toTrack(point, world, along, inward) {
  const halfX = world.width / 2 - INSET - BEND;
  const halfY = world.height / 2 - INSET - BEND;
  const corner = (BEND * Math.PI) / 2;
  let left = wrap(along, 0, 1) * 4 * (halfX + halfY + corner);
  for (let side = 0; side < 4; side++) {
    const half = side % 2 === 0 ? halfX : halfY;
    if (left <= half * 2 + corner || side === 3) {
      const turned = Math.max(0, left - half * 2) / BEND;
      const x = Math.min(left - half, half) + Math.sin(turned) * (BEND - inward);
      const y = half - halfX - halfY - Math.cos(turned) * (BEND - inward);
      const cos = Math.cos((side * Math.PI) / 2);
      const sin = Math.sin((side * Math.PI) / 2);
      point.x = world.width / 2 + x * cos - y * sin;
      point.y = world.height / 2 + x * sin + y * cos;
      return;
    }
    left -= half * 2 + corner;
  }
}

export function createParade(seed) {
  const stickers = [];
  const sparkles = [];
  for (let i = 0; i < STICKERS; i++) stickers.push(createActor(seed + i, { design: i }));
  for (let i = 0; i < TWINKLES + TAIL; i++)
    sparkles.push({ x: 0, y: 0, size: 0, turn: 0, alpha: 0 });
  return { stickers, sparkles };
}

/** One sticker after another turns over, and has a new design on its back. */
function stepSticker(world, index, dt) {
  const sticker = world.parade.stickers[index];
  const travelled = (world.time * SPEED + world.tiltX * 60) / (2 * (world.width + world.height));
  const round = SWAP_SECONDS * STICKERS;
  const clock = world.time + round - (index + 1) * SWAP_SECONDS + 2;
  const age = clock % round;
  stepActor(sticker, dt);
  toTrack(sticker, world, index / STICKERS + travelled, wave(world.time, 0.17, index * 0.37) * 3);
  sticker.design = index + Math.floor(clock / round) * STICKERS;
  sticker.facing = Math.sin((clamp(Math.min(age, round - age) / 0.7, 0.01, 1) * Math.PI) / 2);
  sticker.rotation = wave(world.time, 0.13, index * 0.29) * 11 + world.tiltX * 16;
  sticker.joy = swell(age, 0, 3, 0.3);
  sticker.mouth = sticker.joy;
}

/** Each twinkle swells, fades, and comes back a little further on. */
function stepTwinkle(world, index) {
  const sparkle = world.parade.sparkles[index];
  const lives = world.time / 4.5 + index * 0.382;
  const luck = ((Math.floor(lives) + index * 3) * 0.618) % 1;
  toTrack(
    sparkle,
    world,
    (index + luck) / TWINKLES - world.tiltX * 0.012,
    ((luck * 7) % 1) * 60 - 34,
  );
  sparkle.alpha = swell(lives % 1, 0, 1, 0.35);
  sparkle.size = (0.5 + luck * 0.5) * (world.calm ? 1 : 0.6 + sparkle.alpha * 0.4);
  sparkle.turn = ((lives % 1) - 0.5) * 50;
}

function stepComet(world, index) {
  const sparkle = world.parade.sparkles[TWINKLES + index];
  const flight = Math.floor(world.time / COMET_SECONDS);
  const age = (world.time % COMET_SECONDS) - 3 - index * 0.24;
  const along = flight * 0.3 + (flight % 2 === 0 ? -age : age) / 14;
  toTrack(sparkle, world, along, wave(age, 0.4) * 18 - 6);
  sparkle.alpha = swell(age, 0, 11, 1);
  sparkle.size = 1.4 * (1 - index / (TAIL + 2));
  sparkle.turn = age * 60;
}

export function stepParade(world, dt) {
  for (let i = 0; i < STICKERS; i++) stepSticker(world, i, dt);
  for (let i = 0; i < TWINKLES; i++) stepTwinkle(world, i);
  for (let i = 0; i < TAIL; i++) stepComet(world, i);
}

export function drawParade(canvas, { stickers, sparkles }, art) {
  for (let i = 0; i < sparkles.length; i++) {
    const { x, y, size, turn, alpha } = sparkles[i];
    place(canvas, art.sparkles[i % art.sparkles.length], x, y, size, turn, alpha);
  }
  for (let i = 0; i < stickers.length; i++) {
    perform(canvas, art.stickers[stickers[i].design % art.stickers.length], stickers[i]);
  }
}
