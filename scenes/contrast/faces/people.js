// A sitter's head is drawn about the origin, within 180 units. Its body runs off the page.
import {
  around,
  circle,
  ellipse,
  group,
  line,
  marked,
  mirrored,
  path,
  rect,
  soft,
} from "../../kit/shapes.js";
import { darkEye, grin, pairOf } from "../features.js";
import { daisy, heart } from "../motifs.js";
import { BLACK, BLUSH, DEEP_RED, RED, WHITE } from "../palette.js";
import { brows, cheeks, gazing, shoulders, twitching } from "./anatomy.js";
import { rainbow, rosette, sea, valentine } from "./backdrops.js";

const ear = (x, y, radius) => [
  circle(x, y, radius + 5, WHITE),
  circle(x + 3, y, radius * 0.55, BLUSH),
];

function lashedEyes(spread, y, radius) {
  const lashes = (side) => group({ scaleX: side }, line("M14-8Q24-9 29-17", BLACK, 6));
  return [-1, 1].map((side) => darkEye(side * spread, y, radius, { lashes: lashes(side) }));
}

export const baby = () => ({
  paper: BLACK,
  backdrop: rosette(),
  body: [
    shoulders(WHITE),
    ellipse(0, 150, 112, 76, DEEP_RED),
    group({ y: 320, scale: 1.3 }, heart(RED)),
  ],
  head: [
    mirrored(circle(152, 18, 30, WHITE), line("M160 6Q171 16 161 30", BLUSH, 6)),
    path(
      "M0-158C92-158 146-92 148-6C162 96 92 156 0 156C-92 156-162 96-148-6C-146-92-92-158 0-158Z",
      WHITE,
    ),
    twitching(
      [6, -156],
      soft("M-22-162C-62-120-24-62 24-92C-2-92-6-120 16-134C52-156 12-196-22-162Z", BLACK, 6),
    ),
    gazing(
      brows(62, -42),
      cheeks(96, 62, 24),
      line("M-12 46Q0 56 12 46", BLUSH, 7),
      pairOf(darkEye, 62, 8, 27),
      grin(76, 84),
    ),
  ],
});

export const mother = () => ({
  paper: WHITE,
  backdrop: valentine(),
  body: [
    shoulders(BLACK),
    path("M-36 110H36V160Q44 178 74 184C60 262-60 262-74 184Q-44 178-36 160Z", WHITE),
    [-2, -1, 0, 1, 2].map((i) => circle(i * 42, 290 - i * i * 10, 20, RED)),
  ],
  head: [
    path(
      "M0-178C112-178 166-96 168 0C170 50 190 84 176 118C160 156 96 160 50 146Q0 172-50 146C-96 160-160 156-176 118C-190 84-170 50-168 0C-166-96-112-178 0-178Z",
      BLACK,
    ),
    path(
      "M44-112C62-70 96-50 124-38C136 70 78 146 0 146C-78 146-130 78-126-22C-60-30 8-58 44-112Z",
      WHITE,
    ),
    mirrored(twitching([134, 50], circle(134, 88, 18, RED))),
    group({ x: -92, y: -104, scale: 0.72 }, daisy(RED, BLACK)),
    gazing(
      cheeks(80, 58, 20),
      line("M-10 48Q0 57 10 48", BLUSH, 6.5),
      lashedEyes(54, 8, 23),
      grin(76, 80, RED, DEEP_RED),
    ),
  ],
});

export const father = () => ({
  paper: WHITE,
  backdrop: sea(),
  body: [
    marked(
      shoulders(BLACK),
      line("M-210 340L-140 290L-70 340L0 290L70 340L140 290L210 340", RED, 40),
    ),
    rect(-82, 140, 164, 78, WHITE, { radius: 34 }),
  ],
  head: [
    mirrored(ear(144, 0, 24)),
    path(
      "M-138-20C-160-90-128-136-92-140C-70-190 40-190 96-166Q86-156 84-146C140-140 154-80 138-20C160 110 84 182 0 182C-84 182-160 110-138-20Z",
      BLACK,
    ),
    path(
      "M-96-100Q0-78 96-104C124-80 126-20 120 30C112 72 80 72 56 56Q28 40 0 52Q-28 40-56 56C-80 72-112 72-120 30C-126-20-122-78-96-100Z",
      WHITE,
    ),
    grin(92, 100, WHITE),
    gazing(cheeks(94, 30, 18), line("M-14 26Q0 40 14 26", BLUSH, 7), pairOf(darkEye, 56, -20, 26)),
  ],
});

export function girl() {
  const puff = group(
    { x: 116, y: -108 },
    circle(0, 0, 52, BLACK),
    around(9, () => circle(0, -46, 21, BLACK)),
  );
  const bow = [mirrored(soft("M0 0L30-17V17Z", RED, 12)), circle(0, 0, 11, DEEP_RED)];
  return {
    paper: WHITE,
    backdrop: rainbow(),
    body: [
      shoulders(BLACK),
      mirrored(path("M2 180L88 178C104 250 14 270 2 180Z", WHITE)),
      [290, 360].map((y) => circle(0, y, 20, RED)),
    ],
    head: [
      mirrored(twitching([80, -70], puff), ear(146, 38, 21)),
      ellipse(0, 16, 146, 150, BLACK),
      path(
        "M0-84C30-44 84-26 134-14C146 90 84 156 0 156C-84 156-146 90-134-14C-84-26-30-44 0-84Z",
        WHITE,
      ),
      mirrored(group({ x: 90, y: -84, rotate: 42 }, bow)),
      gazing(
        cheeks(88, 72, 20),
        line("M-12 58Q0 68 12 58", BLUSH, 7),
        lashedEyes(56, 20, 25),
        grin(86, 84),
      ),
    ],
  };
}
