// Bubbles' radii, as [least, most].
export const SMALL = [20, 38];
export const MEDIUM = [38, 66];
export const CARRIER = [74, 98];
export const GIANT = [102, 118];

/** The radii that bubbles are drawn at. Each is shown with the first drawing that is big enough. */
export const DRAWN_RADII = [SMALL[1], MEDIUM[1], GIANT[1]];
export const RING_RADIUS = 70;
export const TINT_COUNT = 4;

// The sun stands this share of the way across, and this far above the screen.
export const SUN_ACROSS = 0.55;
export const SUN_HEIGHT = 120;
// The most that its rays lean for each unit of depth, by themselves and with tilt.
export const RAY_SWAY = 0.052;
export const RAY_TILT = 0.087;
