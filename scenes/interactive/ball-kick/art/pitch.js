// The walls that the crowd leans on, and the grass in front of them.
import { flower, grassTuft } from "../../../art/scenery.js";
import { mix } from "../../../kit/motion.js";
import {
  ellipse,
  glow,
  group,
  line,
  linear,
  part,
  path,
  rect,
  repeat,
  volume,
} from "../../../kit/shapes.js";
import { goalSides } from "./goal.js";

const CHALK = "#F2FFE9B8";
const SCALLOP = 30;
const MOWN_BANDS = 8;
// As shares of the pitch's width and depth.
const TUFTS = [
  [0.06, 0.2],
  [0.93, 0.27],
  [0.72, 0.88],
  [0.1, 0.68],
  [0.92, 0.66],
  [0.3, 0.93],
];

function valance(width, top, drop) {
  const count = Math.round(width / SCALLOP);
  const span = width / count;
  const scallop = (i, y, fill) =>
    path(`M${i * span} ${y}h${span}v${drop}a${span / 2} 11 0 0 1 ${-span} 0Z`, fill);
  return [
    repeat(count, (i) => scallop(i, top + 4, "#1B2B5226")),
    repeat(count, (i) => scallop(i, top, i % 2 === 0 ? "#FF8088" : "#FFF6E6")),
  ];
}

function wall(width, top, bottom, hanging) {
  return [
    rect(-1, top, width + 2, bottom - top, linear(["#9CCBFC", "#5E99EC"])),
    hanging,
    rect(-1, top - 1, width + 2, 8, linear(["#FFE9BD", "#EDBE7C"])),
  ];
}

function grass(width, height, top) {
  const edge = (band) => mix(top, height, (band / MOWN_BANDS) ** 1.35);
  const band = (i) => {
    const [from, to] = [edge(i * 2 + 1), edge(i * 2 + 2)];
    return rect(0, from, width, to - from, "#0F7A4A17");
  };
  return [
    rect(-1, top, width + 2, height - top + 1, linear(["#9BE084", "#5CC46F"])),
    repeat(MOWN_BANDS / 2, band),
    ellipse(
      width * 0.45,
      mix(top, height, 0.5),
      width * 0.6,
      (height - top) / 2,
      glow("#E9FFA8", 0),
      { opacity: 0.3 },
    ),
    rect(0, top, width, 14, linear(["#1B5B5240", "#1B5B5200"])),
  ];
}

function markings(width, height, { centre, goalHalf, goalLine }) {
  const deep = (height - goalLine) * 0.3;
  const [back, front] = [goalHalf + 22, goalHalf + 22 + deep * 0.8];
  const box = `M${centre - back} ${goalLine}L${centre - front} ${goalLine + deep}h${front * 2}L${centre + back} ${goalLine}`;
  const arc = `M${centre - 76} ${goalLine + deep}a78 ${deep * 0.55} 0 0 0 152 0`;
  return [
    line(`M0 ${goalLine}H${width}${box}${arc}`, CHALK, 4.5),
    ellipse(centre, goalLine + deep * 0.6, 9, 4, CHALK),
  ];
}

function flowerBed(x, y, scaleX) {
  const leaf = (rotate, length) =>
    group(
      { rotate },
      path(
        `M0 0Q-17 ${-length * 0.6} 0 ${-length}Q17 ${-length * 0.6} 0 0Z`,
        volume("#35A56C", "#1C7F58"),
      ),
    );
  return group(
    { x, y, scaleX },
    [leaf(4, 70), leaf(28, 78), leaf(54, 72), leaf(76, 80)],
    group({ x: 20, y: -42, scale: 1.15 }, flower("#FFFFFF")),
    group({ x: 50, y: -22 }, flower("#FFB3C4")),
  );
}

/** One picture for each tier of the crowd, to go in front of it. The last holds the pitch. */
export function tiers({ width, height }, layout) {
  const { rail, grassTop, goalLine } = layout;
  const tuft = ([x, y]) =>
    group(
      { x: x * width, y: mix(goalLine, height, y), scale: 0.6 + y * 0.5 },
      grassTuft("#45AE68"),
    );
  const front = group(
    { clip: rect(-1, 0, width + 2, height + 1) },
    wall(width, rail, grassTop + 14, valance(width, rail, grassTop - rail > 50 ? 16 : 8)),
    grass(width, height, grassTop),
    markings(width, height, layout),
    TUFTS.map(tuft),
    flowerBed(-2, height + 4, 1),
    flowerBed(width + 2, height + 4, -1),
    goalSides(layout),
  );
  return [...layout.tiers.slice(0, -1).map(({ y }) => part(wall(width, y, rail + 14))), front];
}
