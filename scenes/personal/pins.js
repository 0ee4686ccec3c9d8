"worklet";

/** A pose in `world.pins`, which a native view over the canvas follows. */
export function createPin(x, y) {
  return { x, y, scaleX: 1, scaleY: 1, rotation: 0, shown: true };
}
