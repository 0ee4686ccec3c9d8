"worklet";
import { approach } from "../../kit/motion.js";
import { createParticles, stepParticles } from "../../kit/particles.js";
import { createRandom } from "../../kit/random.js";
import { createMarks } from "../marks.js";
import { createBalls } from "./balls.js";
import { createFans, stepFans } from "./fans.js";
import { createKeeper, stepKeeper } from "./keeper.js";
import { layoutFor } from "./layout.js";
import { createNet } from "./net.js";
import { TICK, tickBalls } from "./physics.js";
import { createScore, stepScore } from "./score.js";
import { roll } from "./sphere.js";
import { answerTouch, playAlone, SELF_PLAY_AFTER } from "./touches.js";

const RIPPLES = 10;
// Balls turn more slowly than true rolling, so that their patterns never flicker.
const SPIN_SHARE = 0.65;
const ROUNDING = 1e-9;

export function create(size, seed, inputs, previous) {
  const layout = layoutFor(size);
  return {
    layout,
    random: createRandom(seed),
    balls: createBalls(layout, size.width),
    uniforms: [],
    farToNear: [1, 2, 0],
    net: createNet(layout),
    keeper: createKeeper(layout, seed + 1),
    fans: createFans(layout, seed + 2),
    score: createScore(previous ? previous.score.goals : 0),
    confetti: createParticles(48, seed + 3),
    specks: createParticles(24, seed + 4),
    ripples: createMarks(RIPPLES),
    heardAt: { kick: -1, rustle: -1, bounce: -1, post: -1, goal: -1, star: -1, party: -1 },
    realTime: 0,
    unattended: false,
    unticked: 0,
    lastKicked: 2,
    misses: 0,
    selfPlayIn: SELF_PLAY_AFTER,
  };
}

/** A ball picks up spin quickly from the grass, and slowly in the air. */
function spin(ball, dt) {
  const grip = ball.z < 4 || ball.sinceKick < 0.15 ? 24 : 2;
  ball.spinX = approach(ball.spinX, (ball.vx / ball.radius) * SPIN_SHARE, grip, dt);
  ball.spinY = approach(ball.spinY, (ball.vy / ball.radius) * SPIN_SHARE, grip, dt);
  roll(ball.pose, ball.spinX * dt, ball.spinY * dt);
}

function sortByDepth(order, balls) {
  for (let i = 1; i < order.length; i++) {
    for (let at = i; at > 0 && balls[order[at]].y < balls[order[at - 1]].y; at--) {
      const farther = order[at];
      order[at] = order[at - 1];
      order[at - 1] = farther;
    }
  }
}

export function step(world, dt, input, emit) {
  world.realTime += input.realDt;
  world.unattended = input.idle > SELF_PLAY_AFTER;
  for (let i = 0; i < input.touchCount; i++) answerTouch(world, input.touches[i], emit);
  for (world.unticked += dt; world.unticked > TICK - ROUNDING; world.unticked -= TICK) {
    playAlone(world, TICK, emit);
    tickBalls(world, emit);
  }
  for (let i = 0; i < world.balls.length; i++) spin(world.balls[i], dt);
  sortByDepth(world.farToNear, world.balls);
  world.net.age += dt;
  stepScore(world, dt, emit);
  stepKeeper(world, dt);
  stepFans(world, dt);
  stepParticles(world.confetti, dt);
  stepParticles(world.specks, dt);
}
