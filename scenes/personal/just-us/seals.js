import { cheek } from "../../art/face.js";
import { heart } from "../../art/scenery.js";
import {
  circle,
  ellipse,
  glow,
  group,
  line,
  linear,
  path,
  soft,
  volume,
} from "../../kit/shapes.js";

const DARK = "#131D3D";
const PARENT = { light: "#7189C2", mid: "#5B72AC", dark: "#3B4E86", muzzle: "#93A7D6" };
const PUP = { light: "#B4C3E6", mid: "#9AADD9", dark: "#6C82B8", muzzle: "#CBD6F0" };

const BODY =
  "M-54-124C-60-88-88-68-118-54C-134-47-146-54-152-68L-168-60C-164-16-130 0-88 0H8C60 0 66-56 42-104Z";
const TAIL =
  "M-158-52C-182-52-202-70-198-84C-186-90-168-82-162-72C-168-88-162-106-150-108C-138-98-138-72-150-54Z";
const HEAD =
  "M0-52C28-52 47-36 54-14C66-10 72 0 71 12C69 36 36 50 0 50C-36 50-58 28-58 0S-34-52 0-52Z";

function head({ light, mid, dark, muzzle }) {
  return [
    path(HEAD, volume(light, mid)),
    ellipse(-6, -34, 28, 12, glow(muzzle), { opacity: 0.6 }),
    ellipse(49, 14, 21, 16, muzzle),
    group({ opacity: 0.6 }, cheek(6, 17, 16)),
    ellipse(20, -25, 6, 3.4, dark, { opacity: 0.6, rotate: -10 }),
    line("M9-8Q19 3 30-7", DARK, 3.8),
    line("M64 10Q58 28 38 22", DARK, 2.4),
    [
      [44, 9],
      [51, 13],
      [43, 16],
    ].map(([x, y]) => circle(x, y, 1.2, dark)),
    line("M36 13Q24 14 14 22M37 18Q27 22 21 32", "#DCE5FA99", 1.2),
    ellipse(66, 2, 7.5, 7, DARK),
    ellipse(64, -1, 2.6, 1.4, "#FFFFFF66"),
  ];
}

/** Lies on the origin, facing right. */
function seal(coat, headPose, ...extras) {
  const flipper = linear([coat.mid, coat.dark]);
  return [
    ellipse(-46, 0, 135, 14, glow(DARK), { opacity: 0.6 }),
    path(TAIL, flipper),
    path("M30-34C52-28 74-12 72-2C60 6 32 2 20-8Z", coat.dark),
    path(BODY, linear([coat.light, coat.dark], [0.6, 0], [0.4, 1])),
    ellipse(22, -42, 34, 38, glow(coat.muzzle), { opacity: 0.55 }),
    [
      [-72, -56, 7],
      [-96, -42, 5],
      [-70, -36, 4],
    ].map(([x, y, r]) => ellipse(x, y, r, r * 0.75, coat.dark, { opacity: 0.55 })),
    path(
      "M-26-46C-32-26-54-12-52 2C-36 12-4 2 4-16C8-30 2-42-2-48Z",
      linear([`${coat.mid}00`, [0.45, coat.mid], coat.light]),
    ),
    group(headPose, extras, head(coat)),
  ];
}

/** A parent and pup nose to nose on an ice floe, about 470 wide and 200 high above the origin. */
export function sealsOnIce() {
  const floe = "M-224-2L-176-24L-40-30L150-26L224-6L206 16L110 22L70 29L-90 27L-190 18Z";
  return [
    ellipse(0, 34, 250, 36, glow("#3C5596"), { opacity: 0.5 }),
    group({ y: 14 }, soft(floe, "#22335F", 10)),
    soft(floe, linear(["#2F4379", "#43598F"]), 10),
    group({ x: -28 }, seal(PARENT, { y: -122, rotate: 20 })),
    group(
      { x: 88, y: 2, scale: 0.6, scaleX: -1 },
      seal(
        PUP,
        { y: -116, rotate: -22, scale: 1.2 },
        line("M-6-50q-6-13 3-18M3-50q2-11 12-11", PUP.light, 4.5),
      ),
    ),
    group(
      { x: 66, y: -160, rotate: 12 },
      circle(0, 0, 38, glow("#C9708F", 0), { opacity: 0.35 }),
      group({ scale: 0.8 }, heart(volume("#D98CA5", "#A9587C"))),
    ),
  ];
}
