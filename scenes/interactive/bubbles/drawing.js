"worklet";
import { ramp, wave, wobble, wrap } from "../../kit/motion.js";
import { animate, drawPart, enter, perform, place } from "../../kit/place.js";
import { NOBODY } from "./bubbles.js";
import { RING_SECONDS } from "./effects.js";
import { FREE } from "./friends.js";
import {
  DRAWN_RADII,
  GIANT,
  RAY_SWAY,
  RAY_TILT,
  RING_RADIUS,
  SUN_ACROSS,
  SUN_HEIGHT,
} from "./sizes.js";

const WHALE_SPEED = 9;
const SHOAL_SPEED = 17;
const OFFSTAGE = 140;
const FILM_DEGREES_A_SECOND = 16;

export function drawBackdrop(canvas, world, art) {
  const { width, height, time, tiltX } = world;
  const whaleX = wrap(width * 0.25 + time * WHALE_SPEED, -OFFSTAGE, width + OFFSTAGE);
  const shoalX = wrap(width * 0.84 - time * SHOAL_SPEED, -OFFSTAGE, width + OFFSTAGE);
  enter(canvas, width * SUN_ACROSS, -SUN_HEIGHT);
  canvas.lean(tiltX * RAY_TILT - wave(time, 0.06) * RAY_SWAY);
  drawPart(canvas, art.water, world);
  canvas.restore();
  animate(
    canvas,
    art.whale,
    world,
    whaleX - tiltX * 4,
    18 + height * 0.16 + wave(time, 0.07) * 6,
    0.76,
  );
  place(canvas, art.farReef, tiltX * -6, height);
  enter(canvas, shoalX - tiltX * 8, height * 0.6 - 70 + wave(time, 0.09) * 16, -1, 1);
  drawPart(canvas, art.shoal, world);
  canvas.restore();
  animate(canvas, art.kelp, world, tiltX * -11, height);
  animate(canvas, art.seaBed, world, tiltX * -18, height);
  animate(canvas, art.surface, world);
}

export function drawBubbles(canvas, world, art) {
  for (let i = 0; i < world.bubbles.length; i++) {
    const bubble = world.bubbles[i];
    if (!bubble.alive || bubble.y - bubble.radius > world.height) continue;
    let drawing = 0;
    while (DRAWN_RADII[drawing] < bubble.size) drawing++;
    const { films, shines } = art.bubbles[drawing];
    const scale = bubble.radius / DRAWN_RADII[drawing];
    const squash =
      wave(world.time, 0.75 - bubble.size / 300, bubble.phase) * 0.025 +
      wobble(bubble.sinceKnock, 2.4, 4.5) * 0.09;
    const turn = (bubble.tint % 2 === 0 ? 1 : -1) * world.time * FILM_DEGREES_A_SECOND;

    enter(canvas, bubble.x, bubble.y, scale * (1 + squash), scale * (1 - squash));
    place(canvas, films[bubble.tint], 0, 0, 1, turn + bubble.phase * 36);
    if (bubble.size >= GIANT[0])
      place(canvas, art.brood, 0, 0, 1, wave(world.time, 0.1, bubble.phase) * 35);
    canvas.restore();
    if (bubble.rider !== NOBODY)
      perform(canvas, art.friends[bubble.rider], world.friends[bubble.rider]);
    enter(canvas, bubble.x, bubble.y, scale * (1 + squash), scale * (1 - squash));
    drawPart(canvas, shines[0], world);
    drawPart(canvas, shines[1], world);
    canvas.restore();
  }
}

export function drawRings(canvas, rings, part) {
  for (let i = 0; i < rings.length; i++) {
    const ring = rings[i];
    if (ring.age >= RING_SECONDS) continue;
    const left = 1 - ring.age / RING_SECONDS;
    const radius = ring.radius + (1 - left * left) * (24 + ring.radius * 0.25);
    place(canvas, part, ring.x, ring.y, radius / RING_RADIUS, 0, ramp(left, 0, 1));
  }
}

export function drawFreeFriends(canvas, friends, parts) {
  for (let i = 0; i < friends.length; i++) {
    if (friends[i].state === FREE) perform(canvas, parts[i], friends[i]);
  }
}
