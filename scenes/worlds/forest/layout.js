"worklet";
import { spotsFor } from "../spots.js";

// The squirrel's spot is also the top of its bough, and the owl's the sill of its hollow.
const COMPOSITIONS = {
  tall: {
    horizon: [0.56, 0.455],
    canopy: [0.5, 0.065, 1.1],
    oak: [0.12, 0.54, 1.2],
    birch: [1.02, 0.54],
    owl: [0.135, 0.39, 0.5],
    squirrel: [0.56, 0.275, 0.9, 0.12],
    bear: [0.79, 0.53, 0.86],
    fawn: [0.37, 0.66, 0.92, 0.07],
    fox: [0.63, 0.825, 0.95, 0.14],
    rabbit: [0.22, 0.925, 0.98, 0.07],
    hedgehog: [0.65, 0.975, 0.88, 0.06],
  },
  upright: {
    horizon: [0.56, 0.48],
    canopy: [0.5, 0.05, 0.85],
    oak: [0.12, 0.58, 0.9],
    birch: [1, 0.57, 0.85],
    owl: [0.135, 0.42, 0.4],
    squirrel: [0.52, 0.29, 0.62, 0.11],
    bear: [0.82, 0.56, 0.66],
    fawn: [0.35, 0.7, 0.68, 0.09],
    fox: [0.66, 0.82, 0.7, 0.15],
    rabbit: [0.27, 0.94, 0.74, 0.06],
    hedgehog: [0.64, 0.98, 0.62, 0.07],
  },
  wide: {
    horizon: [0.53, 0.56],
    canopy: [0.5, 0.02, 0.9],
    oak: [0.11, 0.74, 1.05],
    birch: [0.98, 0.72, 1.1],
    owl: [0.117, 0.55, 0.48],
    squirrel: [0.3, 0.41, 0.72, 0.045],
    bear: [0.875, 0.7, 0.86],
    fawn: [0.47, 0.72, 0.86, 0.035],
    fox: [0.71, 0.965, 0.88, 0.06],
    rabbit: [0.345, 0.965, 0.9, 0.035],
    hedgehog: [0.17, 0.965, 0.8, 0.03],
  },
  tablet: {
    horizon: [0.55, 0.55],
    canopy: [0.5, 0.02, 0.85],
    oak: [0.1, 0.69, 0.95],
    birch: [1, 0.67, 0.9],
    owl: [0.11, 0.52, 0.43],
    squirrel: [0.315, 0.37, 0.64, 0.04],
    bear: [0.865, 0.655, 0.72],
    fawn: [0.52, 0.71, 0.74, 0.05],
    fox: [0.73, 0.965, 0.76, 0.08],
    rabbit: [0.38, 0.96, 0.76, 0.05],
    hedgehog: [0.15, 0.95, 0.68, 0.04],
  },
};

export function layoutFor(size) {
  return spotsFor(size, COMPOSITIONS);
}
