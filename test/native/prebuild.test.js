import { existsSync } from "node:fs";
import { basename, join, relative } from "node:path";

import plist from "@expo/plist";
import { AndroidConfig, IOSConfig, XML } from "expo/config-plugins";

import { DARK, LIGHT } from "../../theme/palettes.js";
import { copyProject } from "./project.js";
import { filesUnder, NATIVE_FILES, readSource, readText, ROOT } from "./sources.js";

const TEAM = "TESTTEAM01";

let project;

beforeAll(async () => {
  project = copyProject({ APPLE_TEAM_ID: TEAM });
  await project.prebuild();
});

afterAll(() => project.remove());

const read = (path) => readText(project.root, path);
const readPlist = (path) => plist.parse(read(path));
const nameOf = (element) => element.$["android:name"];
const attributesOf = (elements) => elements.map(({ $ }) => $);

test("prebuild adds nothing to the sources", () => {
  const targets = (root) =>
    filesUnder(join(root, "targets"))
      .map((file) => relative(root, file))
      .sort();
  expect(targets(project.root)).toEqual(targets(ROOT));
});

describe("iOS", () => {
  let objects;
  const unquote = (value) => String(value).replaceAll('"', "");
  const all = (type) => Object.values(objects[type]).filter((object) => object.isa);
  const target = (name) => all("PBXNativeTarget").find((object) => unquote(object.name) === name);
  const filesOf = (name, phase) =>
    target(name)
      .buildPhases.flatMap(({ value }) => objects[phase][value]?.files ?? [])
      .map(({ comment }) => comment.split(" in ")[0]);

  beforeAll(() => {
    objects = IOSConfig.XcodeUtils.getPbxproj(project.root).hash.project.objects;
  });

  test("the app embeds the widget", () => {
    expect(all("PBXNativeTarget")).toHaveLength(2);
    expect(filesOf("Liftling", "PBXCopyFilesBuildPhase")).toEqual(["LiftlingWidget.appex"]);
    expect(readPlist("targets/widget/Info.plist").NSExtension).toEqual({
      NSExtensionPointIdentifier: "com.apple.widgetkit-extension",
    });
  });

  test.each([
    ["Liftling", "com.liftling.app"],
    ["LiftlingWidget", "com.liftling.app.widget"],
  ])("%s is signed as %s, with the App Group as its only entitlement", (name, identifier) => {
    const list = objects.XCConfigurationList[target(name).buildConfigurationList];
    expect(list.buildConfigurations).toHaveLength(2);
    for (const { value } of list.buildConfigurations) {
      const setting = (key) => unquote(objects.XCBuildConfiguration[value].buildSettings[key]);
      expect(setting("PRODUCT_BUNDLE_IDENTIFIER")).toBe(identifier);
      expect(setting("DEVELOPMENT_TEAM")).toBe(TEAM);
      expect(setting("IPHONEOS_DEPLOYMENT_TARGET")).toBe("16.4");
      expect(setting("TARGETED_DEVICE_FAMILY")).toBe("1,2");
      expect(readPlist(`ios/${setting("CODE_SIGN_ENTITLEMENTS")}`)).toEqual({
        "com.apple.security.application-groups": ["group.com.liftling.app"],
      });
    }
  });

  test("a release writes its source map outside the app", () => {
    const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
      IOSConfig.XcodeUtils.getPbxproj(project.root),
      { targetName: "Liftling", buildConfiguration: "Release" },
    );
    expect(unquote(buildSettings.SOURCEMAP_FILE)).toMatch(/^\$\(DERIVED_FILE_DIR\)\//);
    expect(readText(ROOT, "node_modules/react-native/scripts/react-native-xcode.sh")).toContain(
      '"$SOURCEMAP_FILE"',
    );
  });

  test("the widget builds its folder, and the app builds the intents and the shared reader", () => {
    const [{ value }] = target("LiftlingWidget").fileSystemSynchronizedGroups;
    expect(objects.PBXFileSystemSynchronizedRootGroup[value].path).toBe("widget");

    const exceptions = all("PBXFileSystemSynchronizedBuildFileExceptionSet").map((set) => [
      set.target_comment,
      set.membershipExceptions.map(unquote),
    ]);
    expect(Object.fromEntries(exceptions)).toEqual({
      Liftling: ["_shared/DayProgress.swift", "_shared/DayReader.swift", "_shared/today.sql"],
      LiftlingWidget: ["Info.plist", "expo-target.config.js"],
    });
    expect(filesOf("Liftling", "PBXSourcesBuildPhase")).toContain("VoiceShortcuts.swift");
    expect(read("ios/Liftling/VoiceShortcuts.swift")).toBe(readSource("VoiceShortcuts.swift"));
  });

  test("the module and its Spotlight subscriber are linked", async () => {
    const { modules } = await project.autolinking("resolve", "apple");
    expect(modules.find(({ packageName }) => packageName === "system-bridge")).toMatchObject({
      swiftModuleNames: ["SystemBridge"],
      modules: [{ class: "SystemBridgeModule" }],
      appDelegateSubscribers: ["SpotlightSubscriber"],
    });
  });

  test("it can ask only for the camera and photos, in its own words", () => {
    const info = readPlist("ios/Liftling/Info.plist");
    const purposes = Object.entries(info).filter(([key]) => key.endsWith("UsageDescription"));
    expect(Object.fromEntries(purposes)).toEqual({
      NSCameraUsageDescription: expect.stringContaining("Mirror"),
      NSPhotoLibraryUsageDescription: expect.stringContaining("Family Photos"),
      NSPhotoLibraryAddUsageDescription: expect.stringContaining("milestone card"),
    });
    expect(info.UIBackgroundModes).toBeUndefined();
    expect(JSON.parse(read("ios/Podfile.properties.json"))).toMatchObject({
      MOTION_PERMISSION: "false",
      "expo.camera.barcode-scanner-enabled": "false",
    });
  });

  test("it answers to its scheme and its second name, and follows dark mode", () => {
    expect(readPlist("ios/Liftling/Info.plist")).toMatchObject({
      CFBundleURLTypes: [{ CFBundleURLSchemes: expect.arrayContaining(["liftling"]) }],
      INAlternativeAppNames: [{ INAlternativeAppName: "Tummy Time" }],
      UIApplicationSceneManifest: { UIApplicationSupportsMultipleScenes: false },
      UIUserInterfaceStyle: "Automatic",
    });
  });

  test("the privacy manifest is bundled, and declares no tracking or collection", () => {
    expect(filesOf("Liftling", "PBXResourcesBuildPhase")).toContain("PrivacyInfo.xcprivacy");
    const manifest = readPlist("ios/Liftling/PrivacyInfo.xcprivacy");
    expect(manifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
    expect(manifest.NSPrivacyAccessedAPITypes).toHaveLength(4);
  });
});

describe("Android", () => {
  const readXml = (path) => XML.parseXMLAsync(read(`android/app/src/${path}`));
  let main;
  let linked;
  let libraries;

  beforeAll(async () => {
    main = await readXml("main/AndroidManifest.xml");
    linked = await project.autolinking("resolve", "android");
    const { dependencies } = await project.autolinking("react-native-config", "android");
    const files = [
      ...linked.modules.flatMap(({ projects }) => projects),
      ...Object.values(dependencies).map(({ platforms }) => platforms.android),
    ]
      .map(({ sourceDir }) => join(sourceDir, "src/main/AndroidManifest.xml"))
      .filter(existsSync);
    libraries = await Promise.all(files.map((file) => XML.parseXMLAsync(readText(file))));
  });

  /** As the manifest merger does it: lowest priority first, each adding or removing. */
  function mergedPermissions(variant) {
    const granted = new Set();
    for (const { manifest } of [...libraries, main, variant]) {
      for (const element of manifest["uses-permission"] ?? []) {
        if (element.$["tools:node"] === "remove") granted.delete(nameOf(element));
        else granted.add(nameOf(element));
      }
    }
    return [...granted].map((name) => name.replace("android.permission.", "")).sort();
  }

  test("a release has exactly these permissions, counting every linked package", async () => {
    expect(mergedPermissions(await readXml("release/AndroidManifest.xml"))).toEqual([
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
  });

  test("a debug build can still reach Metro", async () => {
    expect(mergedPermissions(await readXml("debug/AndroidManifest.xml"))).toContain("INTERNET");
  });

  test("nothing is backed up or moved to another phone", async () => {
    expect(main.manifest.application[0].$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
    const rules = await readXml("main/res/xml/data_extraction_rules.xml");
    for (const route of ["cloud-backup", "device-transfer"]) {
      const [{ exclude }] = rules["data-extraction-rules"][route];
      expect(attributesOf(exclude)).toContainEqual({ domain: "file", path: "." });
    }
  });

  test("the camera is optional and has no barcode scanner", () => {
    expect(attributesOf(main.manifest["uses-feature"])).toContainEqual({
      "android:name": "android.hardware.camera",
      "android:required": "false",
    });
    expect(read("android/gradle.properties")).toContain("barcode-scanner-enabled=false");
    expect(linked.configuration.buildFromSource).toContain("expo-camera");
    expect(attributesOf(main.manifest.application[0]["meta-data"])).toContainEqual({
      "android:name": "com.google.mlkit.vision.DEPENDENCIES",
      "tools:node": "remove",
    });
  });

  test("the widget is linked, and hears of restarts and clock changes", () => {
    const widget = libraries
      .flatMap(({ manifest }) => manifest.application?.[0].receiver ?? [])
      .find((receiver) => nameOf(receiver).endsWith(".TodayWidget"));
    expect(widget["intent-filter"][0].action.map(nameOf)).toEqual([
      "android.appwidget.action.APPWIDGET_UPDATE",
      "android.intent.action.BOOT_COMPLETED",
      "android.intent.action.TIME_SET",
      "android.intent.action.TIMEZONE_CHANGED",
    ]);
    expect(read("android/app/src/main/assets/today.sql")).toBe(readSource("today.sql"));
  });

  test("the module's XML is well formed", async () => {
    for (const file of NATIVE_FILES.filter((name) => name.endsWith(".xml"))) {
      await expect(XML.parseXMLAsync(readText(file))).resolves.toBeTruthy();
    }
  });

  test("Start and Today are shortcuts that Assistant can open", async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(main);
    expect(attributesOf(activity["meta-data"])).toEqual([
      { "android:name": "android.app.shortcuts", "android:resource": "@xml/shortcuts" },
    ]);
    const { shortcuts } = await readXml("main/res/xml/shortcuts.xml");
    const capability = "actions.intent.OPEN_APP_FEATURE";
    expect(shortcuts.capability.map(nameOf)).toEqual([capability]);
    expect(
      shortcuts.shortcut.map((shortcut) => [
        shortcut.intent[0].$["android:data"],
        shortcut.intent[0].$["android:targetPackage"],
        shortcut["capability-binding"][0].$["android:key"],
      ]),
    ).toEqual([
      ["liftling://start", "com.liftling.app", capability],
      ["liftling://today", "com.liftling.app", capability],
    ]);
  });

  test("links reach the running activity, which drops an old one before expo-linking sees it", () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(main)).toEqual(["liftling"]);
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(main);
    expect(activity.$["android:launchMode"]).toBe("singleTask");
    expect(read("android/app/src/main/java/com/liftling/app/MainActivity.kt")).toMatch(
      /fun onCreate.*LAUNCHED_FROM_HISTORY.*intent\.data = null.*super\.onCreate/s,
    );
  });

  test("a release is optimised, and keeps function names only in its source map", () => {
    const [, flags] = read("android/app/build.gradle").match(/^react \{\s+hermesFlags = (.*)/m);
    expect(JSON.parse(flags)).toEqual(["-O", "-output-source-map", "-fstrip-function-names"]);
  });

  test("it has every icon, and a splash in the page colour of each theme", () => {
    const resources = "android/app/src/main/res";
    const names = filesUnder(join(project.root, resources)).map(
      (file) => basename(file).split(".")[0],
    );
    expect(names).toEqual(
      expect.arrayContaining([
        "ic_launcher_foreground",
        "ic_launcher_background",
        "ic_launcher_monochrome",
        "notification_icon",
        "splashscreen_logo",
      ]),
    );
    expect(read(`${resources}/values/colors.xml`)).toContain(
      `"splashscreen_background">${LIGHT.page}`,
    );
    expect(read(`${resources}/values-night/colors.xml`)).toContain(
      `"splashscreen_background">${DARK.page}`,
    );
  });
});
