// Colours for shaders, which change from one palette to the next as time passes.
import { mix, ramp } from "../kit/motion.js";
import { rgbOf } from "../kit/shapes.js";

/** Each row of "#rrggbb" colours as one flat list of channels from 0 to 1. */
export const paletteTable = (rows) => rows.map((row) => row.flatMap(rgbOf));

/**
 * Writes a palette at the start of `uniforms`. Each whole `position` is a row of the table, which
 * holds for a while before it melts into the next, since the colours between two rows are duller.
 */
export function blendPalettes(uniforms, table, position) {
  "worklet";
  const row = Math.floor(position);
  const from = table[row % table.length];
  const to = table[(row + 1) % table.length];
  const amount = ramp(position - row, 0.6, 1);
  for (let i = 0; i < from.length; i++) uniforms[i] = mix(from[i], to[i], amount);
}
