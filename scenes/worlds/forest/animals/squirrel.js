import { head, whiskerLips } from "../../../art/anatomy.js";
import { cheeks, eyes } from "../../../art/face.js";
import {
  ellipse,
  joint,
  line,
  marked,
  mirrored,
  part,
  path,
  rect,
  soft,
  volume,
} from "../../../kit/shapes.js";

const COAT = volume("#D9744A", "#A8452F");
const CREAM = "#FFEFD8";

function face() {
  return [
    mirrored(
      soft("M8-20Q10-38 21-46Q28-30 23-14Z", COAT, 3),
      soft("M15-22Q16-30 20-35Q23-28 21-19Z", "#FFBFA8", 1),
    ),
    marked(
      path("M0-26C17-26 26-14 30 2C34 19 16 26 0 26S-34 19-30 2C-26-14-17-26 0-26Z", COAT),
      mirrored(ellipse(11, 18, 19, 13, CREAM), ellipse(13, -3, 8, 9, "#F8C79E")),
    ),
    cheeks(21, 12, 8),
    rect(-3.5, 13, 7, 8, "#FFFFFF", { radius: 2, stroke: "#D9B9A0", strokeWidth: 0.8 }),
    whiskerLips(0, 9, 0.58),
    ellipse(0, 7, 4, 3, "#5A3038"),
    eyes(13, -3, 5.2),
  ];
}

/** Reads `air` (in a bound) and `act` (nibbling its acorn). */
export function squirrel() {
  return part(
    joint(
      { at: [-16, -12], sway: { rotate: 6, rate: 0.45 }, air: { rotate: -32 } },
      path(
        "M-12-4C-52-2-62-34-52-60C-50-68-56-72-62-66C-72-58-86-70-80-88C-70-118-22-116-16-78C-13-58-24-42-8-28Z",
        volume("#EC9058", "#B24A30"),
      ),
      line("M-28-20C-46-34-30-60-33-78C-37-100-62-98-67-82", "#FFD0A080", 7),
    ),
    marked(ellipse(2, -29, 25, 28, COAT), ellipse(14, -28, 14, 22, CREAM)),
    joint(
      { at: [-8, -18], air: { rotate: 40 } },
      ellipse(-8, -17, 17, 16, COAT),
      ellipse(3, -4, 16, 5, "#A8452F"),
    ),
    head(12, -72, { act: { y: 1.6, rate: 2.2 } }, face()),
    joint(
      { at: [0, -40], act: { rotate: -16, x: -6, y: -3 } },
      path("M14-36H36Q36-18 25-15Q14-18 14-36Z", volume("#FFD479", "#E59A3C")),
      soft("M13-35Q14-45 25-45T37-35Z", "#7C4B38", 3),
      line("M0-40Q5-28 16-28", "#B85236", 9),
    ),
  );
}
