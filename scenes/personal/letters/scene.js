import { wrap } from "../../kit/motion.js";
import { animate, enter, place } from "../../kit/place.js";
import { carrierArt } from "./art/carriers.js";
import { storybookArt } from "./art/storybook.js";
import { thingArt } from "./art/things.js";
import { KNOT, toyArt } from "./art/toys.js";
import { createLesson, stepLesson } from "./counting.js";
import { layoutFor } from "./layout.js";
import { createParade, stepParade } from "./parade.js";

const LEAN = 18;
// From the middle of a character down to its feet.
const FEET = 66;

export function art(size) {
  return {
    ...storybookArt(size, layoutFor(size)),
    ...toyArt(),
    carriers: carrierArt(),
    things: thingArt(),
  };
}

export function create(size, seed, inputs, previous) {
  "worklet";
  // Turning the phone must not send the alphabet back to A.
  return {
    time: previous ? previous.time : 0,
    layout: layoutFor(size),
    parade: createParade(seed),
    lesson: previous ? previous.lesson : createLesson(seed + 9),
  };
}

export function step(world, dt) {
  "worklet";
  stepParade(world, dt);
  stepLesson(world, dt);
}

function drawToy(canvas, toy, face, actor) {
  "worklet";
  place(canvas, toy.body);
  animate(canvas, face, actor, toy.faceX, toy.faceY);
}

function drawLetter(canvas, actor, art) {
  "worklet";
  const { x, y, scale, squash } = actor;
  enter(canvas, x, y + KNOT * scale, scale, scale);
  enter(canvas, 0, 0, 1 + squash, 1 - squash, actor.rotation);
  canvas.translate(0, -KNOT);
  drawToy(canvas, art.letters[actor.letter], art.face, actor);
  canvas.restore();
  animate(canvas, art.carriers[actor.order % art.carriers.length], actor, 0, 0, 0.86);
  canvas.restore();
}

function drawLesson(canvas, { number, count, things }, art) {
  "worklet";
  const { x, y, scale, squash } = number;
  place(canvas, art.shadow, x, y + 4, scale);
  for (let i = 0; i < count; i++) {
    const thing = things[i];
    place(canvas, art.things[count - 1], thing.x, thing.y, thing.scale, thing.rotation);
  }
  enter(canvas, x, y, scale * (1 + squash), scale * (1 - squash), number.rotation);
  canvas.translate(0, -FEET);
  drawToy(canvas, art.numbers[count - 1], art.face, number);
  canvas.restore();
}

export function draw(canvas, world, art) {
  "worklet";
  const { time, width, height, parade } = world;
  const leanX = world.tiltX * LEAN;
  const leanY = world.tiltY * LEAN * 0.4;
  place(canvas, art.sky);
  for (let i = 0; i < 4; i++) {
    const x = wrap(time * (3 + i) + i * width * 0.62, -90, width + 90);
    place(canvas, art.cloud, x + leanX * 0.3, height * (0.1 + i * 0.17), 0.7 + i * 0.12, 0, 0.28);
  }
  place(canvas, art.towers, leanX * 0.5, leanY * 0.5);

  enter(canvas, leanX, leanY);
  place(canvas, art.book);
  drawLesson(canvas, world.lesson, art);
  for (let i = 0; i < parade.length; i++) {
    if (parade[i].alpha > 0) drawLetter(canvas, parade[i], art);
  }
  canvas.restore();
}
