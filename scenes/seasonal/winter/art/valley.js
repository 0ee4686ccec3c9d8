import { cloud, sparkle } from "../../../art/scenery.js";
import {
  around,
  circle,
  ellipse,
  glow,
  group,
  line,
  linear,
  marked,
  mirrored,
  part,
  path,
  rect,
  repeat,
  soft,
} from "../../../kit/shapes.js";
import { banks, halo, hills, scatter, skyDownTo } from "../../sketching.js";
import { LAMPLIGHT } from "./palette.js";

const WALLS = ["#E0586A", "#4FA6B4", "#F2A04E", "#8E6CCB"];

function fir(colour) {
  return [
    soft("M0-50L11-30H6L17-14H10L21 0H-21L-10-14H-17L-6-30H-11Z", colour, 3),
    soft("M0-50L8-35Q3-32 0-36Q-3-32-8-35Z", "#FFF4F2", 3),
  ];
}

function cottage(wall) {
  return [
    rect(10, -56, 9, 20, "#9A5468"),
    line("M10-56h9", "#FFFFFF", 5),
    path("M-25 2V-28L0-50L25-28V2Z", wall),
    line("M-29-26L0-51L29-26", "#FFFAF8", 9),
    halo(0, -16, 30, LAMPLIGHT, 0.45),
    mirrored(rect(9, -21, 10, 11, LAMPLIGHT, { radius: 2.5 })),
    circle(0, -32, 4, LAMPLIGHT),
    path("M-5 2V-11a5 5 0 0 1 10 0V2Z", "#6A3A52"),
    ellipse(0, 3, 32, 4.5, "#FFEDE6"),
  ];
}

function mountain(x, y, scale) {
  const peak = path(
    "M-130 0Q-60-50-14-112Q0-128 14-112Q60-50 130 0Z",
    linear(["#B56CB4", "#F5A2A8"]),
  );
  const cap = path(
    "M-60-66Q-40-56-28-74Q-14-54 2-72Q18-56 30-74Q44-58 60-68L0-140Z",
    linear(["#FFF6EC", "#FFD2D2"]),
  );
  return group({ x, y, scale }, marked(peak, cap, path("M2-124Q22-60 4 0H130V-124Z", "#7A4AA01C")));
}

function sky({ width }, { horizon, sun }) {
  const dusk = ["#6B4BB0", [0.32, "#C765AE"], [0.6, "#FF8F96"], [0.86, "#FFCB85"]];
  const clouds = repeat(Math.round(width / 170), (index) =>
    group(
      {
        x: 50 + index * 230,
        y: horizon.y * (index % 2 ? 0.24 : 0.44),
        scaleX: 1.05,
        scaleY: 0.62,
        opacity: 0.85,
      },
      cloud("#F79CC8", "#FFD2B8"),
    ),
  );
  return skyDownTo(
    width,
    horizon.y + 30,
    dusk,
    scatter(16, [0, 4, width, horizon.y * 0.36], (_, size) => sparkle(2 + size * 3.5, "#FFF0D8C0")),
    group(sun, halo(0, 0, 120, "#FFEFA8", 0.9), circle(0, 0, 44, linear(["#FFFBDC", "#FFE28A"]))),
    clouds,
  );
}

function village({ width }, { horizon }) {
  const { y, scale } = horizon;
  const plots = Math.ceil(width / (78 * scale));
  return part(
    repeat(Math.ceil(width / 200) + 1, (index) =>
      mountain(index * 200 - 14, y, scale * (index % 2 ? 0.8 : 1.05)),
    ),
    hills(
      { width, y: y - 18 * scale, bottom: y + 40, rise: 9, length: 330 },
      linear(["#FFEDE6", "#F3BDCB"]),
    ),
    repeat(plots, (index) => {
      const x = ((index + 0.4) * width) / plots;
      const size = scale * (0.72 + ((index * 7) % 3) * 0.1);
      return group(
        { x, y: y - (index % 2) * 7, scale: size },
        group({ x: 44, y: -6, scale: 0.9 }, fir("#6AA5AC")),
        cottage(WALLS[index % WALLS.length]),
      );
    }),
  );
}

function pond() {
  return [
    ellipse(0, 2, 150, 52, linear(["#F3E2F4", "#FFFFFF"])),
    marked(
      ellipse(0, 0, 139, 44, linear(["#6FB8EC", "#B4ECF8"])),
      ellipse(20, -10, 90, 26, glow("#FFD9DA"), { opacity: 0.7 }),
      ellipse(0, 4, 84, 20, null, { stroke: "#FFFFFF90", strokeWidth: 1.6, dash: [90, 26] }),
      line("M-108 8l24-22M-94 12l14-13M92 18l22-20", "#FFFFFF90", 3.5),
    ),
  ];
}

// The snow lies in blue shade, so that the snowman stands out from it.
function snowfield({ width, height }, sites) {
  const top = sites.horizon.y + 16;
  const depth = height - top;
  return part(
    banks(
      { width, height },
      top,
      [0.1, ["#FFE4DE", [0.4, "#DDB4E0"]]],
      [0.55, ["#EFCFEA", [0.55, "#B9A2E2"]]],
      [0.05, ["#CDBAEE", "#9C92DE"]],
    ),
    scatter(30, [0, top + 14, width, depth - 14], (index, size) =>
      index % 3 ? sparkle(2 + size * 3, "#FFFFFFB0") : line("M-13 0Q0-7 13 0", "#FFFFFF60", 3),
    ),
    group(sites.pond, pond()),
  );
}

function snowflake() {
  const spoke = line("M0 0V-11M-3.4-9L0-6L3.4-9", "#FFFFFF", 1.8);
  return part(around(6, () => spoke));
}

export function valleyArt(size, sites) {
  return {
    sky: sky(size, sites),
    village: village(size, sites),
    snowfield: snowfield(size, sites),
    flakes: [
      snowflake(),
      circle(0, 0, 5, glow("#FFFFFF", 0.6)),
      circle(0, 0, 3.6, glow("#FFFFFF", 0.6)),
    ],
  };
}
