import { cheek, eye, smile } from "../../../art/face.js";
import { gloss } from "../../../art/sea/features.js";
import { joint, line, marked, part, path, volume } from "../../../kit/shapes.js";

const SCALES = volume("#FFA43C", "#F5661F");
const EDGE = "#5A3448";

const fin = (data, rim) => marked(path(data, SCALES), line(rim, EDGE, 5));
const band = (data, width) => [line(data, EDGE, width + 3.5), line(data, "#FFFFFF", width)];

/** About 115 long, about its centre. Its tail beats harder with `walk`. */
export function clownfish() {
  return part(
    joint(
      { at: [-38, 0], sway: { rotate: 9, rate: 0.8 }, walk: { rotate: 10, rate: 1.8 } },
      fin("M-34-6L-56-21C-72-16-72 16-56 21L-34 6Z", "M-56-21C-72-16-72 16-56 21"),
    ),
    fin(
      "M-32-12C-38-34-20-38-12-33C-6-48 18-46 22-26Z",
      "M-32-12C-38-34-20-38-12-33C-6-48 18-46 22-26",
    ),
    fin("M-28 14C-32 36-12 40-4 26Z", "M-28 14C-32 36-12 40-4 26"),
    marked(
      path("M50 2C50-20 30-32 6-32S-32-18-42-6V6C-32 20-16 31 8 31S50 22 50 2Z", SCALES),
      band("M17-34Q2 0 17 34", 10),
      band("M-17-32Q-10 0-19 32", 9),
      band("M-38-16V16", 5),
      gloss(30, -20, 11, 30),
    ),
    cheek(27, 12, 7),
    smile(41, 9, 11),
    eye(32, -5, 6.4),
    joint(
      { at: [6, 8], sway: { rotate: 18, rate: 0.9 } },
      fin("M7 7L-10 4C-18 10-12 24-2 23Z", "M-10 4C-18 10-12 24-2 23"),
    ),
  );
}
