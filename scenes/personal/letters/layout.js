"worklet";

const LONG_SCREEN = 670;

const site = (x, y, scale) => ({ x, y, scale });

/**
 * `stops` are the places that a letter passes through, last first: off the screen, the three where
 * it rests, and off the screen again. `tray` is the middle of the things to count.
 */
export function layoutFor({ width, height }) {
  const long = Math.max(width, height) > LONG_SCREEN;
  if (height > width && long) {
    const down = height / 844;
    const scale = 1.08 * Math.min(1, down);
    const stops = [
      [-130, 130],
      [96, 182],
      [296, 188],
      [198, 408],
      [-130, 430],
    ];
    return {
      stops: stops.map(([x, y]) => site(x, y * down, scale)),
      book: site(195, height - 72, 1),
      number: site(195, height - 68, scale),
      tray: site(195, height - 68 - 206 * scale, scale),
      towers: site(44, 0, 0.95),
    };
  }
  if (height > width) {
    const scale = Math.min(0.86, height / 620);
    const stops = [
      [-110, 0.24],
      [70, 0.33],
      [195, 0.27],
      [320, 0.33],
      [500, 0.27],
    ];
    return {
      stops: stops.map(([x, y]) => site(x, y * height, scale)),
      book: site(195, height - 50, 0.8),
      number: site(195, height - 46, scale),
      tray: site(195, height - 46 - 202 * scale, scale),
      towers: site(40, 0, 0.8),
    };
  }
  const scale = Math.min(long ? 1 : 0.94, width / 520);
  const spacing = long ? width * 0.25 : width * 0.31;
  const middle = width / 2;
  const xs = [-130, middle - spacing, middle, middle + spacing, width + 130];
  return {
    stops: xs.map((x, index) => site(x, 142 * scale + (index % 2) * 6, scale * 0.96)),
    book: site(middle, height - 44, 1.06 * scale),
    number: site(middle - 104 * scale, height - 32, 0.88 * scale),
    tray: site(middle + (long ? 112 : 84) * scale, height - 118, (long ? 0.9 : 0.8) * scale),
    towers: site(long ? 84 : 34, 0, long ? 1.1 : 0.76),
  };
}
