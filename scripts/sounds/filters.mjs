import { curve, gainOf, mix, RATE, rms, samplesIn, TAU } from "./signal.mjs";

const RETUNE_EVERY = 8;

/** A trapezoidal state-variable filter, which stays smooth while its frequency moves. */
function sweep(sound, frequency, dampingAt, pick) {
  const hertzAt = curve(frequency);
  let first = 0;
  let second = 0;
  let slope;
  let damping;
  return sound.map((sample, i) => {
    if (i % RETUNE_EVERY === 0) {
      const hertz = hertzAt(i / sound.length);
      slope = Math.tan((Math.PI * hertz) / RATE);
      damping = dampingAt(i / sound.length, hertz);
    }
    const band = (first + slope * (sample - second)) / (1 + slope * (slope + damping));
    const low = second + slope * band;
    first = 2 * band - first;
    second = 2 * low - second;
    return pick(low, damping * band, sample - damping * band - low);
  });
}

const flat = () => Math.SQRT2;

export const lowPass = (sound, hertz) => sweep(sound, hertz, flat, (low) => low);
export const highPass = (sound, hertz) => sweep(sound, hertz, flat, (low, band, high) => high);

/** Unity gain at the centre. Centre and width are curves in hertz. */
export function bandPass(sound, centre, width) {
  const widthAt = curve(width);
  const damping = (progress, hertz) => widthAt(progress) / hertz;
  return sweep(sound, centre, damping, (low, band) => band);
}

function diffuse(sound, delay) {
  const out = new Float32Array(sound.length);
  for (let i = 0; i < sound.length; i++) {
    out[i] = -0.6 * sound[i] + (i < delay ? 0 : sound[i - delay] + 0.6 * out[i - delay]);
  }
  return out;
}

const DIFFUSERS = [53, 113, 191, 283];
const ECHOES = [557, 691, 839, 1009, 1201, 1399, 1613, 1867];
const ABSORPTION = 1 - Math.exp((-TAU * 5000) / RATE);

/** A room from eight cross-fed delay lines: `decay` is its time to fall 60 dB, `wet` its level. */
export function reverb(sound, decay, wet) {
  const dry = new Float32Array(sound.length + samplesIn(decay));
  dry.set(sound);
  const lines = ECHOES.map((length) => ({
    samples: new Float32Array(length),
    feedback: gainOf((-60 * length) / RATE / decay),
    output: 0,
  }));
  const room = DIFFUSERS.reduce(diffuse, dry).map((sample, i) => {
    let sum = 0;
    let heard = 0;
    for (const line of lines) {
      const echo = line.samples[i % line.samples.length] * line.feedback;
      line.output += ABSORPTION * (echo - line.output);
      sum += line.output;
      heard = line.output - heard;
    }
    for (const line of lines) {
      line.samples[i % line.samples.length] = sample + line.output - (2 * sum) / lines.length;
    }
    return heard;
  });
  return mix([
    [0, dry],
    [0, room, wet + 20 * Math.log10(rms(dry) / rms(room))],
  ]);
}
