"worklet";
// The alphabet floats past three letters at a time, each moving up one stop a turn.
import { createActor, stepActor } from "../../kit/actor.js";
import { drift, mix, ramp, swell, wave } from "../../kit/motion.js";

const TURN = 9;
const ALPHABET = 26;
const PLACES = 4;
const MOVES_AT = 3.8;
const MOVE_SECONDS = 3.2;
const STAGGER = 0.65;

export function createParade(seed) {
  const parade = [];
  for (let i = 0; i < PLACES; i++)
    parade.push(createActor(seed + i, { letter: i, order: i, alpha: 0 }));
  return parade;
}

export function stepParade({ parade, layout, time, tiltX }, dt) {
  const turn = Math.floor(time / TURN);
  const age = time - turn * TURN;
  for (let rank = 0; rank < PLACES; rank++) {
    const order = turn + rank;
    const actor = parade[order % PLACES];
    const from = layout.stops[rank + 1];
    const to = layout.stops[rank];
    const start = MOVES_AT + rank * STAGGER;
    const moved = ramp(age, start, start + MOVE_SECONDS);
    const trailing = Math.sin(moved * Math.PI) * Math.sign(to.x - from.x);
    // The newcomer says hello.
    const greeting = rank === 2 ? swell(age, 0.2, 3, 0.6) : 0;

    stepActor(actor, dt);
    actor.order = order;
    actor.letter = order % ALPHABET;
    actor.alpha = rank < PLACES - 1 || moved > 0 ? 1 : 0;
    actor.scale = from.scale;
    actor.x = mix(from.x, to.x, moved) + drift(time * 0.5, order) * 5;
    actor.y = mix(from.y, to.y, moved) + wave(time, 0.2, order * 0.3) * 5;
    actor.rotation = wave(time, 0.16, order * 0.4) * 4 + trailing * 7 - tiltX * 11;
    actor.squash = greeting * wave(age, 0.9) * 0.06;
    actor.mouth = greeting;
  }
}
