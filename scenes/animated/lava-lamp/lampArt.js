import { features } from "../../art/anatomy.js";
import { cheeks, eyes, INK, openMouth, smile } from "../../art/face.js";
import { heart, sparkle, star } from "../../art/scenery.js";
import {
  circle,
  ellipse,
  glow,
  group,
  joint,
  line,
  linear,
  mirrored,
  outline,
  part,
  path,
  radial,
  rect,
  repeat,
  soft,
} from "../../kit/shapes.js";
import { glassAt } from "./layout.js";

const across = (stops) => linear(stops, [0, 0], [1, 0]);
const ENAMEL = across([
  "#17708F",
  [0.14, "#35B5C4"],
  [0.28, "#B5F7EE"],
  [0.46, "#3CC2CC"],
  [0.85, "#176C94"],
  "#2A94B0",
]);
const RIM = across(["#DE9C48", [0.28, "#FFF8DC"], [0.6, "#FFD47A"], "#D18A38"]);
const STEPS = 36;

/** Points down one side of the glass, between two shares of its height. `side` is -1 or 1. */
function sideOf(lamp, side, from, to, inset = 0) {
  return repeat(STEPS + 1, (i) => {
    const y = lamp.top + (lamp.bottom - lamp.top) * (from + ((to - from) * i) / STEPS);
    return `${(lamp.x + side * (glassAt(lamp, y) - inset)).toFixed(2)} ${y.toFixed(2)}`;
  }).join("L");
}

const glassOf = (lamp) => `M${sideOf(lamp, 1, 0, 1)}L${sideOf(lamp, -1, 1, 0)}Z`;

/** Everything but the glass, which winds the other way and so makes a hole. */
export function aroundGlass({ width, height }, lamp) {
  return path(`M-20-20V${height + 20}H${width + 20}V-20Z${glassOf(lamp)}`);
}

export function glassEdge(lamp) {
  return line(glassOf(lamp), linear(["#B9B4FF", "#FFD9E8"]), 8, { opacity: 0.75 });
}

/** Two boxes that cover the glass. The wax costs by area, and the neck needs less than the belly. */
function liquidBoxes(lamp) {
  const shoulder = Math.round(lamp.top + (lamp.bottom - lamp.top) * 0.24);
  const box = (half, from, to) => outline(rect(lamp.x - half, from, half * 2, to - from));
  return [
    box(Math.ceil(glassAt(lamp, shoulder)), lamp.top, shoulder + 2),
    box(lamp.belly, shoulder, lamp.bottom),
  ];
}

function reflection(lamp, side, from, to, width) {
  const light = linear(["#FFFFFF10", [0.3, "#FFFFFF70"], "#FFFFFF08"]);
  return line(`M${sideOf(lamp, side, from, to, 17)}`, light, width);
}

function cap({ x, top, neck }) {
  const rise = top * 0.72;
  return group(
    { x, y: top },
    path(
      `M${-neck} 0C${-neck * 0.8} ${-rise * 1.33} ${neck * 0.8} ${-rise * 1.33} ${neck} 0Z`,
      ENAMEL,
    ),
    rect(-neck - 8, -6, neck * 2 + 16, 13, RIM, { radius: 6.5 }),
  );
}

function stand({ x, bottom, foot, standY }) {
  const drop = standY - bottom;
  const [waist, toe] = [foot - drop * 0.36, foot + drop * 0.12];
  const lights = repeat(5, (i) =>
    group(
      {
        x: (i - 2) * foot * 0.34,
        y: drop * (0.58 - Math.abs(i - 2) * 0.02),
        scale: 0.55 + drop / 220,
      },
      circle(0, 0, 22, glow("#FFF6C9", 0.1)),
      i % 2 === 0
        ? [star(15, "#FFC94D"), star(12, "#FFFDF0")]
        : [circle(0, 0, 6.5, "#FFC94D"), circle(0, 0, 4.6, "#FFFDF0")],
    ),
  );
  return group(
    { x, y: bottom },
    soft(
      `M${-foot} 0H${foot}Q${waist} ${drop * 0.4} ${toe} ${drop - 10}Q0 ${drop + 10} ${-toe} ${drop - 10}Q${-waist} ${drop * 0.4} ${-foot} 0Z`,
      ENAMEL,
      6,
    ),
    rect(8 - foot, 6, foot * 2 - 16, 12, linear(["#0C3F6666", "#0C3F6600"])),
    lights,
    rect(-foot - 10, -7, foot * 2 + 20, 15, RIM, { radius: 7.5 }),
  );
}

function face() {
  return part(
    features(
      cheeks(28, 11, 10),
      joint({ hide: "asleep" }, eyes(17, -2, 6.4)),
      joint({ show: "asleep" }, mirrored(line("M10-1Q17 7 24-1", INK, 3))),
      joint({ hide: "mouth" }, smile(0, 12, 14)),
      openMouth(0, 10, 16),
    ),
  );
}

function bubble() {
  const film = radial([[0.55, "#FFFFFF10"], "#FFFFFFB0"]);
  return part(circle(0, 0, 12, film), ellipse(-4, -5, 3.4, 2.4, "#FFFFFF"));
}

export function lampArt(lamp) {
  return {
    liquid: liquidBoxes(lamp),
    fittings: [
      reflection(lamp, -1, 0.1, 0.66, 11),
      reflection(lamp, 1, 0.5, 0.84, 5),
      cap(lamp),
      stand(lamp),
    ],
    face: face(),
    glitter: [
      bubble(),
      star(13, "#FFF3B0"),
      group({ scale: 0.7 }, heart("#FFD6E6")),
      sparkle(14, "#FFFFFF"),
    ],
  };
}
