import {
  circle,
  ellipse,
  glow,
  group,
  joint,
  line,
  linear,
  mirrored,
  part,
  path,
  soft,
  volume,
} from "../../../kit/shapes.js";
import { friendlyFace } from "../../sketching.js";

const BAT = volume("#A98AF0", "#6B4CC0");

/** Centred on its face. `shy` puts its hands over its eyes, and `boo` throws them wide. */
export function ghost() {
  const hand = joint(
    {
      at: [50, 24],
      shy: { rotate: -180, x: -3, y: -5 },
      boo: { rotate: -72 },
      sway: { rotate: 4, rate: 0.4 },
    },
    group(
      { x: 50, y: 24, rotate: 46 },
      ellipse(28, 0, 27, 21, glow("#9A88E4", 0.7), { opacity: 0.6 }),
      path(
        "M-6-11Q14-16 33-16a16 16 0 0 1 0 32Q14 16-6 11Q-12 0-6-11Z",
        linear(["#F1EDFF", "#FFFFFF"], [0, 0], [1, 0]),
      ),
      line("M47-5h-5M47 5h-5", "#C2B6F2", 1.8),
    ),
  );
  const hem =
    "M-58 40H58C60 58 66 66 72 74C66 88 48 88 40 76C32 94 10 94 2 78C-8 94-28 92-34 76C-46 88-64 82-62 66Z";
  return part(
    joint(
      { at: [0, 40], sway: { scaleY: 0.12, rate: 0.45 } },
      path(hem, linear(["#EEE9FF", "#C2B6F2"])),
    ),
    path("M-58 42C-60 20-62-62 0-62S58 20 58 42Z", linear([[0.4, "#FFFFFF"], "#EEE9FF"])),
    path("M-14-58Q-4-82 20-80Q10-72 16-58Z", "#FFFFFF"),
    group({ y: 44 }, mirrored(soft("M0 0L15-8V8Z", "#FF8A3C", 5)), circle(0, 0, 5, "#E4581C")),
    friendlyFace(0, -4, 1.08),
    mirrored(hand),
  );
}

/** Centred on its body, and about 190 across the wings. */
export function bat() {
  const wing = joint(
    { at: [26, 0], sway: { rotate: 20, scaleX: -0.06, rate: 1 } },
    soft(
      "M26-10Q48-42 72-38Q92-24 96 6Q82-4 72 12Q60 0 48 16Q38 6 26 14Z",
      linear(["#8C66DC", "#E08AD8"]),
      4,
    ),
    line("M70-35Q74-12 72 8M70-35Q54-14 49 11", "#5E42B0", 2.2),
  );
  return part(
    mirrored(wing),
    mirrored(
      soft("M10-30Q18-50 30-54Q37-38 31-18Z", BAT, 5),
      soft("M19-31Q23-41 28-44Q31-36 29-27Z", "#FFB3CE", 3),
      line("M11 32v8", "#6B4CC0", 6),
    ),
    circle(0, 0, 37, BAT),
    ellipse(0, 14, 28, 21, glow("#E4D4FF", 0.55)),
    friendlyFace(0, -2, 0.76),
  );
}

/** Centred on its body. */
export function spider() {
  const limbs = joint(
    { at: [12, 0], sway: { rotate: 10, rate: 0.7 } },
    line("M16-8Q30-22 38-12M18-1Q34-8 41 3M18 6Q33 5 37 17M14 12Q26 16 27 27", "#2FAE9C", 4.4),
  );
  return part(
    mirrored(limbs),
    circle(0, 0, 23, volume("#86EED2", "#2FB8A6")),
    friendlyFace(0, -1, 0.48),
  );
}
