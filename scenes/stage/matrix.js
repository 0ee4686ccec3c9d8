"worklet";
// An affine transform, changed in place. It takes (u, v) to (x + a u + c v, y + b u + d v).

const RADIANS = Math.PI / 180;

export function createMatrix() {
  return { a: 1, b: 0, c: 0, d: 1, x: 0, y: 0 };
}

export function copyMatrix(to, from) {
  to.a = from.a;
  to.b = from.b;
  to.c = from.c;
  to.d = from.d;
  to.x = from.x;
  to.y = from.y;
  return to;
}

export function translateMatrix(matrix, x, y) {
  matrix.x += matrix.a * x + matrix.c * y;
  matrix.y += matrix.b * x + matrix.d * y;
}

export function scaleMatrix(matrix, x, y) {
  matrix.a *= x;
  matrix.b *= x;
  matrix.c *= y;
  matrix.d *= y;
}

/** Slides each point to the right by `slope` for each unit that it lies below the origin. */
export function leanMatrix(matrix, slope) {
  matrix.c += matrix.a * slope;
  matrix.d += matrix.b * slope;
}

/** Turns clockwise about (x, y). */
export function rotateMatrix(matrix, degrees, x, y) {
  const { a, b, c, d } = matrix;
  const cos = Math.cos(degrees * RADIANS);
  const sin = Math.sin(degrees * RADIANS);
  matrix.a = a * cos + c * sin;
  matrix.b = b * cos + d * sin;
  matrix.c = c * cos - a * sin;
  matrix.d = d * cos - b * sin;
  matrix.x += (a - matrix.a) * x + (c - matrix.c) * y;
  matrix.y += (b - matrix.b) * x + (d - matrix.d) * y;
}

/** Whether `box`, once transformed, may reach a screen of `width` by `height`. */
export function reachesScreen({ a, b, c, d, x, y }, box, width, height) {
  const middleX = box.x + box.width / 2;
  const middleY = box.y + box.height / 2;
  const spanX = Math.abs(a) * box.width + Math.abs(c) * box.height;
  const spanY = Math.abs(b) * box.width + Math.abs(d) * box.height;
  return (
    Math.abs((x + a * middleX + c * middleY) * 2 - width) < width + spanX &&
    Math.abs((y + b * middleX + d * middleY) * 2 - height) < height + spanY
  );
}
