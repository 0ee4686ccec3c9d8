"worklet";
import { drawBitmap } from "./bitmaps.js";
import {
  copyMatrix,
  createMatrix,
  leanMatrix,
  reachesScreen,
  rotateMatrix,
  scaleMatrix,
  translateMatrix,
} from "./matrix.js";

const INTERSECT = 1;
const OPAQUE = 0.99;
// Nothing can be seen of a sprite that is squashed this thin, such as a shut mouth.
const LEAST_PIXELS = 0.1;

/**
 * What a scene draws on. It keeps the transform itself, so that Skia hears only of what shows, and
 * each sprite can come from `bitmaps` at the right size. One serves one recording of art. `begin`
 * aims it at a frame's canvas, in the world's units, and is balanced by a `restore`.
 */
export function createSceneCanvas(Skia, pixelRatio, bitmaps) {
  const veil = Skia.Paint();
  veil.setAntiAlias(false);
  const matrices = [createMatrix()];
  const rows = [1, 0, 0, 0, 1, 0, 0, 0, 1];
  // The depth at which each layer or clip that is open on the target began.
  const openedAt = [];
  let depth = 0;
  let matrix = null;
  let target = null;
  let width = 0;
  let height = 0;

  function save() {
    if (++depth === matrices.length) matrices.push(createMatrix());
    matrix = copyMatrix(matrices[depth], matrices[depth - 1]);
  }

  function concat(a, b, c, d, x, y) {
    rows[0] = a;
    rows[1] = c;
    rows[2] = x;
    rows[3] = b;
    rows[4] = d;
    rows[5] = y;
    target.concat(rows);
  }

  function enterTarget(scale = 1) {
    const { a, b, c, d, x, y } = matrix;
    target.save();
    concat(a * scale, b * scale, c * scale, d * scale, x, y);
  }

  // Restoring the target would end its clip or layer along with its transform.
  function undoTransform() {
    const { a, b, c, d, x, y } = matrix;
    const area = a * d - b * c;
    if (area === 0) return;
    concat(
      d / area,
      -b / area,
      -c / area,
      a / area,
      (c * y - d * x) / area,
      (b * x - a * y) / area,
    );
  }

  function veiled(alpha) {
    veil.setAlphaf(alpha);
    return veil;
  }

  return {
    begin(canvas, world) {
      const { pointsPerUnit } = world;
      bitmaps.age(pointsPerUnit * pixelRatio);
      target = canvas;
      width = world.width * pointsPerUnit;
      height = world.height * pointsPerUnit;
      depth = openedAt.length = 0;
      save();
      scaleMatrix(matrix, pointsPerUnit, pointsPerUnit);
    },
    save,
    /** Like `save`, and fades all that is drawn within `bounds` until `restore`, as one picture. */
    saveFaded(alpha, bounds) {
      save();
      enterTarget();
      target.saveLayer(veiled(alpha), bounds);
      openedAt.push(depth, depth);
      undoTransform();
    },
    restore() {
      while (openedAt.length > 0 && openedAt[openedAt.length - 1] === depth) {
        openedAt.pop();
        target.restore();
      }
      matrix = matrices[--depth];
    },
    translate: (x, y) => translateMatrix(matrix, x, y),
    rotate: (degrees, x = 0, y = 0) => rotateMatrix(matrix, degrees, x, y),
    scale: (x, y) => scaleMatrix(matrix, x, y),
    lean: (slope) => leanMatrix(matrix, slope),
    pixelsPerUnit: () => Math.hypot(matrix.a, matrix.b) * pixelRatio,
    clipPath(outline) {
      enterTarget();
      target.clipPath(outline, INTERSECT, true);
      openedAt.push(depth);
      undoTransform();
    },
    drawPath(outline, paint) {
      enterTarget();
      target.drawPath(outline, paint);
      target.restore();
    },
    /** `ends` is a flat list, with four numbers for each line. Far cheaper than a stroked path. */
    drawLines(ends, paint) {
      enterTarget();
      for (let i = 0; i < ends.length; i += 4) {
        target.drawLine(ends[i], ends[i + 1], ends[i + 2], ends[i + 3], paint);
      }
      target.restore();
    },
    drawPaint(paint) {
      enterTarget();
      target.drawPaint(paint);
      target.restore();
    },
    drawSprite(sprite, alpha) {
      const { a, b, c, d } = matrix;
      const across = Math.sqrt(a * a + b * b) * pixelRatio;
      const down = Math.sqrt(c * c + d * d) * pixelRatio;
      if (!(Math.min(across * sprite.width, down * sprite.height) > LEAST_PIXELS)) return;
      if (!reachesScreen(matrix, sprite, width, height)) return;
      const fade = alpha < OPAQUE ? veiled(alpha) : null;
      const direct = sprite.plain && fade === null;
      const density = Math.max(across, down) * sprite.detail;
      const bitmap = direct ? null : bitmaps.of(sprite, density);
      if (bitmap !== null) {
        enterTarget(1 / bitmap.density);
        drawBitmap(target, bitmap, density, fade);
      } else {
        enterTarget();
        if (fade !== null) target.saveLayer(fade);
        target.drawPicture(sprite.picture);
        if (fade !== null) target.restore();
      }
      target.restore();
    },
    dispose() {
      bitmaps.dispose();
      veil.dispose();
    },
  };
}
