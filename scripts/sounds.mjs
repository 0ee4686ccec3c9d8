// Synthesises every sound, and writes assets/sounds/ and data/calls.js: npm run sounds
import { mkdir, readdir, rm, writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";

import { format, resolveConfig } from "prettier";

import { ambience } from "./sounds/ambience.mjs";
import { TAKES } from "./sounds/calls.mjs";
import { chime, EFFECTS } from "./sounds/effects.mjs";
import { CLIP_LEAD, encode, levelEffect, levelLoop, sprite } from "./sounds/master.mjs";
import { envelopeOf, mix } from "./sounds/signal.mjs";
import { TUNES } from "./sounds/tunes.mjs";

const FOLDER = new URL("../assets/sounds/", import.meta.url);
const EFFECT_FORMAT = { bitrate: 48, outputSampleRate: 24000 };
const LOOP_FORMAT = { bitrate: 24, outputSampleRate: 16000 };
const LOOP_LEVEL = -22;
const LOOP_LEVEL_UNDER_EFFECTS = -28;
const MOUTH_RATE = 20;
const MOUTH_SHUT_BELOW = 0.1;

const written = new Map();

/** Writes an MP3 and returns the code that loads it. */
async function writeSound(name, sound, mp3Format) {
  const bytes = await encode(sound, mp3Format);
  await writeFile(new URL(`${name}.mp3`, FOLDER), bytes);
  written.set(`${name}.mp3`, bytes.length);
  return `require("./${name}.mp3")`;
}

async function writeModule(url, code) {
  const filepath = fileURLToPath(url);
  const source = `// Written by \`npm run sounds\`. Do not edit.\n\n${code}`;
  await writeFile(url, await format(source, { ...(await resolveConfig(filepath)), filepath }));
}

/** A mouth opens as far as the call is loud, and stays shut for its echo. */
function mouthTrack(sound) {
  const levels = envelopeOf(mix([[CLIP_LEAD, sound]]), 1 / MOUTH_RATE);
  const loudest = Math.max(...levels);
  return levels.map((level) => {
    const opening = Math.max(0, level / loudest - MOUTH_SHUT_BELOW) / (1 - MOUTH_SHUT_BELOW);
    return Number((opening ** 0.7).toFixed(2));
  });
}

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

await mkdir(FOLDER, { recursive: true });

const effects = mapValues(EFFECTS, (make) => mapValues(make(), (effect) => levelEffect(...effect)));
const sprites = [];
for (const [scene, sounds] of Object.entries(effects)) {
  const { sound, clips } = sprite(sounds);
  const source = await writeSound(`effects-${scene}`, sound, EFFECT_FORMAT);
  sprites.push(`"${scene}": { source: ${source}, clips: ${JSON.stringify(clips)} }`);
}

const loops = [];
for (const [scene, tune] of Object.entries(TUNES)) {
  const sound = levelLoop(ambience(tune), scene in EFFECTS ? LOOP_LEVEL_UNDER_EFFECTS : LOOP_LEVEL);
  loops.push(`"${scene}": ${await writeSound(`ambience-${scene}`, sound, LOOP_FORMAT)}`);
}

const bells = sprite({ chime: levelEffect(chime()) });
const chimeSource = await writeSound("chime", bells.sound, EFFECT_FORMAT);

await writeModule(
  new URL("index.js", FOLDER),
  `export const AMBIENCES = { ${loops} };

  /** One file of effects for each scene. A clip is \`[start, length]\` in seconds. */
  export const EFFECTS = { ${sprites} };

  export const CHIME = { source: ${chimeSource}, clip: [${bells.clips.chime}] };`,
);

const mouths = mapValues(TAKES, (takes, animal) =>
  takes.map((_, index) => mouthTrack(effects["animal-sounds"][`${animal}-${index}`])),
);
await writeModule(
  new URL("../data/calls.js", import.meta.url),
  `export const MOUTH_RATE = ${MOUTH_RATE};

  /** For each take of each call, the mouth's opening from 0 to 1, MOUTH_RATE times a second. */
  export const CALLS = ${JSON.stringify(mouths)};`,
);

for (const file of await readdir(FOLDER)) {
  if (file.endsWith(".mp3") && !written.has(file)) await rm(new URL(file, FOLDER));
}

const total = [...written.values()].reduce((sum, size) => sum + size);
console.log(`Wrote ${written.size} sounds, ${Math.round(total / 1000)} kB in all.`);
