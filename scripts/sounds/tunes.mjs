// One tune for each scene. `beats` is where its last chord falls, `parts` are
// `[instrument, dB, line]` in the notation of score.mjs, and `beds` are `[texture, dB]`.
import {
  bell,
  celesta,
  flute,
  guitar,
  harp,
  kalimba,
  marimba,
  musicBox,
  pad,
  pizzicato,
  vibraphone,
} from "./instruments.mjs";
import { birdsong, breeze, bubbling, chuffing, sleighBells, ticking, waves } from "./textures.mjs";

export const TUNES = {
  bullseye: {
    tempo: 76,
    beats: 12,
    parts: [
      [vibraphone, 0, "A4 C5 F5:2 | D5 Bb4 F4:2 | G4 Bb4 E5 G5 | F5"],
      [vibraphone, -9, "F3+C4:4 | Bb3+D4:4 | C4+E4:4 | F3+C4+A4"],
    ],
  },
  stripes: {
    tempo: 112,
    beats: 18,
    parts: [
      [kalimba, 0, "G4 B4 D5 | E5:2 D5 | C5 E5 G5 | D5:3 | E5 C5 A4 | F#4 A4 D5 | G4+B4"],
      [kalimba, -7, "G3:3 | B3:3 | C4:3 | B3 D4 G4 | C4:3 | D4:3 | G3"],
    ],
  },
  checkerboard: {
    tempo: 96,
    beats: 16,
    parts: [
      [marimba, 0, "E5 C5 E5 C5 | F5 D5 A4:2 | D5 B4 D5 B4 | E5 G5 F5 D5 | E4+C5"],
      [marimba, -6, "C4:2 G4:2 | D4:2 F4:2 | G3:2 G4:2 | C4:2 G3:2 | C4"],
    ],
    beds: [[ticking, -19]],
  },
  dots: {
    tempo: 100,
    beats: 16,
    parts: [
      [
        marimba,
        0,
        "A5:.5 F#5:.5 - D5 - | B5:.5 G5:.5 - D5 - | A5:.5 F#5:.5 D5 B4 E5 | G5 - C#5 E5 | D5",
      ],
      [celesta, -11, "-:3 A5 | -:3 B5 | -:4 | - A5:3 | F#5+D6"],
      [pizzicato, -6, "D4:4 | G3:4 | F#3:2 G3:2 | A3:4 | D4"],
    ],
  },
  faces: {
    tempo: 110,
    beats: 18,
    parts: [
      [flute, 0, "C5:2 A4 | C5:2 A4 | Bb4 D5 F5 | C5:3 | D5 Bb4 G4 | A4:2 G4 | F4:3"],
      [
        guitar,
        -7,
        "F3 A3+C4:2 | F3 A3+C4:2 | Bb3 D4+F4:2 | A3 C4+F4:2 | G3 Bb3+D4:2 | C3 Bb3+E4:2 | F3+A3+C4",
      ],
    ],
  },
  ladybird: {
    tempo: 98,
    beats: 16,
    parts: [
      [
        pizzicato,
        0,
        "G4:.5 A4:.5 B4:.5 C5:.5 D5 B4 | E5 C5 D5:2 | E5:.5 D5:.5 C5:.5 B4:.5 A4 C5 | B4 G4 A4 F#4 | G4",
      ],
      [celesta, -12, "-:4 | -:3 B5:.5 D6:.5 | -:8 | B5+G6"],
      [harp, -10, "G3+D4:4 | C4:2 B3:2 | A3+E4:4 | D4:2 D3:2 | G3+D4"],
    ],
  },
  kaleidoscope: {
    tempo: 152,
    beats: 24,
    parts: [
      [
        musicBox,
        0,
        "A4 C#5 E5 B5 E5 C#5 | F#4 C#5 E5 A5 E5 C#5 | D5 F#5 A5 C#6 A5 F#5 | E5 G#5 B5 D6 B5 G#5 | C#5+A5",
      ],
      [pad, -11, "A3+E4:6 | F#3+C#4:6 | A3+D4:6 | B3+E4:6 | A3+E4:3"],
    ],
  },
  "lava-lamp": {
    tempo: 58,
    beats: 9,
    room: 2.6,
    parts: [
      [vibraphone, 0, "G4:1.5 Bb4:.5 D5 | C5:1.5 Eb5:.5 G4 | Ab4 C5 F4 | G4+Eb5"],
      [pad, -6, "Eb3+Bb3+G4:3 | Ab3+C4+Eb4:3 | Bb3+D4+F4:3 | Eb3+Bb3+G4:1.4"],
    ],
    beds: [[bubbling, -20]],
  },
  "northern-lights": {
    tempo: 54,
    beats: 9,
    room: 3.2,
    parts: [
      [pad, 0, "E4+B4+F#5:3 | C#4+G#4+E5:3 | A3+E4+C#5:3 | E4+G#4+B4:1.3"],
      [bell, -9, "- B5 G#5:2 | E6 B5:2 | C#6 F#5 | E5"],
    ],
    beds: [[breeze, -13]],
  },
  "spiral-tunnel": {
    tempo: 200,
    beats: 32,
    room: 2.4,
    parts: [
      [
        harp,
        0,
        "D4 A4 D5 E5 F#5 A5 F#5 E5 | B3 F#4 B4 D5 E5 F#5 E5 D5 | G3 D4 G4 A4 B4 D5 B4 G4 | A3 E4 A4 B4 C#5 E5 G5 E5 | D4+A4+D5+F#5",
      ],
    ],
  },
  forest: {
    tempo: 74,
    beats: 12,
    parts: [
      [flute, -2, "- D5:.5 E5:.5 G5:2 | E5 G5:.5 E5:.5 D5:2 | C5 E5 D5 A4 | G4:2"],
      [harp, -4, "G3 D4 B4:2 | C4 G4 B3 G4 | A3 E4 D4 F#4 | G3+D4+B4"],
    ],
    beds: [
      [birdsong(7), -12],
      [breeze, -14],
    ],
  },
  ocean: {
    tempo: 106,
    beats: 18,
    room: 2.4,
    parts: [
      [harp, 0, "F5:2 D5 C5:2 D5 | G5:2 Eb5 Bb4:3 | C5:2 Eb5 A4:2 C5 | D5+Bb5"],
      [harp, -6, "Bb3 F4 Bb4:4 | Eb3 Bb3 G4:4 | F3 C4 F4:4 | Bb3+F4"],
    ],
    beds: [[waves, -3]],
  },
  railway: {
    tempo: 96,
    beats: 16,
    room: 1.2,
    parts: [
      [flute, -7, "E5+G5:.5 -:.25 E5+G5:1.5"],
      [
        marimba,
        -1,
        "-:4 | G4:.5 G4:.5 C5 E5:.5 D5:.5 C5 | A4:.5 A4:.5 C5 F5:2 | E5:.5 E5:.5 G5 D5 B4 | C5",
      ],
      [
        guitar,
        -7,
        "C3 G3+E4 G3 C4+E4 | C3 G3+E4 G3 C4+E4 | F3 A3+F4 C3 A3+F4 | G3 C4+E4 G3 B3+F4 | C3+G3+E4",
      ],
    ],
    beds: [[chuffing, 1]],
  },
  bubbles: {
    tempo: 56,
    beats: 9,
    room: 2.4,
    parts: [
      [pad, 0, "C4+G4:3 | A3+E4:3 | G3+D4+A4:3 | C4+E4+G4:1.3"],
      [harp, -9, "E4:3 | C4:3 | D4:3 | C4"],
    ],
    beds: [[bubbling, -13]],
  },
  "ball-kick": {
    tempo: 98,
    beats: 16,
    room: 1.2,
    parts: [
      [guitar, 0, "C3 G3+C4+E4:2 G3 | A3 C4+E4+A4:3 | D3 A3+D4:2 A3 | G3 D4+G4:2 G3 | C3+G3+C4+E4"],
    ],
    beds: [
      [birdsong(2), -22],
      [breeze, -12],
    ],
  },
  "animal-sounds": {
    tempo: 74,
    beats: 12,
    room: 1.2,
    parts: [[guitar, 0, "C4:.67 E4:.33 G4:3 | A3:.67 E4:.33 A4:3 | G3:.67 D4:.33 G4:2 D4 | C4+E4"]],
    beds: [[birdsong(4), -20]],
  },
  name: {
    tempo: 100,
    beats: 16,
    parts: [
      [
        kalimba,
        0,
        "C5:.67 F5:.33 A5 F5:2 | D5:.67 F5:.33 Bb5 F5:2 | A5:.67 G5:.33 F5 D5 G5 | E5:.67 D5:.33 C5 G5 E5 | A4+F5",
      ],
      [marimba, -7, "F3:2 C4:2 | Bb3:2 D4:2 | D4:2 Bb3:2 | C4:2 G3:2 | F3+C4"],
    ],
  },
  letters: {
    tempo: 98,
    beats: 16,
    parts: [
      [celesta, 0, "C5 D5 E5 G5 | D5 E5 F5 A5 | E5 F5 G5 C6 | A5 F5 D5 B5 | E5+C6"],
      [pizzicato, -5, "C4:2 G3:2 | D4:2 A3:2 | C4:2 E4:2 | F4:2 G3:2 | C4"],
    ],
  },
  photos: {
    tempo: 104,
    beats: 18,
    parts: [
      [
        musicBox,
        0,
        "G5:1.5 F5:.5 Eb5 | Bb5:2 G5 | Ab5:1.5 Bb5:.5 C6 | Bb5:2 Eb5 | F5 Ab5 C6 | Bb5 D5 F5 | Eb5",
      ],
      [
        harp,
        -7,
        "Eb3 Bb3 G4 | G3 Eb4 Bb4 | Ab3 Eb4 C5 | G3 Eb4 Bb4 | F3 C4 Ab4 | Bb3 F4 Ab4 | Eb3+Bb3+G4",
      ],
    ],
  },
  winter: {
    tempo: 124,
    beats: 20,
    parts: [
      [
        bell,
        0,
        "D5 G5 F#5:.5 G5:.5 A5 | B5:2 G5:2 | E5 A5 G5:.5 A5:.5 C6 | B5:2 G5:2 | A5 E5 F#5 A5 | B4+G5",
      ],
      [harp, -5, "G3:2 D4:2 | G3:2 B3+E4:2 | C4:2 E4+A4:2 | G3:2 D4+G4:2 | C4:2 D4:2 | G3+D4"],
    ],
    beds: [[sleighBells, -17]],
  },
  halloween: {
    tempo: 98,
    beats: 16,
    parts: [
      [
        pizzicato,
        0,
        "D4 F4 A4 G#4:.5 A4:.5 | Bb4 G4 A4:2 | F5:.5 E5:.5 D5 Bb4 G4 | A4 C#5 E5 C#5 | D5",
      ],
      [marimba, -8, "D3:2 A3:2 | G3:2 D4:2 | Bb3:2 G3:2 | A3:2 E4:2 | D4"],
      [celesta, -14, "-:7 D6:.5 A5:.5 | -:8 | F#5+A5+D6"],
    ],
    beds: [[breeze, -16]],
  },
  space: {
    tempo: 72,
    beats: 12,
    room: 3.4,
    parts: [
      [celesta, -2, "Ab5:.5 Eb6:1.5 C6:2 | Bb5:.5 F6:1.5 D6:2 | Db6:.5 Ab5:1.5 F5 Bb5 | Ab5+Eb6"],
      [pad, -3, "Ab3+Eb4+C5:4 | Ab3+F4+Bb4:4 | Ab3+F4+Db5:4 | Ab3+Eb4+C5:1.7"],
    ],
  },
  mirror: {
    tempo: 112,
    beats: 18,
    room: 2.2,
    parts: [
      [musicBox, 0, "E5 G#5 B5:4 | F#5 A5 C#6:4 | D#5 F#5 B5:4 | G#5+E6"],
      [kalimba, -2, "-:3 B4 G#4 E4 | -:3 C#5 A4 F#4 | -:3 B4 F#4 D#4 | E4"],
      [pad, -14, "E3+B3:6 | A3+C#4:6 | B3+F#4:6 | E3+B3:2"],
    ],
  },
};
