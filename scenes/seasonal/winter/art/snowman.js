import { features } from "../../../art/anatomy.js";
import { cheeks, eyes, openMouth, smile } from "../../../art/face.js";
import {
  circle,
  ellipse,
  glow,
  group,
  joint,
  line,
  marked,
  part,
  path,
  rect,
  volume,
} from "../../../kit/shapes.js";
import { GOLD, RED, SNOW } from "./palette.js";

const FELT = volume("#5A5590", "#2C2A5A");

function arm() {
  return [
    line("M0 0Q28-12 48-32", "#8A5A44", 7.5),
    group(
      { x: 54, y: -38, rotate: 44 },
      ellipse(-12, 0, 6, 8, RED, { rotate: -35 }),
      ellipse(0, -5, 13, 16, RED),
      rect(-12, 7, 24, 9, "#FFF6E8", { radius: 4.5 }),
    ),
  ];
}

function topHat() {
  const holly = path("M0 0Q3-8 8-6Q12-11 16-7L23-7Q21-1 17 1Q15 6 10 3Q5 6 0 0Z", "#4CC98A");
  return group(
    { y: -186, rotate: -5 },
    ellipse(0, 0, 54, 11, FELT),
    path("M-31-2L-36-46Q-36-56 0-56T36-46L31-2Q0 7-31-2Z", FELT),
    path("M-33-19Q0-11 33-19L31-3Q0 6-31-3Z", RED),
    line("M-25-44l2 18", "#FFFFFF30", 5),
    group({ x: 16, y: -13, rotate: -35 }, holly),
    group({ x: 16, y: -13, rotate: -125 }, holly),
    circle(13, -11, 4, GOLD),
    circle(20, -11, 4, GOLD),
  );
}

function face() {
  return [
    ellipse(0, -150, 52, 47, SNOW),
    features(
      cheeks(34, -138, 13),
      eyes(21, -157, 7.6),
      joint({ hide: "mouth" }, smile(0, -130, 25)),
      joint({ show: "mouth" }, openMouth(0, -134, 22)),
      path("M-3-151Q14-150 32-141Q14-136-3-137a7 7 0 0 1 0-14Z", volume("#FFAE4A", "#F0702A")),
      line("M6-149l-1 4M15-141l1-3", "#D95F22", 1.4),
    ),
  ];
}

function scarf() {
  const end = path("M-34-108L-12-104Q-14-76-20-54L-45-59Q-36-82-34-108Z", RED);
  return [
    joint(
      { at: [-24, -106], sway: { rotate: 6, rate: 0.3 } },
      line("M-42-59l-3 8M-35-57l-2 8M-29-56l-2 8M-23-55l-1 8", "#FFD45E", 3.4),
      marked(end, line("M-46-71L-12-65M-42-86L-10-81", "#FFF1DE", 5)),
    ),
    path("M-44-121Q0-100 44-121Q54-113 48-102Q0-78-48-102Q-54-113-44-121Z", RED),
  ];
}

/** `reach` brings his mitten to the brim, and `tip` then raises the hat. */
export function snowman() {
  return part(
    ellipse(0, -57, 70, 60, SNOW),
    ellipse(0, -88, 52, 16, glow("#B9A2DA"), { opacity: 0.5 }),
    [-70, -48, -26].map((y) => [circle(8, y, 6.5, FELT), circle(6, y - 2, 1.6, "#FFFFFF99")]),
    group({ x: -54, y: -88, rotate: -92, scale: 0.86, scaleX: -1 }, arm()),
    joint(
      { at: [0, -108], breath: { y: -1.5 }, lookX: { rotate: 3 }, tip: { rotate: -7, y: 3 } },
      face(),
      joint({ at: [52, -190], tip: { rotate: 44, x: 25, y: -1 } }, topHat()),
    ),
    scarf(),
    joint(
      {
        at: [52, -92],
        breath: { rotate: 2 },
        reach: { rotate: -49, scale: 0.32 },
        tip: { rotate: 9, scale: 0.08 },
        waving: { rotate: 16, rate: 0.9 },
      },
      group({ x: 52, y: -92 }, arm()),
    ),
  );
}
