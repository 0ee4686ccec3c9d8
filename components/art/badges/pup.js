// The pictures for the one-off milestones, in which the seal pup dresses up.
import { contactShadow } from "../../../scenes/art/face.js";
import { star } from "../../../scenes/art/scenery.js";
import {
  circle,
  ellipse,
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
import { seal, sealHead } from "../mascot.js";
import {
  at,
  beams,
  CORAL,
  glints,
  RAINBOW,
  scatter,
  sky,
  tilted,
  WHITE,
  YELLOW,
} from "./motifs.js";

/** Moves things drawn around `sealHead` to where `seal` holds its head. */
const onHead = (...children) => group({ x: -34, y: -14, rotate: -7 }, children);

export const hero = () => ({
  inside: [
    sky("#16247F", "#2F6FE8"),
    at(-16, 0, 1, beams("#FFFFFF26")),
    scatter(star(7, YELLOW), [-14, 58, 0.8, -12], [40, -55, 0.9, 14]),
    glints([-50, -48], [12, -56, 0.7]),
  ],
  raised: at(
    -6,
    -7,
    0.48,
    tilted(
      6,
      seal("delighted"),
      path(
        "M10 0C50-40 96-40 130-92 150-76 146-60 166-46 150-30 150-12 122-4 100 40 60 66 6 56Z",
        CORAL,
      ),
      line("M52 6Q100-14 128-56M56 34Q96 22 118-6", "#C9304D66", 5),
      line("M-84 42Q-34 76 18 44", "#E9455F", 15),
      onHead(
        sealHead("curious"),
        mirrored(
          path(
            "M0-14C20-32 56-32 76-14 66 18 30 22 14 7Q6 2 0 2ZM31-17A15 16 0 0 0 31 14 15 16 0 0 0 31-17Z",
            "#E9455F",
          ),
        ),
      ),
      at(-34, 70, 1, star(24, YELLOW)),
    ),
  ),
});

export function explorer() {
  const khaki = volume("#FFE9B8", "#D6A45C");
  const peak = part(
    soft("M0 0L44 70H-44Z", linear(["#1F7F86", "#3DB58A"]), 5),
    soft("M0 0L12 19 4 16 0 22-5 16-12 19Z", WHITE, 5),
  );
  return {
    inside: [
      sky("#F5688F", [0.55, "#FFC98A"]),
      scatter(peak, [48, -30], [-64, -2, 0.8]),
      line("M48-32V-52", "#84502F", 2),
      soft("M49-52L60-47 49-42Z", "#FFF0A8", 2),
      ellipse(0, 72, 110, 46, linear(["#8FDB78", [0.6, "#3BA55C"]])),
      contactShadow(6, 55, 58),
      at(
        6,
        3,
        0.5,
        seal("curious"),
        onHead(
          path("M-64-44C-66-116 66-116 64-44Z", khaki),
          ellipse(0, -98, 11, 6, "#C9954F"),
          path("M-62-64Q0-80 62-64L65-46H-65Z", "#E0614F"),
          path("M-94-34Q-70-62 0-62T94-34Q90-24 72-30 0-52-72-30-90-24-94-34Z", khaki),
        ),
        line("M-80 44Q-62 68-32 68T20 36", "#84502F", 5),
        at(
          -32,
          82,
          1,
          circle(0, 0, 27, YELLOW),
          circle(0, 0, 20, WHITE),
          tilted(35, path("M-7 0L0-18 7 0Z", "#E9455F"), path("M-7 0L0 18 7 0Z", "#3562D6")),
        ),
      ),
    ],
  };
}

export function champion() {
  const gold = linear(["#FFD05A", [0.25, "#FFF0A8"], [0.6, "#FFC83D"], "#E0901C"], [0, 0], [1, 0]);
  const confetti = (index) =>
    tilted(
      index * 23 - 126,
      rect(0, -58 - (index % 2) * 9, 4, 7, RAINBOW[index % 5], { radius: 1.5, rotate: index * 50 }),
    );
  return {
    inside: [
      sky("#3B2A9E", "#D15FC0"),
      beams("#FFFFFF21"),
      repeat(12, confetti),
      mirrored(
        ellipse(45, -4, 17, 8.5, linear(["#C9DCFC", "#8FB0EE"]), { rotate: -42 }),
        line("M34 22C58 14 54 44 24 44", "#F5B335", 5.5),
      ),
      ellipse(0, 12, 35, 22, "#B4CDF8"),
      at(0, -21, 0.53, sealHead("delighted")),
      soft("M-5 50H5L7 62 20 68H-20L-7 62Z", gold, 4),
      path("M-39 16H39C38 44 20 56 0 56S-38 44-39 16Z", gold),
      rect(-38, 19, 76, 4, "#BF781759"),
      rect(-43, 12, 86, 8, gold, { radius: 4 }),
      at(0, 38, 1, star(13, CORAL)),
    ],
  };
}
