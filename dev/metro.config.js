const { availableParallelism } = require("node:os");
const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const app = require("../metro.config.js");

const config = getDefaultConfig(__dirname);

// Metro would use only one of two cores.
config.maxWorkers = availableParallelism();
config.watchFolders = [path.resolve(__dirname, "..")];
config.resolver.assetExts.push("wasm");
config.transformer.getTransformOptions = app.transformer.getTransformOptions;

module.exports = config;
