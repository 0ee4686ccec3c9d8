import { TAU } from "../../kit/motion.js";
import { repeat } from "../../kit/shapes.js";

const RINGS = 3;

/** The dots of a honeycomb, ring by ring. `along` counts from the last of its six corners. */
const SEATS = [
  { ring: 0, along: 0, angle: 0, x: 0, y: 0 },
  ...repeat(RINGS, (inner) => {
    const ring = inner + 1;
    return repeat(ring * 6, (seat) => {
      const corner = (Math.floor(seat / ring) * TAU) / 6;
      const along = seat % ring;
      const x = Math.cos(corner) * ring + Math.cos(corner + TAU / 3) * along;
      const y = Math.sin(corner) * ring + Math.sin(corner + TAU / 3) * along;
      return { ring, along, angle: (seat * TAU) / (ring * 6), x, y };
    });
  }).flat(),
];

const polar = (angle, reach) => ({ x: Math.cos(angle) * reach, y: Math.sin(angle) * reach });

/** Lengths are in honeycomb cells. A dot's `hole` is a share of its radius. */
const formation = (motion, dotFor) => ({
  ...motion,
  dots: SEATS.map((seat) => ({ x: seat.x, y: seat.y, hole: 0, ...dotFor(seat) })),
});

/**
 * `swell` sends a wave of size through the dots, `rock` turns them all, in radians, and `watch`
 * slides each hole towards the caterpillar.
 */
export const FORMATIONS = Object.values({
  polka: formation({ swell: 0.14, rock: 0.08 }, () => ({ radius: 0.36 })),
  daisy: formation({ rock: 0.5, swell: 0.04 }, ({ ring, angle }) => ({
    ...polar(angle, [0, 1, 1.95, 3.4][ring]),
    radius: [0.56, 0.33, 0.43, 0.2][ring],
  })),
  moons: formation({ watch: 1, rock: 0.1 }, ({ x, y }) => ({
    x: x * 1.4,
    y: y * 1.4,
    radius: 0.6,
    hole: 0.72,
  })),
  halftone: formation({ swell: 0.55, rock: 0.1 }, () => ({ radius: 0.3 })),
  pinwheel: formation({ rock: 0.6 }, ({ ring, along, angle }) => {
    const reach = ring === 0 ? 0 : [0, 0.66, 1.32, 3.3][ring] + along * (ring === 2 ? 0.86 : 1.3);
    const arm = angle - (along * TAU) / (Math.max(ring, 1) * 6);
    return {
      ...polar(arm + (reach - 1.4) * 0.42, reach),
      radius: Math.sqrt(Math.min(reach, 3)) * 0.3,
    };
  }),
  giants: formation({ watch: 0.4, swell: 0.05, rock: 0.2 }, ({ ring, x, y }) => ({
    x: x * 1.65,
    y: y * 1.65,
    radius: 0.73,
    hole: ring === 0 ? 0 : 0.42,
  })),
});
