import { createActor, stepActor } from "../../kit/actor.js";
import { ramp, wave, wrap } from "../../kit/motion.js";
import { enter, perform, place, stretch } from "../../kit/place.js";
import { rect } from "../../kit/shapes.js";
import { createFlurry, stepFlurry } from "../flurry.js";
import { actorAt, compose, enterLayer } from "../staging.js";
import { bat, ghost, spider } from "./art/friends.js";
import { kitten } from "./art/kitten.js";
import { nightArt } from "./art/night.js";
import { pumpkinArt } from "./art/pumpkins.js";
import { COMPOSITIONS, MOON_RADIUS } from "./layout.js";
import { stepStory } from "./story.js";

export function art(size) {
  return {
    ...nightArt(size, compose(COMPOSITIONS, size)),
    ...pumpkinArt(),
    ghost: ghost(),
    kitten: kitten(),
    bat: bat(),
    spider: spider(),
    thread: rect(-0.7, 0, 1.4, 1, "#E4D8FF"),
  };
}

export function create(size, seed) {
  "worklet";
  const sites = compose(COMPOSITIONS, size);
  return {
    sites,
    wind: 0,
    pumpkins: [sites.big, sites.small, sites.middling].map((site, i) => actorAt(site, seed + i)),
    ghost: actorAt(sites.big, seed + 3),
    kitten: actorAt(sites.kitten, seed + 4),
    bat: actorAt(sites.bat, seed + 5),
    moon: actorAt(sites.moon, seed + 6),
    spider: createActor(seed + 7, { scale: sites.oak.scale * 0.8, thread: 0, swing: 0 }),
    leaves: createFlurry(10, size, seed),
  };
}

export function step(world, dt) {
  "worklet";
  for (let i = 0; i < world.pumpkins.length; i++) stepActor(world.pumpkins[i], dt);
  stepActor(world.ghost, dt);
  stepActor(world.kitten, dt);
  stepActor(world.bat, dt);
  stepActor(world.moon, dt);
  stepActor(world.spider, dt);
  stepStory(world);
  stepFlurry(world.leaves, world, world.wind, dt);
}

function drawSpider(canvas, { spider, sites }, art) {
  "worklet";
  const { x, y, scale } = sites.oak;
  enter(canvas, x + 62 * scale, y - 188 * scale, 1, 1, spider.swing);
  stretch(canvas, art.thread, 0, 0, 1, spider.thread);
  canvas.translate(0, spider.thread);
  perform(canvas, art.spider, spider);
  canvas.restore();
}

// A leaf fades away in the moon's halo, so that none crosses its face.
function drawLeaves(canvas, { leaves, moon }, art) {
  "worklet";
  for (let i = 0; i < leaves.length; i++) {
    const { x, y, size, angle } = leaves[i];
    const gap = Math.hypot(x - moon.x, y - moon.y) - MOON_RADIUS * moon.scale;
    place(canvas, art.leaves[i % art.leaves.length], x, y, size, angle, ramp(gap, 20, 56));
  }
}

function drawPumpkins(canvas, { pumpkins, time }, art) {
  "worklet";
  for (let i = 0; i < pumpkins.length; i++) {
    const { x, y, scale } = pumpkins[i];
    place(canvas, art.candlelight, x, y, scale, 0, 0.78 + wave(time, 0.22, i / 3) * 0.2);
  }
  for (let i = 0; i < pumpkins.length; i++) perform(canvas, art.pumpkins[i], pumpkins[i]);
}

export function draw(canvas, world, art) {
  "worklet";
  const { kitten, moon, time, width } = world;
  place(canvas, art.sky);
  enterLayer(canvas, world, 0.3);
  place(canvas, art.wisp, wrap(time * 4 + 60, -90, width + 90), moon.y - 50, 0.7, 0, 0.6);
  perform(canvas, art.moon, moon);
  place(canvas, art.wisp, wrap(time * 6 + moon.x, -90, width + 90), moon.y + 76 * moon.scale);
  place(canvas, art.hillside);
  if (kitten.far) perform(canvas, art.kitten, kitten);
  canvas.restore();

  enterLayer(canvas, world, 0.8);
  place(canvas, art.patch);
  drawSpider(canvas, world, art);
  place(canvas, art.oak);
  drawLeaves(canvas, world, art);
  perform(canvas, art.bat, world.bat);
  perform(canvas, art.ghost, world.ghost);
  if (!kitten.far) perform(canvas, art.kitten, kitten);
  drawPumpkins(canvas, world, art);
  canvas.restore();
}
