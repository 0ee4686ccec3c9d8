import { frontFace, gloss } from "../../../art/sea/features.js";
import {
  circle,
  group,
  joint,
  line,
  linear,
  marked,
  mirrored,
  part,
  path,
  repeat,
} from "../../../kit/shapes.js";

const BODY =
  "M130 4C130-50 88-78 36-78C-20-78-52-44-78-22C-92-10-104-12-111-30L-132-24C-132 30-70 76 30 76C96 76 130 50 130 4Z";
const FRECKLES = [
  [-6, -52, 6],
  [-24, -42, 4.5],
  [-8, -35, 3.5],
  [-40, -29, 3],
  [10, -62, 3],
];

/** Where the spout comes out, from the whale's centre. */
export const BLOWHOLE = { x: 46, y: -74 };

function flipper(x, y, phase, colours) {
  return group(
    { x, y },
    joint(
      { sway: { rotate: 11, rate: 0.3, phase }, wave: { rotate: 26, rate: 0.9, phase } },
      path("M18-4C22 24-4 56-34 56C-40 38-30 12-16-4C-8-14 14-16 18-4Z", linear(colours)),
    ),
  );
}

/** About 300 long, about its centre. Reads `wave`. */
export function whale() {
  return part(
    flipper(78, 36, 0.3, ["#3E3FA8", "#4E52C2"]),
    joint(
      { at: [-121, -27], sway: { rotate: 11, rate: 0.3 }, wave: { rotate: 7, rate: 0.9 } },
      path(
        "M-126-14Q-132-18-132-24C-133-30-136-34-142-37C-162-38-176-54-176-74C-154-76-136-68-128-54C-124-70-106-84-86-83C-83-62-94-46-108-39C-112-32-110-28-112-16Z",
        linear(["#A2A8FF", [0.72, "#8085F2"]]),
      ),
    ),
    marked(
      path(BODY, linear(["#A2A8FF", [0.32, "#8085F2"], "#5254CC"])),
      path("M-100 50C-50 26 0 34 44 41S112 36 134 22V80H-100Z", linear(["#FFFFFF", "#D5D6FA"])),
      repeat(3, (index) =>
        line(
          `M${-30 + index * 8} ${46 + index * 9}Q60 ${64 + index * 8} 124 ${38 + index * 10}`,
          "#A9ACEB99",
          2,
        ),
      ),
      FRECKLES.map((spot) => circle(...spot, "#B9BDFF99")),
      gloss(62, -56, 36, 16),
    ),
    frontFace(68, -8, 1.5),
    flipper(-4, 32, 0, ["#5B5ED4", "#7F83F0"]),
  );
}

/** A fountain that stands on the origin, about 110 high. */
export function spout() {
  const water = linear(["#E6FBFF", "#4FC8F0"]);
  return part(
    mirrored(
      path(
        "M-2 0C0-40 12-70 36-70C58-70 62-42 46-38C36-36 38-50 29-48C16-44 8-22 5 0Z",
        linear(["#A5EBFF", "#38B4E8"]),
      ),
      path("M-4 0C-6-60-2-108 24-108C46-108 48-80 34-77C24-75 26-88 19-85C8-78 5-40 3 0Z", water),
    ),
  );
}
