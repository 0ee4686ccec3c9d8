import { head, sheen } from "../../art/anatomy.js";
import { crowdAnimal } from "../../art/crowd.js";
import { animalHead, pawColour } from "../../art/crowd/heads.js";
import { cheeks, eyes } from "../../art/face.js";
import { grin } from "../../art/sea/features.js";
import {
  circle,
  ellipse,
  group,
  joint,
  line,
  linear,
  marked,
  mirrored,
  part,
  path,
  rect,
  soft,
  volume,
} from "../../kit/shapes.js";

const HIDE = volume("#FFE07A", "#F7B53C");
const PATCH = "#D17A38";
const NECK_PATCHES = [
  [-12, -14, 11],
  [14, -30, 10],
  [-6, -48, 9],
  [16, -66, 8],
  [-1, -84, 8],
  [18, -98, 6],
];

function giraffeFace() {
  return [
    mirrored(
      joint(
        { at: [24, -14], sway: { rotate: 9, rate: 0.4 } },
        path("M22-14C28-32 48-32 56-26C52-10 34-4 22-14Z", HIDE),
        path("M31-16C36-26 45-26 49-24C46-15 38-12 31-16Z", "#FFB0A6"),
      ),
    ),
    mirrored(line("M11-26L14-44", "#F5B844", 7), circle(14.5, -47, 6.5, "#A85C34")),
    ellipse(0, -2, 31, 30, HIDE),
    sheen(-12, -21, 11),
    ellipse(2, -22, 6, 4.5, PATCH),
    cheeks(23, 7, 8),
    ellipse(0, 21, 27, 18, volume("#FFF4DC", "#FAD0A0")),
    mirrored(ellipse(8, 13, 2.2, 3, "#B86A3C")),
    grin(0, 22, 16),
    eyes(14, -6, 5.4),
  ];
}

/** Cut off at the origin. With `wave` it swings its neck. */
function giraffe() {
  return joint(
    { sway: { rotate: 3, rate: 0.25 }, wave: { rotate: 8, rate: 0.5 }, cheer: { y: -8 } },
    joint(
      { at: [-6, -66], sway: { rotate: 12, rate: 0.9 } },
      soft("M-6-68Q-24-78-44-70L-38-62L-42-54Q-22-62-6-63Z", "#E8454F", 3),
    ),
    line("M-20-6Q-9-50-6-100", "#A85C34", 9),
    marked(
      path("M-28 20Q-10-30-6-112H22Q22-30 30 20Z", linear(["#FFDC70", "#F5B03A"], [0, 0], [1, 0])),
      NECK_PATCHES.map(([x, y, size]) =>
        rect(x - size, y - size * 0.8, size * 2, size * 1.6, PATCH, {
          radius: size * 0.65,
          rotate: y,
        }),
      ),
    ),
    line("M-8-68Q8-60 22-66", "#F2565F", 11),
    head(9, -118, {}, giraffeFace()),
  );
}

function driver() {
  const cap = [
    path("M-22-24C-28-50 28-50 22-24Z", volume("#9CC6FC", "#5E9AF2")),
    soft("M-23-24Q0-30 23-24Q0-15-23-24Z", "#5088EC", 3),
    circle(0, -34, 4, "#FFD95E"),
  ];
  return part(
    path("M-30 0C-32-26-22-34 0-34S32-26 30 0Z", linear(["#86B8FC", "#5E9AF2"])),
    soft("M-15-24H15L0-9Z", "#FFD95E", 4),
    head(0, -54, {}, animalHead("panda"), cap),
  );
}

/** Drawn over the cab's side, so that it can lean out. */
function driverArm() {
  const at = [-22, -14];
  return joint(
    { at, wave: { rotate: 118 }, cheer: { rotate: 118 } },
    joint(
      { at, wave: { rotate: 16, rate: 1.3 } },
      line("M-22-14L-24 8", "#5E9AF2", 16),
      circle(-24, 14, 10, pawColour("panda")),
      circle(-24, 14, 4.5, "#F9B8C4"),
    ),
  );
}

/** A hot-air balloon, whose basket hangs at the origin. A far-off one shows no passenger. */
function balloon({ scale }) {
  const envelope = path(
    "M0-206C44-206 68-174 66-144C64-112 34-96 22-76H-22C-34-96-64-112-66-144C-68-174-44-206 0-206Z",
    volume("#FF9AAE", "#EE5580"),
  );
  return part(
    line("M-21-76L-27-10M21-76L27-10", "#9A6A50", 2),
    marked(
      envelope,
      ellipse(0, -140, 44, 74, volume("#FFFBEA", "#FFE2B0")),
      ellipse(0, -140, 18, 74, volume("#FF9AAE", "#EE5580")),
      sheen(-30, -176, 22, -45),
    ),
    line("M-22-76H22", "#FFC94A", 7),
    scale > 0.6 && group({ y: -6, scale: 0.56 }, crowdAnimal("mouse")),
    soft("M-25-8H25L20 14H-20Z", linear(["#E0A868", "#B87A48"]), 6),
    line("M-28-9H28", "#F5CE94", 6),
  );
}

export function passengerArt(layout) {
  return {
    driver: driver(),
    driverArm: driverArm(),
    giraffe: giraffe(),
    elephant: crowdAnimal("elephant"),
    lion: crowdAnimal("lion"),
    koala: crowdAnimal("koala"),
    balloon: balloon(layout.balloon),
  };
}
