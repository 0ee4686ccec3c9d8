// Each sits on the origin. `wonder` tips the head back to the sky, and `act` waves or wags.
import { features, head, sheen, torso, whiskerLips } from "../../art/anatomy.js";
import { cheeks, eye, eyes, cheek, INK, openMouth, smile } from "../../art/face.js";
import {
  circle,
  ellipse,
  glow,
  group,
  joint,
  line,
  linear,
  marked,
  mirrored,
  part,
  path,
  soft,
  volume,
} from "../../kit/shapes.js";

const FUR = volume("#FFFFFF", "#C5D3F2");
const LIMB = linear(["#EEF3FE", "#FFFFFF"]);
const PAD = "#9AA6D9";

function scarf(light, dark) {
  return [
    joint(
      { at: [26, -104], sway: { rotate: 5, rate: 0.3 } },
      soft("M18-104H34L44-62L26-58Z", linear([dark, light]), 5),
      line("M24-76L41-80M26-68L43-72", "#FFF6E0", 3),
    ),
    line("M-40-114Q0-90 40-114", linear([dark, light]), 17),
  ];
}

function bearHead() {
  const ear = joint(
    { at: [34, -30], sway: { rotate: 5, rate: 0.27 } },
    circle(39, -37, 16, FUR),
    circle(39, -36, 8.5, "#F5BFD0"),
  );
  return [
    mirrored(ear),
    path("M0-47C34-47 54-24 56 6S30 46 0 46-58 36-56 6-34-47 0-47Z", FUR),
    ellipse(4, -37, 34, 10, glow("#A8FFDD", 0.1), { opacity: 0.55 }),
    joint(
      { wonder: { y: -7 } },
      features(
        eyes(22, -6, 6.6),
        cheeks(37, 11, 11),
        ellipse(0, 17, 23, 18, volume("#FFFFFF", "#E6E4F0")),
        openMouth(0, 20, 16),
        whiskerLips(0, 14, 0.95),
        path("M-10 6Q0 1 10 6Q9 15 0 16Q-9 15-10 6Z", INK),
        ellipse(-3, 6.5, 3.4, 1.6, "#FFFFFF99"),
      ),
    ),
  ];
}

function bobbleHat(light, dark) {
  return [
    path("M-27-40C-26-74 26-74 27-40Z", volume(light, dark)),
    line("M-26-39Q0-47 26-39", "#FFF6E0", 9),
    circle(0, -70, 8.5, volume("#FFFFFF", "#F2DFD9")),
  ];
}

export function polarBear(wool, isCub) {
  const headScale = isCub ? 1.25 : 1;
  const foot = group(
    { x: 52, y: -20, rotate: 20 },
    ellipse(0, 0, 20, 24, FUR),
    ellipse(0, 6, 10, 9, PAD),
    [-9, 0, 9].map((x) => circle(x, -12 + Math.abs(x) * 0.4, 3.6, PAD)),
  );
  const raised = { rotate: isCub ? -136 : -150, x: 10, y: -8, scaleY: 0.15 };
  const arm = (moves) =>
    joint(
      { at: [38, -92], ...moves },
      line("M38-90Q42-61 25-38", linear(["#8FA2DC00", "#8FA2DC77"]), 34),
      line("M38-92Q42-62 25-39", LIMB, 29),
      line("M17-33l-2 4M25-30l-2 4", PAD, 2),
    );
  return part(
    isCub && ellipse(-24, -104, 78, 116, glow("#5F6FC0", 0.5), { opacity: 0.45 }),
    torso(
      [0, 0],
      path(
        "M0-132C42-132 58-92 66-48S46 0 0 0-74-4-66-48-42-132 0-132Z",
        volume("#E9EFFD", "#A5B6E8"),
      ),
      ellipse(0, -46, 38, 42, glow("#FFFFFF", 0.4)),
    ),
    mirrored(foot),
    group({ scaleX: -1 }, arm({ cheer: raised })),
    joint({ at: [38, -92], act: { rotate: 11, rate: 0.9 } }, arm({ act: raised })),
    scarf(...wool),
    head(
      0,
      -108 - 42 * headScale,
      { wonder: { y: -3 }, nuzzle: { rotate: 17, x: 6, y: 8 } },
      group({ scale: headScale }, bearHead(), isCub && bobbleHat(...wool)),
    ),
  );
}

export function fox() {
  const coat = volume("#FFB061", "#E8662C");
  const cream = volume("#FFFFFF", "#F2DFD9");
  const sock = "#6B3F4A";
  const ear = joint(
    { at: [24, -24], sway: { rotate: 4, rate: 0.4 }, wonder: { rotate: 9 } },
    marked(path("M8-30Q22-62 42-68Q52-44 42-12Z", coat), circle(44, -70, 15, sock)),
    path("M21-30Q28-47 37-52Q41-40 37-22Z", "#FFE3D6"),
  );
  const mask = path("M0 16C8 2 30-6 62 4V44H-62V4C-30-6-8 2 0 16Z", cream);
  const face = [
    mirrored(ear),
    marked(
      path("M0-38C30-38 44-20 48-2L58 10Q40 38 0 38T-58 10L-48-2C-44-20-30-38 0-38Z", coat),
      mask,
    ),
    sheen(-14, -24, 16),
    joint(
      { wonder: { y: -4 } },
      features(
        eyes(20, -5, 6.4),
        cheeks(33, 13, 9),
        openMouth(0, 20, 13),
        whiskerLips(0, 16, 0.8),
        ellipse(0, 13, 6.5, 4.8, INK),
      ),
    ),
  ];
  return part(
    joint(
      { at: [20, -12], sway: { rotate: 6, rate: 0.3 }, act: { rotate: 12, rate: 1.2 } },
      marked(
        path("M14-2C70 6 96-44 70-100C60-74 30-74 26-32Z", coat),
        path("M36-72L54-60L60-70L70-56L76-66L96-56V-110H36Z", cream),
      ),
    ),
    mirrored(ellipse(25, -19, 19, 20, coat), ellipse(33, -5, 13, 6, sock)),
    torso(
      [0, 0],
      marked(
        path("M0-92C24-92 32-50 32-26S20-2 0-2-32-2-32-26-24-92 0-92Z", coat),
        path("M-24-84H24Q22-48 0-30Q-22-48-24-84Z", cream),
      ),
    ),
    mirrored(line("M14-36L12-6", linear(["#F2843C", [0.45, "#F2843C"], [0.6, sock]]), 13)),
    head(0, -106, { wonder: { rotate: -8 } }, face),
  );
}

/** Faces left, with the waterline at y = 0. */
export function narwhal() {
  const skin = volume("#C9E6FF", "#6C93EA");
  return part(
    joint(
      { at: [44, 4], sway: { rotate: 7, rate: 0.4 }, act: { rotate: 9, rate: 1 } },
      path(
        "M30 16C52 12 58-6 60-26C46-28 40-40 42-52C54-52 64-46 68-38C74-46 86-48 96-44C94-32 86-24 76-24C78 4 68 30 40 34Z",
        skin,
      ),
    ),
    group(
      { x: -32, y: -56, rotate: -28 },
      soft("M-6 4L0-50L6 4Z", linear(["#FFFBE0", "#FFD166"]), 3),
      line("M-6-6L6-11M-4.5-19L4.5-23M-3-31L3-34", "#E8A33D", 1.8),
    ),
    marked(
      path("M-10-66C28-66 50-34 54 0S20 36-10 36-64 16-64-14-44-66-10-66Z", skin),
      ellipse(-26, 14, 46, 24, "#F0F8FF"),
      [
        [16, -46, 4],
        [28, -34, 3],
        [15, -33, 2.4],
        [36, -22, 2.4],
      ].map(([x, y, radius]) => circle(x, y, radius, "#6C8FE0")),
    ),
    sheen(-22, -52, 17),
    eye(-44, -29, 5.6),
    eye(-10, -28, 6),
    cheek(-53, -17, 8),
    cheek(2, -16, 9),
    joint({ hide: "mouth" }, smile(-28, -19, 14)),
    openMouth(-28, -21, 14),
    joint(
      { at: [18, -10], act: { rotate: -24, rate: 0.9 } },
      path("M14-12C30-20 44-12 46-2C34 4 18 2 14-12Z", volume("#9CC2FA", "#5B80DE")),
    ),
  );
}
