import { circle, ellipse, group, joint, line, part, path, soft } from "../../kit/shapes.js";
import { wideEye } from "../features.js";
import { BLACK, BLUSH, RED, RED_BODY } from "../palette.js";

const BODY = "M82 0C80-34 46-56 10-56C-26-56-52-26-66 0C-52 26-26 56 10 56C46 56 80 34 82 0Z";
const TAIL =
  "M-56 0C-70-28-90-44-114-46C-112-24-106-10-96 0C-106 10-112 24-114 46C-90 44-70 28-56 0Z";
const FIN = "M26-50C14-76-14-82-40-74C-32-62-32-48-36-34Z";

const aboveAndBelow = (...shapes) => [shapes, group({ scaleY: -1 }, shapes)];
const wagging = (...shapes) =>
  joint({ at: [-54, 0], sway: { rotate: 13, rate: 0.8 }, curl: { rotate: -20 } }, shapes);

/**
 * Faces right. Its body is the same either way up, so it can swim in any direction: as `roll` goes
 * from 0 to 1, its face slides over to be upright when it heads left.
 */
export function fish() {
  return part(
    wagging(soft(TAIL, RED, 6), aboveAndBelow(line("M-76-8Q-86-22-100-29", BLACK, 5))),
    aboveAndBelow(soft(FIN, RED, 5), line("M6-57Q-16-55-33-41", BLACK, 5)),
    path(BODY, RED_BODY),
    line("M14-46Q-6 0 14 46", BLACK, 7),
    line("M-16-33Q-33-22-19-11Q-37 0-19 11Q-33 22-16 33", BLACK, 5),
    line("M-41-14Q-53-7-43 0Q-53 7-41 14", BLACK, 4.5),
    joint({ roll: { y: -34 } }, ellipse(30, 17, 9, 7, BLUSH)),
    joint({ roll: { scaleY: -2 } }, line("M47 20Q59 29 71 15", BLACK, 5.5)),
    joint({ at: [44, -14], roll: { y: 28, rotate: 180 } }, wideEye(44, -14, 18)),
  );
}

export function bubble() {
  return part(circle(0, 0, 17, RED), line("M-9-1Q-8-8-1-9", BLUSH, 4));
}
