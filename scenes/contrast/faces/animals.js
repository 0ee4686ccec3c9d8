import {
  around,
  circle,
  ellipse,
  group,
  joint,
  line,
  marked,
  mirrored,
  path,
  soft,
} from "../../kit/shapes.js";
import { darkEye, edged, grin, pairOf, wideEye } from "../features.js";
import { heart } from "../motifs.js";
import { BLACK, BLUSH, DEEP_RED, RED, WHITE } from "../palette.js";
import { brows, cheeks, gazing, shoulders, twitching } from "./anatomy.js";
import { arch, fullMoon, kennel, sunburst, sunrise } from "./backdrops.js";

function muzzle(y, scale, nose = BLACK) {
  return group(
    { y, scale },
    line("M0 10V48", BLACK, 8),
    soft("M-24-8Q0-18 24-8Q20 12 0 18Q-20 12-24-8Z", nose, 9),
    grin(36, 80),
  );
}

export const panda = () => ({
  paper: WHITE,
  backdrop: sunrise(),
  body: [shoulders(BLACK), ellipse(0, 390, 112, 160, WHITE), group({ y: 330 }, heart(RED))],
  head: [
    mirrored(twitching([90, -80], circle(118, -114, 56, BLACK))),
    edged(
      BLACK,
      6,
      path(
        "M0-134C96-134 160-56 164 34C166 116 84 152 0 152C-84 152-166 116-164 34C-160-56-96-134 0-134Z",
        WHITE,
      ),
    ),
    gazing(
      mirrored(ellipse(72, 2, 47, 60, BLACK, { rotate: -28 })),
      cheeks(108, 80, 19),
      pairOf(wideEye, 62, -8, 29),
      muzzle(62, 0.8),
    ),
  ],
});

export function cat() {
  const skull = path(
    "M0-116C90-116 150-60 160 30C164 110 84 150 0 150C-84 150-164 110-160 30C-150-60-90-116 0-116Z",
    WHITE,
  );
  const ear = [
    soft("M44-104Q90-160 140-168Q160-110 138-44Z", WHITE, 14),
    soft("M88-108Q104-130 125-138Q132-112 126-82Z", BLUSH, 8),
  ];
  return {
    paper: BLACK,
    backdrop: arch(),
    body: [
      marked(
        shoulders(WHITE),
        mirrored(
          [290, 380].map((y) => soft(`M180 ${y - 26}L84 ${y + 8}L180 ${y + 22}Z`, BLACK, 8)),
        ),
      ),
      ellipse(0, 110, 120, 56, BLACK),
      group({ y: 196 }, mirrored(soft("M0 0L56-26V26Z", RED, 16)), circle(0, 0, 16, BLACK)),
    ],
    head: [
      skull,
      mirrored(twitching([90, -80], ear)),
      soft("M-11-112H11L0-60Z", BLACK, 7),
      mirrored(soft("M28-108L46-104L30-72Z", BLACK, 6)),
      gazing(
        pairOf(darkEye, 66, 4, 30),
        mirrored(twitching([60, 70], line("M92 62L156 52M92 86L144 100", BLACK, 6))),
        muzzle(54, 0.86, RED),
      ),
    ],
  };
}

export function puppy() {
  const ear = soft(
    "M70-136C130-160 178-90 178 0C178 60 128 66 118 14C110-40 100-90 70-136Z",
    BLACK,
    16,
  );
  return {
    paper: BLACK,
    backdrop: kennel(),
    body: [
      shoulders(WHITE),
      [circle(-92, 300, 36, BLACK), circle(84, 372, 46, BLACK)],
      line("M-84 156Q0 206 84 156", BLACK, 34),
      circle(0, 220, 24, RED),
    ],
    head: [
      edged(
        BLACK,
        7,
        path(
          "M0-154C84-154 128-96 130-10C150 96 90 158 0 158C-90 158-150 96-130-10C-128-96-84-154 0-154Z",
          WHITE,
        ),
      ),
      mirrored(twitching([84, -130], ear)),
      gazing(
        ellipse(55, -24, 45, 54, BLACK, { rotate: -14 }),
        cheeks(92, 66, 18),
        darkEye(-54, -18, 24),
        wideEye(54, -18, 28),
        muzzle(40, 1.16),
      ),
    ],
  };
}

export const lion = () => ({
  paper: WHITE,
  backdrop: sunburst(),
  body: [shoulders(BLACK), ellipse(0, 390, 90, 150, WHITE)],
  head: [
    joint(
      { sway: { rotate: 4, rate: 0.15 }, smile: { scale: 0.03 } },
      circle(0, 0, 150, BLACK),
      around(12, () => circle(0, -142, 43, BLACK)),
    ),
    mirrored(twitching([70, -70], circle(88, -92, 33, WHITE), circle(91, -95, 16, BLUSH))),
    path(
      "M0-78Q20-110 50-102C100-84 124-30 124 24C124 94 64 132 0 132C-64 132-124 94-124 24C-124-30-100-84-50-102Q-20-110 0-78Z",
      WHITE,
    ),
    gazing(brows(52, -50), cheeks(82, 46, 18), pairOf(darkEye, 52, -10, 23), muzzle(30, 1, RED)),
  ],
});

const feather = ([x, y]) => group({ x, y }, soft("M-24 0H24C22 36-22 36-24 0Z", RED, 4));

export const owl = () => ({
  paper: RED,
  backdrop: fullMoon(),
  body: [
    ellipse(0, 330, 172, 240, BLACK),
    mirrored(path("M136 180C196 250 196 400 150 500C90 400 84 260 136 180Z", BLUSH)),
    [
      [-36, 216],
      [36, 216],
      [0, 280],
      [-36, 344],
      [36, 344],
    ].map(feather),
  ],
  head: [
    mirrored(twitching([100, -90], soft("M50-124Q120-130 152-168Q172-110 140-50Z", BLACK, 10))),
    ellipse(0, 12, 176, 150, BLACK),
    path(
      "M0-52C40-116 150-96 150 6C150 84 70 124 0 136C-70 124-150 84-150 6C-150-96-40-116 0-52Z",
      WHITE,
    ),
    gazing(
      pairOf(darkEye, 70, -4, 40),
      cheeks(88, 70, 17),
      joint(
        { at: [0, 50], mouth: { scaleY: 0.75, scaleX: 0.3 } },
        soft("M-17 54H17Q12 76 0 82Q-12 76-17 54Z", DEEP_RED, 6),
      ),
      soft("M0 28Q19 32 24 50Q13 74 0 86Q-13 74-24 50Q-19 32 0 28Z", RED, 7),
    ),
  ],
});
