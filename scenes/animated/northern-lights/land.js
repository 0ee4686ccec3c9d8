import { contactShadow } from "../../art/face.js";
import { sparkle } from "../../art/scenery.js";
import {
  circle,
  ellipse,
  glow,
  group,
  line,
  linear,
  part,
  path,
  rect,
  repeat,
  soft,
} from "../../kit/shapes.js";

/** How far the land reaches past each side of the screen, to be there when it is tilted. */
const BLEED = 30;
// Each is [share of the width, height].
const PEAKS = [
  [0.03, 0.8],
  [0.47, 0.7],
  [0.33, 1.05],
  [0.88, 0.95],
];

function mountain(x, height, breadth) {
  return group(
    { x, scale: height / 100, scaleX: breadth },
    path(
      "M-112 0L-58-52L-46-56L-7-97Q0-103 7-97L50-48L62-44L112 0Z",
      linear(["#5670C4", "#2C4590"]),
    ),
    path(
      "M-46-56L-7-97Q0-103 7-97L48-50L28-56L18-42L2-58L-14-44L-26-60Z",
      linear(["#A9D4F2", [0.35, "#8AB0E8"], "#82A6E3"]),
    ),
    path("M2-100L7-97L50-48L62-44L112 0H22L6-30L16-52L0-74Z", "#1A2470", { opacity: 0.32 }),
  );
}

function fir(x, y, scale) {
  const tier = (top, size) =>
    group(
      { y: top, scale: size },
      soft(
        "M0 0Q12 22 30 36Q0 46-30 36Q-12 22 0 0Z",
        linear(["#23908F", "#12506E"], [0, 0], [1, 1]),
        3,
      ),
      soft(
        "M0 0Q8 15 18 25Q11 30 6 24Q0 32-6 24Q-12 30-18 25Q-8 15 0 0Z",
        linear(["#A9C9F2", "#7FA0E0"], [0, 0], [1, 1]),
        3,
      ),
    );
  return group(
    { x, y, scale },
    contactShadow(0, 0, 34),
    rect(-4, -14, 8, 14, "#5A4260"),
    tier(-54, 1.08),
    tier(-72, 0.84),
    tier(-88, 0.6),
  );
}

function cabin({ x, scale }) {
  const lit = linear(["#FFF6B8", "#FFB63D"]);
  return group(
    { x, y: -5, scale },
    ellipse(0, -8, 70, 34, glow("#FFC45C", 0.1), { opacity: 0.6 }),
    rect(14, -66, 11, 24, "#8A4A55", { radius: 2 }),
    rect(12, -69, 15, 6, "#F0F6FF", { radius: 3 }),
    path("M-32 0V-32L0-56L32-32V0Z", linear(["#C93F4F", "#F0705A"])),
    line("M-31-9H31M-31-19H31M-31-29H31", "#8F2A4544", 1.4),
    line("M-39-29L0-58L39-29", "#F0F6FF", 9),
    rect(-23, -24, 15, 24, lit, { radius: 3 }),
    rect(3, -26, 19, 16, lit, { radius: 3 }),
    line("M12.5-26v16M3-18h19", "#B8503F", 1.6),
    circle(0, -39, 4.5, lit),
  );
}

// Distant snow is in shadow. White, it would add to the curtains and make too many bright bands.
function farShore(width, { peak, cabin: home }) {
  const breadth = Math.max(width / peak / 7.5, 1);
  const treeline = repeat(Math.ceil(width / 13) + 5, (i) => {
    const rise = (peak / 100) * (24 + 9 * Math.sin(i * 2.3) + 9 * Math.sin(i * 0.45));
    return `M${i * 13 - BLEED - 9} -5l9 ${-rise}l9 ${rise}Z`;
  });
  return [
    PEAKS.map(([across, height]) => mountain(across * width, peak * height, breadth)),
    soft(treeline.join(""), "#173E70", 2),
    rect(-BLEED, -9, width + BLEED * 2, 9, linear(["#7FA6E0", "#5C82CC"])),
    path(`M${home.x - 120} 0Q${home.x} -30 ${home.x + 120} 0Z`, linear(["#8FAEE6", "#6489D0"])),
    fir(home.x - home.scale * 56, -6, home.scale * 0.56),
    fir(home.x + home.scale * 54, -5, home.scale * 0.7),
    cabin(home),
  ];
}

function farLand(width, layout) {
  const { horizon, shore, peak } = layout;
  const land = farShore(width, layout);
  const glints = repeat(
    Math.ceil(width / 34),
    (i) => `M${i * 34 - 20} ${5 + ((i * 0.618) % 1) * peak * 0.5}h${16 + (i % 3) * 12}`,
  );
  const flatten = (0.5 * (shore - horizon)) / peak;
  return group(
    { y: horizon },
    group({ scaleY: -flatten, opacity: 0.36 }, land),
    line(glints.join(""), "#CFF3FF55", 1.6),
    land,
  );
}

function snowBank({ width, height }, { shore, bear, fox }) {
  const [left, right, depth] = [-BLEED, width + BLEED, height - shore];
  const drift = (y, rise) =>
    `M${left} ${y}C${width * 0.25} ${y - rise} ${width * 0.4} ${y + rise * 0.6} ${width * 0.62} ${y + rise * 0.5}S${width * 0.9} ${y - rise * 0.4} ${right} ${y - rise * 0.3}V${height + 12}H${left}Z`;
  return part(
    path(drift(shore - 5, 22), "#9FE6EE99"),
    path(drift(shore, 22), linear(["#CDF3F2", [0.22, "#9DBDF0"], "#7484D9"])),
    path(drift(shore + depth * 0.52, -depth * 0.14), linear(["#B1C9F7", "#6F7BD4"])),
    repeat(14, (i) =>
      group(
        { x: ((i * 0.618) % 1) * width, y: shore + 22 + ((i * 0.29) % 1) * (depth - 26) },
        sparkle(2.5 + (i % 3), "#FFFFFFCC"),
      ),
    ),
    contactShadow(bear.x, bear.y - 2, bear.scale * 105),
    contactShadow(fox.x, fox.y - 2, fox.scale * 76),
  );
}

export function landArt(size, layout) {
  const wide = size.width > 700;
  return {
    farLand: farLand(size.width, layout),
    bank: snowBank(size, layout),
    firs: wide
      ? [fir(26, layout.shore + 24, 1.75), fir(size.width - 14, layout.shore + 16, 1.45)]
      : [],
    smoke: circle(0, 0, 10, glow("#E6EEFF", 0.4)),
    flake: circle(0, 0, 6, glow("#FFFFFF", 0.55)),
    ripple: ellipse(0, 0, 70, 9, null, { stroke: "#DFFAFF", strokeWidth: 2.6 }),
    foam: line(`M-64 0${"q8.5 5 17 0".repeat(8)}`, "#E6FBFF", 5.5),
    shadow: contactShadow(0, -2, 96),
  };
}
