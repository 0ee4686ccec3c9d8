"worklet";
import { ramp, TAU } from "./motion.js";
import { stretch } from "./place.js";
import { between, createRandom, pick } from "./random.js";

/** A fixed pool. When it is full, the oldest particle gives way. */
export function createParticles(capacity, seed) {
  const items = [];
  for (let i = 0; i < capacity; i++) {
    const flight = { x: 0, y: 0, vx: 0, vy: 0, angle: 0, spin: 0 };
    items.push(Object.assign(flight, { age: 0, life: 0, size: 1, look: 0, style: null }));
  }
  return { items, next: 0, random: createRandom(seed) };
}

/**
 * Throws `count` particles out from a circle of `radius`. A style is a constant with:
 *   looks: [first, count]   which of the parts handed to drawParticles to use
 *   speed, life, size       [least, most]
 *   gravity, drag, spin     optional; without spin a particle points along its first direction
 *   flutter                 optional; how many times a second it turns over, like paper
 *   aim: [from, to]         optional; in turns clockwise from the right, all round by default
 */
export function burst(pool, style, x, y, count, radius = 0) {
  const random = pool.random;
  const from = style.aim ? style.aim[0] : between(random, 0, 1);
  const span = style.aim ? style.aim[1] - from : 1;
  for (let i = 0; i < count; i++) {
    const item = pool.items[pool.next];
    pool.next = (pool.next + 1) % pool.items.length;
    const turn = from + (span * (i + between(random, 0.15, 0.85))) / count;
    const speed = between(random, style.speed[0], style.speed[1]);
    item.x = x + Math.cos(turn * TAU) * radius;
    item.y = y + Math.sin(turn * TAU) * radius;
    item.vx = Math.cos(turn * TAU) * speed;
    item.vy = Math.sin(turn * TAU) * speed;
    item.angle = turn * 360;
    item.spin = style.spin ? between(random, -style.spin, style.spin) : 0;
    item.age = 0;
    item.life = between(random, style.life[0], style.life[1]);
    item.size = between(random, style.size[0], style.size[1]);
    item.look = style.looks[0] + pick(random, style.looks[1]);
    item.style = style;
  }
}

export function stepParticles(pool, dt) {
  for (let i = 0; i < pool.items.length; i++) {
    const item = pool.items[i];
    if (item.age >= item.life) continue;
    const kept = 1 / (1 + (item.style.drag || 0) * dt);
    item.age += dt;
    item.vx *= kept;
    item.vy = (item.vy + (item.style.gravity || 0) * dt) * kept;
    item.x += item.vx * dt;
    item.y += item.vy * dt;
    item.angle += item.spin * dt;
  }
}

/** `parts` is an array of parts without joints. */
export function drawParticles(canvas, pool, parts) {
  for (let i = 0; i < pool.items.length; i++) {
    const item = pool.items[i];
    if (item.age >= item.life) continue;
    const left = 1 - ramp(item.age, item.life * 0.55, item.life);
    const size = item.size * (0.5 + 0.5 * left);
    const turned = item.style.flutter ? Math.cos(item.age * item.style.flutter * TAU + i) : 1;
    stretch(canvas, parts[item.look], item.x, item.y, size, size * turned, item.angle, left);
  }
}
