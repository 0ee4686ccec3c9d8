"worklet";
// The small life of the field: flowers that spring up under a touch, and butterflies.
import { drift, overshoot, ramp } from "../../kit/motion.js";
import { animate } from "../../kit/place.js";
import { leaveMark } from "../marks.js";

export const SPROUTS = 8;
const SPROUT_SECONDS = 5;
const POND_REACH = { x: 120, y: 48 };

export function sow(world, x, y) {
  const { horizon, pond } = world.layout;
  const fromPond = Math.hypot((x - pond.x) / POND_REACH.x, (y - pond.y) / POND_REACH.y);
  if (y < horizon + 30 || fromPond < pond.scale) return;
  leaveMark(world.sprouts, x, y, world.time);
}

export function drawSprouts(canvas, world, parts) {
  for (let i = 0; i < SPROUTS; i++) {
    const sprout = world.sprouts.items[i];
    const age = world.time - sprout.at;
    const size = overshoot(age / 0.5) * (1 - ramp(age, SPROUT_SECONDS - 0.6, SPROUT_SECONDS));
    if (size > 0.01) animate(canvas, parts[i % parts.length], world, sprout.x, sprout.y, size);
  }
}

export function drawButterflies(canvas, world, parts) {
  for (let i = 0; i < parts.length; i++) {
    const x = world.width * (0.5 + drift(world.time * 0.17, i * 2 + 1) * 0.46) + world.tiltX * 40;
    const y = world.layout.horizon * (0.9 + i * 0.55 + drift(world.time * 0.5, i + 4) * 0.2);
    animate(canvas, parts[i], world, x, y, 1, drift(world.time, i) * 24);
  }
}
