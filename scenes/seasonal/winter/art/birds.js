import { beak, features } from "../../../art/anatomy.js";
import { cheeks, eyes } from "../../../art/face.js";
import {
  circle,
  ellipse,
  group,
  joint,
  line,
  marked,
  mirrored,
  part,
  path,
  soft,
  volume,
} from "../../../kit/shapes.js";
import { frozen } from "../../sketching.js";
import { RED, SNOW } from "./palette.js";

const COAT = volume("#52629F", "#232C5C");

function skate() {
  return [
    line("M17-34V-18", "#F7A12B", 9),
    line("M13-9V-2M28-9V-2M6-1H36Q43-1 42-8", "#F8FBFF", 3),
    path("M8-24H24Q25-18 33-17Q40-15 38-8H10Q6-8 8-24Z", RED),
    line("M9-24H24", "#FFFFFF", 4.5),
  ];
}

function bobbleHat() {
  return [
    joint({ at: [0, -140], sway: { rotate: 14, rate: 0.5 } }, circle(0, -160, 11, SNOW)),
    path("M-35-126C-32-162 32-162 35-126Z", RED),
    line("M-34-124Q0-136 34-124", "#FFF6E8", 11),
  ];
}

/** It strokes along with `skate`, lifts a leg with `glide`, and flings all wide with `spread`. */
export function penguin() {
  const flipper = joint(
    {
      at: [36, -78],
      sway: { rotate: 10, rate: 0.5 },
      spread: { rotate: -62 },
      glide: { rotate: -36 },
    },
    path("M32-88C54-84 72-62 72-48C58-44 40-56 32-66Z", COAT),
  );
  const leg = (phase, glide) =>
    joint(
      { at: [15, -42], skate: { rotate: 15, rate: 0.5, phase }, spread: { rotate: -32 }, glide },
      skate(),
    );
  return part(
    leg(0, {}),
    group({ scaleX: -1 }, leg(0.35, { rotate: -62, x: 12 })),
    joint(
      {
        at: [8, -26],
        skate: { rotate: 4, rate: 0.5 },
        glide: { rotate: 15 },
        breath: { scaleY: 0.012 },
      },
      mirrored(flipper),
      path("M0-138C30-138 42-114 42-92C56-52 42-22 0-22S-56-52-42-92C-42-114-30-138 0-138Z", COAT),
      ellipse(0, -52, 33, 28, SNOW),
      features(
        path(
          "M0-110C10-128 35-120 34-98C33-82 18-76 0-76S-33-82-34-98C-35-120-10-128 0-110Z",
          "#FFFFFF",
        ),
        cheeks(24, -91, 9),
        frozen(beak(0, -93, 0.72)),
        eyes(16, -103, 5.8),
      ),
      bobbleHat(),
      joint(
        { at: [-22, -72], sway: { rotate: 14, rate: 0.6 } },
        soft("M-24-74L-44-50L-32-43L-16-70Z", "#F5A92E", 4),
      ),
      line("M-38-79Q0-62 38-79", "#FFC93C", 11),
    ),
  );
}

export function robin() {
  const feathers = volume("#B9825C", "#7C4E3C");
  const wing = joint(
    { at: [22, -38], fly: { rotate: -70 }, flap: { rotate: 34, rate: 2.2 } },
    path("M19-44C36-42 40-22 36-10C24-14 16-28 19-44Z", feathers),
  );
  return part(
    joint(
      { at: [-16, -20], sway: { rotate: 8, rate: 0.7 } },
      line("M-16-18L-46-22M-16-20L-45-31", "#8C5A44", 8),
    ),
    mirrored(wing),
    mirrored(line("M8-8V0M4 1H13", "#7C4E3C", 2.6)),
    line("M0-60q-1-7-6-8M2-60q2-6 7-6", "#A06C4E", 3),
    marked(
      ellipse(0, -34, 28, 28, feathers),
      ellipse(2, -12, 22, 14, "#FFF6E8"),
      path(
        "M2-49C14-60 28-46 25-32S12-15 2-15-18-20-20-32-10-60 2-49Z",
        volume("#FF9256", "#EC4A3A"),
      ),
    ),
    frozen(beak(2, -35, 0.42)),
    group({ x: 2 }, eyes(11, -42, 4)),
  );
}
