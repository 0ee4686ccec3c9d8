/** The `timer` has a box to itself. The seals lie on the point `seals`, and the sea starts at `horizon`. */
export function nightLayout({ width, height }) {
  if (height > width) {
    const scale = height > 600 ? 0.8 : 0.66;
    const y = height * 0.85;
    const top = height > 600 ? height * 0.24 : 100;
    return {
      timer: { x: 20, y: top, width: width - 40, height: y - 230 * scale - top },
      moon: { x: width * 0.64, y: top - 44 },
      seals: { x: width / 2, y, scale },
      horizon: y - 76 * scale,
    };
  }
  const half = width / 2;
  if (width < 640) {
    return {
      timer: { x: half - 140, y: 44, width: 280, height: 124 },
      moon: { x: width - 66, y: 124 },
      seals: { x: half, y: height - 46, scale: 0.86 },
      horizon: height - 100,
    };
  }
  const scale = Math.min(0.86, (half - 20) / 470);
  return {
    timer: { x: width * 0.05, y: 84, width: width * 0.43, height: 196 },
    moon: { x: half * 1.52, y: 96 },
    seals: { x: half * 1.47, y: height - 52, scale },
    horizon: height - 96,
  };
}
