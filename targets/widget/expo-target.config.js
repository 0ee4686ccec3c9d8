const APP_GROUPS = "com.apple.security.application-groups";

module.exports = (config) => ({
  type: "widget",
  name: "LiftlingWidget",
  displayName: config.name,
  bundleIdentifier: ".widget",
  deploymentTarget: "16.4",
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
});
