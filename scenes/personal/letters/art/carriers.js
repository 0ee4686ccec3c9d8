// What the letters hang from. Each has its knot at the origin.
import { cheeks, eyes, smile } from "../../../art/face.js";
import { cloud } from "../../../art/scenery.js";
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
  soft,
  volume,
} from "../../../kit/shapes.js";
import { PAINTS } from "./toys.js";

const gloss = ([light, body]) => volume(light, body);

function balloons() {
  const balloon = (rotate, length, paint, phase) =>
    joint(
      { sway: { rotate: 5, rate: 0.25, phase } },
      group(
        { rotate },
        line(`M0 0V${-length}`, "#FFFFFF", 1.4),
        soft(`M0 ${-length - 2}l3 5h-6Z`, paint[1], 2),
        ellipse(0, -length - 23, 19, 23, gloss(paint)),
        ellipse(-7, -length - 33, 3.6, 6.5, "#FFFFFFB0", { rotate: 30 }),
      ),
    );
  return part(
    balloon(-42, 18, PAINTS[1], 0),
    balloon(42, 18, PAINTS[3], 0.3),
    balloon(0, 22, ["#FFFFFF", "#B8F0F8"], 0.6),
  );
}

function bird() {
  const wing = joint(
    { at: [20, -36], sway: { rotate: 26, rate: 1.1 } },
    path("M16-42Q38-64 60-58Q62-48 52-45Q55-36 43-35Q42-26 18-26Z", volume("#FFFFFF", "#FFC4DC")),
  );
  return part(
    mirrored(wing),
    mirrored(ellipse(4.5, -4, 4, 6, "#F7A12B")),
    line("M0-60q-2-7-7-8M2-60q2-8 7-8", "#FF86C2", 4),
    circle(0, -35, 27, volume("#FFFFFF", "#FFD4E4")),
    cheeks(18, -30, 7),
    soft("M-5-34H5L0-27Z", "#F7A12B", 3),
    eyes(11, -40, 4.4),
  );
}

function bee() {
  const wing = joint(
    { at: [8, -44], sway: { rotate: 14, rate: 1.6 } },
    ellipse(23, -57, 19, 11, "#FFFFFFE0", { rotate: -38 }),
  );
  return part(
    group({ x: 8 }, mirrored(wing)),
    line("M-6-10L0 0L8-10M-20-48q-2-10-9-12M-11-50q1-9-3-14", "#5A3E48", 2.6),
    marked(
      ellipse(0, -29, 34, 24, gloss(PAINTS[1])),
      line("M8-56Q18-30 8-2M24-52Q33-30 24-6", "#5A3E48", 7.5),
    ),
    group({ x: -13, y: -31 }, cheeks(14, 7, 5), smile(0, 7, 9), eyes(8, -1, 3.8)),
  );
}

function puff() {
  return part(
    group({ y: -15, scale: 0.95 }, cloud("#FFFFFF", "#D8E8FF")),
    cheeks(22, -18, 8),
    smile(0, -18, 11),
    eyes(13, -26, 4.4),
  );
}

function umbrella() {
  return part(
    line("M0-68V0", "#FFF6E8", 4),
    marked(
      path("M-50-22C-46-76 46-76 50-22Q34-34 18-22Q0-34-18-22Q-34-34-50-22Z", gloss(PAINTS[0])),
      path("M0-64Q20-52 18-20H-18Q-20-52 0-64Z", "#FFF6E8"),
    ),
  );
}

export const carrierArt = () => [balloons(), bird(), bee(), umbrella(), puff()];
