"worklet";
// Filling curves is most of what a frame costs. So a sprite is filled once for each size that it
// is shown at, and its pixels are reused from then on.

const PREMULTIPLIED = 2;
const RGBA_8888 = 4;
const LINEAR = 1;
const NO_MIPMAP = 0;

// One bitmap serves from 0.74 to 1.11 times the size that it was made for.
const SIZE_STEP = Math.log(1.5);
const STRETCH = 0.25;
// Past this, filling on the processor would drop frames, and the graphics chip does better.
const MOST_PIXELS_EACH = 1_600_000;
const MOST_PIXELS_KEPT = 12_000_000;

export function createBitmaps(Skia) {
  return { Skia, recorder: Skia.PictureRecorder(), shelves: [], pixels: 0, frame: 0 };
}

export function paintBitmap(canvas, bitmap, paint) {
  canvas.drawImageRectOptions(bitmap.image, bitmap.source, bitmap.area, LINEAR, NO_MIPMAP, paint);
}

function fill(Skia, picture, density, left, top, width, height) {
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  canvas.translate(-left, -top);
  canvas.scale(density, density);
  canvas.drawPicture(picture);
  // A surface's own snapshot need not be premultiplied, which would give shapes dark edges.
  const format = { width, height, alphaType: PREMULTIPLIED, colorType: RGBA_8888 };
  const bytes = Skia.Data.fromBytes(canvas.readPixels(0, 0, format));
  const image = Skia.Image.MakeImage(format, bytes, width * 4);
  bytes.dispose();
  surface.dispose();
  return image;
}

function makeBitmap(bitmaps, sprite, density) {
  const { Skia, recorder } = bitmaps;
  const left = Math.floor(sprite.x * density) - 1;
  const top = Math.floor(sprite.y * density) - 1;
  const width = Math.ceil(sprite.width * density) + 3;
  const height = Math.ceil(sprite.height * density) + 3;
  if (!(width * height <= MOST_PIXELS_EACH)) return null;

  const bitmap = {
    image: fill(Skia, sprite.picture, density, left, top, width, height),
    source: Skia.XYWHRect(0, 0, width, height),
    area: Skia.XYWHRect(left / density, top / density, width / density, height / density),
    pixels: width * height,
    stamp: null,
    shownAt: 0,
  };
  paintBitmap(recorder.beginRecording(bitmap.area), bitmap, null);
  bitmap.stamp = recorder.finishRecordingAsPicture();
  bitmaps.pixels += bitmap.pixels;
  return bitmap;
}

/** The sprite at about `density` pixels a unit, or null where that would be too large. */
export function bitmapOf(bitmaps, sprite, density) {
  if (bitmaps.shelves[sprite.id] === undefined) {
    bitmaps.shelves[sprite.id] = { firstDensity: density, sizes: new Map() };
  }
  const { firstDensity, sizes } = bitmaps.shelves[sprite.id];
  const size = Math.ceil(Math.log(density / firstDensity) / SIZE_STEP - STRETCH);
  let bitmap = sizes.get(size);
  if (bitmap === undefined) {
    bitmap = makeBitmap(bitmaps, sprite, firstDensity * Math.exp(size * SIZE_STEP));
    sizes.set(size, bitmap);
  }
  if (bitmap !== null) bitmap.shownAt = bitmaps.frame;
  return bitmap;
}

function dropShownBefore(bitmaps, frame) {
  bitmaps.shelves.forEach(({ sizes }) =>
    sizes.forEach((bitmap, size) => {
      if (bitmap === null || bitmap.shownAt >= frame) return;
      bitmaps.pixels -= bitmap.pixels;
      bitmap.stamp.dispose();
      bitmap.image.dispose();
      sizes.delete(size);
    }),
  );
}

/** Call before each frame. Over the budget, what the last frame did not show is let go. */
export function ageBitmaps(bitmaps) {
  if (bitmaps.pixels > MOST_PIXELS_KEPT) dropShownBefore(bitmaps, bitmaps.frame);
  bitmaps.frame++;
}

export function disposeBitmaps(bitmaps) {
  dropShownBefore(bitmaps, Infinity);
  bitmaps.recorder.dispose();
}
