// What flies about: confetti, balloons, stars, and the answers to a touch.
import { INK, smile } from "../../../art/face.js";
import { flower, sparkle, star } from "../../../art/scenery.js";
import {
  circle,
  ellipse,
  glow,
  line,
  mirrored,
  part,
  path,
  radial,
  rect,
  soft,
  volume,
} from "../../../kit/shapes.js";

/** Each is a light and a dark shade. */
export const PARTY_COLOURS = [
  ["#FF8F96", "#F2566B"],
  ["#FFE680", "#FBBF3B"],
  ["#C3A2FF", "#9168E8"],
  ["#FFBA78", "#FF8A4C"],
  ["#6FE3D2", "#27B5B0"],
];

function balloon([light, dark]) {
  return part(
    line("M0 40q-8 16 0 30t0 30", "#FFFFFFCC", 1.6),
    soft("M0 35 4 42H-4Z", dark, 3),
    path(
      "M0-38C20-38 31-23 31-6C31 15 14 34 0 37C-14 34-31 15-31-6C-31-23-20-38 0-38Z",
      volume(light, dark),
    ),
    ellipse(-14, -19, 5, 10, "#FFFFFF99", { rotate: 32 }),
  );
}

export function party() {
  const blade = (fill) => part(path("M-10 0Q0-9 10 0Q0 6-10 0Z", fill));
  return {
    balloons: PARTY_COLOURS.map(balloon),
    confetti: [
      ...PARTY_COLOURS.map(([, dark]) => part(rect(-7, -4.5, 14, 9, dark, { radius: 2.5 }))),
      part(star(8, "#FFF3B0")),
    ],
    specks: [
      blade("#2F9E5F"),
      blade("#DDF9A8"),
      part(flower("#FFFFFF")),
      part(flower("#FFB3C4")),
      part(sparkle(13, "#FFE066")),
      part(sparkle(11, "#FFFFFF")),
    ],
    ripple: part(
      circle(0, 0, 44, radial([[0.4, "#FFE68000"], "#FFE68073"]), {
        stroke: "#FFFBE0",
        strokeWidth: 4,
      }),
    ),
    star: part(
      star(31, volume("#FFEE99", "#FFBE2E")),
      mirrored(ellipse(7, -2, 2.4, 3, INK)),
      smile(0, 5, 10),
    ),
    shadow: ellipse(0, 0, 62, 19, glow("#14503F", 0.4), { opacity: 0.36 }),
  };
}
