import { mkdir } from "node:fs/promises";
import { dirname } from "node:path";

import sharp from "sharp";

const GAP = 8;

/** Writes equally sized PNGs ({ png, width, height }) as one picture, `columns` to a row. */
export async function writeSheet(file, frames, columns, background = "#8A93A6") {
  const cellWidth = frames[0].width + GAP;
  const cellHeight = frames[0].height + GAP;
  const width = Math.min(columns, frames.length) * cellWidth + GAP;
  const height = Math.ceil(frames.length / columns) * cellHeight + GAP;
  const layers = frames.map(({ png }, index) => ({
    input: Buffer.from(png),
    left: GAP + (index % columns) * cellWidth,
    top: GAP + Math.floor(index / columns) * cellHeight,
  }));
  await mkdir(dirname(file), { recursive: true });
  await sharp({ create: { width, height, channels: 3, background } })
    .composite(layers)
    .toFile(file);
}
