import {
  circle,
  ellipse,
  group,
  line,
  linear,
  part,
  path,
  rect,
  soft,
  volume,
} from "../../../kit/shapes.js";
import { friendlyFace, halo } from "../../sketching.js";
import { MOON_RADIUS } from "../layout.js";

const WINDOW = linear(["#FFF0A0", "#FFB84A"]);
const BARK = "#3C2260";
export const AUTUMN = [
  volume("#FFB03C", "#E8701F"),
  volume("#FF7A48", "#C93A3E"),
  volume("#FFD45E", "#F09A2A"),
];

export function moon() {
  const craters = [
    [-44, -38, 11],
    [38, -48, 8],
    [58, -18, 5],
    [-26, 54, 7],
    [32, 52, 10],
    [-8, -60, 5],
  ];
  return part(
    circle(0, 0, MOON_RADIUS, volume("#FFFBDC", "#FFD878")),
    craters.map(([x, y, radius]) => circle(x, y, radius, linear(["#F2C26A70", "#F9DC9440"]))),
    friendlyFace(0, 2, 1.25, "#7A4A32"),
  );
}

function pane(x, y, scale, rotate) {
  return group(
    { x, y, scale, rotate },
    halo(0, 0, 30, "#FFC85A", 0.55),
    path("M-10 12V-4a10 10 0 0 1 20 0V12Z", WINDOW, { stroke: BARK, strokeWidth: 2.6 }),
    line("M0-14V12M-10 0H10M-12 13H12", BARK, 2.2),
  );
}

export function cottage() {
  return [
    soft("M24-100L32-138L46-134L40-90Z", "#D0686A", 3),
    line("M29-139l20 6", BARK, 6),
    [
      [44, -152, 6],
      [54, -166, 8],
      [48, -185, 10],
    ].map(([x, y, radius]) => circle(x, y, radius, "#F4D0F038")),
    path("M-40 6L-52-78L-4-128L52-72L42 6Z", linear(["#D8A0C4", "#9A68B4"])),
    soft(
      "M-68-62Q-30-96-18-142Q-14-160-30-168Q2-168 10-140Q26-92 68-58Q24-68-2-108Q-26-72-68-62Z",
      linear(["#2FA0A4", "#22587E"]),
      6,
    ),
    pane(-2, -74, 0.72, 4),
    pane(-25, -38, 0.95, -7),
    halo(17, -14, 36, "#FFC85A", 0.5),
    path("M3 6L4-28a14 14 0 0 1 28 2L29 6Z", linear(["#FFB04A", "#E8701F"]), {
      stroke: BARK,
      strokeWidth: 2.6,
    }),
    circle(24, -12, 2, BARK),
    ellipse(0, 7, 58, 7, "#5A3488"),
  ];
}

/** It stands at the left edge, and its long bough reaches over to the right. */
export function oak() {
  const clumps = [
    [-26, -236, 44],
    [92, -246, 34],
    [34, -268, 46],
    [136, -222, 24],
    [-8, -204, 30],
    [52, -226, 32],
  ];
  const clump = ([x, y, radius], index) =>
    group(
      { x, y, scale: radius / 40 },
      path(
        "M-34 22a20 20 0 0 1-8-36a22 22 0 0 1 34-18a22 22 0 0 1 38 8a20 20 0 0 1 10 38a20 20 0 0 1-34 12a26 20 0 0 1-40-4Z",
        AUTUMN[[1, 1, 0, 0, 0, 2][index]],
      ),
      line("M-22-6q5 6 11 1M6-14q5 6 11 1M4 10q5 6 11 1", "#FFF0B060", 2.6),
    );
  return [
    path(
      "M-36 6Q-8-20-14-80T-14-210H16Q6-150 18-90T44 6Z",
      linear(["#5A3270", BARK], [1, 0], [0, 0]),
    ),
    line("M6-140Q30-190 76-192T134-214", "#4A2A68", 12),
    ellipse(2, -84, 8, 13, "#26143F"),
    path(
      "M-40 14Q-34-12-16-4Q-6-20 10-6Q26-18 36-4Q56-8 58 12Q10 22-40 14Z",
      linear(["#3F8A92", "#2C4A7A"]),
    ),
    clumps.map(clump),
  ];
}

export function leaf(fill) {
  return [
    soft("M0-14L4-5L12-8L9 1L13 4L2 9H-2L-13 4L-9 1L-12-8L-4-5Z", fill, 2.6),
    line("M0-6V15M0 5L6 0M0 5L-6 0", "#A8421E", 1.3),
  ];
}

export function toadstool() {
  return [
    halo(0, -14, 34, "#7CF0DC", 0.3),
    rect(-4.5, -16, 9, 17, "#F2E8FF", { radius: 4 }),
    path("M-18-13C-18-36 18-36 18-13Q0-8-18-13Z", volume("#86EED2", "#2FA8A6")),
    [
      [-8, -20],
      [2, -25],
      [9, -17],
    ].map(([x, y]) => circle(x, y, 2.6, "#FFFFFFD0")),
  ];
}
