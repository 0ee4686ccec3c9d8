// Paper cut-outs about 100 units across.
import { around, circle, path, soft } from "../kit/shapes.js";
import { RED } from "./palette.js";

export const heart = (ink) => soft("M0 40C-70-6-36-62 0-22C36-62 70-6 0 40Z", ink, 6);

export const daisy = (ink, centre = RED) => [
  around(6, () => path("M0 0C-30-26-20-52 0-52C20-52 30-26 0 0Z", ink)),
  circle(0, 0, 18, centre),
];

export const tulip = (ink) => [
  soft("M0-50Q34-22 20 10H-20Q-34-22 0-50Z", RED, 5),
  soft("M-40-38Q-10-30 0-2Q10-30 40-38C50 16 30 42 0 42C-30 42-50 16-40-38Z", ink, 6),
];

export const leaf = (ink) => path("M0 52C-42 26-36-24 0-56C36-24 42 26 0 52Z", ink);
