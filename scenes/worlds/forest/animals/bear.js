import { features, head, sheen, whiskerLips } from "../../../art/anatomy.js";
import { cheeks, eyes, openMouth } from "../../../art/face.js";
import {
  circle,
  ellipse,
  glow,
  joint,
  line,
  marked,
  mirrored,
  part,
  path,
  soft,
  volume,
} from "../../../kit/shapes.js";

const COAT = volume("#BC7F52", "#8A5238");
const PALE = volume("#FFE9C9", "#EBC294");
const NOSE = "#442A33";
const SHOULDER = [-34, -98];
const rate = 1;

function face() {
  return [
    mirrored(
      joint(
        { at: [30, -28], sway: { rotate: 6, rate: 0.3 } },
        circle(37, -35, 17, COAT),
        circle(37, -35, 9.5, "#F3C6A0"),
      ),
    ),
    path("M0-43C30-43 50-22 51 4C52 30 28 42 0 42S-52 30-51 4C-50-22-30-43 0-43Z", COAT),
    sheen(-18, -28, 18),
    cheeks(33, 15, 11),
    features(
      ellipse(0, 19, 21, 18, PALE),
      openMouth(0, 22, 15),
      whiskerLips(0, 16, 0.8, NOSE),
      soft("M-6 9Q0 7 6 9L0 15Z", NOSE, 5),
      ellipse(-2, 8, 2.6, 1.2, "#FFFFFF99"),
      eyes(21, -6, 6.4),
    ),
  ];
}

function foot(x, phase) {
  return joint(
    { walk: { y: 4, rate, phase } },
    line(`M${x}-36V-16`, "#915A3C", 32),
    ellipse(x * 1.15, -8, 20, 10, COAT),
  );
}

/** Faces the front. Reads `walk` and `wave`. */
export function bear() {
  return part(
    foot(-22, 0),
    foot(22, 0.5),
    marked(
      path("M0-122C34-122 52-84 52-56C52-26 28-18 0-18S-52-26-52-56C-52-84-34-122 0-122Z", COAT),
      ellipse(0, -58, 30, 32, PALE),
      ellipse(0, -102, 46, 18, glow("#5E3428"), { opacity: 0.4 }),
    ),
    line("M38-96Q58-76 40-60", "#965E3E", 24),
    joint(
      { at: SHOULDER, wave: { rotate: 100 } },
      joint(
        { at: SHOULDER, wave: { rotate: 16, rate: 1.1 } },
        line("M-36-96Q-52-80-55-56", "#A66C46", 25),
        ellipse(-55, -60, 6.5, 6, PALE),
        [-62, -55.5, -49].map((x, toe) => circle(x, toe === 1 ? -49 : -51.5, 2.4, "#F8DDB8")),
      ),
    ),
    head(0, -142, { wave: { rotate: -7 } }, face()),
  );
}
