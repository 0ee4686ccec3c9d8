const { withAndroidManifest } = require("expo/config-plugins");

const { putElement } = require("./manifest.js");

// The camera permission implies these, and Google Play would hide the app from devices without.
const FEATURES = ["android.hardware.camera", "android.hardware.camera.autofocus"];

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const name of FEATURES) {
      putElement(mod.modResults.manifest, "uses-feature", {
        "android:name": name,
        "android:required": "false",
      });
    }
    return mod;
  });
