import { contactShadow } from "../../art/face.js";
import { cat } from "../../art/farm/cat.js";
import { createActor, lookAt, stepActor } from "../../kit/actor.js";
import { clamp, mix, swell, wave } from "../../kit/motion.js";
import { clipTo, paintShader, perform, place, placeAll } from "../../kit/place.js";
import { rect, shader } from "../../kit/shapes.js";
import { posed } from "../../kit/world.js";
import { blendPalettes, paletteTable } from "../palettes.js";
import { lampArt } from "./lampArt.js";
import { glassAt, layoutFor } from "./layout.js";
import { roomArt } from "./room.js";
import { BALLS, clearOfWax, createBlobs, FACES, FIRST_BALL, stepBlobs, writeBalls } from "./wax.js";
import { WAX } from "./waxShader.js";

// The liquid at the top and the bottom, then the wax at its edge and its core. The wax goes round
// the colour wheel in order, so that it never passes through grey.
const PALETTES = paletteTable([
  ["#2A0F6E", "#B322A6", "#FF5A3C", "#FFE55C"],
  ["#101670", "#5A35E0", "#FF45A0", "#FFD9C9"],
  ["#0C1458", "#1F48D0", "#C263FF", "#FFE0FA"],
  ["#1E0C66", "#8226D0", "#38B0FF", "#DFFFFA"],
  ["#0A1C66", "#1263D6", "#19D69C", "#F0FFA0"],
  ["#06304F", "#0A8CA6", "#FFC61F", "#FFFCC2"],
]);
const PALETTE_SECONDS = 19;
const BOTTOM = FIRST_BALL + BALLS * 5;
const GLITTER = 9;
const GLITTER_SECONDS = 14;

export function art(size) {
  const lamp = layoutFor(size);
  return {
    ...lampArt(lamp),
    backing: rect(0, 0, size.width, size.height, "#2A1670"),
    room: roomArt(size, lamp),
    wax: shader(WAX),
    cat: cat(),
    catShadow: contactShadow(10, -2, 80),
  };
}

export function step(world, dt) {
  "worklet";
  const { kitten, time } = world;
  stepBlobs(world, dt);
  writeBalls(world);
  blendPalettes(world.uniforms, PALETTES, time / PALETTE_SECONDS);

  const watched = world.blobs[Math.floor(time / 7) % FACES];
  lookAt(kitten, watched.x, watched.y);
  stepActor(kitten, dt);
  kitten.act = kitten.joy = swell(time % 31, 14, 18, 1.2);
}

export function create(size, seed) {
  "worklet";
  const lamp = layoutFor(size);
  const scale = lamp.tall ? 0.78 : clamp(0.45 + lamp.margin / 320, 0.5, 1);
  const seat = { x: size.width - 110 * scale - 2, y: size.height - 10, scale, facing: -1, act: 0 };
  const own = {
    lamp,
    blobs: createBlobs(seed),
    kitten: createActor(seed + BALLS, seat),
    uniforms: new Array(BOTTOM + 1).fill(0),
  };
  own.uniforms[BOTTOM] = lamp.bottom;
  return posed(own, size, step);
}

// Each time a speck rises it is the next kind: a bubble, a star, a heart, a glint.
function drawGlitter(canvas, { blobs, lamp, time, tiltX }, kinds) {
  "worklet";
  for (let i = 0; i < GLITTER; i++) {
    const trips = time / GLITTER_SECONDS + i / GLITTER;
    const y = mix(lamp.bottom - 30, lamp.top, trips % 1);
    const aside = 0.7 * wave(time, 0.02, i * 0.382) - 0.15 * tiltX;
    const kind = kinds[Math.floor(trips) % kinds.length];
    const x = lamp.x + glassAt(lamp, y) * aside;
    const alpha = swell(trips % 1, 0.05, 1, 0.12) * clearOfWax(blobs, x, y);
    place(canvas, kind, x, y, 0.55 + (i % 3) * 0.2, aside * 30, alpha);
  }
}

export function draw(canvas, world, art) {
  "worklet";
  place(canvas, art.backing);
  for (let i = 0; i < art.liquid.length; i++) {
    canvas.save();
    clipTo(canvas, art.liquid[i]);
    paintShader(canvas, art.wax, world.uniforms);
    canvas.restore();
  }
  place(canvas, art.room);
  drawGlitter(canvas, world, art.glitter);
  for (let i = 0; i < FACES; i++) perform(canvas, art.face, world.blobs[i]);
  placeAll(canvas, art.fittings);
  place(canvas, art.catShadow, world.kitten.x, world.kitten.y, world.kitten.scale);
  perform(canvas, art.cat, world.kitten);
}
