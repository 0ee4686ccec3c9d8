import { mix, TAU } from "../../kit/motion.js";
import { repeat } from "../../kit/shapes.js";

export const POINTS = 80;

/** An outline of about unit radius, clockwise from the top, as a flat list of x and y. */
const outlineOf = (pointAt) => repeat(POINTS, (i) => pointAt((i / POINTS) * TAU)).flat();

const polar = (radiusAt) =>
  outlineOf((angle) => [Math.sin(angle) * radiusAt(angle), -Math.cos(angle) * radiusAt(angle)]);

function star(tips, outer, inner) {
  const half = TAU / tips / 2;
  return polar((angle) => {
    const past = half - Math.abs((angle % (half * 2)) - half);
    const side = outer * Math.sin(past) + inner * Math.sin(half - past);
    return (outer * inner * Math.sin(half)) / side;
  });
}

const circle = polar(() => 1);
const flower = polar((angle) => 0.86 + 0.24 * Math.abs(Math.cos(angle * 4)) ** 0.8);
const square = polar((angle) => 0.93 / (Math.sin(angle) ** 8 + Math.cos(angle) ** 8) ** (1 / 8));
const heart = outlineOf((angle) => {
  const cos = (times) => Math.cos(angle * times);
  const y = (5 * cos(2) + 2 * cos(3) + cos(4) - 13 * cos(1) - 3) / 12;
  return [mix(1.25 * Math.sin(angle) ** 3, Math.sin(angle), 0.25), mix(y, -cos(1), 0.2)];
});

/**
 * `swirl` pushes the rings off centre and round. In radians, `rock` turns them together, `twist`
 * turns each further than the last and `mesh` turns neighbours opposite ways, like cogs.
 */
export const FIGURES = [
  { outline: circle, swirl: 0.3 },
  { outline: flower, mesh: 0.45 },
  { outline: circle, swirl: 1 },
  { outline: star(5, 1.36, 0.8), rock: 0.4, twist: 0.04 },
  { outline: square, rock: 0.3, twist: 0.2 },
  { outline: heart, rock: 0.14 },
  { outline: star(10, 1.17, 0.88), rock: 0.5, swirl: 0.2 },
];
