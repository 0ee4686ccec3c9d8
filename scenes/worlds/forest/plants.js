// What grows on the forest floor. Each stands on the origin.
import { sheen } from "../../art/anatomy.js";
import { spine } from "../../art/sea/tendril.js";
import { DEGREES } from "../../kit/motion.js";
import {
  circle,
  group,
  line,
  linear,
  marked,
  part,
  path,
  repeat,
  volume,
} from "../../kit/shapes.js";
import { billow, scatter } from "../outlines.js";

export const AUTUMN = [
  ["#FFD95E", "#F7A833"],
  ["#FFAB4D", "#EE7635"],
  ["#F8795A", "#D4484A"],
];

export const leafBlade = (colours) =>
  path("M0-15C12-8 12 6 0 12C-12 6-12-8 0-15Z", linear(colours));

export function leaf(colours) {
  return part(leafBlade(colours), line("M0-8V16M0 0L4-4M0 5L-5 0", "#9A452E66", 1.3));
}

export function toadstool() {
  return part(
    path("M-6-24H6L9-3Q0 3-9-3Z", linear(["#E8CDB4", "#FFF8EA"])),
    marked(
      path("M-25-23C-24-52 24-52 25-23Q0-14-25-23Z", volume("#FF7566", "#DB3448")),
      [
        [-13, -31, 4],
        [2, -39, 4.5],
        [15, -28, 4],
        [0, -25, 2.6],
      ].map((spot) => circle(...spot, "#FFF6E8")),
      sheen(-9, -39, 8),
    ),
  );
}

function frond(length, lean, colour) {
  const points = spine({
    length,
    heading: (along) => -90 + lean * (0.5 + along * 1.5),
    radius: (along) => length * 0.16 * (1.1 - along),
  });
  return points
    .filter((_, index) => index > 2 && index % 2 === 0)
    .map(({ x, y, angle, radius }) =>
      group(
        { x, y, rotate: angle * DEGREES },
        line(`M4 ${-radius}L-2 0L4 ${radius}M-9 0H0`, colour, 3 + radius * 0.25),
      ),
    );
}

export function fern(light, dark) {
  return part(frond(74, -26, dark), frond(92, 8, light), frond(56, 24, dark));
}

export function bluebell() {
  const bell = (x, y) =>
    group(
      { x, y },
      path("M-7 10Q-4 7-5 3C-5-4 5-4 5 3Q4 7 7 10Q0 13-7 10Z", linear(["#D5C8FF", "#9A8CF5"])),
    );
  return part(
    line("M0 0C-2-24 0-46 16-42M0-22L-9-27M1-26L10-24", "#A5DE8C", 2.2),
    bell(17, -41),
    bell(-10, -26),
    bell(11, -23),
  );
}

export function berryBush(colours) {
  return part(
    billow(0, -16, 44, 22, 9, volume(...colours)),
    repeat(6, (index) =>
      circle(scatter(index) * 70 - 35, -8 - scatter(index, 1) * 26, 3.4, "#FF8592"),
    ),
  );
}
