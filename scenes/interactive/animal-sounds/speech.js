"worklet";
import { approach, clamp, DEGREES, overshoot } from "../../kit/motion.js";
import { drawPart, enter } from "../../kit/place.js";
import { HABITS } from "./habits.js";
import { quietFor } from "./voice.js";

/** The box that every speech bubble fits in. */
export const BUBBLE = { width: 184, height: 76 };
const MARGIN = 10;
const CONTROLS = { left: 190, right: 70, bottom: 68 };
const ABOVE_HEAD = 18;
const SMALLEST = 0.78;
const LINGER_SECONDS = 1.1;
const FOLLOW_RATE = 10;
const OPENING_SECONDS = 0.25;

/** A passer-by's word steps above or below a word that it would cover. */
function dodge(world, animal, y, highest) {
  const { x, scale } = animal.bubble;
  const clearance = BUBBLE.height * scale;
  for (let i = 0; i < world.animals.length; i++) {
    const other = world.animals[i].bubble;
    if (other === animal.bubble || other.open === 0) continue;
    if (Math.abs(other.x - x) < BUBBLE.width * scale && Math.abs(other.y - y) < clearance) {
      return other.y - clearance >= highest ? other.y - clearance : other.y + clearance;
    }
  }
  return y;
}

export function stepBubble(world, animal, realDt) {
  const bubble = animal.bubble;
  const wasShut = bubble.open === 0;
  const direction = quietFor(animal) < LINGER_SECONDS ? 1 : -1;
  bubble.open = clamp(bubble.open + (direction * realDt) / OPENING_SECONDS, 0, 1);
  if (bubble.open === 0) return;

  bubble.scale = clamp(animal.scale, SMALLEST, 1);
  const side = (BUBBLE.width * bubble.scale) / 2 + MARGIN;
  const half = (BUBBLE.height * bubble.scale) / 2;
  const { height, gait, trick } = HABITS[animal.kind];
  const reach = height + gait.flies * animal.walk + trick.lift * 0.6 + ABOVE_HEAD;
  const above = animal.y - reach * animal.scale - half;
  // A high bubble slips to the side of the narrow right-hand control, and under the wide left one.
  const right = world.width - (above - half < CONTROLS.bottom ? CONTROLS.right - MARGIN : 0);
  const x = clamp(animal.x + animal.inward * 6, side, right - side);
  bubble.x = wasShut ? x : approach(bubble.x, x, FOLLOW_RATE, realDt);
  const highest = half + (bubble.x - side / 2 < CONTROLS.left ? CONTROLS.bottom : MARGIN);
  let y = Math.max(above, highest);
  if (animal.doing !== "staying") y = dodge(world, animal, y, highest);
  bubble.y = wasShut ? y : approach(bubble.y, y, FOLLOW_RATE, realDt);
  const toFace = Math.atan2(bubble.x - animal.x - animal.facing * 30, BUBBLE.height);
  bubble.tail = clamp(toFace * DEGREES, -25, 25);
}

export function drawBubble(canvas, world, animal, art) {
  const bubble = animal.bubble;
  if (bubble.open === 0) return;
  const scale = bubble.scale * (world.calm ? 1 : overshoot(bubble.open));
  const alpha = world.calm ? bubble.open : 1;
  enter(canvas, bubble.x, bubble.y, scale, scale, animal.inward * -3);
  drawPart(canvas, art.bubbles[animal.kind], bubble, alpha);
  canvas.restore();
}
