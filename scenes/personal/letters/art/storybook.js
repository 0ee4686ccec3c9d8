// The letters' world: a pop-up book that lies open on the clouds.
import { contactShadow } from "../../../art/face.js";
import { cloud, heart, sparkle, star } from "../../../art/scenery.js";
import {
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
} from "../../../kit/shapes.js";
import { PAINTS } from "./toys.js";

/** How far scenery overhangs the screen, to leave room for the tilt. */
const OVERHANG = 24;

function cloudBank(width, y, bottom, radius, stops) {
  let data = `M${-OVERHANG - radius} ${bottom}V${y}`;
  for (let x = -OVERHANG - radius, index = 0; x < width + OVERHANG; index++) {
    const span = radius * [1.7, 1.1, 1.45, 0.95][index % 4];
    data += `a${span * 0.58} ${span * 0.58} 0 0 1 ${span} ${[-8, 12, -10, 6][index % 4]}`;
    x += span;
  }
  return path(`${data}V${bottom}Z`, linear(stops));
}

function sky({ width, height }, { book }) {
  const bottom = height - 20;
  const glints = repeat(22, (index) =>
    group(
      { x: ((index * 0.618) % 1) * width, y: (index / 22) * height * 0.8 + 10 },
      sparkle(2.5 + (index % 3) * 1.6, "#FFFFFF90"),
    ),
  );
  return group(
    { clip: rect(0, 0, width, bottom) },
    rect(0, 0, width, bottom, linear(["#0E5A96", [0.5, "#0B84A8"], [0.95, "#1CB4B8"]])),
    group(
      { x: book.x, y: book.y + 20 },
      repeat(7, (index) =>
        group(
          { rotate: (index - 3) * 26 },
          path("M0 0L-80-700H80Z", linear(["#FFFFFF00", "#E8FFD830"])),
        ),
      ),
    ),
    glints,
  );
}

function crayon(x, height, rotate, [light, body, shade]) {
  return group(
    { x, rotate },
    soft(`M-8 ${-height}L0 ${-height - 20}L8 ${-height}Z`, body, 5),
    rect(-13, -height, 26, height, linear([light, body], [0, 0], [0.8, 0]), { radius: 4 }),
    line(`M-11 ${14 - height}q5.5-5 11 0t11 0`, shade, 3),
    ellipse(0, 44 - height, 6, 16, shade, { opacity: 0.55 }),
  );
}

function block(x, y, rotate, [light, body, shade], badge) {
  return group(
    { x, y, rotate },
    rect(-22, -20, 46, 46, shade, { radius: 9 }),
    rect(-23, -23, 45, 45, volume(light, body), { radius: 9 }),
    badge,
  );
}

function toyTowers({ width, height }, { book, towers }) {
  const y = book.y - 6;
  return part(
    cloudBank(width, y - 14, y + 50, 44, ["#C4F4F4", "#9CE0F0"]),
    group(
      { x: towers.x, y: y + 16, scale: towers.scale },
      crayon(-20, 104, -9, PAINTS[5]),
      crayon(24, 92, 9, PAINTS[0]),
      crayon(2, 128, 0, PAINTS[1]),
    ),
    group(
      { x: width - towers.x, y, scale: towers.scale },
      block(2, -30, 3, PAINTS[5], star(14, "#FFFFFF")),
      block(-2, -77, -4, PAINTS[2], group({ scale: 0.72 }, heart("#FFFFFF"))),
      soft("M-25-104L-6-132L17-107Z", volume(PAINTS[0][0], PAINTS[0][1]), 7),
    ),
    cloudBank(width, y + 12, height + OVERHANG, 52, ["#FFFFFF", "#C8DEFC"]),
  );
}

/** About 330 wide, with the origin where a number stands. */
function openBook() {
  const leaf = (drop, fill) =>
    path(
      `M0 ${-14 + drop}Q50 ${-42 + drop} 124 ${-26 + drop}L${152 + drop * 0.6} ${24 + drop}Q64 ${6 + drop} 0 ${34 + drop * 0.6}Z`,
      fill,
    );
  return [
    ellipse(0, 46, 190, 20, glow("#5A7CD0"), { opacity: 0.5 }),
    mirrored(soft("M0 0L134-16L166 38Q70 32 16 44L0 47Z", "#E24462", 8)),
    mirrored(
      leaf(10, "#E8C99C"),
      leaf(5, "#F8E2BC"),
      leaf(0, linear(["#F2D8A8", [0.22, "#FFF4D8"], "#FFFBEC"], [0, 0], [1, 0])),
    ),
    line("M-112-16q20-4 40-3M-118-5q24-5 48-3M-124 7q18-4 36-4", "#EBD2A6", 4),
    group(
      { x: 100, y: 6, scaleY: 0.72, rotate: 4 },
      [0, 1, 2].map((ring) =>
        line(`M${ring * 7 - 28} 0a1 1 0 0 1 ${56 - ring * 14} 0`, PAINTS[ring][1], 6.5),
      ),
    ),
    path("M-5 33H6L12 66L4 60L-3 68Z", "#FFC93C"),
  ];
}

export function storybookArt(size, layout) {
  return {
    sky: sky(size, layout),
    towers: toyTowers(size, layout),
    book: group(layout.book, openBook()),
    cloud: cloud("#FFFFFF", "#BCE4FA"),
    shadow: contactShadow(0, 0, 60),
  };
}
