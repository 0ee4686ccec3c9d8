import { SCENES } from "../../data/scenes.js";
import { launchWith } from "./nativeModules.js";
import { readSource, ROOT } from "./sources.js";

const MODULE_SOURCES = { ios: "SystemBridgeModule.swift", android: "SystemBridgeModule.kt" };

/** The stand-in has exactly the functions that the platform's native source defines. */
function bridgeOf(platform) {
  const definitions = readSource(MODULE_SOURCES[platform]).matchAll(
    /\b(Async)?Function(?:<\w+>)?\("(\w+)"\)/g,
  );
  return Object.fromEntries(
    [...definitions].map(([, isAsync, name]) => [name, jest.fn(isAsync && (async () => {}))]),
  );
}

function launch(platform) {
  const { SystemBridge } = launchWith({
    SystemBridge: platform ? bridgeOf(platform) : null,
    FileSystem: {
      ...jest.requireActual(`${ROOT}/node_modules/expo-file-system/mocks/FileSystem.ts`),
      documentDirectory: "file:///app/Documents/",
      appleSharedContainers: platform === "ios" ? { group: "file:///group" } : undefined,
    },
  });
  return { bridge: SystemBridge, system: require("../../services/system.js").system };
}

const folder = (uri) => uri.replace(/\/$/, "");

test("the database is in the App Group on iOS, and in expo-sqlite's folder elsewhere", () => {
  expect(folder(launch("ios").system.databaseDirectory)).toBe("file:///group/SQLite");
  expect(launch("android").system.databaseDirectory).toBeUndefined();
  expect(launch(null).system.databaseDirectory).toBeUndefined();
});

describe.each(["ios", "android"])("on %s", (platform) => {
  test("offsets come from the system, also at UTC", () => {
    const { system, bridge } = launch(platform);
    const cachedZone = jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(300);
    bridge.offsetAt.mockImplementation((instant) => (instant < 1000 ? 0 : 345));
    expect([system.offsetAt(999), system.offsetAt(1000)]).toEqual([0, 345]);
    cachedZone.mockRestore();
  });

  test("widgets refresh and answers are spoken", async () => {
    const { system, bridge } = launch(platform);
    await system.refreshWidgets();
    await system.speak("4 minutes");
    expect(bridge.refreshWidgets).toHaveBeenCalledTimes(1);
    expect(bridge.speak.mock.calls).toEqual([["4 minutes"]]);
  });

  test("every scene is offered to search, with every category among the first", async () => {
    const { system, bridge } = launch(platform);
    await system.prepare(SCENES);
    const [[entries]] = bridge.indexScenes.mock.calls;
    const scenes = entries.map(({ url }) =>
      SCENES.find(({ id }) => url === `liftling://scene/${id}`),
    );

    expect(new Set(scenes)).toEqual(new Set(SCENES));
    expect(entries[0]).toEqual({
      url: "liftling://scene/bubbles",
      title: "Bubbles",
      keywords: expect.arrayContaining(["pop"]),
    });
    const categories = (list) => new Set(list.map(({ category }) => category));
    expect(categories(scenes.slice(0, 13))).toEqual(categories(SCENES));
  });

  test.each([
    [
      "throws",
      () => {
        throw new Error("Refused");
      },
    ],
    ["rejects", () => Promise.reject(new Error("Refused"))],
  ])("a module that %s stops nothing", async (_, fail) => {
    const { system, bridge } = launch(platform);
    Object.values(bridge)
      .filter(jest.isMockFunction)
      .forEach((native) => native.mockImplementation(fail));

    await expect(system.refreshWidgets()).resolves.toBeUndefined();
    await expect(system.prepare(SCENES)).resolves.toBeUndefined();
    await expect(system.speak("Hello")).resolves.toBeUndefined();
    await expect(system.guard(async () => "saved")).resolves.toBe("saved");
  });
});

describe("on iOS alone", () => {
  test("both data folders are kept out of backups, even if search fails", async () => {
    const { system, bridge } = launch("ios");
    bridge.indexScenes.mockRejectedValue(new Error("No index"));
    await system.prepare(SCENES);
    expect(bridge.excludeFromBackup.mock.calls.flat().map(folder)).toEqual([
      "file:///group/SQLite",
      "file:///app/Documents/photos",
    ]);
  });

  test.each(["resolve", "reject"])("a background task spans a job that will %s", async (end) => {
    const { system, bridge } = launch("ios");
    const events = [];
    const later = (event) => new Promise(setImmediate).then(() => events.push(event));
    bridge.beginBackgroundTask.mockImplementation(() => later("begin").then(() => 7));
    bridge.endBackgroundTask.mockImplementation(async (task) => events.push(`end ${task}`));

    await Promise.allSettled([system.guard(() => later("work").then(() => Promise[end]()))]);
    expect(events).toEqual(["begin", "work", "end 7"]);
  });
});

test.each(["ios", "android", null])("guard settles as its job does (%s)", async (platform) => {
  const { system } = launch(platform);
  const error = new Error("Disk full");
  await expect(system.guard(async () => 42)).resolves.toBe(42);
  await expect(system.guard(() => Promise.reject(error))).rejects.toBe(error);
});

describe("without the native module", () => {
  test.each([
    [-330, 330],
    [480, -480],
    [0, 0],
  ])("JavaScript's offset %d becomes %d minutes east", (west, east) => {
    const { system } = launch(null);
    const zone = jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(west);
    expect(system.offsetAt(0)).toBe(east);
    zone.mockRestore();
  });

  test("the app starts, and an answer goes to the screen reader", async () => {
    const { system } = launch(null);
    await system.prepare(SCENES);
    await system.refreshWidgets();
    await system.speak("4 minutes");
    const { AccessibilityInfo } = require("react-native");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("4 minutes");
  });
});
