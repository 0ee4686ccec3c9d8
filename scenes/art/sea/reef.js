// What grows and lies on the sea bed. Each stands on the origin; `colours` is [light, dark].
import { TAU } from "../../kit/motion.js";
import {
  circle,
  ellipse,
  group,
  joint,
  line,
  linear,
  part,
  path,
  repeat,
  volume,
} from "../../kit/shapes.js";
import { spine, tendril } from "./tendril.js";

/** One wavy blade. */
function blade(length, colours, lean, phase) {
  const girth = 4 + length * 0.045;
  const points = spine({
    length,
    heading: (along) => lean - 90 + Math.sin((along * 1.6 + phase) * TAU) * 22,
    radius: (along) => girth * (0.22 + 0.78 * Math.sin((0.08 + along * 0.92) * Math.PI)),
  });
  const rib = points.slice(0, -3).map((point) => ({ ...point, radius: point.radius * 0.12 }));
  return part(tendril(points, linear(colours)), tendril(rib, linear(["#FFFFFF38", "#FFFFFF00"])));
}

/** A clump of three blades. */
export function weed(height, colours, phase = 0) {
  return part(
    group({ x: -5 }, blade(height * 0.7, colours, -15, phase + 0.15)),
    group({ x: 5 }, blade(height * 0.56, colours, 18, phase + 0.3)),
    blade(height, colours, 0, phase),
  );
}

/** Leans its children to and fro in the current, and with the channel `tiltX`. */
export function swaying(degrees, phase, ...children) {
  const sway = { rotate: degrees, scaleY: 0.02, rate: 0.17, phase };
  return joint({ sway, tiltX: { rotate: degrees * 1.6 } }, children);
}

/** About 90 wide and 95 high. */
export function branchCoral(colours) {
  const branches =
    "M0 0V-40Q0-56-8-66V-86M-2-54Q14-58 15-78M0-18Q-28-22-30-50L-31-64M-26-34Q-42-34-45-44M0-26Q30-28 34-46V-62M24-31Q40-24 47-32";
  const pores = [
    [-8, -82],
    [-6, -62],
    [14, -72],
    [-31, -58],
    [-22, -29],
    [34, -56],
    [17, -29],
    [0, -38],
  ];
  return part(
    line(branches, linear(colours), 13),
    pores.map(([x, y]) => circle(x, y, 2, "#FFFFFF73")),
  );
}

/** About 60 wide and 70 high. */
export function tubeSponge(colours, hollow) {
  const tube = (x, height, rotate) =>
    group(
      { x, rotate },
      path(`M-7 0Q-14 ${-height / 2}-12 ${-height}H12Q14 ${-height / 2} 7 0Z`, volume(...colours)),
      ellipse(0, -height, 12.4, 6.5, colours[0]),
      ellipse(0, -height, 8, 3.4, hollow),
    );
  return part(tube(0, 64, 1), tube(-9, 44, -19), tube(10, 34, 21));
}

/** About 90 wide and 40 high. */
export function rock(colours) {
  return part(
    path("M-44 0C-48-20-30-38-8-39C18-42 44-26 45-2Q44 5 0 5T-44 0Z", volume(...colours)),
    line("M-32-19Q-25-30-11-32", "#FFFFFF47", 3.5),
    ellipse(20, -14, 5, 3.4, "#1B2B521F"),
    ellipse(8, -7, 3, 2, "#1B2B521F"),
  );
}

/** A scallop about 40 wide. */
export function shell(colours) {
  const rib = path("M0 0-6.5-25C-7-35 7-35 6.5-25Z", linear(colours));
  return part(
    ellipse(0, -2, 9, 4, colours[1]),
    [-48, 48, -24, 24, 0].map((rotate) => group({ rotate }, rib)),
  );
}

/** About 80 wide and 50 high. */
export function anemone(colours, tips) {
  return part(
    repeat(9, (index) => {
      const spread = (index % 2 === 0 ? 1 : -1) * Math.ceil((8 - index) / 2);
      const [x, y] = [spread * 9, -48 + spread ** 2 * 1.7];
      return [
        line(`M${spread * 2} 0Q${spread * 3} ${y * 0.7} ${x} ${y}`, linear(colours), 8),
        circle(x, y, 4.8, tips),
      ];
    }),
    path("M-19 3C-18-13 18-13 19 3Q0 9-19 3Z", volume(...colours)),
  );
}
