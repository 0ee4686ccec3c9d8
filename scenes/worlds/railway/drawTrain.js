"worklet";
import { DEGREES, ramp, wave, wrap } from "../../kit/motion.js";
import { enter, perform, place } from "../../kit/place.js";
import { distanceAt } from "./journey.js";
import { CHIMNEY, DRIVING_WHEELS, PISTON, SMALL_WHEEL_RADIUS, WAGONS } from "./layout.js";

const PUFFS = 4;
const PUFF_SECONDS = 0.8;
const PUFFS_A_RUN = 8;
// Runs of plain steam, with one of hearts and one of stars between them.
const PUFF_RUNS = [0, 0, 0, 1, 0, 2, 0];
const LEADING_WHEEL_X = 76;

function drawWheel(canvas, part, x, radius, distance) {
  place(canvas, part, x, -radius, 1, ((distance / radius) * DEGREES) % 360);
}

function drawSteam(canvas, { time, distance, tiltX, layout }, puffs) {
  const headroom = Math.min(150, layout.train.y / layout.train.scale + CHIMNEY.y);
  for (let i = PUFFS - 1; i >= 0; i--) {
    const number = Math.floor(time / PUFF_SECONDS) - i;
    const age = (time / PUFF_SECONDS - number) / PUFFS;
    const leftBehind = (distance - distanceAt(number * PUFF_SECONDS)) * (0.3 + age * 0.5);
    const x = CHIMNEY.x - leftBehind + (tiltX * 60 + Math.sin(number * 2.4) * 14) * age;
    const y = CHIMNEY.y + 12 - (1 - (1 - age) ** 2) * headroom;
    const look = PUFF_RUNS[wrap(Math.floor(number / PUFFS_A_RUN), 0, PUFF_RUNS.length)];
    place(
      canvas,
      puffs[look],
      x,
      y,
      0.3 + Math.sqrt(age) * 1.05,
      Math.sin(number) * age * 40,
      1 - ramp(age, 0.6, 1),
    );
  }
}

function drawWagon(canvas, world, art, index) {
  const { x, length } = WAGONS[index];
  const rock = wave(world.time, 0.6, index * 0.3) * world.pace;
  enter(canvas, x, rock * 1.2, 1, 1, rock * 0.4);
  for (let i = 0; i < world.passengers.length; i++) {
    const passenger = world.passengers[i];
    if (passenger.wagon === index) perform(canvas, art[passenger.kind], passenger);
  }
  place(canvas, art.wagons[index]);
  canvas.restore();
  drawWheel(canvas, art.smallWheel, x - length * 0.29, SMALL_WHEEL_RADIUS, world.distance);
  drawWheel(canvas, art.smallWheel, x + length * 0.29, SMALL_WHEEL_RADIUS, world.distance);
}

function drawEngine(canvas, world, art) {
  const { distance, gear } = world;
  enter(canvas, 0, wave(world.time, 1 / PUFF_SECONDS) * world.pace);
  place(canvas, art.cab);
  perform(canvas, art.driver, world.driver);
  perform(canvas, art.engine, world.engine);
  perform(canvas, art.driverArm, world.driver);
  canvas.restore();
  drawWheel(canvas, art.smallWheel, LEADING_WHEEL_X, SMALL_WHEEL_RADIUS, distance);
  drawWheel(canvas, art.drivingWheel, DRIVING_WHEELS.rear, DRIVING_WHEELS.radius, distance);
  drawWheel(canvas, art.drivingWheel, DRIVING_WHEELS.front, DRIVING_WHEELS.radius, distance);
  place(canvas, art.couplingRod, gear.pinX, gear.pinY);
  place(canvas, art.pistonRod, gear.crossheadX, PISTON.y);
  place(canvas, art.connectingRod, gear.pinX, gear.pinY, 1, gear.rodAngle * DEGREES);
  place(canvas, art.cylinder);
}

/** Whether something `reach` either side of `x`, measured from the engine, is on the screen. */
export function inView(world, x, reach) {
  return Math.abs(x - world.focus) < world.span / 2 + reach + 20;
}

export function drawTrain(canvas, world, art) {
  drawSteam(canvas, world, art.puffs);
  for (let i = WAGONS.length - 1; i >= 0; i--) {
    if (inView(world, WAGONS[i].x, WAGONS[i].length / 2 + 30)) drawWagon(canvas, world, art, i);
  }
  if (inView(world, 0, 135)) drawEngine(canvas, world, art);
}
