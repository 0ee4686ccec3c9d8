// Faces in flat black, white and red. Each feature reads the actor's channels.
import { circle, ellipse, group, joint, line, path, silhouette, soft } from "../kit/shapes.js";
import { BLACK, RED, WHITE } from "./palette.js";

const SHUT = 0.001;

/** The shape with a border, so that it stands out on black and on white. */
export function edged(colour, margin, shape) {
  return [silhouette(shape, colour, margin), shape];
}

// `joy` squeezes the eye nearly flat before the happy arc takes its place.
function lidded(x, y, radius, lash, ...open) {
  return group(
    { x, y, scale: radius / 20 },
    joint({ hide: "joy", joy: { scaleY: -1.5 } }, joint({ blink: { scaleY: -0.88 } }, open)),
    joint({ show: "joy" }, line("M-16 6Q0-17 16 6", lash, 7.5)),
  );
}

/** A white eye with a roving pupil, for a red or black face. */
export function wideEye(x, y, radius) {
  // The highlight is a notch in the pupil: a separate spot would make two eyes six fine stripes.
  const pupil = [ellipse(0, 0, 15.4, 16.6, BLACK), circle(7.6, -8.4, 5.8, WHITE)];
  const gaze = joint({ lookX: { x: 3.4 }, lookY: { y: 3.4 } }, pupil);
  return lidded(x, y, radius, WHITE, ellipse(0, 0, 20, 21.5, WHITE), gaze);
}

/** A black eye, for a white face. */
export function darkEye(x, y, radius, { lashes } = {}) {
  const pupil = [ellipse(0, 0, 20, 22, BLACK), circle(6, -8, 7, WHITE)];
  return joint({ lookX: { x: 4 }, lookY: { y: 4 } }, lidded(x, y, radius, BLACK, lashes, pupil));
}

export function pairOf(eye, spread, y, radius) {
  return [eye(-spread, y, radius), eye(spread, y, radius)];
}

/** Shapes that are folded away into the line of the lips, at `y`, until `mouth` opens them. */
function unfolding(y, ...shapes) {
  const opening = joint({ mouth: { scaleX: 0.6, scaleY: 1 / SHUT } }, group({ y: -y }, shapes));
  return group({ y, scaleX: 1 / 1.6, scaleY: SHUT }, opening);
}

/** A smile that widens with `smile`. With `mouth`, its lower lip drops and shows the tongue. */
export function grin(y, width, colour = BLACK, tongue = RED) {
  const lips = soft("M-46 0Q0 36 46 0C32 40-32 40-46 0Z", colour, 8);
  const gape = soft("M-46 0Q0 14 46 0C44 78-44 78-46 0Z", colour, 8);
  const tip = path("M-24 45Q-14 28 0 34Q14 28 24 45Q0 64-24 45Z", tongue);
  return group(
    { y, scale: width / 100 },
    joint({ smile: { scaleX: 0.2, scaleY: 0.14, y: -3 } }, lips, unfolding(22, gape, tip)),
  );
}
