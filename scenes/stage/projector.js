"worklet";
// The part of the stage that lives on the UI thread: it turns the running scene into a picture a frame.
import { createBitmaps } from "./bitmaps.js";
import { advanceRun, drawRun, startRun } from "./run.js";
import { createSceneCanvas } from "./sceneCanvas.js";

// The screen can still be drawing a picture for a frame or two after the next one is made.
const PICTURES_KEPT = 4;

export function createProjector(Skia) {
  const recorder = Skia.PictureRecorder();
  return { Skia, recorder, canvas: null, pictures: [], showing: null, run: null };
}

/** `showing` comes from preparation.js. */
export function loadProjector(projector, showing) {
  const resumed = projector.run !== null && projector.showing.id === showing.id;
  const previous = resumed ? projector.run.world : undefined;
  projector.run = null;
  projector.showing = showing;
  projector.canvas?.dispose();
  const bitmaps = createBitmaps(projector.Skia, showing.bitmaps);
  projector.canvas = createSceneCanvas(projector.Skia, showing.pixelRatio, bitmaps);
  projector.run = startRun(showing.scene, showing.screen, showing.seed, showing.inputs, previous);
}

/** The next frame's picture, or null with nothing loaded. A scene that throws is unloaded. */
export function project(projector, senses, seconds, emit) {
  const { showing, run, canvas, recorder, pictures } = projector;
  if (run === null) return null;
  projector.run = null;
  advanceRun(showing.scene, run, senses, seconds, emit);
  try {
    drawRun(showing.scene, run, showing.art, canvas, recorder.beginRecording());
  } finally {
    pictures.push(recorder.finishRecordingAsPicture());
  }
  projector.run = run;
  if (pictures.length > PICTURES_KEPT) pictures.shift().dispose();
  return pictures[pictures.length - 1];
}

export function disposeProjector(projector) {
  projector.run = null;
  projector.canvas?.dispose();
  projector.pictures.splice(0).forEach((picture) => picture.dispose());
  projector.recorder.dispose();
}
