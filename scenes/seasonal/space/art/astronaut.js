import { features } from "../../../art/anatomy.js";
import { cheeks, eyes, INK } from "../../../art/face.js";
import { star } from "../../../art/scenery.js";
import {
  circle,
  ellipse,
  group,
  joint,
  line,
  marked,
  mirrored,
  part,
  path,
  radial,
  rect,
  volume,
} from "../../../kit/shapes.js";

const SUIT = volume("#FFFFFF", "#C4CCF0");
const TRIM = volume("#FFA04A", "#F0603C");

function pup() {
  return [
    line("M-3-40q-3-9 4-12M3-40q3-8 9-7", "#C8DAFA", 3.6),
    path("M0-43C29-43 49-23 49 2S28 40 0 40-49 28-49 2-29-43 0-43Z", volume("#F8FBFF", "#A8C4F4")),
    features(
      mirrored(ellipse(20, -19, 4.4, 2.6, "#9DBBF0", { rotate: 8 })),
      cheeks(33, 13, 11),
      eyes(20, -3, 7),
      joint(
        { at: [0, 17], mouth: { scaleY: 0.8, scaleX: 0.25 } },
        path("M-6.5 17Q0 33 6.5 17Z", "#F0707F"),
      ),
      mirrored(ellipse(7, 13, 10.5, 8, "#FFFFFF")),
      mirrored(line("M0 11q1 8 8 6", INK, 1.8), line("M16 12l12-2M16 15.5l11 3", "#86A9E8", 1.1)),
      path("M-5.5 6Q0 3.5 5.5 6Q5 11.5 0 12.5Q-5 11.5-5.5 6Z", INK),
    ),
  ];
}

function helmet() {
  return [
    circle(0, 0, 68, SUIT),
    circle(0, 0, 60, radial([[0.5, "#2E5CC0"], "#5CB4F4"])),
    joint({ at: [0, 36], lookX: { rotate: 5 }, breath: { y: -1 } }, group({ y: 8 }, pup())),
    line("M-50-18A53 53 0 0 1-24-47M-13-52h1", "#FFFFFFC8", 5),
    mirrored(rect(63, -15, 13, 30, TRIM, { radius: 6 })),
  ];
}

/** The seal pup in a spacesuit, centred on its chin. It has a tail where the legs would be. */
export function astronaut() {
  const flipper = (moves) =>
    joint(
      { at: [36, 30], sway: { rotate: 9, rate: 0.3 }, cheer: { rotate: -34 }, ...moves },
      marked(path("M32 16C58 16 88 38 90 56C76 68 42 58 30 44Z", SUIT), circle(98, 62, 30, TRIM)),
    );
  const fin = path("M0-6C16-6 38 10 36 28C20 34 2 22 0 8Z", TRIM);
  return part(
    rect(-56, 4, 112, 62, volume("#A8B4E8", "#6C78C4"), { radius: 18 }),
    joint(
      { at: [20, 106], sway: { rotate: 14, rate: 0.4 } },
      group({ x: 20, y: 106, rotate: -28 }, mirrored(fin)),
    ),
    flipper({ waving: { rotate: 18, rate: 0.9 } }),
    group({ scaleX: -1 }, flipper()),
    marked(
      path("M-38 8C-60 50-32 104 12 114Q32 114 35 100C42 76 58 46 38 8Z", SUIT),
      line("M-10 104Q22 102 40 84", "#FF8A44", 7),
    ),
    rect(-22, 38, 44, 30, "#6C9CF0", { radius: 9 }),
    group({ x: -8, y: 53 }, star(10, "#FFDE6A")),
    circle(12, 47, 3.8, "#FF8FA3"),
    circle(12, 59, 3.8, "#7CF0C8"),
    rect(-40, 10, 80, 19, TRIM, { radius: 9.5 }),
    group({ y: -46 }, helmet()),
  );
}
