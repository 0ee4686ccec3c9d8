// Plays a scene with no screen, for pictures, tests and the benchmark.
import words from "../../locales/en/animalWords.js";
import * as contacts from "../../scenes/stage/contacts.js";
import { recordArt } from "../../scenes/stage/recordArt.js";
import * as runs from "../../scenes/stage/run.js";

export const PORTRAIT = { width: 390, height: 844 };
export const LANDSCAPE = { width: 844, height: 390 };
export const TABLET = { width: 1180, height: 820 };

/** What the player would hand a scene, with `options.inputs` laid over it. */
export const inputsOf = (options) => ({ words, ...options.inputs });

/**
 * Runs a scene's arithmetic alone. `events` collects what it emits. `stage` replaces the stage's
 * own functions, for running them as serialised worklets.
 */
export function simulate(scene, options = {}) {
  const { screen = PORTRAIT, seed = 1, calm = false } = options;
  const stage = options.stage ?? { ...runs, ...contacts };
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
    drawOn: (canvas, art) => stage.drawRun(scene, run, art, canvas),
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
  const { scale = 1, copyArt = (art) => art } = options;
  const simulation = simulate(scene, options);
  const width = Math.floor(simulation.screen.width * scale);
  const height = Math.floor(simulation.screen.height * scale);
  const recorded = recordArt(Skia, scene.art(runs.sceneSize(simulation.screen), inputsOf(options)));
  const art = copyArt(recorded.art);
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  canvas.scale(scale, scale);

  function capture(read) {
    canvas.clear(Skia.Color("#00000000"));
    simulation.drawOn(canvas, art);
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
      recorded.dispose();
      surface.dispose();
    },
  };
}
