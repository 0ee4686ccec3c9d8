"worklet";

/** The lake lies between `horizon` and `shore`. Each animal's place is { x, y, scale }. */
export function layoutFor({ width, height }) {
  const spot = (across, up, scale) => ({ x: width * across, y: height - up, scale });
  if (height > 600) {
    return {
      horizon: height - 340,
      shore: height - 205,
      peak: 105,
      bear: spot(0.27, 62, 1.2),
      cub: spot(0.5, 26, 0.7),
      fox: spot(0.8, 58, 0.86),
      narwhal: spot(0.69, 242, 0.92),
      cabin: spot(0.8, 346, 0.95),
    };
  }
  const room = Math.min(width / 700, 1);
  const upright = height > width;
  const scale = 0.56 + 0.4 * room;
  return {
    horizon: height - (upright ? 180 : 136),
    shore: height - (upright ? 92 : 62),
    peak: 76,
    bear: spot(0.18, 18, scale),
    cub: spot(0.18 + (scale * 96) / width, 10, scale * 0.6),
    fox: spot(upright ? 0.82 : 0.85, 14, scale * 0.82),
    narwhal: spot(0.6, upright ? 114 : 82, scale * 0.82),
    cabin: spot(0.75, upright ? 185 : 141, scale * 0.78),
  };
}
