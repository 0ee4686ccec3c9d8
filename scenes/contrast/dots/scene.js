import { createActor } from "../../kit/actor.js";
import { animate, perform } from "../../kit/place.js";
import { posed } from "../../kit/world.js";
import { BLACK } from "../palette.js";
import { createRound, printPen, stepRound } from "../pattern.js";
import { press } from "../press.js";
import { head, segments } from "./caterpillar.js";
import { SEGMENTS, stepCaterpillar } from "./crawling.js";
import { arrangeDots, createDots, traceDots } from "./field.js";
import { FORMATIONS } from "./formations.js";

export function art(size) {
  return { press: press(size, BLACK), head: head(), segments: segments() };
}

export function step(world, dt) {
  "worklet";
  stepRound(world.round, world.time, FORMATIONS.length);
  stepCaterpillar(world, dt);
  arrangeDots(world);
}

export function create(size, seed) {
  "worklet";
  const own = {
    round: createRound(),
    dots: createDots(),
    head: createActor(seed, { scale: 1.15, smile: 0 }),
    segments: [],
    crawled: 2,
  };
  for (let i = 0; i < SEGMENTS; i++) own.segments.push({ x: 0, y: 0, time: 0 });
  return posed(own, size, step);
}

export function draw(canvas, world, art) {
  "worklet";
  traceDots(art.press.pen, world);
  printPen(canvas, art.press);
  for (let i = SEGMENTS - 1; i >= 0; i--) {
    const piece = world.segments[i];
    animate(canvas, art.segments[i % 2], piece, piece.x, piece.y, 1.22 - i * i * 0.024);
  }
  perform(canvas, art.head, world.head);
}
