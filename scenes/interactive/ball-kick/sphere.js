"worklet";
// Turns a ball in three dimensions. A pose is a 3 × 3 rotation, row by row.

export function createPose() {
  return [1, 0, 0, 0, 1, 0, 0, 0, 1];
}

function turnTowards(pose, row, angle) {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  for (let column = 0; column < 3; column++) {
    const along = pose[row + column];
    pose[row + column] = along * cos + pose[6 + column] * sin;
    pose[6 + column] = pose[6 + column] * cos - along * sin;
  }
}

/** Rolls the near face by so many radians to the right and downwards. */
export function roll(pose, right, down) {
  turnTowards(pose, 0, right);
  turnTowards(pose, 3, down);
}
