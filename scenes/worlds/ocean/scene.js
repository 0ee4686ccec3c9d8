import { seahorse } from "../../art/sea/seahorse.js";
import { turtle } from "../../art/sea/turtle.js";
import { createParticles, stepParticles } from "../../kit/particles.js";
import { posed } from "../../kit/world.js";
import { createCast, spotsFor } from "../spots.js";
import { clam } from "./animals/clam.js";
import { clownfish } from "./animals/clownfish.js";
import { crab } from "./animals/crab.js";
import { dolphin } from "./animals/dolphin.js";
import { jellyfish } from "./animals/jellyfish.js";
import { ray } from "./animals/ray.js";
import { spout, whale } from "./animals/whale.js";
import { stepAnimals } from "./habits.js";
import { lagoonArt } from "./lagoon.js";
import { COMPOSITIONS } from "./layout.js";
import { surfaceArt } from "./surface.js";

export { drawOcean as draw } from "./drawing.js";

export function art(size) {
  const layout = spotsFor(size, COMPOSITIONS);
  return {
    ...surfaceArt(size, layout),
    ...lagoonArt(size, layout),
    clam: clam(),
    clownfish: clownfish(),
    crab: crab(),
    dolphin: dolphin(),
    jellyfish: jellyfish(),
    whale: whale(),
    spout: spout(),
    visitors: [ray(), turtle(), seahorse()],
  };
}

export function step(world, dt) {
  "worklet";
  stepAnimals(world, dt);
  stepParticles(world.splashes, dt);
}

export function create(size, seed) {
  "worklet";
  const layout = spotsFor(size, COMPOSITIONS);
  const animals = ["clam", "clownfish", "crab", "dolphin", "jellyfish", "visitor", "whale"];
  const own = {
    layout,
    animals,
    cast: createCast(animals, layout, seed),
    splashes: createParticles(12, seed),
  };
  return posed(own, size, step);
}
