"worklet";
import { mix, ramp, wave } from "../../kit/motion.js";
import { trait } from "../pattern.js";
import { FORMATIONS } from "./formations.js";

export function createDots() {
  const dots = [];
  for (let i = 0; i < FORMATIONS[0].dots.length; i++) {
    dots.push({ x: 0, y: 0, radius: 0, holeX: 0, holeY: 0, hole: 0 });
  }
  return dots;
}

export function arrangeDots(world) {
  const { round, time, width, height, head } = world;
  const cell = 70 + Math.max(width, height) * 0.19;
  const upright = height > width ? Math.PI / 2 : 0;
  const turn = upright + trait(FORMATIONS, round, "rock") * wave(time, 0.04);
  const cos = Math.cos(turn) * cell;
  const sin = Math.sin(turn) * cell;
  const swell = trait(FORMATIONS, round, "swell");
  const watch = trait(FORMATIONS, round, "watch");
  // Holes double the edges, so they are open only while the dots are few and far apart.
  const closing = 1 - ramp(round.blend, 0, 0.3);
  const opening = ramp(round.blend, 0.7, 1);
  for (let i = 0; i < world.dots.length; i++) {
    const dot = world.dots[i];
    const from = FORMATIONS[round.from].dots[i];
    const to = FORMATIONS[round.to].dots[i];
    const x = mix(from.x, to.x, round.blend);
    const y = mix(from.y, to.y, round.blend);
    const swollen = 1 + swell * wave(world.calm ? 0 : time, 0.12, 0.25 - x * 0.2 - y * 0.1);
    dot.x = width / 2 + x * cos - y * sin + world.tiltX * 30;
    dot.y = height / 2 + x * sin + y * cos + world.tiltY * 30;
    dot.radius = mix(from.radius, to.radius, round.blend) * cell * swollen;
    dot.hole = (from.hole * closing + to.hole * opening) * dot.radius;
    const pull = (watch * (dot.radius - dot.hole)) / Math.hypot(head.x - dot.x, head.y - dot.y, 40);
    dot.holeX = dot.x + (head.x - dot.x) * pull;
    dot.holeY = dot.y + (head.y - dot.y) * pull;
  }
}

export function traceDots(pen, { dots, width, height }) {
  for (let i = 0; i < dots.length; i++) {
    const { x, y, radius, holeX, holeY, hole } = dots[i];
    if (x < -radius || y < -radius || x > width + radius || y > height + radius) continue;
    pen.addCircle(x, y, radius);
    if (hole > 0.3) pen.addCircle(holeX, holeY, hole);
  }
}
