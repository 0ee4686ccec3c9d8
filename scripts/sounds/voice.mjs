// A source-and-filter voice: pulses and breath from a larynx, shaped by moving resonances.
import { bandPass, highPass, lowPass } from "./filters.mjs";
import {
  createRandom,
  curve,
  ease,
  gainOf,
  mix,
  RATE,
  render,
  rms,
  shaped,
  TAU,
  times,
} from "./signal.mjs";

const HIGHEST_HARMONIC = 9500;
const WANDER_RATE = 28;

/** Smooth random drift from -1 to 1, without which a held pitch sounds electronic. */
function createWander(length, random) {
  const points = times(Math.ceil(length * WANDER_RATE) + 2, () => random());
  return (time) => {
    const index = Math.floor(time * WANDER_RATE);
    return points[index] + (points[index + 1] - points[index]) * ease(time * WANDER_RATE - index);
  };
}

/** A band-limited pulse train with the same power at every pitch. */
function pulse(phase, hertz) {
  const count = HIGHEST_HARMONIC / hertz;
  let sum = 0;
  for (let k = 1; k < count; k++) sum += Math.min(1, count - k) * Math.cos(TAU * k * phase);
  return sum * Math.sqrt(2 / count);
}

function larynx(syllable, random) {
  const { length, pitch, transpose = 1, jitter = 0.005, wander = 0.01 } = syllable;
  const { rate = 0, bend = 0, depth = 0 } = syllable.tremolo ?? {};
  const [pitchAt, rateAt, bendAt, depthAt] = [pitch, rate, bend, depth].map(curve);
  const breathAt = curve(syllable.breath ?? 0);
  const roughnessAt = curve(syllable.roughness ?? 0);
  const drift = createWander(length, random);
  const effort = createWander(length, random);
  let phase = -0.5;
  let shakePhase = 0;
  let cycle = { side: 1, speed: 1, strength: 1 };

  return render(length, (time, progress) => {
    shakePhase += rateAt(progress) / RATE;
    const shake = Math.sin(TAU * shakePhase);
    const hertz =
      transpose * pitchAt(progress) * (1 + bendAt(progress) * shake + wander * drift(time));
    phase += (hertz * cycle.speed) / RATE;
    if (phase >= 0.5) {
      phase -= 1;
      // Alternating strong and weak cycles add the subharmonics that are heard as a rasp.
      const strength = 1 + roughnessAt(progress) * (cycle.side + random()) * 0.6;
      cycle = { side: -cycle.side, speed: 1 + jitter * random(), strength };
    }
    const air = breathAt(progress) * random() * (1.5 + Math.cos(TAU * phase));
    const push = (1 - (depthAt(progress) * (1 - shake)) / 2) * (1 + 0.1 * effort(time));
    return (pulse(phase, hertz) * cycle.strength + air) * push;
  });
}

/**
 * One syllable, with an RMS of 1. `formants` are `[hertz, bandwidth, dB]` curves, `range` is the
 * band that the throat passes, and `loudness` runs from 0 to 1.
 */
export function voice(syllable) {
  const source = larynx(syllable, createRandom(JSON.stringify(syllable)));
  const resonances = syllable.formants.map(([centre, width, dB], index) => {
    const levelAt = curve(dB);
    // Neighbours in the same polarity would cancel between their peaks.
    const polarity = index % 2 ? -1 : 1;
    const band = bandPass(source, centre, width);
    return [0, band.map((sample, i) => sample * polarity * gainOf(levelAt(i / band.length)))];
  });
  const [low, high] = syllable.range;
  const throat = lowPass(lowPass(highPass(mix(resonances), low), high), high);
  const sound = shaped(throat, syllable.loudness);
  const level = rms(sound);
  return sound.map((sample) => sample / level);
}
