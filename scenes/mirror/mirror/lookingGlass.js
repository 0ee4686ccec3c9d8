// What shows when the camera does not: a looking glass in the clouds, with an animal in it.
import { crowdAnimal } from "../../art/crowd.js";
import { cloud, heart, sparkle } from "../../art/scenery.js";
import { between, createRandom } from "../../kit/random.js";
import {
  around,
  circle,
  ellipse,
  glow,
  group,
  joint,
  line,
  linear,
  mirrored,
  part,
  path,
  rect,
  repeat,
  volume,
} from "../../kit/shapes.js";

export const GUESTS = ["bear", "panda", "fox", "elephant", "lion", "koala"];
export const DUSK = "#7A4FCB";
const GLASS = 100;
const GOLD = volume("#FFEFA8", "#F5AE2E");

function rainbow(width, height) {
  const radius = Math.max(300, width * 0.44);
  const y = radius + Math.max(26, height * 0.47 - 230);
  return ["#F58BBE", "#FFB9A8", "#FFE9BE", "#B2EBDD", "#A5BFFF"].map((colour, i) => {
    const reach = radius - i * 15;
    const fading = linear([[0.45, colour], `${colour}00`]);
    return line(`M${width / 2 - reach} ${y}a${reach} ${reach} 0 0 1 ${reach * 2} 0`, fading, 15.6);
  });
}

function sky({ width, height }) {
  const random = createRandom(3);
  const bank = (rise, scale, shift, colours) =>
    repeat(Math.ceil(width / (78 * scale)) + 1, (i) =>
      group(
        { x: i * 78 * scale - shift, y: height - rise + (i % 2) * 14, scale },
        cloud(...colours),
      ),
    );
  const deep = height > width ? height / 844 : 0.45;
  const backdrop = rect(
    -2,
    -2,
    width + 4,
    height + 4,
    linear(["#3B2A96", DUSK, "#D877C4", "#FFB9B0"]),
  );
  return [
    backdrop,
    circle(width / 2, height / 2, 195, glow("#FFD9F2", 0.35), { opacity: 0.5 }),
    repeat(44, (i) =>
      group(
        {
          x: ((i * 0.618) % 1) * width,
          y: between(random, 8, height * 0.85),
          opacity: between(random, 0.3, 0.8),
        },
        i % 3 === 0 ? sparkle(6, "#FFFFFF") : circle(0, 0, 1.5, "#FFFFFF"),
      ),
    ),
    rainbow(width, height),
    bank(84 * deep, 1.7, 30, ["#FFD3E4", "#F5A9CB"]),
    bank(24 * deep, 2, -10, ["#FFFFFF", "#FFD9E8"]),
  ];
}

function handMirror(handle, reflection) {
  const ribbon = volume("#FF9DB8", "#EA4C7D");
  return [
    rect(-13, GLASS, 26, handle, linear(["#FFEFA8", "#EFA229"], [0, 0], [1, 0]), { radius: 13 }),
    circle(0, GLASS + handle, 20, GOLD),
    circle(0, GLASS + handle, 9, ribbon),
    around(18, () => circle(0, -GLASS - 12, 19, "#F7B93C")),
    circle(0, 0, GLASS, linear(["#D5F3FF", "#6FC0F5"], [0.2, 0], [0.8, 1])),
    line("M-78-24L-30-76M-76 0L-58-20M58 44L78 22", "#FFFFFFB3", 8),
    reflection,
    // The rim hides the guest's cut edge, at half the cost of a clip.
    circle(0, 0, GLASS + 10, null, { stroke: GOLD, strokeWidth: 16 }),
    circle(0, 0, GLASS + 1.5, null, { stroke: "#E0962A", strokeWidth: 4 }),
    around(18, () => circle(0, -GLASS - 18, 4.5, "#FFF8DF")),
    group({ y: -GLASS - 24, scale: 1.1 }, heart(ribbon)),
    group(
      { y: GLASS + 30 },
      mirrored(
        path("M0 0L26 36L14 34L8 44Z", "#DB3F72"),
        path("M0 0C20-28 46-22 44 0S20 22 0 0Z", ribbon),
      ),
      ellipse(0, 0, 9, 10, ribbon),
    ),
  ];
}

/** One part, so that it fades as one. Its actor shows a guest by name, and `twirl` turns it edge on. */
export function lookingGlass(size) {
  const upright = size.height > size.width;
  const pose = { x: size.width / 2, y: size.height * 0.47, scale: size.height > 600 ? 1.04 : 0.88 };
  const guests = GUESTS.map((kind) => joint({ show: kind }, crowdAnimal(kind)));
  const moves = { sway: { rotate: 3, rate: 0.12 }, lean: { rotate: 6 }, twirl: { scaleX: -0.99 } };
  const reflection = group({ y: GLASS + 2, scale: 1.62 }, guests);
  return part(
    sky(size),
    group(pose, joint({ at: [0, 150], ...moves }, handMirror(upright ? 130 : 104, reflection))),
  );
}
