// The pictures for the first totals of minutes: rising through the daytime sky.
import { cloud, heart } from "../../../scenes/art/scenery.js";
import {
  circle,
  ellipse,
  glow,
  group,
  line,
  mirrored,
  part,
  path,
  rect,
  soft,
  volume,
} from "../../../scenes/kit/shapes.js";
import {
  at,
  clouds,
  CORAL,
  face,
  glints,
  GREEN,
  MINT,
  scatter,
  shine,
  sky,
  tilted,
  WHITE,
  YELLOW,
} from "./motifs.js";

/** 72 wide, with its knot at y = 46. */
const balloon = (fill, mood) => [
  soft("M0 38L-4 46H4Z", fill, 3),
  path("M0-40C22-40 36-24 36-5 36 18 16 40 0 40S-36 18-36-5C-36-24-22-40 0-40Z", fill),
  shine(-18, -24, 9),
  face(0, 0, 1.05, mood),
];

const oneBalloon = () => ({
  inside: [
    sky("#6CC4FA", "#EAF9FF"),
    clouds([-52, 12, 0.4], [54, -18, 0.34]),
    ellipse(40, 74, 60, 32, "#B2E6AE"),
    ellipse(-30, 80, 66, 34, GREEN),
    line("M-5 28C-14 42 8 46-2 62", WHITE, 2.4),
    at(1, -17, 1.02, tilted(8, balloon(CORAL, "content"))),
  ],
});

const bunch = () => ({
  inside: [
    sky("#4FB0F7", "#D9F2FF"),
    clouds([-42, 54, 0.5], [46, 52, 0.46]),
    line("M0 0V52M-17 30L0 52 17 32M0 52Q-7 60 0 70", "#5F7FC4", 1.7),
    at(0, -34, 0.78, balloon(YELLOW, "delighted")),
    at(-31, 3, 0.72, tilted(-24, balloon(CORAL, "content"))),
    at(31, 5, 0.72, tilted(24, balloon(MINT, "excited"))),
    at(0, 52, 1, mirrored(soft("M0 0L9-4V4Z", "#F0607A", 3)), circle(0, 0, 3, "#FFA9B8")),
  ],
});

function kite() {
  const panel = (corners, fill) => soft(`M0-14L${corners}Z`, fill, 0.6);
  const tie = (colour) => mirrored(soft("M0 0L7-4V4Z", colour, 2.5));
  return {
    inside: [
      sky("#2F97F0", "#BDE8FF"),
      clouds([46, 46, 0.58], [-54, -26, 0.34]),
      line("M-9 36C-14 62-36 56-40 38S-52 12-66 18", WHITE, 2.2),
      scatter(tie("#FF6B81"), [-17, 49, 1, 56]),
      scatter(tie("#FFDF66"), [-39, 40, 1, -20]),
      scatter(tie("#8561E6"), [-50, 20, 1, -48]),
    ],
    raised: at(
      9,
      -14,
      1.08,
      tilted(
        20,
        soft("M0-52L40-14 0 50-40-14Z", "#F0506C", 8),
        panel("0-51-39-14", "#FFDB5C"),
        panel("0-51 39-14", "#FFF8DC"),
        panel("0 48-39-14", "#FFF1C4"),
        panel("0 48 39-14", "#FFCB45"),
        face(0, -12, 1, "excited"),
      ),
    ),
  };
}

function hoppingCloud() {
  const puffs = (fill) =>
    scatter(
      circle(0, 0, 20, fill),
      [-12, -17, 1.25],
      [17, -13, 1.05],
      [-35, 5],
      [35, 6, 0.95],
      [-13, 12],
      [13, 12],
    );
  const boot = part(line("M0-12V4", WHITE, 5), soft("M-4 2H4V8Q13 8 13 14H-4Z", CORAL, 5));
  return {
    inside: [
      sky("#5C7CF0", "#F7C4E6"),
      scatter(cloud(WHITE, "#E3D6FF"), [-40, 56, 0.6], [46, 56, 0.54], [2, 76, 0.5]),
      scatter(boot, [-18, 19, 1, 42], [19, 16, 1, -34]),
      at(
        0,
        -18,
        0.96,
        tilted(
          -8,
          at(0, 3, 1, puffs("#C3D0FA")),
          puffs(volume(WHITE, "#E0E8FF")),
          ellipse(0, -2, 48, 32, glow(WHITE, 0.75)),
          face(0, 1, 1.15, "delighted"),
        ),
      ),
      glints([48, -38, 0.8], [-54, 20, 0.7], [14, -60, 0.6]),
    ],
  };
}

function hotAirBalloon() {
  const envelope =
    "M0-46C28-46 46-27 46-4 46 18 24 32 14 46H-14C-24 32-46 18-46-4-46-27-28-46 0-46Z";
  const gore = (scaleX, fill) => group({ scaleX }, path(envelope, fill));
  return {
    inside: [
      sky("#2F45B5", [0.4, "#7C74E3"], [0.7, "#F59CB8"], "#FFE0A3"),
      scatter(cloud(WHITE, "#FFD9DE"), [-48, 42, 0.52], [52, 32, 0.44]),
      mirrored(line("M12 20L10 40", "#84502F", 1.8)),
      soft("M-12 42H12L10 56H-10Z", volume("#E9B277", "#A8683A"), 5),
      rect(-17, 37, 34, 6, "#8F5733", { radius: 3 }),
      at(0, 50, 0.28, heart("#FFF3D1")),
    ],
    raised: at(
      0,
      -27,
      1.05,
      gore(1, CORAL),
      gore(0.8, YELLOW),
      gore(0.58, volume(WHITE, "#FFE3C7")),
      rect(-17, 43, 34, 7, MINT, { radius: 3.5 }),
      shine(-29, -25, 8, -52),
      face(0, -2, 0.95, "excited"),
    ),
  };
}

export const FLIGHT = [oneBalloon, bunch, kite, hoppingCloud, hotAirBalloon];
