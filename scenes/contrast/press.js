import { brush, pen, rect } from "../kit/shapes.js";
import { BLACK, WHITE } from "./palette.js";

/** The art that pattern.js prints with. */
export function press({ width, height }, paper = WHITE) {
  const ink = paper === WHITE ? BLACK : WHITE;
  return { paper: rect(-2, -2, width + 4, height + 4, paper), pen: pen(), ink: brush(ink) };
}
