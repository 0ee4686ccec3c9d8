"worklet";
import { createActor } from "../kit/actor.js";

function shapeOf({ width, height }) {
  if (height > width) return height > 660 ? "tall" : "upright";
  return width > 660 ? "wide" : "tablet";
}

/**
 * Where things stand on this screen. `compositions` has a tall, an upright, a wide and a tablet
 * table of [x, y, scale, reach], with x, y and reach as shares of the screen.
 */
export function spotsFor(size, compositions) {
  const table = compositions[shapeOf(size)];
  const spots = {};
  Object.keys(table).forEach((name) => {
    const [x, y, scale = 1, reach = 0] = table[name];
    spots[name] = { x: x * size.width, y: y * size.height, scale, reach: reach * size.width };
  });
  return spots;
}

/** An actor for each of `names`, standing on the spot of that name, which it keeps as `home`. */
export function createCast(names, spots, seed) {
  const cast = {};
  names.forEach((name, index) => {
    const home = spots[name];
    cast[name] = createActor(seed * 31 + index, { home, x: home.x, y: home.y, scale: home.scale });
  });
  return cast;
}
