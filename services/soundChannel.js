import { createAudioPlayer } from "expo-audio";

import { attempt } from "./attempt.js";

const POLL_MS = 25;
const LOAD_WAIT_MS = 15_000;
const START_WAIT_MS = 2000;
const FADE_MS = 2000;
const FADE_STEPS = 40;
// Decoders put a clip up to 46 ms late. The silence after it lasts 400 ms.
const DECODER_DELAY_MS = 50;
const OVERRUN_MS = 60;
const END_CHECKS = 6;
const MISSED_SEEK_SEC = 0.5;

const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

// Some hosts refuse sound until the first touch, and expo-audio gives no way to catch the refusal.
const soundAllowed = () => globalThis.navigator?.userActivation?.hasBeenActive ?? true;

/** One native player. Each request takes over from the one before it, and none rejects. */
export function createChannel(source, volume) {
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  let latest = null;
  let loaded = false;
  let starting = false;
  let released = false;

  // Android reports a player as not loaded during every seek, so the first yes is kept.
  const isLoaded = () => (loaded ||= player.isLoaded);

  async function request(task) {
    if (released) return;
    latest = task;
    await attempt(() => task(() => latest === task));
  }

  async function waitFor(condition, limitMs, isCurrent) {
    for (let waited = 0; isCurrent() && waited <= limitMs; waited += POLL_MS) {
      if (condition()) return true;
      await sleep(POLL_MS);
    }
    return false;
  }

  function start() {
    player.play();
    starting = true;
  }

  /** Plays `[start, length]` of the file, unless it takes over `patienceMs` to load. */
  const playClip = ([from, length], patienceMs = LOAD_WAIT_MS) =>
    request(async (isCurrent) => {
      const ready = soundAllowed() && (await waitFor(isLoaded, patienceMs, isCurrent));
      if (!ready || !isCurrent()) return;
      try {
        // Without the zero tolerances, iOS lands wherever is quickest.
        await player.seekTo(from, 0, 0);
        if (!isCurrent()) return;
        // Silence is better than the wrong animal.
        if (Math.abs(player.currentTime - from) > MISSED_SEEK_SEC) return;
        player.volume = volume;
        start();
        // Playback can begin late, so the player's own position says when the clip is over.
        let leftMs = length * 1000 + DECODER_DELAY_MS;
        for (let check = 0; leftMs > 0 && check < END_CHECKS; check++) {
          await sleep(leftMs + OVERRUN_MS);
          if (!isCurrent()) return;
          leftMs = Math.min(length, from + length - player.currentTime) * 1000 + DECODER_DELAY_MS;
        }
      } finally {
        if (isCurrent()) {
          starting = false;
          player.pause();
        }
      }
    });

  const loop = () =>
    request(async (isCurrent) => {
      await waitFor(soundAllowed, Infinity, isCurrent);
      const ready = await waitFor(isLoaded, LOAD_WAIT_MS, isCurrent);
      if (!ready || !isCurrent()) return;
      player.volume = 0;
      player.loop = true;
      start();
      for (let step = 1; step <= FADE_STEPS; step++) {
        await sleep(FADE_MS / FADE_STEPS);
        if (!isCurrent()) return;
        player.volume = volume * (step / FADE_STEPS) ** 2;
      }
      starting = false;
    });

  function release() {
    request(async (isCurrent) => {
      // Pausing a player that is still starting can reject a promise that expo-audio keeps to
      // itself, so such a player is silenced and left to start first.
      if (starting) {
        await attempt(() => {
          player.muted = true;
          return waitFor(() => player.currentStatus.playing, START_WAIT_MS, isCurrent);
        });
      }
      attempt(() => player.pause());
      // remove() only unregisters the player, and release() frees it.
      attempt(() => player.remove());
      player.release();
    });
    released = true;
  }

  return { playClip, loop, release };
}
