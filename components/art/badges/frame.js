// The medal around a picture: a shape and an enamel for each family, and ornaments earned by rank.
import { heart, sparkle } from "../../../scenes/art/scenery.js";
import {
  circle,
  group,
  line,
  linear,
  mirrored,
  part,
  path,
  repeat,
  soft,
  volume,
} from "../../../scenes/kit/shapes.js";
import { at, scatter, tilted, wheel, WHITE, YELLOW } from "./motifs.js";

const FIRST_RANK_WITH = {
  studs: 1,
  scallops: 2,
  gold: 3,
  ribbons: 4,
  laurels: 5,
  gem: 6,
  jewels: 7,
  sparkles: 8,
  crown: 9,
};
export const TOP_RANK = FIRST_RANK_WITH.crown;

const WINDOW = 70;
const RIM = 84;
const SILVER = { light: "#F4F8FF", middle: "#C0CEEA", dark: "#93A5CC", edge: "#7587B3" };
const GOLD = { light: "#FFF4BF", middle: "#FFD05A", dark: "#EBA226", edge: "#BF7817" };

/** Gives the path data of a round-cornered polygon for any radius. */
const polygon = (sides, firstCorner, stretch) => (radius) => {
  const corner = (index) => {
    const angle = ((index + firstCorner) * Math.PI * 2) / sides;
    return [Math.sin(angle), -Math.cos(angle)].map((unit) => unit * radius * stretch);
  };
  const near = (from, to) =>
    corner(from).map((value, axis) => (value * 0.76 + corner(to)[axis] * 0.24).toFixed(2));
  const bends = repeat(sides, (i) => `${near(i, i - 1)}Q${near(i, i)} ${near(i, i + 1)}`);
  return `M${bends.join("L")}Z`;
};

const scalable = (dataAt100) => (radius) =>
  dataAt100.replace(/\d+/g, (value) => String((value * radius) / 100));

const scallop = (reach, radius, { light, dark }) =>
  circle(0, -reach, radius, linear([light, [0.6, dark]]));

const ray = (reach, { light, dark }) => soft(`M-13-76L0-${reach}L13-76Z`, linear([light, dark]), 6);

export const FRAMES = {
  flower: {
    shape: scalable("M0-100C55-100 100-55 100 0S55 100 0 100-100 55-100 0-55-100 0-100Z"),
    enamel: { light: "#7BDDA0", dark: "#1F9462" },
    ribbon: { light: "#FF9DB8", dark: "#E04C7C" },
    jewels: [
      [43, -64],
      [64, -43],
    ],
    scallops: (enamel) => wheel(18, scallop(80, 15, enamel)),
  },
  sun: {
    shape: polygon(8, 0.5, 1.065),
    enamel: { light: "#FFA873", dark: "#EE5557" },
    ribbon: { light: "#6FE0DA", dark: "#1A9BAE" },
    jewels: [
      [43, -64],
      [64, -43],
    ],
    scallops: (enamel) => wheel(16, ray(96, enamel)),
  },
  hexagon: {
    shape: polygon(6, 0, 1.115),
    enamel: { light: "#86B4FF", dark: "#3562D6" },
    ribbon: { light: "#FF9599", dark: "#DE425C" },
    jewels: [
      [39, -63],
      [65, -48],
    ],
    scallops: (enamel) =>
      wheel(6, mirrored(tilted(20, scallop(78, 14, enamel))), scallop(84, 14, enamel)),
  },
  shield: {
    shape: scalable(
      "M-10 107C-52 92-97 58-97 4V-66Q-97-81-84-86C-60-96-26-102 0-102S60-96 84-86Q97-81 97-66V4C97 58 52 92 10 107Q0 110-10 107Z",
    ),
    enamel: { light: "#B99AFF", dark: "#7048D4" },
    ribbon: { light: "#C4A8FF", dark: "#7A52DC" },
    jewels: [
      [44, -73],
      [71, -62],
    ],
    scallops: (enamel) =>
      mirrored(
        scatter(
          scallop(0, 13, enamel),
          [12, -82],
          [35, -79, 1, 12],
          [57, -73, 1, 22],
          [76, -60, 1, 60],
          [78, -36, 1, 90],
          [78, -13, 1, 90],
          [78, 10, 1, 95],
          [72, 33, 1, 115],
          [59, 53, 1, 130],
        ),
      ),
  },
};

function rim({ shape, enamel }, { light, middle, dark, edge }) {
  return [
    at(0, 2.5, 1, path(shape(RIM), edge)),
    path(shape(RIM), linear([middle, light, middle, dark, middle], [0, 0], [1, 1]), {
      stroke: dark,
      strokeWidth: 0.8,
    }),
    path(shape(RIM - 4), linear([enamel.light, enamel.dark], [0.2, -0.2], [0.7, 0.9])),
    path(shape(WINDOW + 3), linear([dark, middle, light], [0.2, 0], [0.8, 1])),
  ];
}

function ribbonTails({ light, dark }) {
  const tail = [
    soft("M-16 60H16V112L0 103-16 112Z", linear([[0.4, dark], light]), 3),
    line("M-11 70V107M11 70V107", "#FFFFFFB3", 1.8),
  ];
  return mirrored(group({ x: 4, rotate: -33 }, tail));
}

function bow({ light, dark }) {
  return mirrored(
    path("M0 0C10-14 28-18 29-4 31 14 14 14 0 0Z", volume(light, dark)),
    path("M0 0Q14-7 20-3 14 3 0 0Z", dark),
  );
}

const knot = ({ light, dark }) => [
  circle(0, 0, 10, dark),
  at(0, 0, 0.36, heart(linear([WHITE, light]))),
];

function laurels(pairs) {
  const leaf = part(
    path("M0 0C-8-5-7-15 0-21C7-15 8-5 0 0Z", linear([GOLD.light, GOLD.middle]), {
      stroke: GOLD.edge,
      strokeWidth: 0.6,
    }),
    path("M0 0V-21C7-15 8-5 0 0Z", GOLD.dark, { opacity: 0.7 }),
  );
  const sprig = scatter(leaf, [0, 91, 1, 52], [0, 91, 0.9, 108]);
  const reach = (index) => 18 + (pairs - 1 - index) * 10.5;
  return mirrored(repeat(pairs, (index) => tilted(-reach(index), sprig)));
}

/** About 24 wide, in its setting. */
function gem({ light, dark }) {
  const facets = [WHITE, light, dark, dark, light, light];
  return part(
    circle(0, 0.8, 12.5, GOLD.edge),
    circle(0, 0, 12, linear([GOLD.light, GOLD.dark])),
    circle(0, 0, 9.8, dark),
    facets.map((tint, index) => tilted(index * 60 - 30, path("M0 0L-4.7-8.1H4.7Z", tint))),
    path("M0-5L4.3-2.5V2.5L0 5-4.3 2.5V-2.5Z", linear([dark, light]), {
      stroke: "#FFFFFF99",
      strokeWidth: 0.6,
    }),
  );
}

function crown(stone) {
  return [
    soft("M-18 10L-23-9-10-1 0-14 10-1 23-9 18 10Z", GOLD.edge, 5),
    soft(
      "M-18 9L-23-9-10-1 0-14 10-1 23-9 18 9Z",
      linear([GOLD.light, GOLD.middle, GOLD.dark]),
      3.4,
    ),
    scatter(
      circle(0, 0, 4, YELLOW, { stroke: GOLD.edge, strokeWidth: 0.7 }),
      [-23, -11],
      [0, -16],
      [23, -11],
    ),
    at(0, 2, 0.55, gem(stone)),
  ];
}

/**
 * Sets a picture in a frame. Its `inside` is cut to the window, and its `raised` may overlap the
 * rim. A medal with fewer ornaments is enlarged, so that all fill a grid about equally.
 */
export function medal(frame, rank, { inside, raised }) {
  const has = (ornament) => rank >= FIRST_RANK_WITH[ornament];
  const { shape, enamel, ribbon } = frame;
  const plainScale = has("scallops") ? 0.98 : 1.04;
  return part(
    group(
      { scale: has("ribbons") ? 0.93 : plainScale },
      has("ribbons") && ribbonTails(ribbon),
      has("scallops") && frame.scallops(enamel),
      rim(frame, has("gold") ? GOLD : SILVER),
      has("studs") && line(shape(WINDOW + 6.5), "#FFFFFFCC", 2.6, { dash: [0.1, 9.9] }),
      group(
        { clip: path(shape(WINDOW)) },
        inside,
        at(0, 1.5, 1, line(shape(WINDOW + 1), "#12284F26", 4)),
      ),
      has("laurels") && laurels(rank),
      has("jewels") && mirrored(scatter(at(0, 0, 0.58, gem(ribbon)), ...frame.jewels)),
      raised,
      has("ribbons") && at(0, 84, 1, bow(ribbon), has("gem") ? gem(ribbon) : knot(ribbon)),
      has("crown") && at(0, -86, 1, crown(ribbon)),
      has("sparkles") &&
        scatter(
          sparkle(11, "#FFC93C"),
          [-89, -85, 1.1],
          [-66, -98, 0.6],
          [89, -84, 0.9],
          [100, -60, 0.55],
          [-92, 72, 0.6],
          [93, 72, 0.7],
        ),
    ),
  );
}
