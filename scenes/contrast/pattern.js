"worklet";
// What the four pattern scenes share: a round of figures, and one path printed on plain paper.
import { mix, ramp } from "../kit/motion.js";
import { paintPen, place } from "../kit/place.js";

const FIGURE_SECONDS = 15;
const CHANGE_SECONDS = 6;

export function createRound() {
  return { from: 0, to: 1, blend: 0 };
}

/** Each of `count` figures holds for a while and then melts into the next. */
export function stepRound(round, time, count) {
  round.from = Math.floor(time / FIGURE_SECONDS) % count;
  round.to = (round.from + 1) % count;
  round.blend = ramp(time % FIGURE_SECONDS, FIGURE_SECONDS - CHANGE_SECONDS, FIGURE_SECONDS);
}

/** The present value of one of the figures' numbers. A figure that leaves it out has 0. */
export function trait(figures, round, name) {
  return mix(figures[round.from][name] ?? 0, figures[round.to][name] ?? 0, round.blend);
}

/** Traces a smooth loop guided by `points`, a flat list of x and y. */
function traceLoop(pen, points) {
  const end = points.length;
  pen.moveTo((points[end - 2] + points[0]) / 2, (points[end - 1] + points[1]) / 2);
  for (let i = 0; i < end; i += 2) {
    const x = points[i];
    const y = points[i + 1];
    pen.quadTo(x, y, (x + points[(i + 2) % end]) / 2, (y + points[(i + 3) % end]) / 2);
  }
  pen.close();
}

/** `count` flat lists, each with room for `points` points. */
export function createLoops(count, points) {
  const loops = [];
  for (let i = 0; i < count; i++) loops.push(new Array(points * 2).fill(0));
  return loops;
}

/** Prints what is on the pen. Where two outlines overlap, the paper shows again. */
export function printPen(canvas, press) {
  place(canvas, press.paper);
  paintPen(canvas, press.pen, press.ink);
}

export function printLoops(canvas, press, loops) {
  for (let i = 0; i < loops.length; i++) traceLoop(press.pen, loops[i]);
  printPen(canvas, press);
}
