// The browser preview: the real app on real SQLite, with stand-ins for what a browser lacks.
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitWasm from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { registerRootComponent } from "expo";

import { claimTab } from "./singleTab.js";

async function loadSkia() {
  await LoadSkiaWeb({ locateFile: () => canvasKitWasm });
  // React's development build walks every prop, and would walk CanvasKit's whole heap.
  for (const [name, value] of Object.entries(globalThis.CanvasKit)) {
    if (ArrayBuffer.isView(value))
      Object.defineProperty(globalThis.CanvasKit, name, { enumerable: false });
  }
}

async function start() {
  await Promise.all([loadSkia(), claimTab()]);
  // eslint-disable-next-line no-console -- The benchmark times the launch from here.
  console.timeStamp("skia-end");
  // Skia's module takes CanvasKit from the global scope as it loads, so the app comes only now.
  const { createPreview } = require("./createPreview.js");
  registerRootComponent(await createPreview());
}

start();
