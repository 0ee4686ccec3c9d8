import { animalHead, PANDA_BLACK } from "../../../art/crowd/heads.js";
import { star } from "../../../art/scenery.js";
import {
  ellipse,
  group,
  joint,
  line,
  linear,
  mirrored,
  part,
  path,
  rect,
  volume,
} from "../../../kit/shapes.js";
import { TUMMY_HEIGHT } from "../keeper.js";

const GLOVE = volume("#FFE98A", "#F9B42F");

function glove() {
  return [
    ellipse(-11, 1, 5.5, 8, GLOVE, { rotate: -35 }),
    path("M-10 10C-16-8-10-17 1-17S17-8 10 10Z", GLOVE),
    line("M-3-15V-8M5-15 4.5-8", "#E59A24", 1.5),
    rect(-11, 8, 22, 7, "#FFFFFF", { radius: 3.5 }),
  ];
}

function arm() {
  const moves = {
    reach: { rotate: -42, y: -5, x: 6 },
    joy: { rotate: 9, rate: 1.7 },
    breath: { rotate: 6 },
  };
  return joint(
    { at: [22, -14], ...moves },
    line("M22-14Q34-8 46-12", "#EE5560", 17),
    group({ x: 59, y: -17, rotate: 68 }, glove()),
  );
}

function leg(phase) {
  return joint(
    { at: [13, 20], shuffle: { y: 1.6, rotate: 5, rate: 1.8, phase }, reach: { rotate: -12 } },
    line("M14 22 16 36", "#2E3657", 18),
    ellipse(19, TUMMY_HEIGHT - 6, 14, 7.5, PANDA_BLACK),
  );
}

/** The panda in its jersey and gloves. `reach` throws its arms up; `shuffle` moves its feet. */
export function keeper() {
  return part(
    leg(0),
    group({ scaleX: -1 }, leg(0.5)),
    path("M-30 8H30L29 27Q16 32 3 28L0 24-3 28Q-16 32-29 27Z", linear(["#FFFFFF", "#D9E2F7"])),
    mirrored(arm()),
    path("M0-30C24-30 33-10 31 13Q0 23-31 13C-33-10-24-30 0-30Z", volume("#FF837A", "#E5485A")),
    ellipse(0, -21, 22, 7, "#8C1F3A33"),
    group({ y: 1 }, star(12, "#FFF3C2")),
    joint(
      { at: [0, -24], breath: { y: 1.2 }, lookX: { x: 2, rotate: 5 }, lookY: { y: 1.5 } },
      group({ y: -54, scale: 1.12 }, animalHead("panda")),
    ),
  );
}
