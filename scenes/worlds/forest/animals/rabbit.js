import { features, head, torso, whiskerLips } from "../../../art/anatomy.js";
import { cheeks, eyes, openMouth } from "../../../art/face.js";
import {
  ellipse,
  glow,
  group,
  joint,
  line,
  linear,
  marked,
  mirrored,
  part,
  path,
  soft,
  volume,
} from "../../../kit/shapes.js";
import { billow } from "../../outlines.js";

const FUR = volume("#FFFFFF", "#E3D3E2");

function ear(x, rotate, phase) {
  return group(
    { x, y: -22, rotate },
    joint(
      {
        sway: { rotate: 6, rate: 0.35, phase },
        air: { rotate: -26 },
        act: { rotate: 14, rate: 1, phase },
      },
      path("M-7 0C-18-26-13-62 0-62S18-26 7 0Z", FUR),
      path("M-2-6C-9-26-7-52 0-52S9-26 2-6Z", linear(["#FFCBD3", "#F992AC"])),
    ),
  );
}

function face() {
  return [
    ear(-13, -10, 0),
    ear(13, 12, 0.4),
    path("M0-31C21-31 32-16 36 3C39 22 20 31 0 31S-39 22-36 3C-32-16-21-31 0-31Z", FUR),
    cheeks(24, 13, 9),
    mirrored(line("M29 11L45 8M29 16L44 18", "#CDB8CB", 1.2)),
    features(
      eyes(15, -1, 5.8),
      openMouth(0, 17, 11),
      joint(
        { sway: { y: 0.7, rate: 1.6 } },
        whiskerLips(0, 12, 0.62),
        soft("M-3 9H3L0 12Z", "#F47C97", 3.5),
      ),
    ),
  ];
}

function foreleg(x, fill) {
  return joint(
    {
      at: [x, -34],
      air: { rotate: -50 },
      act: { rotate: -38, x: -4 - x * 0.4, y: -14, scaleY: -0.25 },
    },
    line(`M${x}-32V-7h4`, fill, 13),
  );
}

/** Reads `air` (in a hop) and `act` (sitting up to sniff). */
export function rabbit() {
  return part(
    joint({ at: [-38, -24], sway: { rotate: 10, rate: 0.8 } }, billow(-48, -26, 11, 11, 7, FUR)),
    foreleg(25, "#DDCDDD"),
    joint(
      { at: [-20, -10], act: { rotate: -20 } },
      torso(
        [-6, -4],
        marked(
          ellipse(-6, -35, 39, 32, FUR),
          ellipse(-14, -20, 28, 26, glow("#C5AFC9"), { opacity: 0.7 }),
          ellipse(-20, -25, 22, 21, FUR),
        ),
      ),
    ),
    joint({ at: [-28, -10], air: { rotate: 75 } }, ellipse(-14, -6, 21, 7.5, FUR)),
    foreleg(13, linear(["#F4ECF3", "#FFFFFF"])),
    head(20, -70, { act: { x: -14, y: -16, rotate: -5 }, air: { x: 4 } }, face()),
  );
}
