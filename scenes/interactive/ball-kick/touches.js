"worklet";
// What a hand does to the balls, and what happens when there is no hand.
import { clamp } from "../../kit/motion.js";
import { burst } from "../../kit/particles.js";
import { between } from "../../kit/random.js";
import { leaveMark } from "../marks.js";
import { claimSound } from "../soundGaps.js";
import { IN_PLAY, loft, shoot, swipe } from "./balls.js";
import { ballScreenY } from "./layout.js";
import { GAPS } from "./sounds.js";

export const SELF_PLAY_AFTER = 3;
const SHOT_SECONDS = 1.5;
const SELF_PLAY_EVERY = 6;
const KICK_SOUNDS = ["kick-0", "kick-1", "kick-2"];
// How far outside a ball a touch still kicks it.
const REACH = 42;
const KICK_GAP = 0.5;
// A swipe starts as a tap, so the finger that kicked has this long to say which way it meant.
const STEER_SECONDS = 0.2;
const MISSES_BEFORE_HELP = 7;
const CHARACTER_REACH = 58;

const PETALS = {
  looks: [0, 4],
  speed: [150, 260],
  life: [0.6, 0.9],
  size: [0.8, 1.2],
  gravity: 260,
  drag: 2,
  spin: 220,
  aim: [0.52, 0.98],
};
const SPARKS = { looks: [4, 2], speed: [90, 150], life: [0.4, 0.7], size: [0.7, 1.2], drag: 3 };

/** How far the path of a touch passed from the edge of a ball. */
function gapTo(layout, ball, touch) {
  const x = ball.x - touch.x;
  const y = ballScreenY(layout, ball) - touch.y;
  const travel = touch.dx * touch.dx + touch.dy * touch.dy;
  const back = travel > 0 ? clamp((x * touch.dx + y * touch.dy) / travel, -1, 0) : 0;
  return Math.hypot(x - touch.dx * back, y - touch.dy * back) - ball.radius;
}

function nearestBall(world, touch) {
  let nearest = null;
  let least = Infinity;
  for (let i = 0; i < world.balls.length; i++) {
    const ball = world.balls[i];
    const gap = gapTo(world.layout, ball, touch);
    if (ball.state !== IN_PLAY || gap >= least) continue;
    nearest = ball;
    least = gap;
  }
  return nearest;
}

/** `slot` is the contact that kicked, or -1. */
function announceKick(world, ball, slot, emit) {
  ball.kickedBy = slot;
  world.lastKicked = ball.kind;
  world.misses = 0;
  burst(world.specks, SPARKS, ball.x, ballScreenY(world.layout, ball), 6, ball.radius);
  if (claimSound(world, "kick", GAPS.kick)) emit(KICK_SOUNDS[ball.kind], slot >= 0);
}

function kickUnaided(world, ball, emit) {
  const farSide = ball.x < world.layout.centre ? 1 : -1;
  shoot(world.layout, ball, farSide * between(world.random, 0.4, 0.8));
  announceKick(world, ball, -1, emit);
}

function kick(world, ball, touch, emit) {
  if (touch.landed) {
    const offCentre = (ball.x - touch.x) / ball.radius;
    shoot(world.layout, ball, clamp(offCentre + between(world.random, -0.6, 0.6), -1.15, 1.15));
  } else {
    swipe(world.layout, ball, touch.dx, touch.dy);
  }
  announceKick(world, ball, touch.slot, emit);
}

function steer(world, touch) {
  for (let i = 0; i < world.balls.length; i++) {
    const ball = world.balls[i];
    if (ball.kickedBy !== touch.slot) continue;
    ball.kickedBy = -1;
    if (!touch.landed && ball.state === IN_PLAY && ball.sinceKick < STEER_SECONDS) {
      swipe(world.layout, ball, touch.dx, touch.dy);
    }
  }
}

function greet(actor, faceHeight, touch) {
  const distance = Math.hypot(actor.x - touch.x, actor.y - faceHeight * actor.scale - touch.y);
  if (distance < CHARACTER_REACH && actor.sinceTouch > 0.6) actor.sinceTouch = 0;
}

/** A miss makes the nearest ball hop, and a run of them sends it at the goal. */
function miss(world, ball, touch, emit) {
  const style = touch.y > world.layout.grassTop ? PETALS : SPARKS;
  burst(world.specks, style, touch.x, touch.y, touch.landed ? 5 : 1, 14);
  greet(world.keeper, 25, touch);
  for (let i = 0; i < world.fans.length; i++) greet(world.fans[i], 55, touch);
  const justKicked = world.realTime - world.heardAt.kick < STEER_SECONDS;
  if (justKicked || !claimSound(world, "rustle", GAPS.rustle)) return;
  emit("rustle", true);
  world.misses++;
  if (ball === null || ball.aimed) return;
  if (world.misses >= MISSES_BEFORE_HELP) kickUnaided(world, ball, emit);
  else loft(ball, 16);
}

export function answerTouch(world, touch, emit) {
  world.selfPlayIn = SELF_PLAY_AFTER + SHOT_SECONDS;
  if (touch.landed) leaveMark(world.ripples, touch.x, touch.y, world.time);
  steer(world, touch);
  const ball = nearestBall(world, touch);
  if (ball === null || gapTo(world.layout, ball, touch) > REACH) miss(world, ball, touch, emit);
  else if (ball.sinceKick > KICK_GAP) kick(world, ball, touch, emit);
  else burst(world.specks, SPARKS, touch.x, touch.y, 1);
}

/** Left alone, the balls take turns to shoot. */
export function playAlone(world, dt, emit) {
  world.selfPlayIn -= dt;
  if (world.selfPlayIn > 0) return;
  const ball = world.balls[(world.lastKicked + 1) % world.balls.length];
  if (ball.state !== IN_PLAY) return;
  world.selfPlayIn = SELF_PLAY_EVERY;
  kickUnaided(world, ball, emit);
}
