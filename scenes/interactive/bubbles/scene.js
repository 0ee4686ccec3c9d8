import { SEA_FRIENDS } from "../../art/sea/friends.js";
import { drawParticles } from "../../kit/particles.js";
import { createRandom } from "../../kit/random.js";
import { MAX_CONTACTS } from "../../stage/contacts.js";
import { backdropArt } from "./backdrop.js";
import { bubbleArt } from "./bubbleArt.js";
import { createBubbles, stepBubbles } from "./bubbles.js";
import { drawBackdrop, drawBubbles, drawFreeFriends, drawRings } from "./drawing.js";
import { createEffects, stepEffects } from "./effects.js";
import { createFriends, stepFriends } from "./friends.js";
import { playAlone } from "./selfPlay.js";
import { addOpeningBubbles, stepSupply } from "./supply.js";
import { answerTouches } from "./touch.js";

export function art(size) {
  return { ...backdropArt(size), ...bubbleArt(), friends: SEA_FRIENDS.map((friend) => friend()) };
}

export function create(size, seed) {
  "worklet";
  const world = {
    width: size.width,
    height: size.height,
    random: createRandom(seed),
    realTime: 0,
    heardAt: { pop: -1, blow: -1, trail: -1, split: -1, friend: -1 },
    bubbles: createBubbles(),
    friends: createFriends(seed),
    effects: createEffects(seed),
    dragged: new Array(MAX_CONTACTS).fill(0),
    lastPop: { x: 0, y: 0, size: 0 },
    nextFriend: 0,
    supplied: 0,
    sinceSupply: 0,
    selfPopIn: 0,
  };
  addOpeningBubbles(world);
  return world;
}

export function step(world, dt, input, emit) {
  "worklet";
  world.realTime += input.realDt;
  answerTouches(world, input, emit);
  playAlone(world, dt, input, emit);
  stepBubbles(world, dt);
  stepFriends(world, dt, emit);
  stepSupply(world, input.realDt);
  stepEffects(world.effects, dt);
}

export function draw(canvas, world, art) {
  "worklet";
  drawBackdrop(canvas, world, art);
  drawBubbles(canvas, world, art);
  drawRings(canvas, world.effects.rings, art.ring);
  drawParticles(canvas, world.effects.fizz, art.particles);
  drawFreeFriends(canvas, world.friends, art.friends);
  drawParticles(canvas, world.effects.spray, art.particles);
}
