"worklet";
import { mix, ramp, swell, wave, wobble } from "../../kit/motion.js";
import { drawParticles } from "../../kit/particles.js";
import { animate, enter, paintShader, perform, place, placeAll, stretch } from "../../kit/place.js";
import { DRAWN_RADIUS } from "./balls.js";
import { ballScreenY, groundY, starX } from "./layout.js";
import { drawNet } from "./net.js";
import { isPartying, PARTY_SECONDS, STAR_FLIGHT_SECONDS } from "./score.js";

const RIPPLE_SECONDS = 0.5;
const BALLOON_SPACING = 85;
const LAST_BALLOON_DELAY = 1.5;
const STAR_AT_REST = 0.5;

function drawBall(canvas, { layout, uniforms }, ball, art) {
  const look = art.balls[ball.kind];
  const squash = ball.dent * Math.cos(ball.sinceDent * 22) * Math.exp(-ball.sinceDent * 9);
  const scale = ball.radius / DRAWN_RADIUS;
  const sag = ball.dentAngle === 90 ? squash * ball.radius : 0;
  const y = ballScreenY(layout, ball) + sag;
  enter(canvas, ball.x, y, scale * (1 - squash), scale * (1 + squash), ball.dentAngle);
  canvas.rotate(-ball.dentAngle, 0, 0);
  for (let i = 0; i < ball.pose.length; i++) uniforms[i] = ball.pose[i];
  uniforms[ball.pose.length] = canvas.pixelsPerUnit();
  paintShader(canvas, look.skin, uniforms, look.rim);
  place(canvas, look.light);
  canvas.restore();
}

function drawBalls(canvas, world, art, behindLine) {
  for (let i = 0; i < world.farToNear.length; i++) {
    const ball = world.balls[world.farToNear[i]];
    if (behindLine ? ball.y < 0 : ball.y >= 0) drawBall(canvas, world, ball, art);
  }
}

function drawShadows(canvas, world, art) {
  const { keeper, layout } = world;
  const sprawl = 1 + Math.abs(keeper.rotation) / 170;
  const keeperX = keeper.x + keeper.rotation * 0.3;
  stretch(canvas, art.shadow, keeperX, layout.goalLine + 4, keeper.scale * sprawl * 0.85, 0.6);
  for (let i = 0; i < world.balls.length; i++) {
    const ball = world.balls[i];
    const scale = ball.radius / DRAWN_RADIUS / (1 + ball.z / 160);
    place(canvas, art.shadow, ball.x + 5, groundY(layout, ball.y) - 5 * scale, scale);
  }
}

function drawStand(canvas, world, art) {
  for (let tier = 0; tier < art.tiers.length; tier++) {
    for (let i = 0; i < world.fans.length; i++) {
      const fan = world.fans[i];
      if (fan.tier === tier) perform(canvas, art.fans[fan.kind], fan);
    }
    place(canvas, art.tiers[tier]);
  }
}

function drawStars(canvas, world, art) {
  const { score, layout } = world;
  const dance = swell(score.sinceParty, 0, PARTY_SECONDS, 1);
  for (let slot = 0; slot < score.stars.length; slot++) {
    const star = score.stars[slot];
    if (star.shown < 0.02) continue;
    const flown = ramp(star.age, 0.2, STAR_FLIGHT_SECONDS);
    const beat = wave(world.time, 1, -slot * 0.15) * dance;
    const swelling =
      Math.sin(flown * Math.PI) * 0.5 + wobble(star.age - STAR_FLIGHT_SECONDS, 2, 5) * 0.2;
    const scale = (STAR_AT_REST + swelling + dance * 0.1) * star.shown * ramp(star.age, 0.05, 0.3);
    const x = mix(star.fromX, starX(layout, slot), flown);
    const y = mix(star.fromY, layout.starsY, flown) - beat * 5;
    place(canvas, art.star, x, y, scale, (flown - 1) * 144 + beat * 12);
  }
}

function drawBalloons(canvas, world, art) {
  const count = Math.round(world.width / BALLOON_SPACING);
  for (let i = 0; i < count; i++) {
    const delay = ((i * 0.45) % 1) * LAST_BALLOON_DELAY;
    const risen = (world.score.sinceParty - delay) / (PARTY_SECONDS - LAST_BALLOON_DELAY);
    const sway = wave(world.time, 0.4, i * 0.3);
    const x = ((i + 0.5) / count) * world.width + sway * 12;
    place(
      canvas,
      art.balloons[i % art.balloons.length],
      x,
      mix(world.height + 50, -110, risen),
      1,
      sway * 7,
    );
  }
}

function drawRipples(canvas, world, art) {
  for (let i = 0; i < world.ripples.items.length; i++) {
    const ripple = world.ripples.items[i];
    const spread = (world.time - ripple.at) / RIPPLE_SECONDS;
    if (spread < 1)
      place(canvas, art.ripple, ripple.x, ripple.y, 0.55 + spread * 0.7, 0, 1 - spread);
  }
}

export function draw(canvas, world, art) {
  place(canvas, art.sky);
  animate(canvas, art.clouds, world);
  place(canvas, art.park);
  animate(canvas, art.bunting, world);
  drawStand(canvas, world, art);
  drawNet(canvas, world.net, art);
  drawShadows(canvas, world, art);
  drawBalls(canvas, world, art, true);
  placeAll(canvas, art.goalFrame);
  perform(canvas, art.keeper, world.keeper);
  drawBalls(canvas, world, art, false);
  if (isPartying(world.score)) drawBalloons(canvas, world, art);
  drawStars(canvas, world, art);
  drawParticles(canvas, world.confetti, art.confetti);
  drawRipples(canvas, world, art);
  drawParticles(canvas, world.specks, art.specks);
}
