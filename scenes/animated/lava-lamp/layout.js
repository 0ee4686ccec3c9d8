"worklet";

/**
 * Where the lamp stands. Its glass is a tall teardrop on an upright screen and a wide bowl on a
 * screen on its side. `neck`, `belly` and `foot` are half its width at `top`, `bellyY` and `bottom`.
 */
export function layoutFor({ width, height }) {
  const upright = height > width;
  const tall = height > 600;
  const top = tall ? 74 : 36;
  const bottom = height - (tall ? 150 : 66);
  const belly = upright ? (tall ? 178 : 156) : Math.min(width * 0.33, 240);
  return {
    x: width / 2,
    top,
    bottom,
    belly,
    bellyY: top + (bottom - top) * (upright ? 0.68 : 0.58),
    neck: belly * (upright ? 0.46 : 0.56),
    foot: belly * (upright ? 0.6 : 0.7),
    tableY: height - (tall ? 96 : 46),
    standY: height - (tall ? 44 : 12),
    blobSize: Math.sqrt(belly * (bottom - top)) * (tall ? 0.205 : 0.215),
    margin: width / 2 - belly,
    tall,
  };
}

/** Half the width of the glass at `y`. */
export function glassAt(lamp, y) {
  const above = y < lamp.bellyY;
  const out = Math.min((y - lamp.bellyY) / ((above ? lamp.top : lamp.bottom) - lamp.bellyY), 1);
  const end = (above ? lamp.neck : lamp.foot) / lamp.belly;
  return lamp.belly * Math.sqrt(1 - out * out * (1 - end * end));
}
