"worklet";
// The back of the net, which stretches around a ball and shivers back.
import { mix, wobble } from "../../kit/motion.js";
import { place } from "../../kit/place.js";
import { ballScreenY } from "./layout.js";

export const NET_COLUMNS = 13;
export const NET_ROWS = 6;
const BULGE_RADIUS = 66;
const BULGE_SECONDS = 1.6;

export function createNet(layout) {
  const half = layout.goalHalf - 24;
  const left = layout.centre - half;
  const right = layout.centre + half;
  const strike = { x: 0, y: 0, age: BULGE_SECONDS, knots: [], ends: [] };
  return Object.assign({ left, right, top: layout.crossbar + 16, bottom: layout.grassTop }, strike);
}

export function strikeNet(world, ball) {
  world.net.x = ball.x;
  world.net.y = ballScreenY(world.layout, ball);
  world.net.age = 0;
}

export function bulgeOf(net) {
  return net.age < BULGE_SECONDS ? 1.6 * wobble(net.age, 1.3, 2.8) : 0;
}

function placeKnot(net, bulge, column, row, knot) {
  let x = mix(net.left, net.right, column / NET_COLUMNS);
  let y = mix(net.top, net.bottom, row / NET_ROWS);
  if (column % NET_COLUMNS !== 0 && row % NET_ROWS !== 0) {
    const dx = x - net.x;
    const dy = y - net.y;
    const swelling = bulge * Math.exp(-(dx * dx + dy * dy) / (BULGE_RADIUS * BULGE_RADIUS));
    x += dx * swelling * Math.sqrt(Math.sin((column / NET_COLUMNS) * Math.PI));
    y += (dy * 0.8 - 10) * swelling * Math.sin((row / NET_ROWS) * Math.PI);
  }
  net.knots[knot * 2] = x;
  net.knots[knot * 2 + 1] = y;
}

/** Writes the cord between two knots at `index` of the list that `drawLines` takes. */
function tie({ knots, ends }, from, to, index) {
  ends[index] = knots[from * 2];
  ends[index + 1] = knots[from * 2 + 1];
  ends[index + 2] = knots[to * 2];
  ends[index + 3] = knots[to * 2 + 1];
  return index + 4;
}

export function drawNet(canvas, net, art) {
  const bulge = bulgeOf(net);
  if (bulge === 0) {
    place(canvas, art.stillNet);
    return;
  }
  place(canvas, art.netPocket, net.x, net.y - 6, 1, 0, Math.max(0, bulge));
  let index = 0;
  for (let column = 0, knot = 0; column <= NET_COLUMNS; column++) {
    for (let row = 0; row <= NET_ROWS; row++, knot++) {
      placeKnot(net, bulge, column, row, knot);
      if (row > 0 && column % NET_COLUMNS !== 0) index = tie(net, knot - 1, knot, index);
      if (column > 0 && row % NET_ROWS !== 0) index = tie(net, knot - NET_ROWS - 1, knot, index);
    }
  }
  canvas.drawLines(net.ends, art.cord);
}
