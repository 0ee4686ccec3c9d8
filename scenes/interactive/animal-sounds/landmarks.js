// The farm's buildings and plants. Each stands on the origin.
import { cheeks, contactShadow, smile } from "../../art/face.js";
import { flower } from "../../art/scenery.js";
import {
  around,
  circle,
  ellipse,
  glow,
  group,
  joint,
  line,
  linear,
  marked,
  mirrored,
  part,
  path,
  rect,
  repeat,
  soft,
  volume,
} from "../../kit/shapes.js";

const TRIM = "#FFF7EA";
const LEAF = volume("#86D68F", "#43A573");

export function sun() {
  const rays = around(12, (index) => line(`M0-49V${index % 2 ? -55 : -60}`, "#FFE895", 7));
  return part(
    circle(0, 0, 96, glow("#FFF8D0"), { opacity: 0.8 }),
    joint({ time: { rotate: 4 } }, rays),
    circle(0, 0, 39, volume("#FFEB8C", "#FCC23E")),
    mirrored(line("M8-3Q14-11 20-3", "#9A5B22", 3)),
    cheeks(23, 8, 9),
    smile(0, 9, 17, "#9A5B22"),
  );
}

function hayBale(x) {
  return [
    circle(x, -11, 14, volume("#FFE696", "#EDB548")),
    line(`M${x} -11a3 3 0 1 1 4 3a7 7 0 1 1 4-10`, "#D99E36", 1.8),
  ];
}

export function barn() {
  const planks = repeat(9, (index) => line(`M${index * 12 - 48} -110V0`, "#B8405026", 1.5));
  return part(
    contactShadow(6, 1, 96),
    rect(44, -92, 36, 92, linear(["#EEF2FB", "#B5C3E0"], [0, 0], [1, 0])),
    line("M46-70H79M46-48H79M46-26H79", "#A5B4D6", 1.5),
    soft("M43-92a19 19 0 0 1 38 0Z", volume("#8FB0EC", "#5B7FCB"), 3),
    marked(path("M-54 0V-58L-36-92L0-110L36-92L54-58V0Z", linear(["#F67F7A", "#DE5563"])), planks),
    line("M-60-52L-38-93L0-112L38-93L60-52", "#8C3A52", 9),
    circle(0, -79, 10, "#FFDF86", { stroke: TRIM, strokeWidth: 3.5 }),
    rect(-25, -50, 50, 48, "#C4465A"),
    line("M-25-2V-50H25V-2ZM-25-50L25-2M25-50L-25-2", TRIM, 3.5),
    hayBale(-62),
  );
}

export function windmill() {
  const sails = repeat(4, (index) =>
    group(
      { rotate: index * 90 + 25 },
      rect(0, -58, 16, 44, "#FFFFFF", { radius: 3 }),
      line("M0 0V-58M0-44H14M0-29H14", "#CDA98C", 2.2),
    ),
  );
  return part(
    soft("M-22 8L-14-66H14L22 8Z", linear([TRIM, "#E5D0BE"], [0, 0], [1, 0]), 4),
    soft("M-17-66Q0-100 17-66Z", "#E9868A", 4),
    path("M-7 10V-8a7 7 0 0 1 14 0V10Z", "#B98D78"),
    group({ y: -68 }, joint({ time: { rotate: 22 } }, sails, circle(0, 0, 4.5, "#A67860"))),
  );
}

export function appleTree() {
  const boughs = [
    [-30, -68, 28],
    [30, -68, 28],
    [0, -96, 35],
    [0, -66, 28],
  ];
  const apples = [
    [-32, -70],
    [-8, -104],
    [18, -88],
    [36, -62],
    [-2, -62],
  ];
  return part(
    contactShadow(0, 1, 48),
    path("M-12 2Q-5-14-6-56H6Q5-14 12 2Z", linear(["#8F6248", "#B98660"])),
    joint(
      { at: [0, -20], sway: { rotate: 1.8, rate: 0.2 }, tiltX: { rotate: 5 } },
      boughs.map((bough) => circle(...bough, LEAF)),
      apples.map((at) => circle(...at, 5.5, volume("#FF8F85", "#E44A5A"))),
    ),
  );
}

export function bush(fill = LEAF) {
  return path("M-30 4a13 13 0 0 1 8-21a18 18 0 0 1 33-5a14 14 0 0 1 19 26Z", fill);
}

function bulrush(x, height, phase) {
  return group(
    { x, y: -16 },
    joint(
      { sway: { rotate: 4, rate: 0.3, phase }, tiltX: { rotate: 8 } },
      line(`M0 0V${-height}M0 0Q-3-14-10-22`, "#3F9E68", 3),
      line(`M0 ${5 - height}v11`, "#96603F", 7),
    ),
  );
}

export function pond() {
  const shore = "M-104 0C-104-30-50-38-6-34S102-30 102 0S50 38-4 36-104 28-104 0Z";
  const pad = (x, y, scale) =>
    group({ x, y, scale }, path("M0 0L17-5A20 9 0 1 0 19 3Z", volume("#7ED68A", "#3FA86C")));
  return part(
    path(shore, linear(["#5DB9EE", "#A2E4FA"]), { stroke: "#DDF2B8", strokeWidth: 7 }),
    joint(
      { sway: { x: 5, rate: 0.16 } },
      line("M-52-15h30M-12-15h8M22 21h28M-66 12h14", "#FFFFFF99", 3),
    ),
    joint(
      { sway: { y: 1.5, rate: 0.3 } },
      pad(48, -6, 0.85),
      pad(-14, 12, 1.2),
      group({ x: -18, y: 6, scaleY: 0.8 }, flower("#FFC2D4")),
    ),
    bulrush(-50, 44, 0),
    bulrush(-38, 34, 0.2),
  );
}

export function tallFlower(petal, phase) {
  return joint(
    { sway: { rotate: 5, rate: 0.3, phase }, tiltX: { rotate: 12 } },
    line("M0 0Q-3-16 0-32", "#3A9C62", 3.5),
    path("M-1-5Q2-20 16-19Q14-5-1-5Z", "#48AE6C"),
    group({ y: -36, scale: 1.3 }, flower(petal, "#FFB02E")),
  );
}

export function butterfly(colour, phase) {
  const wing = [
    ellipse(7, 5, 6, 6, colour),
    ellipse(9, -5, 9, 8, colour),
    circle(11, -6, 3, "#FFFFFFCC"),
  ];
  return part(
    group({ scaleX: 0.75 }, joint({ sway: { scaleX: 0.45, rate: 2, phase } }, mirrored(wing))),
    line("M0-6V7", "#6B5560", 3.4),
    line("M-4-14L0-6L4-14", "#6B5560", 1.2),
  );
}
