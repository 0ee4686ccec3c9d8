import { owl } from "../../art/farm/owl.js";
import { createParticles, stepParticles } from "../../kit/particles.js";
import { posed } from "../../kit/world.js";
import { createCast, spotsFor } from "../spots.js";
import { bear } from "./animals/bear.js";
import { fawn } from "./animals/fawn.js";
import { fox } from "./animals/fox.js";
import { hedgehog } from "./animals/hedgehog.js";
import { rabbit } from "./animals/rabbit.js";
import { squirrel } from "./animals/squirrel.js";
import { gladeArt } from "./glade.js";
import { stepAnimals } from "./habits.js";
import { COMPOSITIONS } from "./layout.js";

export { drawForest as draw } from "./drawing.js";

export function art(size) {
  return {
    ...gladeArt(size, spotsFor(size, COMPOSITIONS)),
    bear: bear(),
    fawn: fawn(),
    fox: fox(),
    hedgehog: hedgehog(),
    owl: owl(),
    rabbit: rabbit(),
    squirrel: squirrel(),
  };
}

export function step(world, dt) {
  "worklet";
  stepAnimals(world, dt);
  stepParticles(world.kickedLeaves, dt);
}

export function create(size, seed) {
  "worklet";
  const animals = ["bear", "fawn", "fox", "hedgehog", "owl", "rabbit", "squirrel"];
  const own = {
    animals,
    cast: createCast(animals, spotsFor(size, COMPOSITIONS), seed),
    kickedLeaves: createParticles(9, seed),
  };
  return posed(own, size, step);
}
