// Outlines that the three worlds grow their foliage, steam and water from.
import { TAU } from "../kit/motion.js";
import { path, repeat } from "../kit/shapes.js";

/** A repeatable number in [0, 1) for scattering the `index`th thing. Each `lane` differs. */
export const scatter = (index, lane = 0) =>
  ((index + 1) * [0.618034, 0.754878, 0.414214][lane % 3] + lane * 0.37) % 1;

/** An oval with a billowing edge. */
export function billow(x, y, radiusX, radiusY, lobes, fill) {
  const corners = repeat(lobes, (index) => {
    const angle = ((index + scatter(index + lobes) * 0.35) / lobes) * TAU;
    return [x + Math.cos(angle) * radiusX, y + Math.sin(angle) * radiusY];
  });
  const arcs = corners.map(([toX, toY], index) => {
    const [fromX, fromY] = corners.at(index - 1);
    const radius = Math.hypot(toX - fromX, toY - fromY) * 0.58;
    return `A${radius} ${radius} 0 0 1 ${toX.toFixed(1)} ${toY.toFixed(1)}`;
  });
  return path(`M${corners.at(-1).map((at) => at.toFixed(1))}${arcs.join("")}Z`, fill);
}

/** Path data for `count` swells, each `length` long and `rise` high, starting from (x, y). */
export function swells(x, y, length, rise, count) {
  return `M${x} ${y}q${length / 4} ${-rise * 2} ${length / 2} 0${`t${length / 2} 0`.repeat(count * 2 - 1)}`;
}
