// One huge shape for each page, drawn about the sitter's head and cut off by the page's edges.
import { around, circle, mirrored, path, rect, repeat, soft } from "../../kit/shapes.js";
import { BLACK, RED, WHITE } from "../palette.js";

const FAR = 900;

const archOf = (radius, colour) =>
  rect(-radius, -radius - 10, radius * 2, FAR * 2, colour, { radius });

function swells(y, colour) {
  const crests = repeat(6, () => "q70 60 140 0t140 0").join("");
  return path(`M-910 ${y}${crests}V${FAR}H-910Z`, colour);
}

export const rosette = () => [circle(0, 0, 205, RED), around(12, () => circle(0, -192, 56, RED))];

export const sunrise = () => [circle(0, -14, 226, RED), mirrored(circle(510, 300, 300, BLACK))];

export const valentine = () =>
  path(
    "M0-205C70-330 270-270 250-70C238 60 130 190 0 290C-130 190-238 60-250-70C-270-270-70-330 0-205Z",
    RED,
  );

export const arch = () => archOf(222, RED);

export const sea = () => [swells(-330, BLACK), swells(-262, WHITE), swells(-110, RED)];

export const fullMoon = () => circle(0, -24, 226, WHITE);

export const kennel = () => soft(`M0-320L280-100H218V${FAR}H-218V-100H-280Z`, RED, 24);

export const rainbow = () => [archOf(350, BLACK), archOf(290, WHITE), archOf(240, RED)];

export const sunburst = () => [
  circle(0, 0, 200, RED),
  around(10, () => soft("M0-290L72-180H-72Z", RED, 18)),
];
