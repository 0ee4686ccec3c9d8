// The pictures for numbers of sessions: a garden that grows from one seed.
import { contactShadow, INK } from "../../../scenes/art/face.js";
import { flower } from "../../../scenes/art/scenery.js";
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
} from "../../../scenes/kit/shapes.js";
import { sealHead } from "../mascot.js";
import {
  wheel,
  at,
  beams,
  clouds,
  CORAL,
  face,
  glints,
  GREEN,
  halo,
  LEAF,
  PINK,
  scatter,
  shine,
  sky,
  tilted,
  WHITE,
  YELLOW,
} from "./motifs.js";

const STEM = "#3BA55C";
const CLAY = volume("#FFB085", "#E36F48");
const BARK = volume("#C48A58", "#84502F");

const meadow = (top, horizon) => [
  sky(top, [0.7, horizon]),
  path("M-84 30Q-46 8-4 30T84 18V84H-84Z", "#B2E6AE"),
  ellipse(0, 78, 110, 42, linear(["#8FDB78", [0.5, "#4DB565"]])),
];

const soil = (y) => [
  ellipse(0, y + 22, 48, 24, BARK),
  scatter(
    ellipse(0, 0, 3, 2, "#E2B486"),
    [-28, y + 12],
    [26, y + 11, 0.8],
    [10, y + 21],
    [-12, y + 23, 0.7],
  ),
];

const daisies = (...spots) => scatter(flower(WHITE), ...spots);

/** About 96 wide. */
const blossom = (count, tip, base, mood) => {
  const petal = (fill) => ellipse(0, -31, 104 / count, 17, fill);
  return [
    tilted(180 / count, wheel(count, petal(base))),
    wheel(count, petal(linear([[0.2, tip], base]))),
    circle(0, 1.5, 26, "#8C3A5233"),
    circle(0, 0, 25, YELLOW),
    face(0, -2, 0.8, mood),
  ];
};

const BEE = part(
  scatter(ellipse(0, -8, 5, 8, "#FFFFFFE6"), [2, -6, 1, 28], [-1, -6, 1, -14]),
  group(
    { clip: ellipse(0, 0, 13, 10) },
    circle(0, 0, 13, YELLOW),
    line("M0-10Q3 0 0 10M7-10Q10 0 7 10", "#5B4038", 3.4),
  ),
  circle(-7, -2, 1.7, INK),
  line("M-9 3Q-7 5-5 3", INK, 1),
);

const seed = () => ({
  inside: [
    meadow("#2A6FE6", "#6FC6FF"),
    at(0, -10, 1, beams("#FFFFFF1C")),
    daisies([-54, 31, 0.5], [55, 28, 0.5]),
    ellipse(0, 36, 39, 34, volume("#E3EEFF", "#96B6F0")),
    at(0, -14, 0.56, tilted(-6, sealHead("curious"))),
    soil(50),
    at(
      0,
      45,
      1,
      scatter(LEAF, [0, -13, 0.36, 55]),
      path("M0-17C10-13 17-4 17 4 17 19-17 19-17 4-17-4-10-13 0-17Z", volume("#FFE3A3", "#E9A04A")),
      face(0, 1, 0.5, "sleepy"),
      mirrored(ellipse(29, 2, 16, 9.5, linear(["#B9D0FA", "#7FA3E6"]), { rotate: -32 })),
    ),
    glints([-42, -42], [38, -49, 0.7]),
  ],
});

const sprout = () => ({
  inside: [
    meadow("#FFD978", "#FFF9E0"),
    at(0, 16, 1, beams("#FFFFFF4D")),
    line("M0 0Q-2-10 1-20", STEM, 6),
    scatter(LEAF, [0, -16, 1.25, -58], [0, -17, 1.45, 46]),
    ellipse(0, 22, 31, 28, volume("#D9F7A1", "#6FC65C")),
    shine(-15, 5, 6),
    face(0, 19, 0.92),
    soil(45),
    daisies([-49, 38, 0.6], [50, 36, 0.5]),
  ],
});

const LADYBIRD = part(
  circle(-7, 1, 4.4, INK),
  path("M-7 5C-9-10 11-10 9 5Z", CORAL),
  scatter(circle(0, 0, 1.5, INK), [-2, 1], [2, -3], [5, 2]),
  circle(-9, 0, 1.2, WHITE),
);

const pottedPlant = () => ({
  inside: [
    meadow("#7CCBFA", "#E9F9FF"),
    contactShadow(0, 61, 38),
    line("M0 16Q-4-12 0-34", STEM, 5.5),
    scatter(
      LEAF,
      [-1, 4, 1.1, -64],
      [-1, 2, 1.1, 62],
      [-2, -16, 0.95, -50],
      [-2, -18, 0.95, 50],
      [0, -30, 0.88, 2],
    ),
    mirrored(
      line("M24 38Q48 42 47 22", "#EE8558", 7),
      circle(36, 33, 6, "#EE8558"),
      circle(46, 19, 6.5, CLAY),
    ),
    soft("M-25 24H25L19 58H-19Z", CLAY, 7),
    rect(-28, 22, 56, 6, "#B84F2E4D"),
    rect(-32, 11, 64, 14, CLAY, { radius: 6 }),
    face(0, 39, 0.86, "excited"),
    scatter(LADYBIRD, [28, -16, 1.1, -12]),
    glints([-48, -34], [46, -38, 0.8]),
  ],
});

const bud = () => ({
  inside: [
    meadow("#5C63D9", "#D9D2FF"),
    halo(0, -14, 58, WHITE, 0.5),
    line("M2 14Q-3 44 0 72", STEM, 6.5),
    scatter(LEAF, [0, 66, 1.25, -52], [0, 64, 1.2, 54]),
    at(
      2,
      -12,
      1,
      tilted(
        5,
        path("M0-48C22-36 26-10 0 10-26-10-22-36 0-48Z", linear(["#FF8FB1", "#D93F78"])),
        path("M24-40C46-10 42 33 0 33-22 10-10-26 24-40Z", volume("#FFA6C1", "#EE5C8E")),
        path("M-24-40C-46-10-42 33 0 33 16 33 27 26 31 15 26-12 2-30-24-40Z", PINK),
        shine(-24, -17, 7, -72),
        face(-2, 7, 0.92, "sleepy"),
        mirrored(path("M0 38Q20 40 27 24 10 26 0 33Z", GREEN)),
      ),
    ),
    glints([-48, -26, 1.2], [50, -26, 0.8], [-36, -48, 0.6]),
  ],
});

const bloom = () => ({
  inside: [
    meadow("#45B9E8", "#D6F7F4"),
    at(0, -10, 1, beams("#FFFFFF38")),
    line("M0 20Q3 50 0 74", STEM, 7),
    scatter(LEAF, [0, 66, 1.1, -64], [0, 66, 1.1, 64]),
    at(0, -10, 1.1, tilted(-6, blossom(10, "#FFD0DE", "#F55C93", "delighted"))),
  ],
  raised: at(54, -52, 1.15, tilted(-18, BEE)),
});

const flowerBed = () => ({
  inside: [
    meadow("#63BEF8", "#DFF5FF"),
    clouds([-48, -30, 0.34]),
    rect(-80, 26, 160, 5, "#E9D9BE"),
    repeat(9, (index) => at(index * 17 - 68, 8, 1, soft("M-4 5L0 0 4 5V36H-4Z", "#FFF9EC", 3))),
    line("M0 0V70M-36 24Q-30 44-30 66M37 26Q31 44 31 66", STEM, 4.5),
    scatter(LEAF, [0, 44, 0.55, -38], [0, 36, 0.55, 38], [-30, 64, 0.6, 52], [31, 64, 0.6, -52]),
    at(0, -28, 0.74, blossom(12, "#FFDB5C", "#FF9430", "excited")),
    at(-38, 17, 0.58, tilted(-14, blossom(7, "#FFB8CC", "#F0508A", "delighted"))),
    at(39, 19, 0.55, tilted(14, blossom(8, "#D5C2FF", "#8561E6", "content"))),
  ],
  raised: at(52, -21, 0.8, tilted(-14, BEE)),
});

function oak() {
  const acorn = part(
    path("M-6 0C-7 8-3 11 0 12 3 11 7 8 6 0Z", YELLOW),
    path("M-8 2C-8-7 8-7 8 2Z", BARK),
    line("M0-4L1-8", "#84502F", 2),
  );
  const crown = (fill) =>
    scatter(
      circle(0, 0, 21, fill),
      [0, -47, 1.1],
      [-28, -39],
      [28, -39],
      [-45, -14],
      [45, -14],
      [-26, 2, 0.9],
      [26, 2, 0.9],
      [0, 3, 0.9],
    );
  return {
    inside: [
      meadow("#FF8F8F", "#FFF0BF"),
      contactShadow(0, 60, 40),
      path("M-15 10Q-8 44-25 59Q-12 62-6 58 0 64 7 58 14 62 25 59 8 44 15 10Z", BARK),
      line("M-4 30Q-3 42-7 50M5 34Q5 42 7 47", "#84502F99", 1.6),
      line("M32 14V42M46 4V42", "#84502F", 1.5),
      rect(28, 41, 22, 4.5, CORAL, { radius: 2 }),
      daisies([-40, 44, 0.6], [-55, 30, 0.4]),
    ],
    raised: at(0, 1, 0.9, [
      at(0, 3.5, 1, crown("#23844C")),
      crown(GREEN),
      ellipse(0, -20, 50, 38, glow("#8FDE76", 0.7)),
      face(0, -22, 1.1, "excited"),
      scatter(
        acorn,
        [-46, -14, 1, 14],
        [46, -16, 1, -14],
        [-24, -48, 0.85, 10],
        [24, -50, 0.85, -12],
        [-24, 6, 0.8, 6],
      ),
    ]),
  };
}

export const GARDEN = [seed, sprout, pottedPlant, bud, bloom, flowerBed, oak];
