import { features, head, torso, whiskerLips } from "../../../art/anatomy.js";
import { cheeks, eyes, openMouth } from "../../../art/face.js";
import { star } from "../../../art/scenery.js";
import {
  ellipse,
  group,
  joint,
  line,
  linear,
  marked,
  mirrored,
  part,
  path,
  rect,
  soft,
  volume,
} from "../../../kit/shapes.js";

const FUR = volume("#D8D6EA", "#9290BA");
const STRIPE = "#6F6C9C";
const SOCK = "#FFF8F0";
const FELT = volume("#C07CFF", "#7C42D8");

function witchHat() {
  return group(
    { x: 4, y: -38, rotate: 7 },
    joint(
      { at: [2, -40], sway: { rotate: 7, rate: 0.35 } },
      path("M-14-36Q-8-66 14-70Q32-70 40-54Q24-60 18-52L17-36Z", linear(["#CB8EFF", "#B272F8"])),
      group({ x: 41, y: -48 }, star(9, "#FFDE6A")),
    ),
    ellipse(0, 0, 47, 11, FELT),
    path("M-26-2L-14-42H17L26-2Q0 6-26-2Z", linear(["#B676F9", "#8E50E2"])),
    path("M-22-16Q0-10 23-16L26-3Q0 5-26-3Z", "#FF9E32"),
    rect(-6, -13, 12, 13, null, { stroke: "#FFF0A0", strokeWidth: 3, radius: 3 }),
  );
}

function face() {
  const ear = joint(
    { at: [36, -24], sway: { rotate: 4, rate: 0.45 } },
    soft("M26-36Q44-52 61-52Q63-30 51-12Z", FUR, 7),
    soft("M41-33Q48-42 55-43Q56-33 51-24Z", "#FFA9C0", 4),
  );
  return [
    mirrored(ear),
    marked(ellipse(0, 0, 56, 44, FUR), mirrored(line("M57-6L46-4M57 4L49 4", STRIPE, 4.5))),
    features(
      ellipse(0, 23, 26, 19, SOCK),
      cheeks(37, 17, 11),
      mirrored(line("M38 14Q54 9 69 10M38 21Q54 21 68 27", SOCK, 2)),
      joint({ show: "mouth" }, openMouth(0, 22, 15)),
      whiskerLips(0, 16, 1, "#6A4A62"),
      soft("M-4.5 10H4.5L0 15Z", "#F0758C", 4),
      eyes(23, -2, 9.4),
    ),
    witchHat(),
  ];
}

function broom() {
  return [
    line("M-56 4Q30 8 84-2q10-3 12-11", "#B9794A", 9),
    path(
      "M-54-4C-76-22-104-20-122-24L-113-10L-127-4L-114 4L-125 16L-110 17L-116 30C-94 26-74 28-54 12Z",
      volume("#FFE28A", "#E8A23C"),
    ),
    line("M-66-2Q-86-11-104-11M-66 4H-106M-66 10Q-84 17-102 17", "#CF8A30", 2),
    line("M-57-4V12", "#E8506A", 8),
  ];
}

/** It sits on a broomstick that points right, with the origin on the stick. `waving` lifts a paw. */
export function kitten() {
  const foreleg = (x) => [line(`M${x}-40V-8`, "#B0AFD0", 17), ellipse(x, -3, 11, 9, SOCK)];
  return part(
    joint(
      { at: [-30, -14], sway: { rotate: 10, rate: 0.35 } },
      line("M-30-14Q-72-16-68-52", "#9694BC", 15),
      line("M-68-52Q-67-66-78-70", SOCK, 15),
    ),
    broom(),
    torso(
      [0, 0],
      path("M0-78C30-78 46-36 42-14Q40 2 0 2T-42-14C-46-36-30-78 0-78Z", FUR),
      ellipse(3, -42, 18, 26, SOCK),
      mirrored(ellipse(35, -2, 13, 8, SOCK)),
    ),
    foreleg(-11),
    head(3, -98, { waving: { rotate: -7 } }, face()),
    joint(
      { at: [17, -42], paw: { rotate: -118, x: 10 }, waving: { rotate: 14, rate: 1 } },
      foreleg(17),
    ),
  );
}
