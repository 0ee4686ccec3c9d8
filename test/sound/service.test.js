import { CHIME, EFFECTS } from "../../assets/sounds/index.js";
import { sound } from "../../services/sound.js";
import { device, LOAD_MS, resetDevice } from "./expoAudio.js";

jest.mock("expo-audio", () => require("./expoAudio.js"));
// Jest gives every asset the same number.
jest.mock("../../assets/sounds/ambience-animal-sounds.mp3", () => "farm");
jest.mock("../../assets/sounds/ambience-forest.mp3", () => "forest");
jest.mock("../../assets/sounds/effects-animal-sounds.mp3", () => "calls");
jest.mock("../../assets/sounds/chime.mp3", () => "chime");

const { clips } = EFFECTS["animal-sounds"];

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const held = () => device.players.filter((player) => !player.released);
const audible = () => held().filter((player) => player.running && !player.muted);
const audibleSources = () => audible().map((player) => player.source);
const effectsHeard = () =>
  device.heard
    .filter(({ source }) => source === "calls")
    .map(({ from }) => Object.keys(clips).find((name) => clips[name][0] === from));

let scene;

async function openFarm() {
  scene = sound.open("animal-sounds");
  await wait(2 * LOAD_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
  resetDevice();
});

afterEach(async () => {
  scene?.close();
  await wait(20_000);
  expect(device.faults).toEqual([]);
  expect(held()).toHaveLength(0);
  expect(jest.getTimerCount()).toBe(0);
});

describe("ambience", () => {
  test("plays only once the speaker is shared with other apps", async () => {
    await openFarm();
    expect(device.heard).toMatchObject([
      { source: "farm", mode: { interruptionMode: "mixWithOthers", playsInSilentMode: true } },
    ]);
  });

  test("loops, and fades in to a quiet level", async () => {
    scene = sound.open("forest");
    await wait(2 * LOAD_MS);
    expect(held()).toMatchObject([{ source: "forest", loop: true, running: true }]);
    const [player] = held();
    expect(player.volume).toBeLessThan(0.01);
    await wait(1000);
    const halfway = player.volume;
    await wait(5000);
    expect(halfway).toBeGreaterThan(0.05);
    expect(player.volume).toBeGreaterThan(2 * halfway);
    expect(player.volume).toBeLessThanOrEqual(0.5);
  });

  test.each([null, "no-such-scene"])("%s opens nothing", async (soundAsset) => {
    scene = sound.open(soundAsset);
    scene.play("cow-0");
    await wait(1000);
    expect(device.players).toHaveLength(0);
  });

  test("waits where sound is refused until the first touch", async () => {
    const original = globalThis.navigator;
    const userActivation = { hasBeenActive: false };
    globalThis.navigator = { userActivation };
    try {
      await openFarm();
      scene.play("cow-0");
      await wait(30_000);
      expect(device.heard).toEqual([]);
      userActivation.hasBeenActive = true;
      await wait(100);
      expect(audibleSources()).toEqual(["farm"]);
    } finally {
      globalThis.navigator = original;
    }
  });
});

describe("effects", () => {
  test("each starts at its own clip, also on a player used before", async () => {
    await openFarm();
    const names = [...Object.keys(clips), "cow-0", "cow-0"];
    for (const name of names) {
      scene.play(name);
      await wait(2500);
    }
    expect(effectsHeard()).toEqual(names);
    expect(device.players).toHaveLength(5);
    expect(device.players.every(({ options }) => options.keepAudioSessionActive)).toBe(true);
  });

  test.each([0, 150, 900])("one that starts %i ms late stops just after its end", async (ms) => {
    await openFarm();
    device.startMs = ms;
    scene.play("dog-0");
    await wait(3000);
    const [start, length] = clips["dog-0"];
    const overrun = Math.max(...held().map((player) => player.position)) - start - length;
    expect(audibleSources()).toEqual(["farm"]);
    expect(overrun).toBeGreaterThan(0.046);
    expect(overrun).toBeLessThan(0.2);
  });

  test.each(["pop-0", "constructor", undefined])("the name %s does nothing", async (name) => {
    await openFarm();
    scene.play(name);
    await wait(100);
    expect(effectsHeard()).toHaveLength(0);
  });

  test("a seek that misses plays nothing", async () => {
    device.seekable = false;
    await openFarm();
    scene.play("cow-0");
    await wait(100);
    expect(effectsHeard()).toHaveLength(0);
  });

  test("ten fingers make four sounds", async () => {
    await openFarm();
    Object.keys(clips).slice(0, 10).forEach(scene.play);
    await wait(100);
    expect(audibleSources()).toEqual(["farm", "calls", "calls", "calls", "calls"]);
  });

  test("a fifth replaces the one nearest its end, and plays in full", async () => {
    await openFarm();
    ["cow-0", "dog-0", "horse-0", "owl-1"].forEach(scene.play);
    await wait(200);
    const barking = held().find((player) => player.position === clips["dog-0"][0]);
    scene.play("rooster-0");
    await wait(clips["rooster-0"][1] * 1000);
    expect(barking).toMatchObject({ position: clips["rooster-0"][0], running: true });
  });

  test.each([
    [LOAD_MS, ["cow-0"]],
    [1500, []],
  ])("one asked for during a %i ms load gives %j", async (loadMs, heard) => {
    device.loadMs = loadMs;
    scene = sound.open("animal-sounds");
    scene.play("cow-0");
    await wait(3000);
    expect(effectsHeard()).toEqual(heard);
  });
});

describe("closing", () => {
  test("is silent at once and frees every player, at whatever moment it comes", async () => {
    for (let ms = 0; ms < 2 * LOAD_MS; ms += 3) {
      scene = sound.open("animal-sounds");
      scene.play("cow-0");
      await wait(ms);
      scene.close();
      const heard = device.heard.length;
      expect(audibleSources()).toEqual([]);
      scene.play("cow-1");
      await wait(200);
      expect(device.heard).toHaveLength(heard);
      expect(held()).toHaveLength(0);
    }
    expect(effectsHeard()).toContain("cow-0");
    expect(device.players.some((player) => player.registered)).toBe(false);
  });

  test("a new scene replaces the old one, whose late close leaves it alone", async () => {
    await openFarm();
    const farm = scene;
    scene = sound.open("forest");
    await wait(500);
    expect(held()).toHaveLength(1);
    farm.close();
    expect(audibleSources()).toEqual(["forest"]);
  });
});

test("the chime outlasts the scene, rings once at a time and frees its player", async () => {
  await openFarm();
  sound.chime();
  sound.chime();
  await wait(500);
  expect(held()).toHaveLength(6);
  scene.close();
  await wait(CHIME.clip[1] * 1000 - 500);
  expect(audibleSources()).toEqual(["chime"]);
  await wait(1000);
  expect(held()).toHaveLength(0);
});

describe("when audio fails", () => {
  test.each([
    "createAudioPlayer",
    "isLoaded",
    "seekTo",
    "play",
    "currentTime",
    "currentStatus",
    "pause",
    "remove",
  ])("a failing %s is not passed on, and no player leaks", async (call) => {
    device.failing.add(call);
    await openFarm();
    scene.play("dog-0");
    sound.chime();
    await wait(1000);
    scene.close();
    await wait(5000);
    expect(held()).toHaveLength(0);
  });

  test("a file that never loads is never played", async () => {
    device.loadMs = Infinity;
    await openFarm();
    sound.chime();
    await wait(20_000);
    expect(device.heard).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test("it stays silent rather than interrupt another app, and the next scene tries again", async () => {
    device.failing.add("setAudioModeAsync");
    await openFarm();
    scene.play("cow-0");
    await wait(500);
    expect(device.heard).toEqual([]);
    device.failing.clear();
    await openFarm();
    expect(audibleSources()).toEqual(["farm"]);
  });
});
