import { star } from "../../../art/scenery.js";
import {
  circle,
  ellipse,
  group,
  joint,
  line,
  linear,
  marked,
  mirrored,
  part,
  path,
  rect,
  soft,
  volume,
} from "../../../kit/shapes.js";
import { friendlyFace, frozen, halo } from "../../sketching.js";

const PAINT = volume("#FF7A70", "#DC3452");
const GREEN = volume("#C0F57C", "#54C45E");

function bunny() {
  const ear = joint(
    { at: [9, -10], sway: { rotate: 8, rate: 0.5 } },
    ellipse(9, -18, 6, 13, "#FFFFFF"),
    ellipse(9, -18, 3, 9, "#FFB3C4"),
  );
  return [
    mirrored(ear),
    ellipse(0, 10, 25, 21, volume("#FFFFFF", "#E6DCF4")),
    ellipse(0, 11.5, 2.6, 1.8, "#F0758C"),
    friendlyFace(0, 8, 0.52),
  ];
}

/** It points up, and is centred on its window. */
export function rocket() {
  const flame = (half, length, fill) =>
    path(
      `M${-half} 80C${-half * 1.6} ${80 + length * 0.4} -4 ${80 + length * 0.8} 0 ${80 + length}C4 ${80 + length * 0.8} ${half * 1.6} ${80 + length * 0.4} ${half} 80Z`,
      fill,
    );
  return part(
    joint(
      { at: [0, 80], boost: { scaleY: 0.5 }, sway: { scaleY: 0.12, rate: 1.3 } },
      flame(20, 62, linear(["#FFB03C", "#FF5C7A"])),
      flame(11, 40, linear(["#FFFFFF", "#FFE066"])),
    ),
    mirrored(soft("M38 22C66 36 72 66 66 94C56 78 44 72 28 68Z", PAINT, 5)),
    rect(-24, 66, 48, 18, volume("#A8B4E8", "#6C78C4"), { radius: 6 }),
    marked(
      path(
        "M0-106C54-66 62 10 32 72H-32C-62 10-54-66 0-106Z",
        linear(["#FFFFFF", [0.5, "#FFF8F0"], "#C8C4EC"], [0, 0], [1, 0]),
      ),
      ellipse(0, -90, 60, 38, PAINT),
      line("M-44 52Q0 64 44 52", "#FFC93C", 9),
    ),
    circle(0, 0, 39, volume("#FFE680", "#F5A92E")),
    circle(0, 0, 33, linear(["#2E6CD0", "#6CCCF8"])),
    joint({ level: { rotate: -1 } }, bunny()),
  );
}

function feeler(x, colour, bobble) {
  return joint(
    { at: [x, -20], sway: { rotate: 12, rate: 0.45 } },
    line(`M${x}-20q2-12 8-17`, colour, 3.4),
    circle(x + 9, -39, 5, bobble),
  );
}

export function saucer() {
  const lamps = [
    [-58, 12],
    [-31, 19],
    [0, 21],
    [31, 19],
    [58, 12],
  ];
  return part(
    path("M-54 0C-62-112 62-112 54 0Z", linear(["#A8F0FF70", "#7CC8FF30"]), {
      stroke: "#C8F4FFA0",
      strokeWidth: 2,
    }),
    joint(
      { at: [14, -6], cheer: { rotate: -30 }, waving: { rotate: 14, rate: 1 } },
      line("M14-6L42-8", "#86DC6C", 9),
    ),
    ellipse(0, -2, 19, 18, GREEN),
    group(
      { y: -34 },
      mirrored(feeler(9, "#86DC6C", "#FFDE6A")),
      ellipse(0, 0, 34, 25, GREEN),
      friendlyFace(0, 0, 0.7),
    ),
    line("M-43-40Q-40-62-24-72", "#FFFFFFB0", 4),
    ellipse(0, 28, 36, 12, "#FFDE6A"),
    marked(ellipse(0, 12, 84, 22, volume("#FF9AD8", "#B84CD0")), ellipse(0, -5, 60, 12, "#FFD4F0")),
    lamps.map(([x, y]) => [halo(x, y, 12, "#FFF4B0", 0.8), circle(x, y, 5, "#FFFBD8")]),
  );
}

/** A moon creature, at the height that it rises to from a crater at the origin. */
export function moonling(light, dark) {
  return part(
    group({ y: -30 }, mirrored(feeler(10, dark, light))),
    mirrored(ellipse(35, -34, 9, 7, dark, { rotate: -30 })),
    ellipse(0, -24, 34, 30, volume(light, dark)),
    friendlyFace(0, -27, 0.68),
  );
}

export function beam() {
  return path("M-24 0H24L60 150Q0 170-60 150Z", linear(["#FFF4A8C0", "#A8FFE000"]));
}

export function babyStar() {
  return part(
    halo(0, 0, 40, "#FFE9A0", 0.5),
    star(25, volume("#FFF4A8", "#FFBE3C")),
    frozen(friendlyFace(0, -1, 0.3, "#7A4222")),
  );
}
