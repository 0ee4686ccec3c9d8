const { IOSConfig, withAppBuildGradle, withXcodeProject } = require("expo/config-plugins");

// What each platform's release gives the Hermes compiler. Xcode's script takes no flags of ours, and
// leaves the debugging tables in the app unless it is told where to write a source map.
const HERMES_FLAGS = {
  ios: ["-O", "-output-source-map"],
  android: ["-O", "-output-source-map", "-fstrip-function-names"],
};

const withSourceMapApart = (config) =>
  withXcodeProject(config, (mod) => {
    const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(mod.modResults, {
      targetName: mod.modRequest.projectName,
      buildConfiguration: "Release",
    });
    buildSettings.SOURCEMAP_FILE = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    return mod;
  });

const withHermesFlags = (config) =>
  withAppBuildGradle(config, (mod) => {
    const block = `\nreact {\n    hermesFlags = ${JSON.stringify(HERMES_FLAGS.android)}\n}\n`;
    if (!mod.modResults.contents.includes(block)) mod.modResults.contents += block;
    return mod;
  });

/** Keeps what only a stack trace needs in the source map, and out of the app. */
module.exports = (config) => withHermesFlags(withSourceMapApart(config));
module.exports.HERMES_FLAGS = HERMES_FLAGS;
