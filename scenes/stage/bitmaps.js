"worklet";
// Filling curves is most of what a frame costs. So a sprite is filled into a bitmap, and its pixels
// are reused until it is shown larger.

const PREMULTIPLIED = 2;
const RGBA_8888 = 4;
const LINEAR = 1;
const NO_MIPMAP = 0;
const NEAREST_MIPMAP = 1;

const MOST_STRETCH = 1.11;
// Shrunk further than this without mipmaps, a bitmap would lose whole pixels and shimmer.
const MOST_SHRINK = 2;
const ROOM_TO_GROW = 1.25;
const MOST_GROWTH = 4;
// Past this, filling on the processor would drop frames, and the graphics chip does better.
const MOST_PIXELS_EACH = 1_600_000;
export const MOST_PIXELS_KEPT = 12_000_000;

// The calls that take a source rectangle would ignore `mipmap`.
function paintBitmap(canvas, { image, left, top }, mipmap, paint) {
  canvas.drawImageOptions(image, left, top, LINEAR, mipmap, paint);
}

/** Draws a bitmap, a pixel to a unit, to be seen at `density`. `paint` may be null. */
export function drawBitmap(canvas, bitmap, density, paint) {
  if (density * MOST_SHRINK < bitmap.density) paintBitmap(canvas, bitmap, NEAREST_MIPMAP, paint);
  else if (paint !== null) paintBitmap(canvas, bitmap, NO_MIPMAP, paint);
  else canvas.drawPicture(bitmap.stamp);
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

function makeBitmap(Skia, recorder, sprite, density) {
  const left = Math.floor(sprite.x * density) - 1;
  const top = Math.floor(sprite.y * density) - 1;
  const width = Math.ceil(sprite.width * density) + 3;
  const height = Math.ceil(sprite.height * density) + 3;
  if (!(width * height <= MOST_PIXELS_EACH)) return null;

  const bitmap = {
    id: sprite.id,
    image: fill(Skia, sprite.picture, density, left, top, width, height),
    left,
    top,
    density,
    pixels: width * height,
    stamp: null,
    shownAt: 0,
  };
  const canvas = recorder.beginRecording({ x: left, y: top, width, height });
  paintBitmap(canvas, bitmap, NO_MIPMAP, null);
  bitmap.stamp = recorder.finishRecordingAsPicture();
  return bitmap;
}

/** What has grown, or arrives small, tends to go on growing to the size that its art describes. */
function densityToGrowInto(unscaledDensity, density) {
  return Math.max(density, Math.min(unscaledDensity, density * MOST_GROWTH)) * ROOM_TO_GROW;
}

/** The bitmaps of one recording of art. `inherited` is what another thread's has handed over. */
export function createBitmaps(Skia, inherited) {
  const recorder = Skia.PictureRecorder();
  const bySprite = new Map();
  let pixels = 0;
  let frame = 0;
  let unscaledDensity = 1;

  function keep(bitmap) {
    bySprite.set(bitmap.id, bitmap);
    pixels += bitmap.pixels;
  }

  function drop(bitmap) {
    bySprite.delete(bitmap.id);
    pixels -= bitmap.pixels;
    bitmap.stamp.dispose();
    bitmap.image.dispose();
  }

  inherited.forEach((bitmap) => keep(Object.assign({}, bitmap)));

  return {
    /** The sprite, sharp at `density` pixels a unit, or null where that would be too large. */
    of(sprite, density) {
      let bitmap = bySprite.get(sprite.id);
      if (bitmap === undefined || density > bitmap.density * MOST_STRETCH) {
        const outgrown = bitmap;
        const arrivesSmall = frame > 1 && density * MOST_SHRINK < unscaledDensity;
        const growing = outgrown !== undefined || (arrivesSmall && sprite.detail === 1);
        const filledAt = growing ? densityToGrowInto(unscaledDensity, density) : density;
        bitmap = makeBitmap(Skia, recorder, sprite, filledAt);
        if (bitmap === null) return null;
        if (outgrown) drop(outgrown);
        keep(bitmap);
      }
      bitmap.shownAt = frame;
      return bitmap;
    },
    /** Call before each frame. Over the budget, what the last frame did not show is let go. */
    age(densityAsDescribed) {
      if (pixels > MOST_PIXELS_KEPT) {
        bySprite.forEach((bitmap) => bitmap.shownAt < frame && drop(bitmap));
      }
      frame++;
      unscaledDensity = densityAsDescribed;
    },
    handOver() {
      const all = Array.from(bySprite.values());
      bySprite.clear();
      pixels = 0;
      return all;
    },
    dispose() {
      bySprite.forEach(drop);
      recorder.dispose();
    },
  };
}
