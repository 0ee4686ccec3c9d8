import { FARM_ANIMALS } from "../../art/farm/animals.js";
import { stepActor } from "../../kit/actor.js";
import { wrap } from "../../kit/motion.js";
import { createParticles, drawParticles, stepParticles } from "../../kit/particles.js";
import { animate, perform, place } from "../../kit/place.js";
import { createRandom } from "../../kit/random.js";
import { createMarks } from "../marks.js";
import { answerTouches, playAlone } from "./answers.js";
import { createAnimal, OPENING_CAST, OPENING_QUEUE, takeTurns, travel } from "./cast.js";
import { farmArt } from "./farmArt.js";
import { layoutFor } from "./layout.js";
import { drawButterflies, drawSprouts, SPROUTS } from "./meadow.js";
import { pose } from "./pose.js";
import { drawBubble, stepBubble } from "./speech.js";
import { speechArt } from "./speechArt.js";
import { stepVoice } from "./voice.js";

const SPARKS = 48;
const CLOUD_SPACING = 210;
const CLOUD_REACH = 80;
// How far each layer slides at full tilt. The field keeps still, so animals stay under the hand.
const PARALLAX = { sky: 30, far: 24, middle: 13, verge: -14 };

export function art(size, inputs) {
  const animals = Object.entries(FARM_ANIMALS).map(([kind, make]) => [kind, make()]);
  return { ...farmArt(size), ...speechArt(inputs.words), animals: Object.fromEntries(animals) };
}

export function create(size, seed, inputs, previous) {
  "worklet";
  const layout = layoutFor(size);
  const cast = previous ? previous.animals.map((animal) => animal.kind) : OPENING_CAST;
  const queue = (previous ? previous.queue : OPENING_QUEUE).slice();
  const nextTake = {};
  for (const kind of cast.concat(queue)) nextTake[kind] = previous ? previous.nextTake[kind] : 0;
  return {
    layout,
    random: createRandom(seed),
    animals: cast.map((kind, i) => createAnimal(kind, layout.spots[i], size.width, seed + i * 101)),
    queue,
    placesJumped: 0,
    nextTake,
    // The cow, in the first spot, is the last of the opening cast to go.
    nextToLeave: previous ? previous.nextToLeave : 1,
    settledFor: 0,
    sinceCall: 1,
    sinceTwinkle: 1,
    twinkle: 0,
    sparks: createParticles(SPARKS, seed),
    sprouts: createMarks(SPROUTS),
  };
}

export function step(world, dt, input, emit) {
  "worklet";
  answerTouches(world, input, emit);
  playAlone(world, input, emit);
  for (let i = 0; i < world.animals.length; i++) {
    const animal = world.animals[i];
    animal.patAge += dt;
    stepActor(animal, dt);
    stepVoice(animal, dt, input.realDt);
    stepBubble(world, animal, input.realDt);
    travel(world, animal, dt);
    pose(animal);
  }
  takeTurns(world, dt);
  stepParticles(world.sparks, dt);
}

function drawBackdrop(canvas, world, art) {
  "worklet";
  const { sun, horizon } = world.layout;
  const slide = world.tiltX * PARALLAX.sky;
  place(canvas, art.sky);
  for (let i = 0; i <= world.width / CLOUD_SPACING + 1; i++) {
    const drifted = 70 + i * CLOUD_SPACING * 0.7 + world.time * (5 - (i % 3) * 1.3) + slide;
    const x = wrap(drifted, -CLOUD_REACH, world.width + CLOUD_REACH);
    place(canvas, art.cloud, x, horizon * (0.3 + ((i * 2) % 3) * 0.14), 1 - ((i * 2) % 3) * 0.24);
  }
  animate(canvas, art.sun, world, sun.x + slide, sun.y, sun.scale);
  place(canvas, art.far, world.tiltX * PARALLAX.far, world.tiltY * 6);
  animate(canvas, art.middle, world, world.tiltX * PARALLAX.middle, world.tiltY * 3);
  animate(canvas, art.field, world);
}

export function draw(canvas, world, art) {
  "worklet";
  drawBackdrop(canvas, world, art);
  drawSprouts(canvas, world, art.sprouts);
  drawButterflies(canvas, world, art.butterflies);
  for (let i = 0; i < world.animals.length; i++) {
    const animal = world.animals[i];
    const shadowX = animal.x - animal.facing * 6;
    place(canvas, art.shadow, shadowX, animal.y - 3, animal.scale * (1 - animal.air * 0.25));
    perform(canvas, art.animals[animal.kind], animal);
  }
  for (let i = 0; i < art.verge.length; i++)
    animate(canvas, art.verge[i], world, world.tiltX * PARALLAX.verge);
  drawParticles(canvas, world.sparks, art.sparks);
  for (let i = 0; i < world.animals.length; i++) drawBubble(canvas, world, world.animals[i], art);
}
