import {
  circle,
  ellipse,
  group,
  joint,
  line,
  linear,
  marked,
  path,
  soft,
  volume,
} from "../../kit/shapes.js";
import { frontFace, gloss, paddle } from "./features.js";

const SHELL = "M-64 14C-66-22-44-44-16-44S32-22 32 14Q-16 26-64 14Z";
const PLATES = [
  "M-26-21-10-21-3-8-10 5-26 5-33-8Z",
  "M-27-31-9-31-4-44-32-44Z",
  "M-1-26 5-37 26-24 26-13 6-13Z",
  "M-35-26-41-37-60-24-60-13-42-13Z",
  "M6-3 30-3 30 10-1 10Z",
  "M-42-3-64-3-64 10-35 10Z",
];
const SKIN = volume("#D9F7A1", "#7FD37E");
const SHADED_SKIN = "#66BE7C";

export function turtle() {
  return group(
    { x: -1, y: -6, scale: 0.98 },
    paddle(
      { at: [22, 20], degrees: 10, rate: 0.5, phase: 0.4 },
      path("M12 20C14 38 26 56 37 53C47 49 40 26 30 14Z", linear(["#4FA872", "#8AD68A"])),
    ),
    soft("M-58 14-73 21-54 22Z", SHADED_SKIN, 6),
    paddle(
      { at: [-42, 24], degrees: 11, rate: 0.5, phase: 0.25 },
      path("M-48 20C-58 28-66 42-60 48C-48 52-34 40-30 26Z", SKIN),
    ),
    path("M-58 16C-48 42 14 46 32 14Z", linear(["#F0CF86", "#FFF1BF"])),
    marked(
      path(SHELL, volume("#B5EE9C", "#5CC487")),
      PLATES.map((plate) => soft(plate, linear(["#43BE82", "#249A73"]), 5)),
    ),
    gloss(-32, -28, 20, -32),
    line("M-63 14Q-16 27 30 14", linear(["#FFEFA8", "#F7CD66"]), 10),
    paddle(
      { at: [4, 28], degrees: 13, rate: 0.5 },
      path("M14 28C17 46 0 68-20 68C-27 62-14 42-7 28C-2 20 12 20 14 28Z", SKIN),
      circle(1, 42, 3.2, SHADED_SKIN),
      circle(-7, 53, 2.5, SHADED_SKIN),
    ),
    joint(
      { at: [24, 8], sway: { rotate: 3, rate: 0.3 }, lookY: { rotate: 5 } },
      ellipse(45, -11, 33, 30, SKIN),
      gloss(36, -31, 13, -20),
      frontFace(47, -12, 0.8),
    ),
  );
}
