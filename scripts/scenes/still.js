import { place } from "../../scenes/kit/place.js";
import { createPlayback } from "./playback.js";

/** One frame of a scene, `at` seconds in, as a PNG. Other options are createPlayback's. */
export function frameOf(Skia, scene, { at = 0, ...options }) {
  const playback = createPlayback(Skia, scene, options);
  playback.play(at);
  const png = playback.png();
  playback.dispose();
  return png;
}

/** A square PNG of art that is drawn around the origin and is `side` units across. */
export function squareOf(Skia, description, side, pixels) {
  const scene = {
    art: () => description,
    draw: (canvas, { width }, art) => place(canvas, art, width / 2, width / 2, width / side),
  };
  return frameOf(Skia, scene, { screen: { width: pixels, height: pixels } });
}
