"worklet";
import { imageOf } from "./bitmaps.js";

/**
 * Skia starts the graphics chip and its shader compiler for the first thing that a thread draws.
 * Run on the UI thread, this draws one unseen pixel so that no scene has to wait for that.
 */
export function wakeGraphics(Skia) {
  try {
    const surface = Skia.Surface.MakeOffscreen(2, 2);
    const pixel = imageOf(Skia, new Uint8Array(4), 1, 1);
    surface.getCanvas().drawImage(pixel, 0.5, 0.5);
    surface.flush();
    pixel.dispose();
    surface.dispose();
  } catch {
    // The stage's own canvas then starts them.
  }
}
