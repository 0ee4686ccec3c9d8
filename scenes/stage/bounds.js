// Every pixel in a sprite's bounds is filled once and blended each frame, so they are kept tight.
import { createMatrix, rotateMatrix, scaleMatrix, translateMatrix } from "./matrix.js";
import { transformOf } from "./shapePainter.js";

const NOTHING = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };

const isEmpty = ({ left, top, right, bottom }) => !(left <= right && top <= bottom);

const combine = (outer, inner) => (one, other) => ({
  left: inner(one.left, other.left),
  top: inner(one.top, other.top),
  right: outer(one.right, other.right),
  bottom: outer(one.bottom, other.bottom),
});
const union = combine(Math.max, Math.min);
const overlap = combine(Math.min, Math.max);

function shapeEdges(shape, parent, painter) {
  const { x, y, width, height } = painter.boxOf(shape);
  const matrix = { ...parent };
  translateMatrix(matrix, x + width / 2, y + height / 2);
  if (shape.rotate) rotateMatrix(matrix, shape.rotate, 0, 0);
  const stroke = shape.stroke ? (shape.strokeWidth ?? 1) : 0;
  const reach = (across, down) => {
    const ofWidth = Math.abs(across * width);
    const ofHeight = Math.abs(down * height);
    const span = shape.kind === "oval" ? Math.hypot(ofWidth, ofHeight) : ofWidth + ofHeight;
    return (span + stroke * Math.hypot(across, down)) / 2;
  };
  const reachX = reach(matrix.a, matrix.c);
  const reachY = reach(matrix.b, matrix.d);
  return {
    left: matrix.x - reachX,
    top: matrix.y - reachY,
    right: matrix.x + reachX,
    bottom: matrix.y + reachY,
  };
}

function edgesOf(node, parent, painter) {
  if (!node.children) return shapeEdges(node, parent, painter);
  const { x, y, rotate, scaleX, scaleY } = transformOf(node);
  const matrix = { ...parent };
  translateMatrix(matrix, x, y);
  rotateMatrix(matrix, rotate, 0, 0);
  scaleMatrix(matrix, scaleX, scaleY);
  const all = node.children.map((child) => edgesOf(child, matrix, painter)).reduce(union, NOTHING);
  const shown = node.clip
    ? overlap(all, shapeEdges({ ...node.clip, rotate: 0 }, matrix, painter))
    : all;
  return isEmpty(shown) ? NOTHING : shown;
}

/** The [x, y, width, height] that holds all that `nodes` paint, with their joints at rest. */
export function boundsOf(nodes, painter) {
  const edges = edgesOf({ children: nodes }, createMatrix(), painter);
  const { left, top, right, bottom } = edges;
  return isEmpty(edges) ? [0, 0, 0, 0] : [left, top, right - left, bottom - top];
}
