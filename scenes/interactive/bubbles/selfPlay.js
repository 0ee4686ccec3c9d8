"worklet";
// For a baby who only watches: now and then a bubble pops by itself.
import { between } from "../../kit/random.js";
import { MAX_BUBBLES } from "./bubbles.js";
import { noteOf, pop } from "./popping.js";
import { CARRIER } from "./sizes.js";

const IDLE_SECONDS = 4;
const PAUSE = [2.8, 4.2];
// Friends and giants are left to be looked at until they have risen this near the top.
const RIPE_DEPTH = 115;

/** The highest bubble in full view, with a big one that is about to leave before any other. */
function ripestBubble(world) {
  let ripest = null;
  let best = Infinity;
  for (let i = 0; i < MAX_BUBBLES; i++) {
    const bubble = world.bubbles[i];
    const big = bubble.size >= CARRIER[0];
    const lowest = big ? bubble.size + RIPE_DEPTH : world.height;
    if (!bubble.alive || bubble.y < bubble.size || bubble.y > lowest) continue;
    const rank = big ? bubble.y - world.height : bubble.y;
    if (rank >= best) continue;
    best = rank;
    ripest = bubble;
  }
  return ripest;
}

export function playAlone(world, dt, input, emit) {
  if (input.idle < IDLE_SECONDS) {
    world.selfPopIn = 0;
    return;
  }
  world.selfPopIn -= dt;
  const bubble = world.selfPopIn > 0 ? null : ripestBubble(world);
  if (bubble === null) return;
  world.selfPopIn = between(world.random, PAUSE[0], PAUSE[1]);
  emit(noteOf(bubble), false);
  pop(world, bubble, emit);
}
