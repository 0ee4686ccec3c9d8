import { launchOn, settle } from "./native/platform.js";

const FOLDER = "react-native/Libraries/Components/AccessibilityInfo";

const SYSTEMS = {
  ios: {
    module: "NativeAccessibilityManager",
    announce: "announceForAccessibilityWithOptions",
    isReduceMotionEnabled: ["getCurrentReduceMotionState", "reduceMotionChanged"],
    isScreenReaderEnabled: ["getCurrentVoiceOverState", "screenReaderChanged"],
  },
  android: {
    module: "NativeAccessibilityInfo",
    announce: "announceForAccessibility",
    isReduceMotionEnabled: ["isReduceMotionEnabled", "reduceMotionDidChange"],
    isScreenReaderEnabled: ["isTouchExplorationEnabled", "touchExplorationDidChange"],
  },
};

function launch(platform, native) {
  launchOn(platform);
  jest.dontMock(`${FOLDER}/AccessibilityInfo`);
  jest.doMock(`${FOLDER}/${SYSTEMS[platform].module}`, () => ({
    __esModule: true,
    default: native,
  }));
  return require("../../services/accessibility.js");
}

describe.each(["ios", "android"])("on %s", (platform) => {
  test.each([
    ["isReduceMotionEnabled", "reduceMotionChanged"],
    ["isScreenReaderEnabled", "screenReaderChanged"],
  ])("%s is read at launch and then followed", async (query, event) => {
    const [nativeQuery, nativeEvent] = SYSTEMS[platform][query];
    const { watchSystemSetting } = launch(platform, { [nativeQuery]: (answer) => answer(true) });
    const { DeviceEventEmitter } = require("react-native");
    const setting = watchSystemSetting(query, event);
    const seen = [];
    const unsubscribe = setting.subscribe(() => seen.push(setting.isOn()));
    await settle();
    DeviceEventEmitter.emit(nativeEvent, false);
    unsubscribe();
    DeviceEventEmitter.emit(nativeEvent, true);
    expect([seen, setting.isOn()]).toEqual([[true, false], true]);
  });

  test("a setting that cannot be read is off", async () => {
    const { watchSystemSetting } = launch(platform, null);
    const setting = watchSystemSetting("isReduceMotionEnabled", "reduceMotionChanged");
    await settle();
    expect(setting.isOn()).toBe(false);
  });

  test("an announcement reaches the screen reader", () => {
    const speak = jest.fn();
    launch(platform, { [SYSTEMS[platform].announce]: speak }).accessibility.announce("2 minutes");
    const options = platform === "ios" ? [{ queue: true }] : [];
    expect(speak.mock.calls).toEqual([["2 minutes", ...options]]);
  });
});
