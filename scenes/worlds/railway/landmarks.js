// The river, its bridge and the station, measured like the train from the top of the rail.
import { marked } from "../../art/farm/anatomy.js";
import { flower } from "../../art/scenery.js";
import {
  circle,
  ellipse,
  group,
  joint,
  line,
  linear,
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
const PLASTER = linear(["#8FCFCB", "#B5E2D6"]);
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

function river(far, near, padY, padSize) {
  const banks = path(
    `M-70 ${far}C-90 ${far * 0.5}-180 ${far * 0.5}-186 20S-230 ${near * 0.7}-240 ${near}H240C230 ${near * 0.7} 192 70 186 20S60 ${far * 0.5} 30 ${far}Z`,
    linear(["#A8E6F7", "#3FA8E8"]),
  );
  return part(
    marked(
      banks,
      repeat(12, (index) =>
        line(
          `M${scatter(index) * 360 - 190} ${40 + scatter(index, 1) * (near - 40)}q8 4 16 0t16 0`,
          "#FFFFFF80",
          2.5,
        ),
      ),
    ),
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

function station() {
  const stripe = (index) =>
    path(`M${index * 40 - 260}-236h40v20a20 14 0 0 1-40 0Z`, index % 2 ? "#FFFBF0" : "#FF9C94");
  return part(
    rect(-236, -232, 472, 204, PLASTER),
    rect(-236, -232, 472, 44, linear(["#2A7C8866", "#2A7C8800"])),
    [-180, -90, 90, 180].map((x) => [
      path(`M${x - 22}-96V-150a22 22 0 0 1 44 0V-96Z`, "#BFE6F7", {
        stroke: "#FFFFFF",
        strokeWidth: 5,
      }),
      line(`M${x}-170V-96m-22-40h44`, "#FFFFFF", 3),
    ]),
    path("M-28-30V-140a28 28 0 0 1 56 0V-30Z", "#3FA8AC"),
    repeat(13, stripe),
    soft("M-258-238L-226-262H226L258-238Z", TEAL, 8),
    soft("M-44-238V-272L0-294L44-272V-238Z", "#FFF6E2", 4),
    line("M-54-268L0-296L54-268", "#F2565F", 9),
    circle(0, -258, 19, "#FFFFFF", { stroke: "#F5B53D", strokeWidth: 4 }),
    line("M0-270V-258L8-253", "#343A6B", 3),
    rect(-290, -32, 580, 34, linear(["#E8D2BC", "#C4A490"]), { radius: 5 }),
  );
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
  return part(
    rect(-290, 24, 580, depth + 12, "#C49C88", { radius: 14 }),
    marked(
      rect(-290, 20, 580, depth, linear(["#FBE9D2", "#EFCFB2"]), { radius: 14 }),
      repeat(Math.round(depth / 10), (index) =>
        rect(
          scatter(index) * 540 - 290,
          44 + scatter(index, 1) * (depth - 40),
          42,
          13,
          "#D9AE9040",
          { radius: 6 },
        ),
      ),
      line("M-290 30H290", "#FFD04F", 6),
    ),
    mirrored(tub),
  );
}

/** Its arm lifts, and its lamp turns green, with the channel `clear`. */
function signal() {
  return part(
    line("M0-10V-240", "#FFFFFF", 8),
    joint(
      { at: [0, -232], clear: { rotate: -48 } },
      rect(-6, -240, 58, 16, "#F2565F", { radius: 5 }),
      rect(34, -240, 8, 16, "#FFFFFF"),
    ),
    circle(0, -232, 9, "#FF7078", { stroke: "#343A6B", strokeWidth: 4 }),
    joint({ show: "clear" }, circle(0, -232, 7, "#6FE89A")),
  );
}

export function landmarkArt({ height }, { train, hills, verge }) {
  const below = (y) => (y - train.y) / train.scale;
  return {
    river: river(below(hills.y), below(height + 12), below(verge.y), verge.scale / train.scale),
    bridge: part(bridge(Math.max(66, below(verge.y) * 0.5))),
    station: station(),
    platform: platform(below(verge.y) - 4),
    signal: signal(),
  };
}
