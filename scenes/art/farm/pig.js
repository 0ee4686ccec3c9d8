import {
  circle,
  ellipse,
  glow,
  joint,
  line,
  marked,
  mirrored,
  part,
  path,
  volume,
} from "../../kit/shapes.js";
import { features, head, hoofedLeg, legs, sheen, torso } from "../anatomy.js";
import { cheeks, eyes, openMouth, smile } from "../face.js";
import { STRIDES } from "./strides.js";

const PINK = volume("#FFD0D2", "#F593A5");
const DEEP = volume("#FFA9B6", "#EE7892");
const MUD = "#B9806A99";
const rate = STRIDES.pig;

function face() {
  const ear = joint(
    {
      at: [30, -32],
      sway: { rotate: 4, rate: 0.5 },
      act: { rotate: 18, rate: 2.5 },
      walk: { rotate: 9, rate },
    },
    path("M14-40C24-62 46-68 58-62C63-48 58-28 46-18Z", DEEP),
    path("M40-64C52-68 66-60 68-42C56-42 44-52 40-64Z", PINK),
  );
  const snout = joint(
    { at: [0, 10], mouth: { y: -5, scaleX: 0.14 }, breath: { scale: 0.03 } },
    ellipse(0, 13, 23, 17, "#E8738D"),
    ellipse(0, 10, 23, 16, DEEP),
    sheen(-8, 1, 10, -8),
    mirrored(ellipse(8, 10, 3.6, 5.6, "#B84A68")),
  );
  return [
    mirrored(ear),
    ellipse(0, 0, 54, 48, PINK),
    sheen(-22, -30, 20),
    features(
      eyes(25, -11, 7.5),
      cheeks(38, 11, 13),
      smile(0, 32, 18, "#8C3A52"),
      openMouth(0, 27, 24),
      snout,
    ),
  ];
}

export function pig() {
  const leg = (far) => hoofedLeg(21, 36, far ? "#E8879C" : "#F8A9B5", "#A85670");
  const stamp = (phase) => ({ rotate: 18, rate: 2.5, phase });
  const [farLegs, nearLegs] = legs(
    {
      y: -36,
      rate,
      swing: 24,
      hips: [
        [-31, 0.5, stamp(0.5)],
        [26, 0],
        [-50, 0, stamp(0)],
        [4, 0.5],
      ],
    },
    leg,
  );
  return part(
    farLegs,
    joint(
      { at: [24, -60], act: { rotate: 7, rate: 2.5 } },
      joint(
        { at: [-78, -80], sway: { rotate: 9, rate: 0.8 }, act: { scale: 0.35 } },
        line("M-76-78C-92-76-102-88-95-96S-82-90-91-84Q-99-80-105-87", "#F38CA1", 5),
      ),
      torso(
        [-16, -22],
        marked(
          ellipse(-16, -68, 68, 49, PINK),
          ellipse(-50, -66, 13, 9, MUD, { rotate: 25 }),
          circle(-31, -55, 5, MUD),
          circle(-66, -80, 3.5, MUD),
          ellipse(28, -98, 70, 60, glow("#E06F8C", 0.7), { opacity: 0.5 }),
        ),
        sheen(-48, -98, 22),
      ),
    ),
    nearLegs,
    head(32, -108, { act: { rotate: -9, y: -4 }, walk: { y: 2, rate } }, face()),
  );
}
