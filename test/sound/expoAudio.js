// A stand-in for expo-audio, with the strictest behaviour of its iOS, Android and web players.

export const LOAD_MS = 100;
const SEEK_MS = 5;

export const device = {};

export function resetDevice() {
  Object.assign(device, {
    players: [],
    mode: null,
    /** Where each burst of playback began, and under which audio mode. */
    heard: [],
    /** What a real player would throw or leave as an unhandled rejection. */
    faults: [],
    /** Names of the calls that are to fail. */
    failing: new Set(),
    loadMs: LOAD_MS,
    startMs: 20,
    seekable: true,
  });
}

function attempt(call) {
  if (device.failing.has(call)) throw new Error(`${call} failed`);
}

const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

class Player {
  volume = 1;
  muted = false;
  loop = false;
  registered = true;
  released = false;
  position = 0;
  runsFrom = null;

  constructor(source, options) {
    Object.assign(this, { source, options, loadedAt: Date.now() + device.loadMs });
  }

  use(call) {
    if (this.released) {
      device.faults.push(`${call} after release`);
      throw new Error("The shared object was released");
    }
    attempt(call);
  }

  get running() {
    return this.runsFrom !== null && !this.released;
  }

  get isLoaded() {
    this.use("isLoaded");
    return Date.now() >= this.loadedAt;
  }

  get currentTime() {
    this.use("currentTime");
    return this.position + (this.running ? Math.max(0, Date.now() - this.runsFrom) / 1000 : 0);
  }

  get currentStatus() {
    this.use("currentStatus");
    return { playing: this.running && Date.now() >= this.runsFrom };
  }

  /** Carries on from wherever it was: it never rewinds. */
  play() {
    this.use("play");
    if (!this.isLoaded) device.faults.push("play before loading");
    device.heard.push({ source: this.source, from: this.currentTime, mode: device.mode });
    this.runsFrom ??= Date.now() + device.startMs;
  }

  pause() {
    this.use("pause");
    if (this.running && Date.now() < this.runsFrom) device.faults.push("play interrupted by pause");
    this.position = this.currentTime;
    this.runsFrom = null;
  }

  async seekTo(seconds, before = Infinity, beyond = Infinity) {
    this.use("seekTo");
    await after(SEEK_MS);
    if (!device.seekable) return;
    this.position = before === 0 && beyond === 0 ? seconds : Math.floor(seconds);
    if (this.running) this.runsFrom = Date.now() + device.startMs;
  }

  remove() {
    this.use("remove");
    this.registered = false;
  }

  release() {
    this.use("release");
    this.released = true;
  }
}

export function createAudioPlayer(source, options) {
  attempt("createAudioPlayer");
  device.players.push(new Player(source, options));
  return device.players.at(-1);
}

export async function setAudioModeAsync(mode) {
  await after(10);
  attempt("setAudioModeAsync");
  device.mode = mode;
}
