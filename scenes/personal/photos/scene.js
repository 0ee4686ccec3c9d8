import { cat } from "../../art/farm/cat.js";
import { dog } from "../../art/farm/dog.js";
import { duck } from "../../art/farm/duck.js";
import { createActor, stepActor } from "../../kit/actor.js";
import { mix, ramp, swell, wave } from "../../kit/motion.js";
import { burst, createParticles, drawParticles, stepParticles } from "../../kit/particles.js";
import { drawPart, enter, perform, place } from "../../kit/place.js";
import { repeat } from "../../kit/shapes.js";
import { createOnlookers, drawOnlookers, stepOnlookers } from "../onlookers.js";
import { createPin } from "../pins.js";
import { frame, portrait } from "./frames.js";
import { frameCount, openingFor, roomLayout } from "./layout.js";
import { family, hearts, ribbon, room } from "./room.js";

export const TURN_SECONDS = 10;
// At the end of its turn a frame glides off to the left, and the next one follows it in.
const GLIDE_SECONDS = 3;
const PETS = [cat, duck, dog];
const PET_COUNT = PETS.length;
const PET_SPEED = 34;
const HEARTS = {
  looks: [0, 2],
  speed: [50, 110],
  life: [3, 4.5],
  size: [0.5, 0.95],
  gravity: -22,
  drag: 0.7,
  spin: 8,
  aim: [0.6, 0.9],
};

/** `inputs.aspects` has each photo's width over its height. While `inputs.measuring`, no frame shows. */
export function art(size, { aspects = [] }) {
  const layout = roomLayout(size);
  const drawn = openingFor(layout.upright ? 0.92 : 1.1, size);
  return {
    room: room(size, layout),
    family: family(),
    pets: PETS.map((pet) => pet()),
    hearts: hearts(),
    ribbon: ribbon(layout.space.y + 40),
    frames: repeat(frameCount(aspects.length), (i) =>
      aspects.length === 0
        ? frame(i, drawn, portrait(i, drawn))
        : frame(i, openingFor(aspects[i % aspects.length], size)),
    ),
  };
}

export function create(size, seed, inputs, previous) {
  "worklet";
  const layout = roomLayout(size);
  const aspects = inputs.aspects ?? [];
  const album = inputs.measuring ? null : aspects.join();
  const petLane = layout.upright ? size.height - 6 : layout.floor + 28 * layout.scale;
  const opening = previous || aspects.length > 0 ? -GLIDE_SECONDS : 0;
  const pins = [];
  while (pins.length < frameCount(aspects.length))
    pins.push(createPin(layout.space.x, layout.space.y));
  return {
    time: previous ? previous.time : 0,
    layout,
    album,
    shownFor: previous && previous.album === album ? previous.shownFor : opening,
    turn: 0,
    cheeredTurn: -1,
    pinsFor: "photos",
    pins,
    frame: createActor(seed + 7, { wave: 0 }),
    family: createOnlookers(layout.seats, seed),
    pet: createActor(seed + 8, { y: petLane, scale: layout.scale * 0.46, walk: 1, kind: 0 }),
    hearts: createParticles(12, seed),
  };
}

function hang(world, turn, shift) {
  "worklet";
  const pin = world.pins[turn % world.pins.length];
  const swing = wave(world.time, 0.14) * 0.55 + world.tiltX * 0.6;
  pin.x = world.layout.space.x + swing * 12 + shift * (world.width + 30);
  pin.rotation = swing * -3;
  pin.shown = world.album !== null;
}

function stepFrames(world, turn, age, dt) {
  "worklet";
  const { frame, pins } = world;
  const glide = ramp(age, TURN_SECONDS - GLIDE_SECONDS, TURN_SECONDS);
  for (let i = 0; i < pins.length; i++) pins[i].shown = false;
  if (turn >= 0) hang(world, turn, -glide);
  if (glide > 0) hang(world, turn + 1, 1 - glide);
  stepActor(frame, dt);
  frame.wave = swell(age, 2.6, 6.4, 0.7);
  frame.mouth = frame.wave;
  frame.joy = swell(age, 4.8, 6.2, 0.2);
}

/** The pets stroll through one after another, from alternate sides. */
function stepPet(world, dt) {
  "worklet";
  const { pet } = world;
  const strolls = (world.time * PET_SPEED) / (world.width + 140);
  stepActor(pet, dt);
  pet.kind = Math.floor(strolls) % PET_COUNT;
  pet.facing = Math.floor(strolls) % 2 === 0 ? 1 : -1;
  pet.x = mix(-70, world.width + 70, pet.facing === 1 ? strolls % 1 : 1 - (strolls % 1));
}

function sendHearts(world) {
  "worklet";
  for (let i = 0; i < world.family.length; i++) {
    const { x, y, scale } = world.family[i];
    burst(world.hearts, HEARTS, x, y - 90 * scale, 3);
  }
  for (let i = 0; i < world.hearts.items.length; i++) world.hearts.items[i].angle = 0;
}

export function step(world, dt) {
  "worklet";
  world.shownFor += dt;
  const turn = Math.floor(world.shownFor / TURN_SECONDS);
  const age = world.shownFor - turn * TURN_SECONDS;
  world.turn = Math.max(0, turn);
  stepFrames(world, turn, age, dt);
  stepPet(world, dt);
  stepOnlookers(world.family, world.layout.space, age, dt);
  if (age > 1.8 && world.cheeredTurn !== turn) {
    world.cheeredTurn = turn;
    sendHearts(world);
  }
  stepParticles(world.hearts, dt);
}

export function draw(canvas, world, art) {
  "worklet";
  const { layout, pet, pins } = world;
  enter(canvas, world.tiltX * -10, 0);
  place(canvas, art.room);
  if (!layout.upright) perform(canvas, art.pets[pet.kind], pet);
  drawParticles(canvas, world.hearts, art.hearts);
  drawOnlookers(canvas, world.family, art.family);
  if (layout.upright) perform(canvas, art.pets[pet.kind], pet);
  canvas.restore();
  for (let i = 0; i < pins.length; i++) {
    if (!pins[i].shown) continue;
    enter(canvas, pins[i].x, pins[i].y, 1, 1, pins[i].rotation);
    place(canvas, art.ribbon);
    drawPart(canvas, art.frames[i], world.frame);
    canvas.restore();
  }
}
