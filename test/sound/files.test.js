import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { AMBIENCES, EFFECTS } from "../../assets/sounds/index.js";
import { CALLS, MOUTH_RATE } from "../../data/calls.js";
import { SCENES } from "../../data/scenes.js";
import { cut, decode, duration, energy, level, loudest, peak, strongestNote } from "./measure.js";

const FOLDER = path.join(__dirname, "../../assets/sounds");
const DECODER_DELAY = 0.046;

const numbered = (name, count) => Array.from({ length: count }, (_, index) => `${name}-${index}`);
const ANIMALS = ["cow", "sheep", "duck", "cat", "dog", "pig", "horse", "rooster", "owl", "frog"];
const TAKES = ANIMALS.flatMap((animal) => numbered(animal, 2));
const POPS = numbered("pop", 8);
const EVENTS = {
  bubbles: [...POPS, "blow", "split", "friend", "trail"],
  "ball-kick": [...numbered("kick", 3), "bounce", "post", "rustle", "goal", "party", "star"],
  "animal-sounds": [...numbered("twinkle", 3), ...TAKES],
};
const WITH_SOUND = SCENES.filter((scene) => scene.soundAsset);

const names = readdirSync(FOLDER).filter((name) => name.endsWith(".mp3"));
const files = names.map((name) => readFileSync(path.join(FOLDER, name)));
const sounds = decode(files);
const soundOf = (name) => sounds[names.indexOf(`${name}.mp3`)];

function effect(scene, name) {
  const [start, length] = EFFECTS[scene].clips[name];
  return cut(soundOf(`effects-${scene}`), start + DECODER_DELAY, length);
}

const spread = (values) => Math.max(...values) - Math.min(...values);

test.each(names)("%s decodes and does not clip", (name) => {
  const sound = sounds[names.indexOf(name)];
  expect(sound.errors).toBe(0);
  expect(duration(sound)).toBeGreaterThan(3);
  expect(peak(sound)).toBeLessThan(-2);
  expect(peak(sound)).toBeGreaterThan(-20);
});

test("the sounds stay small", () => {
  expect(Buffer.concat(files).length).toBeLessThan(1_300_000);
});

describe("ambiences", () => {
  const loopOf = (scene) => soundOf(`ambience-${scene.soundAsset}`);

  test("every scene with sound has its own", () => {
    expect(Object.keys(AMBIENCES).sort()).toEqual(
      WITH_SOUND.map((scene) => scene.soundAsset).sort(),
    );
    expect(new Set(files.map((bytes) => bytes.toString("base64"))).size).toBe(files.length);
  });

  test("they match in level, and are quieter where effects play over them", () => {
    const levels = (interactive) =>
      WITH_SOUND.filter((scene) => scene.interactive === interactive)
        .map(loopOf)
        .map(level);
    expect(spread(levels(false))).toBeLessThan(1.5);
    expect(spread(levels(true))).toBeLessThan(1.5);
    expect(Math.max(...levels(true))).toBeLessThan(Math.min(...levels(false)) - 4);
  });

  test.each(WITH_SOUND)("$id is near silence on both sides of its seam", (scene) => {
    const loop = loopOf(scene);
    expect(peak(cut(loop, 0, 0.09))).toBeLessThan(-45);
    expect(peak(cut(loop, duration(loop) - 0.2, 0.2))).toBeLessThan(-45);
  });
});

describe.each(Object.keys(EVENTS))("the effects of %s", (scene) => {
  const clips = Object.values(EFFECTS[scene].clips);
  const sprite = soundOf(`effects-${scene}`);

  test("cover the scene's events, each audible and none loud", () => {
    expect(Object.keys(EFFECTS[scene].clips).sort()).toEqual([...EVENTS[scene]].sort());
    for (const name of EVENTS[scene]) {
      expect(loudest(effect(scene, name))).toBeGreaterThan(-34);
      expect(loudest(effect(scene, name))).toBeLessThan(-18);
    }
  });

  test("are each followed by silence to pause in", () => {
    for (const [start, length] of clips) {
      expect(level(cut(sprite, start + DECODER_DELAY + length, 0.35))).toBeLessThan(-65);
    }
  });

  test("are whole when decoding starts at the byte that a player seeks to", () => {
    const bytes = files[names.indexOf(`effects-${scene}.mp3`)];
    const byteAt = (time) => Math.round((bytes.length * time) / duration(sprite));
    const entered = decode(
      clips.map(([start, length]) => bytes.subarray(byteAt(start), byteAt(start + length + 0.2))),
    );
    clips.forEach(([start, length], index) => {
      expect(energy(entered[index]) / energy(cut(sprite, start, length + 0.2))).toBeCloseTo(1, 2);
    });
  });
});

test("the pops climb the C major pentatonic scale, equally loud", () => {
  const pops = POPS.map((name) => effect("bubbles", name));
  const notes = pops.map((pop) => strongestNote(cut(pop, 0.1, 0.25)));
  expect(notes).toEqual([67, 69, 72, 74, 76, 79, 81, 84]);
  expect(spread(pops.map(loudest))).toBeLessThan(1);
});

describe("animal calls", () => {
  test("are equally loud, and short", () => {
    const calls = TAKES.map((name) => effect("animal-sounds", name));
    expect(spread(calls.map(loudest))).toBeLessThan(1.5);
    expect(Math.max(...calls.map(duration))).toBeLessThanOrEqual(2.2);
  });

  test.each(TAKES)("the mouth follows %s", (name) => {
    const [animal, take] = name.split("-");
    const track = CALLS[animal][take];
    const [start, length] = EFFECTS["animal-sounds"].clips[name];
    const call = cut(soundOf("effects-animal-sounds"), start, DECODER_DELAY + length);
    const levelAt = (index) => level(cut(call, index / MOUTH_RATE, 1 / MOUTH_RATE));
    const quiet = loudest(call) - 20;

    expect(Math.abs(track.length / MOUTH_RATE - duration(call))).toBeLessThan(0.06);
    expect([track[0], Math.max(...track), track.at(-1)]).toEqual([0, 1, 0]);
    expect(levelAt(track.indexOf(1))).toBeGreaterThan(loudest(call) - 3);
    expect(track.filter((opening, index) => opening > 0.2 && levelAt(index) < quiet)).toEqual([]);
  });
});
