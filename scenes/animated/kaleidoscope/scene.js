import { clamp, DEGREES, wave } from "../../kit/motion.js";
import { clipTo, enter, paintShader, place } from "../../kit/place.js";
import { outline, path, shader } from "../../kit/shapes.js";
import { posed } from "../../kit/world.js";
import { blendPalettes, paletteTable } from "../palettes.js";
import {
  createChamber,
  JEWEL_SECONDS,
  JEWELS_PER_PALETTE,
  MIRROR_PAIRS,
  stepChamber,
  TIP,
  WEDGE,
} from "./chamber.js";
import { jewelArt } from "./jewels.js";
import { ROSETTE } from "./rosette.js";

// The glass at the petals' roots, and the two tints of their tips. All are mid-tones, deep enough
// for the jewels to glow against, and too light to make harsh stripes with them.
const PALETTES = paletteTable([
  ["#5C62FF", "#0A8AFF", "#BC50FF"],
  ["#0A72F5", "#009CA6", "#4480FF"],
  ["#964CFF", "#F42CB0", "#9468FF"],
  ["#2E6CFF", "#B058FF", "#0098B4"],
  ["#7C58FF", "#2C84FF", "#E834CC"],
]);
const GROWTH = 9;
const POINTED = 10;
const DEGREES_A_SECOND = 2;

export function art() {
  // The wedge starts a little behind the centre, so that neighbours overlap and leave no seam.
  const wedge = path(`M-1.5-0.4h800v${800 * Math.tan(WEDGE)}Z`);
  return { rosette: shader(ROSETTE), wedge: outline(wedge), jewels: jewelArt() };
}

export function step(world, dt) {
  "worklet";
  const { time, tiltX, tiltY, uniforms } = world;
  // Blooming outwards is a zoom, so calm glass only tumbles where it lies.
  const bloom = world.calm ? 0 : dt;
  world.centreX = world.width / 2 + tiltX * 36;
  world.centreY = world.height / 2 + tiltY * 36;
  world.turn = (time * DEGREES_A_SECOND) % 360;
  blendPalettes(uniforms, PALETTES, time / JEWEL_SECONDS / JEWELS_PER_PALETTE);
  uniforms[POINTED] = 0.3 + 0.3 * wave(time, 1 / 23);
  uniforms[GROWTH] = (uniforms[GROWTH] + bloom * 0.06) % 1;
  stepChamber(world.chamber, time, bloom, clamp(tiltX + tiltY, -1, 1));
}

export function create(size, seed) {
  "worklet";
  const uniforms = new Array(POINTED + 1).fill(0);
  return posed({ chamber: createChamber(seed), uniforms }, size, step);
}

function isOnScreen(world, piece, degrees, flip) {
  "worklet";
  const cos = Math.cos(degrees / DEGREES);
  const sin = Math.sin(degrees / DEGREES);
  const x = world.centreX + piece.x * cos - piece.y * flip * sin;
  const y = world.centreY + piece.x * sin + piece.y * flip * cos;
  const outside = Math.hypot(x - clamp(x, 0, world.width), y - clamp(y, 0, world.height));
  return outside < piece.radius * TIP;
}

// Clips are dear, so a piece is cut at the mirrors only while it runs into its own reflections.
function drawReflections(canvas, world, art, piece) {
  "worklet";
  for (let image = 0; image < MIRROR_PAIRS * 2; image++) {
    const degrees = world.turn + ((image >> 1) * 360) / MIRROR_PAIRS;
    const flip = image % 2 === 0 ? 1 : -1;
    const alreadyWhole = flip < 0 && piece.onMirror && !piece.touching;
    if (alreadyWhole || !isOnScreen(world, piece, degrees, flip)) continue;
    enter(canvas, world.centreX, world.centreY, 1, flip, degrees);
    if (piece.touching) clipTo(canvas, art.wedge);
    const jewel = art.jewels[piece.cut][piece.tint];
    place(canvas, jewel, piece.x, piece.y, piece.radius / 50, piece.rotation);
    canvas.restore();
  }
}

export function draw(canvas, world, art) {
  "worklet";
  const { pieces } = world.chamber;
  enter(canvas, world.centreX, world.centreY, 1, 1, world.turn);
  paintShader(canvas, art.rosette, world.uniforms);
  canvas.restore();
  for (let i = 0; i < pieces.length; i++) drawReflections(canvas, world, art, pieces[i]);
}
