// Renders the scene thumbnails and the badges from their own art: npm run thumbnails
import { mkdir, rm, writeFile } from "node:fs/promises";

import { format } from "prettier";
import sharp from "sharp";

import { badge } from "../components/art/badges/index.js";
import { MILESTONES } from "../data/milestones.js";
import { SCENES } from "../data/scenes.js";
import { loadScene, loadSkia } from "./scenes/load.mjs";
import { POSES } from "./scenes/poses.js";
import { frameOf, squareOf } from "./scenes/still.js";

const THUMBNAIL = { width: 520, height: 390 };
const BADGE_UNITS = 200;
const BADGE_PIXELS = 264;
const LOCKED_PIXELS = 176;
const LOCKED_TINT = "#93A7CF";
const AVIF = { quality: 38, effort: 7 };
// Android's own decoder drops the transparency of an AVIF, which badges need.
const WEBP = { quality: 76, alphaQuality: 50, effort: 6, smartSubsample: true };

const Skia = await loadSkia();

async function writeFolder(folder, constant, type, pictures) {
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  await Promise.all(pictures.map(([name, picture]) => picture.toFile(`${folder}/${name}.${type}`)));
  const entries = pictures.map(([name]) => `"${name}": require("./${name}.${type}"),`);
  const source = `// Made by npm run thumbnails.\nexport const ${constant} = {${entries.join("\n")}};`;
  await writeFile(`${folder}/index.js`, await format(source, { parser: "babel", printWidth: 100 }));
}

const thumbnails = [];
for (const { id } of SCENES) {
  const frame = frameOf(Skia, await loadScene(id), { screen: THUMBNAIL, scale: 2, at: POSES[id] });
  thumbnails.push([id, sharp(frame).resize(THUMBNAIL.width).avif(AVIF)]);
}
await writeFolder("assets/thumbnails", "THUMBNAILS", "avif", thumbnails);

const badges = MILESTONES.flatMap((milestone) => {
  const medal = squareOf(Skia, badge(milestone), BADGE_UNITS, BADGE_PIXELS * 2);
  // A locked badge is shown faint, which hides a coarser encoding.
  const locked = sharp(medal).resize(LOCKED_PIXELS).tint(LOCKED_TINT);
  return [
    [milestone.id, sharp(medal).resize(BADGE_PIXELS).webp(WEBP)],
    [`${milestone.id}-locked`, locked.webp({ ...WEBP, quality: 50, alphaQuality: 20 })],
  ];
});
await writeFolder("assets/badges", "BADGES", "webp", badges);
