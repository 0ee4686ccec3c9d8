import { circle, group, joint, line, mirrored, part, path, rect, soft } from "../../kit/shapes.js";
import { cloud, daisy, leaf, tulip, wheel } from "../motifs.js";
import { BLACK, GREY, WHITE } from "../palette.js";
import { groundAt } from "./layout.js";

const OVERHANG = 40;

function flower(size, bloom, x, y, scale) {
  const tall = groundAt(size, x) + 20 - y;
  const lean = x < size.width / 2 ? 1 : -1;
  const sway = (rotate, rate) => ({ rotate, rate, phase: x / 300 });
  const sprig = (side, at) =>
    group({ y: at, rotate: side * 48 }, group({ y: -32, scale: 0.64 }, leaf(GREY)));
  return group(
    { x, y },
    joint(
      { at: [0, tall], sway: sway(1.6, 0.12), tiltX: { rotate: 4 } },
      line(`M0 0V${tall}`, GREY, 8),
      tall > 200 && sprig(lean, scale * 52 + 62),
      tall > 300 && sprig(-lean, scale * 52 + 112),
      joint(
        { sway: sway(bloom === daisy ? 22 : 5, 0.08) },
        group({ scale }, bloom(scale > 1 ? BLACK : GREY)),
      ),
    ),
  );
}

function sun(x, y, scale) {
  const near = scale > 1;
  return group(
    { x, y, scale },
    joint({ sway: { rotate: 30, rate: 0.04 } }, wheel(10, soft("M0-68L10-49H-10Z", GREY, 4))),
    circle(0, 0, 41, near ? BLACK : GREY),
    mirrored(line("M9-6Q16-16 23-6", near ? GREY : WHITE, 5)),
    line("M-13 11Q0 25 13 11", near ? GREY : WHITE, 5),
  );
}

function skyAndFlowers(size) {
  const { width, height } = size;
  const drifting = (x, y, scale) =>
    group({ x, y, scale }, joint({ sway: { x: 20, rate: 0.04 } }, cloud(GREY)));
  if (height > 700) {
    return [
      sun(width * 0.58, 104, 1.05),
      flower(size, daisy, 88, height * 0.25, 1.45),
      flower(size, tulip, width - 66, height * 0.3, 1.05),
    ];
  }
  const roomy = width > 700;
  return [
    sun(width * (roomy ? 0.58 : 0.54), 62, 0.74),
    roomy && [drifting(width * 0.41, 48, 0.8), flower(size, tulip, width * 0.26, 78, 0.9)],
    roomy && flower(size, daisy, width * 0.76, 74, 1),
    flower(size, daisy, 72, 92, 1.25),
    flower(size, tulip, width - 62, 102, 1.05),
  ];
}

function hill(size) {
  const { width, height } = size;
  const edge = groundAt(size, -OVERHANG);
  const pull = groundAt(size, width / 2) * 2 - edge;
  const brow = `M${-OVERHANG} ${edge}Q${width / 2} ${pull} ${width + OVERHANG} ${edge}`;
  return path(`${brow}V${height + OVERHANG}H${-OVERHANG}Z`, BLACK);
}

/** Pale plants against the hill, as large as it has room for. */
function border(size) {
  const { width, height } = size;
  const depth = height - groundAt(size, width / 2);
  const scale = Math.min(depth / 135, 1.5);
  const frond = (rotate) =>
    group(
      { rotate },
      group({ y: -66, scaleX: 0.85 }, depth > 200 ? leaf(WHITE) : leaf(GREY, BLACK)),
    );
  const clump = (x) =>
    group(
      { x, y: height + 8, scale },
      joint({ sway: { rotate: 4, rate: 0.14, phase: x / 200 } }, [-54, 0, 54].map(frond)),
    );
  const bloom = (x, y, across) =>
    group(
      { x, y, scale: across },
      joint({ sway: { rotate: 25, rate: 0.07 } }, depth > 200 ? daisy(WHITE) : daisy(GREY, BLACK)),
    );
  if (depth > 200) {
    const y = height - depth * 0.68;
    return [clump(width / 2), bloom(66, y, 0.85), bloom(width - 66, y + 8, 0.7)];
  }
  return [
    clump(width * 0.27),
    clump(width * 0.73),
    bloom(width / 2, height - depth / 2 + 3, scale * 0.85),
  ];
}

export function garden(size) {
  return {
    sky: rect(-2, -2, size.width + 4, size.height + 4, WHITE),
    flowers: part(skyAndFlowers(size)),
    hill: hill(size),
    border: part(border(size)),
  };
}
