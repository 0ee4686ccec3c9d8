/** Strides (or hops, or wingbeats) a second, so that a scene can move a body in time with its legs. */
export const STRIDES = {
  cow: 1.1,
  sheep: 2,
  duck: 1.7,
  cat: 1.3,
  dog: 1.9,
  pig: 2.4,
  horse: 1.5,
  rooster: 1.3,
  owl: 2,
  frog: 1.1,
};
