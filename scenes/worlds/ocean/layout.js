"worklet";
import { spotsFor } from "../spots.js";

/** How far each layer reaches past the screen, so that tilting never shows its edge. */
export const BLEED = 32;
export const WAVELENGTH = 130;

// `sea` is the waterline, `bed` the top of the sand and `visitor` the lane that passers-by swim in.
const COMPOSITIONS = {
  tall: {
    sea: [0.5, 0.33],
    sun: [0.84, 0.25, 1],
    island: [0.22, 0.29, 0.95],
    bed: [0.5, 0.87],
    whale: [0.55, 0.465, 1.04, 0.03],
    dolphin: [0.5, 0.33, 0.95],
    visitor: [0.5, 0.63, 0.8],
    jellyfish: [0.78, 0.665, 0.95, 0.04],
    clownfish: [0.3, 0.725, 0.95, 0.12],
    anemone: [0.2, 0.89, 1.05],
    clam: [0.8, 0.915, 0.95],
    crab: [0.42, 0.98, 0.9, 0.13],
  },
  upright: {
    sea: [0.5, 0.33],
    sun: [0.84, 0.22, 0.8],
    island: [0.19, 0.275, 0.7],
    bed: [0.5, 0.87],
    whale: [0.43, 0.48, 0.78, 0.03],
    dolphin: [0.5, 0.33, 0.7],
    visitor: [0.5, 0.67, 0.6],
    jellyfish: [0.86, 0.57, 0.66, 0.02],
    clownfish: [0.27, 0.73, 0.66, 0.12],
    anemone: [0.15, 0.9, 0.75],
    clam: [0.83, 0.94, 0.72],
    crab: [0.46, 0.98, 0.68, 0.1],
  },
  wide: {
    sea: [0.5, 0.4],
    sun: [0.76, 0.25, 0.95],
    island: [0.29, 0.335, 0.82],
    bed: [0.5, 0.87],
    whale: [0.49, 0.6, 0.88, 0.04],
    dolphin: [0.5, 0.4, 0.8],
    visitor: [0.5, 0.74, 0.66],
    jellyfish: [0.89, 0.58, 0.8, 0.02],
    clownfish: [0.16, 0.63, 0.85, 0.06],
    anemone: [0.11, 0.94, 0.95],
    clam: [0.29, 0.97, 0.85],
    crab: [0.72, 0.975, 0.82, 0.05],
  },
  tablet: {
    sea: [0.5, 0.39],
    sun: [0.86, 0.26, 0.8],
    island: [0.2, 0.325, 0.74],
    bed: [0.5, 0.87],
    whale: [0.53, 0.57, 0.76, 0.02],
    dolphin: [0.5, 0.39, 0.72],
    visitor: [0.5, 0.73, 0.58],
    jellyfish: [0.88, 0.57, 0.68, 0.015],
    clownfish: [0.16, 0.68, 0.7, 0.06],
    anemone: [0.12, 0.95, 0.78],
    clam: [0.37, 0.975, 0.7],
    crab: [0.7, 0.98, 0.7, 0.08],
  },
};

export function layoutFor(size) {
  return spotsFor(size, COMPOSITIONS);
}
