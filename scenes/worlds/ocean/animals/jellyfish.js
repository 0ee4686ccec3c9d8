import { frontFace, gloss } from "../../../art/sea/features.js";
import { spine, taper, tendril } from "../../../art/sea/tendril.js";
import { TAU } from "../../../kit/motion.js";
import { circle, ellipse, joint, linear, part, path, repeat, volume } from "../../../kit/shapes.js";

function tentacle(index) {
  const x = (index - 2) * 15;
  const points = spine({
    x,
    y: 14,
    length: 88 - Math.abs(index - 2) * 10,
    heading: (along) => 90 - (index - 2) * 3 + Math.sin((along * 1.5 + index * 0.12) * TAU) * 30,
    radius: taper(6.5, 2.6),
  });
  return joint(
    {
      at: [x, 14],
      sway: { rotate: 6, rate: 0.3, phase: index * 0.1 },
      trail: { rotate: (index - 2) * 6, scaleY: 0.16 },
      pulse: { x: x * -0.18 },
    },
    tendril(points, linear(index % 2 ? ["#F478B4", "#FFB5D8"] : ["#FFB5D8", "#FFF0F6"])),
  );
}

/** About 110 wide, about the middle of its bell. Reads `pulse`, and `trail` a little later. */
export function jellyfish() {
  return part(
    repeat(5, tentacle),
    joint(
      { at: [0, -20], pulse: { scaleX: -0.16, scaleY: 0.1 } },
      repeat(6, (index) =>
        ellipse(index * 18 - 45, 22 - Math.abs(index - 2.5) ** 2, 11, 9, "#FFD3E8"),
      ),
      path("M-54 8C-56-32-30-52 0-52S56-32 54 8C52 24-52 24-54 8Z", volume("#FFC2DF", "#F56FB0")),
      [
        [24, -35, 5],
        [37, -22, 3.4],
        [11, -42, 2.6],
      ].map((spot) => circle(...spot, "#FFFFFF80")),
      gloss(-22, -34, 19, -32),
      frontFace(0, -10, 0.98),
    ),
  );
}
