import { features, head, hoofedLeg, legs, torso } from "../../../art/anatomy.js";
import { cheeks, eyes, openMouth, smile } from "../../../art/face.js";
import { star } from "../../../art/scenery.js";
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
  rect,
  volume,
} from "../../../kit/shapes.js";
import { frozen, halo } from "../../sketching.js";
import { GOLD, RED, SNOW, TEAL } from "./palette.js";

const FUR = volume("#D39560", "#9A5C3C");
const CREAM = volume("#FFF6E4", "#F3D5AE");

function face() {
  const antler = line("M18-36Q26-64 48-82M27-58Q18-68 19-80M35-68Q50-62 61-68", "#74452F", 8.5);
  const ear = joint(
    { at: [36, -20], sway: { rotate: 6, rate: 0.35 }, prance: { rotate: 14, rate: 1.2 } },
    path("M34-20C44-42 68-42 75-33C70-12 48-6 34-20Z", FUR),
    path("M45-22C52-33 62-35 67-31C62-20 53-17 45-22Z", "#FFC0B8"),
  );
  return [
    mirrored(antler),
    mirrored(ear),
    path("M0-44C32-44 46-22 47 2S30 42 0 42-48 26-47 2-32-44 0-44Z", FUR),
    path("M-13-40Q-12-53-3-49Q4-57 8-48Q17-48 13-39Q0-31-13-40Z", "#9A5C3C"),
    features(
      ellipse(0, 21, 28, 20, CREAM),
      cheeks(35, 11, 10),
      eyes(21, -8, 7.6),
      joint({ hide: "mouth" }, smile(0, 27, 16, "#7A4A4E")),
      joint({ show: "mouth" }, openMouth(0, 24, 15)),
      joint({ at: [0, 11], shine: { scale: 1.6 } }, halo(0, 11, 11, "#FF6A66", 0.9)),
      ellipse(0, 11, 12, 10, RED),
      ellipse(-4, 7, 4, 2.4, "#FFFFFFB0"),
    ),
  ];
}

function body() {
  return [
    marked(
      ellipse(-12, -72, 58, 36, FUR),
      ellipse(30, -68, 22, 28, CREAM),
      [
        [-48, -86],
        [-34, -95],
        [-32, -80],
        [-18, -90],
      ].map(([x, y]) => ellipse(x, y, 4.6, 3.6, "#FFF0D8")),
    ),
    line("M0-96Q22-68 46-92", "#E23E52", 9),
  ];
}

const tail = () => path("M-62-78C-82-78-86-96-82-106C-70-102-60-94-62-78Z", CREAM);
const leg = (far) => hoofedLeg(17, 56, far ? "#8C5236" : "#B47548", "#5A3A30");

/** `act` rears it up, `prance` shakes its bell, and `shine` lights its nose. */
export function reindeer() {
  const hips = [
    [-32, 0.5],
    [27, 0.5, { rotate: -50 }],
    [-49, 0],
    [6, 0, { rotate: -40 }],
  ];
  const [farLegs, nearLegs] = legs({ y: -56, rate: 0.9, swing: 12, hips }, leg);
  return part(
    joint(
      { at: [-44, 0], act: { rotate: -13 } },
      joint({ at: [-64, -82], sway: { rotate: 12, rate: 0.6 } }, tail()),
      farLegs,
      torso([-12, -36], body()),
      nearLegs,
      joint(
        { at: [24, -80], breath: { rotate: 6 }, prance: { rotate: 26, rate: 1.2 } },
        circle(24, -70, 9, GOLD),
        line("M24-68v5M19-70h10", "#B9771E", 1.8),
      ),
      head(26, -128, { prance: { rotate: 6, rate: 0.6 } }, face()),
    ),
  );
}

function flyingReindeer(x, phase) {
  const pair = (hip, rotate, swing) =>
    joint(
      { at: [hip, -58], sway: { rotate: swing, rate: 0.7, phase } },
      group({ x: hip + 8, y: -60, rotate: rotate - 18 }, leg(true)),
      group({ x: hip, y: -58, rotate }, leg(false)),
    );
  return joint(
    { sway: { y: 3, rate: 0.7, phase } },
    group(
      { x, y: 22, scale: 0.42 },
      pair(-48, 56, 18),
      pair(16, -46, -18),
      frozen(tail(), body(), group({ x: 34, y: -126 }, face())),
    ),
  );
}

function fatherChristmas() {
  return [
    joint(
      { at: [-12, -22], sway: { rotate: 18, rate: 0.7 } },
      line("M-12-22L-31-42", "#E23E52", 10),
      circle(-33, -45, 6.5, "#FFFFFF"),
    ),
    ellipse(0, -12, 23, 23, RED),
    path("M-18-46C-26-22-8-14 2-10C12-14 28-22 20-46Z", SNOW),
    ellipse(1, -44, 15, 12, "#FFD2B4"),
    group(
      { x: 1 },
      frozen(eyes(6.5, -45, 2.3)),
      cheeks(11, -40, 5),
      mirrored(ellipse(6, -35, 7, 3.8, "#FFFFFF")),
    ),
    circle(1, -39.5, 3, "#F5988C"),
    path("M17-54C14-76-12-78-24-60L-14-54Z", RED),
    line("M-15-52Q1-58 17-52", "#FFFFFF", 7),
    circle(-24, -60, 5, "#FFFFFF"),
  ];
}

/** From x = -150 to 150, flying to the right. */
export function sleigh() {
  const shell =
    "M-52-24C-38-28-36-6-18-6H18C30-6 30-22 42-22C52-20 50 22 22 22H-28C-50 22-50-6-52-24Z";
  return part(
    line("M-62-8Q-20 6 18-12Q64 4 112-12", "#FFE48A", 2.2),
    group(
      { x: -96 },
      rect(-50, -44, 26, 34, TEAL, { radius: 4, rotate: -14 }),
      line("M-41-43l7 28M-41-44l-8-5M-41-44l4-8", "#FFE48A", 4),
      fatherChristmas(),
      line("M-24 22v9M18 22v9M-48 32H40Q58 31 56 17", "#FFD45E", 4),
      path(shell, RED, { stroke: "#FFD45E", strokeWidth: 3 }),
      group({ x: -2, y: 8 }, star(8, "#FFE48A")),
    ),
    flyingReindeer(14, 0),
    flyingReindeer(106, 0.25),
  );
}
