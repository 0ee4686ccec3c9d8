import {
  ellipse,
  glow,
  group,
  joint,
  line,
  marked,
  part,
  path,
  soft,
  volume,
} from "../../kit/shapes.js";
import { features, head, legs, sheen, torso } from "../anatomy.js";
import { cheek, eyes } from "../face.js";
import { STRIDES } from "./strides.js";

const DOWN = volume("#FFEC8A", "#FBBB34");
const WING = volume("#FDCB3E", "#EE981E");
const rate = STRIDES.duck;

function face() {
  return [
    joint(
      { at: [0, -42], sway: { rotate: 8, rate: 0.6 }, act: { scale: 0.3 } },
      line("M0-42Q-2-56-12-58M2-42Q4-58 12-61", "#FFDD62", 6),
    ),
    ellipse(0, 0, 46, 44, DOWN),
    sheen(-18, -26, 18),
    features(
      group({ x: 7 }, eyes(19, -7, 7.5), cheek(-31, 12, 11), cheek(28, 9, 8)),
      joint(
        { at: [12, 15], mouth: { scaleY: 0.9, rotate: 5 } },
        path("M-9 15H40C36 33-2 34-9 15Z", "#EE7424"),
        path("M-4 16H35C30 28 2 28-4 16Z", "#8C3A52"),
        ellipse(16, 23, 9, 2.4, "#F57F8E"),
      ),
      joint(
        { at: [-10, 16], mouth: { rotate: -9 } },
        path(
          "M-12 14C-2 12 0 1 10 1S24 10 44 10C54 12 48 24 22 25C4 25-10 22-12 14Z",
          volume("#FFB04E", "#FA8430"),
        ),
        ellipse(8, 8, 1.6, 2, "#D2621E"),
        ellipse(16, 8, 1.6, 2, "#D2621E"),
      ),
    ),
  ];
}

function wing(x, lift) {
  const feathers = path(
    "M8-78C-8-92-34-80-56-82Q-60-72-50-67Q-54-58-42-55Q-42-46-26-45C0-44 18-62 8-78Z",
    WING,
  );
  return group(
    { x },
    joint(
      { at: [4, -72], act: { rotate: lift, scale: 0.2 }, breath: { rotate: 2 } },
      joint({ at: [4, -72], act: { rotate: 26, rate: 2.8 }, walk: { rotate: 8, rate } }, feathers),
    ),
  );
}

export function duck() {
  const leg = (far) => {
    const colour = far ? "#E87422" : "#FB8F34";
    return [
      line("M0 0V26", colour, 8),
      soft("M-3 23Q10 17 23 19Q19 24 25 27Q16 27 14 32Q4 31-3 26Z", colour, 5),
    ];
  };
  return part(
    legs(
      {
        y: -32,
        rate,
        swing: 28,
        hips: [
          [12, 0.5],
          [-20, 0],
        ],
      },
      leg,
    ),
    wing(-14, 52),
    joint(
      { at: [-50, -70], sway: { rotate: 4, rate: 0.7 }, act: { rotate: 12, rate: 3 } },
      path("M-40-92Q-62-92-78-112Q-86-108-82-94Q-92-94-86-82Q-84-60-60-44Z", DOWN),
    ),
    torso(
      [-6, -20],
      marked(
        ellipse(-8, -62, 64, 43, DOWN),
        ellipse(22, -92, 44, 22, glow("#F0A020"), { opacity: 0.5 }),
      ),
    ),
    wing(-8, 10),
    head(22, -130, { mouth: { x: 6, rotate: -7 }, walk: { rotate: -6, rate } }, face()),
  );
}
