/**
 * How each animal's whole body moves; its joints are in its art.
 *
 *   gait    `speed`; `bounces` a stride, each `lift` high; degrees of `rock`; the height it `flies`
 *           at; and whether it `pauses` on the ground between bounces
 *   trick   its answer to a touch: `seconds` long, with `hops` of `lift`, a `lean` and a `stretch`
 */
export const HABITS = {
  cow: {
    height: 200,
    gait: { speed: 80, bounces: 2, lift: 2.5, rock: 1.5, flies: 0 },
    trick: { seconds: 2.2, hops: 0, lift: 0, lean: 0, stretch: 0.04 },
  },
  sheep: {
    height: 178,
    gait: { speed: 105, bounces: 1, lift: 15, rock: 4, flies: 0 },
    trick: { seconds: 1.7, hops: 2, lift: 28, lean: 0, stretch: 0 },
  },
  duck: {
    height: 190,
    gait: { speed: 78, bounces: 2, lift: 3, rock: 8, flies: 0 },
    trick: { seconds: 1.7, hops: 1, lift: 20, lean: -7, stretch: 0.03 },
  },
  cat: {
    height: 180,
    gait: { speed: 98, bounces: 2, lift: 1.5, rock: 0, flies: 0 },
    trick: { seconds: 2, hops: 0, lift: 0, lean: 0, stretch: -0.03 },
  },
  dog: {
    height: 174,
    gait: { speed: 140, bounces: 1, lift: 11, rock: 6, flies: 0 },
    trick: { seconds: 1.8, hops: 3, lift: 13, lean: -9, stretch: 0 },
  },
  pig: {
    height: 174,
    gait: { speed: 96, bounces: 1, lift: 4, rock: 2, flies: 0 },
    trick: { seconds: 1.7, hops: 0, lift: 0, lean: 0, stretch: -0.05 },
  },
  horse: {
    height: 218,
    gait: { speed: 128, bounces: 2, lift: 6, rock: 1.5, flies: 0 },
    trick: { seconds: 2.1, hops: 0, lift: 0, lean: 0, stretch: 0 },
  },
  rooster: {
    height: 208,
    gait: { speed: 88, bounces: 2, lift: 4, rock: 3, flies: 0 },
    trick: { seconds: 2.2, hops: 0, lift: 0, lean: 0, stretch: 0.06 },
  },
  owl: {
    height: 182,
    gait: { speed: 120, bounces: 1, lift: 7, rock: 2, flies: 54 },
    trick: { seconds: 2.1, hops: 1, lift: 9, lean: 0, stretch: 0.03 },
  },
  frog: {
    height: 168,
    gait: { speed: 115, bounces: 1, lift: 44, rock: 0, flies: 0, pauses: true },
    trick: { seconds: 1.5, hops: 1, lift: 52, lean: 0, stretch: 0 },
  },
};
