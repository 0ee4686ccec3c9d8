// What there is to count, each about 46 across and centred on the origin.
import { cheek, cheeks, INK, smile } from "../../../art/face.js";
import { flower, heart, star } from "../../../art/scenery.js";
import {
  circle,
  ellipse,
  group,
  line,
  marked,
  mirrored,
  part,
  path,
  radial,
  soft,
  volume,
} from "../../../kit/shapes.js";
import { PAINTS } from "./toys.js";

const [RED, YELLOW, GREEN, PINK, ORANGE, LILAC] = PAINTS.map(([light, body]) =>
  radial([light, [0.6, body]], [0.36, 0.26], 0.85),
);

const dot = (x, y) => [ellipse(x, y, 2.3, 2.7, INK), circle(x + 0.7, y - 1, 0.9, "#FFFFFF")];
const tinyFace = (y) => [dot(-6, y), dot(6, y), cheeks(11, y + 4, 4), smile(0, y + 4, 7)];

const teddy = () => [
  mirrored(circle(15, -15, 8, "#DC9E58"), circle(15, -15, 4, "#FFD0B8")),
  ellipse(0, 1, 22, 20, volume("#F5C484", "#D08C46")),
  ellipse(0, 8, 9, 7.5, "#FFF0D8"),
  ellipse(0, 4.6, 3, 2.2, INK),
  [dot(-9, -2), dot(9, -2), cheeks(15, 6, 5), smile(0, 9, 7)],
];

const duck = () => [
  path("M-24-2Q-12 6 0 0H18C24 16 12 22-2 22S-24 14-24-2Z", YELLOW),
  ellipse(21, -7, 7, 3.8, "#FF8A34"),
  circle(7, -10, 13, YELLOW),
  path("M-13 8Q-3 5 5 9Q-2 20-13 8Z", "#F5AE2A"),
  dot(11, -12),
  cheek(6, -5, 4),
];

const apple = () => [
  line("M0-12q0-7-3-10", "#8A5A44", 3),
  path("M1-16Q6-28 17-22Q12-12 1-16Z", GREEN),
  path("M0-12C26-24 28 20 6 22Q0 20-6 22C-28 20-26-24 0-12Z", RED),
  tinyFace(2),
];

const fish = () => [
  soft("M-10 0L-23-10Q-19 0-23 10Z", "#FFD45E", 4),
  ellipse(2, -14, 8, 5, "#FFD45E"),
  marked(ellipse(5, 0, 19, 15, ORANGE), line("M-1-15Q-6 0-1 15", "#FFFFFF", 5)),
  dot(13, -3),
  smile(15, 4, 6),
];

const twinkle = () => [star(25, YELLOW), tinyFace(-1)];

const butterfly = () => [
  mirrored(
    circle(11, 11, 9.5, LILAC),
    ellipse(13, -7, 11, 13, PINK, { rotate: 30 }),
    circle(14, -8, 4.4, "#FFFFFF"),
    line("M1-12q1-8 5-10", "#FFF6E8", 1.6),
  ),
  line("M0-9V14", "#5A3E78", 6.5),
];

const ladybird = () => [
  circle(0, -12, 11, "#3A3058"),
  mirrored(circle(4.6, -16, 3, "#FFFFFF"), circle(4.6, -16, 1.5, INK)),
  ellipse(0, 5, 20, 18, RED),
  line("M0-12V22", "#3A3058", 1.6),
  mirrored(circle(10, -1, 3.8, "#3A3058"), circle(9, 12, 3.2, "#3A3058")),
];

const daisy = () => [
  group({ scale: 1.9 }, flower("#FFFFFF")),
  circle(0, 0, 12, YELLOW),
  group({ scale: 0.8 }, tinyFace(-2)),
];

const strawberry = () => [
  path("M0-15C34-20 16 22 0 23C-16 22-34-20 0-15Z", RED),
  soft("M0-22L4-17L13-18L8-12L0-10L-8-12L-13-18L-4-17Z", GREEN, 3),
  mirrored(
    circle(14, -6, 1.1, "#FFF0A0"),
    circle(7, 13, 1.1, "#FFF0A0"),
    circle(0, 18, 1.1, "#FFF0A0"),
  ),
  tinyFace(0),
];

const sweetheart = () => [group({ scale: 1.25 }, heart(PINK)), tinyFace(-2)];

/** One kind of thing for each number from 1 to 10. */
export function thingArt() {
  const kinds = [
    teddy,
    duck,
    apple,
    fish,
    twinkle,
    butterfly,
    ladybird,
    daisy,
    strawberry,
    sweetheart,
  ];
  return kinds.map((kind) => part(kind()));
}
