import { circle, ellipse, joint, line, mirrored, part, volume } from "../../kit/shapes.js";
import { darkEye, grin, pairOf } from "../features.js";
import { BLUSH, CORAL, DEEP_RED, RED, RED_BODY, WHITE } from "../palette.js";

export function head() {
  const feeler = joint(
    { at: [16, -40], sway: { rotate: 9, rate: 0.5 }, smile: { rotate: 12 } },
    line("M16-40Q17-58 28-64", DEEP_RED, 8),
    line("M16-40Q17-58 28-64", RED, 5),
    circle(31, -66, 9, RED_BODY, { stroke: DEEP_RED, strokeWidth: 2 }),
  );
  return part(
    mirrored(feeler),
    ellipse(0, 1, 56, 51, DEEP_RED),
    ellipse(0, 0, 54, 49, RED_BODY),
    joint(
      { lookX: { x: 3 }, lookY: { y: 2 } },
      ellipse(0, 7, 45, 37, WHITE),
      mirrored(ellipse(29, 19, 8, 6.5, BLUSH)),
      pairOf(darkEye, 19, 0, 10),
      grin(16, 30, CORAL, BLUSH),
    ),
  );
}

const PINK_BODY = volume("#FF9298", "#F9636D");

/** A plump bead on two feet, which stays upright whichever way the caterpillar goes. */
function segment(fill, gloss) {
  const foot = (x, phase) =>
    joint(
      { at: [x, 18], sway: { rotate: 14, rate: 1, phase } },
      line(`M${x} 22V40`, CORAL, 9),
      ellipse(x, 43, 8.5, 6.5, CORAL),
    );
  return part(
    foot(-11, 0),
    foot(11, 0.2),
    circle(0, 0, 34, fill),
    line("M-14-21Q-7-26 2-25", gloss, 5),
  );
}

export const segments = () => [segment(PINK_BODY, "#FFC9CC"), segment(RED_BODY, BLUSH)];
