"worklet";
import { lookAt, stepActor } from "../../kit/actor.js";
import { TAU, wave } from "../../kit/motion.js";
import { laugh } from "../acting.js";

export const SEGMENTS = 5;
const SPEED = 52;
const GAP = 52;
const STRIDES_A_GAP = 4;

/** Puts `point` on a loop pinched at the waist, like a peanut, and returns its units a radian. */
function follow(point, world, angle) {
  const wide = world.width > world.height;
  const long = Math.max(world.width, world.height) / 2 - (wide ? 85 : 125);
  const short = 102;
  const along = Math.cos(angle) * long;
  const across = (Math.sin(angle) + Math.sin(angle * 3) * 0.4) * short;
  const alongRate = -Math.sin(angle) * long;
  const acrossRate = (Math.cos(angle) + Math.cos(angle * 3) * 1.2) * short;
  point.x = world.width / 2 + (wide ? along : across) + world.tiltX * 12;
  point.y = world.height / 2 + (wide ? across : along) + world.tiltY * 12 + 10;
  return Math.hypot(alongRate, acrossRate);
}

/** It inches along: a squeeze runs down its body with each push forward. */
export function stepCaterpillar(world, dt) {
  const { head, segments, time } = world;
  let angle = world.crawled;
  let stride = follow(head, world, angle);
  world.crawled = (angle + (SPEED * (1 + wave(time, 0.5, 0.2) * 0.5) * dt) / stride) % TAU;

  for (let i = 0; i < segments.length; i++) {
    const gap = GAP + (i === 0 ? 14 : -i * 3) + wave(time, 0.5, -i * 0.14) * 4;
    for (let taken = 0; taken < STRIDES_A_GAP; taken++) {
      angle -= gap / STRIDES_A_GAP / stride;
      stride = follow(segments[i], world, angle);
    }
    segments[i].time = time - i * 0.3;
  }

  lookAt(head, head.x * 3 - segments[0].x * 2, head.y * 3 - segments[0].y * 2);
  stepActor(head, dt);
  head.rotation = head.lookX * 12;
  laugh(head, (time + 6) % 11);
}
