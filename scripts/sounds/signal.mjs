// A sound is a Float32Array of mono samples at RATE. Times are in seconds, levels in dB full scale.

export const RATE = 24000;
export const TAU = 2 * Math.PI;

export const samplesIn = (seconds) => Math.round(seconds * RATE);
export const gainOf = (dB) => 10 ** (dB / 20);
export const ease = (x) => (x <= 0 ? 0 : x >= 1 ? 1 : x * x * (3 - 2 * x));
export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** `random(low, high)`, repeatable for a seed of any text or number. */
export function createRandom(seed) {
  let state = 2166136261;
  for (const letter of `${seed} seed`) state = Math.imul(state ^ letter.codePointAt(0), 16777619);
  return (low = -1, high = 1) => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return low + ((state >>> 0) / 2 ** 32) * (high - low);
  };
}

/** A function of progress (0 to 1), from a constant or from `{ per cent: value }` points. */
export function curve(shape) {
  if (typeof shape === "number") return () => shape;
  const points = Object.entries(shape).map(([percent, value]) => [percent / 100, value]);
  return (progress) => {
    let next = 1;
    while (next < points.length - 1 && points[next][0] < progress) next++;
    const from = points[next - 1];
    const to = points[next];
    const part = Math.min(1, Math.max(0, (progress - from[0]) / (to[0] - from[0])));
    return from[1] + ((to[1] - from[1]) * (part + ease(part))) / 2;
  };
}

/** Calls `sample(time, progress)` for each sample in turn. */
export function render(seconds, sample) {
  const sound = new Float32Array(samplesIn(seconds));
  for (let i = 0; i < sound.length; i++) sound[i] = sample(i / RATE, i / sound.length);
  return sound;
}

export function noise(seconds, seed) {
  const random = createRandom(seed);
  return render(seconds, () => random());
}

/** A sine wave whose frequency follows a curve. */
export function glide(seconds, pitch) {
  const hertz = curve(pitch);
  let phase = 0;
  return render(seconds, (_, progress) => Math.sin((phase += (TAU * hertz(progress)) / RATE)));
}

export function shaped(sound, envelope) {
  const gain = curve(envelope);
  return sound.map((sample, i) => sample * gain(i / sound.length));
}

export function faded(sound, rise, fall) {
  const last = sound.length - 1;
  return sound.map((sample, i) => sample * ease(i / RATE / rise) * ease((last - i) / RATE / fall));
}

/** Adds up `[start, sound, dB]` layers. */
export function mix(layers, seconds) {
  const ends = layers.map(([start, sound]) => samplesIn(start) + sound.length);
  const sum = new Float32Array(seconds ? samplesIn(seconds) : Math.max(...ends));
  for (const [start, sound, dB = 0] of layers) {
    const offset = samplesIn(start);
    const gain = gainOf(dB);
    const count = Math.min(sound.length, sum.length - offset);
    for (let i = 0; i < count; i++) sum[offset + i] += sound[i] * gain;
  }
  return sum;
}

export const rms = (sound) => Math.sqrt(sound.reduce((sum, x) => sum + x * x, 0) / sound.length);
export const peak = (sound) => sound.reduce((most, x) => Math.max(most, Math.abs(x)), 0);

/** The RMS of a window that starts at every `step`. */
export function envelopeOf(sound, step, window = step) {
  const padded = mix([[0, sound]], sound.length / RATE + window);
  return times(Math.ceil(sound.length / samplesIn(step)), (index) =>
    rms(padded.subarray(samplesIn(index * step), samplesIn(index * step + window))),
  );
}
