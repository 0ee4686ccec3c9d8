import { cheeks, INK, smile } from "../../art/face.js";
import { sparkle, star } from "../../art/scenery.js";
import {
  circle,
  ellipse,
  glow,
  group,
  line,
  linear,
  mirrored,
  outline,
  part,
  path,
  rect,
  shader,
  volume,
} from "../../kit/shapes.js";
import { aurora } from "./auroraShader.js";

// A heart, a fish and a boat.
const FIGURES = [
  "0 -30,26 -56,58 -46,66 -10,38 30,0 60,-38 30,-66 -10,-58 -46,-26 -56",
  "76 0,42 -34,-4 -36,-42 -6,-76 -32,-76 32,-42 6,-4 36,42 34",
  "0 22,0 -66,52 4,0 22,70 22,44 56,-44 56,-70 22",
];

function constellation(figure) {
  const corners = figure.split(",");
  const thread = `M${corners.join("L")}Z`;
  return part(
    path(thread, "#FFF3B026", { stroke: "#FFF3B033", strokeWidth: 9 }),
    line(thread, "#FFF8D6", 2.4),
    corners.map((corner) => {
      const [x, y] = corner.split(" ").map(Number);
      return group(
        { x, y },
        circle(0, 0, 16, glow("#FFE27A", 0), { opacity: 0.7 }),
        star(9, "#FFF6C2"),
      );
    }),
  );
}

function comet() {
  const trail = (colour) => linear([`${colour}00`, colour], [0, 0], [1, 0]);
  return part(
    path("M0-19Q-90-20-180 10Q-90 4 0 19Z", trail("#FFC9A0"), { opacity: 0.7 }),
    path("M0-9Q-70-11-150 5Q-70 0 0 9Z", trail("#FFFFFF")),
    circle(0, 0, 50, glow("#FFE9A0", 0.2), { opacity: 0.55 }),
    star(34, volume("#FFFAC9", "#FFC53D")),
    mirrored(ellipse(7.5, -2, 2.8, 3.3, INK), circle(8.2, -3.2, 1, "#FFFFFF")),
    cheeks(12, 4, 4.5),
    smile(0, 4, 8),
  );
}

export function skyArt({ width }, { horizon, shore }) {
  return {
    sky: { light: shader(aurora(34, 1)), area: outline(rect(-10, -10, width + 20, horizon + 20)) },
    lake: {
      light: shader(aurora(4, 0.7)),
      area: outline(rect(-10, horizon - 8, width + 20, shore - horizon + 38)),
    },
    star: sparkle(6, "#FFFBE6"),
    comet: comet(),
    constellations: FIGURES.map(constellation),
  };
}
