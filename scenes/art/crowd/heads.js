// Animal heads, each about 72 wide without its ears and centred on the origin.
import {
  around,
  circle,
  ellipse,
  group,
  joint,
  line,
  linear,
  mirrored,
  path,
  soft,
  volume,
} from "../../kit/shapes.js";
import { cheeks, eyes, INK, openMouth } from "../face.js";

const CREAM = "#FFF4E4";
const INNER_EAR = linear(["#FFC9D0", "#F99BB0"]);
const ROUND_SKULL = "M0-32C22-32 37-16 37 4C37 23 21 31 0 31S-37 23-37 4C-37-16-22-32 0-32Z";

const TRUNK = "M-8 1C-10 22-5 39 11 39C20 39 26 33 27 26Q23 20 17 23C15 30 7 30 8 1Z";

const COATS = {
  bear: volume("#CF9564", "#9C6340"),
  rabbit: volume("#FFFFFF", "#E6D7DE"),
  fox: volume("#FFA552", "#EE6F32"),
  panda: volume("#FFFFFF", "#D9DFF0"),
  koala: volume("#BFC5D6", "#8890AC"),
  mouse: volume("#E9D5C6", "#BFA192"),
  lion: volume("#FFE08A", "#F7B542"),
  elephant: volume("#C3BCF5", "#8F88D9"),
};
export const PANDA_BLACK = volume("#454E73", "#222945");

export const pawColour = (kind) => (kind === "panda" ? PANDA_BLACK : COATS[kind]);

/** The right ear and its reflection, which twitch about `at`. */
function ears(at, swing, ...shapes) {
  const moves = { sway: { rotate: swing / 2, rate: 0.35 }, joy: { rotate: swing, rate: 1.6 } };
  return mirrored(joint({ at, ...moves }, shapes));
}

function snout(nose, width = 6) {
  return [
    openMouth(0, 15.5, 12),
    line("M-7 15.5Q-2 19.5 0 13Q2 19.5 7 15.5", INK, 1.7),
    soft(`M${1 - width} 7.5Q0 5.5 ${width - 1} 7.5L0 11.5Z`, nose, 3),
    ellipse(-1.5, 7, 1.8, 0.9, "#FFFFFF80"),
  ];
}

const muzzle = (fill) => ellipse(0, 14.5, 15, 12.5, fill);

const ring = (count, reach, radius, fill) => around(count, () => circle(0, -reach, radius, fill));

const FEATURES = {
  bear: (coat) => ({
    behind: ears([22, -20], 9, circle(26, -26, 13, coat), circle(26, -26, 7, "#F3CDA6")),
    markings: muzzle("#F9E0C0"),
    nose: snout("#4A2F33"),
  }),
  rabbit: (coat) => ({
    behind: ears(
      [13, -24],
      11,
      group(
        { x: 17, y: -46, rotate: 10 },
        ellipse(0, 0, 11, 26, coat),
        ellipse(0, 1, 5.5, 19, INNER_EAR),
      ),
    ),
    skull: "M0-31C20-31 31-16 34 3C37 22 20 31 0 31S-37 22-34 3C-31-16-20-31 0-31Z",
    nose: snout("#F47C97", 4),
  }),
  fox: (coat) => ({
    behind: ears(
      [20, -20],
      8,
      soft("M9-28Q20-46 32-48Q38-32 32-14Z", coat, 5),
      soft("M18-27Q23-37 29-40Q32-30 29-20Z", "#7A3B35", 2),
    ),
    skull: "M0-31C22-31 33-17 36-2L43 9Q30 31 0 31T-43 9L-36-2C-33-17-22-31 0-31Z",
    markings: path(
      "M0 10C8 8 14-2 43 9Q30 31 0 31T-43 9C-14-2-8 8 0 10Z",
      linear(["#FFFFFF", "#FFE6CF"]),
    ),
    nose: snout(INK, 5),
  }),
  panda: () => ({
    behind: ears([22, -20], 9, circle(27, -25, 13, PANDA_BLACK)),
    markings: mirrored(ellipse(16.5, -1, 10, 12.5, PANDA_BLACK, { rotate: -28 })),
    gaze: [
      joint(
        { at: [0, -3], hide: "joy", blink: { scaleY: -0.8 } },
        mirrored(ellipse(15, -3, 6, 6.7, "#FFFFFF")),
        eyes(14.6, -3, 4.7),
      ),
      joint({ show: "joy" }, mirrored(line("M11-1Q15.5-8 20-1", "#FFFFFF", 2.4))),
    ],
    nose: snout(INK, 5),
  }),
  koala: (coat) => ({
    behind: ears(
      [24, -14],
      7,
      group(
        { x: 33, y: -19 },
        ring(9, 12, 7, "#A3AAC2"),
        circle(0, 0, 15, coat),
        circle(1, 1, 10, "#FBE7EE"),
      ),
    ),
    markings: ellipse(0, 21, 14, 9, "#E9ECF5"),
    nose: [
      openMouth(0, 19, 10),
      line("M-6 19.5Q0 24 6 19.5", INK, 1.7),
      ellipse(0, 5, 8, 11, PANDA_BLACK),
      ellipse(-2.5, 0, 2, 3.4, "#FFFFFF59"),
    ],
  }),
  mouse: (coat) => ({
    behind: ears([18, -16], 8, circle(27, -27, 20, coat), circle(27, -27, 13.5, INNER_EAR)),
    skull: "M0-27C19-27 32-12 32 5C32 21 14 31 0 31S-32 21-32 5C-32-12-19-27 0-27Z",
    nose: [snout("#F0708E", 4.5), mirrored(line("M19 14 39 11M19 18 37 21", "#8A6F68", 1.1))],
  }),
  lion: (coat) => ({
    behind: [
      ring(12, 34, 13.5, linear(["#EE8B3D", "#C85F2E"])),
      mirrored(circle(25, -25, 9.5, coat), circle(25, -25, 5, "#E8964A")),
    ],
    skull: "M0-30C20-30 33-15 33 3C33 21 19 30 0 30S-33 21-33 3C-33-15-20-30 0-30Z",
    markings: muzzle(CREAM),
    nose: snout("#9B4B35"),
  }),
  elephant: (coat) => ({
    behind: ears(
      [24, 0],
      8,
      path("M20-18C34-38 56-28 54-4C53 18 38 30 24 16Z", coat),
      path("M28-13C37-27 49-20 47-4C46 11 38 19 29 11Z", INNER_EAR),
    ),
    skull: "M0-33C21-33 32-17 32 2C32 21 19 31 0 31S-32 21-32 2C-32-17-21-33 0-33Z",
    nose: [
      openMouth(-9, 17, 10),
      joint(
        { at: [0, 4], sway: { rotate: 5, rate: 0.3 }, joy: { rotate: -22 } },
        group({ x: 1, y: 2.5 }, path(TRUNK, linear(["#5D54AD00", [0.4, "#5D54AD99"]]))),
        path(TRUNK, linear(["#CFC9FA00", [0.25, "#D3CDFB"], "#BBB3F3"])),
        line("M-4 12Q0 14 4 12M-3 18Q1 20 5 17.5", "#7A72C6", 1.3),
      ),
    ],
  }),
};

/** A head that blinks, looks about, and reads `joy` and `mouth`. */
export function animalHead(kind) {
  const coat = COATS[kind];
  const {
    behind,
    skull = ROUND_SKULL,
    markings,
    gaze = eyes(15, -3, 4.5),
    nose,
  } = FEATURES[kind](coat);
  return [behind, path(skull, coat), markings, cheeks(23.5, 14, 8), gaze, nose];
}
