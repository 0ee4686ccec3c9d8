"worklet";
import { claimSound } from "../soundGaps.js";

// The least seconds between two sounds of a kind, so that a palm or a rattling ball is heard once.
export const GAPS = {
  kick: 0.12,
  rustle: 0.3,
  bounce: 0.4,
  post: 0.5,
  goal: 0.5,
  star: 0.2,
  party: 1,
};
const UNATTENDED_BOUNCE_GAP = 2;

/** Plays a sound that no touch directly caused. */
export function sound(world, name, emit) {
  const gap = name === "bounce" && world.unattended ? UNATTENDED_BOUNCE_GAP : GAPS[name];
  if (claimSound(world, name, gap)) emit(name, false);
}
