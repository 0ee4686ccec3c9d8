import { sparkle, star } from "../../../art/scenery.js";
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
  radial,
  rect,
} from "../../../kit/shapes.js";
import { halo, OVERHANG, scatter, skyDownTo } from "../../sketching.js";

// Each is [x, y, size] as shares of the screen, and a colour.
const NEBULA = [
  [0.12, 0.72, 0.62, "#1FA8C4"],
  [0.5, 0.48, 0.7, "#6A3CD8"],
  [0.92, 0.26, 0.56, "#E04CA8"],
];
const DUST = "#A596E2";

function billow(colour) {
  const data =
    "M-96 20a34 34 0 0 1 10-58a44 44 0 0 1 72-22a38 38 0 0 1 66 8a36 36 0 0 1 40 54a36 36 0 0 1-50 42a46 46 0 0 1-76 6a38 38 0 0 1-62-30Z";
  return path(data, radial([`${colour}50`, `${colour}14`], [0.5, 0.5], 0.6));
}

function deepSky({ width, height }, { ground }) {
  const bottom = ground.y + 64;
  const reach = Math.sqrt(width * height) / 150;
  return skyDownTo(
    width,
    bottom,
    ["#0C1040", "#1A1860", "#182A72"],
    NEBULA.map(([x, y, size, colour], index) =>
      group(
        { x: x * width, y: y * height, scale: size * reach, rotate: index * 14 - 44 },
        ellipse(0, 0, 130, 60, glow(colour, 0), { opacity: 0.4 }),
        billow(colour),
        group({ scale: 0.62, rotate: 170 }, billow(colour)),
      ),
    ),
    scatter(96, [0, 0, width, bottom], (index, size) =>
      circle(0, 0, 0.6 + size * size * 1.5, ["#FFFFFFD0", "#A8DCFFC0", "#FFD8F0B0"][index % 3]),
    ),
  );
}

function pit() {
  return [
    ellipse(0, 1, 46, 15, linear(["#E6DEFF", "#BCAEF0"])),
    ellipse(0, 0, 36, 9.5, linear(["#44388C", "#7464C0"])),
  ];
}

function moonscape({ width, height }, sites) {
  const { y } = sites.ground;
  const [left, right, bottom] = [-OVERHANG, width + OVERHANG, height + OVERHANG];
  const crest = `M${left} ${y + 46}Q${width / 2} ${y - 46} ${right} ${y + 46}`;
  return part(
    line(crest, "#B8A8FF28", 20),
    line(crest, "#D8CCFF50", 8),
    marked(
      path(
        `${crest}V${bottom}H${left}Z`,
        linear(["#DCD2FF", [0.4, DUST], [0.85, DUST], "#8C7CD4"]),
      ),
      scatter(Math.round(width / 34), [0, y + 10, width, height - y - 10], (_, size) =>
        group({ scale: 0.14 + size * 0.26, opacity: 0.5 }, pit()),
      ),
    ),
    group(sites.leftCrater, pit()),
    group(sites.rightCrater, pit()),
  );
}

export function cosmosArt(size, sites) {
  return {
    sky: deepSky(size, sites),
    ground: moonscape(size, sites),
    craterLip: path(
      "M-46 1H-36A36 9 0 0 0 36 1H46Q48 16 60 24Q0 42-60 24Q-48 16-46 1Z",
      linear(["#D4C8FA", [0.6, "#B0A2EA"], `${DUST}00`]),
    ),
    twinkles: [sparkle(10, "#FFFFFF"), star(8, "#FFE27A"), sparkle(9, "#9CE8FF")],
    pinpoint: part(halo(0, 0, 16, "#FFC8F0", 0.7), star(6.5, "#FFFFFF")),
    join: rect(0, -1, 1, 2, "#F5A8E0"),
    puffs: [star(9, "#FFE27A"), circle(0, 0, 11, glow("#FFD8F0", 0.6)), sparkle(9, "#FFFFFF")],
  };
}
