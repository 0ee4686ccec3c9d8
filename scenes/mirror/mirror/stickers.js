// Die-cut stickers, each about 90 across and centred on the origin.
import { cheeks, eyes, openMouth, smile } from "../../art/face.js";
import { cloud, heart, star } from "../../art/scenery.js";
import {
  around,
  circle,
  ellipse,
  group,
  line,
  mirrored,
  part,
  path,
  silhouette,
  soft,
  volume,
} from "../../kit/shapes.js";

const EDGE = 3.5;

function sticker([x, y, scale], ...shapes) {
  const face = group(
    { x, y, scale },
    cheeks(16, 7, 6.5),
    smile(0, 6, 9),
    openMouth(0, 6, 9),
    eyes(9.5, -1, 3.8),
  );
  return part(silhouette(part(shapes), "#FFFFFF", EDGE), shapes, face);
}

export const stickers = () => [
  sticker([0, 1, 1], star(42, volume("#FFEE8F", "#FFB92E"))),
  sticker([0, -2, 1.1], group({ scale: 2.15, y: -2 }, heart(volume("#FFA3BA", "#F2507A")))),
  sticker(
    [0, -6, 0.62],
    mirrored(
      ellipse(21, -12, 18, 21, volume("#9FDCFF", "#3F9BF2"), { rotate: 30 }),
      circle(17, 18, 14, volume("#D8C0FF", "#9671EC")),
      circle(27, -16, 6, "#FFFFFFCC"),
      circle(20, 20, 4.5, "#FFFFFFCC"),
      line("M3-18Q4-30 10-34", "#7A5AD0", 2.4),
    ),
    ellipse(0, 13, 7, 18, "#FFC43D"),
    circle(0, -5, 15, volume("#FFEE8F", "#FFC43D")),
  ),
  sticker(
    [0, -1, 0.85],
    around(7, () => circle(0, -26, 13, volume("#F3C4FF", "#C56FEA"))),
    circle(0, 0, 21, volume("#FFF3B0", "#FFC43D")),
  ),
  sticker(
    [0, 4, 1],
    path(
      "M0-26C22-34 38-18 32 4C27 22 12 37 0 37S-27 22-32 4C-38-18-22-34 0-26Z",
      volume("#FF8F88", "#E8384F"),
    ),
    mirrored(
      [
        [22, -10],
        [15, 21],
        [4, 28],
      ].map(([x, y]) => ellipse(x, y, 1.4, 2.2, "#FFF0B3")),
    ),
    soft("M0-37L5-29L20-30L11-21L12-15L0-20L-12-15L-11-21L-20-30L-5-29Z", "#52BE63", 3),
  ),
  sticker(
    [0, 14, 0.78],
    ["#FF7C8F", "#FFD04D", "#5AD3A8", "#5BB0FA"].map((colour, i) =>
      line(`M${i * 7 - 33} 6a${33 - i * 7} ${35 - i * 7} 0 0 1 ${66 - i * 14} 0`, colour, 7.5),
    ),
    group({ x: 3, y: 19, scale: 0.66 }, cloud("#FFFFFF", "#CFE2FF")),
  ),
  sticker(
    [0, -1, 1.05],
    around(10, () => soft("M-6-27L0-37L6-27Z", "#FF9A3D", 4)),
    circle(0, 0, 27, volume("#FFE98A", "#FFAE34")),
  ),
  sticker(
    [-8, 6, 0.9],
    line("M-8-18V-28M-8-26Q-12-36-19-31M-8-26Q-4-36 3-31", "#8FE3F5", 4),
    path(
      "M-8-19C12-19 18 0 25-2C28-4 27-8 22-15Q30-17 32-11Q36-16 41-13C40 14 22 29-6 29C-26 29-37 20-37 6S-26-19-8-19Z",
      volume("#8FE9DC", "#27AEB4"),
    ),
  ),
];
