import { createRandom, mix } from "./signal.mjs";

const SEMITONES = { C: -9, D: -7, E: -5, F: -4, G: -2, A: 0, B: 2 };
const ACCIDENTALS = { "#": 1, b: -1, "": 0 };
const STRUM = 0.022;

/** The frequency of a note such as "F#4". */
export function pitchOf(note) {
  const match = /^([A-G])([#b]?)(\d)$/.exec(note);
  if (!match) throw new Error(`"${note}" is not a note`);
  const [, letter, accidental, octave] = match;
  return 440 * 2 ** (octave - 4 + (SEMITONES[letter] + ACCIDENTALS[accidental]) / 12);
}

/**
 * Plays a line such as "C5 E5:2 | - C4+G4:3", in which ":2" is a length in beats, "-" a rest and
 * "+" a chord. Each bar leans on its first note, and timing and touch vary as a player's do.
 * `timeOf` turns a count of beats into seconds.
 */
export function perform(instrument, line, timeOf) {
  const random = createRandom(line);
  const layers = [];
  let beat = 0;
  for (const bar of line.split("|")) {
    for (const [place, word] of bar.trim().split(/\s+/).entries()) {
      const [chord, beats = 1] = word.split(":");
      const start = timeOf(beat);
      beat += Number(beats);
      if (chord === "-") continue;
      for (const [index, note] of chord.split("+").entries()) {
        const sound = instrument(pitchOf(note), timeOf(beat) - start);
        const touch = (place === 0 ? 0 : -2.5) + random();
        layers.push([start + index * STRUM + random(0, 0.008), sound, touch]);
      }
    }
  }
  return mix(layers);
}

/** A line in strict time, at `step` seconds a beat. */
export const run = (instrument, line, step) => perform(instrument, line, (beat) => beat * step);
