// Letters and numbers as plump, glossy toys.
import { cheeks, eyes, openMouth, smile } from "../../../art/face.js";
import { GLYPHS } from "../../../art/lettering.js";
import { group, joint, line, part, repeat } from "../../../kit/shapes.js";

const PLUMP = 34;
/** Where a letter's strings meet, measured from its middle. */
export const KNOT = -80;

/** Each is [light, body, shade]. */
export const PAINTS = [
  ["#FFB4A6", "#FF6E6A", "#C9324E"],
  ["#FFF0A0", "#FFCF3A", "#DE8F1C"],
  ["#DCFBA8", "#92E452", "#44A83E"],
  ["#FFC4E4", "#FF86C2", "#CC4A94"],
  ["#FFD08A", "#FF9D3A", "#D4621E"],
  ["#E6D0FF", "#C096FF", "#7F52D4"],
];

// Drawn this thick, the primer's own shapes would close up or lose their balance.
const WIDENED = {
  A: { width: 92, data: "M0 0L32-91Q46-110 60-91L92 0M10-24H82" },
  B: { width: 68, data: "M0-51H38a24 24 0 0 0 0-49H0V0H42a25 25 0 0 0 0-51" },
  G: { width: 88, data: "M76-92C50-110 0-102 0-50C0-18 20 1 46 1S88-14 88-44H56" },
  J: { width: 72, data: "M22-100H72M52-100V-29C52 8 6 9 0-20" },
  8: {
    width: 68,
    data: "M34-55a30 24 0 1 1 0-48a30 24 0 1 1 0 48a34 28 0 1 0 0 56a34 28 0 1 0 0-56",
  },
  4: { width: 84, data: "M12-100L0-34H84M62-100V0" },
};

// Where on its stroke each character has room for a face.
const FACE_AT = {
  A: [46, -95],
  B: [26, -100],
  C: [45, -98],
  D: [24, -99],
  E: [26, -100],
  F: [26, -100],
  G: [45, -98],
  H: [34, -51],
  I: [22, -99],
  J: [48, -99],
  K: [13, -54],
  L: [24, 0],
  M: [45, -46],
  N: [11, -70],
  O: [45, -99],
  P: [22, -100],
  Q: [45, -99],
  R: [22, -100],
  S: [31, -99],
  T: [38, -99],
  U: [35, -1],
  V: [39, -22],
  W: [60, -68],
  X: [35, -51],
  Y: [37, -52],
  Z: [36, -100],
  1: [18, -90],
  2: [32, -99],
  3: [31, -99],
  4: [36, -34],
  5: [31, -100],
  6: [33, -98],
  7: [34, -100],
  8: [34, -102],
  9: [32, -99],
  0: [33, -98],
};

// A letter with nothing at the top of its middle is tied on at these places instead.
const TIED_AT = {
  H: [0, 68],
  K: [0, 60],
  L: [0],
  M: [0, 90],
  N: [0, 70],
  U: [0, 70],
  V: [0, 78],
  X: [0, 70],
  Y: [0, 74],
};

const shapeOf = (character) => WIDENED[character] ?? GLYPHS[character];

function moulded(data, [light, body, shade]) {
  const [firstStroke] = data.match(/M[^M]*/);
  return [
    group({ x: 2, y: 6 }, line(data, shade, PLUMP + 1)),
    line(data, body, PLUMP),
    repeat(7, (index) =>
      group(
        { x: -index * 0.5, y: -1 - index * 0.6 },
        line(data, light, PLUMP - 6 - index * 3.2, { opacity: 0.13 }),
      ),
    ),
    group({ x: -8, y: -8 }, line(firstStroke, "#FFFFFFA0", 4, { dash: [13, 8, 0.1, 999] })),
  ];
}

function strings(letter) {
  const middle = shapeOf(letter).width / 2;
  return (TIED_AT[letter] ?? [middle]).map((x) =>
    line(`M0 ${KNOT}L${x - middle} -52`, "#FFFFFF", 1.8),
  );
}

/** `text` centred on the origin, and where its face goes. */
function toy(text, paint, behind) {
  const shapes = [...text].map(shapeOf);
  const gap = PLUMP + 8;
  const width = shapes.reduce((sum, shape) => sum + shape.width + gap, -gap);
  const lefts = shapes.map((_, index) => -width / 2 + index * (shapes[0].width + gap));
  const [x, y] = FACE_AT[text.at(-1)];
  return {
    body: part(
      behind,
      shapes.map(({ data }, index) => group({ x: lefts[index], y: 50 }, moulded(data, paint))),
    ),
    faceX: lefts.at(-1) + x,
    faceY: y + 50,
  };
}

export function toyArt() {
  return {
    letters: [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"].map((letter, index) =>
      toy(letter, PAINTS[index % PAINTS.length], strings(letter)),
    ),
    numbers: repeat(10, (index) => toy(String(index + 1), PAINTS[[4, 3, 2, 0, 5][index % 5]])),
    face: part(
      cheeks(18, 5, 6),
      eyes(11, -3, 5.2),
      joint({ hide: "mouth" }, smile(0, 5.5, 10)),
      joint({ show: "mouth" }, openMouth(0, 3, 10)),
    ),
  };
}
