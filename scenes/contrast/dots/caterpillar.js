import { circle, ellipse, group, joint, line, mirrored, part } from "../../kit/shapes.js";
import { darkEye, grin, pairOf } from "../features.js";
import { BLACK, BLUSH, DEEP_RED, GREY, RED, RED_BODY } from "../palette.js";

export function head() {
  const feeler = joint(
    { at: [16, -40], sway: { rotate: 9, rate: 0.5 }, smile: { rotate: 12 } },
    line("M16-40Q18-60 29-68", RED, 6),
    circle(31, -70, 9, RED),
  );
  return part(
    mirrored(feeler),
    circle(0, 1, 51, DEEP_RED),
    circle(0, 0, 49, RED_BODY),
    joint(
      { lookX: { x: 5 }, lookY: { y: 4 } },
      mirrored(ellipse(31, 17, 8, 6, BLUSH)),
      pairOf(darkEye, 21, -7, 11.5),
      grin(13, 30),
    ),
  );
}

/** Seen from above, heading right. */
export function segment() {
  const foot = (phase) =>
    joint({ sway: { rotate: 16, rate: 1, phase } }, line("M0 26V41H5", GREY, 9));
  return part(
    foot(0),
    group({ scaleY: -1 }, foot(0.5)),
    circle(-1, 0, 35, DEEP_RED),
    circle(1, 0, 33, RED_BODY),
    circle(-10, 0, 10, BLACK),
  );
}
