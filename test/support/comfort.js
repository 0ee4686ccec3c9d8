// Measures rendered frames against the comfort limits in docs/comfort.md.
// A frame is { width, height, pixels }, with pixels as RGBA bytes.

const LINEAR = Float32Array.from({ length: 256 }, (_, byte) => {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});

/** The frame with each pixel's WCAG relative luminance in `light`. */
export function withLuminance(frame) {
  const { pixels } = frame;
  const light = new Float32Array(pixels.length / 4);
  for (let i = 0, at = 0; i < light.length; i++, at += 4) {
    const lit =
      0.2126 * LINEAR[pixels[at]] +
      0.7152 * LINEAR[pixels[at + 1]] +
      0.0722 * LINEAR[pixels[at + 2]];
    light[i] = (lit * pixels[at + 3]) / 255;
  }
  return { ...frame, light };
}

/** Where a series completes each of its alternating rises and falls that `counts` accepts. */
function swings(series, counts) {
  const found = [];
  let [low, high, heading] = [series[0], series[0], 0];
  for (let i = 1; i < series.length; i++) {
    const value = series[i];
    const rose = heading <= 0 && counts(low, value);
    if (rose || (heading >= 0 && counts(value, high))) {
      found.push(i);
      [low, high, heading] = [value, value, rose ? 1 : -1];
    }
    low = Math.min(low, value);
    high = Math.max(high, value);
  }
  return found;
}

function meanLight({ light, width }, left, top, side) {
  let sum = 0;
  for (let y = top; y < top + side; y++) {
    for (let x = left; x < left + side; x++) sum += light[y * width + x];
  }
  return sum / side ** 2;
}

/** The most flashes in one second, in any square a quarter of the short side across. */
export function worstFlashRate(frames, framesPerSecond) {
  const { width, height } = frames[0];
  const side = Math.round(Math.min(width, height) / 4);
  const stride = Math.ceil(side / 2);
  let worst = 0;
  for (let top = 0; top + side <= height; top += stride) {
    for (let left = 0; left + side <= width; left += stride) {
      const series = frames.map((frame) => meanLight(frame, left, top, side));
      const changes = swings(series, (dark, bright) => bright - dark >= 0.1 && dark < 0.8);
      for (const start of changes) {
        const inSecond = changes.filter((at) => at >= start && at < start + framesPerSecond);
        worst = Math.max(worst, inSecond.length / 2);
      }
    }
  }
  return worst;
}

/** The largest share of the screen that swaps light for dark from one frame to the next. */
export function worstReversal(frames) {
  let worst = 0;
  for (let frame = 1; frame < frames.length; frame++) {
    const before = frames[frame - 1].light;
    const after = frames[frame].light;
    let swapped = 0;
    for (let i = 0; i < after.length; i++) if (Math.abs(after[i] - before[i]) > 0.5) swapped++;
    worst = Math.max(worst, swapped / after.length);
  }
  return worst;
}

function lightBetweenPixels({ light, width }, x, y) {
  const row = (at) => light[at] + (light[at + 1] - light[at]) * (x % 1);
  const corner = Math.floor(y) * width + Math.floor(x);
  return row(corner) + (row(corner + width) - row(corner)) * (y % 1);
}

function* scanLines(frame) {
  const { width, height } = frame;
  const reach = Math.ceil(Math.hypot(width, height) / 2);
  for (let degrees = 0; degrees < 180; degrees += 15) {
    const cos = Math.cos((degrees * Math.PI) / 180);
    const sin = Math.sin((degrees * Math.PI) / 180);
    for (let across = -reach; across <= reach; across += 4) {
      const series = [];
      for (let along = -reach; along <= reach; along++) {
        const x = width / 2 + along * cos - across * sin;
        const y = height / 2 + along * sin + across * cos;
        const inside = x >= 0 && x < width - 1 && y >= 0 && y < height - 1;
        if (inside) series.push(lightBetweenPixels(frame, x, y));
      }
      yield series;
    }
  }
}

function regularPairsAlong(series) {
  const edges = swings(series, (dark, bright) => bright - dark >= 0.4 && bright >= dark * 4);
  let most = 0;
  let run = Math.min(edges.length, 3);
  for (let i = 3; i < edges.length; i++) {
    const change = (edges[i] - edges[i - 2]) / (edges[i - 1] - edges[i - 3]);
    run = change > 1 / 1.5 && change < 1.5 ? run + 1 : 3;
    most = Math.max(most, Math.ceil(run / 2));
  }
  return most;
}

/** The longest run of evenly spaced, high-contrast light-dark pairs on `abreast` neighbouring lines. */
export function mostRegularPairs(frame, abreast) {
  const counts = Array.from(scanLines(frame), regularPairsAlong);
  return Math.max(...counts.map((_, first) => Math.min(...counts.slice(first, first + abreast))));
}

/** The share of pixels that are no mixture of black, white and red. */
export function offPaletteShare({ pixels }) {
  let off = 0;
  for (let at = 0; at < pixels.length; at += 4) {
    if (Math.abs(pixels[at + 1] - pixels[at + 2]) > 24 || pixels[at + 1] > pixels[at] + 8) off++;
  }
  return off / (pixels.length / 4);
}

/** The share of pixels whose shade was nowhere within `reach` pixels in the frame before. */
export function outrunShare(before, after, reach) {
  const { width, height } = after;
  let outrun = 0;
  after.light.forEach((shade, index) => {
    if (Math.abs(shade - before.light[index]) < 0.5) return;
    const [x, y] = [index % width, Math.floor(index / width)];
    if (x < reach || y < reach || x >= width - reach || y >= height - reach) return;
    for (let dy = -reach; dy <= reach; dy++) {
      for (let dx = -reach; dx <= reach; dx++) {
        const near = before.light[(y + dy) * width + x + dx];
        if (dx * dx + dy * dy <= reach * reach && Math.abs(shade - near) < 0.5) return;
      }
    }
    outrun++;
  });
  return outrun / after.light.length;
}
