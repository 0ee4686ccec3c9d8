import { frontFace, gloss } from "../../../art/sea/features.js";
import { circle, group, joint, line, linear, mirrored, path } from "../../../kit/shapes.js";

const SPOTS = [
  [56, -10, 5],
  [74, 2, 3.5],
  [12, 24, 3.5],
];

/** About 170 across, about its centre, gliding to the right. */
export function ray() {
  return group(
    { rotate: 30 },
    joint(
      { at: [0, 44], sway: { rotate: 12, rate: 0.4, phase: 0.3 } },
      line("M0 44C-6 66 12 80 6 108", "#F2A93A", 6),
      mirrored(circle(9, 46, 10, "#F2A93A")),
    ),
    group(
      { scaleX: 0.9 },
      joint(
        { sway: { scaleX: 0.11, scaleY: -0.03, rate: 0.4 } },
        mirrored(line("M22-40Q27-54 17-60", "#FFE07A", 11)),
        path(
          "M0-46C44-48 84-22 104 18Q105 26 96 24C56 8 34 30 0 50C-34 30-56 8-96 24Q-105 26-104 18C-84-22-44-48 0-46Z",
          linear(["#FFE884", "#FBB93F"]),
        ),
        mirrored(SPOTS.map((spot) => circle(...spot, "#FFFBE6"))),
        gloss(-14, -40, 16, -18),
      ),
    ),
    group({ y: -16, rotate: -12 }, frontFace(0, 0, 0.85)),
  );
}
