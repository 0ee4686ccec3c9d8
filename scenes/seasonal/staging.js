"worklet";
// How the seasonal scenes fit a screen, lean with it, and stand their characters on the ground.
import { createActor } from "../kit/actor.js";
import { arc, progress, swell, wobble } from "../kit/motion.js";
import { enter, perform, place } from "../kit/place.js";

/** How far the nearest layer slides at full tilt. */
const LEAN = 18;

const DRAWN_FOR = { tall: [390, 844], upright: [390, 540], tablet: [540, 390], wide: [844, 390] };
const LONG_SCREEN = 670;

/**
 * Picks the composition nearest to the screen's shape and spreads it to fit. Each of its entries
 * is [x, y, scale], and comes back as { x, y, scale }.
 */
export function compose(compositions, { width, height }) {
  const long = Math.max(width, height) > LONG_SCREEN;
  const shape = height > width ? (long ? "tall" : "upright") : long ? "wide" : "tablet";
  const across = width / DRAWN_FOR[shape][0];
  const down = height / DRAWN_FOR[shape][1];
  const sites = {};
  for (const [name, [x, y, scale]] of Object.entries(compositions[shape])) {
    sites[name] = { x: x * across, y: y * down, scale: scale * Math.min(across, down) };
  }
  return sites;
}

export function actorAt(site, seed, extras) {
  return Object.assign(createActor(seed, extras), site);
}

/** Slides a layer with the tilt: `depth` is 0 far away and 1 nearest. Balance it with `restore`. */
export function enterLayer(canvas, world, depth) {
  enter(canvas, world.tiltX * LEAN * depth, world.tiltY * LEAN * depth * 0.5);
}

export function performOnGround(canvas, part, actor, shadow) {
  place(canvas, shadow, actor.x, actor.y, actor.scale, 0, 1 / (1 + actor.lift / 40));
  perform(canvas, part, actor);
}

/** A jump that leaves the ground when `age` is 0: it crouches before, and settles after. */
export function hop(actor, age, seconds, height) {
  actor.lift = arc(age, 0, seconds) * height * actor.scale;
  actor.squash =
    0.1 * swell(age, -0.6, 0.1, 0.3) -
    0.05 * Math.sin(progress(age, 0, seconds) * Math.PI) +
    0.14 * wobble(age - seconds, 1.4, 3.5);
}
