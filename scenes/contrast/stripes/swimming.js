"worklet";
import { stepActor } from "../../kit/actor.js";
import { approach, clamp, DEGREES, ramp, swell, TAU, wave, wrap } from "../../kit/motion.js";

export const BUBBLES = 3;
const LAP_SECONDS = 38;
const BREATH_SECONDS = 9;
const BUBBLE_SECONDS = 4;

/** A figure of eight on a wide screen and a slalom on a tall one, swum in gentle surges. */
function swimTo(point, world, time) {
  const angle = (time / LAP_SECONDS) * TAU + wave(time, 0.4) * 0.012 - 0.05;
  const wide = world.width > world.height;
  const x = Math.sin(wide ? angle : angle * 4) * (world.width / 2 - (wide ? 110 : 88));
  const y = Math.sin(wide ? angle * 2 : angle) * (world.height / 2 - (wide ? 115 : 175));
  point.x = world.width / 2 + x + world.tiltX * 16;
  point.y = world.height / 2 - y + world.tiltY * 16;
}

export function stepFish(world, dt) {
  const { fish, ahead, time } = world;
  stepActor(fish, dt);
  swimTo(fish, world, time - 0.6);
  swimTo(ahead, world, time + 0.6);
  const heading = Math.atan2(ahead.y - fish.y, ahead.x - fish.x);
  const turning = dt > 0 ? wrap(heading * DEGREES - fish.rotation, -180, 180) / dt : 0;
  swimTo(fish, world, time);
  fish.rotation = heading * DEGREES;
  fish.curl = approach(fish.curl, clamp(turning / 50, -1, 1), 4, dt);
  fish.roll = ramp(-Math.cos(heading), -0.4, 0.4);
  fish.joy = swell(time % BREATH_SECONDS, 6, 7.5, 0.3);
}

/** Now and then the fish lets go a string of bubbles, which swell, rise and shrink away. */
export function stepBubbles({ bubbles, fish, time }, dt) {
  for (let i = 0; i < bubbles.length; i++) {
    const bubble = bubbles[i];
    const age = (time % BREATH_SECONDS) - 0.5 - i * 1.1;
    bubble.size = swell(age, 0, BUBBLE_SECONDS, 0.8) * (1.25 - i * 0.22);
    if (age <= 0) {
      bubble.x = fish.x + Math.cos(fish.rotation / DEGREES) * 104;
      bubble.y = fish.y + Math.sin(fish.rotation / DEGREES) * 104;
    } else {
      bubble.x += wave(age, 0.5, i / 3) * 14 * dt;
      bubble.y -= 75 * dt;
    }
  }
}
