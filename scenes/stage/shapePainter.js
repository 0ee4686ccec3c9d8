// Skia's enum values, spelled out because scenes also run where the library's index cannot load.
const FILL = 0;
const STROKE = 1;
const ROUND = 1;
const CLAMP = 0;
const INTERSECT = 1;

const point = ([x, y]) => ({ x, y });

/** Draws the still shapes of kit/shapes.js on a canvas. Dispose of it when the recording is done. */
export function createShapePainter(Skia) {
  const scratch = [];
  const colours = new Map();
  const paths = new Map();
  const gradients = new Map();

  const keep = (object) => {
    scratch.push(object);
    return object;
  };

  const cached = (cache, key, make) => {
    if (!cache.has(key)) cache.set(key, make());
    return cache.get(key);
  };

  const colourOf = (name) => cached(colours, name, () => Skia.Color(name));

  function parse(data) {
    const parsed = Skia.Path.MakeFromSVGString(data);
    if (!parsed) throw new Error(`Not an SVG path: ${data}`);
    return parsed;
  }

  const parsedPath = (data) =>
    cached(paths, data, () => {
      const parsed = keep(parse(data));
      const { x, y, width, height } = parsed.computeTightBounds();
      return { parsed, box: { x, y, width, height } };
    });

  const boxOf = (shape) => shape.box ?? parsedPath(shape.data).box;
  const roundedBox = ({ box, radius = 0 }) => ({ rect: box, rx: radius, ry: radius });

  function makeGradient({ gradient, stops, from, to, centre, radius }, box) {
    const tints = stops.map((stop) => colourOf(Array.isArray(stop) ? stop[1] : stop));
    const at = stops.map((stop, i) => (Array.isArray(stop) ? stop[0] : i / (stops.length - 1)));
    const fit = Skia.Matrix([box.width || 1, 0, box.x, 0, box.height || 1, box.y, 0, 0, 1]);
    if (gradient === "linear") {
      return Skia.Shader.MakeLinearGradient(point(from), point(to), tints, at, CLAMP, fit);
    }
    if (gradient === "radial") {
      return Skia.Shader.MakeRadialGradient(point(centre), radius, tints, at, CLAMP, fit);
    }
    return Skia.Shader.MakeSweepGradient(0.5, 0.5, tints, at, CLAMP, fit);
  }

  function makePaint(style) {
    const paint = Skia.Paint();
    paint.setAntiAlias(true);
    paint.setStyle(style);
    return paint;
  }

  function load(paint, fill, shape, opacity) {
    const isColour = typeof fill === "string";
    const colour = colourOf(isColour ? fill : "#000000");
    const gradientFor = () => {
      const byShape = cached(gradients, fill, () => new Map());
      return cached(byShape, shape, () => keep(makeGradient(fill, boxOf(shape))));
    };
    paint.setShader(isColour ? null : gradientFor());
    paint.setColor(colour);
    paint.setAlphaf(colour[3] * opacity);
    return paint;
  }

  const fillPaint = keep(makePaint(FILL));
  const strokePaint = keep(makePaint(STROKE));
  strokePaint.setStrokeCap(ROUND);
  strokePaint.setStrokeJoin(ROUND);

  function trace(canvas, shape, paint) {
    if (shape.kind === "oval") canvas.drawOval(shape.box, paint);
    else if (shape.kind === "rect") canvas.drawRRect(roundedBox(shape), paint);
    else canvas.drawPath(parsedPath(shape.data).parsed, paint);
  }

  function drawShape(canvas, shape, opacity) {
    if (shape.rotate) {
      const { x, y, width, height } = boxOf(shape);
      canvas.save();
      canvas.rotate(shape.rotate, x + width / 2, y + height / 2);
    }
    if (shape.fill) trace(canvas, shape, load(fillPaint, shape.fill, shape, opacity));
    if (shape.stroke) {
      strokePaint.setStrokeWidth(shape.strokeWidth ?? 1);
      strokePaint.setPathEffect(shape.dash ? keep(Skia.PathEffect.MakeDash(shape.dash, 0)) : null);
      trace(canvas, shape, load(strokePaint, shape.stroke, shape, opacity));
    }
    if (shape.rotate) canvas.restore();
  }

  function makeOutline(shape) {
    if (shape.kind === "oval") return Skia.Path.Oval(shape.box);
    if (shape.kind === "rect") return Skia.Path.RRect(roundedBox(shape));
    return parse(shape.data);
  }

  function draw(canvas, node, inherited) {
    const opacity = inherited * (node.opacity ?? 1);
    if (!node.children) return drawShape(canvas, node, opacity);
    const { x, y, rotate, scaleX, scaleY } = transformOf(node);
    canvas.save();
    if (x || y) canvas.translate(x, y);
    if (rotate) canvas.rotate(rotate, 0, 0);
    if (scaleX !== 1 || scaleY !== 1) canvas.scale(scaleX, scaleY);
    if (node.clip) canvas.clipPath(keep(makeOutline(node.clip)), INTERSECT, true);
    for (const child of node.children) draw(canvas, child, opacity);
    canvas.restore();
  }

  function makeBrush(node) {
    const paint = makePaint(node.strokeWidth ? STROKE : FILL);
    paint.setStrokeWidth(node.strokeWidth ?? 0);
    return load(paint, node.fill, node, node.opacity ?? 1);
  }

  const dispose = () => scratch.forEach((object) => object.dispose());

  return { draw, boxOf, makeOutline, makeBrush, dispose };
}

export function transformOf({ x = 0, y = 0, rotate = 0, scale = 1, scaleX = 1, scaleY = 1 }) {
  return { x, y, rotate, scaleX: scale * scaleX, scaleY: scale * scaleY };
}
