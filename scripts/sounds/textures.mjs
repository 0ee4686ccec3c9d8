// The sounds of things: water, air, birds, steam and small bells.
import { bandPass, highPass, lowPass } from "./filters.mjs";
import { struck } from "./instruments.mjs";
import { createRandom, faded, glide, mix, noise, shaped, times } from "./signal.mjs";

export const STRIKE = { 0: 0, 4: 1, 25: 0.45, 55: 0.1, 100: 0 };
export const SWELL = { 0: 0, 35: 1, 65: 0.5, 100: 0 };

/** A bubble's pitch rises as it nears the surface. */
export const droplet = (hertz, length = 0.07) =>
  shaped(glide(length, { 0: hertz, 100: hertz * 1.9 }), STRIKE);

export const hiss = (length, centre, width, envelope) =>
  shaped(lowPass(bandPass(noise(length, length), centre, width), 6000), envelope);

/** `count` sounds from `make(random)`, spread unevenly over `seconds`. */
export function scatter(seconds, count, make) {
  const random = createRandom(`${seconds} ${count}`);
  return mix(
    times(count, (index) => [
      ((index + random(0, 0.7)) * seconds) / count,
      make(random),
      random(-7, 0),
    ]),
  );
}

const PELLET_BELL = [
  [1, 0.5, 1],
  [1.13, 0.3, 0.8],
  [1.71, 0.3, 0.6],
  [2.19, 0.15, 0.5],
];

/** One shake of a few pellet bells. */
export const jingle = (length) =>
  scatter(length, 6, (random) => struck(random(2300, 3100), 0.3, PELLET_BELL, 0.001));

// Beds lie under a tune. Each is `({ seconds, beats, timeOf }) => sound`.

const onBeats =
  (every, make) =>
  ({ beats, timeOf }) => {
    const strokes = times(Math.floor(beats / every), (i) => [
      timeOf(i * every),
      make(i),
      i % 2 ? -5 : 0,
    ]);
    return faded(mix(strokes), 0.8, 2.5);
  };

export const sleighBells = onBeats(1, (index) => jingle(0.06 + index / 2000));

export const chuffing = onBeats(0.5, (index) =>
  lowPass(
    hiss(0.24 + index / 5000, index % 2 ? 950 : 650, 800, { 0: 0, 10: 1, 45: 0.35, 100: 0 }),
    2600,
  ),
);

export const ticking = onBeats(1, (index) =>
  struck(
    index % 2 ? 784 : 1047,
    0.08,
    [
      [1, 1, 1],
      [2.4, 0.3, 0.5],
    ],
    0.001,
  ),
);

export const bubbling = ({ seconds }) =>
  scatter(seconds - 2, 7, (random) =>
    scatter(random(0.25, 0.5), 3, (each) => droplet(each(330, 800), 0.1)),
  );

export function waves({ seconds }) {
  const brightness = { 0: 300, 20: 1500, 46: 450, 64: 1300, 100: 350 };
  const water = highPass(lowPass(noise(seconds, "waves"), brightness), 160);
  return shaped(water, { 0: 0, 19: 1, 46: 0.25, 63: 0.9, 100: 0 });
}

export const breeze = ({ seconds }) =>
  hiss(seconds, { 0: 400, 30: 750, 55: 480, 75: 640, 100: 380 }, 160, SWELL);

// Each song is a list of `[start, length, pitch curve]`.
const SONGS = [
  times(3, (i) => [i * 0.17, 0.09, { 0: 2700, 45: 3900, 100: 3300 }]),
  [
    [0, 0.26, { 0: 3150, 100: 3050 }],
    [0.33, 0.3, { 0: 2650, 100: 2600 }],
  ],
  times(8, (i) => [i * 0.07, 0.045, { 0: 4100 - i * 90, 100: 3000 - i * 60 }]),
  [
    [0, 0.14, { 0: 2000, 60: 2700, 100: 2500 }],
    [0.2, 0.22, { 0: 2900, 25: 2400, 50: 3000, 75: 2400, 100: 2800 }],
    [0.48, 0.12, { 0: 2300, 100: 3500 }],
  ],
];

export const birdsong =
  (count) =>
  ({ seconds }) => {
    let turn = 0;
    const chirp = ([start, length, pitch]) => [start, shaped(glide(length, pitch), SWELL)];
    return scatter(seconds - 2, count, () => mix(SONGS[turn++ % SONGS.length].map(chirp)));
  };
