"worklet";
// The bird moves like a draughtsman: corner to corner, and only ever on the white squares.
import { lookAt, stepActor } from "../../kit/actor.js";
import { clamp, mix, ramp, swell, wobble } from "../../kit/motion.js";
import { chance } from "../../kit/random.js";
import { locate } from "./board.js";

const HOP_SECONDS = 5;
const TAKE_OFF = 1.7;
const LANDING = 4.2;
const MARGIN = 66;

function chooseSquare(world) {
  const { hop, spot, width, height } = world;
  const { fromU, fromV } = hop;
  hop.fromU = hop.toU;
  hop.fromV = hop.toV;
  let best = -Infinity;
  for (let corner = 0; corner < 4; corner++) {
    const u = hop.fromU + (corner % 2) * 2 - 1;
    const v = hop.fromV + (corner >> 1) * 2 - 1;
    locate(spot, world, u, v);
    const room = Math.min(spot.x, width - spot.x, spot.y, height - spot.y, MARGIN);
    const retreat = u === fromU && v === fromV ? 12 : 0;
    const appeal = room - retreat + chance(world.bird.random) * 16 - Math.hypot(u, v) * 4;
    if (appeal <= best) continue;
    best = appeal;
    hop.toU = u;
    hop.toV = v;
  }
}

function perchOn(point, world, u, v) {
  locate(point, world, u, v);
  point.x = clamp(point.x, MARGIN, world.width - MARGIN);
  point.y = clamp(point.y, MARGIN + 28, world.height - MARGIN - 8);
}

export function stepBird(world, dt) {
  const { bird, hop, spot } = world;
  hop.age += dt;
  if (hop.age >= HOP_SECONDS) {
    hop.age -= HOP_SECONDS;
    chooseSquare(world);
  }

  const flown = ramp(hop.age, TAKE_OFF, LANDING);
  perchOn(bird, world, hop.fromU, hop.fromV);
  perchOn(spot, world, hop.toU, hop.toV);
  if (hop.age > 1 && flown < 0.5) lookAt(bird, spot.x, spot.y);
  stepActor(bird, dt);
  bird.flying = swell(hop.age, TAKE_OFF - 0.1, LANDING + 0.1, 0.6);
  bird.rotation = bird.flying * clamp((spot.x - bird.x) / 10, -14, 14);
  bird.x = mix(bird.x, spot.x, flown);
  bird.y = mix(bird.y, spot.y, flown);
  bird.lift = bird.flying * 16;
  const crouch = swell(hop.age, TAKE_OFF - 0.6, TAKE_OFF + 0.2, 0.4);
  bird.squash = crouch * 0.12 + wobble(hop.age - LANDING, 1.25, 3) * 0.16 + bird.breath * 0.015;
  bird.mouth = swell(hop.age, 0, 1.1, 0.35);
  bird.joy = hop.fromU % 2 === 0 ? 0 : bird.mouth;
}
