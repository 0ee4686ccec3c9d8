import { circle, ellipse, joint, line, mirrored, part, path } from "../../kit/shapes.js";
import { grin, pairOf, wideEye } from "../features.js";
import { BLACK, BLUSH, RED_BODY } from "../palette.js";

export function bigCherry() {
  return part(
    joint(
      { at: [0, -74], sway: { rotate: 9, rate: 0.3 } },
      line("M0-72Q-1-90-11-99", BLACK, 7),
      path("M0-84Q8-110 38-100Q28-76 0-84Z", BLACK),
    ),
    circle(0, 0, 78, RED_BODY),
    line("M-54-37Q-47-50-33-58", BLUSH, 7),
    joint(
      { lookX: { x: 6 }, lookY: { y: 7 } },
      mirrored(ellipse(47, 30, 11, 8, BLUSH)),
      pairOf(wideEye, 35, -2, 20),
      grin(22, 42),
    ),
  );
}

export function littleCherry() {
  return part(
    circle(0, 0, 30, RED_BODY),
    mirrored(ellipse(19, 11, 5, 3.6, BLUSH)),
    line("M-6 11Q0 18 6 11", BLACK, 3.5),
    pairOf(wideEye, 12, -3, 8.5),
  );
}
