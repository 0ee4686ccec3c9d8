import { CALLS, MOUTH_RATE } from "../../data/calls.js";
import words from "../../locales/en/animalWords.js";
import { GLYPHS, word, wordWidth } from "../../scenes/art/lettering.js";
import * as scene from "../../scenes/interactive/animal-sounds/scene.js";
import { BUBBLE } from "../../scenes/interactive/animal-sounds/speech.js";
import { setWord } from "../../scenes/interactive/animal-sounds/speechArt.js";
import { roughHandling } from "../../scripts/scenes/baby.js";
import { LANDSCAPE, PORTRAIT, simulate, TABLET } from "../../scripts/scenes/playback.js";

const KINDS = ["cat", "cow", "dog", "duck", "frog", "horse", "owl", "pig", "rooster", "sheep"];
const SCREENS = [
  PORTRAIT,
  LANDSCAPE,
  TABLET,
  { width: 320, height: 568 },
  { width: 360, height: 880 },
  { width: 600, height: 600 },
];
const COW = [110, 335];
const SKY = [195, 60];

const names = (farm) => farm.events.map((event) => event.name);
const gapsOf = (events) => events.slice(1).map((event, i) => event.at - events[i].at);
const find = (farm, kind) => farm.world.animals.find((animal) => animal.kind === kind);
const onScreen = ({ world }) => world.animals.filter(({ x }) => x > 50 && x < world.width - 50);

function touch(farm, [x, y]) {
  farm.tap(x, y);
  farm.frame();
}

/** Plays at 20 frames a second, slapped or left alone, and calls `watch` after each frame. */
function observe({ seconds, rough, ...options }, watch) {
  const farm = simulate(scene, options);
  const handle = roughHandling(farm, 3);
  for (let frame = 0; frame < seconds * 20; frame++) {
    if (rough) handle(1 / 20);
    farm.frame(1 / 20);
    watch(farm);
  }
}

describe("animal-sounds", () => {
  it.each(KINDS)("brings on the %s, which answers with its call, trick and word", (kind) => {
    const farm = simulate(scene);
    const ready = (animal) => animal?.doing === "staying" && animal.bubble.open === 0;
    while (!ready(find(farm, kind)) && farm.world.time < 100) farm.frame();
    const animal = find(farm, kind);
    farm.events.length = 0;
    touch(farm, [animal.x, animal.y - 90]);
    expect(farm.events).toMatchObject([{ name: `${kind}-${animal.take}`, touched: true }]);
    farm.play(0.7);
    expect([animal.act, animal.bubble.open]).toEqual([1, 1]);
  });

  it("alternates the takes", () => {
    const farm = simulate(scene);
    for (let tap = 0; tap < 4; tap++) {
      touch(farm, COW);
      farm.play(3.5);
    }
    expect(names(farm)).toEqual(["cow-0", "cow-1", "cow-0", "cow-1"]);
  });

  it("counts a near miss as a touch, and twinkles for a real one", () => {
    const answerTo = (point) => {
      const farm = simulate(scene);
      touch(farm, point);
      return names(farm);
    };
    const points = [[2, 330], [228, 320], [110, 212], [110, 450], SKY];
    expect(points.flatMap(answerTo)).toEqual(["cow-0", "cow-0", "cow-0", "cow-0", "twinkle-0"]);
  });

  it.each([
    [2, 20, -1],
    [388, 840, 1],
  ])("turns every gaze towards a touch at %i, %i", (x, y, direction) => {
    const farm = simulate(scene);
    touch(farm, [x, y]);
    farm.play(0.6);
    for (const animal of farm.world.animals) {
      expect(animal.lookX * animal.facing * direction).toBeGreaterThan(0.8);
      expect(animal.lookY * direction).toBeGreaterThan(0.8);
    }
  });

  it.each([false, true])("moves the mouth with the call in real time (calm: %s)", (calm) => {
    const farm = simulate(scene, { calm });
    farm.tap(...COW);
    for (const opening of [...CALLS.cow[0].slice(1), 0, 0]) {
      farm.frame(1 / MOUTH_RATE);
      expect(find(farm, "cow").mouth).toBeCloseTo(opening);
    }
  });

  it.each([
    ["a call finish", COW, Math.min(...CALLS.cow.map((take) => take.length)) / MOUTH_RATE + 0.5],
    ["a twinkle ring", SKY, 0.35],
  ])("lets %s under a dragging fist", (_, [x, y], shortestGap) => {
    const farm = simulate(scene);
    const knuckles = [0, 1, 2];
    knuckles.forEach((id) => farm.press(id, x, y + id * 12));
    for (let frame = 0; frame < 600; frame++) {
      knuckles.forEach((id) => farm.move(id, x + Math.sin(frame / 3) * 50, y + id * 12));
      farm.frame();
    }
    expect(farm.events.length).toBeGreaterThan(2);
    expect(Math.min(...gapsOf(farm.events))).toBeGreaterThan(shortestGap);
  });

  it("plays all ten calls by itself, one at a time and without haptics", () => {
    const farm = simulate(scene);
    farm.play(120);
    expect(farm.events[0].at).toBeLessThan(5);
    expect(new Set(names(farm).map((name) => name.split("-")[0]))).toEqual(new Set(KINDS));
    expect(Math.min(...gapsOf(farm.events))).toBeGreaterThan(4);
    expect(farm.events.some((event) => event.touched)).toBe(false);
  });

  it.each(SCREENS)("keeps three or four animals, and every word, on $width x $height", (screen) => {
    const counts = new Set();
    const margins = [];
    for (const rough of [false, true]) {
      observe({ screen, rough, seconds: 240 }, (farm) => {
        const { width, height, animals } = farm.world;
        counts.add(new Set(onScreen(farm).map((animal) => animal.kind)).size);
        for (const { open, x, y, scale } of animals.map((animal) => animal.bubble)) {
          const across = Math.min(x, width - x) - (BUBBLE.width * scale) / 2;
          const down = Math.min(y, height - y) - (BUBBLE.height * scale) / 2;
          if (open > 0) margins.push(Math.min(across, down));
        }
      });
    }
    expect(counts).toEqual(new Set([3, 4]));
    expect(margins.reduce((least, margin) => Math.min(least, margin))).toBeGreaterThan(5);
  });

  it.each([false, true])(
    "leaves nobody stuck on or off stage in an hour (slapped: %s)",
    (rough) => {
      const changedAt = Object.fromEntries(KINDS.map((kind) => [kind, 0]));
      let before = [];
      let longest = 0;
      observe({ screen: LANDSCAPE, rough, seconds: 3600 }, (farm) => {
        const now = onScreen(farm).map((animal) => animal.kind);
        for (const kind of KINDS) {
          if (now.includes(kind) !== before.includes(kind)) changedAt[kind] = farm.world.time;
          longest = Math.max(longest, farm.world.time - changedAt[kind]);
        }
        before = now;
      });
      expect(longest).toBeLessThan(rough ? 300 : 180);
    },
  );

  it("keeps the same animals when the phone is turned", () => {
    const upright = simulate(scene);
    upright.play(40);
    const turned = simulate(scene, { screen: LANDSCAPE, previous: upright.world });
    expect(onScreen(turned).map(({ kind }) => kind)).toEqual(
      upright.world.animals.map(({ kind }) => kind),
    );
  });

  it.each(Object.values(words))("writes %s whole and large in its bubble", (text) => {
    const { lines, height } = setWord(text);
    expect([...lines.join("")].filter((character) => GLYPHS[character]).join("")).toBe(text);
    expect(height).toBeGreaterThan(16);
    for (const letters of lines) expect(wordWidth(letters, height)).toBeLessThan(BUBBLE.width);
  });
});

describe("the lettering", () => {
  it("has a different drawing for each letter and digit", () => {
    const characters = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789!-";
    expect(new Set([...characters].map((character) => GLYPHS[character].data)).size).toBe(64);
  });

  it("drops accents from a word, and leaves a space for a glyph that it lacks", () => {
    expect(word("Mäh!", 30, "#000000")).toEqual(word("Mah!", 30, "#000000"));
    expect(word("a?b", 30, "#000000")).toEqual(word("a b", 30, "#000000"));
  });
});
