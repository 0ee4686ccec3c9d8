// A phone may lie flat or be propped up, so tilt is measured from however it has lately been resting.
const SETTLE_SEC = 6;
// A lean of about 20 degrees is a full tilt.
const GAIN = 3;

const limit = (value) => Math.max(-1, Math.min(1, value * GAIN));

/**
 * Returns a function from gravity (in g, towards the phone's right and bottom edges), its time in
 * seconds, and the quarter turns anticlockwise that the phone is held at, to tilt on the screen.
 */
export function createTiltFilter() {
  let rest = null;
  return (gravity, seconds, quarterTurns) => {
    rest ??= { ...gravity, seconds };
    const kept = Math.exp(-Math.abs(seconds - rest.seconds) / SETTLE_SEC);
    let [x, y] = [(gravity.x - rest.x) * kept, (gravity.y - rest.y) * kept];
    rest = { x: gravity.x - x, y: gravity.y - y, seconds };
    for (let turn = 0; turn < quarterTurns; turn++) [x, y] = [y, -x];
    return { x: limit(x), y: limit(y) };
  };
}
