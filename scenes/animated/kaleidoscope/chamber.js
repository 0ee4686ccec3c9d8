"worklet";
// The glass between the two mirrors, one along the x axis and one WEDGE radians round from it.
// Pieces open at the centre and tumble outwards, and each comes back as a new one.
import { DEGREES, ramp, wave } from "../../kit/motion.js";
import { between, createRandom, pick } from "../../kit/random.js";

export const MIRROR_PAIRS = 6;
export const WEDGE = Math.PI / MIRROR_PAIRS;
export const JEWEL_SECONDS = 4.5;
export const JEWELS_PER_PALETTE = 4;
/** How far a piece's tips reach, in radii. */
export const TIP = 1.2;

const JEWELS = 6;
const STRINGS = 3;
// Cuts go by their place in jewels.js, where the beads follow those of the single jewels.
const CUTS = 7;
const STAR = 1;
const HEART = 3;
const BEADS = CUTS;
// Tints from jewels.js, a row for each of the rosette's palettes.
const TINT_SETS = [
  [4, 1, 6, 5, 0],
  [0, 1, 6, 5, 7],
  [5, 0, 3, 6, 1],
  [4, 7, 5, 2, 3],
  [1, 6, 0, 3, 2],
];

function recut(chamber, piece, palette) {
  const { random } = chamber;
  const tints = TINT_SETS[palette % TINT_SETS.length];
  if (piece.isString) {
    piece.cut = BEADS;
    piece.tint = tints[pick(random, tints.length)];
  } else {
    chamber.lastCut = (chamber.lastCut + 1 + (pick(random, 4) === 0 ? 1 : 0)) % CUTS;
    chamber.lastTint = (chamber.lastTint + 1) % tints.length;
    piece.cut = chamber.lastCut;
    // The star comes in one tint.
    piece.tint = piece.cut === STAR ? 0 : tints[chamber.lastTint];
  }
  piece.phase = between(random, 0, 1);
  piece.tumble = between(random, 18, 46);
}

function position(piece, time, lean) {
  const reach = 190 * (Math.exp(piece.age * 0.25) - 1);
  const radius = (17 + reach * 0.225) * ramp(piece.age, 0, 0.6) * ramp(JEWELS - piece.age, 0, 0.5);
  const swing = wave(time, 0.06, piece.phase);
  // A face stays whole on its mirror. Other jewels rest there, part into twins and meet again.
  const parting =
    piece.cut === STAR || piece.cut === HEART ? 0 : ramp(swing + lean * 0.7, 0.1, 1.1);
  const inset = piece.isString ? 0.5 + 0.08 * swing + 0.25 * lean : parting * 0.42;
  const angle = (piece.mirror === 0 ? inset : 1 - inset) * WEDGE;
  const roll = piece.isString ? ((time / 22 + piece.phase) % 1) * 360 : parting * piece.tumble;
  piece.x = Math.cos(angle) * reach;
  piece.y = Math.sin(angle) * reach;
  piece.radius = radius * (piece.isString ? 0.5 : 1 - 0.3 * parting);
  piece.rotation = 90 + angle * DEGREES + (piece.mirror === 0 ? roll : -roll);
  piece.onMirror = inset === 0;
  const toNextMirror = piece.onMirror ? WEDGE : Math.min(angle, WEDGE - angle);
  piece.touching = reach * Math.sin(toNextMirror) < piece.radius * TIP;
}

export function createChamber(seed) {
  const chamber = { random: createRandom(seed), pieces: [], lastCut: 5, lastTint: 0 };
  for (let i = 0; i < JEWELS + STRINGS; i++) {
    // The strings come first, so that they pass behind the faces.
    const isString = i < STRINGS;
    const age = isString ? ((i + 0.73) * JEWELS) / STRINGS : JEWELS + STRINGS - i - 0.05;
    const piece = { isString, age, mirror: i % 2 };
    recut(chamber, piece, 0);
    chamber.pieces.push(piece);
  }
  return chamber;
}

/** `lean`, from -1 to 1, rolls the beads aside and parts or joins the twins. */
export function stepChamber(chamber, time, dt, lean) {
  // A jewel is at its best long after it is cut, so it takes the palette that is to come.
  const palette = Math.floor(time / JEWEL_SECONDS / JEWELS_PER_PALETTE) + 1;
  for (let i = 0; i < chamber.pieces.length; i++) {
    const piece = chamber.pieces[i];
    piece.age += dt / JEWEL_SECONDS;
    if (piece.age >= JEWELS) {
      piece.age -= JEWELS;
      recut(chamber, piece, palette);
    }
    position(piece, time, lean);
  }
}
