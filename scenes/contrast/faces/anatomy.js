import { circle, group, joint, line, mirrored, path } from "../../kit/shapes.js";
import { BLACK, BLUSH } from "../palette.js";

/** Features that slide across the head as it turns to look. */
export const gazing = (...features) => joint({ lookX: { x: 8 }, lookY: { y: 6 } }, features);

/** An ear or a curl, which sways and perks up with a smile. */
export const twitching = (at, ...shapes) =>
  joint({ at, sway: { rotate: 3, rate: 0.3 }, smile: { rotate: -7 } }, shapes);

export const cheeks = (spread, y, radius) =>
  joint({ smile: { y: -6 } }, mirrored(circle(spread, y, radius, BLUSH)));

export const brows = (x, y) =>
  joint({ smile: { y: -8 } }, mirrored(group({ x, y }, line("M-18 0Q2-12 20 3", BLACK, 7))));

export const shoulders = (colour) =>
  path("M-60 130C-70 170-160 160-168 300L-176 540H176L168 300C160 160 70 170 60 130Z", colour);
