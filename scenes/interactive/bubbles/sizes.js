// Bubbles' radii, as [least, most].
export const SMALL = [20, 38];
export const MEDIUM = [38, 66];
export const CARRIER = [74, 98];
export const GIANT = [102, 118];

/** The radii that bubbles are drawn at. Each is shown with the first drawing that is big enough. */
export const DRAWN_RADII = [SMALL[1], MEDIUM[1], GIANT[1]];
export const RING_RADIUS = 70;
export const TINT_COUNT = 4;
