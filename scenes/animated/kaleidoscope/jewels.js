// The pieces of glass. Each is about 50 in radius, and its top points away from the centre. All but
// the beads are their own mirror image, so one that lies along a mirror need not be cut there.
import { cheeks, INK, smile } from "../../art/face.js";
import { sparkle, star } from "../../art/scenery.js";
import {
  around,
  circle,
  ellipse,
  group,
  line,
  linear,
  mirrored,
  part,
  path,
  radial,
  soft,
} from "../../kit/shapes.js";

// Light, middle and dark, which chamber.js picks by their place in this list. Even the darks are
// lighter than the rosette, so that no piece melts into it.
const TINTS = [
  ["#FFDCE4", "#FF9CB4", "#FF7898"],
  ["#FFE8B8", "#FFAE48", "#FF8A2A"],
  ["#FFF6B0", "#FFD52E", "#FFAA14"],
  ["#E6FFB0", "#92EC58", "#48D060"],
  ["#C8FFF0", "#4CF0D4", "#1CD4C4"],
  ["#DCF6FF", "#8CE0FF", "#58C8FF"],
  ["#FFF4C8", "#FFDC78", "#FFB85A"],
  ["#FFE2F8", "#FFAAE8", "#FF8ADA"],
];
const GOLD = TINTS[2];

const lit = ([light, middle, dark]) =>
  radial([light, [0.42, middle], [0.8, dark]], [0.5, 0.62], 0.62);
const bevel = ([, middle, dark]) => linear([middle, dark]);
const INLAY = { stroke: "#FFFFFFB8", strokeWidth: 1.6 };
const glint = (y, radius) => group({ y }, sparkle(radius, "#FFFFFF"));
const shine = (data, width = 3.4) => mirrored(line(data, "#FFFFFFC4", width));

function bead(x, y, radius, [light, middle, dark]) {
  return group(
    { x, y, scale: radius / 10 },
    circle(0, 0, 10, radial([light, [0.55, middle], dark], [0.5, 0.66], 0.66)),
    ellipse(0, -5, 3.8, 2.2, "#FFFFFFE6"),
  );
}

function face(y, scale) {
  const eye = [ellipse(10, -3, 3.8, 4.5, INK), circle(11, -4.7, 1.5, "#FFFFFF")];
  return group({ y, scale }, mirrored(eye), cheeks(16, 5, 6), smile(0, 5, 10));
}

function petal(tint, accent) {
  const drop = (fill, options) =>
    path("M0 56C-18 34-36 10-34-14S-12-46 0-58C12-46 32-38 34-14S18 34 0 56Z", fill, options);
  return part(
    drop(bevel(tint)),
    group({ scale: 0.88 }, drop(lit(tint), INLAY)),
    group({ y: 10, scale: 0.56 }, drop("#FFFFFFCC")),
    group({ y: 10, scale: 0.49 }, drop(lit(accent))),
    bead(0, -32, 6, accent),
    shine("M-25-12Q-25-28-14-36"),
  );
}

function sweetheart(tint) {
  const plump = (fill, options) =>
    path(
      "M0 44C-20 34-48 14-48-12C-48-42-12-48 0-26C12-48 48-42 48-12C48 14 20 34 0 44Z",
      fill,
      options,
    );
  return part(
    plump(bevel(tint)),
    group({ scale: 0.9 }, plump(lit(tint), INLAY)),
    shine("M-35-13Q-34-26-22-27", 4),
    face(2, 1.1),
  );
}

function smilingStar(tint) {
  return part(
    star(58, tint[2]),
    star(52, tint[0]),
    star(49.5, lit(tint)),
    around(5, () => path("M0-46L7-22L0-12L-7-22Z", linear(["#FFFFFF99", "#FFFFFF00"]))),
    face(1, 1),
  );
}

function brilliant(tint) {
  return part(
    circle(0, 0, 45, bevel(tint)),
    circle(0, 0, 41, radial([tint[1], [0.6, tint[1]], tint[2]]), INLAY),
    around(8, (i) => path("M0-41L9.2-22.2H-9.2Z", tint[0], { opacity: 0.5 + (i % 2) * 0.35 })),
    path("M-9-22H9L22-9V9L9 22H-9L-22 9V-9Z", linear(["#FFFFFF", tint[0], tint[1]])),
    glint(-24, 15),
  );
}

function blossom(tint, accent) {
  const leaf = path(
    "M0-4C-26-22-20-50 0-50S26-22 0-4Z",
    linear([tint[2], [0.55, tint[1]], tint[0]]),
    {
      stroke: tint[0],
      strokeWidth: 1.6,
    },
  );
  return part(
    around(6, () => leaf),
    bead(0, 0, 15, accent),
    around(6, () => line("M0-24V-37", "#FFFFFFAA", 3)),
  );
}

function crystal([light, middle, dark]) {
  return part(
    soft("M0-56L33-10L0 56L-33-10Z", dark, 7),
    path("M0-56L33-10L0 56L-33-10Z", linear([middle, dark]), INLAY),
    path("M0-56L-33-10H33Z", linear([light, middle])),
    line("M0-54V54M-32-10H32", light, 1.4),
    path("M0-33L18-10L0 28L-18-10Z", linear(["#FFFFFF", [0.4, light], middle])),
    glint(-33, 11),
  );
}

function lotus(tint, accent) {
  const blade = (colours) =>
    path("M0 0C-26-30-22-64 0-88C22-64 26-30 0 0Z", lit(colours), {
      stroke: colours[0],
      strokeWidth: 2,
    });
  return group(
    { y: 42 },
    mirrored(group({ rotate: 32, scale: 0.84 }, blade(accent))),
    group({ scale: 1.1 }, blade(tint), shine("M-11-46Q-11-60-4-71", 3)),
    bead(0, -4, 10, accent),
  );
}

function beads(tint, accent) {
  return part(bead(0, 0, 23, tint), bead(7, -40, 15, accent), bead(7, 40, 15, accent));
}

/** Every cut in every tint, but the star only in gold. The string of beads comes last. */
export function jewelArt() {
  return [petal, smilingStar, lotus, sweetheart, crystal, blossom, brilliant, beads].map((cut) =>
    cut === smilingStar
      ? [cut(GOLD)]
      : TINTS.map((tint, i) => cut(tint, TINTS[(i + 2) % TINTS.length])),
  );
}
