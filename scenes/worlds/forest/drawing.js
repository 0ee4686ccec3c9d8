"worklet";
import { drift, swell, wave, wrap } from "../../kit/motion.js";
import { drawParticles } from "../../kit/particles.js";
import { enter, perform, place, stretch } from "../../kit/place.js";

const DAY_SECONDS = 100;
const DUSK = [54, 88];
const SUNBEAMS = 3;
const FALLING_LEAVES = 6;
const FIREFLIES = 10;

function drawDepths(canvas, world, art, dusk) {
  const { width, time, tiltX, tiltY } = world;
  const sunshine = 1 - swell(time % DAY_SECONDS, DUSK[0] - 3, DUSK[1] + 3, 3);
  if (dusk < 0.99) place(canvas, art.morning, tiltX * 14, tiltY * 4);
  place(canvas, art.evening, tiltX * 14, tiltY * 4, 1, 0, dusk);
  for (let i = 0; i < SUNBEAMS; i++) {
    const strength = (0.65 + wave(time, 0.06, i * 0.37) * 0.35) * sunshine;
    place(
      canvas,
      art.sunbeam,
      width * (0.56 + i * 0.14),
      0,
      1,
      20 - i * 4 + wave(time, 0.03, i * 0.2) * 3 + tiltX * 5,
      strength,
    );
  }
}

function drawGrounded(canvas, art, part, animal, girth) {
  place(canvas, art.shadow, animal.x, animal.y - 2, animal.scale * girth, 0, 1 - animal.lift / 120);
  perform(canvas, part, animal);
}

function drawFallingLeaves(canvas, { width, height, time, tiltX }, leaves) {
  for (let i = 0; i < FALLING_LEAVES; i++) {
    const falls = (time * (24 + i * 3)) / height + i * 0.38;
    const along = falls % 1;
    const swing = wave(time, 0.22, i * 0.3);
    const x =
      wrap((i + Math.floor(falls) * 2.3) * 0.618, 0, 1) * width + swing * 26 + tiltX * along * 70;
    stretch(
      canvas,
      leaves[i % 3],
      x,
      along * (height + 60) - 30,
      0.8 + wave(time, 0.3, i) * 0.2,
      1,
      90 - swing * 50,
    );
  }
}

function drawFireflies(canvas, { width, height, time }, firefly, dusk) {
  for (let i = 0; i < FIREFLIES; i++) {
    const x = ((i + 0.5) / FIREFLIES) * width + drift(time * 0.4, i) * 40;
    const y = (0.24 + ((i * 0.618) % 1) * 0.6) * height + drift(time * 0.33, i + 11) * 36;
    place(canvas, firefly, x, y, 1, 0, dusk * (0.7 + wave(time, 0.3, i * 0.41) * 0.3));
  }
}

export function drawForest(canvas, world, art) {
  const { width, height, time, tiltX, tiltY, cast } = world;
  const dusk = swell(time % DAY_SECONDS, DUSK[0], DUSK[1], 6);
  drawDepths(canvas, world, art, dusk);

  enter(canvas, tiltX * -8, tiltY * -4);
  place(canvas, art.floor);
  drawGrounded(canvas, art, art.bear, cast.bear, 1);
  place(canvas, art.birch);
  place(canvas, art.bough);
  place(canvas, art.oak);
  drawFallingLeaves(canvas, world, art.leaves);
  place(canvas, art.canopy, tiltX * -8 + wave(time, 0.11) * 3, wave(time, 0.17) * 1.5);
  perform(canvas, art.squirrel, cast.squirrel);
  drawGrounded(canvas, art, art.fawn, cast.fawn, 1.05);
  perform(canvas, art.owl, cast.owl);
  canvas.translate(tiltX * -6, tiltY * -2);
  drawGrounded(canvas, art, art.fox, cast.fox, 1.1);
  drawParticles(canvas, world.kickedLeaves, art.leaves);
  canvas.translate(tiltX * -4, 0);
  drawGrounded(canvas, art, art.rabbit, cast.rabbit, 0.8);
  drawGrounded(canvas, art, art.hedgehog, cast.hedgehog, 1);
  canvas.restore();

  place(canvas, art.corners[0], tiltX * -26, height + 2, 1, wave(time, 0.2) * 1.5);
  place(canvas, art.corners[1], width - tiltX * 26, height + 2, 1, wave(time, 0.17) * 2.5);
  if (dusk > 0) drawFireflies(canvas, world, art.firefly, dusk);
}
