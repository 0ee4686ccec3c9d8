// Picture frames that are animals, each hugging an opening centred on the origin.
import { beak, whiskerLips } from "../../art/anatomy.js";
import { crowdAnimal } from "../../art/crowd.js";
import { cheeks, eyes, INK, openMouth, smile } from "../../art/face.js";
import { cloud, heart } from "../../art/scenery.js";
import {
  circle,
  ellipse,
  glow,
  group,
  joint,
  line,
  linear,
  mirrored,
  part,
  rect,
  repeat,
  soft,
  volume,
} from "../../kit/shapes.js";
import { BORDER, BROW, CORNER } from "./layout.js";

const MOUNT = 5;
const PINK = "#FFC2CF";

const nose = (colour) => [
  openMouth(0, 35, 11),
  whiskerLips(0, 27, 0.85),
  soft("M-5 22H5L0 27Z", colour, 4),
];

// Ears stand on the origin, and faces hang from the middle of the frame's top edge.
const ANIMALS = [
  {
    coat: ["#FFB865", "#F5822F"],
    ear: (coat) => [soft("M-24 10L8-24L24 16Z", coat, 10), soft("M-9 2L6-14L13 4Z", PINK, 5)],
    face: [
      line("M-10 3v8M0 3v11M10 3v8", "#D9661F", 4),
      nose("#E8607C"),
      mirrored(line("M62 27l20-4M62 34l20 3", "#FFF4E4", 2.2)),
    ],
  },
  {
    coat: ["#B4EC6E", "#58BC4C"],
    face: [
      mirrored(
        circle(40, 0, 26, "#ABE76A"),
        circle(40, -1, 17, "#FFFFFF"),
        circle(6, 17, 1.8, "#3C8C3F"),
      ),
      openMouth(0, 30, 16),
      line("M-28 25Q0 40 28 25", INK, 3.4),
    ],
    gaze: eyes(40, -1, 10),
  },
  {
    coat: ["#FFBCCD", "#F7789F"],
    ear: (coat) => [
      soft("M-20 8Q-12-22 24-20Q28 0 18 16Z", coat, 8),
      soft("M-6 2Q0-11 16-11Q17-3 13 4Z", "#EE6690", 3),
    ],
    face: [
      ellipse(0, 29, 20, 14, volume("#FF9DB8", "#EE6690")),
      mirrored(ellipse(7, 29, 3, 5, "#B63F68")),
    ],
  },
  {
    coat: ["#FFEB85", "#FFBE2E"],
    face: [
      [-32, 0, 32].map((rotate) => group({ y: 6, rotate }, ellipse(0, -17, 7, 16, "#FFE272"))),
      beak(0, 23, 1),
    ],
  },
  {
    coat: ["#D2BCFF", "#9671EC"],
    ear: (coat) => [circle(12, 4, 32, coat), circle(12, 4, 21, PINK)],
    face: [nose("#E8607C"), mirrored(line("M62 27l20-4M62 34l20 3", "#FFFFFF", 2))],
  },
  {
    coat: ["#FF9488", "#E8485A"],
    ear: () => [line("M-24 6Q-22-12-8-17", INK, 4), circle(-6, -18, 8, volume("#56618F", INK))],
    face: [openMouth(0, 32, 14), smile(0, 29, 22)],
    spots: INK,
  },
];

function trimmings(width, height, colour) {
  const down = Math.min(4, Math.round(height / 70));
  const lane = (BORDER + MOUNT) / 2;
  return [
    mirrored(
      repeat(down, (i) => circle(width / 2 + lane, ((i + 0.5) / down - 0.5) * height, 4.5, colour)),
    ),
    [-1, 0, 1].map((i) => group({ x: i * 24, y: height / 2 + lane, scale: 0.34 }, heart(colour))),
  ];
}

/** `picture` is drawn in the opening. `wave` waves a paw. */
export function frame(index, { width, height }, picture) {
  const {
    coat,
    ear,
    face,
    gaze = eyes(34, 23, 8.5),
    spots = "#FFFFFFB3",
  } = ANIMALS[index % ANIMALS.length];
  const fur = volume(...coat);
  const [side, top, foot] = [width / 2 + BORDER, -height / 2 - BROW, height / 2 + BORDER];
  const limb = (x, y, moves, ...shapes) => mirrored(group({ x, y }, joint(moves, shapes)));
  return part(
    ear &&
      limb(
        side - 38,
        top + 2,
        { sway: { rotate: 4, rate: 0.3 }, wave: { rotate: 8, rate: 1 } },
        ear(fur),
      ),
    limb(
      side * 0.55,
      foot - 10,
      { sway: { rotate: 9, rate: 0.4 } },
      ellipse(3, 10, 22, 15, fur),
      line("M-3 18v5M8 18v5", "#1B2B5240", 2),
    ),
    limb(
      side - 10,
      -height / 2 + 14,
      { wave: { rotate: -70 }, sway: { rotate: 8, rate: 0.5 } },
      ellipse(9, 14, 12, 22, fur, { rotate: -24 }),
    ),
    rect(-side, top + 5, side * 2, foot - top, "#12284F38", { radius: 38 }),
    rect(-side, top, side * 2, foot - top, linear(coat, [0.3, 0], [0.7, 1]), { radius: 36 }),
    rect(
      -width / 2 - MOUNT,
      -height / 2 - MOUNT,
      width + MOUNT * 2,
      height + MOUNT * 2,
      "#FFFBF2",
      { radius: CORNER + MOUNT },
    ),
    trimmings(width, height, spots),
    picture?.behind,
    group({ y: top }, cheeks(55, 35, 13)),
    group({ y: top }, face, gaze),
    picture?.sitter,
  );
}

const SITTERS = [
  ["panda", "#6FC0FA", "#9BDD7C"],
  ["fox", "#B4E2FF", "#FFD98A"],
  ["koala", "#B5F0DF", "#6FD0A8"],
  ["elephant", "#FFD3DF", "#9BDD9C"],
  ["lion", "#8FD8F5", "#B5E07E"],
  ["rabbit", "#B9B4FA", "#8FDCC0"],
];

/** A drawn picture for `frame`, for a family that has added no photos. */
export function portrait(index, { width, height }) {
  const [kind, sky, hill] = SITTERS[index % SITTERS.length];
  const card = rect(-width / 2, -height / 2, width, height, sky, { radius: CORNER });
  const scale = Math.min(width / 122, height / (kind === "rabbit" ? 142 : 120));
  return {
    behind: [
      card,
      circle(0, 0, Math.min(width, height) / 2, glow("#FFFFFF"), { opacity: 0.5 }),
      group({ x: -width * 0.3, y: -height * 0.37, scale: 0.6 }, cloud()),
      group({ x: width * 0.34, y: -height * 0.3, scale: 0.45 }, cloud()),
      group(
        { clip: card },
        soft(
          `M${-width / 2} ${height * 0.3}Q0 ${height * 0.14} ${width / 2} ${height * 0.32}V${height / 2}H${-width / 2}Z`,
          hill,
          2,
        ),
      ),
    ],
    sitter: group({ y: height / 2, scale }, crowdAnimal(kind)),
  };
}
