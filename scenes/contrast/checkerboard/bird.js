import { ellipse, group, joint, line, mirrored, part, path, soft } from "../../kit/shapes.js";
import { darkEye, pairOf } from "../features.js";
import { BLACK, BLUSH, DEEP_RED, RED, RED_BODY, WHITE } from "../palette.js";

const BODY = "M0-56C36-56 54-26 57 6C60 40 34 56 0 56C-34 56-60 40-57 6C-54-26-36-56 0-56Z";
const WING = "M44-10C66-8 76 18 70 44Q62 44 59 36Q52 42 47 32C38 24 36 4 44-10Z";

export function bird() {
  const plume = (rotate, scale) =>
    group({ y: -50, rotate, scale }, path("M0 0C-14-16-9-32 0-32C9-32 14-16 0 0Z", RED));
  const wing = joint(
    { at: [46, -4], flying: { rotate: -72 } },
    joint({ at: [46, -4], flying: { rotate: 22, rate: 1.2 } }, soft(WING, DEEP_RED, 4)),
  );
  return part(
    joint({ flying: { y: -7 } }, mirrored(line("M18 50V67M8 73L18 66L29 73", BLACK, 5.5))),
    joint({ at: [0, -50], sway: { rotate: 8, rate: 0.4 }, lookX: { rotate: -10 } }, [
      plume(-38, 0.8),
      plume(38, 0.8),
      plume(0, 1),
    ]),
    mirrored(wing),
    path(BODY, RED_BODY),
    line("M-21 35Q-14 44-7 36Q0 46 7 36Q14 44 21 35", DEEP_RED, 4),
    joint(
      { lookX: { x: 6 }, lookY: { y: 3 } },
      mirrored(ellipse(37, 11, 9, 6.5, BLUSH)),
      pairOf(darkEye, 24, -13, 12.5),
      joint({ at: [0, 4], mouth: { scaleY: 0.8 } }, soft("M-8 6H8L0 16Z", BLACK, 5)),
      soft("M-10 4Q0-3 10 4L0 14Z", WHITE, 3),
    ),
  );
}
