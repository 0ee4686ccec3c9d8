import {
  circle,
  ellipse,
  joint,
  line,
  linear,
  marked,
  part,
  path,
  radial,
  soft,
} from "../../kit/shapes.js";
import { cheek, eye } from "../face.js";
import { gloss, grin, paddle } from "./features.js";
import { spine, taper, tendril } from "./tendril.js";

const SKIN = "#FF86A5";
const LIT = radial([[0.15, "#FFC0CB"], SKIN], [0.4, 0.35], 0.55);
const FRILL = linear(["#FFE89A", "#FFC15E"]);
const BODY = "M-14-26C-26-8-28 14-20 36L-2 38C18 34 31 16 29 2C27-12 16-18 12-28Z";
const HEAD =
  "M-27-40C-27-57-14-67 2-67C17-67 26-58 30-48Q34-43 47-46C55-46 55-26 47-26Q36-30 28-25C22-18 12-14 0-14C-16-14-27-25-27-40Z";
const CREST = "M10-64 6-76-3-68-14-75-17-63-30-63-27-52-37-45-27-38-33-28-18-26Z";

export function seahorse() {
  const tail = spine({
    x: -8,
    y: 22,
    length: 120,
    heading: (along) => 98 - 100 * along - 310 * along ** 2.6,
    radius: (along) => taper(15, 3)(along ** 0.65),
  });
  return part(
    paddle(
      { at: [-20, 6], degrees: 11, rate: 1.2 },
      path("M-18 2-39-13Q-50-11-46-2Q-55 5-47 12Q-50 23-39 23L-18 12Z", FRILL),
      line("M-26 2-40-6M-27 6-44 5M-26 11-40 17", "#F5A54A99", 1.8),
    ),
    paddle(
      { at: [-7, 30], degrees: 4, rate: 0.4 },
      tendril(tail, linear([[0.35, SKIN], "#F56A9A"])),
    ),
    marked(
      path(BODY, LIT),
      ellipse(21, 7, 19, 27, linear(["#FFF6D6", "#FFD9A0"])),
      line("M6-6Q16-3 27-8M4 5Q16 9 30 4M6 16Q15 21 26 17", "#F5B585", 1.8),
    ),
    joint(
      { at: [0, -22], sway: { rotate: 3, rate: 0.35 }, lookY: { rotate: 6 } },
      soft(CREST, FRILL, 6),
      path(HEAD, LIT),
      ellipse(49, -36, 2.2, 5.5, "#D9527F"),
      gloss(-8, -57, 13, -25),
      circle(-17, -42, 2.2, "#FFE3E6"),
      circle(-18, -34, 1.6, "#FFE3E6"),
      cheek(0, -28, 10),
      grin(16, -30, 9),
      eye(9, -44, 7.4),
    ),
  );
}
