// The lagoon behind the bubbles, from the far water to the near sand.
import { contactShadow } from "../../art/face.js";
import {
  anemone,
  branchCoral,
  rock,
  shell,
  swaying,
  tubeSponge,
  weed,
} from "../../art/sea/reef.js";
import { between, createRandom } from "../../kit/random.js";
import {
  circle,
  ellipse,
  glow,
  group,
  joint,
  line,
  linear,
  marked,
  part,
  path,
  radial,
  rect,
  repeat,
} from "../../kit/shapes.js";
import { RAY_SWAY, RAY_TILT, SUN_ACROSS, SUN_HEIGHT } from "./sizes.js";

// Layers reach this far past the screen, so that tilt never shows their ends.
const BLEED = 30;
// A sprite of half detail fades out over its last pixel or two.
const SOFT_EDGE = 24;
const GREEN = ["#8BEBB0", "#1FA58F"];
const TEAL = ["#35BDBB", "#1B6CA8"];
const HAZE = ["#4A9FE4", "#3379D0"];
const STONE = ["#8F96E6", "#5157B0"];

/** A band between a rolling edge at `y` and a straight one at `base`. */
function rolling(width, { y, base, span, swing, shift = 0 }, fill) {
  const left = -BLEED - shift;
  const count = Math.ceil((width + BLEED - left) / span);
  const edge = `q${span / 2} ${-swing} ${span} 0${`t${span} 0`.repeat(count - 1)}`;
  return path(`M${left} ${base}V${y}${edge}V${base}Z`, fill);
}

function specks(count, { width, top, bottom }, colour) {
  const random = createRandom(count);
  return repeat(count, () =>
    circle(
      between(random, 0, width),
      between(random, top, bottom),
      between(random, 0.9, 2.2),
      colour,
    ),
  );
}

const reefRise = (height) => 60 + height * 0.17;

function rays(height) {
  const reach = height * 0.66 + SUN_HEIGHT;
  const light = linear([[0.2, "#D6FFFA12"], "#D6FFFA00"]);
  const beam = (foot, half) =>
    [1, 0.72, 0.44].map((share) =>
      path(`M0 0L${foot - half * share} ${reach}h${half * share * 2}Z`, light),
    );
  return [beam(-250, 50), beam(-90, 66), beam(60, 40), beam(200, 58)];
}

/** The water and the rays in it, as one sprite that leans from the sun. Its origin is at the sun. */
function water({ width, height }) {
  const depth = height - reefRise(height) + 16 + SOFT_EDGE;
  const spare = (depth + SUN_HEIGHT) * (RAY_SWAY + RAY_TILT) + SOFT_EDGE;
  const across = (bottom, fill) =>
    rect(-spare, -SOFT_EDGE, width + spare * 2, bottom + SOFT_EDGE, fill);
  const depths = ["#27AEE0", [0.2, "#1C86D6"], [0.52, "#1C66C6"], [0.85, "#1F4DAC"], "#1F419C"];
  return group(
    { x: -width * SUN_ACROSS, y: SUN_HEIGHT, clip: across(depth), detail: 1 / 2 },
    across(height, linear(depths)),
    ellipse(width * SUN_ACROSS, 0, width * 0.8, height * 0.32, radial(["#B5FFF38C", "#7DEBFF00"])),
    specks(22, { width, top: 40, bottom: height * 0.8 }, "#C8F4FF38"),
    group({ x: width * SUN_ACROSS, y: -SUN_HEIGHT }, rays(height)),
  );
}

function surface({ width }) {
  const ripple = (y, span, x) =>
    joint(
      { sway: { x, y: 2, rate: 0.11, phase: y / 50 } },
      rolling(width, { y, base: -6, span, swing: 11 }, linear(["#E6FFFC14", "#E6FFFC3D"])),
    );
  return part(ripple(32, 84, 24), ripple(16, 62, -20));
}

function whale() {
  const skin = linear(["#2C76D4", "#1B57B8"]);
  const body =
    "M96 4C96-30 66-48 30-48C-18-48-38-8-70-10Q-84-12-88-28L-100-24C-98 18-46 44 20 44C66 44 96 32 96 4Z";
  return part(
    joint(
      { at: [-93, -20], sway: { rotate: 10, rate: 0.25 } },
      path(
        "M-93-16C-114-16-126-30-124-42Q-106-44-96-33Q-92-50-74-53C-68-38-76-22-93-16Z",
        "#286ECE",
      ),
    ),
    marked(path(body, skin), ellipse(44, 44, 78, 27, "#8CCBF78C")),
    line("M48-6q6 6 12 0M68 8q12 7 24-1", "#123D8C", 2.6),
    ellipse(48, 8, 9, 6, glow("#C0A5F0"), { opacity: 0.6 }),
    joint(
      { at: [12, 22], sway: { rotate: 10, rate: 0.25, phase: 0.3 } },
      path("M24 22C22 42 4 58-10 56C-14 44-6 28 2 20Q14 14 24 22Z", linear(["#1F5EBE", "#184FAE"])),
    ),
  );
}

function shoal() {
  const fish = path("M12 0C7-8-4-7-9-1L-16-6Q-14 0-16 6L-9 1C-4 7 7 8 12 0Z", "#8FE3F766");
  const rank = (phase, ...spots) =>
    joint(
      { sway: { x: 5, y: 4, rate: 0.3, phase } },
      spots.map(([x, y]) => group({ x, y }, fish)),
    );
  return part(rank(0, [44, 0], [-18, -26], [-22, 24]), rank(0.35, [14, -14], [10, 14], [-40, -2]));
}

/** The layers from here on have their origin at the bottom left of the screen. */
function farReef({ width, height }) {
  const rise = reefRise(height);
  const aboveSand = rect(-BLEED, -height, width + BLEED * 2, height - 34);
  const growth = repeat(Math.ceil(width / 130), (index) =>
    group(
      { x: 70 + index * 132, y: 26 - rise, scale: 0.8 },
      index % 2 === 0 ? group({ y: -22 }, branchCoral(HAZE)) : weed(rise * 0.8, HAZE, index * 0.3),
    ),
  );
  return group(
    { clip: aboveSand },
    group({ opacity: 0.6 }, growth),
    rolling(
      width,
      { y: -rise, base: 0, span: 170, swing: 32 },
      linear(["#3379D0", [0.6, "#2857B5"]]),
    ),
    rolling(
      width,
      { y: -rise * 0.66, base: 0, span: 210, swing: -36, shift: 90 },
      linear(["#448DDA", [0.7, "#3865C0"]]),
    ),
  );
}

function kelp({ width, height }) {
  const tall = 110 + height * 0.26;
  const clump = (x, share, phase) =>
    group({ x, y: -36 }, swaying(3.5, phase, weed(tall * share, TEAL, phase)));
  return part(
    clump(26, 1, 0),
    clump(width - 28, 0.86, 0.4),
    width > 500 && clump(width * 0.66, 0.6, 0.7),
  );
}

function seaBed({ width, height }) {
  const scale = height > 500 ? 1.05 : 0.8;
  const span = width / scale;
  const stand = (x, y, size, ...things) =>
    group({ x, y, scale: size }, contactShadow(0, 0, 54), things);
  const leftBank = [
    group({ x: 112, y: -46 }, swaying(5, 0.2, weed(104, GREEN, 0.5))),
    stand(56, -40, 1.12, branchCoral(["#FFB0B4", "#F2618C"])),
    stand(22, -26, 1, rock(STONE)),
    stand(94, -32, 0.58, rock(STONE)),
  ];
  const rightBank = [
    group({ x: span - 24, y: -42 }, swaying(5, 0.6, weed(136, GREEN))),
    stand(span - 78, -37, 1.1, tubeSponge(["#FFD977", "#F5924A"], "#C9683C")),
    stand(span - 36, -24, 0.92, rock(STONE)),
    stand(span - 116, -22, 0.8, swaying(5, 0.1, anemone(["#E5A6FF", "#9660DB"], "#FFE3FA"))),
  ];
  const middleBank = () => [
    group({ x: span * 0.36, y: -44 }, swaying(6, 0.9, weed(80, GREEN, 0.2))),
    stand(span * 0.33, -30, 0.9, anemone(["#FFB08F", "#F2706E"], "#FFF0D6")),
    stand(span * 0.6, -40, 0.8, branchCoral(["#DDB4FF", "#9468E0"])),
    stand(span * 0.62, -30, 0.6, rock(STONE)),
  ];
  return group(
    { scale },
    rolling(
      span,
      { y: -66, base: 4, span: 190, swing: 18, shift: 40 },
      linear(["#9CC0E4", [0.5, "#7E98D6"]]),
    ),
    rolling(span, { y: -50, base: 4, span: 160, swing: 14 }, linear(["#FBE7BC", "#DDB592"])),
    specks(26, { width: span, top: -38, bottom: -2 }, "#B98D6E59"),
    stand(span * 0.44, -16, 0.68, group({ rotate: -12 }, shell(["#FFF1F0", "#F78FA7"]))),
    leftBank,
    width > 500 && middleBank(),
    rightBank,
  );
}

export function backdropArt(size) {
  return {
    water: water(size),
    rays: rays(size),
    surface: surface(size),
    whale: whale(),
    shoal: shoal(),
    farReef: farReef(size),
    kelp: kelp(size),
    seaBed: seaBed(size),
  };
}
