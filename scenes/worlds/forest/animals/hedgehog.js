import { legs, sheen, torso } from "../../../art/anatomy.js";
import { cheek, eye, INK, openMouth, smile } from "../../../art/face.js";
import { TAU } from "../../../kit/motion.js";
import {
  circle,
  ellipse,
  group,
  joint,
  line,
  part,
  path,
  repeat,
  soft,
  volume,
} from "../../../kit/shapes.js";

const SKIN = volume("#FFF1D8", "#F2C999");
const rate = 1.8;

function prickles(x, y, radiusX, radiusY, count, fill) {
  const corners = repeat(count * 2 + 1, (index) => {
    const tip = index % 2;
    const angle = (0.43 + (0.6 * index) / (count * 2) - tip * 0.016) * TAU;
    const reach = tip ? 1 : 0.8;
    return `${(x + Math.cos(angle) * radiusX * reach).toFixed(1)} ${(y + Math.sin(angle) * radiusY * reach).toFixed(1)}`;
  });
  return soft(`M${corners.join("L")}Z`, fill, 4);
}

function apple() {
  return [
    line("M0-12Q0-20 3-24", "#6B4034", 3),
    path("M2-18Q8-30 20-25Q15-14 2-18Z", "#9BDB63"),
    path(
      "M0-13C12-22 23-10 20 3S8 21 0 17C-8 21-17 16-20 3S-12-22 0-13Z",
      volume("#FF7A6B", "#DD2F48"),
    ),
    sheen(-8, -6, 9, -50),
  ];
}

/** Reads `walk`, and `toss` and `twirl` for the apple's height and turn. */
export function hedgehog() {
  const [farLegs, nearLegs] = legs(
    {
      y: -16,
      rate,
      swing: 26,
      hips: [
        [-18, 0.5],
        [30, 0],
        [-32, 0],
        [14, 0.5],
      ],
    },
    (far) => line("M0 0V11h5", far ? "#CE9C74" : "#F0C69A", 11),
  );
  return part(
    farLegs,
    nearLegs,
    torso(
      [0, -8],
      ellipse(-4, -26, 48, 18, SKIN),
      prickles(-8, -34, 68, 60, 13, volume("#8E5A4A", "#633B40")),
      prickles(-4, -32, 52, 46, 10, volume("#B67C58", "#875044")),
      prickles(2, -30, 36, 33, 8, volume("#D9A272", "#A56A4E")),
    ),
    joint(
      { at: [20, -24], lookY: { rotate: 8 }, walk: { rotate: 3, rate }, toss: { rotate: -14 } },
      circle(10, -57, 9, SKIN),
      circle(10, -57, 5, "#F8A9A6"),
      path("M4-36C4-56 20-65 35-63C52-61 55-46 72-42C76-26 56-9 33-9C15-9 4-20 4-36Z", SKIN),
      circle(72, -40, 6.5, INK),
      circle(70, -42.5, 2, "#FFFFFFB3"),
      cheek(20, -27, 9),
      smile(46, -26, 13),
      openMouth(46, -27, 13),
      eye(27, -41, 5.6),
      eye(47, -44, 5),
    ),
    group(
      { x: -18, y: -98, rotate: -12 },
      joint({ toss: { x: 13, y: -62 }, twirl: { rotate: 360 } }, apple()),
    ),
  );
}
