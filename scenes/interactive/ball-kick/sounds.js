"worklet";

// The least seconds between two sounds of a kind, so that a palm or a rattling ball is heard once.
const GAPS = { kick: 0.12, rustle: 0.3, bounce: 0.4, post: 0.5, goal: 0.5, star: 0.2, party: 1 };
const UNATTENDED_BOUNCE_GAP = 2;

export function createHeard() {
  return { kick: -1, rustle: -1, bounce: -1, post: -1, goal: -1, star: -1, party: -1 };
}

/** Whether a sound of this kind may play now. If so, its gap starts again. */
export function claimSound(world, kind) {
  const gap = kind === "bounce" && world.unattended ? UNATTENDED_BOUNCE_GAP : GAPS[kind];
  if (world.realTime - world.heard[kind] < gap) return false;
  world.heard[kind] = world.realTime;
  return true;
}

/** Plays a sound that no touch directly caused. */
export function sound(world, name, emit) {
  if (claimSound(world, name)) emit(name, false);
}
