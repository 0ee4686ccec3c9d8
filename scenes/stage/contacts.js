"worklet";
// Follows the fingers on the glass between frames.

export const MAX_CONTACTS = 10;
// A contact has to travel this many points to count as moving, so a resting hand is not heard from.
const STIR_DISTANCE = 14;

export function createContacts() {
  const contacts = [];
  for (let slot = 0; slot < MAX_CONTACTS; slot++) {
    contacts.push({ id: -1, down: false, landed: false, x: 0, y: 0, seenX: 0, seenY: 0 });
  }
  return contacts;
}

function findDown(contacts, id) {
  for (let slot = 0; slot < contacts.length; slot++) {
    if (contacts[slot].down && contacts[slot].id === id) return contacts[slot];
  }
  return null;
}

function findFree(contacts) {
  for (let slot = 0; slot < contacts.length; slot++) {
    if (!contacts[slot].down && !contacts[slot].landed) return contacts[slot];
  }
  return null;
}

export function pressContact(contacts, id, x, y) {
  const contact = findDown(contacts, id) || findFree(contacts);
  if (contact === null) return;
  contact.id = id;
  contact.down = true;
  contact.landed = true;
  contact.x = contact.seenX = x;
  contact.y = contact.seenY = y;
}

export function moveContact(contacts, id, x, y) {
  const contact = findDown(contacts, id);
  if (contact === null) return;
  contact.x = x;
  contact.y = y;
}

export function liftContact(contacts, id) {
  const contact = findDown(contacts, id);
  if (contact !== null) contact.down = false;
}

/**
 * Fills `input.touches` with the contacts that landed or moved since the last frame, in scene
 * units. A tap that came and went between two frames is among them.
 */
export function collectTouches(contacts, input, pointsPerUnit) {
  input.touchCount = 0;
  for (let slot = 0; slot < contacts.length; slot++) {
    const contact = contacts[slot];
    const dx = contact.landed ? 0 : contact.x - contact.seenX;
    const dy = contact.landed ? 0 : contact.y - contact.seenY;
    if (!contact.landed && dx * dx + dy * dy < STIR_DISTANCE * STIR_DISTANCE) continue;
    contact.seenX += dx;
    contact.seenY += dy;
    const touch = input.touches[input.touchCount++];
    touch.slot = slot;
    touch.landed = contact.landed;
    touch.x = contact.seenX / pointsPerUnit;
    touch.y = contact.seenY / pointsPerUnit;
    touch.dx = dx / pointsPerUnit;
    touch.dy = dy / pointsPerUnit;
    contact.landed = false;
  }
}
