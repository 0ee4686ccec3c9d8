// The services that the player holds while a scene runs.
import { launchOn, refusal, settle } from "./native/platform.js";

describe("orientation", () => {
  // The native modules' numbers for DEFAULT, PORTRAIT_UP and LANDSCAPE are 0, 3 and 5.
  test.each([
    ["portrait", 3],
    ["landscape", 5],
  ])("locks to %s, and lets go even if the lock was refused", async (way, lock) => {
    const lockAsync = jest.fn(refusal);
    launchOn("ios", { ExpoScreenOrientation: { lockAsync } });
    const release = require("../../services/orientation.js").orientation.lock(way);
    expect(release()).toBeUndefined();
    await settle();
    expect(lockAsync.mock.calls).toEqual([[lock], [0]]);
  });
});

describe("keepAwake", () => {
  function launch() {
    const tags = new Set();
    const ExpoKeepAwake = {
      activate: jest.fn((tag) => settle().then(() => tags.add(tag))),
      deactivate: jest.fn(async (tag) => tags.delete(tag)),
    };
    launchOn("android", { ExpoKeepAwake });
    const isAwake = () =>
      settle()
        .then(settle)
        .then(settle)
        .then(() => tags.size > 0);
    return { ExpoKeepAwake, isAwake, ...require("../../services/keepAwake.js") };
  }

  test("a release never overtakes its hold", async () => {
    const { keepAwake, isAwake } = launch();
    keepAwake.hold()();
    expect(await isAwake()).toBe(false);
    keepAwake.hold();
    expect(await isAwake()).toBe(true);
  });

  test("a refusal does not stop the next hold", async () => {
    const { keepAwake, isAwake, ExpoKeepAwake } = launch();
    ExpoKeepAwake.activate.mockImplementationOnce(refusal);
    ExpoKeepAwake.deactivate.mockImplementationOnce(refusal);
    keepAwake.hold()();
    keepAwake.hold();
    expect(await isAwake()).toBe(true);
  });
});

test("a haptic tap is soft, and a phone that cannot give one is no matter", async () => {
  const impactAsync = jest.fn(refusal);
  for (const ExpoHaptics of [{ impactAsync }, null]) {
    launchOn("ios", { ExpoHaptics });
    await expect(require("../../services/haptics.js").haptics.tap()).resolves.toBeUndefined();
  }
  expect(impactAsync.mock.calls).toEqual([["soft"]]);
});

describe.each(["ios", "android"])("tilt on %s", (platform) => {
  const [UPRIGHT, TOP_TO_THE_RIGHT, TOP_TO_THE_LEFT] = [1, 3, 4];

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function launch(facing, SystemBridge = {}) {
    const getOrientationAsync = jest.fn(async () => facing);
    const { ExponentAccelerometer: sensor } = launchOn(platform, {
      ExponentAccelerometer: { setUpdateInterval: async () => {} },
      ExpoScreenOrientation: { getOrientationAsync },
      SystemBridge,
    });
    const tilts = [];
    const stop = require("../../services/tilt.js").tilt.subscribe((tilt) => tilts.push(tilt));
    await jest.advanceTimersByTimeAsync(0);

    /** Gravity towards the phone's right and top edges. Android reports the push against it. */
    function lean(right, top) {
      const sign = platform === "android" ? -1 : 1;
      sensor.emit("accelerometerDidUpdate", { x: right * sign, y: top * sign, timestamp: 500 });
      return [tilts.at(-1).x + 0, tilts.at(-1).y + 0];
    }
    lean(0, 0);
    return { lean, stop, sensor, getOrientationAsync };
  }

  test.each([
    ["upright", UPRIGHT, [1, 0], [0, -1]],
    ["with its top to the left", TOP_TO_THE_LEFT, [0, -1], [-1, 0]],
    ["with its top to the right", TOP_TO_THE_RIGHT, [0, 1], [1, 0]],
  ])("points downhill on the screen of a phone %s", async (_, facing, rightDown, topDown) => {
    const { lean } = await launch(facing);
    expect([lean(0.5, 0), lean(0, 0.5)]).toEqual([rightDown, topDown]);
  });

  test("takes the display's own word on a tablet whose natural way up is landscape", async () => {
    const { lean } = await launch(TOP_TO_THE_LEFT, { quarterTurns: () => 0 });
    expect(lean(0.5, 0)).toEqual([1, 0]);
  });

  test("follows a half turn without waiting for an event", async () => {
    const { lean, getOrientationAsync } = await launch(TOP_TO_THE_LEFT);
    getOrientationAsync.mockImplementationOnce(refusal).mockResolvedValue(TOP_TO_THE_RIGHT);
    await jest.advanceTimersByTimeAsync(1000);
    expect(lean(0, 0.5)).toEqual([1, 0]);
  });

  test("leaves nothing running when stopped", async () => {
    const { stop, sensor } = await launch(UPRIGHT);
    stop();
    expect([sensor.listenerCount("accelerometerDidUpdate"), jest.getTimerCount()]).toEqual([0, 0]);
  });
});
