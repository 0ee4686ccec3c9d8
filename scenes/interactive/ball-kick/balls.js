"worklet";
// The three balls, and the ways that one is set moving.
import { clamp, DEGREES } from "../../kit/motion.js";
import { FORESHORTENING, scaleAt } from "./layout.js";
import { createPose, roll } from "./sphere.js";

export const IN_PLAY = 0;
export const IN_NET = 1;
export const COMING_BACK = 2;

/** The radius that the balls' art is drawn at. */
export const DRAWN_RADIUS = 56;

// The football, the beach ball and the jingly toy. A spot is in shares of the pitch.
const KINDS = [
  { size: 64, mass: 1, gravity: 900, spring: 0.58, drag: 0.9, spot: [0.5, 0.92] },
  { size: 70, mass: 0.6, gravity: 520, spring: 0.68, drag: 1, spot: [0.2, 0.56] },
  { size: 60, mass: 0.9, gravity: 1000, spring: 0.72, drag: 0.85, spot: [0.8, 0.6] },
];
const SWIPE_SPEED = 520;
const ARRIVAL_SPEED = 190;
const KICK_HEIGHT = 52;
const THROW_SHARE = 0.8;
// A swipe counts as a shot, and is helped, when the cosine of its angle to the goal is above this.
const ROUGHLY_AT_GOAL = 0.88;

export function createBalls(layout, width) {
  const balls = [];
  for (let kind = 0; kind < KINDS.length; kind++) {
    const x = KINDS[kind].spot[0] * width;
    const y = Math.max(KINDS[kind].spot[1] * layout.depth, Math.min(185, layout.depth * 0.76));
    const place = { x, y, z: 0, homeX: x, homeY: y, radius: KINDS[kind].size * scaleAt(layout, y) };
    const flight = { vx: 0, vy: 0, vz: 0, aimed: false, aimX: 0, sinceKick: 9, kickedBy: -1 };
    const look = { pose: createPose(), spinX: 0, spinY: 0, dent: 0, dentAngle: 0, sinceDent: 9 };
    roll(look.pose, 0.3 - kind * 0.3, -0.4);
    balls.push(
      Object.assign({ kind, state: IN_PLAY, inNetFor: 0 }, KINDS[kind], place, flight, look),
    );
  }
  return balls;
}

/** Squashes a ball along a direction on the screen, unless a harder knock is still showing. */
export function dent(ball, speed, towardsX, towardsY) {
  const amount = Math.min(0.24, speed / 1700);
  if (ball.sinceDent < 0.2 && amount <= ball.dent) return;
  ball.dent = amount;
  ball.dentAngle = Math.atan2(towardsY, towardsX) * DEGREES;
  ball.sinceDent = 0;
}

/** Sends a ball up so that it peaks at `height`, however often it is asked. */
export function loft(ball, height) {
  if (ball.z < height) ball.vz = Math.max(ball.vz, Math.sqrt(2 * ball.gravity * (height - ball.z)));
}

function launch(ball, towardsX, towardsY, speed) {
  const length = Math.hypot(towardsX, towardsY) || 1;
  ball.vx = (towardsX / length) * speed;
  ball.vy = (towardsY / length) * speed;
  ball.sinceKick = 0;
  loft(ball, KICK_HEIGHT);
  dent(ball, speed, towardsX, towardsY * FORESHORTENING);
}

/** Kicks at the goal. `side` runs from -1 (just inside the left post) to 1. */
export function shoot(layout, ball, side) {
  ball.aimed = true;
  ball.aimX = layout.centre + side * (layout.goalHalf - ball.size);
  const distance = Math.hypot(ball.aimX - ball.x, ball.y);
  launch(ball, ball.aimX - ball.x, -Math.max(ball.y, 20), ARRIVAL_SPEED + distance * ball.drag);
}

/** Kicks along a direction on the screen. */
export function swipe(layout, ball, dx, dy) {
  launch(ball, dx, dy / FORESHORTENING, Math.max(SWIPE_SPEED, layout.depth * 1.25));
  const mouth = layout.goalHalf - ball.size;
  const crossing = ball.vy < 0 ? ball.x - (ball.vx * ball.y) / ball.vy : ball.x;
  ball.aimX = clamp(crossing, layout.centre - mouth, layout.centre + mouth);
  const along = ball.vx * (ball.aimX - ball.x) - ball.vy * ball.y;
  const most = Math.hypot(ball.vx, ball.vy) * Math.hypot(ball.aimX - ball.x, ball.y);
  ball.aimed = along > most * ROUGHLY_AT_GOAL;
}

/** The net throws a ball out, and the slope of the pitch takes it the rest of the way home. */
export function sendBack(ball) {
  ball.state = COMING_BACK;
  ball.vx = 0;
  ball.vy = (ball.homeY - ball.y) * ball.drag * THROW_SHARE;
  loft(ball, KICK_HEIGHT);
}
