import { stepActor } from "../../kit/actor.js";
import { wave } from "../../kit/motion.js";
import { createParticles, drawParticles, stepParticles } from "../../kit/particles.js";
import { drawPart, enter, perform, place } from "../../kit/place.js";
import { actorAt, compose, enterLayer } from "../staging.js";
import { astronaut } from "./art/astronaut.js";
import { cosmosArt } from "./art/cosmos.js";
import { planetArt } from "./art/planets.js";
import { babyStar, beam, moonling, rocket, saucer } from "./art/visitors.js";
import { drawConstellation } from "./constellations.js";
import { COMPOSITIONS } from "./layout.js";
import { stepStory } from "./story.js";

const TWINKLES = 14;

export function art(size) {
  return {
    ...cosmosArt(size, compose(COMPOSITIONS, size)),
    ...planetArt(),
    astronaut: astronaut(),
    rocket: rocket(),
    saucer: saucer(),
    beam: beam(),
    babyStar: babyStar(),
    moonlings: [moonling("#FFC078", "#F5793C"), moonling("#7CF0DC", "#1FB0B4")],
  };
}

export function create(size, seed) {
  "worklet";
  const sites = compose(COMPOSITIONS, size);
  return {
    sites,
    giant: actorAt(sites.giant, seed),
    earth: actorAt(sites.earth, seed + 1),
    red: actorAt(sites.red, seed + 2),
    astronaut: actorAt(sites.astronaut, seed + 3),
    saucer: actorAt(sites.saucer, seed + 4, { beam: 0 }),
    rocket: actorAt(sites.rocket, seed + 5, { puffIn: 0 }),
    comet: actorAt(sites.comet, seed + 6, { alpha: 0 }),
    babyStar: actorAt(sites.saucer, seed + 7),
    moon: { x: sites.earth.x, y: sites.earth.y, nearness: 0 },
    moonlings: [sites.leftCrater, sites.rightCrater].map((site, i) =>
      actorAt(site, seed + 8 + i, { risen: 1 }),
    ),
    exhaust: createParticles(8, seed),
  };
}

export function step(world, dt) {
  "worklet";
  stepActor(world.giant, dt);
  stepActor(world.earth, dt);
  stepActor(world.red, dt);
  stepActor(world.astronaut, dt);
  stepActor(world.saucer, dt);
  stepActor(world.rocket, dt);
  stepActor(world.comet, dt);
  for (let i = 0; i < world.moonlings.length; i++) stepActor(world.moonlings[i], dt);
  stepStory(world, dt);
  stepParticles(world.exhaust, dt);
}

function drawTwinkles(canvas, { time, width, sites }, art) {
  "worklet";
  for (let i = 0; i < TWINKLES; i++) {
    const x = ((i * 0.618 + 0.3) % 1) * width;
    const y = ((i + 0.5) / TWINKLES) * sites.ground.y;
    place(
      canvas,
      art.twinkles[i % 3],
      x,
      y,
      0.75 + wave(time, 0.2, i * 0.37) * 0.25,
      wave(time, 0.08, i / 5) * 20,
    );
  }
}

function drawPlanets(canvas, { giant, earth, red, moon }, art) {
  "worklet";
  perform(canvas, art.giant, giant);
  perform(canvas, art.red, red);
  if (moon.nearness > 0) perform(canvas, art.earth, earth);
  place(canvas, art.moon, moon.x, moon.y, earth.scale * (0.28 + moon.nearness * 0.03));
  if (moon.nearness <= 0) perform(canvas, art.earth, earth);
}

function drawGround(canvas, { moonlings }, art) {
  "worklet";
  place(canvas, art.ground);
  for (let i = 0; i < moonlings.length; i++) {
    const { x, y, scale, risen } = moonlings[i];
    enter(canvas, x, y + (12 - risen * 8) * scale, scale, scale * risen);
    if (risen > 0.01) drawPart(canvas, art.moonlings[i], moonlings[i]);
    canvas.restore();
    place(canvas, art.craterLip, x, y, scale);
  }
}

export function draw(canvas, world, art) {
  "worklet";
  const { saucer } = world;
  place(canvas, art.sky);
  enterLayer(canvas, world, 0.25);
  drawTwinkles(canvas, world, art);
  drawConstellation(canvas, world, art);
  canvas.restore();

  enterLayer(canvas, world, 0.55);
  drawPlanets(canvas, world, art);
  perform(canvas, art.comet, world.comet);
  drawParticles(canvas, world.exhaust, art.puffs);
  perform(canvas, art.rocket, world.rocket);
  canvas.restore();

  enterLayer(canvas, world, 1);
  drawGround(canvas, world, art);
  place(canvas, art.beam, saucer.x, saucer.y + 26 * saucer.scale, saucer.scale, 0, saucer.beam);
  perform(canvas, art.babyStar, world.babyStar);
  perform(canvas, art.saucer, saucer);
  canvas.restore();

  enterLayer(canvas, world, 1.8);
  perform(canvas, art.astronaut, world.astronaut);
  canvas.restore();
}
