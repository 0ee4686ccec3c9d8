import { contactShadow } from "../../../art/face.js";
import { star } from "../../../art/scenery.js";
import {
  circle,
  ellipse,
  glow,
  group,
  line,
  linear,
  part,
  rect,
  repeat,
  soft,
  volume,
} from "../../../kit/shapes.js";
import { friendlyFace, frozen, halo } from "../../sketching.js";
import { GOLD, LAMPLIGHT, RED, SNOW } from "./palette.js";

const NEEDLES = linear(["#4CCB8A", "#22966C"], [0.3, 0], [0.6, 1]);
// Each is [the y of its hem, half its width, its height], from the bottom up.
const TIERS = [
  [-30, 106, 120],
  [-86, 86, 104],
  [-138, 64, 88],
  [-184, 42, 66],
];
const BAUBLES = [
  [-72, -38, RED],
  [-14, -30, GOLD],
  [54, -36, RED],
  [-44, -90, GOLD],
  [24, -86, RED],
  [64, -94, SNOW],
  [-22, -140, RED],
  [36, -142, GOLD],
  [4, -186, RED],
];
const BULB_COLOURS = ["#FFE48A", "#FFA9C0", "#A8ECFF"];

function tier([y, half, height]) {
  const scallop = `q${-half / 5} 17 ${(-half * 2) / 5}`;
  const hem = [7, 3, 0, -3, -7].map((drop) => `${scallop} ${drop}`).join("");
  const data = `M0 ${y - height}Q${half * 0.45} ${y - height * 0.35} ${half} ${y - 6}${hem}Q${-half * 0.45} ${y - height * 0.35} 0 ${y - height}Z`;
  return [group({ y: 5 }, soft(data, "#F6F0F6", 8)), soft(data, NEEDLES, 7)];
}

/** A point `along` (0 to 1) the garland that is draped over a tier. */
function onGarland([y, half], along) {
  return [(along * 2 - 1) * half * 0.62, y - 33 + Math.sin(along * Math.PI) * 15];
}

function garland(level) {
  const points = repeat(13, (index) => onGarland(level, index / 12).join(" "));
  return line(`M${points.join("L")}`, "#F7D27A", 2);
}

const BULBS = TIERS.flatMap((level, row) =>
  repeat(6 - row, (index) => onGarland(level, (index + 0.3) / (5.6 - row))),
);

export function treeArt() {
  return {
    tree: part(
      ellipse(0, 0, 130, 26, glow(LAMPLIGHT), { opacity: 0.6 }),
      contactShadow(0, 2, 84),
      rect(-14, -30, 28, 34, volume("#A8704C", "#74452F"), { radius: 7 }),
      TIERS.map(tier),
      TIERS.map(garland),
      BULBS.map(([x, y], index) => circle(x, y, 3.6, BULB_COLOURS[index % 3])),
      BAUBLES.map(([x, y, fill]) => [
        circle(x, y + 4, 9, fill),
        circle(x - 3, y + 1, 2.4, "#FFFFFFC0"),
      ]),
    ),
    bulbs: BULBS.map(([x, y], index) =>
      part(halo(x, y, 15, BULB_COLOURS[index % 3], 0.9), circle(x, y, 3.6, "#FFFFFF")),
    ),
    treeStar: part(
      halo(0, 0, 56, "#FFF3C0", 0.85),
      star(35, "#F29A2E"),
      star(31, GOLD),
      frozen(friendlyFace(0, -1, 0.38, "#8A4A22")),
    ),
  };
}
