"worklet";
import { swell, wave, wrap } from "../../kit/motion.js";
import { drawParticles } from "../../kit/particles.js";
import { animate, enter, perform, place, stretch } from "../../kit/place.js";
import { BLOWHOLE } from "./animals/whale.js";
import { WAVELENGTH } from "./layout.js";

const SPRAY_DROPS = 6;
const BUBBLES = 5;

function drawAboveWater(canvas, { width, time, tiltX, layout, cast }, art) {
  const { sea, island } = layout;
  for (let i = 0; i < 2; i++) {
    const x = wrap(width * (0.62 - i * 0.52) + time * (3 + i * 2), -90, width + 90) + tiltX * 6;
    place(canvas, art.cloud, x, sea.y * (0.24 + i * 0.16), island.scale * (1 - i * 0.25));
  }
  const { home, rainbow } = cast.whale;
  place(
    canvas,
    art.rainbow,
    home.x + BLOWHOLE.x * home.scale * 0.6,
    sea.y - 16,
    Math.min(1.6, sea.y / 150),
    0,
    rainbow * 0.9,
  );
  place(canvas, art.island, island.x + tiltX * 10, island.y, island.scale);
  const boatX = wrap(width * 0.76 + time * 6, -70, width + 70) + tiltX * 4;
  place(
    canvas,
    art.boat,
    boatX,
    sea.y - 15 + wave(time, 0.3) * 1.5,
    island.scale * 0.9,
    wave(time, 0.22) * 4 + tiltX * 8,
  );
}

function drawWhale(canvas, whale, time, art) {
  if (whale.spout > 0) {
    const height = whale.spout * (1 + wave(time, 1.1) * 0.04);
    enter(canvas, whale.x, whale.y, whale.scale, whale.scale, whale.rotation);
    canvas.translate(BLOWHOLE.x, BLOWHOLE.y + 4);
    stretch(canvas, art.spout, 0, 0, whale.spout * (1 - wave(time, 1.1) * 0.05), height);
    for (let i = 0; i < SPRAY_DROPS; i++) {
      const along = (time * 0.7 + i / SPRAY_DROPS) % 1;
      const side = i % 2 === 0 ? 1 : -1;
      const y = (along * along * 120 - along * 50 - 100) * height;
      place(
        canvas,
        art.drops[0],
        side * (34 + along * 52) * whale.spout,
        y,
        1,
        90 - side * (110 - along * 95),
        swell(along, 0, 1, 0.25) * whale.spout,
      );
    }
    canvas.restore();
  }
  perform(canvas, art.whale, whale);
}

function drawPasserBy(canvas, part, animal, width) {
  if (Math.abs(animal.x - width / 2) < width / 2 + 130) perform(canvas, part, animal);
}

function drawBubbles(canvas, { width, time, layout }, bubble) {
  const depth = layout.bed.y - layout.sea.y;
  for (let i = 0; i < BUBBLES; i++) {
    const along = ((time * (20 + i * 3)) / depth + i * 0.37) % 1;
    const x = ((i + 0.4) / BUBBLES) * width + wave(time, 0.25, i * 0.3) * 7;
    place(
      canvas,
      bubble,
      x,
      layout.bed.y - along * depth,
      0.8 + (i % 3) * 0.15,
      0,
      swell(along, 0, 1, 0.12),
    );
  }
}

function drawSeaBed(canvas, world, art) {
  const { clam, clownfish, crab } = world.cast;
  const { anemone } = world.layout;
  place(canvas, art.shadow, anemone.x, anemone.y + 5, anemone.scale * 0.8);
  animate(canvas, art.anemone.back, world, anemone.x, anemone.y, anemone.scale);
  perform(canvas, art.clownfish, clownfish);
  animate(canvas, art.anemone.front, world, anemone.x, anemone.y, anemone.scale);
  place(canvas, art.shadow, clam.x, clam.y, clam.scale * 0.9);
  perform(canvas, art.clam, clam);
  for (let i = 0; i < 3; i++) {
    const shine = clam.open * (0.5 + wave(world.time, 0.4, i / 3) * 0.5);
    place(
      canvas,
      art.glint,
      clam.x + (i - 1) * 42 * clam.scale,
      clam.y - (i === 1 ? 102 : 86) * clam.scale,
      clam.scale,
      0,
      shine,
    );
  }
  place(canvas, art.shadow, crab.x, crab.y - 3, crab.scale);
  perform(canvas, art.crab, crab);
}

export function drawOcean(canvas, world, art) {
  const { width, time, tiltX, tiltY, cast, layout } = world;
  place(canvas, art.sky, tiltX * 14, tiltY * 3);
  drawAboveWater(canvas, world, art);
  place(canvas, art.water, tiltX * 8, 0);
  place(canvas, art.farWaves, wrap(time * -9, -WAVELENGTH, 0), layout.sea.y - 3);

  enter(canvas, tiltX * -8, tiltY * -4);
  drawPasserBy(canvas, art.dolphin, cast.dolphin, width);
  drawParticles(canvas, world.splashes, art.drops);
  drawBubbles(canvas, world, art.bubble);
  place(canvas, art.sand, tiltX * -10, 0);
  drawWhale(canvas, cast.whale, time, art);
  perform(canvas, art.jellyfish, cast.jellyfish);
  drawPasserBy(canvas, art.visitors[cast.visitor.visit % art.visitors.length], cast.visitor, width);
  canvas.translate(tiltX * -10, 0);
  drawSeaBed(canvas, world, art);
  canvas.restore();

  place(
    canvas,
    art.nearWaves,
    wrap(time * 14 + tiltX * 50, -WAVELENGTH, 0),
    layout.sea.y + 3 + wave(time, 0.2) * 2,
  );
}
