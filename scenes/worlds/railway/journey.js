"worklet";
// The timetable of one lap of the line.
import { mix, progress, ramp, swell } from "../../kit/motion.js";
import { DRIVING_WHEELS, PISTON, TRAIN_ENDS } from "./layout.js";

export const LAP_SECONDS = 72;
export const ARRIVES = 32;
export const DEPARTS = 40;
const BRAKING_SECONDS = 6;
const SPEED = 60;

export const LAP_LENGTH = SPEED * (LAP_SECONDS - (DEPARTS - ARRIVES) - BRAKING_SECONDS);
export const STATION_AT = SPEED * (ARRIVES - BRAKING_SECONDS / 2);
export const BRIDGE_AT = 470;

/** The area under an eased change of speed that began `seconds` ago. */
function easedSeconds(seconds) {
  const along = progress(seconds, 0, BRAKING_SECONDS);
  return (along ** 3 - along ** 4 / 2) * BRAKING_SECONDS + Math.max(0, seconds - BRAKING_SECONDS);
}

export function distanceAt(time) {
  const laps = Math.floor(time / LAP_SECONDS);
  const clock = time - laps * LAP_SECONDS;
  const lost = easedSeconds(clock - ARRIVES + BRAKING_SECONDS) - easedSeconds(clock - DEPARTS);
  return laps * LAP_LENGTH + (clock - lost) * SPEED;
}

/** 1 at full speed and 0 at the platform. */
export function paceAt(clock) {
  return (
    1 -
    ramp(clock, ARRIVES - BRAKING_SECONDS, ARRIVES) +
    ramp(clock, DEPARTS, DEPARTS + BRAKING_SECONDS)
  );
}

/**
 * The part of the train in the middle of a view `span` across. A narrow view stays
 * with the engine, but for one look along the wagons each lap.
 */
export function focusAt(clock, span) {
  const middle = (TRAIN_ENDS.front + TRAIN_ENDS.back) / 2;
  const slack = Math.max(0, TRAIN_ENDS.front - TRAIN_ENDS.back - span) / 2;
  return middle + mix(slack, -slack, swell(clock, 51, 70, 9));
}

/** Sets where the rear crank pin and the piston's crosshead are after rolling `distance`. */
export function turnCrank(gear, distance) {
  const { radius, rear, crank } = DRIVING_WHEELS;
  gear.pinX = rear + Math.cos(distance / radius) * crank;
  gear.pinY = -radius + Math.sin(distance / radius) * crank;
  gear.rodAngle = Math.asin((PISTON.y - gear.pinY) / PISTON.rod);
  gear.crossheadX = gear.pinX + Math.cos(gear.rodAngle) * PISTON.rod;
}
