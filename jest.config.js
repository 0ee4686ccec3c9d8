// Packages that ship only modern modules, which Jest has to transform.
const TRANSFORMED = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@shopify/react-native-skia",
  "@gorhom",
  "@iconify-icons",
  "@reduxjs",
  "react-redux",
  "immer",
  "standard-navigation",
];

// These need no React Native, and start much sooner without it.
const PLAIN = "scenes|rules|store";

module.exports = {
  maxWorkers: "100%",
  testTimeout: 120_000,
  projects: [
    {
      displayName: "plain",
      testRegex: `/test/(${PLAIN})/.*\\.test\\.js$`,
      transform: { "\\.js$": ["babel-jest", { caller: { name: "metro", platform: "ios" } }] },
      sandboxInjectedGlobals: ["Math"],
    },
    {
      displayName: "phone",
      preset: "jest-expo",
      testRegex: `/test/(?!(${PLAIN})/).*\\.test\\.js$`,
      resolver: "react-native-worklets/jest/resolver.js",
      transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join("|")})`],
    },
  ],
};
