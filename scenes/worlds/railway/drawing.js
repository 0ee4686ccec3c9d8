"worklet";
import { mix, wrap } from "../../kit/motion.js";
import { animate, enter, perform, place } from "../../kit/place.js";
import { drawTrain, inView } from "./drawTrain.js";
import { BRIDGE_AT, LAP_LENGTH, STATION_AT } from "./journey.js";
import { TRACK_LENGTH } from "./layout.js";

const DEEP_VERGE = 90;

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
  for (let i = 0; i < art.sky.length; i++) place(canvas, art.sky[i]);
  place(canvas, art.sun, sun.x, sun.y, sun.scale);
  drawRow(
    canvas,
    width,
    art.clouds,
    hills.y * 0.15,
    hills.scale,
    time * 2 - 170 - tiltX * 16,
    width * 0.7,
    60,
  );
  drawRow(
    canvas,
    width,
    art.mountains,
    mountains.y + tiltY * 4,
    mountains.scale,
    parallax * 0.06 - 50 - tiltX * 14,
    278,
    142,
  );
  perform(canvas, art.balloon, world.balloonist);
  drawRow(
    canvas,
    width,
    art.hills,
    hills.y,
    hills.scale,
    parallax * 0.22 - 40 - tiltX * 8,
    335,
    212,
  );
  place(canvas, art.meadow);
  drawRow(canvas, width, art.trees, hills.y + 2, hills.scale, parallax * 0.45, width / 1.5, 56);
}

function drawLine(canvas, world, art) {
  const { distance, focus, span, layout } = world;
  const bridgeX = wrap(BRIDGE_AT - distance, -LAP_LENGTH / 2, LAP_LENGTH / 2);
  const stationX = wrap(STATION_AT - 90 - distance, -LAP_LENGTH / 2, LAP_LENGTH / 2);
  const vergeY = (layout.verge.y - layout.train.y) / layout.train.scale;
  const left = focus - span / 2 - 20;

  enter(canvas, left, 0);
  if (vergeY > DEEP_VERGE) {
    drawRow(canvas, span + 40, art.tufts, mix(30, vergeY, 0.15), 1, distance + left, 170, 54);
    drawRow(canvas, span + 40, art.tufts, mix(30, vergeY, 0.7), 1, distance + left + 90, 230, 54);
  }
  if (inView(world, bridgeX, 245)) place(canvas, art.river, bridgeX - left);
  drawRow(canvas, span + 40, art.track, 0, 1, distance + left, TRACK_LENGTH, TRACK_LENGTH / 2);
  canvas.restore();

  if (inView(world, bridgeX, 245)) place(canvas, art.bridge, bridgeX);
  if (inView(world, stationX, 295)) {
    place(canvas, art.station, stationX);
    animate(canvas, art.signal, world, stationX + 186);
    place(canvas, art.platform, stationX);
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
