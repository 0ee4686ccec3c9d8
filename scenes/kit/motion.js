"worklet";

export const TAU = Math.PI * 2;
export const DEGREES = 180 / Math.PI;

export function clamp(value, low, high) {
  return value < low ? low : value > high ? high : value;
}

export function mix(from, to, amount) {
  return from + (to - from) * amount;
}

/** `value` folded into [low, high). */
export function wrap(value, low, high) {
  const span = high - low;
  return value - Math.floor((value - low) / span) * span;
}

/** 0 until `from`, 1 after `to`, and an even climb between. */
export function progress(value, from, to) {
  return clamp((value - from) / (to - from), 0, 1);
}

/** 0 until `from`, 1 after `to`, and an eased climb between. */
export function ramp(value, from, to) {
  const t = clamp((value - from) / (to - from), 0, 1);
  return t * t * (3 - 2 * t);
}

/** Climbs to 1 over `edge` after `from`, stays, and is back at 0 by `to`. */
export function swell(value, from, to, edge) {
  return ramp(value, from, from + edge) * (1 - ramp(value, to - edge, to));
}

/** The height, from 0 to 1 and back, of something thrown at `from` that lands at `to`. */
export function arc(value, from, to) {
  const flown = progress(value, from, to);
  return 4 * flown * (1 - flown);
}

/** Runs from 0 to 1, a little too far, and settles. */
export function overshoot(amount) {
  const t = clamp(amount, 0, 1) - 1;
  return 1 + t * t * (2.7 * t + 1.7);
}

/** A sine of `rate` cycles a second, offset by `phase` cycles. */
export function wave(time, rate, phase = 0) {
  return Math.sin((time * rate + phase) * TAU);
}

/** A smooth wander within ±1 that does not visibly repeat. Each `lane` wanders differently. */
export function drift(time, lane) {
  return Math.sin(time + lane * 2.4) * 0.62 + Math.sin(time * 0.437 + lane * 5.1) * 0.38;
}

/** Eases `value` towards `target`, the same at any frame rate. A higher `rate` is quicker. */
export function approach(value, target, rate, dt) {
  return target + (value - target) * Math.exp(-rate * dt);
}

/** The dying wobble `age` seconds after a knock. */
export function wobble(age, rate, damping) {
  return age < 0 ? 0 : Math.sin(age * rate * TAU) * Math.exp(-age * damping);
}
