import { cheek, eye, INK } from "../../../art/face.js";
import { gloss } from "../../../art/sea/features.js";
import { joint, line, linear, marked, part, path, soft } from "../../../kit/shapes.js";

const FIN = linear(["#4FA8F0", "#2F7FDC"]);

/** About 190 long, about its centre. */
export function dolphin() {
  return part(
    soft("M18-36C10-54-6-62-20-60C-12-50-12-42-16-30Z", FIN, 4),
    joint(
      { at: [-68, 18], sway: { rotate: 16, rate: 0.9 } },
      soft(
        "M-62 12C-74 4-92 6-102 16C-92 22-84 24-78 27C-76 36-74 44-66 52C-56 42-54 26-62 12Z",
        "#3585DF",
        3,
      ),
    ),
    marked(
      path(
        "M98 7C98 0 88-3 77-4C74-27 52-40 20-40C-24-40-58-14-74 16L-63 27C-44 16-20 25 14 28C44 30 66 22 83 16C93 14 98 11 98 7Z",
        linear(["#62BAF8", "#2C7ADA"]),
      ),
      path("M102 7Q78 12 60 6C36 2 0 4-50 22V36H102Z", linear(["#FFFFFF", "#D2E9FF"])),
      gloss(36, -28, 22, 10),
    ),
    line("M90 9Q72 13 62 5", INK, 2),
    cheek(43, 3, 9),
    eye(54, -11, 6.6),
    joint(
      { at: [18, 14], sway: { rotate: 12, rate: 0.6 } },
      path("M28 14C26 32 10 46-4 45C-4 32 2 20 8 12Q20 4 28 14Z", FIN),
    ),
  );
}
