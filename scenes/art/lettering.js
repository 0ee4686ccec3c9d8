// A single-stroke infant-primer alphabet. The baseline is y = 0, capitals and digits reach -100,
// small letters -64, and tails 34.
import { group, line } from "../kit/shapes.js";

const CAP_HEIGHT = 100;
const WEIGHT = 19;
const GAP = 31;

const BOWL = "M0-32a29 32 0 1 0 58 0a29 32 0 1 0-58 0";
const RING = "M0-50a45 51 0 1 0 90 0a45 51 0 1 0-90 0";
const ARCH = "M0-36C4-72 52-74 52-38V0";
const LOBE = "M0 0V-100H30a28 28 0 0 1 0 56H0";

// Each is [width, path], measured along the middle of the stroke from x = 0.
const STROKES = {
  A: [80, "M0 0L40-100L80 0M13-29H67"],
  B: [63, "M0-52H30a24 24 0 0 0 0-48H0V0H37a26 26 0 0 0 0-52H30"],
  C: [78, "M78-87C52-114 0-100 0-50S52 14 78-13"],
  D: [74, "M0 0V-100H24a50 50 0 0 1 0 100Z"],
  E: [56, "M56-100H0V0H56M0-51H48"],
  F: [56, "M56-100H0V0M0-49H46"],
  G: [85, "M78-88C52-113 0-100 0-50C0-18 20 1 45 1S85-16 85-46H52"],
  H: [68, "M0-100V0M68-100V0M0-51H68"],
  I: [44, "M0-100H44M22-100V0M0 0H44"],
  J: [52, "M52-100V-29C52 8 6 9 0-20"],
  K: [64, "M0-100V0M60-100L2-44M22-61L64 0"],
  L: [54, "M0-100V0H54"],
  M: [90, "M0 0V-100L45-30L90-100V0"],
  N: [70, "M0 0V-100L70 0V-100"],
  O: [90, RING],
  P: [58, LOBE],
  Q: [92, `${RING}M56-32L92 5`],
  R: [62, `${LOBE}M30-44L62 0`],
  S: [62, "M57-90C42-106 3-104 3-76C3-45 62-58 62-26C62 5 17 7 0-13"],
  T: [76, "M0-100H76M38-100V0"],
  U: [70, "M0-100V-34a35 35 0 0 0 70 0V-100"],
  V: [78, "M0-100L39 0L78-100"],
  W: [120, "M0-100L28 0L60-88L92 0L120-100"],
  X: [70, "M0-100L70 0M70-100L0 0"],
  Y: [74, "M0-100L37-46L74-100M37-46V0"],
  Z: [68, "M2-100H66L0 0H68"],
  a: [58, `${BOWL}M58-64V0`],
  b: [58, `${BOWL}M0-104V0`],
  c: [51, "M51-56C33-72 0-63 0-32S33 8 51-8"],
  d: [58, `${BOWL}M58-104V0`],
  e: [57, "M1-32H57C57-76 0-76 0-32C0 0 33 7 52-6"],
  f: [44, "M44-102C28-108 16-100 16-82V0M0-62H39"],
  g: [58, `${BOWL}M58-64V6C58 38 22 40 6 28`],
  h: [52, `M0-104V0${ARCH}`],
  i: [2, "M1-64V0M-1-96a2 2 0 1 0 4 0a2 2 0 1 0-4 0M1-96v.1"],
  j: [20, "M19-64V14Q19 36-3 34M17-96a2 2 0 1 0 4 0a2 2 0 1 0-4 0M19-96v.1"],
  k: [48, "M0-104V0M44-64L2-27M18-39L48 0"],
  l: [15, "M0-104V-18Q0 0 17 0"],
  m: [88, "M0-64V0M0-38C3-72 44-74 44-40V0M44-38C47-72 88-74 88-40V0"],
  n: [52, `M0-64V0${ARCH}`],
  o: [62, "M0-32a31 32 0 1 0 62 0a31 32 0 1 0-62 0"],
  p: [58, `${BOWL}M0-64V34`],
  q: [64, `${BOWL}M58-64V20Q58 38 78 33`],
  r: [37, "M0-64V0M0-32C3-58 20-68 38-63"],
  s: [46, "M43-58C30-69 2-66 2-48C2-28 46-38 46-17C46 3 13 5 0-8"],
  t: [41, "M15-88V-20Q15 5 41-1M0-63H39"],
  u: [52, "M0-64V-26C0 10 48 8 52-28M52-64V0"],
  v: [56, "M0-64L28 0L56-64"],
  w: [90, "M0-64L21 0L45-58L69 0L90-64"],
  x: [52, "M0-64L52 0M52-64L0 0"],
  y: [52, "M0-64V-28C0 8 48 6 52-30M52-64V6C52 38 19 40 4 28"],
  z: [50, "M2-64H49L0 0H50"],
  0: [66, "M33-101C77-101 77 1 33 1S-11-101 33-101Z"],
  1: [28, "M0-80L28-100V0"],
  2: [62, "M2-80C10-110 60-106 60-73C60-50 26-30 0 0H62"],
  3: [62, "M4-89C20-108 57-103 57-77C57-60 42-53 26-53C46-53 62-45 62-27C62 4 16 9 0-13"],
  4: [74, "M54 0V-100L0-27H74"],
  5: [62, "M56-100H10L5-56C28-70 62-61 62-32C62 3 18 9 0-11"],
  6: [64, "M52-98C22-107 0-82 0-31a32 32 0 0 0 64 0a32 31 0 0 0-64 0"],
  7: [64, "M0-100H64L20 0"],
  8: [64, "M32-55a27 23 0 1 1 0-46a27 23 0 1 1 0 46a32 28 0 1 0 0 56a32 28 0 1 0 0-56"],
  9: [64, "M12-2C42 7 64-18 64-69a32 32 0 0 0-64 0a32 31 0 0 0 64 0"],
  "!": [6, "M3-102V-35M1-2a2 2 0 1 0 4 0a2 2 0 1 0-4 0M3-2v.1"],
  "-": [24, "M0-34H24"],
};
const BLANK = { width: 16, advance: 16 + GAP, data: null };

/** `{ width, advance, data }` for A-Z, a-z, 0-9, "!" and "-". */
export const GLYPHS = Object.fromEntries(
  Object.entries(STROKES).map(([character, [width, data]]) => [
    character,
    { width, advance: width + GAP, data },
  ]),
);

// An accented letter is written without its accent, and anything else unknown as a space.
function glyphsOf(text) {
  const plain = text.normalize("NFD").replace(/[\u0300-\u036f]/g, "");
  return [...plain].map((character) => GLYPHS[character] ?? BLANK);
}

/** The width of the ink of `text` when its capitals are `height` high. */
export function wordWidth(text, height, weight = WEIGHT) {
  const advances = glyphsOf(text).reduce((sum, { advance }) => sum + advance, 0);
  return (Math.max(0, advances - GAP + weight) * height) / CAP_HEIGHT;
}

/** `text` centred on the origin. A heavier `weight` drawn behind it makes a border. */
export function word(text, height, colour, weight = WEIGHT) {
  let next = -wordWidth(text, CAP_HEIGHT, 0) / 2;
  const letters = glyphsOf(text).map(({ advance, data }) => {
    const x = next;
    next += advance;
    return data && group({ x, y: CAP_HEIGHT / 2 }, line(data, colour, weight));
  });
  return group({ scale: height / CAP_HEIGHT }, letters);
}
