"worklet";

/**
 * Takes the turn of a kind of sound, unless it was heard in the last `gap` seconds. The world keeps
 * `realTime`, and in `heardAt` the time of each kind's last turn.
 */
export function claimSound(world, kind, gap) {
  if (world.realTime - world.heardAt[kind] < gap) return false;
  world.heardAt[kind] = world.realTime;
  return true;
}
