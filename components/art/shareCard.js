import { heart } from "../../scenes/art/scenery.js";
import { around, circle, glow, group, linear, part, path, rect } from "../../scenes/kit/shapes.js";
import { CORAL, SUNSHINE } from "../../theme/index.js";
import { badge } from "./badges/index.js";
import { sparkleAt, starAt } from "./decorations.js";
import { seal } from "./mascot.js";

export const CARD_BOX = [0, 0, 360, 360];

const SKIES = {
  sessions: ["#7FD3C0", "#E2F8E6"],
  streak: ["#FFB3A8", "#FFF0CF"],
  totalMinutes: ["#8DB4FA", "#E4F0FF"],
  dayMinutes: ["#B7A4F5", "#FBE8F6"],
  special: ["#B7A4F5", "#FBE8F6"],
};

const cloudBank = (y, colour, puffs) => [
  puffs.map(([x, rise, radius]) => circle(x, y + radius - rise, radius, colour)),
  rect(0, y + 16, 360, 360 - y, colour),
];

/** Everything on a milestone's card but the words, which go on the cloud in its lowest third. */
export function shareCardArt(milestone) {
  const ray = path("M0 0L-30-300H30Z", "#FFFFFF", { opacity: 0.2 });
  return part(
    rect(0, 0, 360, 260, linear(SKIES[milestone.kind])),
    group(
      { x: 180, y: 116 },
      around(14, () => ray),
    ),
    circle(180, 116, 150, glow("#FFFFFF"), { opacity: 0.75 }),
    starAt(44, 58, 15, SUNSHINE, -14),
    starAt(314, 44, 11, "#FFFFFF", 12),
    starAt(318, 132, 14, SUNSHINE, 18),
    sparkleAt(78, 26, 7, "#FFFFFF"),
    sparkleAt(28, 116, 9, "#FFFFFF"),
    sparkleAt(338, 86, 7, "#FFFFFF"),
    group({ x: 292, y: 84, scale: 0.5, rotate: 16 }, heart(CORAL)),
    cloudBank(222, "#F4F8FF", [
      [10, 20, 50],
      [120, 6, 46],
      [232, 8, 44],
      [296, 26, 40],
      [360, 44, 50],
    ]),
    group({ x: 66, y: 196, scale: 0.4, scaleX: -1 }, seal("delighted")),
    cloudBank(232, "#FFFFFF", [
      [-6, 6, 44],
      [62, 0, 52],
      [132, 4, 50],
      [200, 6, 56],
      [272, 8, 46],
      [346, 22, 52],
    ]),
    group({ x: 180, y: 116, scale: 1.04 }, badge(milestone)),
  );
}
