import { FRIEND_COUNT } from "../../scenes/art/sea/friends.js";
import { addBubble, MAX_BUBBLES } from "../../scenes/interactive/bubbles/bubbles.js";
import { RING_SECONDS } from "../../scenes/interactive/bubbles/effects.js";
import { AWAY, FREE, RIDING } from "../../scenes/interactive/bubbles/friends.js";
import * as scene from "../../scenes/interactive/bubbles/scene.js";
import { SMALL } from "../../scenes/interactive/bubbles/sizes.js";
import { roughHandling } from "../../scripts/scenes/baby.js";
import { LANDSCAPE, PORTRAIT, simulate, TABLET } from "../../scripts/scenes/playback.js";

const SCREENS = [PORTRAIT, LANDSCAPE, TABLET, { width: 320, height: 568 }];
const CLEAR_DEPTH = 1000;

const alive = ({ world }) => world.bubbles.filter((bubble) => bubble.alive);
const inView = (sea) => alive(sea).filter(({ y }) => y > 0 && y < sea.world.height);
const inClearWater = (sea) => alive(sea).filter(({ y }) => y < CLEAR_DEPTH);
const flying = (pool) => pool.items.filter(({ age, life }) => age < life);
const heard = ({ events }) => events.map(({ name }) => name);
const felt = ({ events }) => heard({ events: events.filter(({ touched }) => touched) });

/** Only the given bubbles ([x, y, radius]), in a sea so deep that new ones appear far below. */
function seaWith(...layout) {
  const sea = simulate(scene, { screen: { width: 390, height: CLEAR_DEPTH * 10 } });
  sea.world.bubbles.forEach((bubble) => (bubble.alive = false));
  const bubbles = layout.map(([x, y, radius]) =>
    Object.assign(addBubble(sea.world, x, y, radius), { radius, swollen: 1, bornAt: -1 }),
  );
  return [sea, ...bubbles];
}

function slap(sea, x, y) {
  sea.tap(x, y);
  sea.frame();
}

function dragAcross(sea, y) {
  sea.press(1, 20, y);
  for (let x = 20; x <= 370; x += 10) {
    sea.move(1, x, y);
    sea.frame();
  }
}

describe("bubbles that float", () => {
  it("rise, the small faster than the big, even with the phone tipped down", () => {
    const [sea, small, big] = seaWith([60, 600, 22], [260, 600, 90]);
    sea.tilt(0, 1);
    sea.play(3);
    expect(big.vy).toBeLessThan(-5);
    expect(small.y).toBeLessThan(big.y - 10);
  });

  it.each([-1, 1])("drift with a tilt of %d, and stay on the screen", (lean) => {
    const [sea, bubble] = seaWith([195, 600, 50]);
    sea.tilt(lean, 0);
    sea.play(3.5);
    expect((bubble.x - 195) * lean).toBeGreaterThan(50);
    expect((bubble.x - 195) * lean).toBeLessThan(145);
  });

  it("nudge one another apart, the smaller giving way", () => {
    const [sea, big, small] = seaWith([150, 600, 90], [240, 600, 30]);
    sea.play(0.6);
    expect(Math.hypot(big.x - small.x, big.y - small.y)).toBeGreaterThan(120);
    expect(small.x - 240).toBeGreaterThan(150 - big.x);
  });
});

describe("bubbles that are touched", () => {
  it.each(SCREENS)("include a big one mid-screen at first, at $width × $height", (screen) => {
    for (const seconds of [0, 1, 2, 3]) {
      const sea = simulate(scene, { screen, seed: seconds + 1 });
      sea.play(seconds);
      slap(sea, screen.width / 2, screen.height / 2);
      expect(felt(sea)).toEqual(["pop-1"]);
    }
  });

  it("pop at a near miss, with a ring, droplets and a push on their neighbours", () => {
    const [sea, , near, far] = seaWith([150, 500, 60], [260, 500, 30], [260, 100, 30]);
    slap(sea, 75, 500);
    const { rings, spray } = sea.world.effects;
    expect(inClearWater(sea)).toEqual([near, far]);
    expect(rings.filter(({ age }) => age < RING_SECONDS)).toMatchObject([{ x: 150, y: 500 }]);
    expect(flying(spray).length).toBeGreaterThan(6);
    expect(near.vx).toBeGreaterThan(60);
    expect(Math.abs(far.vx)).toBeLessThan(1);
  });

  it("sound a higher note the smaller they are", () => {
    const notes = [110, 92, 76, 60, 50, 40, 30, 21].flatMap((radius) => {
      const [sea] = seaWith([195, 500, radius]);
      slap(sea, 195, 500);
      return felt(sea);
    });
    expect(notes).toEqual([0, 1, 2, 3, 4, 5, 6, 7].map((note) => `pop-${note}`));
  });

  it("all pop under ten fingers at once, with one note", () => {
    const layout = Array.from({ length: 10 }, (_, i) => [100, 60 + i * 90, 24]);
    const [sea] = seaWith(...layout);
    layout.forEach(([x, y], finger) => sea.press(finger, x, y));
    sea.frame();
    expect(inClearWater(sea)).toEqual([]);
    expect(felt(sea)).toEqual(["pop-7"]);
  });

  it("split, if giant, into small ones that outlast the palm that hit them", () => {
    const [sea] = seaWith([195, 500, 110]);
    [150, 195, 240].forEach((x, finger) => sea.press(finger, x, 500));
    sea.play(1);
    expect(heard(sea).slice(0, 2)).toEqual(["pop-0", "split"]);
    expect(inClearWater(sea).filter(({ size }) => size <= SMALL[1])).toHaveLength(5);
  });

  it("let out a friend, who cheers and swims off the screen", () => {
    const sea = simulate(scene);
    const [friend] = sea.world.friends;
    expect(friend.state).toBe(RIDING);
    slap(sea, friend.x, friend.y);
    sea.play(0.8);
    expect(friend).toMatchObject({ state: FREE, joy: 1, mouth: 1 });
    expect(heard(sea)).toEqual(["pop-1", "friend"]);
    for (let frame = 0; frame < 240 && friend.state === FREE; frame++) sea.frame();
    expect(friend.state).toBe(AWAY);
    expect(friend.x).toBeGreaterThan(PORTRAIT.width + 80);
  });
});

describe("bubbles that are blown", () => {
  it("swell under a touch on open water, and can then be popped", () => {
    const [sea] = seaWith();
    slap(sea, 120, 400);
    expect(inClearWater(sea).map(({ x, y }) => [x, y].map(Math.round))).toEqual([[120, 400]]);
    sea.play(0.5);
    slap(sea, 120, 400);
    expect(felt(sea)).toEqual(["blow", expect.stringMatching(/^pop-/)]);
  });

  it("appear even when the pool is full", () => {
    const [sea] = seaWith(
      ...Array.from({ length: MAX_BUBBLES }, (_, i) => [99, 2000 + i * 70, 30]),
    );
    slap(sea, 120, 400);
    expect(inClearWater(sea)).toHaveLength(1);
  });

  it("trail behind a drag, with few sounds", () => {
    const [sea] = seaWith();
    dragAcross(sea, 500);
    expect(inClearWater(sea).length).toBeGreaterThanOrEqual(5);
    expect(flying(sea.world.effects.fizz).length).toBeGreaterThan(15);
    expect(felt(sea)).toEqual(["blow", "trail"]);
  });

  it("do not stop a drag from popping others in its way", () => {
    const [sea] = seaWith([260, 500, 60]);
    dragAcross(sea, 500);
    expect(felt(sea)).toContain("pop-3");
  });
});

describe("bubbles over time", () => {
  it.each(SCREENS)("play by themselves and free every friend, at $width × $height", (screen) => {
    const sea = simulate(scene, { screen });
    const freed = new Set();
    for (let second = 0; second < 300; second++) {
      sea.play(1, 30);
      sea.world.friends.forEach(({ state }, index) => state === FREE && freed.add(index));
    }
    expect(sea.events[0].at).toBeGreaterThan(3);
    expect(sea.events[0].at).toBeLessThan(6);
    expect(felt(sea)).toEqual([]);
    expect(heard(sea)).toContain("split");
    expect(freed.size).toBe(FRIEND_COUNT);
  });

  it("never run out, pile up or rattle in an hour of slapping", () => {
    const sea = simulate(scene);
    const { bubbles, effects } = sea.world;
    const poolSizes = () =>
      [bubbles, effects.rings, effects.spray.items, effects.fizz.items].map(({ length }) => length);
    const before = poolSizes();
    const handle = roughHandling(sea, 3);
    let fewest = Infinity;
    for (let frame = 0; frame < 3600 * 20; frame++) {
      handle(1 / 20);
      sea.frame(1 / 20);
      fewest = Math.min(fewest, inView(sea).length);
    }
    const lastMinute = heard({ events: sea.events.filter(({ at }) => at > 3540) });
    expect(fewest).toBeGreaterThanOrEqual(2);
    expect(poolSizes()).toEqual(before);
    expect(lastMinute).toEqual(expect.arrayContaining(["friend", "split", "blow", "trail"]));
    expect(lastMinute.length / 60).toBeLessThan(14);
  });
});
