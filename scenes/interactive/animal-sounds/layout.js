"worklet";
import { clamp, mix } from "../../kit/motion.js";

const SHORT = 390;
const MEDIUM = 561;
const LONG = 844;

// Five compositions, of [x, y, scale]. Any other screen is a blend of the two nearest.
// The spots, where the animals stand, run from the back to the front. Each is reached from
// the nearer side, so the pond lies where nobody walks.
const SQUARE = {
  horizon: 190,
  spots: [
    [92, 258, 0.66],
    [302, 258, 0.66],
    [108, 380, 0.7],
    [286, 382, 0.7],
  ],
  sun: [268, 56, 0.72],
  barn: [198, 196, 0.72],
  mill: [112, 152, 0.5],
  tree: [26, 190, 0.7],
  pond: [198, 256, 0.34],
};
const UPRIGHT_TABLET = {
  horizon: 186,
  spots: [
    [92, 306, 0.74],
    [300, 346, 0.74],
    [122, 482, 0.78],
    [292, 538, 0.8],
  ],
  sun: [250, 52, 0.66],
  barn: [256, 194, 0.76],
  mill: [128, 150, 0.5],
  tree: [30, 188, 0.7],
  pond: [96, 524, 0.56],
};
const TABLET = {
  horizon: 180,
  spots: [
    [232, 268, 0.7],
    [476, 278, 0.72],
    [96, 368, 0.78],
    [358, 378, 0.78],
  ],
  sun: [420, 50, 0.68],
  barn: [346, 186, 0.8],
  mill: [126, 146, 0.56],
  tree: [36, 184, 0.76],
  pond: [226, 352, 0.52],
};
const TALL = {
  horizon: 238,
  spots: [
    [110, 428, 0.96],
    [284, 536, 0.94],
    [108, 668, 0.98],
    [280, 808, 1],
  ],
  sun: [226, 76, 0.8],
  barn: [296, 248, 0.95],
  mill: [146, 196, 0.56],
  tree: [34, 240, 0.85],
  pond: [62, 750, 1],
};
const WIDE = {
  horizon: 186,
  spots: [
    [320, 304, 0.92],
    [734, 316, 0.94],
    [120, 370, 1],
    [530, 376, 1],
  ],
  sun: [432, 48, 0.7],
  barn: [530, 190, 0.95],
  mill: [214, 152, 0.68],
  tree: [44, 190, 0.85],
  pond: [322, 356, 0.74],
};

/** Where everything stands on a screen of this size. */
export function layoutFor({ width, height }) {
  const series = height > width ? [SQUARE, UPRIGHT_TABLET, TALL] : [SQUARE, TABLET, WIDE];
  const lengths = [SHORT, MEDIUM, LONG];
  const length = Math.max(width, height);
  const at = length < MEDIUM ? 0 : 1;
  const [smaller, larger] = series.slice(at);
  const amount = clamp((length - lengths[at]) / (lengths[at + 1] - lengths[at]), 0, 1);
  const site = (from, to) => ({
    x: mix(from[0], to[0], amount) * Math.max(1, width / LONG),
    y: mix(from[1], to[1], amount) * Math.max(1, height / LONG),
    scale: mix(from[2], to[2], amount),
  });
  return {
    horizon: mix(smaller.horizon, larger.horizon, amount) * Math.max(1, height / LONG),
    spots: smaller.spots.map((spot, index) => site(spot, larger.spots[index])),
    sun: site(smaller.sun, larger.sun),
    barn: site(smaller.barn, larger.barn),
    mill: site(smaller.mill, larger.mill),
    tree: site(smaller.tree, larger.tree),
    pond: site(smaller.pond, larger.pond),
  };
}
