// The river, its bridge and the station, measured like the train from the top of the rail.
import { flower } from "../../art/scenery.js";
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
  repeat,
  soft,
  volume,
} from "../../kit/shapes.js";
import { billow, scatter } from "../outlines.js";

const TEAL = linear(["#4CC4BC", "#24909C"]);
const ARCHES = [-124, 0, 124];

function bridge(drop) {
  const opening = (x) => `H${x + 48}V64a48 38 0 0 0-96 0V${drop}`;
  const wall = path(
    `M-236 6H236Q222 ${drop * 0.6} 204 ${drop}${[...ARCHES].reverse().map(opening).join("")}H-204Q-222 ${drop * 0.6}-236 6Z`,
    linear(["#F2AE8C", "#D27C6C"]),
  );
  return [
    [-186, -62, 62, 186].map((x) => ellipse(x, drop, 28, 5, "#FFFFFF99")),
    marked(
      wall,
      ARCHES.map((x) => line(`M${x + 48} ${drop}V64a48 38 0 0 0-96 0V${drop}`, "#FFE6CC", 13)),
      [-196, -62, 62, 196].map((x) => line(`M${x - 12} 26h12m0 9h10`, "#B8605A59", 5)),
    ),
    rect(-242, 5, 484, 11, "#FFEEDA", { radius: 5 }),
  ];
}

function reeds(x, y, scale) {
  return group(
    { x, y, scale },
    [-14, 2, 16].map((rotate) =>
      group({ rotate }, line("M0 0V-52", "#2C8458", 3), line("M0-34V-46", "#9A5C3C", 7)),
    ),
    path("M0 2Q-22-8-26-32Q-8-22 0-6Q8-22 27-28Q22-6 0 2Z", "#2F9C64"),
    ellipse(-14, 3, 13, 7, volume("#E4E4F2", "#9CA2C4")),
  );
}

function river(near, padY, padSize) {
  const shore = `M186 8C236 ${near * 0.4} 170 ${near * 0.62} 244 ${near}`;
  const water = path(
    `${shore}H-244C-170 ${near * 0.62}-236 ${near * 0.4}-186 8Z`,
    linear(["#1F6CB8", [0.2, "#3C9CDC"], [0.45, "#7CD8F4"], [0.7, "#40B0EC"], "#2078D4"]),
  );
  return part(
    mirrored(line(shore, "#F7E4B0", 16)),
    marked(
      water,
      [150, 124].map((reach) =>
        ellipse(0, padY, reach * padSize, reach * padSize * 0.24, "#FFFFFF26"),
      ),
      repeat(12, (index) =>
        line(
          `M${scatter(index) * 360 - 190} ${40 + scatter(index, 1) * (near - 40)}q8 4 16 0t16 0`,
          "#FFFFFF80",
          2.5,
        ),
      ),
    ),
    mirrored(reeds(212, near * 0.78, padSize * 1.2)),
    group(
      { y: padY, scale: padSize },
      ellipse(0, -4, 104, 22, volume("#5CC47C", "#2C9466")),
      group(
        { x: 136, y: -24 },
        ellipse(0, 4, 34, 10, "#48B474"),
        group({ y: -4, scale: 1.5 }, flower("#FFC2D4")),
      ),
    ),
  );
}

// The station and its platform come in pieces, so that their broad faces are cheap flat colour.
function station() {
  const stripe = (index) =>
    path(`M${index * 40 - 260}-236h40v20a20 14 0 0 1-40 0Z`, index % 2 ? "#FFFBF0" : "#FF9C94");
  // The engine stops at the right-hand end, where a plain wall sets off its face.
  const windows = [-180, -110].map((x) => [
    path(`M${x - 22}-106V-150a22 22 0 0 1 44 0V-106Z`, "#BFE6F7", {
      stroke: "#FFFFFF",
      strokeWidth: 5,
    }),
    line(`M${x}-170V-106m-22-32h44`, "#FFFFFF", 3),
  ]);
  const roof = part(
    rect(-236, -232, 472, 48, linear(["#1F6C7CCC", "#1F6C7C00"])),
    repeat(13, stripe),
    soft("M-258-238L-226-262H226L258-238Z", TEAL, 8),
    soft("M-44-228V-260L0-280L44-260V-228Z", "#FFF6E2", 4),
    line("M-54-256L0-282L54-256", "#F2565F", 9),
    circle(0, -249, 18, "#FFFFFF", { stroke: "#F5B53D", strokeWidth: 4 }),
    line("M0-260V-249L8-244", "#343A6B", 3),
  );
  return [rect(-236, -232, 472, 233, "#42ACB0"), part(windows), roof];
}

function platform(depth) {
  const tub = group(
    { x: 150, y: 30 + depth * 0.6, scale: Math.min(1.2, depth / 80) },
    billow(0, -30, 22, 12, 7, volume("#7AD08A", "#3A9C6A")),
    [-14, 0, 14].map((x) =>
      group({ x, y: x ? -34 : -42, scale: 0.7 }, flower(x ? "#FF8FA8" : "#FFFFFF")),
    ),
    soft("M-20-22H20L15 0H-15Z", TEAL, 5),
  );
  const paving = repeat(6, (index) =>
    rect(
      scatter(index) * 260 - 150,
      10 + depth * (0.4 + scatter(index, 1) * 0.2),
      42,
      13,
      "#D9AE9040",
      { radius: 6 },
    ),
  );
  return [
    rect(-290, 20, 580, depth + 16, "#D4A880", { radius: 14 }),
    rect(-290, 27, 580, depth - 5, "#F7DFC4", { radius: 14 }),
    part(paving, mirrored(tub)),
  ];
}

/** Its arm lifts, and its lamp turns green, with the channel `clear`. */
function signal() {
  return part(
    joint(
      { at: [0, -232], clear: { rotate: -48 } },
      rect(-6, -240, 58, 16, "#F2565F", { radius: 5 }),
      rect(34, -240, 8, 16, "#FFFFFF"),
    ),
    line("M0-4V-232", "#FFFFFF", 8),
    circle(0, -232, 9, "#FF7078", { stroke: "#343A6B", strokeWidth: 4 }),
    joint({ show: "clear" }, circle(0, -232, 7, "#6FE89A")),
  );
}

export function landmarkArt({ height }, { train, verge }) {
  const below = (y) => (y - train.y) / train.scale;
  return {
    river: river(below(height + 12), below(verge.y), verge.scale / train.scale),
    bridge: part(bridge(Math.max(66, below(verge.y) * 0.5))),
    station: station(),
    platform: platform(below(verge.y) - 4),
    signal: signal(),
  };
}
