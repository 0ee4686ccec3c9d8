"worklet";
// Where everything stands. On the pitch, x is the screen's x and y runs from the goal line (0)
// towards the viewer.
import { clamp, mix } from "../../kit/motion.js";

/** How much of a step towards the viewer shows as a step down the screen. */
export const FORESHORTENING = 0.62;
export const NET_DEPTH = 48;
export const POST_RADIUS = 6;
export const STARS_IN_ROW = 5;
export const STAR_SPACING = 32;
const FAR_SCALE = 0.64;

function seatRow(kinds, centre, spacing, y, scale) {
  const seats = [];
  for (let i = 0; i < kinds.length; i++) {
    seats.push({ kind: kinds[i], x: centre + (i - (kinds.length - 1) / 2) * spacing, y, scale });
  }
  return seats;
}

/** The crowd sits above the goal, in two tiers where there is room. */
function tallGround(width, height) {
  const room = clamp((height - 520) / 324, 0, 1.2);
  const rail = mix(176, 318, room);
  const front = seatRow(["fox", "koala", "bear", "mouse"], width / 2, 95, rail, 0.88);
  const tiers = [{ y: rail, seats: front }];
  if (room > 0.5) {
    const y = rail - 86;
    tiers.unshift({ y, seats: seatRow(["rabbit", "elephant", "lion"], width / 2, 104, y, 0.8) });
  }
  const goalHeight = mix(122, 156, room);
  const goalLine = rail + 50 + goalHeight;
  return { tiers, rail, goalLine, goalHeight, goalHalf: 156, ballScale: mix(0.84, 1, room) };
}

/** The crowd sits on both sides of the goal. */
function wideGround(width, height) {
  const goalHalf = clamp(width * 0.1 + 76, 112, 164);
  const side = width / 2 - goalHalf - POST_RADIUS;
  const count = clamp(Math.floor(side / 68), 1, 3);
  const spacing = (side - 8) / count;
  const scale = Math.min(0.9, spacing / 94);
  const goalLine = height * 0.5 + (width < 540 ? 38 : 25);
  const rail = goalLine - 58;
  const left = ["lion", "rabbit", "bear"].slice(0, count).reverse();
  const right = ["fox", "elephant", "mouse"].slice(0, count);
  const seats = seatRow(left, side / 2, spacing, rail, scale).concat(
    seatRow(right, width - side / 2, spacing, rail, scale),
  );
  const goalHeight = Math.min(146, goalHalf * 1.04);
  const ballScale = clamp(0.6 + width / 2600, 0.75, 0.88);
  return { tiers: [{ y: rail, seats }], rail, goalLine, goalHeight, goalHalf, ballScale };
}

export function layoutFor({ width, height }) {
  const ground = height >= 520 ? tallGround(width, height) : wideGround(width, height);
  const crossbar = ground.goalLine - ground.goalHeight;
  return Object.assign(ground, {
    centre: width / 2,
    crossbar,
    starsY: crossbar - 21,
    grassTop: ground.goalLine - NET_DEPTH * FORESHORTENING,
    depth: (height - 16 - ground.goalLine) / FORESHORTENING,
  });
}

export function groundY(layout, y) {
  return layout.goalLine + y * FORESHORTENING;
}

export function scaleAt(layout, y) {
  return layout.ballScale * mix(FAR_SCALE, 1, y / layout.depth);
}

/** Where the middle of a ball is on the screen. */
export function ballScreenY(layout, ball) {
  return groundY(layout, ball.y) - ball.radius - ball.z;
}

export function starX(layout, slot) {
  return layout.centre + (slot - (STARS_IN_ROW - 1) / 2) * STAR_SPACING;
}
