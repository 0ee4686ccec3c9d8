// The parts of the widgets and voice shortcuts that have to be in the app itself.
const { readFileSync } = require("node:fs");
const { join } = require("node:path");

const {
  AndroidConfig,
  CodeGenerator,
  IOSConfig,
  withAndroidManifest,
  withMainActivity,
  withPlugins,
} = require("expo/config-plugins");

const shortcutsXml = require("./shortcutsXml.js");
const withAndroidFile = require("./withAndroidFile.js");
const { putElement } = require("./manifest.js");

const FORGET_OLD_LINK = `    // Android repeats an activity's first intent when restoring it or reopening it from Recents.
    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (fromRecents || savedInstanceState != null) {
      intent.data = null
    }`;

const readTarget = (path) => readFileSync(join(__dirname, "../targets", path), "utf8");

// iOS finds App Shortcuts only in the app's own target, not in a pod.
const withVoiceShortcuts = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: "VoiceShortcuts.swift",
    contents: readTarget("voice/VoiceShortcuts.swift"),
    overwrite: true,
  });

const withShortcutsDeclared = (config) =>
  withAndroidManifest(config, (mod) => {
    putElement(AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults), "meta-data", {
      "android:name": "android.app.shortcuts",
      "android:resource": "@xml/shortcuts",
    });
    return mod;
  });

const withoutReplayedLinks = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: FORGET_OLD_LINK,
      tag: "liftling-links",
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: "    //",
    }).contents;
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [
    withVoiceShortcuts,
    withShortcutsDeclared,
    withoutReplayedLinks,
    [
      withAndroidFile,
      { path: "main/res/xml/shortcuts.xml", contents: shortcutsXml(config.android.package) },
    ],
    [
      withAndroidFile,
      { path: "main/assets/today.sql", contents: readTarget("widget/_shared/today.sql") },
    ],
  ]);
