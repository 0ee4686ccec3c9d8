import { crowdAnimal } from "../../art/crowd.js";
import { balls } from "./art/balls.js";
import { goal } from "./art/goal.js";
import { keeper } from "./art/keeper.js";
import { park } from "./art/park.js";
import { party } from "./art/party.js";
import { tiers } from "./art/pitch.js";
import { layoutFor } from "./layout.js";

export { draw } from "./draw.js";
export { create, step } from "./world.js";

export function art(size) {
  const layout = layoutFor(size);
  const seats = layout.tiers.flatMap((tier) => tier.seats);
  return {
    ...park(size, layout),
    ...goal(layout),
    ...party(),
    tiers: tiers(size, layout),
    fans: Object.fromEntries(seats.map(({ kind }) => [kind, crowdAnimal(kind)])),
    keeper: keeper(),
    balls: balls(),
  };
}
