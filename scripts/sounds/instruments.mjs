// An instrument is `(hertz, seconds held) => sound`. Struck and plucked ones ring on by themselves.
import { bandPass } from "./filters.mjs";
import {
  createRandom,
  ease,
  faded,
  mix,
  noise,
  RATE,
  render,
  samplesIn,
  shaped,
  TAU,
  times,
} from "./signal.mjs";

const HIGHEST_PARTIAL = 9000;

/** A struck body. Modes are `[frequency ratio, strength, share of the ring]`. */
export function struck(hertz, ring, modes, attack = 0.003) {
  const sound = new Float32Array(samplesIn(ring));
  for (const [ratio, strength, share] of modes) {
    if (hertz * ratio > HIGHEST_PARTIAL) continue;
    const turn = (TAU * hertz * ratio) / RATE;
    const fall = 0.001 ** (1 / (ring * share * RATE));
    for (let i = 0, level = strength; i < sound.length && level > 1e-4; i++, level *= fall) {
      sound[i] += level * Math.sin(turn * i);
    }
  }
  return faded(sound, attack, ring / 10);
}

/** Low notes ring longer than high ones. */
const ringAt = (hertz, atConcertA) => atConcertA * Math.sqrt(440 / hertz);

/** Adds the brief noise of the mallet, pin or thumb. */
function touched(sound, centre, dB) {
  const contact = bandPass(noise(0.025, sound.length), centre, centre);
  return mix([
    [0, sound],
    [0, shaped(contact, { 0: 0, 10: 1, 40: 0.25, 100: 0 }), dB],
  ]);
}

// A tine clamped at one end has overtones near 6.27 and 17.5 times its pitch. Close pairs beat.
const COMB = [
  [1, 0.8, 1],
  [1.002, 0.2, 0.9],
  [2, 0.1, 0.5],
  [3, 0.03, 0.3],
  [6.27, 0.13, 0.16],
];
const TINE = [
  [1, 1, 1],
  [2, 0.07, 0.4],
  [3, 0.03, 0.25],
  [5.9, 0.2, 0.08],
  [14.2, 0.04, 0.03],
];
const WOODEN_BAR = [
  [1, 1.1, 1],
  [3.99, 0.32, 0.25],
  [9.9, 0.07, 0.08],
];
const STEEL_BAR = [
  [1, 0.9, 1],
  [2, 0.08, 0.5],
  [2.76, 0.1, 0.2],
  [5.4, 0.04, 0.08],
];
const HANDBELL = [
  [1, 0.6, 1],
  [1.004, 0.25, 1],
  [2, 0.14, 0.6],
  [3, 0.2, 0.45],
  [4.2, 0.05, 0.2],
  [5.4, 0.03, 0.12],
];
const VIBES_BAR = [
  [1, 0.9, 1],
  [4, 0.16, 0.3],
  [10, 0.02, 0.08],
];

/** A string's harmonics, when plucked at `place` along it. Higher ones die sooner. */
const string = (place, softness) =>
  times(12, (index) => {
    const k = index + 1;
    const strength = Math.sin(Math.PI * k * place) / Math.sin(Math.PI * place) / k ** softness;
    return [k * (1 + 0.00006 * k * k), 0.75 * strength, k ** -0.75];
  });

export const musicBox = (hertz) => touched(struck(hertz, ringAt(hertz, 3.4), COMB), 3200, -22);
export const kalimba = (hertz) => touched(struck(hertz, ringAt(hertz, 2.2), TINE), 420, -8);
export const marimba = (hertz) => touched(struck(hertz, ringAt(hertz, 1.2), WOODEN_BAR), 900, -14);
export const celesta = (hertz) => touched(struck(hertz, ringAt(hertz, 2.6), STEEL_BAR), 700, -18);
export const bell = (hertz) => struck(hertz, ringAt(hertz, 4.6), HANDBELL, 0.006);
export const harp = (hertz) => struck(hertz, ringAt(hertz, 2.8), string(0.36, 1.7), 0.006);
export const guitar = (hertz) =>
  touched(struck(hertz, ringAt(hertz, 1.9), string(0.21, 1.9), 0.004), 220, -8);
export const pizzicato = (hertz) =>
  touched(struck(hertz, ringAt(hertz, 0.7), string(0.27, 1.5), 0.007), 480, -10);

export const vibraphone = (hertz) =>
  struck(hertz, ringAt(hertz, 4.4), VIBES_BAR, 0.005).map(
    (sample, i) => sample * (0.82 + 0.18 * Math.cos((TAU * 4.2 * i) / RATE)),
  );

/** A wooden flute, whose vibrato grows as the note is held. */
export function flute(hertz, held) {
  const length = held + 0.08;
  let phase = 0;
  const tone = render(length, (time) => {
    const vibrato = 0.005 * ease(time / 0.6) * Math.sin(TAU * 5 * time);
    phase += (TAU * hertz * (1 + vibrato - 0.012 * Math.exp(-time / 0.03))) / RATE;
    const wave = Math.sin(phase) + 0.16 * Math.sin(2 * phase) + 0.07 * Math.sin(3 * phase);
    return 0.45 * wave * Math.exp(-0.4 * time);
  });
  const breath = bandPass(noise(length, hertz), hertz * 2, hertz / 2);
  return faded(
    mix([
      [0, tone],
      [0, breath, -23],
    ]),
    0.06,
    Math.max(0.12, held * 0.4),
  );
}

/** Three slightly detuned soft voices that swell and overlap the next chord. */
export function pad(hertz, held) {
  const random = createRandom(hertz);
  const voices = [
    [0.997, -7],
    [1, 0],
    [1.0036, -7],
  ].map(([detune, dB]) => {
    const offset = random(0, TAU);
    const tone = render(held + 1.2, (time) => {
      const phase = TAU * hertz * detune * time + offset;
      return 0.25 * (Math.sin(phase) + 0.3 * Math.sin(2 * phase) + 0.1 * Math.sin(3 * phase));
    });
    return [0, tone, dB];
  });
  return faded(mix(voices), 1, 1.6);
}
