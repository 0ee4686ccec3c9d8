import {
  circle,
  ellipse,
  group,
  joint,
  line,
  mirrored,
  part,
  path,
  soft,
} from "../../kit/shapes.js";
import { darkEye, grin } from "../features.js";
import { BLACK, BLUSH, GREY, RED_BODY, WHITE } from "../palette.js";

// As light as GREY, for the same reason.
const LIPS = "#FA5A63";
const HINGE = [0, -150];
const WING_CASE = path(
  "M1.5-168C66-168 104-116 104-64C104-38 76-32 52-32C10-32 1.5-70 1.5-110Z",
  RED_BODY,
);

function leg(x, colour, phase) {
  const out = x / 45;
  return joint(
    {
      at: [x, -42],
      heading: { rotate: 17, rate: 1, phase },
      walking: { y: 4, rate: 1, phase: phase + 0.25 },
    },
    line(`M${x}-42Q${x + out * 10}-24 ${x + out * 6}-5`, colour, 9),
    joint({ heading: { x: 5 } }, ellipse(x + out * 6, -4, 10, 6.5, colour)),
  );
}

function wings() {
  const wing = joint(
    { at: HINGE, open: { rotate: -34, scale: 0.28 } },
    joint(
      { at: HINGE, open: { rotate: 6, rate: 1.2 } },
      soft("M6-148C50-140 86-90 70-58C50-34 10-80 6-148Z", GREY, 10),
    ),
  );
  const spots = [
    circle(34, -132, 16, BLACK),
    circle(76, -88, 18, BLACK),
    circle(38, -66, 18, BLACK),
  ];
  const cover = joint(
    { at: HINGE, open: { rotate: -68, x: 6, scaleX: -0.24 } },
    WING_CASE,
    spots,
    line("M60-139Q70-131 77-119", BLUSH, 6),
  );
  return [mirrored(wing), mirrored(cover)];
}

function head() {
  const antenna = joint(
    { at: [18, -48], sway: { rotate: 8, rate: 0.45 }, smile: { rotate: 10 } },
    line("M18-48Q20-82 40-92", BLACK, 7),
    circle(43, -93, 11, BLACK),
  );
  return [
    joint({ at: [0, -30], heading: { rotate: 20 } }, mirrored(antenna)),
    ellipse(0, 0, 59, 55, GREY),
    path("M-59 12C-72-80 72-80 59 12Z", BLACK),
    joint(
      { heading: { x: 3 } },
      path("M0-22C14-46 52-36 52 4C52 34 26 49 0 49C-26 49-52 34-52 4C-52-36-14-46 0-22Z", WHITE),
      joint(
        { heading: { x: 3 } },
        mirrored(circle(33, 20, 8, BLUSH)),
        [-22, 22].map((x) => darkEye(x, -4, 12, { glint: GREY })),
        grin(17, 38, LIPS, BLUSH),
      ),
    ),
  ];
}

/** Stands on the origin. Her head swings round to the side that `heading` (-1 to 1) points to. */
export function ladybird() {
  return part(
    [-36, 22, 76].map((x, i) => leg(x, GREY, i / 2 + 0.5)),
    [-70, -8, 54].map((x, i) => leg(x, BLACK, i / 2)),
    path(
      "M0-168C46-168 80-116 80-68C80-34 44-26 0-26C-44-26-80-34-80-68C-80-116-46-168 0-168Z",
      BLACK,
    ),
    wings(),
    joint(
      {
        at: [0, -70],
        heading: { x: 84, y: -6, rotate: 4 },
        open: { y: -44 },
        walking: { y: 2, rate: 1 },
      },
      group({ y: -76 }, head()),
    ),
  );
}
