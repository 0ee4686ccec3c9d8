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
export const TRAIN_ENDS = { front: 156, back: -630 };
export const TRACK_LENGTH = 816;
export const HILL_LENGTH = 300;

// `train` is the rail, and `verge` the near grass where the onlookers stand.
export const COMPOSITIONS = {
  tall: {
    sun: [0.82, 0.14, 1],
    balloon: [0.36, 0.235, 0.85, 0.07],
    mountains: [0, 0.47, 1.05],
    hills: [0, 0.68, 1.2],
    train: [0.5, 0.68, 0.93],
    verge: [0, 0.93, 0.85],
    flowers: [0, 1.005, 1.1],
  },
  upright: {
    sun: [0.38, 0.11, 0.7],
    balloon: [0.87, 0.26, 0.44, 0.02],
    mountains: [0, 0.44, 0.8],
    hills: [0, 0.72, 1],
    train: [0.5, 0.72, 0.93],
    verge: [0, 0.975, 0.52],
    flowers: [0, 1.01, 0.75],
  },
  wide: {
    sun: [0.215, 0.135, 0.75],
    balloon: [0.37, 0.2, 0.33, 0.05],
    mountains: [0, 0.43, 0.62],
    hills: [0, 0.72, 0.78],
    train: [0.5, 0.72, 0.97],
    verge: [0, 0.98, 0.42],
    flowers: [0, 1.005, 0.48],
  },
  tablet: {
    sun: [0.59, 0.11, 0.66],
    balloon: [0.29, 0.23, 0.37, 0.02],
    mountains: [0, 0.43, 0.62],
    hills: [0, 0.72, 0.78],
    train: [0.5, 0.72, 0.82],
    verge: [0, 0.98, 0.42],
    flowers: [0, 1.005, 0.48],
  },
};
