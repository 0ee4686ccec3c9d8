const { getSkiaExports } = require("@shopify/react-native-skia/lib/commonjs/headless");
const { LoadSkiaWeb } = require("@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb");

/** React Native Skia's API on CanvasKit, which draws without a screen. */
exports.loadSkia = async () => {
  await LoadSkiaWeb();
  return getSkiaExports().Skia;
};
