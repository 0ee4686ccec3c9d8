import { createRequire } from "node:module";

import { findScene } from "../../data/scenes.js";

const require = createRequire(import.meta.url);

/** React Native Skia's API on CanvasKit, which draws without a screen. */
export async function loadSkia() {
  await require("@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb").LoadSkiaWeb();
  return require("@shopify/react-native-skia/lib/commonjs/headless").getSkiaExports().Skia;
}

export function loadScene(id) {
  const entry = findScene(id);
  if (!entry) throw new Error(`"${id}" is not in data/scenes.js`);
  return import(`../../scenes/${entry.category}/${id}/scene.js`);
}
