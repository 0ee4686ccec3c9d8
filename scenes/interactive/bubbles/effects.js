"worklet";
// What is seen when something happens: rings, spray and fizz.
import { createParticles, stepParticles } from "../../kit/particles.js";

export const RING_SECONDS = 0.5;
const MAX_RINGS = 10;
const MAX_SPRAY = 40;
const MAX_FIZZ = 28;

export const DROPLETS = {
  looks: [0, 4],
  speed: [90, 210],
  life: [0.55, 0.9],
  size: [0.7, 1.3],
  gravity: 110,
  drag: 3,
};
export const FIZZ = {
  looks: [4, 2],
  speed: [8, 36],
  life: [0.9, 1.5],
  size: [0.6, 1.4],
  gravity: -70,
  drag: 1.5,
};
export const HEARTS = {
  looks: [6, 1],
  speed: [60, 90],
  life: [1.1, 1.5],
  size: [0.75, 1.05],
  gravity: -30,
  drag: 1.6,
  aim: [0.58, 0.92],
};

export function createEffects(seed) {
  const rings = [];
  for (let i = 0; i < MAX_RINGS; i++) rings.push({ x: 0, y: 0, radius: 0, age: RING_SECONDS });
  return {
    rings,
    nextRing: 0,
    spray: createParticles(MAX_SPRAY, seed + 1),
    fizz: createParticles(MAX_FIZZ, seed + 2),
  };
}

export function addRing(effects, x, y, radius) {
  const ring = effects.rings[effects.nextRing];
  effects.nextRing = (effects.nextRing + 1) % MAX_RINGS;
  ring.x = x;
  ring.y = y;
  ring.radius = radius;
  ring.age = 0;
}

export function stepEffects(effects, dt) {
  for (let i = 0; i < MAX_RINGS; i++) effects.rings[i].age += dt;
  stepParticles(effects.spray, dt);
  stepParticles(effects.fizz, dt);
}
