"worklet";
// Keeps the water full of bubbles, however fast they are popped.
import { clamp } from "../../kit/motion.js";
import { between } from "../../kit/random.js";
import { addBubble, gapTo, MAX_BUBBLES } from "./bubbles.js";
import { seatFriend, waitingFriend } from "./friends.js";
import { CARRIER, GIANT, MEDIUM, SMALL } from "./sizes.js";

// Shares of the screen under bubbles. Below the first, more rise from the sea bed; below the
// second there is no time to wait for those, and they swell in open water.
const FULL_COVER = 0.5;
const SPARSE_COVER = 0.26;
const FEWEST_IN_VIEW = 6;
const RISE_GAP = 0.8;
const SWELL_GAP = 0.3;
const SPOTS_TRIED = 8;
const PROCESSION = [CARRIER, SMALL, MEDIUM, SMALL, CARRIER, MEDIUM, SMALL, GIANT, SMALL];

// [along the long side, along the short side, radius], from the middle of the screen.
const OPENING = [
  [0, 0, 98],
  [-226, 80, 84],
  [212, -88, 104],
  [-146, -38, 42],
  [128, 124, 44],
  [-364, 118, 34],
  [-84, 142, 27],
  [58, -146, 30],
  [236, 104, 24],
  [-22, -156, 20],
  [-356, 6, 22],
  [350, 40, 40],
];
// The opening starts this far low, so that it rises through the middle in its first seconds.
const OPENING_DROP = 16;

const isCarrier = (size) => size >= CARRIER[0] && size <= CARRIER[1];

function offerSeat(world, bubble) {
  const friend = waitingFriend(world);
  if (friend >= 0 && isCarrier(bubble.size)) seatFriend(world, friend, bubble);
}

export function addOpeningBubbles(world) {
  const upright = world.height > world.width;
  for (let i = 0; i < OPENING.length; i++) {
    const [along, across, size] = OPENING[i];
    if (Math.abs(along) + size * 0.6 > Math.max(world.width, world.height) / 2) continue;
    const x = world.width / 2 + (upright ? across : along);
    const y = world.height / 2 + (upright ? along : across) + OPENING_DROP;
    const bubble = addBubble(world, clamp(x, size, world.width - size), y, size);
    bubble.radius = size;
    bubble.swollen = bubble.sinceKnock = 1;
    bubble.bornAt = -1;
    offerSeat(world, bubble);
  }
}

function roomAround(world, newcomer, x, y) {
  let room = Infinity;
  for (let i = 0; i < MAX_BUBBLES; i++) {
    const other = world.bubbles[i];
    if (other.alive && other !== newcomer) room = Math.min(room, gapTo(other, x, y));
  }
  return room;
}

/** Moves a bubble to the roomiest of a few spots between two heights, and says if it fits there. */
function findRoom(world, bubble, top, bottom) {
  let most = -Infinity;
  for (let i = 0; i < SPOTS_TRIED; i++) {
    const x = between(world.random, bubble.size, world.width - bubble.size);
    const y = between(world.random, top, bottom);
    const room = Math.min(roomAround(world, bubble, x, y), gapTo(world.lastPop, x, y));
    if (room <= most) continue;
    most = room;
    bubble.x = x;
    bubble.y = y;
  }
  return most > bubble.size;
}

function nextSizes(world) {
  const sizes = PROCESSION[world.supplied % PROCESSION.length];
  return isCarrier(sizes[0]) && waitingFriend(world) < 0 ? MEDIUM : sizes;
}

function addNext(world, inOpenWater) {
  const sizes = nextSizes(world);
  const size = between(world.random, sizes[0], sizes[1]);
  const bubble = addBubble(world, 0, 0, size);
  world.sinceSupply = 0;
  if (inOpenWater) findRoom(world, bubble, world.height * 0.3, world.height - size);
  else bubble.alive = findRoom(world, bubble, world.height + size, world.height + size);
  if (!bubble.alive) return;
  world.supplied++;
  offerSeat(world, bubble);
}

export function stepSupply(world, dt) {
  let alive = 0;
  let inView = 0;
  let biggest = 0;
  let cover = 0;
  let coverInView = 0;
  for (let i = 0; i < MAX_BUBBLES; i++) {
    const bubble = world.bubbles[i];
    if (!bubble.alive) continue;
    alive++;
    if (bubble.y < 0) continue;
    const share = (Math.PI * bubble.size ** 2) / (world.width * world.height);
    cover += share;
    if (bubble.y > world.height) continue;
    inView++;
    biggest = Math.max(biggest, bubble.size);
    coverInView += share;
  }
  world.sinceSupply += dt;
  const sparse = coverInView < SPARSE_COVER && world.sinceSupply > SWELL_GAP;
  const needsBig = biggest < CARRIER[0] && world.sinceSupply > RISE_GAP;
  while (needsBig && nextSizes(world)[0] < CARRIER[0]) world.supplied++;
  if (sparse || needsBig || inView < FEWEST_IN_VIEW) addNext(world, true);
  else if (cover < FULL_COVER && alive < MAX_BUBBLES && world.sinceSupply > RISE_GAP)
    addNext(world, false);
}
