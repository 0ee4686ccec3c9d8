// The farmland behind the line, in lengths that join end to end. Each stands on the origin, and
// holds all its ridges and trees in one sprite, which costs less than layers that overlap.
import {
  circle,
  ellipse,
  group,
  line,
  linear,
  marked,
  part,
  path,
  rect,
  repeat,
  soft,
  volume,
} from "../../kit/shapes.js";
import { billow } from "../outlines.js";
import { HILL_LENGTH } from "./layout.js";

// A length runs a little into the next, so that no seam shows.
const HALF = HILL_LENGTH / 2 + 1.5;
// Below this height the grass is one colour, which is cheaper left out of the sprites.
const FOOT = 34;
export const GRASS = "#4AAC60";
const LEAVES = ["#7AD47C", "#2A9060"];
const BLOSSOM = ["#FFD3E2", "#F57CA8"];
const WHEAT = ["#FFDE6C", "#F2BC48"];
const CLOVER = ["#B4E474", "#92D262"];

/** Meets its neighbours level at `height`, and is `rise` higher at `crestX`. */
function ridge(height, rise, crestX, fill) {
  const [edge, crest] = [-height, -height - rise];
  return path(
    `M${-HALF} ${-FOOT}V${edge}C${50 - HALF} ${edge} ${crestX - 65} ${crest} ${crestX} ${crest}S${HALF - 50} ${edge} ${HALF} ${edge}V${-FOOT}Z`,
    fill,
  );
}

/** Shaded by height, not by its own box, so that it matches its neighbours. */
function shadedRidge(height, rise, crestX, colours) {
  const top = Math.max(rise, 0);
  const down = (depth) => [0, (top + depth) / (top + height - FOOT)];
  return ridge(height, rise, crestX, linear(colours, down(-40), down(42)));
}

function field(rise, crestX, [crop, furrow]) {
  return marked(
    ridge(76, rise, crestX, crop),
    repeat(7, (index) => {
      const fan = index - 3;
      return line(`M${crestX + fan * 12} ${-80 - rise}q${fan * 16} 26 ${fan * 26} 96`, furrow, 5);
    }),
  );
}

function tree(x, y, scale, colours) {
  return group(
    { x, y, scale },
    ellipse(0, 1, 26, 5, "#1C705040"),
    path("M-7 2L-4-40H4L7 2Z", "#9A6A50"),
    billow(0, -58, 30, 28, 8, volume(...colours)),
    [
      [-15, -54],
      [4, -72],
      [17, -48],
    ].map((at) => circle(...at, 5, colours === BLOSSOM ? "#FFFFFF" : "#FF7066")),
  );
}

function fir(x, y, scale) {
  return group(
    { x, y, scale },
    rect(-4, -14, 8, 16, "#8A5E4A"),
    repeat(3, (tier) =>
      soft(
        `M${tier * 6 - 26} ${-16 - tier * 23}L0 ${-54 - tier * 21}L${26 - tier * 6} ${-16 - tier * 23}Z`,
        linear(["#48B88C", "#1F7C68"]),
        6,
      ),
    ),
  );
}

function cottage(x, y) {
  return group(
    { x, y },
    rect(-14, -18, 28, 20, "#FFF8EA"),
    soft("M-17-18L0-32L17-18Z", "#E86464", 3),
    rect(-4, -10, 8, 12, "#6C7CD0", { radius: 3 }),
  );
}

function windmill(x, y) {
  const sail = [line("M0 0V-28", "#9A6A50", 2), rect(1, -29, 8, 21, "#FFFFFF", { radius: 2 })];
  return group(
    { x, y },
    soft("M-12 0L-7-34Q0-46 7-34L12 0Z", linear(["#FF9C80", "#E05858"]), 3),
    rect(-3.5, -9, 7, 10, "#FFF8EA", { radius: 3 }),
    repeat(4, (index) => group({ y: -33, rotate: 40 + index * 90 }, sail)),
    circle(0, -33, 3, "#FFD95E"),
  );
}

function farmland(rise, crestX, crop, skyline) {
  const side = Math.sign(crestX);
  return part(
    shadedRidge(152, rise, crestX, ["#92DA84", "#3EA878"]),
    group({ x: crestX, y: -146 - rise }, skyline),
    tree(side * 108, -98, 0.5, LEAVES),
    fir(side * -118, -100, 0.42),
    group({ scaleX: 0.97 }, field(52, -crestX, crop)),
    shadedRidge(80, -26, -crestX, ["#D4F484", GRASS]),
    tree(side * 92, -40, 0.8, crop === WHEAT ? LEAVES : BLOSSOM),
    [-84, -56].map((x) => billow(side * x, -56, 16, 7, 6, volume(...LEAVES))),
  );
}

export function hillArt({ width, height }, { hills: { y, scale } }) {
  const hills = [
    farmland(38, 24, WHEAT, [tree(32, 6, 0.42, LEAVES), cottage(-4, 0)]),
    farmland(22, -20, CLOVER, [fir(-24, 4, 0.34), fir(24, 6, 0.3), fir(0, 6, 0.46)]),
    farmland(44, 18, WHEAT, [windmill(0, 0), tree(-52, 20, 0.36, BLOSSOM)]),
    farmland(28, 26, CLOVER, [tree(-18, 4, 0.44, BLOSSOM), tree(20, 4, 0.34, LEAVES)]),
  ];
  return { hills, grass: rect(-10, y - FOOT * scale - 2, width + 20, height, GRASS) };
}
