import {
  around,
  circle,
  ellipse,
  joint,
  line,
  linear,
  marked,
  mirrored,
  part,
  path,
  soft,
  volume,
} from "../../kit/shapes.js";
import { frontFace, gloss, paddle } from "./features.js";

const RADIUS = 53;
const SPINES = 16;
const FRECKLES = [
  [-4, -41, 3.6],
  [13, -35, 4.4],
  [28, -33, 2.8],
  [39, -20, 3.4],
  [0, -27, 2.6],
  [-41, -17, 2.8],
];

export function pufferfish() {
  const prickle = soft("M-5-50 0-63 5-50Z", linear(["#FFF6DC", "#F7BE7C"]), 4);
  const fin = paddle(
    { at: [48, 6], degrees: 14, rate: 1.1 },
    path(
      "M48 2C56-10 72-16 77-8Q81 4 76 16C70 23 56 18 48 11Z",
      linear(["#FF7A6B", "#FFB39B"], [0, 0], [1, 0]),
    ),
    line("M58 1 71-6M59 6 73 5M58 11 70 14", "#FFE9DCAA", 1.8),
  );
  return part(
    joint(
      { breath: { scale: 0.025 }, mouth: { scale: 0.14 } },
      around(SPINES, () => prickle),
      mirrored(fin),
      marked(
        circle(0, 0, RADIUS, volume("#FFD98A", "#F0923F")),
        ellipse(0, 36, 66, 36, linear(["#FFF8E800", [0.22, "#FFF8E8"], [0.75, "#FAD9B0"]])),
        line("M-24 33l2 4 3-3M-3 41l3 4 3-4M19 34l3 3 2-4", "#EDBE8C", 2),
      ),
      FRECKLES.map((freckle) => circle(...freckle, "#DE8B4599")),
      gloss(-23, -35, 18, -34),
      frontFace(0, -5, 1.25),
    ),
  );
}
