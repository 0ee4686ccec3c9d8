import { sheen } from "../../art/anatomy.js";
import { heart, star } from "../../art/scenery.js";
import { frontFace } from "../../art/sea/features.js";
import {
  around,
  circle,
  glow,
  group,
  joint,
  line,
  linear,
  marked,
  part,
  path,
  rect,
  repeat,
  soft,
  volume,
} from "../../kit/shapes.js";
import { billow } from "../outlines.js";
import { CHIMNEY, DRIVING_WHEELS, PISTON, SMALL_WHEEL_RADIUS, WAGONS } from "./layout.js";

const RED = linear(["#FF7C6E", [0.45, "#F04B52"], "#C93050"]);
const BRASS = volume("#FFEB8F", "#F5AE2E");
const IRON = "#343A6B";
const BLUE = linear(["#74AAFA", "#5088EC"]);
const STEEL = "#EEF2FC";
const SPOKE = "#FFB59E";
const STEAM = volume("#FFFFFF", "#DEE6FA");
const LIVERIES = [
  ["#6FA8FF", "#3F68DA"],
  ["#FFD95E", "#F5A02E"],
  ["#C79AFA", "#8B5CD8"],
];

function wheel(radius, spokes) {
  return [
    circle(0, 0, radius, "#E8485A"),
    circle(0, 0, radius * 0.78, "#D9506A", { stroke: SPOKE, strokeWidth: radius * 0.17 }),
    around(spokes, () => line(`M0 0H${radius * 0.74}`, SPOKE, radius * 0.15)),
    circle(0, 0, radius * 0.26, "#FFD95E"),
  ];
}

function rod(length, colour) {
  return part(
    line(`M0 1.5H${length}`, "#343A6B66", 7),
    line(`M0 0H${length}`, colour, 6),
    [0, length].map((x) => [circle(x, 0, 6.5, colour), circle(x, 0, 2.6, IRON)]),
  );
}

function boiler() {
  const bell = joint(
    { at: [12, -158], sway: { rotate: 5, rate: 0.6 }, joy: { rotate: 24, rate: 1.4 } },
    circle(12, -136, 3.5, "#C98A22"),
    soft("M1-140Q4-158 12-158T23-140Z", BRASS, 4),
  );
  return [
    bell,
    group(
      CHIMNEY,
      path(
        "M-24 8H24Q12 30 12 60H-12Q-12 30-24 8Z",
        linear(["#74AAFA", "#5088EC"], [0, 0], [1, 0]),
      ),
      rect(-27, -2, 54, 13, BRASS, { radius: 6.5 }),
    ),
    line("M-4-130V-148a16 14 0 0 1 32 0V-130", IRON, 3),
    marked(
      rect(-40, -134, 136, 76, RED, { radius: 22 }),
      line("M8-136V-56M42-136V-56", linear(["#FFEB8F", "#F0A02E"]), 6),
      line("M-10-122H64", "#FFFFFF59", 7),
    ),
    circle(99, -143, 22, glow("#FFF6B8")),
    rect(88, -151, 20, 20, BRASS, { radius: 7 }),
    circle(100, -142, 5.5, "#FFFFFF"),
    circle(87, -96, 44, volume("#5A68B8", IRON)),
    circle(89, -96, 36.5, volume("#FFFDF4", "#FFDFB8")),
    frontFace(90, -101, 0.92),
  ];
}

function engine() {
  return part(
    boiler(),
    rect(-114, -108, 102, 54, RED, { radius: 9 }),
    line("M-109-190V-108M-17-190V-108", "#E8454F", 9),
    line("M-112-107H-14", BRASS, 7),
    group({ x: -63, y: -85 }, star(14, BRASS)),
    soft("M-120-192Q-63-216-6-192Z", BLUE, 11),
    sheen(-82, -203, 20, -6),
    soft("M102-52H110L130-10H104Z", BRASS, 6),
    line("M108-40L110-14M114-36L120-14", "#D98A24", 2.5),
    rect(-122, -62, 238, 14, IRON, { radius: 7 }),
    rect(-90, -52, 180, 26, "#2A2E58", { radius: 8 }),
  );
}

function wagon({ length }, index) {
  const half = length / 2;
  const panels = Math.round(length / 66);
  const emblem = index === 1 ? group({ scale: 0.6 }, heart("#F2565F")) : star(12, "#FFF3C4");
  return part(
    line(`M0-34H${half + 22}`, IRON, 7),
    rect(-half, -90, length, 58, linear(LIVERIES[index]), { radius: 12 }),
    repeat(panels, (panel) =>
      group(
        { x: (panel - (panels - 1) / 2) * ((length - 12) / panels), y: -61 },
        rect(-23, -17, 46, 34, "#FFFFFF38", { radius: 8 }),
        emblem,
      ),
    ),
    line(`M${-half} -90H${half}`, "#FFF6E4", 9),
    line(`M${4 - half} -33H${half - 4}`, IRON, 10),
  );
}

export function trainArt() {
  return {
    cab: rect(-110, -194, 94, 92, linear(["#F5B877", "#FFEBC0"])),
    engine: engine(),
    wagons: WAGONS.map(wagon),
    drivingWheel: part(wheel(DRIVING_WHEELS.radius, 8)),
    smallWheel: part(wheel(SMALL_WHEEL_RADIUS, 5)),
    couplingRod: rod(DRIVING_WHEELS.front - DRIVING_WHEELS.rear, "#FFD95E"),
    connectingRod: rod(PISTON.rod, STEEL),
    pistonRod: line("M0 0H46", "#C3CCE8", 5),
    cylinder: part(
      rect(54, PISTON.y - 12, 44, 24, BLUE, { radius: 8 }),
      line(`M61 ${PISTON.y - 10}v20m30-20v20`, "#FFD95E", 3.5),
    ),
    puffs: [
      billow(0, 0, 21, 17, 7, STEAM),
      group({ scale: 1.4 }, heart(volume("#FFFFFF", "#FFC2D6"))),
      star(30, volume("#FFFFFF", "#FFF0A8")),
    ],
  };
}
