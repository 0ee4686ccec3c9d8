import { clamp } from "../../kit/motion.js";

/** How far a frame reaches past its picture: at the sides and foot, and at the top, where its face is. */
export const BORDER = 21;
export const BROW = 54;
export const CORNER = 14;
const EARS = 28;
const FEET = 14;
// A picture longer than this sits whole on a wider mount, so that the frame keeps room for its face.
const NARROWEST = 150;
const SHALLOWEST = 96;
const FEWEST_FRAMES = 6;

/** Every photo has a frame of its own shape, and a few photos go round until each animal has had one. */
export function frameCount(photoCount) {
  "worklet";
  return photoCount === 0 ? FEWEST_FRAMES : photoCount * Math.ceil(FEWEST_FRAMES / photoCount);
}

/** `space` is the centre and the largest size of a picture; `floor` is where the wall ends. */
export function roomLayout({ width, height }) {
  "worklet";
  const upright = height > width;
  const wide = width > 680;
  const scale = upright ? clamp((height - 200) / 620, 0.56, 1.04) : wide ? 1 : 0.66;
  const top = (upright ? (height > 760 ? 104 : 62) : 4) + EARS + BROW;
  const bottom = height - BORDER - FEET - (upright ? 232 * scale : 8);
  const seat = (x, rise, size) => ({ x, y: height - rise * scale, scale: size * scale });
  return {
    upright,
    scale,
    floor: height - 84 * scale,
    space: {
      x: width / 2,
      y: (top + bottom) / 2,
      width: width - (upright ? 96 : wide ? 400 : 240),
      height: bottom - top,
    },
    seats: upright
      ? [
          seat(width / 2 - 88 * scale, 84, 1.14),
          seat(width / 2 + 88 * scale, 84, 1.1),
          seat(width / 2, 80, 0.82),
        ]
      : [seat(72 * scale, 34, 1.3), seat(width - 84 * scale, 28, 1.3), seat(140 * scale, 16, 0.82)],
  };
}

/** The opening of the frame for a picture whose width is `aspect` times its height. */
export function openingFor(aspect, size) {
  const { space } = roomLayout(size);
  const width = Math.min(space.width, space.height * aspect);
  return { width: Math.max(width, NARROWEST), height: Math.max(width / aspect, SHALLOWEST) };
}
