import { INK } from "../../art/face.js";
import { word } from "../../art/lettering.js";
import { createActor, stepActor } from "../../kit/actor.js";
import { mix, wave } from "../../kit/motion.js";
import { burst, createParticles, drawParticles, stepParticles } from "../../kit/particles.js";
import { perform, place, stretch } from "../../kit/place.js";
import { group, part } from "../../kit/shapes.js";
import { createOnlookers, drawOnlookers, stepOnlookers } from "../onlookers.js";
import { createPin } from "../pins.js";
import { HOP_SECONDS, HOPS_AN_ACT, stack, stepBouncing } from "./bouncing.js";
import { bouncer, clowns, confetti, flyer, tent, trampoline } from "./circus.js";
import { arrangeName, ringLayout } from "./layout.js";
import { splitName } from "./splitName.js";

// Without a name there are no native letters, and the scene draws these itself.
const ANY_BABY = splitName("Baby");
const ACT_SECONDS = HOP_SECONDS * HOPS_AN_ACT;
const FLYERS = ["mouse", "rabbit", "fox", "koala"];
const STARS = {
  looks: [0, 6],
  speed: [200, 460],
  life: [2.6, 3.8],
  size: [0.6, 1.2],
  gravity: 70,
  drag: 0.9,
  spin: 90,
  aim: [0.66, 0.84],
};

/** `inputs.name` comes from splitName.js. */
export function art(size, { name }) {
  const ring = ringLayout(size);
  const lettering = ({ text, type }) => group({ y: -type * 0.1 }, word(text, type * 0.68, INK));
  return {
    tent: tent(size, ring),
    trampoline: trampoline(ring.span),
    clowns: clowns(),
    flyers: FLYERS.map(flyer),
    confetti: confetti(),
    pieces: arrangeName(name ?? ANY_BABY, size).map((piece, index) =>
      part(bouncer(piece, index), !name && lettering(piece)),
    ),
  };
}

export function create(size, seed, inputs, previous) {
  "worklet";
  const ring = ringLayout(size);
  const places = stack(arrangeName(inputs.name ?? ANY_BABY, size));
  const top = Math.min(ring.mat, ...places.map(({ y, height }) => y - height / 2));
  const left = Math.min(60, ...places.map(({ x, width }) => x - width / 2));
  return {
    time: previous ? previous.time : 0,
    ring,
    places,
    pinsFor: "name",
    pins: places.map(({ x, y }) => createPin(x, y)),
    headroom: Math.min(260, top - ring.ceiling),
    leeway: left - 11,
    clowns: createOnlookers(ring.seats, seed),
    flyer: createActor(seed + 9, { wave: 1, kind: 0, scale: size.height > 600 ? 0.8 : 0.62 }),
    confetti: createParticles(20, seed),
    cheeredAct: -1,
  };
}

/** One cub floats across in each act, from alternate sides. */
function stepFlyer(world, act, age, dt) {
  "worklet";
  const { flyer, ring } = world;
  const across = age / ACT_SECONDS;
  stepActor(flyer, dt);
  flyer.kind = act % FLYERS.length;
  flyer.x = mix(
    -140 * flyer.scale,
    world.width + 90 * flyer.scale,
    act % 2 === 0 ? across : 1 - across,
  );
  flyer.y = ring.ceiling - 66 + 290 * flyer.scale + wave(world.time, 0.16) * 14;
  flyer.rotation = wave(world.time, 0.2) * 4;
  flyer.mouth = 0.7;
}

export function step(world, dt) {
  "worklet";
  // The first flyer is already in view when the scene opens.
  const flown = world.time + ACT_SECONDS * 0.3;
  const act = Math.floor(world.time / ACT_SECONDS);
  const age = world.time % ACT_SECONDS;
  stepBouncing(world);
  stepFlyer(world, Math.floor(flown / ACT_SECONDS), flown % ACT_SECONDS, dt);
  stepOnlookers(world.clowns, world.flyer, age, dt);
  if (age > 1.6 && world.cheeredAct !== act) {
    world.cheeredAct = act;
    for (let i = 0; i < world.clowns.length; i++) {
      const { x, y, scale } = world.clowns[i];
      burst(world.confetti, STARS, x, y - 85 * scale, 10);
    }
  }
  stepParticles(world.confetti, dt);
}

export function draw(canvas, world, art) {
  "worklet";
  place(canvas, art.tent, world.tiltX * -14, 0);
  perform(canvas, art.flyers[world.flyer.kind], world.flyer);
  place(canvas, art.trampoline, world.width / 2, world.ring.mat);
  drawParticles(canvas, world.confetti, art.confetti);
  drawOnlookers(canvas, world.clowns, art.clowns);
  for (let i = 0; i < world.pins.length; i++) {
    const pin = world.pins[i];
    stretch(canvas, art.pieces[i], pin.x, pin.y, pin.scaleX, pin.scaleY, pin.rotation);
  }
}
