// Two takes of each animal's call. A take is a list of `[start, syllable, dB]`.
import { reverb } from "./filters.mjs";
import { mix } from "./signal.mjs";
import {
  BAA,
  BIT,
  CLUCK,
  CROAK,
  CROW,
  GRUNT,
  HOOT,
  MIAOW,
  MOO,
  NEIGH,
  OINK,
  QUACK,
  RIB,
  SNORT,
  WOOF,
} from "./syllables.mjs";
import { voice } from "./voice.mjs";

const ribbit = (start, transpose) => [
  [start, { ...RIB, transpose }, -4],
  [start, { ...CROAK, transpose }, -2],
  [start + 0.17, { ...BIT, transpose }, -1],
  [start + 0.17, { ...CROAK, length: BIT.length, transpose: transpose * 1.3 }, -4],
];

export const TAKES = {
  cow: [
    [[0, MOO]],
    [[0, { ...MOO, length: 1.35, pitch: { 0: 84, 30: 108, 52: 122, 78: 110, 100: 84 } }]],
  ],
  sheep: [
    [[0, BAA]],
    [
      [0, { ...BAA, length: 0.42, transpose: 1.6 }, -2],
      [0.56, { ...BAA, length: 0.82, transpose: 1.5 }],
    ],
  ],
  duck: [
    [
      [0, QUACK],
      [0.32, { ...QUACK, length: 0.25, transpose: 0.95 }],
    ],
    [
      [0, { ...QUACK, length: 0.26, transpose: 1.06 }],
      [0.32, { ...QUACK, transpose: 1.02 }, -1],
      [0.57, { ...QUACK, length: 0.19, transpose: 0.97 }, -3],
      [0.8, { ...QUACK, length: 0.18, transpose: 0.92 }, -5],
    ],
  ],
  cat: [
    [[0, MIAOW]],
    [
      [0, { ...MIAOW, length: 0.36, pitch: { 0: 620, 40: 720, 100: 760 } }, -4],
      [0.5, { ...MIAOW, length: 0.92, pitch: { 0: 540, 25: 660, 45: 675, 75: 570, 100: 450 } }],
    ],
  ],
  dog: [
    [
      [0, WOOF],
      [0.32, { ...WOOF, length: 0.21, transpose: 0.94 }],
    ],
    [
      [0, { ...WOOF, length: 0.15, transpose: 1.1 }, -2],
      [0.22, { ...WOOF, length: 0.15, transpose: 1.06 }, -1],
      [0.62, { ...WOOF, length: 0.2, transpose: 1.02 }],
    ],
  ],
  pig: [
    [
      [0, OINK],
      [0.42, { ...OINK, transpose: 0.92 }],
    ],
    [
      [0, GRUNT, -1],
      [0.26, { ...GRUNT, length: 0.17, transpose: 1.15 }, -1],
      [0.56, { ...OINK, length: 0.36, transpose: 1.12 }],
    ],
  ],
  horse: [
    [
      [0, NEIGH],
      [1.62, SNORT, -8],
    ],
    [[0, { ...NEIGH, length: 1.3, transpose: 1.1 }]],
  ],
  rooster: [
    [
      [0, { ...CLUCK, length: 0.15 }, -4],
      [0.21, { ...CLUCK, length: 0.11, transpose: 1.04 }, -5],
      [0.36, { ...CLUCK, transpose: 1.19 }],
      [0.59, CROW],
    ],
    [
      [0, { ...CLUCK, transpose: 0.97 }, -4],
      [0.29, { ...CLUCK, length: 0.17, transpose: 1.14 }],
      [0.49, { ...CROW, length: 0.9, transpose: 0.96 }],
    ],
  ],
  owl: [
    [
      [0, HOOT],
      [0.68, { ...HOOT, length: 0.52, transpose: 0.96 }, -1],
    ],
    [
      [0, { ...HOOT, length: 0.14 }, -5],
      [0.22, { ...HOOT, length: 0.14, transpose: 1.03 }, -4],
      [0.44, { ...HOOT, transpose: 1.06 }],
      [1.08, { ...HOOT, length: 0.36 }, -2],
    ],
  ],
  frog: [
    [...ribbit(0, 1), ...ribbit(0.62, 1.01)],
    [...ribbit(0, 0.94), ...ribbit(0.44, 0.96), ...ribbit(0.88, 0.92)],
  ],
};

// The owl and the frog call from further off than the farmyard.
const YARD = [0.3, -17];
const SPACES = { owl: [0.8, -13], frog: [0.55, -14] };

export function call(animal, take) {
  const syllables = take.map(([start, syllable, dB]) => [start, voice(syllable), dB]);
  return reverb(mix(syllables), ...(SPACES[animal] ?? YARD));
}
