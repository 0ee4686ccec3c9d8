import { createBitmaps } from "./bitmaps.js";
import { recordArt } from "./recordArt.js";
import { advanceRun, createSenses, drawRun, sceneSize, startRun } from "./run.js";
import { createSceneCanvas } from "./sceneCanvas.js";

/** The [sprite, density] of each bitmap in a showing's first frame. */
function rehearse(Skia, { scene, art, screen, pixelRatio, seed, inputs }, bitmaps) {
  const wanted = [];
  function note(sprite, density) {
    wanted.push([sprite, density]);
    return null;
  }
  const canvas = createSceneCanvas(Skia, pixelRatio, { age: bitmaps.age, of: note, dispose() {} });
  const recorder = Skia.PictureRecorder();
  try {
    const run = startRun(scene, screen, seed, inputs);
    advanceRun(scene, run, createSenses(), 0, () => {});
    drawRun(scene, run, art, canvas, recorder.beginRecording());
    return wanted;
  } finally {
    canvas.dispose();
    recorder.dispose();
  }
}

/**
 * Records a scene's art for `request`, which is { id, screen, pixelRatio, inputs }. Each step of
 * `fills` then fills one of the first frame's bitmaps. `finish` gives the projector's `showing`,
 * with whichever have been filled, and the projector fills the rest.
 */
export function prepare(Skia, { art, create, step, draw }, request, seed) {
  const recording = recordArt(Skia, art(sceneSize(request.screen), request.inputs));
  const showing = { ...request, scene: { create, step, draw }, art: recording.art, seed };
  const bitmaps = createBitmaps(Skia, []);
  return {
    *fills() {
      for (const [sprite, density] of rehearse(Skia, showing, bitmaps))
        yield bitmaps.of(sprite, density);
    },
    finish: () => ({ ...showing, bitmaps: bitmaps.handOver() }),
    dispose() {
      bitmaps.dispose();
      recording.dispose();
    },
  };
}
