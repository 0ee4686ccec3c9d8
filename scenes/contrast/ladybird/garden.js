import {
  around,
  circle,
  group,
  joint,
  line,
  mirrored,
  part,
  path,
  rect,
  soft,
} from "../../kit/shapes.js";
import { daisy, leaf, tulip } from "../motifs.js";
import { BLACK, CORAL, RED, WHITE } from "../palette.js";
import { groundAt } from "./layout.js";

const OVERHANG = 40;

function flower(size, bloom, x, y, scale) {
  const tall = groundAt(size, x) + 20 - y;
  const sway = (rotate, rate) => ({ rotate, rate, phase: x / 300 });
  const outwards = x < size.width / 2 ? -1 : 1;
  const blade = group(
    { y: tall - 8, rotate: outwards * 20 },
    group({ y: -56, scaleY: 1.25 }, leaf(BLACK)),
  );
  return group(
    { x, y },
    joint(
      { at: [0, tall], sway: sway(1.6, 0.12), tiltX: { rotate: 4 } },
      line(`M0 0V${tall}`, BLACK, 11),
      blade,
      joint({ sway: sway(bloom === daisy ? 22 : 5, 0.08) }, group({ scale }, bloom(BLACK))),
    ),
  );
}

function sun(x, y, scale) {
  return group(
    { x, y, scale },
    joint(
      { sway: { rotate: 30, rate: 0.04 } },
      around(12, () => soft("M0-62L13-40H-13Z", BLACK, 5)),
    ),
    circle(0, 0, 42, RED),
    mirrored(line("M9-6Q16-16 23-6", BLACK, 5.5)),
    line("M-14 11Q0 26 14 11", BLACK, 5.5),
  );
}

function skyAndFlowers(size) {
  const { width, height } = size;
  if (height > 700) {
    return [
      sun(width * 0.6, 104, 1.15),
      flower(size, daisy, 90, height * 0.26, 1.5),
      flower(size, tulip, width - 68, height * 0.31, 1.1),
    ];
  }
  const roomy = width > 700;
  return [
    roomy ? sun(width * 0.64, 76, 1.02) : sun(width * 0.62, 58, 0.74),
    flower(size, daisy, roomy ? 104 : 76, 92, roomy ? 1.5 : 1.25),
    flower(size, tulip, width - (roomy ? 96 : 64), 98, roomy ? 1.4 : 1.05),
  ];
}

function hill(size) {
  const { width, height } = size;
  const edge = groundAt(size, -OVERHANG);
  const pull = groundAt(size, width / 2) * 2 - edge;
  const brow = `M${-OVERHANG} ${edge}Q${width / 2} ${pull} ${width + OVERHANG} ${edge}`;
  return path(`${brow}V${height + OVERHANG}H${-OVERHANG}Z`, BLACK);
}

/** White daisies against the hill, as large as it has room for. */
function border(size) {
  const { width, height } = size;
  const bloom = (x, raised) => {
    const radius = (height - groundAt(size, x)) * (0.8 - raised);
    return group(
      { x, y: height - radius * raised * 2.9, scale: radius / 52 },
      joint({ sway: { rotate: 25, rate: 0.07, phase: x / 200 } }, daisy(WHITE, CORAL)),
    );
  };
  if (height > 700) return bloom(width / 2, 0.44);
  return [0.3, 0.7].map((at) => bloom(width * at, 0));
}

export function garden(size) {
  return {
    sky: rect(-2, -2, size.width + 4, size.height + 4, WHITE),
    flowers: part(skyAndFlowers(size)),
    hill: hill(size),
    border: part(border(size)),
  };
}
