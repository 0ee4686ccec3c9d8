"worklet";
// Snow or leaves that fall for ever, and blow the way that the phone is tilted.
import { drift, wrap } from "../kit/motion.js";
import { place } from "../kit/place.js";
import { between, createRandom } from "../kit/random.js";

const MARGIN = 40;

export function createFlurry(count, { width, height }, seed) {
  const random = createRandom(seed);
  const pieces = [];
  for (let i = 0; i < count; i++) {
    const x = ((i * 0.618) % 1) * width;
    const y = ((i + between(random, 0, 1)) / count) * height;
    pieces.push({ x, y, size: between(random, 0.75, 1.2), angle: between(random, 0, 360) });
  }
  return pieces;
}

/** `wind` is in units a second, to the right. */
export function stepFlurry(pieces, world, wind, dt) {
  for (let i = 0; i < pieces.length; i++) {
    const piece = pieces[i];
    const across = drift(world.time * 0.7, i) * 16 + world.tiltX * 46 + wind;
    piece.x = wrap(piece.x + across * piece.size * dt, -MARGIN, world.width + MARGIN);
    piece.y = wrap(piece.y + 26 * piece.size * dt, -MARGIN, world.height + MARGIN);
    piece.angle = wrap(piece.angle + across * 2 * dt, 0, 360);
  }
}

export function drawFlurry(canvas, pieces, parts) {
  for (let i = 0; i < pieces.length; i++) {
    const piece = pieces[i];
    place(canvas, parts[i % parts.length], piece.x, piece.y, piece.size, piece.angle);
  }
}
