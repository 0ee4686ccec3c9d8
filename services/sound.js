import { setAudioModeAsync } from "expo-audio";

import { AMBIENCES, CHIME, EFFECTS } from "../assets/sounds/index.js";
import { attempt } from "./attempt.js";
import { createChannel } from "./soundChannel.js";

const EFFECTS_AT_ONCE = 4;
const EFFECT_VOLUME = 0.8;
const AMBIENCE_VOLUME = 0.45;
// An effect any later than this no longer belongs to its touch.
const EFFECT_PATIENCE_MS = 300;

// Nothing plays until this has succeeded, or it would stop another app's white noise.
const shareTheSpeaker = () =>
  setAudioModeAsync({
    interruptionMode: "mixWithOthers",
    playsInSilentMode: true,
    shouldPlayInBackground: false,
  });

let openScene = null;
let chimeChannel = null;

/** Fades in a scene's ambience and loads its effects, in place of any scene still open. */
function open(soundAsset) {
  openScene?.close();

  const clips = new Map(Object.entries(EFFECTS[soundAsset]?.clips ?? {}));
  const voices = [];
  let ambience = null;
  let closed = false;

  const opening = attempt(async () => {
    if (!AMBIENCES[soundAsset]) return;
    await shareTheSpeaker();
    if (closed) return;
    ambience = createChannel(AMBIENCES[soundAsset], AMBIENCE_VOLUME);
    ambience.loop();
    while (clips.size > 0 && voices.length < EFFECTS_AT_ONCE) {
      voices.push({ channel: createChannel(EFFECTS[soundAsset].source, EFFECT_VOLUME), freeAt: 0 });
    }
  });

  async function playEffect(clip) {
    await opening;
    if (voices.length === 0) return;
    // When all are busy, the effect nearest its end gives way, so that every touch is answered.
    const voice = voices.reduce((best, each) => (each.freeAt < best.freeAt ? each : best));
    const [, length] = clip;
    voice.freeAt = performance.now() + length * 1000;
    voice.channel.playClip(clip, EFFECT_PATIENCE_MS);
  }

  openScene = {
    play(effectName) {
      if (clips.has(effectName)) playEffect(clips.get(effectName));
    },
    close() {
      closed = true;
      ambience?.release();
      voices.forEach(({ channel }) => channel.release());
    },
  };
  return openScene;
}

/** Rings on its own player, so it outlasts the scene that closes as it sounds. */
function chime() {
  attempt(async () => {
    await shareTheSpeaker();
    chimeChannel?.release();
    const channel = createChannel(CHIME.source, EFFECT_VOLUME);
    chimeChannel = channel;
    await channel.playClip(CHIME.clip);
    channel.release();
  });
}

export const sound = { open, chime };
