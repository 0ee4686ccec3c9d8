// Where one scene can wait, prepared, for the stage.
import { Skia } from "@shopify/react-native-skia";
import { PixelRatio } from "react-native";

import { loadScene } from "../loadScene.js";
import { prepare } from "./preparation.js";

const SLICE_MS = 8;

let waiting = null;

/** A scene's preparation (see preparation.js), which the caller disposes of. */
export function callScene(id, screen, inputs) {
  const request = { id, screen, pixelRatio: PixelRatio.get(), inputs };
  const key = JSON.stringify(request);
  const found = waiting;
  waiting = null;
  if (found?.key === key) return found;
  found?.dispose();
  const seed = Math.floor(Math.random() * 2 ** 31);
  return { key, ...prepare(Skia, loadScene(id), request, seed) };
}

/** Prepares a scene a slice at a time, so that it opens at once if it is called. Returns how to pause. */
export function standBy(id, screen, inputs) {
  let timeout;
  function* work() {
    const mine = (waiting = callScene(id, screen, inputs));
    const fills = mine.fills();
    do yield;
    while (waiting === mine && !fills.next().done);
  }
  const steps = work();
  function slice() {
    const until = performance.now() + SLICE_MS;
    try {
      while (performance.now() < until) if (steps.next().done) return;
      timeout = setTimeout(slice);
    } catch {
      // The stage meets the same fault when the scene is called, and deals with it.
    }
  }
  timeout = setTimeout(slice);
  return () => clearTimeout(timeout);
}
