import { heart, sparkle } from "../../art/scenery.js";
import { TAU } from "../../kit/motion.js";
import {
  circle,
  ellipse,
  glow,
  group,
  line,
  linear,
  part,
  path,
  radial,
  rect,
  repeat,
  sweep,
  volume,
} from "../../kit/shapes.js";
import { DRAWN_RADII, RING_RADIUS, TINT_COUNT } from "./sizes.js";

const TINTS = ["#7DF3FF", "#FF9BE4", "#FFE98F", "#8FFFCB"];
const VIOLET = "#C3A6FF";
const WHITE = "#FFFFFF";

const tintAt = (index) => TINTS[index % TINT_COUNT];
const rainbow = (first) =>
  sweep([
    tintAt(first),
    tintAt(first + 1),
    tintAt(first + 2),
    tintAt(first + 3),
    VIOLET,
    tintAt(first),
  ]);

/** The turning skin, described at a radius of 100; the clip trims its bitmap. */
function film(radius, tint) {
  const colour = tintAt(tint);
  const rim = 1.6 + 130 / radius;
  const swirl = (rotate, from, to) =>
    group(
      { rotate },
      path(
        "M-90 38A97.7 97.7 0 0 0 90 38C62 72 30 68 0 76S-60 74-90 38Z",
        linear([`${from}00`, `${from}A6`, `${to}A6`, `${to}00`], [0, 0], [1, 0]),
      ),
    );
  return group(
    { scale: radius / 100, clip: rect(-102, -102, 204, 204) },
    circle(0, 0, 99, radial([[0.5, "#2F86E6A6"], "#6FC0FF8C"])),
    circle(0, 0, 99, radial([[0.62, `${colour}00`], [0.86, `${colour}3D`], `${colour}D9`])),
    ellipse(-44, 44, 48, 30, glow("#FF8BE8", 0), { rotate: 45, opacity: 0.4 }),
    ellipse(46, -42, 48, 28, glow("#6BFFE6", 0), { rotate: 48, opacity: 0.34 }),
    swirl(10, TINTS[1], TINTS[2]),
    swirl(130, TINTS[0], VIOLET),
    swirl(245, colour, TINTS[3]),
    circle(0, 0, 100 - rim / 2, null, { stroke: rainbow(tint), strokeWidth: rim }),
  );
}

/** The reflections, which stay towards the light. Apart, they leave out the gap between them. */
function shines(radius) {
  const scale = radius / 94;
  const gleam = path(
    "M-79-27C-76-50-58-71-37-77C-28-78-26-68-33-64C-50-56-62-43-69-25C-72-19-80-20-79-27Z",
    linear([WHITE, "#FFFFFFB3"]),
  );
  return [
    group({ scale }, gleam, circle(-19, -80, 4.6, WHITE)),
    group({ scale }, line("M77 33A84 84 0 0 1 40 74", "#FFFFFF8C", 4.5)),
  ];
}

const wholeBubble = (radius, tint) => [film(radius, tint), shines(radius)];

/** The little bubbles that tumble inside a giant, waiting to be let out. */
function brood() {
  return [35, 22, 31, 19, 27].map((radius, index, all) => {
    const angle = (index / all.length) * TAU;
    return group({ x: Math.cos(angle) * 54, y: Math.sin(angle) * 54 }, wholeBubble(radius, index));
  });
}

function droplet(colour) {
  return part(
    path("M-10 0Q-2-5.5 3-5.5A5.5 5.5 0 0 1 3 5.5Q-2 5.5-10 0Z", colour),
    circle(4, -1.5, 1.7, WHITE),
  );
}

export function bubbleArt() {
  return {
    bubbles: DRAWN_RADII.map((radius) => ({
      films: repeat(TINT_COUNT, (tint) => film(radius, tint)),
      shines: shines(radius),
    })),
    brood: part(brood()),
    ring: part(
      circle(0, 0, RING_RADIUS, radial([[0.7, "#BFF6FF00"], "#BFF6FF4D"])),
      circle(0, 0, RING_RADIUS, null, { stroke: rainbow(0), strokeWidth: 3.4 }),
    ),
    // In the order that the styles in effects.js count them.
    particles: [
      ...TINTS.map(droplet),
      part(
        circle(0, 0, 10, "#BFF1FF40", { stroke: rainbow(0), strokeWidth: 1.8 }),
        circle(-3.4, -3.8, 2.3, WHITE),
      ),
      part(sparkle(11, "#FFF3B8")),
      // A particle points along its flight, and hearts fly upwards.
      part(group({ rotate: 90 }, heart(volume("#FFB3C4", "#FF6F96")))),
    ],
  };
}
