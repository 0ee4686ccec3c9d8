// The nursery at night, as one still picture with a hole for the liquid to show through.
import { contactShadow } from "../../art/face.js";
import { cloud, heart, sparkle, star } from "../../art/scenery.js";
import {
  circle,
  ellipse,
  glow,
  group,
  line,
  linear,
  mirrored,
  path,
  rect,
  repeat,
  volume,
} from "../../kit/shapes.js";
import { aroundGlass, glassEdge } from "./lampArt.js";

const PAPER_STEP = 66;

function wallpaper(width, height) {
  return repeat(Math.ceil(height / PAPER_STEP), (row) =>
    repeat(Math.ceil(width / PAPER_STEP) + 1, (column) =>
      group(
        {
          x: (column + (row % 2) / 2) * PAPER_STEP - 4,
          y: row * PAPER_STEP + 22,
          rotate: column * 25,
        },
        (row + column) % 2 === 0 ? star(9, "#5C54AE") : circle(0, 0, 3, "#5C54AE"),
      ),
    ),
  );
}

function nightWindow(x, y) {
  const pane = "M-58 76V-18a58 58 0 0 1 116 0V76Z";
  return group(
    { x, y },
    path(pane, linear(["#101A55", "#2F62B8"])),
    circle(-2, -20, 50, glow("#FFF3B0", 0.05), { opacity: 0.4 }),
    path("M4-50A28 28 0 1 0 26-10A23 23 0 0 1 4-50Z", volume("#FFFBD9", "#FFD45E")),
    group({ x: 32, y: -36 }, sparkle(7, "#FFFFFF")),
    group({ x: -30, y: 40 }, sparkle(5, "#FFFFFF")),
    group({ x: 22, y: 60, scale: 0.55 }, cloud("#B9CBF7", "#7F9BE0")),
    line(`${pane}M-58 22H58M0 22V76`, "#C3B6F0", 6),
    mirrored(
      path(
        "M40-82H78V84H56Q58 44 68 26Q42-10 40-82Z",
        linear(["#F59AB8", "#B95C9E"], [0, 0], [1, 0.4]),
      ),
      line("M67 26H78", "#FFD47A", 6),
    ),
    line("M-82-83H82", "#FFD47A", 6),
  );
}

function block(x, y, light, dark, motif) {
  return group(
    { x, y },
    rect(-25, -50, 50, 50, volume(light, dark), { radius: 9 }),
    rect(-18, -43, 36, 36, "#FFFFFF38", { radius: 6 }),
    group({ y: -25 }, motif),
  );
}

function blocks(x, y, scale) {
  return group(
    { x, y, scale },
    contactShadow(0, 0, 80),
    block(-27, 0, "#6FE0D0", "#1F9DB0", circle(0, 0, 11, "#FFFBEA")),
    block(27, 0, "#FFD45E", "#F08F2E", star(14, "#FFFBEA")),
    block(-2, -50, "#FF9DB5", "#E04A7C", group({ scale: 0.72 }, heart("#FFFBEA"))),
  );
}

export function roomArt({ width, height }, lamp) {
  const { x, belly, bellyY, margin, tableY, standY } = lamp;
  const roomy = margin > 160;
  return group(
    { clip: aroundGlass({ width, height }, lamp) },
    rect(0, 0, width, height, linear(["#221E63", "#41318A"])),
    wallpaper(width, tableY),
    ellipse(x, bellyY, belly * 1.7, (lamp.bottom - lamp.top) * 0.85, glow("#F08AD0", 0.4), {
      opacity: 0.45,
    }),
    roomy && nightWindow(margin / 2 + 2, 160),
    rect(0, tableY, width, height - tableY, linear(["#A5626E", "#6B3A5C"])),
    rect(0, tableY, width, 3, "#E3A48C"),
    ellipse(x, standY - 12, belly * 1.7, (height - tableY) * 0.46, glow("#FFC98A", 0.2), {
      opacity: 0.6,
    }),
    ellipse(x, standY - 3, lamp.foot * 1.35, 16, glow("#4A2340", 0.6), { opacity: 0.6 }),
    glassEdge(lamp),
    blocks(Math.max(margin * 0.6, 36), height - 14, roomy ? 1 : 0.56 + margin / 500),
  );
}
