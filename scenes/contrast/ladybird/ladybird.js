import {
  circle,
  ellipse,
  group,
  joint,
  line,
  mirrored,
  part,
  path,
  silhouette,
  soft,
} from "../../kit/shapes.js";
import { darkEye, grin } from "../features.js";
import { BLACK, BLUSH, CORAL, RED, RED_BODY, WHITE } from "../palette.js";

// A white margin keeps her head apart from the black flowers that she passes.
const HALO = 6;
const HINGE = [0, -150];
const WING_CASE = path(
  "M1.5-168C66-168 104-116 104-64C104-38 76-32 52-32C10-32 1.5-70 1.5-110Z",
  RED_BODY,
);

function leg(x, phase) {
  const side = Math.sign(x);
  // In flight the outer pair swing out as arms and the inner pair draw together.
  const tuck =
    Math.abs(x) > 40
      ? { x: -side * 26, y: -40, rotate: -side * 62 }
      : { x: -side * 8, y: -4, rotate: -side * 12 };
  return joint(
    {
      at: [x, -42],
      open: tuck,
      heading: { rotate: 17, rate: 1, phase },
      walking: { y: 3, rate: 1, phase: phase + 0.25 },
    },
    line(`M${x}-46V-12`, BLACK, 14),
    joint({ heading: { x: 5 } }, ellipse(x + side * 2, -7, 14, 10, RED)),
  );
}

function wings() {
  const wing = joint(
    { at: HINGE, open: { rotate: -15, scale: 0.18 } },
    joint(
      { at: HINGE, open: { rotate: 6, rate: 1.2 } },
      soft("M6-148C50-140 86-90 70-58C50-34 10-80 6-148Z", BLUSH, 10),
    ),
  );
  const cover = joint(
    { at: HINGE, open: { rotate: -58, x: 2, y: 14, scale: -0.15 } },
    joint(
      { at: HINGE, open: { rotate: 4, rate: 1.2, phase: 0.15 } },
      WING_CASE,
      [circle(40, -130, 14, BLACK), circle(82, -84, 15, BLACK), circle(40, -66, 18, BLACK)],
      line("M66-134Q75-126 81-115", BLUSH, 6),
    ),
  );
  return { under: mirrored(wing), covers: mirrored(cover) };
}

/** It slims to a round tummy when the wing cases lift off it. */
function body() {
  return joint(
    { open: { scaleX: -0.38 } },
    path(
      "M0-166C46-166 80-120 80-78C80-42 44-26 0-26C-44-26-80-42-80-78C-80-120-46-166 0-166Z",
      BLACK,
    ),
    joint({ show: "open" }, ellipse(0, -66, 44, 27, RED)),
  );
}

function skull() {
  const antenna = joint(
    { at: [18, -48], sway: { rotate: 8, rate: 0.45 }, smile: { rotate: 10 } },
    line("M18-48Q18-84 34-98", BLACK, 7),
    circle(37, -101, 11, BLACK),
  );
  return [
    joint({ at: [0, -30], heading: { rotate: 16 } }, mirrored(antenna)),
    ellipse(0, 0, 64, 58, BLACK),
  ];
}

function face() {
  return [
    joint(
      { heading: { x: 3 } },
      path("M0-24C16-50 56-38 56 4C56 34 28 52 0 52C-28 52-56 34-56 4C-56-38-16-50 0-24Z", WHITE),
      joint(
        { heading: { x: 3 } },
        mirrored(ellipse(35, 21, 10, 8, BLUSH)),
        [-24, 24].map((x) => darkEye(x, -3, 13)),
        grin(18, 38, CORAL, BLUSH),
      ),
    ),
  ];
}

/** Stands on the origin. Her head swings round to the side that `heading` (-1 to 1) points to. */
export function ladybird() {
  const { under, covers } = wings();
  const neck = {
    at: [0, -70],
    heading: { x: 62, y: -4, rotate: 4 },
    open: { y: -58 },
    walking: { y: 2, rate: 1 },
  };
  const head = (...shapes) => joint(neck, group({ y: -84 }, shapes));
  return part(
    head(skull().map((shape) => silhouette(shape, WHITE, HALO))),
    under,
    [-58, -32, 32, 58].map((x, i) => leg(x, i / 2)),
    body(),
    covers,
    head(skull(), face()),
  );
}
