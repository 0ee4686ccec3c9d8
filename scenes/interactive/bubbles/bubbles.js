"worklet";
// The pool of bubbles, and how they float.
import { approach, clamp, drift, mix, overshoot, ramp } from "../../kit/motion.js";
import { between, pick } from "../../kit/random.js";
import { addRing } from "./effects.js";
import { CARRIER, TINT_COUNT } from "./sizes.js";

export const MAX_BUBBLES = 24;
export const NOBODY = -1;

const SWELL_SECONDS = 0.45;
const FIRST_SWELL = 0.4;
const WATER_DRAG = 1.5;
const RISE_SPEED = 48;
const SLOWING_BY_SIZE = 0.22;
const SHALLOW_PACE = 0.72;
const WANDER_SPEED = 10;
const TILT_SPEED = 75;
const TILT_FADE = 260;
// Below 1, so that no angle holds the bubbles down.
const TILT_LIFT = 0.55;
const NUDGE = 32;
const WALL_PUSH = 30;
const BUMP_SPEED = 14;
const JIGGLE_REST = 0.7;

export function createBubbles() {
  const bubbles = [];
  for (let i = 0; i < MAX_BUBBLES; i++) {
    const body = { alive: false, x: 0, y: 0, vx: 0, vy: 0, size: 0, radius: 0, swollen: 0 };
    const looks = { tint: 0, phase: 0, sinceKnock: 0 };
    bubbles.push(Object.assign(body, looks, { bornAt: 0, rider: NOBODY, blower: NOBODY }));
  }
  return bubbles;
}

function placeInQueue(bubble) {
  return bubble.size < CARRIER[0] ? bubble.bornAt : Infinity;
}

/** An unused bubble. When there is none, the oldest of the lesser ones gives way. */
function spareBubble(world) {
  let oldest = world.bubbles[0];
  for (let i = 0; i < MAX_BUBBLES; i++) {
    const bubble = world.bubbles[i];
    if (!bubble.alive) return bubble;
    if (placeInQueue(bubble) < placeInQueue(oldest)) oldest = bubble;
  }
  addRing(world.effects, oldest.x, oldest.y, oldest.radius);
  return oldest;
}

/** Starts a bubble that swells to a radius of `size`. */
export function addBubble(world, x, y, size) {
  const bubble = spareBubble(world);
  bubble.alive = true;
  bubble.x = x;
  bubble.y = y;
  bubble.vx = bubble.vy = bubble.swollen = bubble.sinceKnock = 0;
  bubble.size = size;
  bubble.radius = size * FIRST_SWELL;
  bubble.tint = pick(world.random, TINT_COUNT);
  bubble.phase = between(world.random, 0, 10);
  bubble.bornAt = world.realTime;
  bubble.rider = bubble.blower = NOBODY;
  return bubble;
}

/** Sets a bubble wobbling, unless it still is. */
export function jiggle(bubble) {
  if (bubble.sinceKnock > JIGGLE_REST) bubble.sinceKnock = 0;
}

/** How far a point is from a bubble's skin; negative inside it. */
export function gapTo(bubble, x, y) {
  return Math.hypot(bubble.x - x, bubble.y - y) - bubble.size;
}

function float(world, bubble, dt) {
  const pace = world.width > world.height ? SHALLOW_PACE : 1;
  const rise = (RISE_SPEED - bubble.size * SLOWING_BY_SIZE) * pace * (1 - world.tiltY * TILT_LIFT);
  // Tilt loses its pull towards the low side, so that a phone propped askew has no pile there.
  const roomAhead = (world.tiltX > 0 ? world.width - bubble.x : bubble.x) - bubble.radius;
  const slide = world.tiltX * TILT_SPEED * ramp(roomAhead, 0, TILT_FADE);
  const current = drift(world.time * 0.6, bubble.phase) * WANDER_SPEED + slide;
  const pastWall = bubble.x - clamp(bubble.x, bubble.radius, world.width - bubble.radius);
  bubble.vx = approach(bubble.vx, current, WATER_DRAG, dt) - pastWall * WALL_PUSH * dt;
  bubble.vy = approach(bubble.vy, -rise, WATER_DRAG, dt);
  bubble.x = clamp(bubble.x + bubble.vx * dt, 0, world.width);
  bubble.y += bubble.vy * dt;
  bubble.sinceKnock += dt;
  bubble.swollen = Math.min(1, bubble.swollen + dt / SWELL_SECONDS);
  bubble.radius = bubble.size * mix(FIRST_SWELL, 1, overshoot(bubble.swollen));
  if (bubble.y < -bubble.radius * 1.1) bubble.alive = false;
}

/** Springs two overlapping bubbles apart. The smaller gives way more. */
function nudge(a, b, dt) {
  const angle = Math.atan2(b.y - a.y, b.x - a.x);
  const towardsX = Math.cos(angle);
  const towardsY = Math.sin(angle);
  const overlap = a.radius + b.radius - Math.hypot(b.x - a.x, b.y - a.y);
  const closing = (a.vx - b.vx) * towardsX + (a.vy - b.vy) * towardsY;
  const push = overlap * NUDGE * dt;
  const share = b.size / (a.size + b.size);
  a.vx -= towardsX * push * share;
  a.vy -= towardsY * push * share;
  b.vx += towardsX * push * (1 - share);
  b.vy += towardsY * push * (1 - share);
  if (closing > BUMP_SPEED) {
    jiggle(a);
    jiggle(b);
  }
}

export function stepBubbles(world, dt) {
  const { bubbles } = world;
  for (let i = 0; i < MAX_BUBBLES; i++) {
    const a = bubbles[i];
    if (!a.alive) continue;
    for (let j = i + 1; j < MAX_BUBBLES; j++) {
      const b = bubbles[j];
      if (!b.alive) continue;
      const dx = b.x - a.x;
      const dy = b.y - a.y;
      const reach = a.radius + b.radius;
      if (dx * dx + dy * dy < reach * reach) nudge(a, b, dt);
    }
    float(world, a, dt);
  }
}
