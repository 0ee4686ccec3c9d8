// Renders the scene thumbnails and the badges from their own art: npm run thumbnails
import { mkdir, rm, writeFile } from "node:fs/promises";

import { format } from "prettier";
import sharp from "sharp";

import { badge } from "../components/art/badges/index.js";
import { MILESTONES } from "../data/milestones.js";
import { SCENES } from "../data/scenes.js";
import { place } from "../scenes/kit/place.js";
import { loadScene, loadSkia } from "./scenes/load.mjs";
import { createPlayback } from "./scenes/playback.js";
import { posterOf } from "./scenes/posters.js";

const THUMBNAIL = { width: 480, height: 360 };
const BADGE_PIXELS = 264;
const LOCKED_TINT = "#93A7CF";

const Skia = await loadSkia();

function render(scene, { at = 0, ...options }) {
  const playback = createPlayback(Skia, scene, { scale: 2, ...options });
  playback.play(at);
  const picture = sharp(Buffer.from(playback.png())).resize(options.screen.width);
  playback.dispose();
  return picture;
}

async function writeFolder(folder, constant, pictures) {
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  for (const [name, picture] of pictures) {
    await picture
      .webp({ quality: 80, alphaQuality: 70, effort: 6, smartSubsample: true })
      .toFile(`${folder}/${name}.webp`);
  }
  const entries = pictures.map(([name]) => `"${name}": require("./${name}.webp"),`);
  const source = `// Made by npm run thumbnails.\nexport const ${constant} = {${entries.join("\n")}};`;
  await writeFile(`${folder}/index.js`, await format(source, { parser: "babel", printWidth: 100 }));
}

const thumbnails = [];
for (const { id } of SCENES) {
  const { scene, ...options } = posterOf(id, await loadScene(id));
  thumbnails.push([id, render(scene, { screen: THUMBNAIL, ...options })]);
}
await writeFolder("assets/thumbnails", "THUMBNAILS", thumbnails);

const badges = MILESTONES.flatMap((milestone) => {
  const medal = {
    art: () => badge(milestone),
    draw: (canvas, { width }, art) => place(canvas, art, width / 2, width / 2, width / 200),
  };
  const picture = render(medal, { screen: { width: BADGE_PIXELS, height: BADGE_PIXELS } });
  return [
    [milestone.id, picture],
    [
      `${milestone.id}-locked`,
      picture
        .clone()
        .resize((BADGE_PIXELS * 2) / 3)
        .tint(LOCKED_TINT),
    ],
  ];
});
await writeFolder("assets/badges", "BADGES", badges);
