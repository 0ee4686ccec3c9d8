"worklet";
// Moves the balls on by one fixed tick, so that they behave the same at any frame rate.
import { clamp } from "../../kit/motion.js";
import { COMING_BACK, dent, IN_NET, IN_PLAY, sendBack } from "./balls.js";
import { FORESHORTENING, NET_DEPTH, POST_RADIUS, scaleAt } from "./layout.js";
import { strikeNet } from "./net.js";
import { scoreGoal } from "./score.js";
import { sound } from "./sounds.js";

/** A whole number of ticks fits a frame at 30, 60, 90 and 120 Hz, and a slowed one at 60 and 120. */
export const TICK = 1 / 360;
const TILT_PULL = 300;
const REBOUND = 0.72;
const SILENT_BELOW = 130;
const THUD_ABOVE = 270;
const STILL_BELOW = 35;
const CURL_RATE = 2.2;
const SHOT_WEIGHT = 4;
// A ball on its way into or out of the goal is helped to keep this speed.
const LEAST_PACE = 150;
// The grass rises towards the goal line, so that no ball comes to rest against it or the keeper.
const BANK_DEPTH = 150;
const BANK_PULL = 460;
// Each ball's spot lies in a shallow dip, so that loose balls spread out again.
const DIP_RADIUS = 140;
const DIP_PULL = 70;
const NET_DRAG = 3;
const NET_REST = -NET_DEPTH * 0.6;
const SECONDS_IN_NET = 1.2;

function knock(world, ball, speed, normalX, normalY, name, emit) {
  if (speed > STILL_BELOW) dent(ball, speed, normalX, normalY * FORESHORTENING);
  if (speed > SILENT_BELOW) sound(world, name, emit);
}

/** Bounces a ball off something fixed that it has sunk into by `overlap`. */
function rebound(world, ball, normalX, normalY, overlap, name, emit) {
  if (overlap <= 0) return;
  ball.x += normalX * overlap;
  ball.y += normalY * overlap;
  const closing = -(ball.vx * normalX + ball.vy * normalY);
  if (closing <= 0) return;
  ball.vx += normalX * closing * (1 + REBOUND);
  ball.vy += normalY * closing * (1 + REBOUND);
  knock(world, ball, closing, normalX, normalY, name, emit);
}

/** Bends a shot towards where it was aimed, and keeps it from dying on the way. */
function curl(ball) {
  const error = Math.atan2(ball.aimX - ball.x, ball.y) - Math.atan2(ball.vx, -ball.vy);
  const turn = error * CURL_RATE * TICK;
  ball.vx -= ball.vy * turn;
  ball.vy += ball.vx * turn;
  if (Math.hypot(ball.vx, ball.vy) >= LEAST_PACE) return;
  ball.vx *= 1 + CURL_RATE * TICK;
  ball.vy *= 1 + CURL_RATE * TICK;
}

function fly(world, ball, emit) {
  const kept = 1 - (ball.state === IN_NET ? NET_DRAG : ball.drag) * TICK;
  ball.vx *= kept;
  ball.vy *= kept;
  ball.vz -= ball.gravity * TICK;
  ball.x += ball.vx * TICK;
  ball.y += ball.vy * TICK;
  ball.z += ball.vz * TICK;
  ball.radius = ball.size * scaleAt(world.layout, ball.y);
  ball.sinceKick += TICK;
  ball.sinceDent += TICK;
  if (ball.z > 0) return;
  const fall = -ball.vz;
  ball.z = 0;
  ball.vz = fall > STILL_BELOW ? fall * ball.spring : 0;
  if (fall > STILL_BELOW) dent(ball, fall, 0, 1);
  if (fall > THUD_ABOVE && ball.state !== IN_NET && !ball.aimed) sound(world, "bounce", emit);
}

function meetGoal(world, ball, emit) {
  const { centre, goalHalf } = world.layout;
  if (Math.abs(ball.x - centre) >= goalHalf) {
    rebound(world, ball, 0, 1, ball.radius + POST_RADIUS - ball.y, "bounce", emit);
    return;
  }
  const fromPost = ball.x - (ball.x < centre ? centre - goalHalf : centre + goalHalf);
  const distance = Math.hypot(fromPost, ball.y);
  const overlap = ball.radius + POST_RADIUS - distance;
  rebound(world, ball, fromPost / distance, ball.y / distance, overlap, "post", emit);
  if (ball.y >= 0) return;
  ball.state = IN_NET;
  ball.inNetFor = 0;
  ball.aimed = false;
  ball.vy = Math.min(ball.vy, -LEAST_PACE);
  scoreGoal(world, ball, emit);
}

function rollDownhill(world, ball) {
  const bank = Math.max(0, 1 - ball.y / BANK_DEPTH) * BANK_PULL;
  const dipX = clamp((ball.homeX - ball.x) / DIP_RADIUS, -1, 1) * DIP_PULL;
  const dipY = clamp((ball.homeY - ball.y) / DIP_RADIUS, -1, 1) * DIP_PULL;
  ball.vx += (world.tiltX * TILT_PULL + dipX) * TICK;
  ball.vy += (world.tiltY * TILT_PULL + dipY + bank) * TICK;
}

function playOn(world, ball, emit) {
  if (ball.vy >= 0) ball.aimed = false;
  if (!ball.aimed) rollDownhill(world, ball);
  else if (ball.y > ball.radius) curl(ball);
  if (ball.y < ball.radius + POST_RADIUS) meetGoal(world, ball, emit);
}

function lieInNet(world, ball) {
  const { centre, goalHalf } = world.layout;
  const room = goalHalf - ball.radius - POST_RADIUS;
  ball.x = clamp(ball.x, centre - room, centre + room);
  if (ball.y < NET_REST) {
    strikeNet(world, ball);
    ball.y = NET_REST;
    ball.vx *= 0.2;
    ball.vy *= -0.2;
  }
  ball.inNetFor += TICK;
  if (ball.inNetFor > SECONDS_IN_NET) sendBack(ball);
}

/** Once clear of the posts, a returning ball swerves towards its own spot. */
function comeBack(ball) {
  ball.vy = Math.max(ball.vy, LEAST_PACE);
  if (ball.y > 0) ball.vx += ((ball.homeX - ball.x) * ball.drag - ball.vx) * 5 * TICK;
  if (ball.y > ball.radius * 2) ball.state = IN_PLAY;
}

/** A shot counts as heavier, so that it shoulders other balls aside and carries on. */
function weightOf(ball) {
  return ball.aimed ? ball.mass * SHOT_WEIGHT : ball.mass;
}

function collide(world, a, b, emit) {
  if (a.state !== IN_PLAY || b.state !== IN_PLAY) return;
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const distance = Math.sqrt(dx * dx + dy * dy);
  // A returning ball may come into play on top of another, so they are eased apart.
  const push = Math.min(1, (a.radius + b.radius - distance) / 2);
  if (push <= 0) return;
  const normalX = distance > 0 ? dx / distance : 1;
  const normalY = distance > 0 ? dy / distance : 0;
  const closing = Math.max(0, (a.vx - b.vx) * normalX + (a.vy - b.vy) * normalY);
  const impulse = (closing * (1 + REBOUND)) / (1 / weightOf(a) + 1 / weightOf(b));
  for (let away = -1; away <= 1; away += 2) {
    const ball = away < 0 ? a : b;
    ball.x += away * normalX * push;
    ball.y += away * normalY * push;
    ball.vx += (away * normalX * impulse) / weightOf(ball);
    ball.vy += (away * normalY * impulse) / weightOf(ball);
    knock(world, ball, closing, normalX, normalY, "bounce", emit);
  }
}

export function tickBalls(world, emit) {
  const { balls, layout, width } = world;
  for (let i = 0; i < balls.length; i++) {
    const ball = balls[i];
    for (let other = i + 1; other < balls.length; other++) collide(world, ball, balls[other], emit);
    fly(world, ball, emit);
    if (ball.state === IN_PLAY) playOn(world, ball, emit);
    else if (ball.state === COMING_BACK) comeBack(ball);
    else lieInNet(world, ball);
    rebound(world, ball, 1, 0, ball.radius - ball.x, "bounce", emit);
    rebound(world, ball, -1, 0, ball.x + ball.radius - width, "bounce", emit);
    rebound(world, ball, 0, -1, ball.y - layout.depth, "bounce", emit);
  }
}
