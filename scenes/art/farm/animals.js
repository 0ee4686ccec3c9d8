// Each animal stands on the origin, faces right and is about 200 units across and high. Besides an
// actor's own channels it reads `walk` (its gait), `act` (its party piece) and, for the frog's
// legs, `air`, each from 0 to 1.
import { cat } from "./cat.js";
import { cow } from "./cow.js";
import { dog } from "./dog.js";
import { duck } from "./duck.js";
import { frog } from "./frog.js";
import { horse } from "./horse.js";
import { owl } from "./owl.js";
import { pig } from "./pig.js";
import { rooster } from "./rooster.js";
import { sheep } from "./sheep.js";

export const FARM_ANIMALS = { cow, sheep, duck, cat, dog, pig, horse, rooster, owl, frog };
