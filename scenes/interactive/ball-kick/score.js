"worklet";
// Goals, the row of stars that counts them, and the party when the row is full.
import { approach } from "../../kit/motion.js";
import { burst } from "../../kit/particles.js";
import { between } from "../../kit/random.js";
import { ballScreenY, STARS_IN_ROW, starX } from "./layout.js";
import { sound } from "./sounds.js";

export const STAR_FLIGHT_SECONDS = 0.9;
export const PARTY_SECONDS = 5.5;
const CHEER_SECONDS = 2;
const SHOWER_GAP = 0.09;

const PAPER = {
  looks: [0, 6],
  size: [0.8, 1.25],
  spin: 200,
  flutter: 0.9,
  drag: 1.8,
  gravity: 190,
};
const THROWN = { ...PAPER, speed: [140, 340], life: [2.8, 3.6], aim: [0.62, 0.88] };
const SHOWERED = {
  ...PAPER,
  speed: [80, 220],
  life: [2.4, 3],
  aim: [0.15, 0.35],
  size: [1.2, 1.7],
  gravity: 260,
};
const GLINTS = { looks: [4, 1], speed: [70, 100], life: [0.5, 0.7], size: [0.5, 0.8], drag: 3 };

export function createScore(goals) {
  const stars = [];
  for (let slot = 0; slot < STARS_IN_ROW; slot++) {
    stars.push({ shown: slot < goals % STARS_IN_ROW ? 1 : 0, age: 9, fromX: 0, fromY: 0 });
  }
  return { goals, stars, sinceGoal: CHEER_SECONDS, sinceParty: PARTY_SECONDS, showerIn: 0 };
}

export function isPartying(score) {
  return score.sinceParty < PARTY_SECONDS;
}

export function isCheering(score) {
  return score.sinceGoal < CHEER_SECONDS || isPartying(score);
}

export function scoreGoal(world, ball, emit) {
  const { score, layout } = world;
  const star = score.stars[score.goals % STARS_IN_ROW];
  star.shown = 1;
  star.age = 0;
  star.fromX = ball.x;
  star.fromY = ballScreenY(layout, ball) - ball.radius;
  score.goals++;
  score.sinceGoal = 0;
  if (score.goals % STARS_IN_ROW === 0) score.sinceParty = 0;
  for (let side = -1; side <= 1; side += 2) {
    burst(
      world.confetti,
      THROWN,
      layout.centre + side * layout.goalHalf * 0.9,
      layout.crossbar + 40,
      12,
    );
  }
  sound(world, "goal", emit);
}

function stepStar(world, slot, dt, emit) {
  const { score, layout } = world;
  const star = score.stars[slot];
  const lands = star.age < STAR_FLIGHT_SECONDS && star.age + dt >= STAR_FLIGHT_SECONDS;
  const earned = slot < score.goals % STARS_IN_ROW || isPartying(score);
  star.age += dt;
  star.shown = approach(star.shown, earned ? 1 : 0, 7, dt);
  if (!lands) return;
  burst(world.specks, GLINTS, starX(layout, slot), layout.starsY, 5, 12);
  sound(world, slot === STARS_IN_ROW - 1 ? "party" : "star", emit);
}

export function stepScore(world, dt, emit) {
  const { score, confetti } = world;
  score.sinceGoal += dt;
  score.sinceParty += dt;
  score.showerIn -= dt;
  for (let slot = 0; slot < STARS_IN_ROW; slot++) stepStar(world, slot, dt, emit);
  if (score.sinceParty < PARTY_SECONDS - 1.5 && score.showerIn <= 0) {
    score.showerIn = SHOWER_GAP;
    burst(confetti, SHOWERED, between(confetti.random, 0, world.width), -12, 1);
  }
}
