import { FLIGHT } from "./flight.js";
import { FRAMES, medal, TOP_RANK } from "./frame.js";
import { GARDEN } from "./garden.js";
import { champion, explorer, hero } from "./pup.js";
import { SPACE } from "./space.js";
import { SUNSHINE } from "./sunshine.js";

const FAMILIES = {
  sessions: { frame: FRAMES.flower, pictures: GARDEN },
  streak: { frame: FRAMES.sun, pictures: SUNSHINE },
  totalMinutes: { frame: FRAMES.hexagon, pictures: [...FLIGHT, ...SPACE] },
};

const ONE_OFFS = {
  "dayMinutes-30": { rank: 4, picture: hero },
  explorer: { rank: 6, picture: explorer },
  pro: { rank: TOP_RANK, picture: champion },
};

/** The medal for an entry of MILESTONES, within 100 of the origin on both axes. */
export function badge({ id, kind, level }) {
  if (id in ONE_OFFS) return medal(FRAMES.shield, ONE_OFFS[id].rank, ONE_OFFS[id].picture());
  const { frame, pictures } = FAMILIES[kind];
  const rank = Math.round((level / (pictures.length - 1)) * TOP_RANK);
  return medal(frame, rank, pictures[level]());
}
