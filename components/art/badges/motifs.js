// What several badges' pictures share. A picture is seen through a window about 70 in radius.
import { cheeks, eyes, INK, smile } from "../../../scenes/art/face.js";
import { cloud, sparkle } from "../../../scenes/art/scenery.js";
import {
  around,
  circle,
  ellipse,
  glow,
  group,
  line,
  linear,
  mirrored,
  part,
  path,
  rect,
  volume,
} from "../../../scenes/kit/shapes.js";

export const WHITE = "#FFFFFF";
export const YELLOW = volume("#FFEC94", "#FFB92E");
export const CORAL = volume("#FF939A", "#E9455F");
export const PINK = volume("#FFC2D4", "#F7709C");
export const MINT = volume("#8FEBC8", "#2DB58F");
export const GREEN = volume("#8FDE76", "#2F9E58");
export const RAINBOW = ["#FF6B81", "#FFA552", "#FFDF66", "#66D496", "#5AA9F7", "#A083F0"];

export const at = (x, y, scale, ...children) => group({ x, y, scale }, children);

export const tilted = (rotate, ...children) => group({ rotate }, children);

/** `count` copies of the children, turned evenly about the origin. */
export const wheel = (count, ...children) => around(count, () => children);

/** A copy of `thing` at each [x, y, scale, rotate]. */
export const scatter = (thing, ...spots) =>
  spots.map(([x, y, scale = 1, rotate = 0]) => group({ x, y, scale, rotate }, thing));

export const sky = (...stops) => rect(-84, -84, 168, 168, linear(stops));

export const halo = (x, y, radius, colour, opacity = 0.8) =>
  circle(x, y, radius, glow(colour), { opacity });

export const shine = (x, y, radius, rotate = -40) =>
  ellipse(x, y, radius, radius * 0.45, WHITE, { rotate, opacity: 0.6 });

export const beams = (colour) => wheel(12, path("M0 0L-16-120H16Z", colour));

export const glints = (...spots) => scatter(sparkle(6, WHITE), ...spots);

export const clouds = (...spots) => scatter(cloud(), ...spots);

export const LAUGH = part(
  path("M-6.5 6Q0 7.5 6.5 6Q6 15.5 0 15.5T-6.5 6Z", "#8C3A52"),
  ellipse(0, 13, 3.6, 2.4, "#F57F8E"),
);

const EXPRESSIONS = {
  content: [eyes(13, 0, 4.6), smile(0, 7, 11)],
  excited: [eyes(13, 0, 4.6), LAUGH],
  delighted: [mirrored(line("M8.5 1.5Q13-5.5 17.5 1.5", INK, 2.6)), LAUGH],
  sleepy: [mirrored(line("M8.5-.5Q13 5 17.5-.5", INK, 2.5)), smile(0, 8, 9)],
};

/** About 56 wide at scale 1. */
export const face = (x, y, scale, mood = "content") =>
  at(x, y, scale, cheeks(21, 8, 8), EXPRESSIONS[mood]);

/** 40 long, pointing up from its stalk at the origin. */
export const LEAF = part(
  path("M0 0C-17-8-16-29 0-40C16-29 17-8 0 0Z", GREEN),
  line("M0-3V-29M0-11L-6-17M0-17L5-23", "#E2FFCB99", 1.4),
);
