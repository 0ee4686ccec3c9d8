"worklet";
import { clamp, TAU, wave } from "../../kit/motion.js";
import { trait } from "../pattern.js";
import { FIGURES, POINTS } from "./figures.js";

// With the cherry and its eye, three edges make the five light-dark pairs that a line may cross.
export const EDGES = 3;
const INNERMOST = 136;
const RIDER_MARGIN = 30;
const BAND = 54;
export const SWIRL_SECONDS = 11;

/** Moves `point` to the middle of an edge. The red centre is edge -1, and moves furthest. */
export function centreOn(point, world, edge) {
  const depth = (EDGES - 1 - edge) / EDGES;
  const swirl = trait(FIGURES, world.round, "swirl") * (depth * 100 - 40);
  const angle = (world.time / SWIRL_SECONDS) * TAU;
  const lean = 14 + depth * 26;
  point.x = world.width / 2 + Math.sin(angle) * swirl + world.tiltX * lean;
  point.y = world.height / 2 - Math.cos(angle) * swirl + world.tiltY * lean;
}

function radiusOf(world, edge) {
  const spare = Math.hypot(world.width, world.height) * 0.345 - INNERMOST - BAND * (EDGES - 1);
  const ripple = world.calm ? 0 : wave(world.time, 0.16, -edge * 0.14) * (5 + edge * 2);
  return INNERMOST + BAND * edge + Math.max(spare, 44) * (edge / (EDGES - 1)) ** 1.6 + ripple;
}

function turnOf({ round, time }, edge) {
  const mesh = trait(FIGURES, round, "mesh") * (edge < EDGES - 1 ? 1 : -1);
  const twist = trait(FIGURES, round, "twist") * edge;
  return (trait(FIGURES, round, "rock") + twist + mesh) * wave(time, 0.05);
}

export function shapeRings(world) {
  const { round, middle } = world;
  const from = FIGURES[round.from].outline;
  const to = FIGURES[round.to].outline;
  for (let edge = 0; edge < EDGES; edge++) {
    const points = world.rings[edge];
    const radius = radiusOf(world, edge);
    const turn = turnOf(world, edge);
    const cos = Math.cos(turn) * radius;
    const sin = Math.sin(turn) * radius;
    centreOn(middle, world, edge);
    for (let i = 0; i < points.length; i += 2) {
      const x = from[i] + (to[i] - from[i]) * round.blend;
      const y = from[i + 1] + (to[i + 1] - from[i + 1]) * round.blend;
      points[i] = middle.x + x * cos - y * sin;
      points[i + 1] = middle.y + x * sin + y * cos;
    }
  }
}

/** Puts the rider on the inner black ring, `laps` of the way round, rounding off its corners. */
export function rideRing({ rider, rings, width, height }, laps) {
  const reach = 4;
  const at = (laps % 1) * POINTS;
  rider.x = rider.y = 0;
  for (let near = Math.ceil(at - reach); near < at + reach; near++) {
    const weight = (reach - Math.abs(near - at)) / (reach * reach * 2);
    const i = ((near + POINTS) % POINTS) * 2;
    rider.x += (rings[0][i] + rings[1][i]) * weight;
    rider.y += (rings[0][i + 1] + rings[1][i + 1]) * weight;
  }
  rider.x = clamp(rider.x, RIDER_MARGIN, width - RIDER_MARGIN);
  rider.y = clamp(rider.y, RIDER_MARGIN, height - RIDER_MARGIN);
}
