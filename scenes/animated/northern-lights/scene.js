import { swell, wave } from "../../kit/motion.js";
import { clipTo, enter, perform, place, placeAll } from "../../kit/place.js";
import { outline, rect } from "../../kit/shapes.js";
import { posed } from "../../kit/world.js";
import { fox, narwhal, polarBear } from "./animals.js";
import { createCast, stepHappenings } from "./happenings.js";
import { landArt } from "./land.js";
import { layoutFor } from "./layout.js";
import { drawSights, drawSky, SKY_UNIFORMS, stepSky } from "./sky.js";
import { skyArt } from "./skyArt.js";

const PUFFS = 4;
const FLAKES = 22;

export function art(size) {
  const layout = layoutFor(size);
  return {
    ...skyArt(size, layout),
    ...landArt(size, layout),
    aboveWater: outline(rect(0, 0, size.width, layout.narwhal.y)),
    bear: polarBear(["#FF7A85", "#DB3D5C"], false),
    cub: polarBear(["#FFD24D", "#F5901E"], true),
    fox: fox(),
    narwhal: narwhal(),
  };
}

export function step(world, dt) {
  "worklet";
  stepSky(world.uniforms, world.time);
  stepHappenings(world, dt);
}

export function create(size, seed) {
  "worklet";
  const layout = layoutFor(size);
  const uniforms = new Array(SKY_UNIFORMS).fill(0);
  return posed(Object.assign({ layout, uniforms }, createCast(layout, seed)), size, step);
}

function drawFarLand(canvas, world, art) {
  "worklet";
  const { x, y, scale } = world.layout.cabin;
  enter(canvas, world.tiltX * 6, 0);
  place(canvas, art.farLand);
  for (let i = 0; i < PUFFS; i++) {
    const age = (world.time / 7 + i / PUFFS) % 1;
    const aside = 20 + age * 14 + 4 * wave(age, 1);
    const alpha = 0.6 * swell(age, 0, 1, 0.3);
    place(
      canvas,
      art.smoke,
      x + aside * scale,
      y - (68 + age * 48) * scale,
      (0.5 + age) * scale,
      0,
      alpha,
    );
  }
  canvas.restore();
}

function drawNarwhal(canvas, world, art) {
  "worklet";
  if (world.surfaced === 0) return;
  const { x, y, scale } = world.narwhal;
  enter(canvas, world.tiltX * -6, 0);
  for (let i = 0; i < 2; i++) {
    const age = (world.time / 4 + i / 2) % 1;
    const alpha = swell(age, 0, 1, 0.35) * world.surfaced * 0.7;
    place(canvas, art.ripple, x + 5 * scale, y, (1 + age * 0.6) * scale, 0, alpha);
  }
  canvas.save();
  clipTo(canvas, art.aboveWater);
  perform(canvas, art.narwhal, world.narwhal);
  canvas.restore();
  place(canvas, art.foam, x, y, scale, 0, Math.min(world.surfaced * 1.6, 1));
  canvas.restore();
}

function drawSnow(canvas, { time, width, height, snowfall }, flake) {
  "worklet";
  for (let i = 0; i < FLAKES; i++) {
    const x = ((i * 0.618) % 1) * width + 16 * wave(time, 0.15, i * 0.3);
    const y = ((time * (30 + (i % 4) * 9) + i * i * 37) % (height + 20)) - 10;
    place(canvas, flake, x, y, 0.7 + (i % 4) * 0.25, 0, snowfall);
  }
}

export function draw(canvas, world, art) {
  "worklet";
  drawSky(canvas, world, art);
  drawSights(canvas, world, art);
  drawFarLand(canvas, world, art);
  drawNarwhal(canvas, world, art);

  enter(canvas, world.tiltX * -18, world.tiltY * -4);
  place(canvas, art.bank);
  placeAll(canvas, art.firs);
  perform(canvas, art.fox, world.fox);
  perform(canvas, art.bear, world.bear);
  place(canvas, art.shadow, world.cub.x, world.cub.y, world.cub.scale);
  perform(canvas, art.cub, world.cub);
  canvas.restore();
  if (world.snowfall > 0) drawSnow(canvas, world, art.flake);
}
