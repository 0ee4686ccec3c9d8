"worklet";
// One round of the night's events, in seconds. It repeats, with the shooting star turned about and
// a new picture in the stars.
import { createActor, lookAt, stepActor } from "../../kit/actor.js";
import { arc, mix, ramp, swell, wave, wobble } from "../../kit/motion.js";

const ROUND_SECONDS = 64;
const HOP_SECONDS = 0.9;

export function createCast(layout, seed) {
  const member = (place, i) =>
    createActor(seed + i, Object.assign({ act: 0, cheer: 0, wonder: 0, nuzzle: 0 }, place));
  return {
    bear: member(layout.bear, 0),
    cub: member(layout.cub, 1),
    fox: member(layout.fox, 2),
    narwhal: member(layout.narwhal, 3),
    comet: { progress: 0, way: 1, x: 0, y: 0, rotation: 0 },
    constellation: { figure: 0, x: 0, y: 0, scale: 1, alpha: 0 },
    surfaced: 0,
    snowfall: 0,
  };
}

/** A crouch, a leap and a soft landing, `age` seconds after leaving the ground. */
function hop(actor, age, height) {
  actor.lift = arc(age, 0, HOP_SECONDS) * height * actor.scale;
  actor.squash =
    0.12 * swell(age, -0.7, 0.1, 0.35) -
    0.06 * swell(age, 0, HOP_SECONDS, 0.3) +
    0.16 * wobble(age - HOP_SECONDS, 1.4, 4);
}

function moveSights(world, clock, round) {
  const { comet, constellation, layout, width } = world;
  const late = clock > 30;
  comet.progress = (clock - (late ? 54 : 2)) / 8;
  comet.way = (round + (late ? 1 : 0)) % 2 === 0 ? 1 : -1;
  comet.x = width / 2 + comet.way * mix(-0.55, 0.65, comet.progress) * width;
  comet.y = layout.horizon * (0.2 + 0.1 * comet.progress + 0.26 * comet.progress ** 2);
  comet.rotation = comet.way * (4 + (24 * comet.progress * layout.horizon) / width);

  constellation.figure = round;
  constellation.alpha = swell(clock, 20, 32, 2.5);
  constellation.x = width * 0.52 + world.tiltX * 8;
  constellation.y = layout.horizon * 0.36;
  constellation.scale = 0.6 + layout.horizon / 560;
  world.snowfall = swell(clock, 42, 56, 3);
}

function moveNarwhal(world, clock) {
  const { narwhal, time } = world;
  // It is up as one round ends and the next begins, and again in the middle.
  world.surfaced = 1 - ramp(clock, 15, 18) + swell(clock, 31, 45, 3) + ramp(clock, 60, 63);
  narwhal.lift = narwhal.scale * (3 * wave(time, 0.25) + 4 - 125 * (1 - world.surfaced));
  narwhal.rotation = 3 * wave(time, 0.2, 0.3) + 16 * (1 - world.surfaced);
  narwhal.act = swell(clock, 10, 14.5, 0.8) + swell(clock, 35, 40, 0.8);
  narwhal.joy = narwhal.mouth = narwhal.act;
}

function watch(actor, world, dt) {
  const { comet, constellation, narwhal } = world;
  const cometPassing = swell(comet.progress, 0, 1, 0.15);
  if (cometPassing > 0) lookAt(actor, comet.x, comet.y);
  else if (constellation.alpha > 0.2) lookAt(actor, constellation.x, constellation.y);
  else if (narwhal.act > 0) lookAt(actor, narwhal.x, actor.y);
  actor.wonder = Math.max(cometPassing, constellation.alpha, world.snowfall);
  stepActor(actor, dt);
}

export function stepHappenings(world, dt) {
  const { bear, cub, fox } = world;
  const clock = world.time % ROUND_SECONDS;
  moveSights(world, clock, Math.floor(world.time / ROUND_SECONDS));
  moveNarwhal(world, clock);
  stepActor(world.narwhal, dt);
  watch(bear, world, dt);
  watch(cub, world, dt);
  watch(fox, world, dt);

  const cuddle = swell(clock, 26, 32, 1.4);
  bear.nuzzle = cuddle;
  bear.act = bear.mouth = swell(clock, 11, 15.5, 1) + swell(clock, 36, 41, 1);
  bear.joy = cuddle;

  cub.nuzzle = -cuddle;
  cub.cheer = swell(clock, 46, 51, 0.9);
  cub.act = cub.mouth = swell(clock, 4, 9, 0.9) + cub.cheer + swell(clock, 57, 61, 0.9);
  cub.joy = cuddle + cub.cheer;
  hop(cub, clock - 48, 56);

  fox.act = fox.joy = fox.mouth = swell(clock, 17, 21, 0.7) + swell(clock, 50, 54, 0.7);
  hop(fox, clock - (clock < 40 ? 18.5 : 51.5), 58);
}
