import { sheen } from "../../../art/anatomy.js";
import { star } from "../../../art/scenery.js";
import {
  circle,
  glow,
  group,
  joint,
  line,
  linear,
  marked,
  part,
  path,
  radial,
  volume,
} from "../../../kit/shapes.js";
import { friendlyFace, frozen, halo } from "../../sketching.js";

/** A ball of radius 60 with `markings`, a lit side and a shaded side. */
function globe(light, dark, ...markings) {
  return marked(
    circle(0, 0, 60, volume(light, dark)),
    markings,
    circle(0, 0, 61, radial([[0.62, "#3A1E7800"], "#3A1E7870"], [0.38, 0.32], 0.74)),
    sheen(-26, -38, 22, -34),
  );
}

const band = (y, colour, width) =>
  line(`M-64 ${y}Q-30 ${y + 10} 0 ${y + 6}T64 ${y}`, colour, width);

function crater([x, y, radius], colour) {
  return [circle(x + 1, y + 1.2, radius, "#FFFFFF50"), circle(x, y, radius, colour)];
}

function ringedGiant() {
  const halfRing = (sweep) =>
    joint(
      { sway: { rotate: 3, rate: 0.1 }, hula: { rotate: 11, rate: 0.45 } },
      group(
        { y: 14 },
        [
          [106, 30, "#8FE6F0", 7],
          [95, 25, "#FFF0C8", 7],
          [84, 20, "#F58CC4", 7],
        ].map(([rx, ry, colour, width]) =>
          line(`M${-rx} 0A${rx} ${ry} 0 0 ${sweep} ${rx} 0`, colour, width),
        ),
      ),
    );
  return part(
    halfRing(1),
    globe(
      "#FFDA84",
      "#F59A4A",
      band(-48, "#F7935A", 10),
      band(-33, "#FFEDB8", 6),
      band(44, "#EE7C5C", 12),
    ),
    friendlyFace(0, -3, 0.92, "#5A2E3A"),
    halfRing(0),
  );
}

function earth() {
  const land = [
    "M-62-30C-44-60-14-60-12-46S-30-34-32-22-50-4-62-2Z",
    "M14-60C40-62 66-30 62-4C50 2 42-10 42-20S14-26 20-38 6-50 14-60Z",
    "M-40 34C-28 24-18 38-4 38S22 28 30 40 10 66-10 62-48 46-40 34Z",
    "M48 22q12-6 12 4t-12 12-0-16Z",
  ];
  return part(
    circle(0, 0, 72, glow("#7CD8FF", 0.8), { opacity: 0.5 }),
    globe(
      "#7CD4FF",
      "#2F8CEC",
      land.map((data) => path(data, "#6EDC86")),
      line("M-6-42h22M4-49h16M-54 24h16M26 46h16", "#FFFFFFD8", 6),
    ),
    friendlyFace(0, 0, 1),
  );
}

function redPlanet() {
  const craters = [
    [-30, -36, 9],
    [24, -42, 6],
    [44, 28, 7],
    [-20, 44, 8],
    [14, 48, 4],
  ];
  return part(
    globe(
      "#FF9A86",
      "#EC506E",
      craters.map((spot) => crater(spot, "#E2566A")),
    ),
    friendlyFace(0, 0, 1.05, "#5A1E3E"),
  );
}

function littleMoon() {
  return part(
    globe("#FFFFFF", "#C8C8EE", crater([20, -40, 10], "#C8C4EA"), crater([-22, 42, 9], "#BAB6E2")),
    frozen(friendlyFace(0, 0, 1.2)),
  );
}

function comet() {
  const streak = (y, length, half, colour) =>
    path(
      `M0 ${y - half}Q${-length / 2} ${y * 1.6 - half} ${-length} ${y * 1.8}Q${-length / 2} ${y * 1.6 + half} 0 ${y + half}Z`,
      linear([`${colour}00`, [0.7, colour]], [0, 0], [1, 0]),
    );
  return part(
    joint(
      { sway: { scaleX: 0.08, rate: 0.5 } },
      streak(-11, 130, 8, "#FF9AD0"),
      streak(11, 130, 8, "#7CE4FF"),
      streak(0, 170, 9, "#FFF0A8"),
    ),
    halo(0, 0, 48, "#FFE9A0", 0.6),
    star(31, volume("#FFF4A8", "#FFBE3C")),
    frozen(friendlyFace(0, -1, 0.38, "#7A4222")),
  );
}

export function planetArt() {
  return {
    giant: ringedGiant(),
    earth: earth(),
    red: redPlanet(),
    moon: littleMoon(),
    comet: comet(),
  };
}
