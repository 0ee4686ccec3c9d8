// The pictures for streaks: from one sunrise to a summer that never ends.
import { cheeks, INK } from "../../../scenes/art/face.js";
import { cloud, heart, star } from "../../../scenes/art/scenery.js";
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
  soft,
} from "../../../scenes/kit/shapes.js";
import {
  wheel,
  at,
  clouds,
  CORAL,
  face,
  glints,
  GREEN,
  halo,
  LAUGH,
  RAINBOW,
  scatter,
  shine,
  sky,
  tilted,
  WHITE,
  YELLOW,
} from "./motifs.js";

const DISC = [circle(0, 0, 36, YELLOW), shine(-17, -22, 8)];

/** About 112 wide, without a face. */
function sun(rays) {
  const ray = (reach, fill) => wheel(rays, soft(`M-7-35L0-${reach}L7-35Z`, fill, 7));
  return [
    halo(0, 0, 70, WHITE, 0.7),
    tilted(180 / rays, ray(46, "#FFCB45")),
    ray(54, "#FF9F38"),
    DISC,
  ];
}

const smilingCloud = (mood) => [
  at(0, 3, 1, cloud("#6F94DC40", "#6F94DC40")),
  cloud(WHITE, "#DCE8FF"),
  face(-6, -7, 0.9, mood),
];

const BIRD = line("M-8-2Q-3-5 0 1Q3-5 8-2", "#A8466B", 2.2);

const sunrise = () => ({
  inside: [
    sky("#FF8FA8", [0.65, "#FFE6B8"]),
    at(0, 12, 0.98, sun(8), face(0, -5, 1.05)),
    ellipse(48, 66, 66, 38, linear(["#B5E890", [0.6, "#5CBF72"]])),
    ellipse(-42, 72, 72, 40, linear(["#86D878", [0.5, "#38A562"]])),
    scatter(BIRD, [-38, -41, 1, -14], [-10, -56, 0.75, -4], [32, -48, 0.9, 12]),
    scatter(heart(WHITE), [-34, 46, 0.22, -14], [-10, 56, 0.22], [32, 46, 0.22, 14]),
  ],
});

const sevenRays = () => ({
  inside: [
    sky("#2F97F0", "#A8E2FF"),
    at(0, -3, 1.08, sun(7), face(0, -1, 1.15, "excited")),
    clouds([-42, 56, 0.6], [46, 58, 0.56], [2, 66, 0.6]),
  ],
});

const sunset = () => ({
  inside: [
    sky("#5B45B8", [0.36, "#F0709A"], [0.64, "#FFC27A"]),
    [66, 54].map((radius) => circle(0, 0, radius, "#FFE9A838")),
    halo(0, 0, 62, "#FFF0B3", 1),
    at(0, 0, 1.12, DISC, face(0, -3, 1.05, "sleepy")),
    path("M-84 28q14-6 28 0t28 0 28 0 28 0 28 0 28 0V84H-84Z", linear(["#B56BD1", "#3F3AA3"])),
    ellipse(0, 42, 52, 20, glow("#FFB27A"), { opacity: 0.7 }),
    line("M-30 37H8M18 37H30M-22 46H-14M-4 46H21M-11 55H10", "#FFE28A", 3.8),
    scatter(cloud("#FFE3E0", "#FFA9B8"), [-56, 8, 0.34], [57, -14, 0.3]),
    glints([-40, -46, 0.9], [34, -53, 0.7], [-6, -59, 0.5]),
  ],
});

const cuddle = () => ({
  inside: [
    sky("#23B5C9", "#B5F2E3"),
    at(-19, -14, 0.86, tilted(10, sun(8), face(0, -4, 1.1, "delighted"))),
    at(17, 39, 0.98, tilted(-7, smilingCloud("delighted"))),
    scatter(heart(CORAL), [45, -18, 0.62, 16], [34, -47, 0.4, -8], [-48, 42, 0.36, -16]),
  ],
});

const rainbow = () => ({
  inside: [
    sky("#4C8FF0", "#D6F1FF"),
    at(0, 24, 0.56, sun(8), face(0, -4, 1.15, "delighted")),
    RAINBOW.map((colour, band) => {
      const radius = 59 - band * 6.2;
      return line(`M${-radius} 34V8A${radius} ${radius} 0 0 1 ${radius} 8V34`, colour, 6.8);
    }),
    glints([-36, -54, 0.8], [38, -53, 0.7]),
  ],
  raised: mirrored(at(46, 41, 0.66, smilingCloud("content"))),
});

function beach() {
  const sunglasses = mirrored(
    soft("M5-9H26Q27 5 15 5 6 5 5-9Z", linear([INK, "#5B45B8"]), 3),
    line("M0-7H5M26-8L34-10", INK, 2.8),
    line("M11-1L16-6", "#FFFFFFB3", 2),
  );
  const frond = path("M0 0C-14-10-10-28 6-35Q3-18 0 0Z", GREEN, { stroke: GREEN, strokeWidth: 3 });
  const ball = group(
    { clip: circle(0, 0, 13) },
    circle(0, 0, 13, WHITE),
    at(
      -3,
      -4,
      1,
      [0, 2, 4].map((band) => tilted(band * 60, path("M0 0L-12-22H12Z", RAINBOW[band]))),
      circle(0, 0, 2.5, WHITE),
    ),
  );
  return {
    inside: [
      sky("#26A9F0", [0.65, "#C9F5FF"]),
      at(-14, -17, 0.9, tilted(-8, sun(8), cheeks(24, 12, 9), sunglasses, at(0, 3, 1.3, LAUGH))),
      rect(-84, 26, 168, 40, linear(["#149FD1", "#7BEBDD"])),
      line("M-58 33h12M-10 32h16", "#FFFFFFB3", 2),
      path("M-84 56Q-40 40-6 46T84 34V84H-84Z", linear(["#FFEDBA", "#F5C573"]), {
        stroke: WHITE,
        strokeWidth: 3.5,
      }),
      line("M38 54Q52 28 47 0", "#B0764A", 7),
      scatter(ball, [-24, 47]),
      at(13, 56, 1, star(8, CORAL)),
    ],
    raised: at(
      47,
      -1,
      0.82,
      mirrored(
        scatter(frond, [0, 0, 1, 22], [0, 0, 1, 66], [0, 0, 0.9, 112]),
        circle(4.5, 4, 5, "#84502F"),
      ),
    ),
  };
}

export const SUNSHINE = [sunrise, sevenRays, sunset, cuddle, rainbow, beach];
