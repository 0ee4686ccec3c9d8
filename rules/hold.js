"worklet";
// A hold is one finger that lands on a button and stays there. Touches are { id, x, y } and
// targets { name, x, y, width, height }, both in points on the screen.

export const HOLD_MS = 1500;
// A second contact this close is the rest of a hand; one further off is somebody else's.
const PALM_REACH = 130;
// How far past a button's edge a holding finger may roll.
const SLIDE_MARGIN = 10;

function isOn(target, touch, margin) {
  return (
    touch.x >= target.x - margin &&
    touch.x <= target.x + target.width + margin &&
    touch.y >= target.y - margin &&
    touch.y <= target.y + target.height + margin
  );
}

function isAlone(touch, touches) {
  return touches.every(
    (other) =>
      other.id === touch.id || Math.hypot(other.x - touch.x, other.y - touch.y) > PALM_REACH,
  );
}

/**
 * The hold ({ id, target }, or null) after a change to the touches. `landed` are those that have
 * only just come down: a finger that slides on to a button, or outlasts its palm, starts nothing.
 */
export function nextHold(hold, touches, landed, targets) {
  if (hold !== null) {
    const finger = touches.find((touch) => touch.id === hold.id);
    const stays = finger && isOn(hold.target, finger, SLIDE_MARGIN) && isAlone(finger, touches);
    if (stays) return hold;
  }
  for (let i = 0; i < landed.length; i++) {
    const target = targets.find((candidate) => isOn(candidate, landed[i], 0));
    if (target && isAlone(landed[i], touches)) return { id: landed[i].id, target };
  }
  return null;
}
