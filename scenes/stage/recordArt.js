import { CLOSE, GROUP, JOINT, readyPen, SPRITE } from "../kit/place.js";
import { boundsOf } from "./bounds.js";
import { createShapePainter, transformOf } from "./shapePainter.js";

// How far past its resting outline a jointed part may reach, as a share of its longer side.
const JOINT_REACH = 0.35;

const hasJoints = (node) => node.kind === "joint" || Boolean(node.children?.some(hasJoints));

/** A lone oval or box of one colour, which is quicker to fill than to copy from a bitmap. */
function isPlain([node, ...others]) {
  if (node === undefined || others.length > 0 || node.clip) return false;
  if (node.children) return isPlain(node.children);
  return node.kind !== "path" && typeof node.fill === "string" && !node.stroke;
}

/** The share of the screen's resolution that the sharpest thing under `node` asks for. */
function detailOf({ detail, children }) {
  return detail ?? (children?.length ? Math.max(...children.map(detailOf)) : 1);
}

function compileMove([channel, move]) {
  const { x = 0, y = 0, rotate = 0, scale = 0, scaleX = 0, scaleY = 0, rate = 0, phase = 0 } = move;
  return { channel, x, y, rotate, scaleX: scale + scaleX, scaleY: scale + scaleY, rate, phase };
}

/**
 * Turns a scene's art, a tree of objects and arrays with kit/shapes.js values for leaves, into the
 * same tree of things that kit/place.js can draw. Numbers and strings pass through.
 */
export function recordArt(Skia, description) {
  const painter = createShapePainter(Skia);
  const owned = [];
  const own = (object) => {
    owned.push(object);
    return object;
  };
  const recorder = Skia.PictureRecorder();
  let spriteCount = 0;

  function recordSprite(nodes, opacity) {
    const [x, y, width, height] = boundsOf(nodes, painter);
    const canvas = recorder.beginRecording(Skia.XYWHRect(x, y, width, height));
    for (const node of nodes) painter.draw(canvas, node, opacity);
    const picture = own(recorder.finishRecordingAsPicture());
    const traits = { plain: isPlain(nodes), detail: detailOf({ children: nodes }) };
    return { op: SPRITE, id: spriteCount++, picture, x, y, width, height, ...traits };
  }

  function opening(node) {
    if (node.kind !== "joint") {
      const clip = node.clip ? own(painter.makeOutline(node.clip)) : null;
      return { op: GROUP, ...transformOf(node), clip };
    }
    const { at, show = null, hide = null } = node;
    const moves = Object.entries(node.moves).map(compileMove);
    return { op: JOINT, x: at[0], y: at[1], show, hide, moves };
  }

  // Neighbouring still shapes share one sprite; a joint, or a group around one, brackets its own.
  function compileSteps(nodes, opacity, steps) {
    let still = [];
    const flush = () => {
      if (still.length > 0) steps.push(recordSprite(still, opacity));
      still = [];
    };
    for (const node of nodes) {
      if (hasJoints(node)) {
        flush();
        const step = opening(node);
        steps.push(step);
        compileSteps(node.children, opacity * (node.opacity ?? 1), steps);
        step.closesAt = steps.push({ op: CLOSE }) - 1;
      } else {
        still.push(node);
      }
    }
    flush();
    return steps;
  }

  function compilePart(node) {
    const [x, y, width, height] = boundsOf([node], painter);
    const reach = hasJoints(node) ? Math.max(width, height) * JOINT_REACH : 0;
    const bounds = Skia.XYWHRect(x - reach, y - reach, width + reach * 2, height + reach * 2);
    return { steps: compileSteps([node], 1, []), bounds };
  }

  function compileShader({ source }) {
    const effect = Skia.RuntimeEffect.Make(source);
    if (!effect) throw new Error("A scene's shader does not compile");
    return { effect: own(effect), paint: own(Skia.Paint()) };
  }

  const compilers = {
    brush: (node) => own(painter.makeBrush(node)),
    outline: (node) => own(painter.makeOutline(node.shape)),
    pen: () => own(readyPen(Skia.PathBuilder.Make())),
    shader: compileShader,
  };

  function compile(value) {
    if (Array.isArray(value)) return value.map(compile);
    if (value === null || typeof value !== "object") return value;
    if (value.kind) return (compilers[value.kind] ?? compilePart)(value);
    return Object.fromEntries(Object.entries(value).map(([name, item]) => [name, compile(item)]));
  }

  try {
    return { art: compile(description), dispose: () => owned.forEach((item) => item.dispose()) };
  } finally {
    painter.dispose();
    recorder.dispose();
  }
}
