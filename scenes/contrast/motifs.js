// Paper cut-outs about 100 units across, each in one `ink`.
import { circle, ellipse, group, line, mirrored, path, rect, repeat, soft } from "../kit/shapes.js";
import { BLACK, GREY, WHITE } from "./palette.js";

const detailOn = (ink) => (ink === GREY ? WHITE : GREY);

export const wheel = (count, ...shapes) =>
  repeat(count, (i) => group({ rotate: (i * 360) / count }, shapes));

export const heart = (ink) => soft("M0 40C-70-6-36-62 0-22C36-62 70-6 0 40Z", ink, 6);

export const star = (ink) => wheel(5, soft("M0-46L16-14L0 4L-16-14Z", ink, 8));

export const moon = (ink) => soft("M12-48A49 49 0 1 0 46 20A40 40 0 0 1 12-48Z", ink, 4);

export const sun = (ink) => [circle(0, 0, 27, ink), wheel(8, soft("M0-52L8-37H-8Z", GREY, 4))];

export const cloud = (ink) => [
  rect(-56, -4, 112, 36, ink, { radius: 18 }),
  circle(-18, -8, 26, ink),
  circle(19, -2, 20, ink),
];

export const daisy = (ink, centre = detailOn(ink)) => [
  wheel(6, path("M0 0C-30-26-20-52 0-52C20-52 30-26 0 0Z", ink)),
  circle(0, 0, 16, centre),
];

export const tulip = (ink) => [
  soft("M-38-40L-17-20L0-46L17-20L38-40C50 16 30 42 0 42C-30 42-50 16-38-40Z", ink, 6),
  path("M0-10C18 10 14 26 0 26C-14 26-18 10 0-10Z", detailOn(ink)),
];

export const leaf = (ink, vein = detailOn(ink)) => [
  path("M0 52C-42 26-36-24 0-56C36-24 42 26 0 52Z", ink),
  path("M0 38C22 18 22-14 0-38Z", vein),
];

export const bone = (ink) =>
  group(
    { rotate: -24 },
    rect(-36, -12, 72, 24, ink),
    mirrored(circle(38, -13, 17, ink), circle(38, 13, 17, ink)),
  );

export const paw = (ink) => [
  path("M0-6C18-6 40 26 26 38C16 46 8 38 0 38C-8 38-16 46-26 38C-40 26-18-6 0-6Z", ink),
  mirrored(
    ellipse(15, -29, 12, 16, ink, { rotate: 10 }),
    ellipse(39, -6, 10, 14, ink, { rotate: 30 }),
  ),
];

export const sprat = (ink) => [
  soft("M52 0C30-36-10-32-28-4L-50-22V22L-28 4C-10 32 30 36 52 0Z", ink, 5),
  circle(27, -4, 6, BLACK),
];

export const balloon = (ink) => [
  path("M0 30C-52 2-40-54 0-54C40-54 52 2 0 30L8 39H-8Z", ink),
  line("M0 38Q-10 50 2 62", GREY, 4),
  line("M-21-22Q-19-36-7-40", detailOn(ink), 6),
];
