// What the animals, on the farm and off it, are assembled from.
import {
  ellipse,
  glow,
  group,
  joint,
  line,
  linear,
  marked,
  path,
  rect,
  soft,
  volume,
} from "../kit/shapes.js";
import { INK } from "./face.js";

/** A head drawn around its own centre, which nods from the neck and leans to the gaze. */
export function head(x, y, moves, ...children) {
  const habits = { breath: { y: -1.6 }, lookX: { x: 3, rotate: 4 }, lookY: { y: 3 } };
  return joint({ at: [x - 4, y + 34], ...habits, ...moves }, group({ x, y }, children));
}

/** Features that slide across the head, so that it seems to turn. */
export function features(...children) {
  return joint({ lookX: { x: 4.5 }, lookY: { y: 3 } }, children);
}

/** A body that swells upwards from `belly` as it breathes. */
export function torso(belly, ...children) {
  return joint({ at: belly, breath: { scaleX: 0.012, scaleY: 0.026 } }, children);
}

export function sheen(x, y, radius, rotate = -20) {
  return ellipse(x, y, radius, radius * 0.5, glow("#FFFFFF", 0.1), { opacity: 0.45, rotate });
}

/**
 * Legs that swing with `walk`. `draw(far)` gives one hanging from its hip at the origin. Each of
 * `hips` is [x, phase, what it does with `act`]; the first half are on the far side. Gives [far
 * legs, near legs], for the body to go between.
 */
export function legs({ y, rate, swing, hips }, draw) {
  const all = hips.map(([x, phase, act = {}], index) => {
    const far = index < hips.length / 2;
    const moves = { at: [x, y], walk: { rotate: swing, rate, phase }, act };
    return joint(moves, group({ x, y: far ? y - 3 : y }, draw(far)));
  });
  return [all.slice(0, hips.length / 2), all.slice(hips.length / 2)];
}

// A leg fades out towards the hip, so that it melts into the body at any angle.
const melting = (coat) =>
  linear([
    [0.04, `${coat}00`],
    [0.42, coat],
  ]);

export function hoofedLeg(width, length, coat, hoof, sock) {
  const [top, foot] = [width * 0.7, width * 0.46];
  const shape = path(
    `M${-top} 0a${top} ${top} 0 0 1 ${top * 2} 0L${foot} ${length - 5}q0 5-5 5H${5 - foot}q-5 0-5-5Z`,
    melting(coat),
  );
  return [
    marked(shape, sock && ellipse(0, length - 10, width, 17, sock)),
    soft(`M${2 - foot} ${length - 10}H${foot - 2}l1.5 7H${1.5 - foot}Z`, hoof, 6),
  ];
}

export function pawedLeg(width, length, coat, paw) {
  return [
    rect(-width / 2, -width / 2, width, length + width / 2 - 4, melting(coat), {
      radius: width / 2,
    }),
    ellipse(2.5, length - 8, width * 0.66, 8.5, paw),
    line(`M2 ${length - 6}v4M8 ${length - 7}v4`, "#8A5A4455", 1.6),
  ];
}

/** The two curves under a nose at (x, y). */
export function whiskerLips(x, y, scale, colour = INK) {
  return group({ x, y, scale }, line("M0 0V4M-11 6Q-5 13 0 4Q5 13 11 6", colour, 2.6));
}

/** A pointed beak seen from the front, whose lower half drops with `mouth`. */
export function beak(x, y, scale) {
  const lower = [soft("M-9 1H9L0 11Z", "#EE8F24", 4), soft("M-6 1H6L0 8.5Z", "#8C3A52", 2)];
  return group(
    { x, y, scale },
    joint({ mouth: { scaleY: 1.1, scaleX: 0.15 } }, lower),
    joint(
      { at: [0, -8], mouth: { scaleY: -0.25 } },
      path("M-12 0Q-9-9 0-9T12 0Q7 9 0 13Q-7 9-12 0Z", volume("#FFD45E", "#F7A12B")),
    ),
  );
}
