"worklet";
// Turns a ball in three dimensions, and traces the markings that face the viewer.
// A pose is a 3 × 3 rotation, row by row; a marking is a flat list of unit x, y, z points.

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

function nearness(pose, points, at) {
  return pose[6] * points[at] + pose[7] * points[at + 1] + pose[8] * points[at + 2];
}

function isInView(pose, points) {
  for (let at = 0; at < points.length; at += 3) if (nearness(pose, points, at) > 0.05) return true;
  return false;
}

/** Points on the far side are pushed out to the rim, which saves clipping. */
export function traceMarking(pen, pose, points, radius) {
  if (!isInView(pose, points)) return;
  for (let at = 0; at < points.length; at += 3) {
    const x = pose[0] * points[at] + pose[1] * points[at + 1] + pose[2] * points[at + 2];
    const y = pose[3] * points[at] + pose[4] * points[at + 1] + pose[5] * points[at + 2];
    const reach = nearness(pose, points, at) < 0 ? radius / Math.sqrt(x * x + y * y) : radius;
    if (at === 0) pen.moveTo(x * reach, y * reach);
    else pen.lineTo(x * reach, y * reach);
  }
}
