// How each scene poses for its thumbnail: the moment, in seconds, and any playback options.
const POSES = {};

export const posterOf = (id, scene) => ({ scene, at: 2, ...POSES[id] });
