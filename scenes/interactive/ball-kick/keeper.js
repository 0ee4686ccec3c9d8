"worklet";
// The panda in goal, who always dives the wrong way and is delighted anyway.
import { createActor, lookAt, stepActor } from "../../kit/actor.js";
import { approach, swell, wave, wobble } from "../../kit/motion.js";
import { IN_PLAY } from "./balls.js";
import { ballScreenY } from "./layout.js";
import { isCheering } from "./score.js";

/** The keeper's art turns about its tummy, this far above its feet. */
export const TUMMY_HEIGHT = 46;
const FULL_HEIGHT = 158;
const WARNING_SECONDS = 0.5;
const LEAP_SECONDS = 0.6;
const DOWN_SECONDS = 1.2;

export function createKeeper(layout, seed) {
  const scale = layout.goalHeight / FULL_HEIGHT;
  const stance = { x: layout.centre, y: layout.goalLine + 5 - TUMMY_HEIGHT * scale, scale };
  const dive = { side: 0, sinceDive: 9, sinceTouch: 9, reach: 0, shuffle: 0 };
  return createActor(seed, Object.assign(stance, dive));
}

/** Where a ball is about to cross the goal line, measured from the middle; null if it isn't. */
function crossingOf(layout, ball) {
  if (ball.state !== IN_PLAY || ball.vy >= 0) return null;
  const seconds = ball.y / -ball.vy;
  const offset = ball.x + ball.vx * seconds - layout.centre;
  return seconds < WARNING_SECONDS && Math.abs(offset) < layout.goalHalf ? offset : null;
}

function watchBalls(world) {
  const { keeper, layout, balls } = world;
  let goalIsEmpty = true;
  for (let i = 0; i < balls.length; i++) {
    if (balls[i].state !== IN_PLAY) goalIsEmpty = false;
    const crossing = crossingOf(layout, balls[i]);
    if (crossing === null) continue;
    const away = crossing > 0 ? -1 : 1;
    if (keeper.sinceDive > (away === keeper.side ? DOWN_SECONDS : LEAP_SECONDS)) {
      keeper.side = away;
      keeper.sinceDive = 0;
    }
  }
  if (goalIsEmpty && keeper.sinceDive > DOWN_SECONDS) keeper.side = 0;
}

function leap(seconds) {
  return seconds < LEAP_SECONDS ? Math.sin((seconds / LEAP_SECONDS) * Math.PI) : 0;
}

export function stepKeeper(world, dt) {
  const { keeper, layout } = world;
  const watched = world.balls[world.lastKicked];
  keeper.sinceDive += dt;
  keeper.sinceTouch += dt;
  watchBalls(world);
  if (watched.sinceKick < 1) lookAt(keeper, watched.x, ballScreenY(layout, watched));
  stepActor(keeper, dt);

  const diving = keeper.sinceDive < DOWN_SECONDS;
  const landed = keeper.sinceDive > LEAP_SECONDS;
  const happy = landed && (isCheering(world.score) || keeper.sinceTouch < 1);
  const pacing = keeper.side === 0 ? wave(world.time, 0.16) * 16 : 0;
  const post = layout.centre + keeper.side * (layout.goalHalf - 88 * keeper.scale) + pacing;
  const crouch = swell(keeper.sinceDive, 0, 0.16, 0.08);
  keeper.x = approach(keeper.x, post, diving ? 7 : 3, dt);
  keeper.shuffle = approach(keeper.shuffle, Math.min(1, Math.abs(post - keeper.x) / 9), 8, dt);
  keeper.rotation = approach(keeper.rotation, diving ? keeper.side * 76 : 0, 6, dt);
  keeper.lift = Math.max(leap(keeper.sinceDive) * 38, leap(keeper.sinceTouch) * 12) * keeper.scale;
  keeper.squash = crouch * 0.12 - wobble(keeper.sinceDive - LEAP_SECONDS, 2.5, 6) * 0.14;
  keeper.reach = approach(keeper.reach, diving || happy ? 1 : 0, 9, dt);
  keeper.mouth = keeper.reach;
  keeper.joy = happy ? 1 : 0;
}
