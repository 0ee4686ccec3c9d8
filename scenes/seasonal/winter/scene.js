import { contactShadow } from "../../art/face.js";
import { sparkle, star } from "../../art/scenery.js";
import { createActor, stepActor } from "../../kit/actor.js";
import { ramp, wave } from "../../kit/motion.js";
import { createParticles, drawParticles, stepParticles } from "../../kit/particles.js";
import { enter, perform, place } from "../../kit/place.js";
import { createFlurry, drawFlurry, stepFlurry } from "../flurry.js";
import { actorAt, compose, enterLayer, performOnGround } from "../staging.js";
import { penguin, robin } from "./art/birds.js";
import { GOLD } from "./art/palette.js";
import { presentArt } from "./art/presents.js";
import { reindeer, sleigh } from "./art/reindeer.js";
import { snowman } from "./art/snowman.js";
import { treeArt } from "./art/tree.js";
import { valleyArt } from "./art/valley.js";
import { COMPOSITIONS } from "./layout.js";
import { stepStory } from "./story.js";

export function art(size) {
  return {
    ...valleyArt(size, compose(COMPOSITIONS, size)),
    ...treeArt(),
    ...presentArt(),
    snowman: snowman(),
    penguin: penguin(),
    robin: robin(),
    reindeer: reindeer(),
    sleigh: sleigh(),
    shadow: contactShadow(0, 0, 84),
    smallShadow: contactShadow(0, 0, 56),
    sparks: [star(10, GOLD), sparkle(10, "#FFFFFF")],
  };
}

export function create(size, seed) {
  "worklet";
  const sites = compose(COMPOSITIONS, size);
  return {
    sites,
    snowman: actorAt(sites.snowman, seed),
    penguin: actorAt(sites.penguin, seed + 1),
    reindeer: actorAt(sites.reindeer, seed + 2),
    present: actorAt(sites.present, seed + 3, { toy: 0 }),
    sleigh: actorAt(sites.sleigh, seed + 4),
    robin: createActor(seed + 5, { scale: sites.snowman.scale * 0.8 }),
    snow: createFlurry(24, size, seed),
    sparks: createParticles(9, seed),
  };
}

export function step(world, dt) {
  "worklet";
  stepActor(world.snowman, dt);
  stepActor(world.penguin, dt);
  stepActor(world.reindeer, dt);
  stepActor(world.present, dt);
  stepActor(world.sleigh, dt);
  stepActor(world.robin, dt);
  stepStory(world, dt);
  stepFlurry(world.snow, world, 0, dt);
  stepParticles(world.sparks, dt);
}

function drawTree(canvas, { sites, time }, art) {
  "worklet";
  enter(canvas, sites.tree.x, sites.tree.y, sites.tree.scale, sites.tree.scale);
  place(canvas, art.tree);
  for (let i = 0; i < art.bulbs.length; i++) {
    place(canvas, art.bulbs[i], 0, 0, 1, 0, ramp(wave(time, 0.2, -i / 3), -0.6, 0.8));
  }
  place(canvas, art.treeStar, 0, -256, 1 + wave(time, 0.2) * 0.06, wave(time, 0.13) * 8);
  place(canvas, art.parcels);
  canvas.restore();
}

export function draw(canvas, world, art) {
  "worklet";
  place(canvas, art.sky);
  enterLayer(canvas, world, 0.3);
  place(canvas, art.village);
  perform(canvas, art.sleigh, world.sleigh);
  canvas.restore();

  enterLayer(canvas, world, 0.8);
  place(canvas, art.snowfield);
  drawTree(canvas, world, art);
  drawFlurry(canvas, world.snow, art.flakes);
  performOnGround(canvas, art.reindeer, world.reindeer, art.shadow);
  performOnGround(canvas, art.penguin, world.penguin, art.smallShadow);
  performOnGround(canvas, art.snowman, world.snowman, art.shadow);
  performOnGround(canvas, art.presents[world.present.toy], world.present, art.shadow);
  perform(canvas, art.robin, world.robin);
  drawParticles(canvas, world.sparks, art.sparks);
  canvas.restore();
}
