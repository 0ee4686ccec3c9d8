// Levels, trimming and MP3 encoding.
import { createMp3Encoder } from "wasm-media-encoders";

import { envelopeOf, faded, gainOf, mix, peak, RATE, rms, samplesIn } from "./signal.mjs";

const EFFECT_LEVEL = -20;
const EFFECT_WINDOW = 0.2;
const CEILING = -3;
const INAUDIBLE = -44;

const FRAME = 576 / RATE;
// An MP3 frame borrows bits from those before it, so a clip is entered a little early.
const RUN_UP = 0.034;
const CODEC_DELAY = 1105 / RATE;
const GAP = 0.4;

/** The time from the start of a clip to its first sound. */
export const CLIP_LEAD = RUN_UP + CODEC_DELAY;

function scaled(sound, wanted) {
  const gain = Math.min(wanted, gainOf(CEILING) / peak(sound));
  return sound.map((sample) => sample * gain);
}

export const levelLoop = (sound, dB) => scaled(sound, gainOf(dB) / rms(sound));

/** Sets an effect's loudest moment to the common level, and cuts its tail once inaudible. */
export function levelEffect(sound, dB = 0) {
  const floor = peak(sound) * gainOf(INAUDIBLE);
  const end = sound.findLastIndex((sample) => Math.abs(sample) > floor);
  const trimmed = faded(sound.subarray(0, end), 0.001, 0.04);
  const loudest = Math.max(...envelopeOf(trimmed, 0.01, EFFECT_WINDOW));
  return scaled(trimmed, gainOf(EFFECT_LEVEL + dB) / loudest);
}

/** Joins named sounds with silence between. `clips` holds each one's `[start, length]`. */
export function sprite(sounds) {
  const clips = {};
  const layers = [];
  let start = 0;
  for (const [name, sound] of Object.entries(sounds)) {
    const length = RUN_UP + sound.length / RATE;
    clips[name] = [start, length].map((seconds) => Number(seconds.toFixed(3)));
    layers.push([start + RUN_UP, sound]);
    start += Math.ceil((length + GAP) / FRAME) * FRAME;
  }
  return { clips, sound: mix(layers, start) };
}

/** The bit rate is constant, so that every player can work out where to seek. */
export async function encode(sound, format) {
  const encoder = await createMp3Encoder();
  encoder.configure({ sampleRate: RATE, channels: 1, ...format });
  // The encoder reuses its output buffer, hence the copies.
  const chunks = [];
  for (let at = 0; at < sound.length; at += samplesIn(1)) {
    chunks.push(Buffer.from(encoder.encode([sound.subarray(at, at + samplesIn(1))])));
  }
  return Buffer.concat([...chunks, Buffer.from(encoder.finalize())]);
}
