"worklet";
// Who is on the farm. Four spots are filled, and only one changes hands at a time.
import { createActor } from "../../kit/actor.js";
import { approach, clamp } from "../../kit/motion.js";
import { pick } from "../../kit/random.js";
import { paceOf } from "./pose.js";

export const OPENING_CAST = ["cow", "sheep", "duck", "pig"];
export const OPENING_QUEUE = ["dog", "horse", "frog", "cat", "rooster", "owl"];

const LONG_AGO = 100;
const OFFSTAGE = 135;
const SECONDS_BETWEEN_TURNS = 6;
const PLAYMATE_SECONDS = 4;
const PATIENCE_SECONDS = 12;
const TURN_RATE = 6;
const BRAKING_DISTANCE = 36;
const SLOWEST_WALK = 0.3;

export function createAnimal(kind, spot, width, seed) {
  const inward = spot.x < width / 2 ? 1 : -1;
  return createActor(seed, {
    kind,
    x: spot.x,
    y: spot.y,
    scale: spot.scale,
    facing: inward,
    turn: inward,
    inward,
    homeX: spot.x,
    wingsX: (inward > 0 ? 0 : width) - inward * OFFSTAGE * spot.scale,
    doing: "staying",
    walk: 0,
    act: 0,
    air: 0,
    take: 0,
    owesTrick: false,
    callAge: LONG_AGO,
    trickAge: LONG_AGO,
    patAge: LONG_AGO,
    bubble: { open: 0, x: 0, y: 0, scale: 1, tail: 0 },
  });
}

/** Sends the animals off in rotation. One that the baby is playing with stays a while longer. */
export function takeTurns(world, dt) {
  for (let i = 0; i < world.animals.length; i++) if (world.animals[i].doing !== "staying") return;
  world.settledFor += dt;
  const overdue = world.settledFor - SECONDS_BETWEEN_TURNS;
  const animal = world.animals[world.nextToLeave];
  const busy = animal.patAge < PLAYMATE_SECONDS || animal.bubble.open > 0 || animal.act > 0;
  if (overdue < (busy ? PATIENCE_SECONDS : 0)) return;
  animal.doing = "leaving";
  world.settledFor = 0;
  world.nextToLeave = (world.nextToLeave + 1) % world.animals.length;
}

function changeOver(world, animal) {
  const next = world.queue.shift();
  // Now and then, but never twice running, one rejoins last but one. That varies the company
  // without keeping anyone waiting long.
  world.placesJumped = world.placesJumped > 0 ? 0 : pick(world.random, 2);
  world.queue.splice(world.queue.length - world.placesJumped, 0, animal.kind);
  animal.kind = next;
  animal.doing = "arriving";
  animal.turn = animal.inward;
  animal.owesTrick = false;
  animal.callAge = animal.trickAge = animal.patAge = LONG_AGO;
}

export function travel(world, animal, dt) {
  if (animal.doing === "staying") {
    animal.walk = approach(animal.walk, 0, 7, dt);
    return;
  }
  const leaving = animal.doing === "leaving";
  const heading = leaving ? -animal.inward : animal.inward;
  animal.turn = clamp(animal.turn + heading * TURN_RATE * dt, -1, 1);
  if (animal.turn !== heading) return;

  const left = ((leaving ? animal.wingsX : animal.homeX) - animal.x) * heading;
  const effort = leaving ? 1 : clamp(left / BRAKING_DISTANCE, SLOWEST_WALK, 1);
  animal.walk = approach(animal.walk, effort, 6, dt);
  const stride = paceOf(animal) * dt;
  animal.x += heading * Math.min(left, stride);
  if (stride < left) return;
  if (!leaving) animal.doing = "staying";
  else if (animal.bubble.open === 0) changeOver(world, animal);
}
