import { highPass, reverb } from "./filters.mjs";
import { perform } from "./score.mjs";
import { faded, mix } from "./signal.mjs";

const LEAD_IN = 0.06;
const RING_OUT = 2.4;
const FADE_OUT = 1.5;
const SLOWING = 0.025;

/** A tune as a loop that slows into its last chord and dies away, which hides the seam. */
export function ambience({ tempo, beats, parts, beds = [], room = 1.8 }) {
  const timeOf = (beat) => (60 / tempo) * beat * (1 + SLOWING * Math.min(1, beat / beats) ** 6);
  const seconds = timeOf(beats) + RING_OUT;
  const dry = mix([
    ...parts.map(([instrument, dB, line]) => [0, perform(instrument, line, timeOf), dB]),
    ...beds.map(([bed, dB]) => [0, bed({ seconds, beats, timeOf }), dB]),
  ]);
  const wet = highPass(reverb(dry, room, -10), 110);
  return faded(mix([[LEAD_IN, wet]], seconds), LEAD_IN, FADE_OUT);
}
