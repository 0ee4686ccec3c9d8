import {
  circle,
  ellipse,
  joint,
  line,
  marked,
  mirrored,
  part,
  path,
  rect,
  volume,
} from "../../kit/shapes.js";
import { features, head, legs, pawedLeg, torso, whiskerLips } from "../anatomy.js";
import { cheeks, eyes, openMouth } from "../face.js";
import { STRIDES } from "./strides.js";

const TAN = volume("#F0C48C", "#D0935A");
const BROWN = volume("#A8714E", "#7D503C");
const WHITE = "#FFFAF2";
const rate = STRIDES.dog;

function face() {
  const ear = joint(
    {
      at: [36, -34],
      sway: { rotate: 3, rate: 0.5 },
      mouth: { rotate: -26 },
      act: { rotate: -16 },
      walk: { rotate: 14, rate },
    },
    path("M28-41C48-50 68-28 71 2C73 26 52 32 46 14C42 0 40-22 28-41Z", BROWN),
  );
  const tongue = joint(
    { at: [0, 28], sway: { scaleY: 0.1, rate: 1.6 }, mouth: { y: 11 } },
    path("M-7 27H7V37a7 7 0 0 1-14 0Z", "#F7788C"),
    line("M0 30v7", "#DD5872", 1.5),
  );
  return [
    marked(
      rect(-49, -46, 98, 90, TAN, { radius: 43 }),
      ellipse(24, -10, 18, 20, "#B97A4C"),
      path("M-5-48H5Q4-8 20 10H-20Q-4-8-5-48Z", WHITE),
    ),
    features(
      eyes(22, -9, 8),
      cheeks(35, 13, 10),
      mirrored(ellipse(21, -27, 5, 3, "#FBE6C8")),
      joint(
        { at: [0, 4], mouth: { scaleY: 0.25 } },
        ellipse(0, 23, 28, 21, volume(WHITE, "#EEDFCF")),
      ),
      openMouth(0, 26, 28),
      tongue,
      mirrored(ellipse(8, 22, 10, 7.5, WHITE)),
      whiskerLips(0, 17, 1.35, "#4A3438"),
      path("M-11 8Q0 2 11 8Q11 18 0 20Q-11 18-11 8Z", "#3A2C3A"),
      ellipse(-3, 9, 4, 2, "#FFFFFF88"),
    ),
    mirrored(ear),
  ];
}

export function dog() {
  const leg = (far) => pawedLeg(21, 46, far ? "#BF8450" : "#DDA56C", far ? "#E6DACB" : WHITE);
  const beg = { rotate: -42 };
  const [farLegs, nearLegs] = legs(
    {
      y: -46,
      rate,
      swing: 32,
      hips: [
        [-36, 0.1, { rotate: 12 }],
        [30, 0.6, beg],
        [-53, 0, { rotate: 12 }],
        [4, 0.5, beg],
      ],
    },
    leg,
  );
  return part(
    joint(
      { at: [-62, -78], sway: { rotate: 10, rate: 1.2 }, act: { rotate: 24, rate: 3.6 } },
      marked(
        path("M-58-68C-88-72-98-102-86-126Q-82-130-80-124C-78-104-70-94-54-88Z", BROWN),
        circle(-86, -124, 17, WHITE),
      ),
    ),
    farLegs,
    torso(
      [-14, -28],
      marked(
        rect(-73, -100, 120, 71, TAN, { radius: 35 }),
        ellipse(-36, -96, 30, 30, BROWN),
        ellipse(28, -54, 22, 28, WHITE),
      ),
    ),
    nearLegs,
    line("M-2-84Q24-60 48-84", "#3F7BE8", 9),
    circle(25, -63, 7.5, volume("#FFE680", "#F5B02E")),
    head(
      26,
      -124,
      { act: { rotate: 12 }, mouth: { y: -4 }, sway: { rotate: 4, rate: 0.17 } },
      face(),
    ),
  );
}
