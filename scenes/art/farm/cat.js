import {
  circle,
  ellipse,
  joint,
  line,
  marked,
  mirrored,
  part,
  path,
  soft,
  volume,
} from "../../kit/shapes.js";
import { features, head, legs, pawedLeg, torso, whiskerLips } from "../anatomy.js";
import { cheeks, eyes, openMouth } from "../face.js";
import { STRIDES } from "./strides.js";

const GINGER = volume("#FFC070", "#F58A3C");
const STRIPE = "#DF7230";
const CREAM = "#FFF6E8";
const rate = STRIDES.cat;

function face() {
  const ear = joint(
    { at: [30, -30], sway: { rotate: 3, rate: 0.5 }, act: { rotate: 12 } },
    soft("M14-38Q28-58 45-63Q52-42 46-20Z", GINGER, 7),
    soft("M27-39Q33-49 41-53Q44-43 42-32Z", "#FFA9B0", 4),
  );
  const whiskers = joint(
    { at: [24, 16], mouth: { rotate: -10 }, breath: { rotate: 2 } },
    line("M36 12Q52 6 68 7M37 18Q54 17 70 21M35 24Q50 27 62 34", CREAM, 2.2),
  );
  return [
    mirrored(ear),
    marked(
      path("M0-44C34-44 54-22 55 6C55 32 30 44 0 44S-55 32-55 6C-54-22-34-44 0-44Z", GINGER),
      line("M0-44V-26M-13-44L-11-31M13-44L11-31", STRIPE, 5.5),
      mirrored(line("M56-8L45-5", STRIPE, 5)),
    ),
    features(
      ellipse(0, 23, 25, 19, CREAM),
      eyes(23, -4, 8.5),
      cheeks(36, 15, 11),
      mirrored(whiskers),
      openMouth(0, 21, 17),
      whiskerLips(0, 15, 1, "#7A4A4E"),
      soft("M-4.5 9H4.5L0 14Z", "#F0758C", 4),
    ),
  ];
}

function tail() {
  const tip = joint(
    {
      at: [-84, -112],
      sway: { rotate: 16, rate: 0.4, phase: -0.2 },
      act: { rotate: 24, rate: 1.5 },
    },
    line("M-84-112Q-80-126-81-138", "#F9A04E", 16),
    line("M-81-138Q-82-150-92-153", CREAM, 16),
    line("M-87-126l11 2", STRIPE, 5),
  );
  return joint(
    { at: [-58, -68], sway: { rotate: 6, rate: 0.4 }, act: { rotate: -14 } },
    line("M-58-68Q-92-78-84-112", "#F9A04E", 16),
    tip,
    line("M-90-102h10M-82-80l8-6", STRIPE, 5),
  );
}

export function cat() {
  const leg = (far) => pawedLeg(19, 46, far ? "#DF7C38" : "#F79A48", far ? "#EBDCCB" : CREAM);
  // It stretches as cats do: chest down, front paws out, tail end up.
  const reach = { rotate: -62, y: 24, x: 4 };
  const [farLegs, nearLegs] = legs(
    {
      y: -46,
      rate,
      swing: 25,
      hips: [
        [-33, 0.5],
        [26, 0.75, reach],
        [-51, 0],
        [2, 0.25, reach],
      ],
    },
    leg,
  );
  return part(
    farLegs,
    joint(
      { at: [-52, -54], act: { rotate: 17 } },
      tail(),
      torso(
        [-14, -28],
        marked(
          ellipse(-13, -62, 58, 36, GINGER),
          line("M-54-90Q-46-80-49-68M-36-98Q-28-84-32-70M-18-100Q-12-90-14-78", STRIPE, 6),
          ellipse(28, -56, 20, 26, CREAM),
        ),
      ),
      line("M2-78Q24-58 44-78", "#3FB5C4", 7),
      circle(25, -62, 6, volume("#FFE680", "#F5B02E")),
      head(26, -114, { act: { rotate: -25 } }, face()),
    ),
    nearLegs,
  );
}
