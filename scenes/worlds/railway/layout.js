"worklet";
import { spotsFor } from "../spots.js";

// The train and all that it passes are measured from the top of the rail under the engine.
export const DRIVING_WHEELS = { radius: 31, rear: -66, front: 2, crank: 15 };
export const SMALL_WHEEL_RADIUS = 18;
export const PISTON = { y: -46, rod: 96 };
export const CHIMNEY = { x: 56, y: -186 };
export const WAGONS = [
  { x: -186, length: 124 },
  { x: -364, length: 204 },
  { x: -542, length: 124 },
];
export const TRAIN_ENDS = { front: 138, back: -620 };
export const TRACK_LENGTH = 816;

// `train` is the rail, and `verge` the near grass where the onlookers stand.
const COMPOSITIONS = {
  tall: {
    sun: [0.82, 0.14, 1],
    balloon: [0.36, 0.25, 0.92, 0.07],
    mountains: [0, 0.585, 1.3],
    hills: [0, 0.6, 1.1],
    train: [0.5, 0.68, 1.05],
    verge: [0, 0.93, 0.85],
    flowers: [0, 1.005, 1.1],
  },
  upright: {
    sun: [0.2, 0.2, 0.7],
    balloon: [0.86, 0.33, 0.5, 0.02],
    mountains: [0, 0.63, 1],
    hills: [0, 0.66, 0.85],
    train: [0.5, 0.75, 1],
    verge: [0, 0.97, 0.55],
    flowers: [0, 1.01, 0.75],
  },
  wide: {
    sun: [0.2, 0.16, 0.75],
    balloon: [0.35, 0.25, 0.4, 0.05],
    mountains: [0, 0.66, 0.9],
    hills: [0, 0.7, 0.8],
    train: [0.5, 0.8, 1.04],
    verge: [0, 0.99, 0.46],
    flowers: [0, 1.02, 0.62],
  },
  tablet: {
    sun: [0.92, 0.24, 0.7],
    balloon: [0.25, 0.25, 0.4, 0.02],
    mountains: [0, 0.66, 0.9],
    hills: [0, 0.7, 0.8],
    train: [0.5, 0.8, 1],
    verge: [0, 0.99, 0.46],
    flowers: [0, 1.02, 0.62],
  },
};

export function layoutFor(size) {
  return spotsFor(size, COMPOSITIONS);
}
