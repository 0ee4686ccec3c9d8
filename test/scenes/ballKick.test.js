import { IN_PLAY } from "../../scenes/interactive/ball-kick/balls.js";
import { ballScreenY, NET_DEPTH } from "../../scenes/interactive/ball-kick/layout.js";
import { bulgeOf } from "../../scenes/interactive/ball-kick/net.js";
import * as scene from "../../scenes/interactive/ball-kick/scene.js";
import { isPartying } from "../../scenes/interactive/ball-kick/score.js";
import { between, createRandom } from "../../scenes/kit/random.js";
import { roughHandling } from "../../scripts/scenes/baby.js";
import { LANDSCAPE, PORTRAIT, simulate, TABLET } from "../../scripts/scenes/playback.js";

const SCREENS = Object.entries({ portrait: PORTRAIT, landscape: LANDSCAPE, tablet: TABLET });

const heard = (game, name) => game.events.filter((event) => event.name.startsWith(name));
const litStars = ({ world }) => world.score.stars.filter((star) => star.shown > 0.5).length;
const flying = (pool) => pool.items.filter((item) => item.age < item.life).length;

function pointOf({ world }, ball) {
  return [ball.x, ballScreenY(world.layout, ball)].map((units) => units * world.pointsPerUnit);
}

function slapAnywhere(game, random) {
  game.tap(between(random, 0, game.screen.width), between(random, 0, game.screen.height));
}

function playUntil(game, isDone, seconds = 4) {
  for (let frame = 0; frame < seconds * 60 && !isDone(); frame++) game.frame();
  expect(isDone()).toBe(true);
}

function scoreWith(game, ball) {
  const before = game.world.score.goals;
  game.tap(...pointOf(game, ball));
  playUntil(game, () => game.world.score.goals > before);
}

describe("ball-kick", () => {
  it.each([0, 1, 2])("kicks ball %i on a tap just outside it, with spin and squash", (kind) => {
    const game = simulate(scene, { screen: LANDSCAPE });
    const ball = game.world.balls[kind];
    const pose = [...ball.pose];
    const [x, y] = pointOf(game, ball);
    game.tap(x + ball.radius + 25, y);
    game.frame();
    expect(game.events).toMatchObject([{ name: `kick-${kind}`, touched: true }]);
    expect(ball.vy).toBeLessThan(-100);
    expect(ball.z).toBeGreaterThan(0);
    expect(ball.dent).toBeGreaterThan(0.1);
    expect(ball.pose).not.toEqual(pose);
  });

  it.each([
    [1, 0],
    [-1, 0],
    [0, 1],
    [-1, -1],
  ])("kicks along a swipe of %i, %i", (dx, dy) => {
    const game = simulate(scene, { screen: LANDSCAPE });
    const ball = game.world.balls[1];
    const [x, y] = pointOf(game, ball);
    game.press(1, x, y);
    game.play(0.05);
    game.move(1, x + dx * 30, y + dy * 30);
    game.frame();
    expect(
      [ball.vx, ball.vy].map((speed) => (Math.abs(speed) < 50 ? 0 : Math.sign(speed))),
    ).toEqual([dx, dy]);
    expect(heard(game, "kick")).toHaveLength(1);
  });

  it("kicks a ball that a fast swipe crosses between two frames", () => {
    const game = simulate(scene);
    const [, y] = pointOf(game, game.world.balls[0]);
    game.press(1, 5, y + 30);
    game.frame();
    game.move(1, 385, y + 30);
    game.frame();
    expect(game.world.balls[0].vx).toBeGreaterThan(300);
  });

  it("answers a touch on the grass with a rustle, petals and a hop", () => {
    const game = simulate(scene);
    game.tap(20, 830);
    game.frame();
    expect(game.events).toMatchObject([{ name: "rustle", touched: true }]);
    expect(flying(game.world.specks)).toBeGreaterThan(0);
    expect(game.world.balls.filter((ball) => ball.z > 0)).toHaveLength(1);
  });

  it.each([-1, 1])("rolls every ball with a tilt of %i", (lean) => {
    const game = simulate(scene, { screen: LANDSCAPE });
    game.tilt(lean, 0);
    game.play(1.3);
    for (const ball of game.world.balls) expect((ball.x - ball.homeX) * lean).toBeGreaterThan(50);
  });

  it("bounces a ball off a post", () => {
    const game = simulate(scene, { screen: LANDSCAPE });
    const { layout, balls } = game.world;
    Object.assign(balls[0], { x: layout.centre + layout.goalHalf - 8, y: 90, vy: -400 });
    game.play(0.3);
    expect(game.events).toMatchObject([{ name: "post", touched: false }]);
    expect(balls[0].vy).toBeGreaterThan(100);
  });

  it("passes a knock from ball to ball, and on to the edge and back", () => {
    const game = simulate(scene, { screen: LANDSCAPE });
    const [football, , toy] = game.world.balls;
    Object.assign(football, { y: toy.y, vx: 500 });
    playUntil(game, () => toy.vx > 200, 1);
    expect(football.vx).toBeLessThan(100);
    playUntil(game, () => toy.vx < -50, 1);
    expect(heard(game, "bounce")).toHaveLength(2);
  });

  it("plays the same at 30, 60 and 120 Hz", () => {
    const [slow, usual, fast] = [30, 60, 120].map((rate) => {
      const game = simulate(scene);
      const random = createRandom(5);
      for (let second = 0; second < 40; second++) {
        if (second < 25) slapAnywhere(game, random);
        game.play(1, rate);
      }
      return {
        goals: game.world.score.goals,
        at: game.world.balls.map(({ x, y, z }) => [x, y, z]),
      };
    });
    expect(usual.goals).toBeGreaterThan(3);
    expect(slow).toEqual(usual);
    expect(fast).toEqual(usual);
  });

  describe.each(SCREENS)("in %s", (_, screen) => {
    it.each([1, 2, 3])("scores at least every 8 s from random slaps, with seed %i", (seed) => {
      const game = simulate(scene, { screen, seed });
      const random = createRandom(seed + 50);
      for (let second = 0; second < 300; second++) {
        slapAnywhere(game, random);
        game.play(1, 30);
      }
      expect(300 / game.world.score.goals).toBeLessThanOrEqual(8);
    });

    it("lets no ball escape or stick in an hour of slaps and tilts", () => {
      const game = simulate(scene, { screen });
      const { balls, layout, width } = game.world;
      const random = createRandom(9);
      const isInside = (ball) =>
        Math.abs(ball.x - width / 2) <= width / 2 - ball.radius + 1 &&
        ball.y >= -NET_DEPTH &&
        ball.y <= layout.depth + 1 &&
        ballScreenY(layout, ball) >= ball.radius &&
        (ball.y >= 0 || Math.abs(ball.x - layout.centre) < layout.goalHalf);
      const lastSeen = balls.map(() => ({ onPitch: 0, inGoal: 0 }));
      const longestWait = { onPitch: 0, inGoal: 0 };
      let escapes = 0;
      for (let frame = 0; frame < 3600 * 20; frame++) {
        if (frame % 20 === 0) slapAnywhere(game, random);
        if (frame % 300 === 0) game.tilt(between(random, -1, 1), between(random, -1, 1));
        game.frame(1 / 20);
        for (const ball of balls) {
          const seen = lastSeen[ball.kind];
          if (!isInside(ball)) escapes++;
          seen[ball.state === IN_PLAY ? "onPitch" : "inGoal"] = game.world.time;
          longestWait.onPitch = Math.max(longestWait.onPitch, game.world.time - seen.onPitch);
          longestWait.inGoal = Math.max(longestWait.inGoal, game.world.time - seen.inGoal);
        }
      }
      expect(escapes).toBe(0);
      expect(longestWait.onPitch).toBeLessThan(3);
      expect(longestWait.inGoal).toBeLessThan(180);
    });

    it("has the keeper dive clear of every shot", () => {
      for (let seed = 0; seed < 30; seed++) {
        const game = simulate(scene, { screen, seed });
        const { balls, keeper } = game.world;
        scoreWith(game, balls[seed % 3]);
        const scorer = balls.find((ball) => ball.state !== IN_PLAY);
        expect(Math.abs(keeper.rotation)).toBeGreaterThan(45);
        expect(Math.abs(keeper.x - scorer.x)).toBeGreaterThan(scorer.radius);
      }
    });

    it("celebrates a goal and sends the ball back", () => {
      const game = simulate(scene, { screen });
      const { balls, net, fans, confetti, layout } = game.world;
      scoreWith(game, balls[2]);
      playUntil(game, () => bulgeOf(net) > 0.5, 0.6);
      expect(flying(confetti)).toBeGreaterThan(10);
      playUntil(game, () => fans.every((fan) => fan.cheer > 0.9), 1);
      playUntil(game, () => balls[2].state === IN_PLAY && balls[2].y > layout.depth * 0.4, 3);
      expect([heard(game, "goal").length, heard(game, "star").length, litStars(game)]).toEqual([
        1, 1, 1,
      ]);
    });

    it("plays by itself without haptics, with a party for every fifth goal", () => {
      const game = simulate(scene, { screen });
      const { score } = game.world;
      for (const parties of [0, 1]) {
        playUntil(game, () => score.goals === parties * 5 + 4, 45);
        expect([litStars(game), isPartying(score), heard(game, "party").length]).toEqual([
          4,
          false,
          parties,
        ]);
        playUntil(game, () => score.goals === parties * 5 + 5, 20);
        game.play(1);
        expect([litStars(game), isPartying(score), heard(game, "party").length]).toEqual([
          5,
          true,
          parties + 1,
        ]);
      }
      expect(new Set(heard(game, "kick").map((event) => event.name)).size).toBe(3);
      expect(game.events.filter((event) => event.touched)).toEqual([]);
    });
  });

  it("keeps its stars through a rotation", () => {
    const game = simulate(scene);
    scoreWith(game, game.world.balls[1]);
    scoreWith(game, game.world.balls[2]);
    expect(litStars(simulate(scene, { screen: LANDSCAPE, previous: game.world }))).toBe(2);
  });

  it("spaces its sounds under ten slapping, dragging fingers", () => {
    const game = simulate(scene);
    const handle = roughHandling(game, 3);
    for (let frame = 0; frame < 60 * 60; frame++) {
      handle(1 / 60);
      game.frame();
    }
    expect(heard(game, "kick").length).toBeGreaterThan(30);
    expect(game.events.length / 60).toBeLessThan(8);
  });

  it.each([
    [1, 0],
    [-1, 1],
    [0, -1],
  ])("stays gentle when propped at a tilt of %i, %i", (x, y) => {
    const game = simulate(scene);
    game.tilt(x, y);
    game.play(120);
    expect(game.world.score.goals).toBeGreaterThan(5);
    expect(game.events.length).toBeLessThan(130);
  });
});
