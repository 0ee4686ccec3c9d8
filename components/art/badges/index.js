import { circle, group, linear, part } from "../../../scenes/kit/shapes.js";
import { sealHead } from "../mascot.js";

const ENAMEL = { sessions: "#4DB884", streak: "#FF8A70", totalMinutes: "#4C7FE8" };

/** The medal for an entry of MILESTONES, within 100 of the origin. */
export function badge(milestone) {
  return part(
    circle(0, 0, 88, linear(["#FFE9A8", "#F0A92E"])),
    circle(0, 0, 76, ENAMEL[milestone.kind] ?? "#8B6BE0"),
    group({ scale: 0.7, y: 4 }, sealHead("delighted")),
  );
}
