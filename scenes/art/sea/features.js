// What the sea friends have in common.
import { ellipse, glow, group, joint } from "../../kit/shapes.js";
import { cheeks, eyes, openMouth, smile } from "../face.js";

/** A smile that opens into a laugh with `mouth`. */
export function grin(x, y, width) {
  const laugh = group({ x, y, scaleX: 1.1 }, openMouth(0, -1.5, width * 1.1));
  return [joint({ hide: "mouth" }, smile(x, y, width)), joint({ show: "mouth" }, laugh)];
}

/** A face from the front, about 70 wide at a scale of 1. */
export function frontFace(x, y, scale) {
  return group({ x, y, scale }, cheeks(28, 12, 10), grin(0, 11, 13), eyes(17, 0, 7.2));
}

export function gloss(x, y, radius, rotate) {
  return ellipse(x, y, radius, radius * 0.48, glow("#FFFFFF", 0.15), { rotate, opacity: 0.6 });
}

/** A fin or limb that waves by `degrees` at rest, and harder and faster with `swim`. */
export function paddle({ at, degrees, rate = 0.7, phase = 0 }, ...children) {
  const sway = { rotate: degrees, rate, phase };
  return joint({ at, sway, swim: { rotate: degrees * 1.2, rate: 2.2, phase } }, children);
}
