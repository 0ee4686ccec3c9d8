import { group, part, rect } from "../../kit/shapes.js";
import { cat, lion, owl, panda, puppy } from "./animals.js";
import { baby, father, girl, mother } from "./people.js";

export const SITTERS = [baby, panda, mother, cat, father, owl, puppy, girl, lion];

const OVERHANG = 24;

export function page({ width, height }, { paper, backdrop, body, head }) {
  // A backdrop drifts along the long side only, so that it never laps over the next page.
  const reachX = width / 2 + (width > height ? OVERHANG : 1);
  const reachY = height / 2 + (width > height ? 1 : OVERHANG);
  const clip = rect(-reachX, -reachY, reachX * 2, reachY * 2, paper);
  return {
    paper: rect(-1, -1, width + 2, height + 2, paper),
    backdrop: part(group({ clip }, backdrop)),
    body: part(body),
    head: part(head),
  };
}
