import { volume } from "../kit/shapes.js";

// Newborns see little but strong contrast, and red before any other colour.
export const BLACK = "#0B0B0F";
export const WHITE = "#FFFFFF";
export const RED = "#E5202E";
// Soft against both black and white, so fine detail drawn in it does not add up to stripes.
export const CORAL = "#FF5560";
export const DEEP_RED = "#A8121D";
export const BLUSH = "#FF858C";
export const RED_BODY = volume("#F22B37", "#CF1422");
