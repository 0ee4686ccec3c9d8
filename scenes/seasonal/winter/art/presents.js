import { whiskerLips } from "../../../art/anatomy.js";
import { cheeks, contactShadow, eyes, INK } from "../../../art/face.js";
import {
  circle,
  ellipse,
  group,
  joint,
  line,
  linear,
  marked,
  mirrored,
  part,
  path,
  rect,
  soft,
  volume,
} from "../../../kit/shapes.js";
import { friendlyFace } from "../../sketching.js";
import { GOLD, RED, SNOW, TEAL } from "./palette.js";

const RIBBON = linear(["#FFE680", "#F9BC3C"]);

function box(paper) {
  return marked(
    rect(-48, -72, 96, 74, paper, { radius: 9 }),
    [
      [-34, -48],
      [-21, -30],
      [-36, -12],
      [22, -48],
      [36, -30],
      [22, -12],
    ].map(([x, y]) => circle(x, y, 4.4, "#FFFFFFB0")),
    rect(-9, -72, 18, 76, RIBBON),
    rect(-48, -72, 96, 14, linear(["#3A1A4A50", "#3A1A4A00"])),
  );
}

function lid(paper) {
  return [
    mirrored(
      path("M0-90C10-124 44-118 38-99C34-89 14-88 0-90Z", GOLD),
      path("M6-92C16-108 30-108 27-100Q22-93 6-92Z", "#DE922A"),
    ),
    rect(-54, -90, 108, 22, paper, { radius: 7 }),
    rect(-10, -90, 20, 22, RIBBON),
    ellipse(0, -93, 9, 8, GOLD),
  ];
}

const wavingArms = (...arm) =>
  mirrored(joint({ at: [14, -22], out: { rotate: 42 }, waving: { rotate: 16, rate: 0.9 } }, arm));

function teddy() {
  const plush = volume("#F0B874", "#C9843F");
  return [
    wavingArms(line("M16-22L28-56", "#DC9E58", 17), circle(28, -56, 5, "#FFE6C4")),
    ellipse(0, -8, 27, 30, plush),
    mirrored(circle(27, -88, 13, plush), circle(27, -88, 7, "#FFD0B8")),
    ellipse(0, -62, 37, 33, plush),
    ellipse(0, -51, 15, 12, "#FFF0D8"),
    ellipse(0, -56, 5, 3.6, INK),
    whiskerLips(0, -54, 0.7),
    cheeks(26, -53, 8),
    mirrored(soft("M0-26L14-32V-20Z", TEAL, 4)),
    eyes(16, -67, 4.8),
  ];
}

function gingerbread() {
  const biscuit = volume("#DE9550", "#AE622C");
  return [
    wavingArms(line("M14-22L28-56", "#C4783A", 19), line("M20-54l13 5", "#FFFFFF", 3)),
    rect(-23, -40, 46, 62, biscuit, { radius: 16 }),
    circle(0, -66, 35, biscuit),
    line("M-22-86q5-11 11-4q5-11 11-2q6-9 11 2q6-7 11 4", "#FFFFFF", 3.4),
    circle(0, -21, 5, RED),
    circle(0, -7, 5, TEAL),
    friendlyFace(0, -66, 0.72),
  ];
}

function bunny() {
  const ear = joint(
    { at: [14, -78], out: { scaleY: 0.7, rotate: 10 }, waving: { rotate: 7, rate: 0.9 } },
    ellipse(15, -90, 11, 18, SNOW),
    ellipse(15, -91, 5.5, 12, "#FFB3C4"),
  );
  return [
    wavingArms(line("M16-22L28-54", "#F8F0FA", 15)),
    mirrored(ear),
    ellipse(0, -8, 25, 30, SNOW),
    line("M-18-28Q0-18 18-28", "#27B4AE", 8),
    ellipse(0, -57, 37, 31, SNOW),
    ellipse(0, -54, 3.6, 2.6, "#F0758C"),
    friendlyFace(0, -58, 0.74),
  ];
}

/** The toy waits, shrunk, behind the front of the box. `open` lifts the lid and `out` raises it. */
function surprise(toy) {
  return part(
    joint(
      { at: [0, -18], out: { y: -56, scale: 1.3 } },
      group({ y: -18, scale: 0.46 }, joint({ show: "ajar" }, toy)),
    ),
    box(RED),
    joint({ at: [0, -80], open: { x: 66, y: 28, rotate: 76 }, toss: { y: -62, x: 14 } }, lid(RED)),
  );
}

export function presentArt() {
  const wrapped = (x, y, scale, paper) =>
    group({ x, y, scale }, contactShadow(0, 2, 70), box(paper), lid(paper));
  return {
    presents: [teddy(), gingerbread(), bunny()].map(surprise),
    parcels: part(
      wrapped(-52, 14, 0.36, volume("#B490FF", "#7A54D8")),
      wrapped(56, 16, 0.42, TEAL),
    ),
  };
}
