import { sparkle } from "../../art/scenery.js";
import { place } from "../../kit/place.js";
import { between, createRandom } from "../../kit/random.js";
import {
  circle,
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
import { nightLayout } from "./layout.js";
import { sealsOnIce } from "./seals.js";

function stars(width, { timer, horizon, moon }) {
  const random = createRandom(4);
  return repeat(70, (i) => {
    const [x, y] = [((i * 0.618) % 1) * width, between(random, 8, horizon - 50)];
    const behindTimer =
      x > timer.x - 8 &&
      x < timer.x + timer.width + 8 &&
      y > timer.y - 8 &&
      y < timer.y + timer.height + 8;
    if (behindTimer || Math.hypot(x - moon.x, y - moon.y) < 44) return null;
    const light = i % 4 === 0 ? sparkle(5.5, "#D9CFA6") : circle(0, 0, 1.2, "#A9B7D9");
    return group({ x, y, opacity: between(random, 0.25, 0.7) }, light);
  });
}

function crescent() {
  return [
    circle(0, 0, 44, glow("#8E93B8", 0), { opacity: 0.25 }),
    soft("M4-25A25 25 0 1 0 24 9A21 21 0 0 1 4-25Z", linear(["#CFC59B", "#A99B6E"]), 2),
    line("M-19-1q3 4 7 1M-3 13q3 4 7 1M-16 11q1 5 6 5", "#5C5440", 1.6),
  ];
}

function sea({ width, height }, { horizon, seals }) {
  const random = createRandom(9);
  const berg = (x, scale) =>
    group(
      { x: seals.x + x * seals.scale, y: horizon, scale: scale * seals.scale },
      soft("M-60 0L-26-44L-8-30L14-62L60 0Z", "#2E427A", 6),
      path("M14-62L60 0H22L26-28Z", "#253767"),
    );
  return [
    berg(-140, 0.9),
    berg(215, 0.75),
    rect(-2, horizon, width + 4, height - horizon + 2, linear(["#111D42", "#0A1128"])),
    repeat(16, (i) =>
      line(
        `M${((i * 0.618) % 1) * (width - 40)} ${between(random, horizon + 10, height - 8)}q10 3 20 0t20 0`,
        "#2C4078",
        1.6,
        { opacity: 0.6 },
      ),
    ),
  ];
}

export function art(size) {
  const layout = nightLayout(size);
  return part(
    rect(
      -2,
      -2,
      size.width + 4,
      layout.horizon + 12,
      linear(["#080D21", [0.6, "#0E1730"], "#202E60"]),
    ),
    stars(size.width, layout),
    group(layout.moon, crescent()),
    sea(size, layout),
    group(layout.seals, sealsOnIce()),
  );
}

export function draw(canvas, world, night) {
  "worklet";
  place(canvas, night);
}
