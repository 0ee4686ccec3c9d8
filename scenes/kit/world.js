"worklet";

/** A new world of `own`, stepped by no time so that it can be drawn. `step` gets no input. */
export function posed(own, size, step) {
  const world = Object.assign({ time: 0, tiltX: 0, tiltY: 0, calm: false }, size, own);
  step(world, 0);
  return world;
}
