import { findScene } from "../../data/scenes.js";
import { roughHandling } from "../../scripts/scenes/baby.js";
import { createPlayback } from "../../scripts/scenes/playback.js";
import { loadSkia } from "../../scripts/scenes/skia.js";
import { withLuminance } from "./comfort.js";

export const requireScene = (id) =>
  require(`../../scenes/${findScene(id).category}/${id}/scene.js`);

/**
 * Plays a scene for `seconds` and returns `rate` frames of each second. `rough` slaps and shakes
 * it throughout; `tilt` holds it at an angle. Other options are createPlayback's.
 */
export async function film(scene, { seconds, rate, rough = false, tilt = [0, 0], ...options }) {
  const playback = createPlayback(await loadSkia(), scene, { scale: 1 / 8, ...options });
  const { width, height } = playback;
  const handle = roughHandling(playback, 7);
  const stepsPerFrame = Math.ceil(20 / rate);
  const frames = [];
  playback.tilt(...tilt);
  while (frames.length < Math.round(seconds * rate)) {
    for (let step = 0; step < stepsPerFrame; step++) {
      if (rough) handle(1 / rate / stepsPerFrame);
      playback.frame(1 / rate / stepsPerFrame);
    }
    frames.push(withLuminance({ width, height, pixels: playback.pixels() }));
  }
  playback.dispose();
  return { frames, events: playback.events, world: playback.world };
}

/** The share of pixels that visibly differ between two sets of RGBA bytes. */
export function changedShare(before, after) {
  let changed = 0;
  for (let at = 0; at < after.length; at += 4) {
    let difference = 0;
    for (let i = at; i < at + 4; i++) difference += Math.abs(after[i] - before[i]);
    if (difference > 12) changed++;
  }
  return changed / (after.length / 4);
}
