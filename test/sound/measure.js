import { execFileSync } from "node:child_process";
import path from "node:path";
import { deserialize, serialize } from "node:v8";

// Globals are slow to reach from inside Jest, and these run for every sample.
const { abs, cos, log10, max, PI, round, sqrt } = Math;

/** Turns MP3 buffers into `{ samples, rate, errors }`. */
export const decode = (files) =>
  deserialize(
    execFileSync(process.execPath, [path.join(__dirname, "decode.mjs")], {
      input: serialize(files),
      maxBuffer: 2 ** 28,
    }),
  );

export const duration = ({ samples, rate }) => samples.length / rate;

export const cut = ({ samples, rate }, start, length) => ({
  rate,
  samples: samples.subarray(round(start * rate), round((start + length) * rate)),
});

export const energy = ({ samples }) => samples.reduce((sum, x) => sum + x * x, 0);
export const level = (sound) => 10 * log10(energy(sound) / sound.samples.length);
export const peak = ({ samples }) => 20 * log10(samples.reduce((most, x) => max(most, abs(x)), 0));

/** The level of the loudest fifth of a second. */
export function loudest(sound) {
  let most = -Infinity;
  for (let at = 0; at + 0.2 <= duration(sound); at += 0.02)
    most = max(most, level(cut(sound, at, 0.2)));
  return most;
}

/** The strongest pitch from C4 to C7 as a MIDI number, to a tenth of a semitone (Goertzel). */
export function strongestNote({ samples, rate }) {
  let best = { strength: 0 };
  for (let tenths = 600; tenths <= 960; tenths++) {
    const turn = 2 * cos((2 * PI * 440 * 2 ** ((tenths - 690) / 120)) / rate);
    let last = 0;
    let before = 0;
    samples.forEach((sample) => {
      const next = sample + turn * last - before;
      before = last;
      last = next;
    });
    const strength = sqrt(last * last + before * before - turn * last * before);
    if (strength > best.strength) best = { strength, note: tenths / 10 };
  }
  return best.note;
}
