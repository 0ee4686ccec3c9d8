// Remakes the README's two pictures: npm run readme
import sharp from "sharp";

import { SCENES } from "../data/scenes.js";
import { writeSheet } from "./scenes/sheet.mjs";

const SCREENS = [
  "home",
  "scene-bubbles",
  "scene-animal-sounds",
  "scene-ball-kick",
  "history",
  "milestones",
];
const BACKGROUND = "#C9DBFA";

async function gather(file, sources, width, height) {
  const frames = sources.map(async (source) => {
    const png = await sharp(source).resize(width, height).png().toBuffer();
    return { png, width, height };
  });
  await writeSheet(file, await Promise.all(frames), 1800 / width, BACKGROUND);
}

const screens = SCREENS.map((name) => `screenshots/phone-light/${name}.png`);
const thumbnails = SCENES.map(({ id }) => `assets/thumbnails/${id}.avif`);
await gather("docs/screens.webp", screens, 300, 649);
await gather("docs/scenes.webp", thumbnails, 225, 169);
