// The pictures for the greatest totals of minutes: beyond the sky.
import { cloud, star } from "../../../scenes/art/scenery.js";
import {
  circle,
  ellipse,
  group,
  line,
  linear,
  mirrored,
  path,
  radial,
  rect,
  repeat,
  soft,
  volume,
} from "../../../scenes/kit/shapes.js";
import { sealHead } from "../mascot.js";
import {
  wheel,
  at,
  beams,
  CORAL,
  face,
  glints,
  halo,
  MINT,
  PINK,
  RAINBOW,
  scatter,
  shine,
  sky,
  tilted,
  WHITE,
  YELLOW,
} from "./motifs.js";

// Turning by this much each time spreads points evenly, with no visible pattern.
const GOLDEN_ANGLE = 137.5;

const night = (top, bottom) => [
  sky(top, bottom),
  repeat(26, (index) =>
    tilted(
      index * GOLDEN_ANGLE,
      circle(0, 32 + index * 1.5, 0.7 + (index % 3) * 0.35, "#FFFFFFCC"),
    ),
  ),
];

/** About 110 wide. */
const smilingStar = (mood) => [
  at(0, 3.5, 1, star(56, "#EE9A1F")),
  star(56, YELLOW),
  shine(-5, -35, 7, -62),
  face(0, 0, 1.08, mood),
];

function rocket() {
  const hull = path("M0-62C26-42 32-2 19 32H-19C-32-2-26-42 0-62Z", volume(WHITE, "#B9CDF5"));
  const flame = (fill) => path("M-13 0C-18 16-6 26 0 38 6 26 18 16 13 0Z", fill);
  return {
    inside: [
      night("#262E8C", "#5F86F0"),
      scatter(cloud(WHITE, "#C9C4FA"), [-52, 50, 0.6], [2, 68, 0.62], [46, 58, 0.44]),
      scatter(star(8, YELLOW), [-40, -30, 1.1, -12], [50, 16, 0.8, 14]),
    ],
    raised: at(
      7,
      -11,
      1,
      tilted(
        32,
        halo(0, 48, 28, "#FFC46B"),
        at(0, 35, 1, flame(linear(["#FFB13D", "#FF6B57"])), at(0, 0, 0.6, flame("#FFF2A8"))),
        mirrored(soft("M20 2Q42 14 38 42L17 27Z", CORAL, 4)),
        rect(-15, 28, 30, 10, "#8798C9", { radius: 4 }),
        hull,
        group({ clip: hull }, ellipse(0, -52, 30, 18, CORAL), rect(-30, 24, 60, 9, CORAL)),
        circle(0, -5, 21.5, YELLOW),
        circle(0, -5, 18, "#26339A"),
        at(0, -4, 0.21, tilted(-20, sealHead("curious"))),
      ),
    ),
  };
}

const moon = () => ({
  inside: [
    night("#1F2A7A", "#5560D1"),
    halo(0, 14, 66, "#CFD9FF", 0.6),
    circle(0, 16, 41, volume("#FFFBE3", "#F2CF7E")),
    scatter(
      circle(0, 0, 6, linear(["#DDB56699", "#F2D79499"])),
      [20, -8],
      [-24, -4, 0.65],
      [5, -16, 0.5],
      [32, 8, 0.5],
      [4, 46, 0.7],
    ),
    face(0, 16, 1.15, "delighted"),
    scatter(cloud("#F1EEFF", "#A9A6F0"), [-42, 52, 0.54], [46, 53, 0.5]),
    line("M-57 6Q-50-46-4-48", "#FFE9A8", 2.6, { dash: [0.1, 6.5] }),
  ],
  raised: at(10, -53, 0.44, tilted(20, smilingStar("excited"))),
});

function planet() {
  const ring = (half) => [
    line(`M-68 0A68 19 0 0 ${half} 68 0`, "#FFC24D", 9),
    line(`M-68 0A68 19 0 0 ${half} 68 0`, "#FFF2B8", 3),
  ];
  const globe = circle(0, -4, 42, MINT);
  return {
    inside: [
      night("#35207F", "#9A4FC7"),
      circle(-40, -38, 7, PINK),
      circle(30, 47, 9, CORAL),
      glints([24, -54, 0.8], [-14, 56, 0.7]),
    ],
    raised: tilted(
      -16,
      at(0, 4, 1, ring(1)),
      globe,
      group({ clip: globe }, line("M-44-36Q0-22 44-36M-44 26Q0 42 44 26", "#E0FFF273", 7)),
      face(0, -9, 1.15, "excited"),
      at(0, 4, 1, ring(0)),
    ),
  };
}

const shootingStar = () => ({
  inside: [
    night("#182066", "#4B44B8"),
    RAINBOW.map((colour, band) =>
      line(
        `M${4 + band * 4} ${-28 + band * 5.5}Q${-46 + band * 8} ${-12 + band * 6} ${-78 + band * 9} ${50 + band * 5}`,
        colour,
        10,
      ),
    ),
    scatter(star(7, YELLOW), [14, 48, 1.1, 10], [44, 36, 0.7], [-38, -36, 0.8]),
    glints([-42, 22, 1.1], [-24, 38, 0.7]),
  ],
  raised: at(19, -15, 0.82, tilted(16, smilingStar("excited"))),
});

const superstar = () => ({
  inside: [
    rect(-84, -84, 168, 168, radial([[0.25, "#F06BC0"], [0.6, "#7A35D1"], "#2B1F8C"])),
    beams("#FFFFFF2B"),
    tilted(36, wheel(5, glints([0, -55, 1.3]))),
  ],
  raised: at(0, 1, 1.1, smilingStar("delighted")),
});

export const SPACE = [rocket, moon, planet, shootingStar, superstar];
