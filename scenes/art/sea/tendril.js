// Tapering, curling shapes: tentacles, tails and blades of weed.
import { DEGREES, mix } from "../../kit/motion.js";
import { path, repeat } from "../../kit/shapes.js";

const SEGMENTS = 20;

/**
 * Points ({ x, y, angle, radius }) along a curve. `heading` gives its direction, in degrees
 * clockwise from the right, and `radius` its half width, for each share of the way along it.
 */
export function spine({ x = 0, y = 0, length, heading, radius }) {
  const tip = { x, y };
  return repeat(SEGMENTS + 1, (index) => {
    const along = index / SEGMENTS;
    const point = { ...tip, angle: heading(along) / DEGREES, radius: radius(along) };
    const onward = heading(along + 0.5 / SEGMENTS) / DEGREES;
    tip.x += (Math.cos(onward) * length) / SEGMENTS;
    tip.y += (Math.sin(onward) * length) / SEGMENTS;
    return point;
  });
}

export const taper = (from, to) => (along) => mix(from, to, along);

/** The [x, y] that lies `across` radii to the right of a spine's point and `ahead` radii past it. */
export function beside({ x, y, angle, radius }, across, ahead = 0) {
  const [cos, sin] = [Math.cos(angle) * radius, Math.sin(angle) * radius];
  return [x - sin * across + cos * ahead, y + cos * across + sin * ahead];
}

/** The smooth, round-tipped shape around a spine. */
export function tendril(points, fill) {
  const edge = [
    ...points.map((point) => beside(point, -1)),
    beside(points.at(-1), -0.8, 1),
    beside(points.at(-1), 0.8, 1),
    ...points.map((point) => beside(point, 1)).reverse(),
  ];
  const text = (...numbers) => numbers.map((number) => number.toFixed(1)).join(" ");
  const curves = edge.map(([x, y], index) => {
    const [nextX, nextY] = edge[index + 1] ?? [x, y];
    return `Q${text(x, y, (x + nextX) / 2, (y + nextY) / 2)}`;
  });
  return path(`M${text(...edge[0])}${curves.join("")}Z`, fill);
}
