import { cheeks, eyes } from "../../../art/face.js";
import { gloss, grin } from "../../../art/sea/features.js";
import {
  circle,
  ellipse,
  joint,
  line,
  marked,
  mirrored,
  part,
  path,
  volume,
} from "../../../kit/shapes.js";

const SHELL = volume("#FF8566", "#E63E45");
const LIMB = "#E5504A";
const LEGS = ["M34-32Q58-38 66-14", "M32-24Q50-26 54-4", "M24-18Q38-16 39-1"];

function claw() {
  return joint(
    { at: [36, -42], sway: { rotate: 5, rate: 0.35 }, cheer: { rotate: -16, y: -6 } },
    line("M36-42Q58-46 62-64", LIMB, 9),
    joint(
      { at: [62, -66], cheer: { rotate: 17, rate: 1.5 } },
      path("M64-64C48-62 40-80 47-94C52-84 58-80 66-78Z", SHELL),
    ),
    path("M56-64C62-74 66-86 62-102C88-96 90-62 68-58Q59-57 56-64Z", SHELL),
  );
}

/** About 165 wide, standing on the origin. Reads `walk` and `cheer`. */
export function crab() {
  return part(
    mirrored(
      LEGS.map((leg, index) =>
        joint(
          { at: [28, -26], walk: { rotate: 12, rate: 1.7, phase: index / 3 } },
          line(leg, LIMB, 7.5),
        ),
      ),
      claw(),
    ),
    mirrored(
      line("M14-56L17-72", LIMB, 8),
      circle(17, -75, 14, SHELL),
      circle(17, -75, 11.5, "#FFFFFF"),
    ),
    marked(
      ellipse(0, -37, 46, 28, SHELL),
      ellipse(0, -6, 36, 12, "#FFC7A0"),
      gloss(-18, -53, 15, -15),
    ),
    cheeks(26, -35, 10),
    eyes(17, -75, 6.6),
    grin(0, -41, 20),
  );
}
