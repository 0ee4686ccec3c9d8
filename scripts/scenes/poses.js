/** How each scene poses for its thumbnail: the moment, in seconds, and any playback options. */
export const POSES = {
  bubbles: { at: 1 },
  "ball-kick": { at: 2 },
  "animal-sounds": { at: 4.9 },
};
