// The big top, and what is in it.
import { contactShadow } from "../../art/face.js";
import { sparkle, star } from "../../art/scenery.js";
import { between, createRandom } from "../../kit/random.js";
import {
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
  radial,
  rect,
  repeat,
  soft,
  volume,
} from "../../kit/shapes.js";
import { bowTie, cub } from "../cub.js";

const GOLD = "#FFD46B";
const SWEETS = [
  ["#FFEE9C", "#FFB92E"],
  ["#FFC9D6", "#FF7C9F"],
  ["#B5F7DE", "#3CCBA5"],
  ["#C4E8FF", "#5BB0FA"],
  ["#FFD7A8", "#FF9548"],
  ["#E6FAB0", "#9AD548"],
];

/** The ball, bean or cushion that a piece of the name rides on. */
export function bouncer({ width, height }, index) {
  const radius = Math.min(width, height) / 2 - 0.5;
  const [left, top] = [0.5 - width / 2, 0.5 - height / 2];
  const [light, dark] = SWEETS[index % SWEETS.length];
  const body = rect(left, top, width - 1, height - 1, volume(light, dark), { radius });
  const hem = radius * 0.13;
  const stitches = {
    radius: radius - hem,
    stroke: "#FFFFFFCC",
    strokeWidth: hem / 3,
    dash: [hem, hem],
  };
  return [
    marked(body, ellipse(width * 0.1, height * 0.56, width * 0.5, height * 0.2, glow(light))),
    width > height * 1.2
      ? rect(left + hem, top + hem, -2 * (left + hem), -2 * (top + hem), null, stitches)
      : ellipse(
          left + radius * 0.56,
          top + radius * 0.34,
          radius * 0.24,
          radius * 0.11,
          "#FFFFFFCC",
          { rotate: -34 },
        ),
  ];
}

function spectator(index, colour) {
  const ears = [
    circle(12, -37, 7, colour),
    ellipse(7, -48, 5, 15, colour),
    soft("M4-38L15-47L16-30Z", colour, 3),
  ];
  return [
    mirrored(ears[index % 3]),
    ellipse(0, 6, 20, 22, colour),
    ellipse(0, -24, 17, 15.5, colour),
    line("M-9-25q3-4 6 0M3-25q3-4 6 0M-3-19q3 3 6 0", "#5644BC", 1.6),
  ];
}

function stands(width, floor) {
  const row = (y, shift, colour) =>
    repeat(Math.ceil(width / 50) + 2, (i) =>
      group({ x: i * 50 - shift, y: y + ((i * 7) % 3) * 3 }, spectator(i + shift, colour)),
    );
  return [row(floor - 58, 25, "#7562D6"), row(floor - 34, 0, "#A896F2")];
}

function sawdust({ width, height }, floor) {
  const edge = (y) => `M-20 ${y + 10}Q${width / 2} ${y - 14} ${width + 20} ${y + 10}`;
  const below = (y, fill) => path(`${edge(y)}V${height + 2}H-20Z`, fill);
  const studs = Math.round(width / 84);
  return [
    below(floor - 30, "#E24E68"),
    line(edge(floor - 30), GOLD, 6),
    repeat(studs, (i) => {
      const across = (i + 0.5) / studs;
      return group(
        { x: across * width, y: floor - 15 + 44 * (across - 0.5) ** 2 },
        star(8, "#FFE9B0"),
      );
    }),
    below(floor, radial([[0.15, "#6FDCCB"], "#1F8A9C"], [0.5, 0.3], 0.8)),
    group(
      { x: width / 2, y: height - (height - floor) * 0.3, scaleY: 0.32 },
      circle(0, 0, 104, null, { stroke: "#FFFFFF59", strokeWidth: 9 }),
      star(86, "#A5EDDD"),
    ),
  ];
}

export function tent(size, ring) {
  const { width } = size;
  const floor = ring.mat - 30;
  const random = createRandom(5);
  const glints = repeat(26, (i) =>
    group(
      {
        x: ((i * 0.618) % 1) * width,
        y: between(random, 70, floor - 120),
        opacity: between(random, 0.3, 0.8),
      },
      sparkle(between(random, 3, 8), "#FFE9B0"),
    ),
  );
  return part(
    rect(-20, -2, width + 40, floor + 20, linear(["#2A2178", "#5644BC", "#7562D8"])),
    ellipse(width / 2, floor * 0.62, width * 0.56, floor * 0.52, glow("#8F7BEC", 0.6), {
      opacity: 0.95,
    }),
    glints,
    stands(width, floor),
    drapes(width, floor),
    sawdust(size, floor),
    canopy(width, ring.ceiling - 34),
  );
}

function drapes(width, floor) {
  const [reach, tie] = [Math.min(130, width * 0.2), floor * 0.62];
  const fold = (share, colours) =>
    path(
      `M-20 0H${reach * share}Q${reach * share} ${tie * 0.7} ${20 * share} ${tie}Q${48 * share} ${tie + 50} ${44 * share} ${floor}H-20Z`,
      linear(colours, [0, 0], [1, 0]),
    );
  const drape = [
    [1, 0.68, 0.34].map((share) => fold(share, ["#8E2350", [0.45, "#B92F58"], "#F2607A"])),
    line(`M-18 ${tie + 4}Q4 ${tie + 8} 21 ${tie - 1}`, GOLD, 8),
  ];
  return group({ x: width / 2 }, mirrored(group({ x: -width / 2 }, drape)));
}

function canopy(width, hem) {
  const count = width > 500 ? 9 : 7;
  const panel = (width + 40) / count;
  return repeat(count, (i) => {
    const left = i * panel - 20;
    const peak = (x) => (x < 0 || x > width ? x : width / 2 + (x - width / 2) * 0.62);
    const data = `M${peak(left)}-2L${left} ${hem - 20}a${panel / 2} 22 0 0 0 ${panel} 0L${peak(left + panel)}-2Z`;
    return [
      i % 2 === 1 &&
        group(
          { x: left + panel / 2, y: hem + 14 },
          circle(0, 0, 22, glow(GOLD, 0.1), { opacity: 0.5 }),
          line("M0-14V0", GOLD, 1.5),
          star(10, "#FFE9A0"),
        ),
      path(data, linear(i % 2 === 0 ? ["#C7385C", "#FA6C80"] : ["#E9C3B8", "#FFF6E6"])),
    ];
  });
}

/** Its mat is centred on the origin. */
export function trampoline(span) {
  const reach = span / 2 + 8;
  const leg = (x, foot) => [
    line(`M${x} 10L${x + 5} ${foot}`, "#FFF6E6", 9),
    ellipse(x + 5, foot + 2, 10, 4.5, "#E24E68"),
  ];
  return part(
    group({ y: 52, scaleY: 0.55 }, contactShadow(0, 0, reach * 1.08)),
    mirrored(leg(reach * 0.86, 46), leg(reach * 0.36, 56)),
    ellipse(0, 8, reach, 26, "#E8952B"),
    ellipse(0, 0, reach, 25, linear(["#FFC43D", "#FFE58A"])),
    ellipse(0, -1, reach - 18, 16, linear(["#26327C", "#4459BD"])),
    ellipse(0, 0, reach - 9, 20.5, null, { stroke: "#FFFFFFB3", strokeWidth: 1.6, dash: [5, 7] }),
  );
}

function partyHat(light, dark) {
  const cone = path("M-15 2Q0 8 15 2L0-30Z", volume(light, dark));
  return group(
    { rotate: 10 },
    marked(cone, line("M-16-1L16-9M-16-13L16-21", "#FFFFFFCC", 4)),
    circle(0, -30, 5, volume("#FFF3C4", "#FFB92E")),
  );
}

export const clowns = () => [
  cub("elephant", { hat: partyHat("#FF8FA3", "#E24E68"), collar: bowTie("#FFC43D") }),
  cub("lion", { hat: partyHat("#6FB6FF", "#3F74DE"), collar: bowTie("#22B0A6") }),
];

/** A cub that hangs from a bunch of balloons, about 250 high above the origin. */
export function flyer(kind) {
  const balloons = [
    [28, -206, 1],
    [84, -196, 3],
    [56, -232, 0],
  ].map(([x, y, sweet]) => [
    line(`M55-72Q56-130 ${x} ${y + 30}`, "#FFFFFFB3", 1.4),
    soft(`M${x} ${y + 28}l4 7h-8Z`, SWEETS[sweet][1], 2),
    ellipse(x, y, 27, 32, volume(...SWEETS[sweet])),
    ellipse(x - 11, y - 16, 7, 3.5, "#FFFFFFB3", { rotate: -45 }),
  ]);
  return part(balloons, cub(kind, { collar: bowTie("#FA6C80"), grounded: false }));
}

export const confetti = () => SWEETS.map(([, colour]) => star(11, colour));
