"worklet";
// The crowd follows the ball, waves in turn and jumps up for a goal.
import { createActor, lookAt, stepActor } from "../../kit/actor.js";
import { approach, swell, wave, wrap } from "../../kit/motion.js";
import { ballScreenY } from "./layout.js";
import { isCheering, isPartying } from "./score.js";

// Fans sit this far down behind the rail, so that a jump never shows where they end.
const SUNK = 3;
const WAVE_EVERY = 11;

export function createFans(layout, seed) {
  const fans = [];
  for (let tier = 0; tier < layout.tiers.length; tier++) {
    const seats = layout.tiers[tier].seats;
    for (let i = 0; i < seats.length; i++) {
      const mood = { tier, y: seats[i].y + SUNK, wave: 0, cheer: 0, bounce: 0, sinceTouch: 9 };
      fans.push(createActor(seed + fans.length * 101, Object.assign({}, seats[i], mood)));
    }
  }
  return fans;
}

export function stepFans(world, dt) {
  const ball = world.balls[world.lastKicked];
  const excitement = isPartying(world.score) ? 0.11 : 0.06;
  for (let i = 0; i < world.fans.length; i++) {
    const fan = world.fans[i];
    fan.sinceTouch += dt;
    if (ball.sinceKick < 1) lookAt(fan, ball.x, ballScreenY(world.layout, ball));
    stepActor(fan, dt);
    const cheering = isCheering(world.score) || fan.sinceTouch < 1.2;
    fan.cheer = approach(fan.cheer, cheering ? 1 : 0, 5 + (i % 3) * 2, dt);
    fan.bounce = approach(fan.bounce, cheering ? excitement : 0, 6, dt);
    fan.wave = swell(wrap(world.time + i * 4.7, 0, WAVE_EVERY), 0, 2.4, 0.45) * (1 - fan.cheer);
    fan.joy = fan.cheer;
    fan.mouth = Math.max(fan.cheer, fan.wave * 0.7);
    fan.squash = fan.bounce * (0.3 - Math.abs(wave(world.time, 0.9, i * 0.17)));
    fan.lift = fan.cheer * SUNK;
  }
}
