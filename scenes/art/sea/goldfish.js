import { ellipse, glow, group, line, linear, marked, path, volume } from "../../kit/shapes.js";
import { cheek, eye } from "../face.js";
import { gloss, grin, paddle } from "./features.js";

const BODY = "M-34 0C-26-26-2-42 24-42C54-42 72-18 72 4C72 28 50 43 22 43C-4 43-26 26-34 0Z";
const TAIL = "M-24-6C-34-28-52-46-67-42C-80-36-75-12-61 0C-75 12-80 36-67 42C-52 46-34 28-24 6Z";
const FIN = ["#FF6B4A", "#FFB08A"];
const RIB = "#FFE3C999";

export function goldfish() {
  return group(
    { x: 3, scale: 0.97 },
    paddle(
      { at: [-26, 0], degrees: 9 },
      path(TAIL, linear(FIN, [1, 0], [0, 0])),
      line("M-38-9Q-50-26-64-32M-42-4Q-52-12-63-15M-42 4Q-52 12-63 15M-38 9Q-50 26-64 32", RIB, 2),
    ),
    paddle(
      { at: [16, -34], degrees: 4, phase: 0.3 },
      path(
        "M42-34C36-58 12-69-8-63C-16-59-6-50-14-42C-19-36-14-28-8-24Z",
        linear(FIN, [0, 1], [0, 0]),
      ),
      line("M24-42Q17-54 5-58M8-40Q5-47-1-51", RIB, 2),
    ),
    path("M26 38C24 54 8 63-3 59C-8 53-4 40 2 32Z", linear(FIN)),
    marked(
      path(BODY, volume("#FFC560", "#FF7F3F")),
      ellipse(34, 42, 58, 30, glow("#FFF0C8", 0.45)),
      line("M6-28q-9 6-2 14M2-12q-9 7 0 14M-8-19q-8 6-2 13M-12-3q-7 7 1 13", "#FFE9B5B3", 2.4),
    ),
    gloss(28, -30, 20, 6),
    cheek(35, 13, 12),
    grin(54, 11, 13),
    eye(43, -7, 9),
    paddle(
      { at: [16, 12], degrees: 14, rate: 0.9 },
      path("M17 10C6 5-11 11-11 21C-9 33 12 31 18 16Q19 12 17 10Z", linear(FIN, [1, 0], [-0.4, 1])),
      line("M11 14-3 19M12 18 4 25", RIB, 1.8),
    ),
  );
}
