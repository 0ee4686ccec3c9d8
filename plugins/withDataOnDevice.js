// Closes the ways off the device that Expo's template and libraries open. It is listed first in
// app.json, which makes it run last, after the plugins whose additions it removes.
const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require("expo/config-plugins");

const { putElement } = require("./manifest.js");
const withAndroidFile = require("./withAndroidFile.js");

// Debug builds keep the permission, to reach Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

const EXCLUDE_EVERYTHING = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

// From Android 12, allowBackup="false" no longer stops the transfer to a new phone.
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_EVERYTHING}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_EVERYTHING}
  </device-transfer>
</data-extraction-rules>
`;

const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

const withClosedManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    // expo-camera asks Google Play to download a barcode scanner even when scanning is off.
    putElement(application, "meta-data", {
      "android:name": "com.google.mlkit.vision.DEPENDENCIES",
      "tools:node": "remove",
    });
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [
    withoutPush,
    withClosedManifest,
    [withAndroidFile, { path: "release/AndroidManifest.xml", contents: RELEASE_MANIFEST }],
    [
      withAndroidFile,
      { path: "main/res/xml/data_extraction_rules.xml", contents: EXTRACTION_RULES },
    ],
  ]);
