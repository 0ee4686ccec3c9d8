"worklet";
// Seeded randomness whose state is plain data, so that a world can hold it.

export function createRandom(seed) {
  return { state: seed | 0 };
}

/** A number in [0, 1). */
export function chance(random) {
  random.state = (random.state + 0x9e3779b9) | 0;
  let bits = Math.imul(random.state ^ (random.state >>> 16), 0x21f0aaad);
  bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
  return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
}

export function between(random, low, high) {
  return low + chance(random) * (high - low);
}

/** A whole number from 0 to `count` - 1. */
export function pick(random, count) {
  return Math.floor(chance(random) * count);
}
