import {
  ellipse,
  group,
  line,
  linear,
  marked,
  part,
  path,
  radial,
  repeat,
  volume,
} from "../../kit/shapes.js";
import { billow, scatter } from "../outlines.js";
import { AUTUMN, leaf, leafBlade, toadstool } from "./plants.js";

const OAK_BARK = ["#6A4044", "#8F5C4A", "#B98058"];
const BIRCH_BARK = ["#FFF6E8", "#E6D6CF", "#B7A3B0"];

/** A trunk that stands on the origin and runs off the top of the screen. */
function trunk({ y, scale }, bark, mark) {
  const top = -y / scale - 14;
  const marks = repeat(Math.round(-top / 26), (index) =>
    group(
      { x: scatter(index) * 84 - 42, y: -18 - index * 26, scale: 0.7 + scatter(index, 1) * 0.6 },
      mark,
    ),
  );
  const outline = `M-50 ${top}C-38 ${top * 0.6}-50-90-52-50Q-56-16-78 0Q-56 8-32-2Q-10 16 14 0Q48 12 76 2Q52-16 49-50C46-90 40 ${top * 0.6} 52 ${top}Z`;
  return group({ scale }, marked(path(outline, linear(bark, [0.15, 0], [0.85, 0])), marks));
}

export function oak({ oak: spot, owl }) {
  return part(
    group(
      { x: spot.x, y: spot.y },
      trunk(spot, OAK_BARK, line("M0 0q4-16 0-34", "#4A283530", 3.5)),
      group({ x: -16, y: 14, scale: 0.7 }, toadstool()),
    ),
    group(
      { x: owl.x, y: owl.y, scale: owl.scale },
      ellipse(0, -96, 88, 118, linear(["#7A4A42", "#D39C6A"])),
      ellipse(0, -96, 75, 104, radial(["#2A1830", "#45283A"])),
      line("M-52 6Q0 18 52 6", "#DDAA76", 16),
    ),
  );
}

export function birch({ birch: spot }) {
  return group(
    { x: spot.x, y: spot.y },
    trunk(spot, BIRCH_BARK, path("M-20 0Q-2-8 20-1Q0 5-20 0Z", "#7A6270CC")),
  );
}

/** The squirrel's bough, level wherever it may stand. */
export function bough({ oak: spot, squirrel }) {
  const length = squirrel.x + squirrel.reach + 44 * squirrel.scale - spot.x;
  const sprig = (x, y, rotate, index) =>
    group({ x, y, rotate, scale: squirrel.scale * 1.25 }, leaf(AUTUMN[index % 3]));
  return group(
    { x: spot.x, y: squirrel.y },
    path(
      `M20 14Q60-2 100-1H${length - 30}Q${length - 8}-2 ${length + 8}-14Q${length + 4} 8 ${length - 30} 11L110 19Q66 22 20 54Z`,
      linear(["#B98058", [0.5, "#7F5046"]]),
    ),
    [
      [length + 14, -26, 20],
      [length + 24, -8, 80],
      [length - 6, 20, 150],
      [length - 62, 26, 200],
      [length - 44, 25, 150],
    ].map((at, index) => sprig(...at, index)),
  );
}

/** Leaves across the top of the screen, hanging lower at its sides. */
export function canopy({ width }, { canopy: { y, scale } }) {
  const count = Math.ceil(width / (95 * scale)) + 1;
  const row = (rise, shift, coloursOf) =>
    repeat(count, (index) => {
      const across = (index + shift) / (count - 1);
      const droop = (across * 2 - 1) ** 2 * 34 + scatter(index, 1) * 12;
      return group(
        { x: across * width, y: y + (droop - rise) * scale, scale },
        billow(0, 0, 62, 34, 10 + (index % 3), volume(...coloursOf(index))),
        repeat(3, (each) =>
          group(
            {
              x: each * 36 - 36,
              y: 26 + scatter(index + each) * 22,
              rotate: 215 - each * 35,
              scale: 0.85,
            },
            leafBlade(coloursOf(index)),
          ),
        ),
      );
    });
  return part(
    row(8, 0, () => AUTUMN[2]),
    row(36, -0.4, (index) => AUTUMN[index % 3 ? 1 : 0]),
    y > 20 && row(80, -0.1, () => AUTUMN[0]),
  );
}
