"worklet";
// A number pops up from the book, and that many things fly out one by one, hop in turn, and go back.
import { createActor, lookAt, stepActor } from "../../kit/actor.js";
import { mix, overshoot, ramp, swell, wave, wobble } from "../../kit/motion.js";

const HIGHEST = 10;
const BEAT = 0.7;
const SPACING = 56;
const FIRST_THING_AT = 1;
const CLOSING_SECONDS = 1.8;

const lessonSeconds = (count) => 9 + count * BEAT * 2;

export function createLesson(seed) {
  const things = [];
  for (let i = 0; i < HIGHEST; i++) things.push({ x: 0, y: 0, scale: 0, rotation: 0 });
  // It opens part-way through, so that the first frame has its number already standing.
  return { count: 1, age: 2.4, number: createActor(seed), things };
}

/** Up to five stand in one arch, and more in two. The fewer there are, the larger. */
function stepThing({ lesson, layout, time }, index, left) {
  const { count, age } = lesson;
  const { tray, book } = layout;
  const upper = count > 5 ? Math.ceil(count / 2) : count;
  const inRow = index < upper ? upper : count - upper;
  const across = (index < upper ? index : index - upper) - (inRow - 1) / 2;
  const row = count > 5 ? (index < upper ? -0.5 : 0.5) : 0;
  const size = tray.scale * (count > 4 ? 1 : 2.2 - count * 0.24);
  const x = tray.x + across * SPACING * size;
  const y = tray.y + (row * 52 + across * across * 2) * size;

  const since = age - FIRST_THING_AT - index * BEAT;
  const out = ramp(since, 0, 1.3) * left;
  const hopped = swell(since - count * BEAT - 2, 0, 0.9, 0.45);
  const thing = lesson.things[index];
  thing.x = mix(book.x, x, out);
  thing.y =
    mix(book.y, y, out) -
    Math.sin(out * Math.PI) * 30 -
    hopped * 13 +
    wave(time, 0.25, index * 0.15) * 2;
  thing.scale = size * out * (1 + hopped * 0.16);
  thing.rotation = wave(time, 0.2, index * 0.2) * 7;
}

export function stepLesson(world, dt) {
  const { lesson, layout } = world;
  lesson.age += dt;
  if (lesson.age >= lessonSeconds(lesson.count)) {
    lesson.age = 0;
    lesson.count = (lesson.count % HIGHEST) + 1;
  }
  const { number, age, count } = lesson;
  const closing = age - lessonSeconds(count) + CLOSING_SECONDS;
  const cheering = swell(closing, -2.2, -0.2, 0.4);

  stepActor(number, dt);
  if (age < 2 + count * BEAT) lookAt(number, layout.tray.x, layout.tray.y);
  number.scale =
    layout.number.scale * overshoot(ramp(age, 0, 1.2)) * (1 - ramp(closing, 1, CLOSING_SECONDS));
  number.x = layout.number.x - (count === HIGHEST ? (layout.book.x - layout.number.x) * 0.2 : 0);
  number.y = layout.number.y;
  number.squash = number.breath * 0.015 + wobble(age - 1, 1.2, 3) * 0.08;
  number.rotation = cheering * wave(age, 0.8) * 7;
  number.mouth = number.joy = cheering;
  for (let i = 0; i < count; i++) stepThing(world, i, 1 - ramp(closing, 0, 1.3));
}
