"worklet";
import { mix, wrap } from "../../kit/motion.js";
import { animate, enter, perform, place, placeAll } from "../../kit/place.js";
import { drawTrain, inView } from "./drawTrain.js";
import { BRIDGE_AT, LAP_LENGTH, STATION_AT } from "./journey.js";
import { HILL_LENGTH, TRACK_LENGTH } from "./layout.js";

const DEEP_VERGE = 130;

/** An endless row of `parts`, `spacing` apart and `reach` wide either side, slid left by `slide`. */
function drawRow(canvas, width, parts, y, scale, slide, spacing, reach) {
  const last = Math.floor((slide + width / scale + reach) / spacing);
  for (let i = Math.ceil((slide - reach) / spacing); i <= last; i++) {
    place(canvas, parts[wrap(i, 0, parts.length)], (i * spacing - slide) * scale, y, scale);
  }
}

function drawDistance(canvas, world, art) {
  const { width, time, tiltX, tiltY, parallax } = world;
  const { sun, mountains, hills } = world.layout;
  placeAll(canvas, art.sky);
  drawRow(
    canvas,
    width,
    art.clouds,
    hills.y * 0.13,
    hills.scale,
    time * 2 - 170 - tiltX * 16,
    width * 0.7,
    60,
  );
  place(canvas, art.sun, sun.x, sun.y, sun.scale);
  drawRow(
    canvas,
    width,
    art.mountains,
    mountains.y + tiltY * 3,
    mountains.scale,
    parallax * 0.06 - 50 - tiltX * 14,
    264,
    150,
  );
  perform(canvas, art.balloon, world.balloonist);
  drawRow(
    canvas,
    width,
    art.hills,
    hills.y,
    hills.scale,
    parallax * 0.3 - 40 - tiltX * 8,
    HILL_LENGTH,
    HILL_LENGTH / 2,
  );
  place(canvas, art.grass);
  place(canvas, art.meadow);
}

function drawLine(canvas, world, art) {
  const { distance, focus, span, layout } = world;
  const bridgeX = wrap(BRIDGE_AT - distance, -LAP_LENGTH / 2, LAP_LENGTH / 2);
  const stationX = wrap(STATION_AT - 90 - distance, -LAP_LENGTH / 2, LAP_LENGTH / 2);
  const vergeY = (layout.verge.y - layout.train.y) / layout.train.scale;
  const left = focus - span / 2 - 20;

  enter(canvas, left, 0);
  if (vergeY > DEEP_VERGE) {
    drawRow(canvas, span + 40, art.fences, 74, 1, distance + left + 130, 250, 80);
    drawRow(canvas, span + 40, art.tufts, mix(30, vergeY, 0.7), 1, distance + left + 90, 230, 54);
  }
  if (inView(world, bridgeX, 265)) place(canvas, art.river, bridgeX - left);
  drawRow(canvas, span + 40, art.track, 0, 1, distance + left, TRACK_LENGTH, TRACK_LENGTH / 2);
  canvas.restore();

  if (inView(world, bridgeX, 245)) place(canvas, art.bridge, bridgeX);
  if (inView(world, stationX, 295)) {
    placeAll(canvas, art.station, stationX);
    animate(canvas, art.signal, world, stationX + 186);
    placeAll(canvas, art.platform, stationX);
  }
}

export function drawRailway(canvas, world, art) {
  const { width, tiltX, distance, focus, onlookers } = world;
  const { train, flowers } = world.layout;
  drawDistance(canvas, world, art);

  enter(canvas, train.x - focus * train.scale - tiltX * 12, train.y, train.scale, train.scale);
  drawLine(canvas, world, art);
  drawTrain(canvas, world, art);
  for (let i = 0; i < onlookers.length; i++) {
    const onlooker = onlookers[i];
    if (!inView(world, onlooker.x, 115 * onlooker.scale)) continue;
    place(canvas, art.shadow, onlooker.x, onlooker.y - 2, onlooker.scale);
    perform(canvas, art.onlookers[onlooker.kind], onlooker);
  }
  canvas.restore();

  const slide =
    ((distance + focus + world.parallax * 0.25) * train.scale + tiltX * 28) / flowers.scale;
  drawRow(
    canvas,
    width,
    art.flowers,
    flowers.y,
    flowers.scale,
    slide,
    (width * 0.4) / flowers.scale,
    50,
  );
}
