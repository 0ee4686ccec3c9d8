// The features that make every character one of the family. Each reads the actor's channels.
import { circle, ellipse, glow, group, joint, line, mirrored, path } from "../kit/shapes.js";

export const INK = "#1B2B52";

/** An eye that blinks, follows the gaze, and becomes a happy arc with `joy`. */
export function eye(x, y, radius, colour = INK) {
  const open = joint(
    { hide: "joy", blink: { scaleY: -0.9 }, lookX: { x: 3 }, lookY: { y: 2.4 } },
    ellipse(0, 0, 10, 11.5, colour),
    circle(3.2, -4.2, 3.6, "#FFFFFF"),
    circle(-3, 4.5, 1.5, "#FFFFFFB3"),
  );
  const happy = joint({ show: "joy" }, line("M-9 3Q0-10 9 3", colour, 4.4));
  return group({ x, y, scale: radius / 10 }, open, happy);
}

/** Two eyes, `spread` either side of x = 0. */
export function eyes(spread, y, radius, colour) {
  return [eye(-spread, y, radius, colour), eye(spread, y, radius, colour)];
}

export function cheek(x, y, radius) {
  return ellipse(x, y, radius, radius * 0.74, glow("#FF8FA3"), { opacity: 0.72 });
}

export function cheeks(spread, y, radius) {
  return mirrored(cheek(spread, y, radius));
}

export function smile(x, y, width, colour = INK) {
  return group({ x, y, scale: width / 20 }, line("M-10 0Q0 11 10 0", colour, 3.4));
}

/** A mouth that grows from nothing as `mouth` goes from 0 to 1, hinged at its top. */
export function openMouth(x, y, width) {
  const inside = [
    path("M-10 2Q0-1 10 2Q10 19 0 19Q-10 19-10 2Z", "#8C3A52"),
    ellipse(0, 14.2, 6, 4.4, "#F57F8E"),
  ];
  const shut = 0.001;
  return group(
    { x, y, scale: width / 20, scaleY: shut },
    joint({ mouth: { scaleY: 1 / shut } }, inside),
  );
}

/** The soft shadow under something that stands on the ground. */
export function contactShadow(x, y, radius) {
  return ellipse(x, y, radius, radius * 0.2, glow(INK), { opacity: 0.24 });
}
