const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const app = require("../metro.config.js");

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, "..")];
config.resolver.assetExts.push("wasm");
config.transformer.getTransformOptions = app.transformer.getTransformOptions;

module.exports = config;
