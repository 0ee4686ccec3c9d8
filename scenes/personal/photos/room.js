// The sitting room that the pictures hang in.
import { contactShadow } from "../../art/face.js";
import { flower, heart } from "../../art/scenery.js";
import {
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
  repeat,
  soft,
  volume,
} from "../../kit/shapes.js";
import { bowTie, cub } from "../cub.js";

const BULBS = ["#FFE58A", "#FFB3C4", "#FFFFFF", "#FFC78A"];

function wallpaper(width, floor) {
  const sprig = [
    line("M0 10V-8", "#FFFFFF", 2),
    mirrored(ellipse(6, -1, 6, 3, "#FFFFFF", { rotate: -35 })),
    ellipse(0, -13, 3, 5, "#FFFFFF"),
  ];
  const motifs = repeat(Math.floor(floor / 84), (row) =>
    repeat(Math.ceil(width / 110) + 1, (column) =>
      group({ x: column * 110 + (row % 2) * 55 - 20, y: row * 84 + 44, opacity: 0.13 }, sprig),
    ),
  );
  const wall = rect(-24, -10, width + 48, floor + 26, linear(["#17627F", "#2A8FA0", "#55B9B2"]));
  return [wall, motifs];
}

function floorboards({ width, height }, floor, scale) {
  const dado = floor - 64 * scale;
  const depth = height - floor;
  const rug = (inset, fill, options) =>
    ellipse(
      width / 2,
      floor + depth * 0.58,
      width * 0.48 - inset * 2.4,
      depth * 0.36 - inset,
      fill,
      options,
    );
  return [
    rect(-16, dado, width + 32, floor - dado + 12, linear(["#FFF3DF", "#F1D9BC"])),
    repeat(Math.ceil(width / 76), (i) =>
      rect(i * 76 + 4, dado + 16 * scale, 62, 34 * scale, "#C99F7330", { radius: 5 }),
    ),
    rect(-16, dado - 4, width + 32, 8, "#FFFBF2"),
    rect(-24, floor, width + 48, depth + 10, linear(["#C98850", "#EBB679"])),
    [0.22, 0.5, 0.82].map((down) => rect(-16, floor + depth * down, width + 32, 1.4, "#9C634040")),
    rug(0, linear(["#FFDF8E", "#FFEDB8"])),
    rug(5, null, { stroke: "#F59E6B", strokeWidth: 2.4, dash: [6, 7] }),
  ];
}

function fairyLights(width, sag) {
  const swags = width > 680 ? 3 : 2;
  const span = (width + 32) / swags;
  return repeat(swags, (swag) =>
    group(
      { x: swag * span - 16, y: 8 },
      line(`M0 0Q${span / 2} ${sag * 2} ${span} 0`, "#0F465E", 2),
      repeat(4, (i) => {
        const along = [0.17, 0.33, 0.67, 0.83][i];
        const [x, y] = [along * span, 4 * sag * along * (1 - along) + 8];
        return [
          circle(x, y, 22, glow(BULBS[i], 0.05), { opacity: 0.45 }),
          ellipse(x, y, 5.5, 7.5, BULBS[i]),
        ];
      }),
    ),
  );
}

function lamp() {
  return [
    circle(0, -206, 84, glow("#FFF0B3", 0.1), { opacity: 0.6 }),
    contactShadow(0, 2, 34),
    line("M0-4V-190", "#8A5A3C", 6),
    ellipse(0, -2, 22, 6, "#8A5A3C"),
    soft("M-20-234H20L35-184H-35Z", linear(["#FFF8DA", "#FFD46B"]), 8),
    repeat(6, (i) => circle(i * 14 - 35, -176, 4, "#FF9C8A")),
  ];
}

function plant() {
  const leaf = (rotate, length) =>
    group(
      { y: -40, rotate },
      line(`M0 0V${-length}`, "#3E9B57", 3.5),
      group(
        { y: -length },
        path("M0 8C-30-6-20-42 0-56C20-42 30-6 0 8Z", volume("#B4EC7E", "#4DB25C")),
        line("M0 4V-40", "#FFFFFF59", 2),
      ),
    );
  return [
    contactShadow(0, 2, 38),
    leaf(-4, 140),
    leaf(13, 112),
    leaf(-21, 96),
    leaf(30, 58),
    leaf(-38, 44),
    soft("M-24-44H24L18-3H-18Z", volume("#FFA98A", "#E0684E"), 6),
    rect(-30, -52, 60, 14, "#FFB99C", { radius: 6 }),
  ];
}

function sofa() {
  const plush = volume("#FF9A94", "#E2566A");
  return [
    contactShadow(0, -34, 190),
    mirrored(line("M128-52l4 16", "#7A4A32", 11)),
    rect(-146, -178, 292, 110, linear(["#F9837F", "#C8435C"]), { radius: 44 }),
    [-40, 40].map((x) => circle(x, -150, 3.5, "#B93A55")),
    rect(-150, -80, 300, 34, linear(["#E2566A", "#C8435C"]), { radius: 14 }),
    rect(-138, -98, 276, 34, linear(["#FFB0A6", "#F27478"]), { radius: 16 }),
    mirrored(rect(130, -128, 38, 80, plush, { radius: 19 })),
  ];
}

export function room(size, { upright, floor, scale }) {
  const { width, height } = size;
  const inset = upright ? Math.max(26, width / 2 - 215 * scale) : 44 * scale;
  const standing = (x, shapes) =>
    group({ x, y: floor + 12 * scale, scale: scale * (upright ? 0.9 : 1) }, shapes);
  return part(
    wallpaper(width, floor),
    fairyLights(width, height > 760 ? 66 : 34),
    floorboards(size, floor, scale),
    standing(upright ? inset : inset * 2.9, lamp()),
    standing(width - inset, plant()),
    upright && group({ x: width / 2, y: height, scale }, sofa()),
  );
}

export const family = () => [
  cub("bear", { collar: bowTie("#3F74DE") }),
  cub("bear", {
    hat: group({ x: 17, y: 2 }, flower("#FFFFFF")),
    collar: repeat(5, (i) => circle(i * 8 - 16, 3 - (i - 2) ** 2 * 1.3, 4, "#FFD46B")),
  }),
  cub("bear", {
    hat: line("M-2-2q-3-9 4-11M3-2q3-7 9-6", "#B97F52", 3),
    collar: [
      path("M-19-4Q0 2 19-4C22 26-22 26-19-4Z", "#BDF0E4"),
      group({ y: 8, scale: 0.32 }, heart("#F2607A")),
    ],
  }),
];

export const hearts = () =>
  [
    ["#FFB3C4", "#F2607A"],
    ["#FFF0B3", "#FFC43D"],
  ].map((colours) => heart(volume(...colours)));

/** Hangs down to the origin. */
export const ribbon = (length) => rect(-3, -length, 6, length, "#FFF3DF");
