// Photographs every screen and scene of the preview, to screenshots/<window>-<theme>/:
//   npm run screenshots -- --window small --theme dark --text 200 --only screens
import { parseArgs } from "node:util";

import { chromium } from "@playwright/test";

import { SCENES } from "../data/scenes.js";
import { launchOptions } from "./preview/chromium.js";
import { parentAt } from "./preview/parent.js";
import { servePreview } from "./preview/serve.js";
import { tourFirstDay, tourSixWeeks } from "./preview/tour.js";
import { enlargeText, WINDOWS } from "./preview/windows.js";

const { values } = parseArgs({
  options: {
    window: { type: "string", default: "phone" },
    theme: { type: "string", default: "light" },
    text: { type: "string", default: "100" },
    only: { type: "string" },
  },
});

async function tourScenes(page, look) {
  const parent = parentAt(page);
  await page.goto("/?sample");
  await parent.ring.waitFor();
  for (const { id, title } of SCENES) {
    await parent.followLink(`scene/${id}`);
    await parent.scene(title).waitFor();
    await page.waitForTimeout(2000);
    await look(`scene-${id}`);
  }
}

const TOURS = { screens: [tourFirstDay, tourSixWeeks], scenes: [tourScenes] };

const folder = `screenshots/${values.window}-${values.theme}`;
const baseURL = await servePreview();
const browser = await chromium.launch(launchOptions);
for (const tour of TOURS[values.only] ?? Object.values(TOURS).flat()) {
  const page = await browser.newPage({
    baseURL,
    viewport: WINDOWS[values.window],
    colorScheme: values.theme,
    deviceScaleFactor: 2,
    locale: "en-GB",
  });
  await enlargeText(page, Number(values.text));
  await page.clock.install({ time: new Date().setHours(11, 30) });
  await tour(page, (name) => page.screenshot({ path: `${folder}/${name}.png` }));
  await page.close();
}
await browser.close();
console.log(folder);
