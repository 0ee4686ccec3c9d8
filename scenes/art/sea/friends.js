import { goldfish } from "./goldfish.js";
import { octopus } from "./octopus.js";
import { pufferfish } from "./pufferfish.js";
import { seahorse } from "./seahorse.js";
import { starfish } from "./starfish.js";
import { turtle } from "./turtle.js";

/** Every friend fits a circle of this radius about the origin, and faces right or the front. */
export const FRIEND_RADIUS = 80;

/** Besides an actor's own channels they read `swim`, from 0 (treading water) to 1 (hurrying). */
export const SEA_FRIENDS = [goldfish, octopus, turtle, starfish, seahorse, pufferfish];
export const FRIEND_COUNT = SEA_FRIENDS.length;
