// Draws a strip of frames of one or more scenes, without a browser:
//   npm run frames -- bubbles --at 2,2.1,2.3,3 --tap 2:195,400 --screen landscape
import { parseArgs } from "node:util";

import { SCENES } from "../data/scenes.js";
import { loadScene, loadSkia } from "./scenes/load.mjs";
import { createPlayback, LANDSCAPE, PORTRAIT, TABLET } from "./scenes/playback.js";
import { writeSheet } from "./scenes/sheet.mjs";

const SCREENS = { portrait: PORTRAIT, landscape: LANDSCAPE, tablet: TABLET };
const SHEET_WIDTH = 1750;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    at: { type: "string", default: "1,12,25,45" },
    tap: { type: "string", multiple: true, default: [] },
    tilt: { type: "string", default: "0,0" },
    screen: { type: "string", default: "portrait" },
    scale: { type: "string", default: "1" },
    seed: { type: "string", default: "1" },
    inputs: { type: "string", default: "{}" },
    calm: { type: "boolean", default: false },
    out: { type: "string", default: "screenshots/frames.png" },
  },
});

const numbers = (text) => text.split(/[,:x]/).map(Number);
const [width, height] = numbers(values.screen);
const cues = [
  ...numbers(values.at).map((at) => ({ at })),
  ...values.tap.map(numbers).map(([at, ...tap]) => ({ at, tap })),
].sort((a, b) => a.at - b.at);

const Skia = await loadSkia();
const frames = [];
for (const id of positionals.length > 0 ? positionals : SCENES.map((scene) => scene.id)) {
  const playback = createPlayback(Skia, await loadScene(id), {
    screen: SCREENS[values.screen] ?? { width, height },
    scale: Number(values.scale),
    seed: Number(values.seed),
    inputs: JSON.parse(values.inputs),
    calm: values.calm,
  });
  playback.tilt(...numbers(values.tilt));
  let clock = 0;
  for (const { at, tap } of cues) {
    playback.play(at - clock);
    clock = at;
    if (tap) playback.tap(...tap);
    else frames.push({ png: playback.png(), width: playback.width, height: playback.height });
  }
  playback.dispose();
}
await writeSheet(values.out, frames, Math.max(1, Math.floor(SHEET_WIDTH / frames[0].width)));
console.log(values.out);
