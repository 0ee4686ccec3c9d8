"worklet";
// The friends who ride in bubbles, cheer when they are let out, and swim away.
import { FRIEND_COUNT, FRIEND_RADIUS } from "../../art/sea/friends.js";
import { createActor, stepActor } from "../../kit/actor.js";
import { approach, clamp, ramp, swell, wave, wobble } from "../../kit/motion.js";
import { burst } from "../../kit/particles.js";
import { chance } from "../../kit/random.js";
import { claimSound } from "../soundGaps.js";
import { FIZZ, HEARTS } from "./effects.js";

export const AWAY = 0;
export const RIDING = 1;
export const FREE = 2;

const MOST_AT_ONCE = 4;
const SHARE_OF_BUBBLE = 0.8;
const FREE_SCALE = 1.08;
const CHEER_AT = 0.25;
const CHEER_GAP = 0.6;
const DANCE_SECONDS = 1.4;
const SWIM_SPEED = 170;
const HEADROOM = 50;
const WAKE_GAP = 0.18;

export function createFriends(seed) {
  const friends = [];
  for (let i = 0; i < FRIEND_COUNT; i++) {
    const extras = { state: AWAY, seat: 0, swim: 0, freeFor: 0, heading: 1, twirls: false };
    friends.push(createActor(seed * 31 + i, extras));
  }
  return friends;
}

/** The next friend in turn who is away, or -1 if enough are about already. */
export function waitingFriend(world) {
  let next = -1;
  let about = 0;
  for (let i = 0; i < FRIEND_COUNT; i++) {
    const index = (world.nextFriend + i) % FRIEND_COUNT;
    if (world.friends[index].state !== AWAY) about++;
    else if (next < 0) next = index;
  }
  return about < MOST_AT_ONCE ? next : -1;
}

function ride(friend, bubble) {
  friend.x = bubble.x;
  friend.y = bubble.y + wave(friend.time, 0.35) * 3;
  friend.scale = (bubble.radius * SHARE_OF_BUBBLE) / FRIEND_RADIUS;
  friend.rotation = wave(friend.time, 0.2) * 7;
  friend.squash = wobble(bubble.sinceKnock, 2, 4) * 0.05;
}

export function seatFriend(world, index, bubble) {
  const friend = world.friends[index];
  world.nextFriend = index + 1;
  bubble.rider = index;
  friend.state = RIDING;
  friend.seat = world.bubbles.indexOf(bubble);
  friend.joy = friend.mouth = friend.swim = 0;
  friend.facing = friend.heading = bubble.x > world.width / 2 ? -1 : 1;
  ride(friend, bubble);
}

export function freeFriend(world, friend) {
  friend.state = FREE;
  friend.freeFor = 0;
  friend.twirls = !world.calm && chance(world.random) < 0.5;
}

function danceAndLeave(friend, dt) {
  const { freeFor, heading } = friend;
  const leaving = ramp(freeFor, DANCE_SECONDS, DANCE_SECONDS + 0.7);
  const windUp = swell(freeFor, DANCE_SECONDS - 0.3, DANCE_SECONDS + 0.2, 0.25);
  const bob = wave(freeFor, 0.8) * leaving;
  const flourish = friend.twirls ? ramp(freeFor, 0.2, 1.1) * -360 : wobble(freeFor, 2, 1.8) * 24;
  friend.x += heading * (leaving * SWIM_SPEED - windUp * 50) * dt;
  friend.y += (bob * 50 - wobble(freeFor, 1, 2) * 110) * dt;
  friend.rotation = wave(friend.time, 0.2) * 7 + heading * (flourish + bob * 10 + leaving * 6);
  friend.scale = approach(friend.scale, FREE_SCALE, 6, dt);
  friend.squash = wobble(freeFor, 2.4, 4) * 0.2 - windUp * 0.08;
  friend.swim = ramp(freeFor, 0, 0.3);
  friend.joy = swell(freeFor, 0.1, DANCE_SECONDS + 0.4, 0.1);
  friend.mouth = ramp(freeFor, 0, 0.15);
}

function stepFree(world, friend, dt, emit) {
  const before = friend.freeFor;
  const reach = FRIEND_RADIUS * friend.scale;
  friend.freeFor += dt;
  danceAndLeave(friend, dt);
  // One let out at an edge comes into full view to dance.
  friend.y = approach(friend.y, clamp(friend.y, reach + HEADROOM, world.height - reach), 3, dt);
  if (before < DANCE_SECONDS) {
    friend.x = approach(friend.x, clamp(friend.x, reach, world.width - reach), 3, dt);
  }
  if (before < CHEER_AT && friend.freeFor >= CHEER_AT) {
    burst(world.effects.spray, HEARTS, friend.x, friend.y, 3, reach);
    if (claimSound(world, "friend", CHEER_GAP)) emit("friend", false);
  }
  if (before > DANCE_SECONDS && friend.freeFor % WAKE_GAP < before % WAKE_GAP) {
    burst(world.effects.fizz, FIZZ, friend.x - friend.heading * reach * 0.9, friend.y, 1, 10);
  }
  if (Math.abs(friend.x - world.width / 2) > world.width / 2 + reach * 1.2) friend.state = AWAY;
}

export function stepFriends(world, dt, emit) {
  for (let i = 0; i < FRIEND_COUNT; i++) {
    const friend = world.friends[i];
    if (friend.state === AWAY) continue;
    const bubble = world.bubbles[friend.seat];
    stepActor(friend, dt);
    if (friend.state === FREE) stepFree(world, friend, dt, emit);
    else if (bubble.alive && bubble.rider === i) ride(friend, bubble);
    else friend.state = AWAY;
  }
}
