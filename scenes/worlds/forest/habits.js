"worklet";
import { stepActor } from "../../kit/actor.js";
import { arc, ramp, swell, TAU, wave, wobble } from "../../kit/motion.js";
import { burst } from "../../kit/particles.js";
import { laugh, roam } from "../routine.js";

const POUNCE = { from: 8, to: 9.6, goal: 0.8, hops: 1 };
const LANDS_AT = 9.3;
const FOX_ROUTE = [
  POUNCE,
  { from: 16, to: 19.5, goal: -1 },
  { from: 23, to: 26.5, goal: 1 },
  { from: 29, to: 32.5, goal: -1 },
  { from: 34, to: 36, goal: -0.3 },
];
const FAWN_ROUTE = [
  { from: 13, to: 16, goal: 1 },
  { from: 22, to: 26, goal: -1 },
  { from: 28, to: 30.5, goal: 0 },
];
const RABBIT_ROUTE = [
  { from: 2, to: 4.2, goal: 1, hops: 2 },
  { from: 12, to: 14.2, goal: -1, hops: 2 },
  { from: 17, to: 18.1, goal: -0.6, hops: 1 },
];
const HEDGEHOG_ROUTE = [
  { from: 1, to: 5, goal: 1 },
  { from: 19, to: 24, goal: -1 },
  { from: 26, to: 28.5, goal: -0.2 },
];
const SQUIRREL_ROUTE = [
  { from: 6, to: 7, goal: 1, hops: 1 },
  { from: 14, to: 16.7, goal: -1, hops: 3 },
  { from: 20, to: 21.8, goal: 0.2, hops: 2 },
];
const KICKED_LEAVES = {
  looks: [0, 3],
  speed: [110, 210],
  life: [1.6, 2.4],
  size: [0.7, 1],
  gravity: 130,
  drag: 1.6,
  spin: 140,
  aim: [0.56, 0.94],
};

function stepFox(fox, clock, dt, leaves) {
  roam(fox, FOX_ROUTE, clock);
  fox.crouch = swell(clock, 5.8, 8.55, 0.45);
  fox.act = fox.air;
  fox.lift += fox.air * 66 * fox.scale;
  fox.rotation = swell(clock, 8.75, 9.5, 0.35) * 20 - swell(clock, 8.2, 8.95, 0.3) * 20;
  laugh(fox, clock, LANDS_AT, 12);
  if (clock >= LANDS_AT && clock - dt < LANDS_AT)
    burst(leaves, KICKED_LEAVES, fox.x + 30 * fox.scale, fox.y, 9, 14);
}

function stepFawn(fawn, clock) {
  roam(fawn, FAWN_ROUTE, clock);
  fawn.graze = swell(clock, 2.5, 7.8, 1.3) + swell(clock, 33, 40, 1.3);
  fawn.act = arc(clock, 18, 18.8) + arc(clock, 19, 19.8);
  fawn.lift += fawn.act * 26 * fawn.scale;
  fawn.squash = swell(clock, 17.5, 18.1, 0.3) * 0.07 + wobble(clock - 19.8, 1.6, 4) * 0.08;
  laugh(fawn, clock, 17.8, 20.6);
}

function stepRabbit(rabbit, clock) {
  roam(rabbit, RABBIT_ROUTE, clock);
  rabbit.lift += rabbit.air * 36 * rabbit.scale;
  rabbit.act = swell(clock, 6, 10.5, 0.7);
  laugh(rabbit, clock, 14.2, 15.8);
}

function stepHedgehog(hedgehog, clock) {
  roam(hedgehog, HEDGEHOG_ROUTE, clock);
  hedgehog.toss = arc(clock, 13, 14.5) + arc(clock, 14.5, 15) * 0.15;
  hedgehog.twirl = ramp(clock, 13, 14.5);
  hedgehog.squash = swell(clock, 12.2, 13.15, 0.3) * 0.14 + wobble(clock - 14.5, 1.8, 3) * 0.12;
  laugh(hedgehog, clock, 14.6, 17);
}

function stepSquirrel(squirrel, clock) {
  roam(squirrel, SQUIRREL_ROUTE, clock);
  squirrel.lift += squirrel.air * 22 * squirrel.scale;
  squirrel.act = swell(clock, 1, 5, 0.5) + swell(clock, 9.5, 13, 0.5);
  squirrel.joy = swell(clock, 10.5, 12.5, 0.3);
}

// The bear slips behind the birch, peeks round it twice and comes out waving.
function stepBear(bear, clock) {
  const hidden = swell(clock, 19, 32, 2.4);
  const peek = swell(clock, 22, 25, 0.9) + swell(clock, 26, 31, 0.9);
  bear.walk = swell(clock, 19, 21.4, 0.4) + swell(clock, 29.6, 32, 0.4);
  bear.x = bear.home.x + hidden * (118 - peek * 26) * bear.scale;
  bear.rotation =
    wave(bear.time, 1) * bear.walk * 3 + wave(bear.time, 0.15) * 2 - peek * hidden * 34;
  bear.lift = peek * hidden * 14 * bear.scale;
  bear.wave = swell(clock, 6.5, 11.5, 0.7) + swell(clock, 31.5, 36, 0.7);
  laugh(bear, clock, 31.5, 35);
}

// The owl dozes, rolls its head, and once in each round flies a lap of the glade.
function stepOwl(owl, clock, width) {
  const lap = ramp(clock, 41, 53);
  const out = Math.sin(lap * Math.PI);
  owl.walk = swell(clock, 40.4, 53.4, 0.8);
  owl.act = swell(clock, 15, 18, 0.7) * 0.7;
  owl.joy = swell(clock, 26, 34, 0.3);
  owl.x = owl.home.x + out * width * 0.62;
  owl.y = owl.home.y - Math.sin(lap * TAU) * 26 - out * 24 + wave(owl.time, 2) * owl.walk * 2;
  owl.rotation = Math.sin(lap * TAU) * 14;
}

/** Each animal's round is a different length, so they meet in new ways all session. */
export function stepAnimals(world, dt) {
  const { cast, time } = world;
  for (let i = 0; i < world.animals.length; i++) stepActor(cast[world.animals[i]], dt);
  stepFox(cast.fox, time % 37, dt, world.kickedLeaves);
  stepFawn(cast.fawn, time % 43);
  stepRabbit(cast.rabbit, time % 19);
  stepHedgehog(cast.hedgehog, time % 29);
  stepSquirrel(cast.squirrel, time % 23);
  stepBear(cast.bear, time % 47);
  stepOwl(cast.owl, time % 59, world.width);
}
