// Packages that ship only modern modules, which Jest has to transform.
const TRANSFORMED = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@shopify/react-native-skia",
  "@gorhom",
  "@reduxjs",
  "react-redux",
  "immer",
  "standard-navigation",
];

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver.js",
  testMatch: ["<rootDir>/test/**/*.test.js"],
  modulePathIgnorePatterns: ["<rootDir>/dist", "<rootDir>/dev/dist"],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join("|")})`],
  testTimeout: 60_000,
};
