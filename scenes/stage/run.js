"worklet";
// One showing of a scene. The stage, the tests, the thumbnails and the benchmark all run it.
import { approach, clamp } from "../kit/motion.js";
import { collectTouches, createContacts, MAX_CONTACTS } from "./contacts.js";

/** Scenes are drawn in units of which the screen's short side has this many. */
export const SHORT_SIDE = 390;
const LONGEST_STEP = 1 / 20;
const CALM_SPEED = 1 / 3;
// Tilt is smoothed twice, so that shaking the phone cannot make a scene flicker.
const TILT_RATE = 4;

export function sceneSize(screen) {
  const pointsPerUnit = Math.min(screen.width, screen.height) / SHORT_SIDE;
  return { width: screen.width / pointsPerUnit, height: screen.height / pointsPerUnit };
}

/** What the outside is doing to the phone. Tilt is -1 to 1, towards the right and the bottom. */
export function createSenses() {
  return { contacts: createContacts(), tiltX: 0, tiltY: 0, calm: false };
}

/** `previous` is the same scene's world before a resize, for what should outlast one. */
export function startRun(scene, screen, seed, inputs, previous) {
  const size = sceneSize(screen);
  const pointsPerUnit = screen.width / size.width;
  const stage = { pointsPerUnit, time: 0, tiltX: 0, tiltY: 0, calm: false };
  const own = scene.create ? scene.create(size, seed, inputs, previous) : null;
  const touches = [];
  for (let slot = 0; slot < MAX_CONTACTS; slot++) {
    touches.push({ slot, landed: false, x: 0, y: 0, dx: 0, dy: 0 });
  }
  return {
    world: Object.assign(stage, size, own),
    input: { touches, touchCount: 0, idle: 0, realDt: 0 },
    lean: { x: 0, y: 0 },
  };
}

export function advanceRun(scene, run, senses, seconds, emit) {
  const { world, input, lean } = run;
  input.realDt = clamp(seconds, 0, LONGEST_STEP);
  collectTouches(senses.contacts, input, world.pointsPerUnit);
  input.idle = input.touchCount > 0 ? 0 : input.idle + input.realDt;

  const dt = senses.calm ? input.realDt * CALM_SPEED : input.realDt;
  world.calm = senses.calm;
  world.time += dt;
  lean.x = approach(lean.x, senses.calm ? 0 : senses.tiltX, TILT_RATE, input.realDt);
  lean.y = approach(lean.y, senses.calm ? 0 : senses.tiltY, TILT_RATE, input.realDt);
  world.tiltX = approach(world.tiltX, lean.x, TILT_RATE, input.realDt);
  world.tiltY = approach(world.tiltY, lean.y, TILT_RATE, input.realDt);
  if (scene.step) scene.step(world, dt, input, emit);
}

/** Draws the frame on `target`, a Skia canvas, through the art's own `canvas` (sceneCanvas.js). */
export function drawRun(scene, run, art, canvas, target) {
  canvas.begin(target, run.world);
  scene.draw(canvas, run.world, art);
  canvas.restore();
}
