// Each interactive scene's effects, by event name, as `[sound, dB below the common level]`.
// Every note is from C major pentatonic, as are those scenes' tunes, so nothing can clash.
import { call, TAKES } from "./calls.mjs";
import { reverb } from "./filters.mjs";
import { bell, marimba, struck } from "./instruments.mjs";
import { pitchOf, run } from "./score.mjs";
import { glide, mix, RATE, render, shaped, TAU } from "./signal.mjs";
import { droplet, hiss, jingle, scatter, STRIKE, SWELL } from "./textures.mjs";
import { voice } from "./voice.mjs";

const POP_NOTES = ["G4", "A4", "C5", "D5", "E5", "G5", "A5", "C6"];
const TWINKLES = ["E5 G5 C6", "G5 A5 D6", "A5 C6 E6"];

const GLASS = [
  [1, 1, 1],
  [2, 0.16, 0.55],
  [3, 0.05, 0.3],
  [5.4, 0.03, 0.1],
];
// The air inside a sphere rings at these ratios, which gives a ball its hollow sound.
const HOLLOW = [
  [1, 1, 1],
  [1.61, 0.6, 0.8],
  [2.17, 0.4, 0.6],
  [2.71, 0.25, 0.5],
];

const glass = (hertz) => struck(hertz, 0.65, GLASS, 0.004);
const near = (sound) => reverb(sound, 0.45, -16);
const numbered = (name, list) =>
  Object.fromEntries(list.map((effect, index) => [`${name}-${index}`, effect]));

function pop(note) {
  const hertz = pitchOf(note);
  return near(
    mix([
      [0, hiss(0.02, hertz * 3, 2000, STRIKE), -4],
      [0, droplet(hertz * 0.8, 0.055), -1],
      [0.016, glass(hertz)],
      [0.07, droplet(hertz * 2.5, 0.04), -19],
      [0.12, droplet(hertz * 3, 0.035), -24],
    ]),
  );
}

const blow = () =>
  mix([
    [0, hiss(0.34, { 0: 600, 100: 1500 }, 500, SWELL)],
    [0.05, shaped(glide(0.3, { 0: 262, 45: 349, 60: 335, 100: 523 }), SWELL), -10],
    [0.29, droplet(523), -9],
  ]);

const split = () =>
  mix([
    [0, droplet(260, 0.13)],
    [0.06, run((hertz) => droplet(hertz), "G4 C5 E5 A5", 0.055), -4],
    [0.08, run(glass, "C5 E5 G5 C6", 0.055), -7],
  ]);

const friend = () =>
  mix([
    [0, shaped(glide(0.18, { 0: 523, 100: 1047 }), SWELL), -8],
    [0.1, run(glass, "G5 A5 C6 E6:2 D6 | E6+G6", 0.07), -3],
    [0.15, scatter(0.5, 4, (random) => droplet(random(700, 1300))), -13],
  ]);

/** A foot on a ball: the thud, the slap on its skin and the air ringing inside. */
const thump = (thud, slap, air, ring) =>
  mix([
    [0, shaped(glide(0.15, { 0: thud * 2, 25: thud, 100: thud * 0.7 }), STRIKE)],
    [0, hiss(0.045, slap, slap, STRIKE), -1],
    [0, struck(air, ring, HOLLOW, 0.002), -8],
  ]);

function boing() {
  let phase = 0;
  const spring = render(0.6, (time) => {
    const wobble = 0.16 * Math.exp(-4 * time) * Math.sin(TAU * 15 * time);
    phase += (TAU * pitchOf("G4") * (1 - 0.4 * Math.exp(-14 * time) + wobble)) / RATE;
    return Math.sin(phase + 1.3 * Math.exp(-5 * time) * Math.sin(phase));
  });
  return shaped(spring, { 0: 0, 1: 1, 35: 0.4, 70: 0.1, 100: 0 });
}

const rustle = () =>
  mix([
    [0, hiss(0.28, 2200, 2200, SWELL), -7],
    [0, scatter(0.22, 12, (random) => hiss(random(0.02, 0.05), random(1800, 4200), 1500, STRIKE))],
  ]);

/** Eighteen small voices calling "yay". */
function cheer(length) {
  const crowd = scatter(length * 0.3, 18, (random) => {
    const size = random(0.9, 1.15);
    return voice({
      length: length * random(0.55, 0.8),
      pitch: { 0: 0.8, 22: 1.06, 60: 1, 100: 0.78 },
      transpose: random(240, 460),
      loudness: { 0: 0, 18: 1, 55: 0.7, 100: 0 },
      formants: [
        [{ 0: 380, 20: 820 * size, 65: 700 * size, 100: 450 }, 170, 0],
        [{ 0: 2500, 20: 1750 * size, 100: 2400 * size }, 240, -7],
        [3200 * size, 400, -17],
      ],
      range: [200, 4200],
      wander: 0.025,
      breath: 0.4,
    });
  });
  return reverb(crowd, 0.7, -5);
}

const swish = () => hiss(0.36, { 0: 3600, 100: 1300 }, 1800, { 0: 0, 12: 1, 45: 0.35, 100: 0 });
const clap = (random) => hiss(random(0.03, 0.05), random(900, 1900), 700, STRIKE);

const goal = () =>
  mix([
    [0, swish(), 2],
    [0.1, cheer(1.5), -25],
    [0.14, run(marimba, "C5 E5 G5 | E5+C6", 0.12), -3],
    [0.52, glass(pitchOf("E6")), -12],
  ]);

const party = () =>
  mix([
    [0, swish(), 2],
    [0.1, cheer(1.6), -25],
    [1, cheer(1.7), -25],
    [0.3, shaped(scatter(2.2, 46, clap), SWELL), -2],
    [0.14, run(marimba, "G4 C5 E5 | G5:2 E5 | A5:2 G5 | E5+G5+C6", 0.13), -3],
    [0.14, run(marimba, "C4:3 | E4:3 | D4:3 | C4", 0.13), -8],
    [1.5, run(glass, "C6 D6 E6 G6 A6 C7", 0.07), -13],
  ]);

const calls = () =>
  Object.entries(TAKES).map(([animal, takes]) =>
    numbered(
      animal,
      takes.map((take) => [call(animal, take), 0]),
    ),
  );

export const EFFECTS = {
  bubbles: () => ({
    ...numbered(
      "pop",
      POP_NOTES.map((note) => [pop(note), -1]),
    ),
    blow: [near(blow()), -5],
    split: [near(split()), -1],
    friend: [near(friend()), 0],
    trail: [near(droplet(pitchOf("A5"), 0.06)), -13],
  }),
  "ball-kick": () => ({
    "kick-0": [near(thump(190, 1100, 440, 0.16)), -2],
    "kick-1": [near(thump(260, 1900, 587, 0.45)), -2],
    "kick-2": [
      near(
        mix([
          [0, thump(230, 1400, 523, 0.15)],
          [0.01, jingle(0.24), -6],
        ]),
      ),
      -2,
    ],
    bounce: [near(thump(220, 700, 392, 0.13)), -8],
    post: [near(boing()), -3],
    rustle: [rustle(), -11],
    goal: [near(goal()), 0],
    party: [near(party()), 0],
    star: [near(run(glass, "G6 | C7", 0.08)), -6],
  }),
  "animal-sounds": () =>
    Object.assign(
      numbered(
        "twinkle",
        TWINKLES.map((line) => [near(run(glass, line, 0.06)), -6]),
      ),
      ...calls(),
    ),
};

export const chime = () => reverb(run(bell, "G5 E5 | C5+G5+C6", 0.45), 1.6, -11);
