// The vocabulary that scenes describe their art in. Everything here is plain data, which
// recordArt turns into Skia pictures once. Colours are "#rrggbb" or "#rrggbbaa"; angles are degrees.

/**
 * Every shape takes the same options: `opacity`, `rotate` (about its own centre), `stroke` (a
 * colour or gradient), `strokeWidth` and `dash` ([on, off]). A null fill leaves only the stroke.
 */
export function ellipse(x, y, radiusX, radiusY, fill, options) {
  const box = { x: x - radiusX, y: y - radiusY, width: radiusX * 2, height: radiusY * 2 };
  return { kind: "oval", box, fill, ...options };
}

export function circle(x, y, radius, fill, options) {
  return ellipse(x, y, radius, radius, fill, options);
}

/** Also takes `radius`, for round corners. */
export function rect(x, y, width, height, fill, options) {
  return { kind: "rect", box: { x, y, width, height }, fill, ...options };
}

/** `data` is an SVG path string. */
export function path(data, fill, options) {
  return { kind: "path", data, fill, ...options };
}

/** A stroke with round caps and joins. */
export function line(data, stroke, strokeWidth, options) {
  return path(data, null, { stroke, strokeWidth, ...options });
}

/** A filled path whose corners are rounded off by `amount`. */
export function soft(data, fill, amount, options) {
  return path(data, fill, { stroke: fill, strokeWidth: amount, ...options });
}

/**
 * Gradient stops are colours, evenly spread, or [position, colour] pairs. Points are fractions of
 * the shape's bounding box.
 */
export function linear(stops, from = [0, 0], to = [0, 1]) {
  return { gradient: "linear", stops, from, to };
}

export function radial(stops, centre = [0.5, 0.5], radius = 0.5) {
  return { gradient: "radial", stops, centre, radius };
}

export function sweep(stops) {
  return { gradient: "sweep", stops };
}

/** The house shading: a rounded body lit from the top left. */
export function volume(light, dark) {
  return radial([[0.3, light], dark], [0.38, 0.28], 0.85);
}

/** A soft spot of `colour` ("#rrggbb") that fades out towards the shape's edge. */
export function glow(colour, core = 0.3) {
  return radial([[core, colour], `${colour}00`]);
}

const flatten = (children) => children.flat(Infinity).filter(Boolean);

/**
 * Takes `x`, `y`, `rotate`, `scale`, `scaleX`, `scaleY`, `opacity`, `clip` (a shape) and `detail`
 * (the share of the screen's resolution that it needs).
 */
export function group(options, ...children) {
  return { kind: "group", ...options, children: flatten(children) };
}

/** One drawable thing. */
export function part(...children) {
  return group({}, children);
}

/** The children, and their reflection across x = 0. */
export function mirrored(...children) {
  return part(children, group({ scaleX: -1 }, children));
}

/** A shape with markings that stop at its edge. */
export function marked(shape, ...markings) {
  return [shape, group({ clip: shape }, markings)];
}

/** The same shapes in one colour and `margin` fatter, to go behind them as a border. */
export function silhouette(node, colour, margin) {
  if (node.children) {
    const inner = margin / (node.scale ?? 1);
    return { ...node, children: node.children.map((child) => silhouette(child, colour, inner)) };
  }
  const strokeWidth = (node.strokeWidth ?? 0) + margin * 2;
  return { ...node, fill: node.fill && colour, stroke: colour, strokeWidth };
}

/**
 * A piece that moves about the pivot `at`, given in the same coordinates as its shapes. Each other
 * key names a channel (a number on the actor) and says what the piece does when that channel is 1:
 *
 *   joint({ at: [0, -60], lookX: { x: 6, rotate: 4 }, mouth: { scaleY: 0.1 } }, ...)
 *
 * Effects are `x`, `y`, `rotate`, `scale`, `scaleX` and `scaleY` (scales add to 1). An effect with
 * a `rate` (cycles a second, offset by `phase` cycles) oscillates, and its channel sets how widely;
 * the channel `sway` is always 1. `show` and `hide` name a channel that switches the piece at 0.5.
 */
export function joint({ at = [0, 0], show, hide, ...moves }, ...children) {
  return { kind: "joint", at, show, hide, moves, children: flatten(children) };
}

/**
 * A Skia paint, for geometry that changes every frame. Takes `strokeWidth` to stroke, `opacity`,
 * and the `box` ({ x, y, width, height }) that a gradient spans.
 */
export function brush(fill, options) {
  return { kind: "brush", fill, ...options };
}

/** A reusable Skia path builder, to trace on and hand to `paintPen`. Overlaps cancel out. */
export function pen() {
  return { kind: "pen" };
}

/** A shape's outline as a Skia path, to hand to `clipTo`. */
export function outline(shape) {
  return { kind: "outline", shape };
}

/** An SkSL program, to hand to `paintShader`. */
export function shader(source) {
  return { kind: "shader", source };
}

/** The red, green and blue of `colour` from 0 to 1, for a shader. */
export function rgbOf(colour) {
  return [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16) / 255);
}

/** `count` things, each made from its index. */
export function repeat(count, make) {
  return Array.from({ length: count }, (_, index) => make(index));
}

/** Like `repeat`, with the things turned evenly about the origin. */
export function around(count, make) {
  return repeat(count, (index) => group({ rotate: (index * 360) / count }, make(index)));
}
