import { existsSync } from "node:fs";

import { launchWith } from "../../native/nativeModules.js";

/** As `launchWith`, on "ios" or "android", in a build without the app's own native module. */
export function launchOn(platform, standIns) {
  const modules = launchWith({ SystemBridge: null, ExpoGo: null, ...standIns });
  require("react-native").Platform.OS = platform;
  require("expo-modules-core").Platform.OS = platform;
  return modules;
}

/** Jest resolves files as iOS does. This gives a library its Android file, as Metro would. */
export function preferAndroidFile(path) {
  const file = require.resolve(`../../../node_modules/${path}.android.js`);
  const usual = file.replace(".android.js", "");
  jest.doMock(usual, () => jest.requireActual(file), { virtual: !existsSync(`${usual}.js`) });
}

export const settle = () => new Promise(setImmediate);

export const refusal = () => Promise.reject(new Error("The current activity is not available"));
