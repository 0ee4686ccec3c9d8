import { group, joint, part, rect } from "../../kit/shapes.js";
import { BLACK, GREY, WHITE } from "../palette.js";
import { cat, lion, owl, panda, puppy } from "./animals.js";
import { baby, father, girl, mother } from "./people.js";

export const SITTERS = [baby, panda, mother, cat, father, owl, puppy, girl, lion];

/** Where the motifs go, as [x, y, scale, which]: above the head, or on either side of it. */
function motifSpots({ width, height }) {
  const middle = width / 2;
  if (height > 700) {
    const top = height / 2 - 190;
    return [
      [middle, top * 0.42, 1.25, 0],
      [62, top * 0.72, 0.8, 1],
      [width - 62, top * 0.72, 0.8, 1],
    ];
  }
  const room = middle - 185;
  if (room < 60) return [];
  const scale = Math.min(1.3, room / 125);
  return [
    [room * 0.54, 125, scale * 0.85, 1],
    [room * 0.5, 295, scale, 0],
    [width - room * 0.54, 125, scale * 0.85, 1],
    [width - room * 0.5, 295, scale, 0],
  ];
}

export function page(size, { paper, motifs, body, head }) {
  const ink = paper === WHITE ? BLACK : WHITE;
  const trimmings = motifSpots(size).map(([x, y, scale, which], i) =>
    group(
      { x, y, scale },
      joint(
        { sway: { rotate: 10, y: 5, rate: 0.14, phase: i * 0.3 } },
        motifs[which](scale > 1.2 ? ink : GREY),
      ),
    ),
  );
  return {
    paper: rect(-1, -1, size.width + 2, size.height + 2, paper),
    trimmings: part(trimmings),
    body: part(body),
    head: part(head),
  };
}
