"worklet";
import { clamp, TAU } from "../../kit/motion.js";
import { burst } from "../../kit/particles.js";
import { between } from "../../kit/random.js";
import { claimSound } from "../soundGaps.js";
import { addBubble, gapTo, jiggle, MAX_BUBBLES, NOBODY } from "./bubbles.js";
import { addRing, DROPLETS } from "./effects.js";
import { freeFriend } from "./friends.js";
import { GIANT, SMALL } from "./sizes.js";

// The least radius for each note of the pentatonic scale but the highest, from the lowest up.
const NOTE_RADII = [GIANT[0], 86, 70, 55, 45, 36, 28];
const PUSH_SPEED = 130;
const PUSH_REACH = 130;
const BROOD = 5;
const BROOD_SPEED = 130;
const SPLIT_GAP = 0.3;

export function noteOf(bubble) {
  let note = 0;
  while (note < NOTE_RADII.length && bubble.size < NOTE_RADII[note]) note++;
  return `pop-${note}`;
}

function pushNeighbours(world, x, y, radius) {
  for (let i = 0; i < MAX_BUBBLES; i++) {
    const other = world.bubbles[i];
    if (!other.alive) continue;
    const nearness = clamp(1 - (gapTo(other, x, y) - radius) / PUSH_REACH, 0, 1);
    if (nearness === 0) continue;
    const speed = (PUSH_SPEED * nearness * 2 * radius) / (radius + other.size);
    const angle = Math.atan2(other.y - y, other.x - x);
    other.vx += Math.cos(angle) * speed;
    other.vy += Math.sin(angle) * speed;
    jiggle(other);
  }
}

function split(world, x, y, radius) {
  const first = between(world.random, 0, TAU);
  for (let i = 0; i < BROOD; i++) {
    const outX = Math.cos(first + (i / BROOD) * TAU);
    const outY = Math.sin(first + (i / BROOD) * TAU);
    const size = between(world.random, SMALL[0] + 5, SMALL[1]);
    const small = addBubble(world, x + (outX * radius) / 2, y + (outY * radius) / 2, size);
    small.vx = outX * BROOD_SPEED;
    small.vy = outY * BROOD_SPEED;
    small.swollen = 0.15;
  }
}

/** Bursts a bubble. Its note is left to the caller, who knows whether a touch caused it. */
export function pop(world, bubble, emit) {
  const { x, y, radius, size, rider } = bubble;
  bubble.alive = false;
  world.lastPop.x = x;
  world.lastPop.y = y;
  world.lastPop.size = size;
  addRing(world.effects, x, y, radius);
  burst(world.effects.spray, DROPLETS, x, y, Math.round(5 + size / 10), radius * 0.9);
  pushNeighbours(world, x, y, radius);
  if (rider !== NOBODY) freeFriend(world, world.friends[rider]);
  if (size < GIANT[0]) return;
  split(world, x, y, radius);
  if (claimSound(world, "split", SPLIT_GAP)) emit("split", false);
}
