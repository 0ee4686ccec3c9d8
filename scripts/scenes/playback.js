// Plays a scene with no screen, for pictures, tests and the benchmark.
import words from "../../locales/en/animalWords.js";
import { createBitmaps } from "../../scenes/stage/bitmaps.js";
import * as contacts from "../../scenes/stage/contacts.js";
import { recordArt } from "../../scenes/stage/recordArt.js";
import * as runs from "../../scenes/stage/run.js";
import { createSceneCanvas } from "../../scenes/stage/sceneCanvas.js";

export const PORTRAIT = { width: 390, height: 844 };
export const LANDSCAPE = { width: 844, height: 390 };
export const TABLET = { width: 1180, height: 820 };

/** The stage's functions that run on the UI thread. */
export const STAGE = { ...runs, ...contacts, createBitmaps, createSceneCanvas };

/** What the player would hand a scene, with `options.inputs` laid over it. */
const inputsOf = (options) => ({ words, ...options.inputs });

/**
 * Runs a scene's arithmetic alone. `events` collects what it emits. `stage` replaces the stage's
 * own functions, for running them as serialised worklets.
 */
export function simulate(scene, options = {}) {
  const { screen = PORTRAIT, seed = 1, calm = false, stage = STAGE } = options;
  const senses = Object.assign(stage.createSenses(), { calm });
  const run = stage.startRun(scene, screen, seed, inputsOf(options), options.previous);
  const events = [];
  let clock = 0;
  const emit = (name, touched = false) => events.push({ name, touched, at: clock });

  const simulation = {
    screen,
    events,
    world: run.world,
    press: (id, x, y) => stage.pressContact(senses.contacts, id, x, y),
    move: (id, x, y) => stage.moveContact(senses.contacts, id, x, y),
    lift: (id) => stage.liftContact(senses.contacts, id),
    tilt: (tiltX, tiltY) => Object.assign(senses, { tiltX, tiltY }),
    drawOn: (target, art, canvas) => stage.drawRun(scene, run, art, canvas, target),
    tap(x, y) {
      simulation.press(-2, x, y);
      simulation.lift(-2);
    },
    frame(seconds = 1 / 60) {
      clock += seconds;
      stage.advanceRun(scene, run, senses, seconds, emit);
    },
    play(seconds, rate = 60) {
      for (let frame = 0; frame < Math.round(seconds * rate); frame++) simulation.frame(1 / rate);
    },
  };
  return simulation;
}

/** A simulation that can also be drawn, at `scale` pixels a point. Dispose of it afterwards. */
export function createPlayback(Skia, scene, options = {}) {
  const { scale = 1, stage = STAGE, copyArt = (art) => art } = options;
  const simulation = simulate(scene, options);
  const width = Math.floor(simulation.screen.width * scale);
  const height = Math.floor(simulation.screen.height * scale);
  const recorded = recordArt(Skia, scene.art(runs.sceneSize(simulation.screen), inputsOf(options)));
  const art = copyArt(recorded.art);
  const surface = Skia.Surface.Make(width, height);
  const target = surface.getCanvas();
  const canvas = stage.createSceneCanvas(Skia, scale, stage.createBitmaps(Skia, []));
  target.scale(scale, scale);

  function capture(read) {
    target.clear(Skia.Color("#00000000"));
    simulation.drawOn(target, art, canvas);
    const image = surface.makeImageSnapshot();
    const result = read(image);
    image.dispose();
    return result;
  }

  return {
    ...simulation,
    width,
    height,
    art,
    /** The current frame as RGBA bytes. */
    pixels: () => capture((image) => image.readPixels()),
    png: () => capture((image) => image.encodeToBytes()),
    dispose() {
      canvas.dispose();
      recorded.dispose();
      surface.dispose();
    },
  };
}
