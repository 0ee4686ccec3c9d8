import {
  circle,
  ellipse,
  glow,
  joint,
  line,
  mirrored,
  part,
  path,
  repeat,
  soft,
  volume,
} from "../../kit/shapes.js";
import { features, head, hoofedLeg, legs, torso, whiskerLips } from "../anatomy.js";
import { cheeks, eyes, openMouth } from "../face.js";
import { STRIDES } from "./strides.js";

const WOOL = volume("#FFFFFF", "#DCDDF0");
const SKIN = volume("#FCE5CF", "#E9BC9B");
const rate = STRIDES.sheep;

function fleece(x, y, radiusX, radiusY, count, puff) {
  const puffs = repeat(count, (index) => {
    const angle = (index / count) * Math.PI * 2;
    return circle(x + Math.cos(angle) * radiusX, y + Math.sin(angle) * radiusY, puff, WOOL);
  });
  return [
    puffs,
    ellipse(x, y - 2, radiusX + puff * 0.6, radiusY + puff * 0.6, glow("#FFFFFF", 0.7)),
  ];
}

function face() {
  const ear = joint(
    {
      at: [32, -14],
      sway: { rotate: 5, rate: 0.45 },
      act: { rotate: -34 },
      walk: { rotate: 12, rate },
    },
    path("M30-18C48-26 70-12 72 4C56 12 34 2 30-18Z", SKIN),
    path("M41-13C51-15 61-8 64 0C55 2 45-3 41-13Z", "#FFA9B0"),
  );
  return [
    ellipse(-16, 26, 50, 42, glow("#B9B9DA", 0.6), { opacity: 0.4 }),
    fleece(0, -2, 36, 35, 10, 17),
    mirrored(ear),
    path("M0-38C28-38 39-18 38 4S20 42 0 42-37 26-38 4-28-38 0-38Z", SKIN),
    fleece(0, -37, 21, 8, 7, 13),
    features(
      eyes(17, -1, 7),
      cheeks(26, 15, 10),
      openMouth(0, 21, 15),
      whiskerLips(0, 16, 0.85, "#7A4A4E"),
      soft("M-4.5 11H4.5L0 15.5Z", "#EE8294", 4),
    ),
  ];
}

export function sheep() {
  const leg = (far) => hoofedLeg(15, 46, far ? "#6C5A60" : "#8B7572", "#4C3E48");
  const [back, forward] = [{ rotate: 16 }, { rotate: -16 }];
  const curl = ([x, y]) => line(`M${x} ${y}a7 7 0 1 0 8-8a4 4 0 0 0-2 7`, "#D6D6EC", 2.6);
  return part(
    legs(
      {
        y: -46,
        rate,
        swing: 22,
        hips: [
          [-28, 0.1, back],
          [28, 0.6, forward],
          [-47, 0, back],
          [9, 0.5, forward],
        ],
      },
      leg,
    ),
    joint(
      { at: [-74, -92], sway: { rotate: 8, rate: 0.7 }, act: { rotate: 26, rate: 3 } },
      fleece(-88, -100, 6, 6, 5, 9),
    ),
    joint(
      { at: [-16, -70], act: { scale: 0.09 } },
      torso(
        [-16, -30],
        fleece(-16, -80, 50, 33, 12, 21),
        [
          [-58, -88],
          [-40, -58],
          [-36, -104],
          [-6, -52],
        ].map(curl),
      ),
    ),
    head(32, -122, { act: { rotate: -8, y: -5 }, mouth: { rotate: 2.5, rate: 5 } }, face()),
  );
}
