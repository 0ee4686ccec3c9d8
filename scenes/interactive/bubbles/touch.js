"worklet";
// What slaps and drags do.
import { lookAt } from "../../kit/actor.js";
import { burst } from "../../kit/particles.js";
import { between } from "../../kit/random.js";
import { claimSound } from "../soundGaps.js";
import { addBubble, gapTo, jiggle, MAX_BUBBLES, NOBODY } from "./bubbles.js";
import { addRing, FIZZ } from "./effects.js";
import { noteOf, pop } from "./popping.js";
import { MEDIUM, SMALL } from "./sizes.js";

const HIT_MARGIN = 20;
// A new bubble cannot be popped yet, or a palm would burst it before it was seen.
const GRACE_SECONDS = 0.35;
const RIPPLE_RADIUS = 40;
const FIZZ_SPACING = 16;
const MOST_FIZZ = 4;
const TRAIL_BUBBLE_SPACING = 70;
// The least seconds between two sounds of a kind.
const GAPS = { slapPop: 0.08, dragPop: 0.22, blow: 0.18, trail: 0.5 };

const isNew = (world, bubble) => world.realTime - bubble.bornAt < GRACE_SECONDS;

/** The nearest bubble in reach. A drag passes over new bubbles, and those that it blew itself. */
function bubbleUnder(world, touch) {
  let nearest = null;
  let least = HIT_MARGIN;
  for (let i = 0; i < MAX_BUBBLES; i++) {
    const bubble = world.bubbles[i];
    if (!bubble.alive) continue;
    const gap = gapTo(bubble, touch.x, touch.y);
    if (gap >= least) continue;
    if (!touch.landed && (bubble.blower === touch.slot || isNew(world, bubble))) continue;
    nearest = bubble;
    least = gap;
  }
  return nearest;
}

function popByTouch(world, bubble, gap, emit) {
  if (claimSound(world, "pop", gap)) emit(noteOf(bubble), true);
  pop(world, bubble, emit);
}

function blow(world, touch, least, most) {
  addBubble(world, touch.x, touch.y, between(world.random, least, most)).blower = touch.slot;
}

function beginStroke(world, slot) {
  world.dragged[slot] = 0;
  for (let i = 0; i < MAX_BUBBLES; i++) {
    if (world.bubbles[i].blower === slot) world.bubbles[i].blower = NOBODY;
  }
}

function slap(world, touch, emit) {
  beginStroke(world, touch.slot);
  const bubble = bubbleUnder(world, touch);
  if (bubble !== null && !isNew(world, bubble)) {
    popByTouch(world, bubble, GAPS.slapPop, emit);
    return;
  }
  addRing(world.effects, touch.x, touch.y, RIPPLE_RADIUS);
  burst(world.effects.fizz, FIZZ, touch.x, touch.y, MOST_FIZZ, RIPPLE_RADIUS);
  if (bubble !== null) {
    jiggle(bubble);
    return;
  }
  blow(world, touch, MEDIUM[0], MEDIUM[1]);
  if (claimSound(world, "blow", GAPS.blow)) emit("blow", true);
}

function drag(world, touch, emit) {
  const distance = Math.hypot(touch.dx, touch.dy);
  const count = Math.min(MOST_FIZZ, Math.max(1, Math.round(distance / FIZZ_SPACING)));
  for (let i = 0; i < count; i++) {
    const back = i / count;
    burst(world.effects.fizz, FIZZ, touch.x - touch.dx * back, touch.y - touch.dy * back, 1, 6);
  }
  world.dragged[touch.slot] += distance;

  const bubble = bubbleUnder(world, touch);
  if (bubble !== null) {
    popByTouch(world, bubble, GAPS.dragPop, emit);
  } else if (world.dragged[touch.slot] >= TRAIL_BUBBLE_SPACING) {
    world.dragged[touch.slot] = 0;
    blow(world, touch, SMALL[0], (SMALL[0] + SMALL[1]) / 2);
    if (claimSound(world, "trail", GAPS.trail)) emit("trail", true);
  }
}

export function answerTouches(world, input, emit) {
  for (let i = 0; i < input.touchCount; i++) {
    const touch = input.touches[i];
    if (touch.landed) slap(world, touch, emit);
    else drag(world, touch, emit);
  }
  if (input.touchCount === 0) return;
  for (let i = 0; i < world.friends.length; i++) {
    lookAt(world.friends[i], input.touches[0].x, input.touches[0].y);
  }
}
