// Art that the seasonal scenes share.
import { features } from "../art/anatomy.js";
import { cheeks, eyes, openMouth, smile } from "../art/face.js";
import { chance, createRandom } from "../kit/random.js";
import { circle, glow, group, joint, linear, path, rect, repeat } from "../kit/shapes.js";

/** How far scenery reaches past the screen, so that no tilt shows its edge. */
export const OVERHANG = 28;

/** A sky that stops at `bottom`, where the ground covers it, with its contents cut off to match. */
export function skyDownTo(width, bottom, stops, ...contents) {
  const sheet = rect(-8, 0, width + 16, bottom, linear(stops));
  return group({ clip: sheet }, sheet, contents);
}

/** Rolling ground from edge to edge, whose crest wanders `rise` either side of `y`. */
export function hills({ width, y, bottom, rise, length, phase = 0 }, fill) {
  const span = width + OVERHANG * 2;
  const crest = repeat(81, (index) => {
    const x = (index * span) / 80 - OVERHANG;
    const turn = (x / length + phase) * Math.PI * 2;
    const height = Math.sin(turn) * 0.75 + Math.sin(turn * 1.9 + 1) * 0.25;
    return `${x.toFixed(1)} ${(y - height * rise).toFixed(2)}`;
  });
  return path(`M${-OVERHANG} ${bottom}L${crest.join("L")}V${bottom}Z`, fill);
}

/** Three overlapping slopes from `top` to the foot of the screen, each [phase, gradient stops]. */
export function banks({ width, height }, top, ...slopes) {
  return slopes.map(([phase, stops], index) => {
    const y = top + (height - top) * index * 0.35;
    const slope = { width, y, bottom: height + OVERHANG, rise: 7 + index * 5, length: 460, phase };
    return hills(slope, linear(stops));
  });
}

/** `count` things spread evenly but not in rows. `make` gets an index and a number from 0 to 1. */
export function scatter(count, [left, top, width, height], make) {
  const random = createRandom(count);
  return repeat(count, (index) => {
    const x = left + ((index * 0.618 + chance(random) * 0.2) % 1) * width;
    const y = top + ((index + chance(random)) / count) * height;
    return group({ x, y }, make(index, chance(random)));
  });
}

export function halo(x, y, radius, colour, opacity) {
  return circle(x, y, radius, glow(colour, 0.12), { opacity });
}

/** Eyes, cheeks and a smile that opens, about 90 wide at scale 1. */
export function friendlyFace(x, y, scale, ink) {
  return group(
    { x, y, scale },
    features(
      cheeks(33, 13, 12),
      eyes(20, -3, 7.6, ink),
      joint({ hide: "mouth" }, smile(0, 13, 18, ink)),
      joint({ show: "mouth" }, openMouth(0, 10, 19)),
    ),
  );
}

/** Jointed art held at rest, so that it is one sprite. For characters seen from far away. */
export function frozen(...nodes) {
  return nodes
    .flat(Infinity)
    .filter((node) => node && !node.show)
    .map((node) => {
      if (!node.children) return node;
      const children = frozen(node.children);
      return node.kind === "joint" ? group({}, children) : { ...node, children };
    });
}
