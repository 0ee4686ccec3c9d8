import {
  circle,
  ellipse,
  joint,
  line,
  mirrored,
  part,
  path,
  soft,
  volume,
} from "../../kit/shapes.js";
import { beak, features, head, sheen, torso } from "../anatomy.js";
import { cheeks, eyes } from "../face.js";
import { STRIDES } from "./strides.js";

const PLUMAGE = volume("#B48A78", "#7C5560");
const WING = volume("#9A7274", "#715266");
const DISC = "#FFF3DE";
const rate = STRIDES.owl;

function face() {
  const tuft = joint(
    { at: [36, -32], sway: { rotate: 4, rate: 0.4 }, mouth: { rotate: -12, scale: 0.15 } },
    soft("M18-40Q40-44 56-60Q60-38 50-20Z", WING, 5),
  );
  const iris = joint(
    { at: [0, -2], hide: "joy", blink: { scaleY: -0.9 } },
    mirrored(circle(24, -2, 18, volume("#FFDD70", "#F7A934"))),
  );
  return [
    mirrored(tuft),
    ellipse(0, 0, 62, 49, PLUMAGE),
    sheen(-24, -36, 20, -12),
    features(
      mirrored(circle(24, 0, 30, "#DDB99A")),
      mirrored(circle(24, 0, 27, DISC)),
      iris,
      eyes(24, -2, 11),
      cheeks(38, 18, 10),
      beak(0, 17, 0.9),
    ),
  ];
}

export function owl() {
  const shoulder = [46, -94];
  const wing = joint(
    {
      at: shoulder,
      walk: { rotate: -72, scale: 0.15 },
      act: { rotate: -78 },
      breath: { rotate: -2 },
    },
    joint(
      { at: shoulder, walk: { rotate: 36, rate }, act: { rotate: 10, rate: 1.4 } },
      path(
        "M42-104C68-102 78-66 68-26Q60-24 57-34Q49-30 47-42Q38-42 39-54C32-70 32-92 42-104Z",
        WING,
      ),
      line("M60-76Q64-60 62-46M49-78Q52-66 51-56", "#B48A84", 2.4),
    ),
  );
  const speckle = ([x, y]) => line(`M${x - 6} ${y}q6 8 12 0`, "#D3A583", 3);
  return part(
    torso(
      [0, -6],
      ellipse(0, -64, 57, 59, PLUMAGE),
      ellipse(0, -52, 38, 42, volume(DISC, "#F0D2AE")),
      [
        [-18, -62],
        [0, -62],
        [18, -62],
        [-10, -46],
        [10, -46],
        [0, -30],
      ].map(speckle),
    ),
    mirrored(
      joint(
        { at: [20, -12], walk: { rotate: 18, y: 2 } },
        line("M20-11L11-3M20-11V-2M20-11L29-3", "#F7A934", 7),
      ),
      wing,
    ),
    head(
      0,
      -124,
      { at: [0, -112], act: { rotate: 20, rate: 0.8 }, lookX: { x: 3, rotate: 9 } },
      face(),
    ),
  );
}
