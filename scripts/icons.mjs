// Draws the app's icons and splash screens from the mascot: npm run icons
import { mkdir } from "node:fs/promises";
import { dirname } from "node:path";

import sharp from "sharp";

import { seal, sealHead, sealOnMat } from "../components/art/mascot.js";
import { INK } from "../scenes/art/face.js";
import { star } from "../scenes/art/scenery.js";
import {
  circle,
  ellipse,
  glow,
  group,
  line,
  linear,
  mirrored,
  part,
  rect,
} from "../scenes/kit/shapes.js";
import { loadSkia } from "./scenes/skia.js";
import { squareOf } from "./scenes/still.js";

// Each picture is drawn around the origin, in a square of this side.
const SIDE = 300;
const DAY = ["#6C9CF8", "#2A5DCC"];
const NIGHT = ["#34509A", "#1F3166"];
// An adaptive icon shows the middle two thirds of its layers.
const ADAPTIVE = 2 / 3;

const starAt = (x, y, radius, colour, rotate) => group({ x, y, rotate }, star(radius, colour));

const sky = part(
  rect(-230, -230, 460, 460, linear(DAY, [0, 0.15], [0, 0.75])),
  circle(-20, -20, 160, glow("#A9C6FF", 0.1), { opacity: 0.4 }),
);

/** The pup close up, on a mat wide enough to run off any mask. */
const closeUp = part(
  starAt(84, -72, 22, "#FFD46B", 14),
  starAt(40, -110, 9, "#FFFFFF", -10),
  ellipse(
    0,
    222,
    420,
    160,
    linear([
      [0, "#FFE9A8"],
      [0.3, "#FFCE5C"],
    ]),
  ),
  ellipse(-10, 96, 138, 22, glow("#D98E1B", 0.45), { opacity: 0.6 }),
  group({ x: -32, y: 2, scale: 0.87 }, seal("curious")),
);

const splash = (colours) =>
  part(
    circle(0, -4, 128, linear(colours)),
    starAt(74, -52, 12, "#FFD46B", 14),
    starAt(28, -96, 7, "#FFFFFF", -10),
    starAt(-78, -74, 8, "#FFA9B8", 8),
    group({ x: -21, y: -2, scale: 0.7 }, sealOnMat("curious")),
  );

const head = (scale, extras) =>
  group({ y: 10 * scale, scale, rotate: -7 }, sealHead("curious"), extras);
// In one colour the muzzle is lost, and whiskers are what make the head a seal's.
const whiskers = mirrored(line("M30 21Q44 17 58 19M30 30Q43 30 54 36", INK, 3));
const badge = part(circle(0, 0, SIDE / 2, linear(DAY)), head(1.42));

/** Android keeps only the opacity of these icons, so the dark eyes and nose become holes. */
function stencil(pixels) {
  for (let at = 0; at < pixels.length; at += 4) {
    const lightness = Math.min(1, Math.max(0, (pixels[at + 1] - 115) / 40));
    pixels.set([255, 255, 255, pixels[at + 3] * lightness], at);
  }
}

const icon = (name) => `assets/icons/${name}.png`;

const PICTURES = [
  { file: icon("icon"), size: 1024, art: part(sky, closeUp), opaque: true },
  {
    file: icon("adaptive-background"),
    size: 432,
    art: group({ scale: ADAPTIVE }, sky),
    opaque: true,
  },
  {
    file: icon("adaptive-foreground"),
    size: 432,
    art: group({ scale: ADAPTIVE * 0.86, y: -4 }, closeUp),
  },
  { file: icon("adaptive-monochrome"), size: 432, art: head(0.88, whiskers), retouch: stencil },
  { file: icon("notification"), size: 96, art: head(1.8, whiskers), retouch: stencil },
  { file: icon("splash"), size: 768, art: splash(DAY) },
  { file: icon("splash-dark"), size: 768, art: splash(NIGHT) },
  { file: "dev/public/favicon.png", size: 96, art: badge },
  { file: "targets/widget/Assets.xcassets/Mascot.imageset/mascot.png", size: 264, art: badge },
  {
    file: "modules/system-bridge/android/src/main/res/drawable-nodpi/mascot.png",
    size: 264,
    art: badge,
  },
];

const Skia = await loadSkia();

for (const { file, size, art, opaque, retouch } of PICTURES) {
  const drawn = sharp(squareOf(Skia, art, SIDE, size * 2));
  const { data, info } = await drawn.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  retouch?.(data);
  const { width, height, channels } = info;
  const picture = sharp(data, { raw: { width, height, channels } }).resize(size);
  // The App Store refuses an icon with an alpha channel.
  if (opaque) picture.removeAlpha();
  await mkdir(dirname(file), { recursive: true });
  const written = await picture.png({ compressionLevel: 9, adaptiveFiltering: true }).toFile(file);
  console.log(`${file}  ${Math.round(written.size / 1024)} KB`);
}
