// The seal pup, in the scenes' own drawing vocabulary. It lies on its mat with its head held up.
import { cheeks, contactShadow, eyes, INK } from "../../scenes/art/face.js";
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
  volume,
} from "../../scenes/kit/shapes.js";

const COAT = volume("#F3F8FF", "#9FBDF2");
const FLIPPER = linear(["#AEC8F7", "#7FA3E6"]);
const BODY =
  "M-84 20C-100 70-74 110-20 110H60C112 110 148 88 160 50 156 40 146 38 138 44 116 58 96 44 70 28 40 8 10 0-20 0Z";

const EYES = {
  curious: eyes(31, -1, 10),
  delighted: mirrored(line("M22 2Q31-11 40 2", INK, 4.4)),
  sleepy: mirrored(line("M22-1Q31 9 40-1", INK, 4.2)),
};

/** About 156 by 146, around the origin. `mood` is "curious", "delighted" or "sleepy". */
export function sealHead(mood) {
  const laugh = [path("M-13 27Q0 60 13 27Z", "#8C3A52"), ellipse(0, 39.5, 5.5, 4, "#F57F8E")];
  return part(
    line("M-4-64q-4-15 6-19M4-64q4-12 14-11", "#B4CDF8", 5),
    path("M0-68C46-68 78-36 78 4 78 44 44 62 0 62S-78 44-78 4C-78-36-46-68 0-68Z", COAT),
    ellipse(-24, -44, 30, 16, glow("#FFFFFF"), { rotate: -18, opacity: 0.8 }),
    mirrored(ellipse(31, -25, 6.5, 3.8, "#9DBBF0", { rotate: 8 })),
    EYES[mood],
    cheeks(51, 21, 16),
    mood === "delighted" ? laugh : mood === "curious" && path("M-10 28Q0 51 10 28Z", "#F0707F"),
    mirrored(ellipse(11, 22, 16, 12, "#FFFFFF")),
    mirrored(
      line("M0 19q1 11 12 9", INK, 2.5),
      circle(15, 18, 1.1, "#9DBBF0"),
      circle(20, 22, 1.1, "#9DBBF0"),
    ),
    path("M-8 11Q0 7 8 11 7 19 0 20-7 19-8 11Z", INK),
    ellipse(-2, 11.6, 2.6, 1.1, "#FFFFFF", { opacity: 0.55 }),
  );
}

/** From x = -125 to 195, and y = -102 to 116. A delighted pup waves. */
export function seal(mood) {
  const resting = "M-78 66C-96 78-118 92-116 106-108 118-72 114-58 98-54 84-64 70-78 66Z";
  const waving = "M-72 84C-104 86-138 62-140 36-128 24-96 42-74 58Z";
  return part(
    path(
      "M140 52C122 30 126 4 142 0 156 4 160 26 154 40 164 22 186 16 194 28 192 48 170 60 150 62Z",
      FLIPPER,
    ),
    mood === "delighted" && path(waving, FLIPPER),
    path(BODY, volume("#E3EEFF", "#96B6F0")),
    ellipse(-34, 76, 46, 34, glow("#FFFFFF", 0.55), { opacity: 0.85 }),
    ellipse(-28, 48, 62, 16, glow("#6F94DC"), { opacity: 0.4 }),
    group(
      { opacity: 0.55 },
      ellipse(66, 50, 8, 6, "#86A9E8"),
      ellipse(91, 64, 5.5, 4.5, "#86A9E8"),
      ellipse(68, 70, 4, 3.5, "#86A9E8"),
    ),
    mood !== "delighted" && path(resting, FLIPPER),
    path("M8 66C28 74 54 94 52 108 42 120 4 116-8 98-10 84-4 70 8 66Z", FLIPPER),
    group({ x: -34, y: -14, rotate: mood === "sleepy" ? -13 : -7 }, sealHead(mood)),
  );
}

/** From x = -148 to 208, and y = -102 to 146. */
export function sealOnMat(mood) {
  return part(
    ellipse(30, 112, 178, 34, "#F5B942"),
    ellipse(30, 106, 178, 33, linear(["#FFE9A8", "#FFD46B"])),
    ellipse(30, 106, 160, 25, null, { stroke: "#FFFFFFC0", strokeWidth: 2.5, dash: [7, 8] }),
    contactShadow(25, 108, 135),
    seal(mood),
  );
}
