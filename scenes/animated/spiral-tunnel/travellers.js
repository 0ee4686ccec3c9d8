"worklet";
// Things on their way out of the tunnel. `progress` runs from 0, at the far end, to 1, past the edge
// of the screen.
import { createActor, stepActor } from "../../kit/actor.js";
import { mix, ramp, swell, TAU, wave } from "../../kit/motion.js";
import { perform, place } from "../../kit/place.js";

const FRIENDS_AT_ONCE = 3;
const FRIEND_SECONDS = 24;
const TRINKETS = 12;
const TRINKET_SECONDS = 16;
// Each sets off this far round from the one before, so that no two follow the same line.
const GOLDEN_TURN = 0.382;

export function createTravellers(seed) {
  const friends = [];
  for (let i = 0; i < FRIENDS_AT_ONCE; i++) {
    const progress = 0.7 - i / FRIENDS_AT_ONCE;
    friends.push(createActor(seed + i, { serial: i, progress, act: 0 }));
  }
  const trinkets = [];
  for (let i = 0; i < TRINKETS; i++) {
    trinkets.push({ progress: i / TRINKETS, x: 0, y: 0, scale: 0, rotation: 0 });
  }
  return { friends, trinkets, nearest: 0 };
}

// Friends leave by alternate ends of the screen's long side, where there is room to grow large.
function positionFriend(friend, world) {
  const { progress, serial } = friend;
  const upright = world.height > world.width;
  const half = Math.max(world.width, world.height) / 2;
  const outward =
    (half * 0.85 - 45) * progress * ramp(progress, -0.2, 0.3) +
    (half * 0.15 + 295) * ramp(progress, 0.72, 1.04);
  const along = (serial % 2 === 0 ? outward : -outward) + 7 * wave(friend.time, 0.2);
  const aside =
    70 * ramp(progress, 0, 0.4) * wave(progress, 0.6, serial * GOLDEN_TURN) +
    12 * wave(friend.time, 0.09);
  const near = ramp(progress, 0, 0.7);
  friend.x = mix(world.farX, world.width / 2 - world.tiltX * 30, near) + (upright ? aside : along);
  friend.y = mix(world.farY, world.height / 2 - world.tiltY * 30, near) + (upright ? along : aside);
  friend.scale = Math.pow(progress, 0.85) * (1.2 + half / 520);
  friend.rotation = 9 * wave(friend.time, 0.13);
  friend.act = swell(friend.time % 9, 0, 2.6, 0.6);
  friend.joy = friend.mouth = friend.act;
  friend.squash = 0.04 * friend.act * wave(friend.time, 1);
}

function positionTrinket(trinket, index, world) {
  const radius = 22 * Math.exp(trinket.progress * 3.4);
  const angle = (index * GOLDEN_TURN + world.time * 0.015) * TAU;
  trinket.x = world.farX + (Math.cos(angle) + world.bendX) * radius;
  trinket.y = world.farY + (Math.sin(angle) + world.bendY) * radius;
  trinket.scale = (0.15 + radius / 260) * swell(trinket.progress, 0, 1, 0.08);
  trinket.rotation = 30 * wave(world.time, 0.1, index * GOLDEN_TURN);
}

/** `advance` is the seconds by which they come closer, which is none while the scene is calm. */
export function stepTravellers(travellers, world, dt, advance) {
  for (let i = 0; i < FRIENDS_AT_ONCE; i++) {
    const friend = travellers.friends[i];
    friend.progress += advance / FRIEND_SECONDS;
    if (friend.progress >= 1) {
      friend.progress -= 1;
      friend.serial += FRIENDS_AT_ONCE;
      travellers.nearest = (i + 1) % FRIENDS_AT_ONCE;
    }
    stepActor(friend, dt);
    positionFriend(friend, world);
  }
  for (let i = 0; i < TRINKETS; i++) {
    const trinket = travellers.trinkets[i];
    trinket.progress = (trinket.progress + advance / TRINKET_SECONDS) % 1;
    positionTrinket(trinket, i, world);
  }
}

export function drawTravellers(canvas, travellers, art) {
  for (let i = 0; i < TRINKETS; i++) {
    const { x, y, scale, rotation } = travellers.trinkets[i];
    place(canvas, art.trinkets[i % art.trinkets.length], x, y, scale, rotation);
  }
  for (let behind = FRIENDS_AT_ONCE - 1; behind >= 0; behind--) {
    const friend = travellers.friends[(travellers.nearest + behind) % FRIENDS_AT_ONCE];
    place(
      canvas,
      art.shadow,
      friend.x,
      friend.y,
      friend.scale,
      0,
      ramp(friend.progress, 0.45, 0.8),
    );
    perform(canvas, art.friends[friend.serial % art.friends.length], friend);
  }
}
