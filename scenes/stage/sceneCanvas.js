"worklet";
import { ageBitmaps, bitmapOf, createBitmaps, disposeBitmaps, paintBitmap } from "./bitmaps.js";

const INTERSECT = 1;
const OPAQUE = 0.99;
// In pixels a unit. Nothing can be seen of a sprite this small.
const LEAST_DENSITY = 0.004;

/**
 * What a scene draws on: a Skia canvas that knows its own scale, and so can show each sprite from a
 * bitmap of the right size. One serves one recording of art. `begin` aims it at a frame's canvas.
 */
export function createSceneCanvas(Skia, pixelRatio) {
  const bitmaps = createBitmaps(Skia);
  const veil = Skia.Paint();
  veil.setAntiAlias(false);
  const savedScales = [];
  let depth = 0;
  let scaleX = 1;
  let scaleY = 1;
  let target = null;

  function saveScale() {
    savedScales[depth++] = scaleX;
    savedScales[depth++] = scaleY;
  }

  function veiled(alpha) {
    veil.setAlphaf(alpha);
    return veil;
  }

  return {
    begin(canvas) {
      ageBitmaps(bitmaps);
      target = canvas;
      scaleX = scaleY = pixelRatio;
      depth = 0;
    },
    save() {
      saveScale();
      target.save();
    },
    /** Like `save`, and fades all that is drawn within `bounds` until `restore`, as one picture. */
    saveFaded(alpha, bounds) {
      saveScale();
      target.saveLayer(veiled(alpha), bounds);
    },
    restore() {
      scaleY = savedScales[--depth];
      scaleX = savedScales[--depth];
      target.restore();
    },
    translate: (x, y) => target.translate(x, y),
    rotate: (degrees, x = 0, y = 0) => target.rotate(degrees, x, y),
    scale(x, y) {
      scaleX *= Math.abs(x);
      scaleY *= Math.abs(y);
      target.scale(x, y);
    },
    clipPath: (outline) => target.clipPath(outline, INTERSECT, true),
    drawPath: (outline, paint) => target.drawPath(outline, paint),
    drawPaint: (paint) => target.drawPaint(paint),
    drawSprite(sprite, alpha) {
      const density = Math.max(scaleX, scaleY);
      if (!(density > LEAST_DENSITY)) return;
      const direct = sprite.plain && alpha >= OPAQUE;
      const bitmap = direct ? null : bitmapOf(bitmaps, sprite, density);
      if (alpha >= OPAQUE) {
        target.drawPicture(bitmap === null ? sprite.picture : bitmap.stamp);
      } else if (bitmap !== null) {
        paintBitmap(target, bitmap, veiled(alpha));
      } else {
        target.saveLayer(veiled(alpha));
        target.drawPicture(sprite.picture);
        target.restore();
      }
    },
    dispose() {
      disposeBitmaps(bitmaps);
      veil.dispose();
    },
  };
}
