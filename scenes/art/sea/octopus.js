import { circle, group, joint, linear, part, path, radial } from "../../kit/shapes.js";
import { frontFace, gloss, paddle } from "./features.js";
import { beside, spine, taper, tendril } from "./tendril.js";

const SKIN = "#CF8DF5";
const HEAD = "M0-70C30-70 49-48 49-22C49 6 30 25 0 25S-49 6-49-22C-49-48-30-70 0-70Z";
const ARMS = [
  { x: 26, y: 4, length: 62, from: 24, curl: 190, tip: "#A968E6" },
  { x: 19, y: 12, length: 68, from: 62, curl: 165, tip: "#BD7DF0" },
  { x: 8, y: 14, length: 66, from: 91, curl: 135, tip: "#D99FFA" },
];

function arm({ from, curl, tip, ...start }, phase) {
  const heading = (along) => from - curl * along ** 2.6;
  const points = spine({ ...start, heading, radius: taper(11, 4.4) });
  return paddle(
    { at: [start.x, start.y], degrees: 5, rate: 0.5, phase },
    tendril(points, linear([[0.2, SKIN], tip])),
    [11, 14, 17].map((at) =>
      circle(...beside(points[at], 0.4), points[at].radius * 0.38, "#FFDDF3"),
    ),
  );
}

export function octopus() {
  const side = (lag) => ARMS.map((shape, index) => arm(shape, lag + index * 0.08));
  return part(
    side(0),
    group({ scaleX: -1 }, side(0.2)),
    joint(
      { at: [0, 18], breath: { scaleY: 0.03, scaleX: -0.015 } },
      path(HEAD, radial([[0.15, "#F6CBFF"], SKIN], [0.4, 0.28], 0.66)),
      circle(21, -54, 5.5, "#BE7CEE99"),
      circle(33, -42, 3.6, "#BE7CEE99"),
      circle(9, -61, 2.8, "#BE7CEE99"),
      gloss(-21, -52, 18, -34),
      frontFace(0, -17, 1.1),
    ),
  );
}
