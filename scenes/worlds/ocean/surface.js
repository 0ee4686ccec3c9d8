// Everything from the waterline up.
import { cloud } from "../../art/scenery.js";
import {
  circle,
  ellipse,
  glow,
  group,
  line,
  linear,
  marked,
  part,
  path,
  rect,
  repeat,
  soft,
  volume,
} from "../../kit/shapes.js";
import { billow, scatter, swells } from "../outlines.js";
import { BLEED, WAVELENGTH } from "./layout.js";

const CORAL = "#F2565F";
const RAINBOW = ["#FF7F96", "#FFB66B", "#FFF08F", "#8FE6B4", "#8FB8FA"];

function palm() {
  const frond = path("M0 0C10-20 36-20 48 2C32-6 16-6 0 0Z", linear(["#5FD08A", "#23976E"]));
  const side = (scaleX) =>
    group(
      { scaleX },
      [-42, -6, 30].map((rotate) => group({ rotate }, frond)),
    );
  return [
    path("M-6 0Q-8-40-22-70L-15-73Q4-42 7 0Z", linear(["#C98E5E", "#9A6248"])),
    group(
      { x: -18, y: -72, rotate: -10 },
      side(1),
      side(-1),
      circle(-4, 5, 5, "#7C4B38"),
      circle(5, 6, 5, "#925A40"),
    ),
  ];
}

function lighthouse() {
  return [
    circle(0, -98, 34, glow("#FFFBD8", 0.2)),
    marked(
      path("M-20 0L-12-86H12L20 0Z", linear(["#FFFFFF", "#EBDDEA"], [0.3, 0], [1, 0])),
      line("M-24-20L24-30M-24-56L24-66", CORAL, 16),
    ),
    rect(-9, -106, 18, 20, "#FFE066"),
    line("M-16-86H16", "#4B4A8C", 5),
    soft("M-13-106Q0-126 13-106Z", CORAL, 4),
    rect(-5, -15, 10, 18, "#4B4A8C", { radius: 5 }),
  ];
}

function island() {
  return [
    ellipse(0, 3, 104, 6, "#FFFFFF80"),
    group({ x: -38, y: -14 }, palm()),
    path("M-96 2C-66-28 56-34 96 2Q0 9-96 2Z", linear(["#FFF0C4", "#F5C98A"])),
    group({ x: 34, y: -18 }, lighthouse()),
    billow(-4, -21, 17, 7, 7, volume("#7AD895", "#2FA377")),
    billow(62, -15, 13, 6, 6, volume("#7AD895", "#2FA377")),
  ];
}

function boat() {
  return part(
    line("M0-8V-84", "#8A5A48", 3),
    soft("M1-86L17-81L1-76Z", CORAL, 2),
    marked(soft("M-5-76Q-30-48-38-20H-5Z", "#FFFFFF", 2), line("M-40-34H0M-40-54H0", CORAL, 9)),
    soft("M5-68Q30-46 32-20H5Z", linear(["#FFFFFF", "#FFEFD0"]), 2),
    soft("M-40-12H42Q34 4 22 4H-24Q-36 2-40-12Z", linear(["#FF7A72", "#D83E55"]), 3),
    ellipse(0, 6, 44, 3, "#FFFFFFB3"),
  );
}

function sky({ width }, { sea, sun, island: shore }) {
  const horizon = shore.y - 10;
  const span = width + BLEED * 2;
  const frame = rect(-BLEED, -BLEED, span, sea.y + BLEED + 30, "#FFFFFF");
  return group(
    { clip: frame },
    rect(
      -BLEED,
      -BLEED,
      span,
      horizon + BLEED * 2,
      linear(["#B79BEE", [0.42, "#FFA9BE"], [0.8, "#FFD0A0"], "#FFE9B0"]),
    ),
    group(
      { x: sun.x, y: sun.y, scale: sun.scale },
      circle(0, 0, 110, glow("#FFF3C0", 0.2), { opacity: 0.8 }),
      circle(0, 0, 50, linear(["#FFFDE4", "#FFE27A"])),
    ),
    rect(-BLEED, horizon, span, sea.y - horizon + 30, linear(["#7CCFE0", "#2BAFCB"])),
    repeat(4, (index) =>
      line(
        `M${sun.x - 40 + index * 8 + (index % 2) * 8} ${horizon + 4 + index * 7}h${72 - index * 16}`,
        "#FFF3C0CC",
        3,
      ),
    ),
    repeat(9, (index) =>
      line(`M${scatter(index) * width} ${horizon + 8 + scatter(index, 1) * 20}h16`, "#FFFFFF59", 2),
    ),
  );
}

function waves(width, depth, fill, foam) {
  const crest = swells(0, 0, WAVELENGTH, 5, Math.ceil(width / WAVELENGTH) + 1);
  return part(path(`${crest}V${depth}H0Z`, fill), line(crest, foam, 4));
}

export function surfaceArt(size, layout) {
  return {
    sky: sky(size, layout),
    cloud: cloud("#FFFFFF", "#FFD9DC"),
    island: part(island()),
    boat: boat(),
    rainbow: part(
      RAINBOW.map((colour, index) => {
        const radius = 126 - index * 9;
        return line(
          `M${-radius} 0a${radius} ${radius} 0 0 1 ${radius * 2} 0`,
          linear([[0.55, colour], `${colour}00`]),
          9.5,
        );
      }),
    ),
    farWaves: waves(size.width, 34, linear([[0.6, "#A4F2E4"], "#A4F2E400"]), "#D5FFF6"),
    nearWaves: waves(size.width, 22, linear(["#B8FAEEB3", "#8FEBDF00"]), "#FFFFFF"),
    drops: [path("M-9 0Q0-6 4-5A5 5 0 0 1 4 5Q0 6-9 0Z", linear(["#FFFFFF", "#C4F4FF"]))],
  };
}
