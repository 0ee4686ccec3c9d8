import { cheeks, eyes, smile } from "../../../art/face.js";
import { gloss } from "../../../art/sea/features.js";
import {
  circle,
  ellipse,
  group,
  joint,
  line,
  linear,
  part,
  path,
  repeat,
  volume,
} from "../../../kit/shapes.js";

const OUTSIDE = ["#D8B4FF", "#9468DE"];
const FLAT = 0.001;

function fan(colours) {
  const rib = path("M0 0L-13-54C-13-72 13-72 13-54Z", linear(colours));
  return [-69, 69, -46, 46, -23, 23, 0].map((rotate) =>
    group({ rotate, scale: 1 - Math.abs(rotate) / 400 }, rib),
  );
}

/** About 110 wide, on the origin. `ajar` lifts the lid until it is edge on, and `open` the rest. */
export function clam() {
  return part(
    group(
      { y: -24, scaleY: FLAT },
      joint(
        { open: { scaleY: 1 / FLAT } },
        fan(OUTSIDE),
        group({ scale: 0.88 }, fan(["#FFF0F8", "#F5A5D0"])),
      ),
    ),
    ellipse(0, -23, 51, 11, linear(["#E87FB6", "#FFC4DE"])),
    group(
      { y: -27, scale: 0.6 },
      joint(
        { open: { y: -26, scale: 0.66 } },
        circle(0, 0, 22, volume("#FFFFFF", "#D9DEF8")),
        gloss(-8, -12, 9, -30),
        cheeks(13, 6, 5.5),
        smile(0, 6, 8),
        eyes(8, -1, 3.4),
      ),
    ),
    path("M-53-24Q0-10 53-24C50-4 26 3 0 3S-50-4-53-24Z", linear(OUTSIDE)),
    repeat(5, (index) =>
      line(
        `M${(index - 2) * 18} ${-14 - Math.abs(index - 2) * 1.5}L${(index - 2) * 13} ${-2 - Math.abs(index - 2) * 1.5}`,
        "#7C52C866",
        2.2,
      ),
    ),
    group(
      { y: -15, scaleY: 0.56 },
      joint({ ajar: { scaleY: -1, y: -16 } }, ellipse(0, -12, 53, 14, OUTSIDE[1]), fan(OUTSIDE)),
    ),
  );
}
