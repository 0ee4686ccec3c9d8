"worklet";
// Stars that come out one by one and are joined into a picture.
import { DEGREES, progress, ramp, wave } from "../../kit/motion.js";
import { enter, place, stretch } from "../../kit/place.js";
import { ROUND } from "./story.js";

const FIGURES = [
  [
    [0, -22],
    [24, -44],
    [50, -20],
    [32, 18],
    [0, 46],
    [-32, 18],
    [-50, -20],
    [-24, -44],
  ],
  [
    [52, 0],
    [18, -28],
    [-22, -6],
    [-50, -26],
    [-50, 26],
    [-22, 6],
    [18, 28],
  ],
  [
    [0, -40],
    [22, -2],
    [50, -28],
    [38, 34],
    [-38, 34],
    [-50, -28],
    [-22, -2],
  ],
];

/** A heart, a fish and a crown, in turn, where the rocket was. */
export function drawConstellation(canvas, { time, sites }, art) {
  const age = (time % ROUND) - 26;
  if (age < 0 || age > 15) return;
  const points = FIGURES[Math.floor(time / ROUND) % FIGURES.length];
  const left = 1 - ramp(age, 12.5, 15);
  const { x, y, scale } = sites.rocket;
  enter(canvas, x, y, scale * 1.6, scale * 1.6, wave(age, 0.08) * 8);
  for (let i = 0; i < points.length; i++) {
    const from = points[i];
    const dx = points[(i + 1) % points.length][0] - from[0];
    const dy = points[(i + 1) % points.length][1] - from[1];
    const length = Math.hypot(dx, dy) * progress(age, i * 0.7 + 0.5, i * 0.7 + 1.2);
    if (length * left > 0)
      stretch(canvas, art.join, from[0], from[1], length, left, Math.atan2(dy, dx) * DEGREES);
  }
  for (let i = 0; i < points.length; i++) {
    place(
      canvas,
      art.pinpoint,
      points[i][0],
      points[i][1],
      1,
      0,
      left * ramp(age, i * 0.7, i * 0.7 + 0.7),
    );
  }
  canvas.restore();
}
