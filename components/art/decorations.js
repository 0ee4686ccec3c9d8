import { cloud, sparkle, star } from "../../scenes/art/scenery.js";
import { circle, group, linear, part, path } from "../../scenes/kit/shapes.js";
import { CORAL, SUNSHINE } from "../../theme/index.js";
import { seal, sealHead, sealOnMat } from "./mascot.js";

export const starAt = (x, y, radius, colour, rotate) =>
  group({ x, y, rotate }, star(radius, colour));
export const sparkleAt = (x, y, radius, colour) => group({ x, y }, sparkle(radius, colour));

const CLOUD_REACH = 60;

export const PAGE_SKY_BOX = [-900, 0, 1800, 760];

export function pageSky(colour, width) {
  const puff = cloud(`${colour}D9`, `${colour}26`);
  const places = [
    [176, 96, 1.1],
    [-470, 150, 2],
    [520, 260, 2.4],
    [-720, 400, 1.4],
    [-430, 640, 1.7],
    [740, 90, 1.2],
    [660, 620, 1.5],
  ];
  const inView = places.filter(([x, , scale]) => Math.abs(x) - CLOUD_REACH * scale < width / 2);
  return part(inView.map(([x, y, scale]) => group({ x, y, scale }, puff)));
}

export const PORTRAIT_BOX = [-180, -168, 360, 338];

/** The pup on its mat, before a round window of sky: day when it is awake, night when sleepy. */
export function sealPortrait(mood) {
  const night = mood === "sleepy";
  return part(
    circle(0, 0, 165, linear(night ? ["#5B63C9", "#2F3C9A"] : ["#76A4F8", "#3A6FE0"])),
    night
      ? path("M70-128a34 34 0 1 0 40 44 28 28 0 0 1-40-44Z", SUNSHINE)
      : [group({ x: 125, y: -112, scale: 0.8 }, cloud()), starAt(105, -48, 15, SUNSHINE, 14)],
    group({ x: -140, y: -96, scale: 0.55 }, cloud()),
    starAt(-72, -122, 10, CORAL, -12),
    starAt(24, -112, 8, "#FFFFFF", 0),
    sparkleAt(52, -46, 9, "#FFFFFFCC"),
    sparkleAt(138, -8, 6, "#FFFFFFAA"),
    group({ x: -29, y: 10, scale: 0.96 }, sealOnMat(mood)),
  );
}

export const PEEKING_BOX = [-150, -116, 350, 232];

/** The pup alone, to lie along the top of a card. */
export const sealPeeking = (mood) =>
  part(
    starAt(96, -52, 17, SUNSHINE, 14),
    starAt(156, -88, 10, CORAL, -10),
    sparkleAt(62, -98, 9, "#A9C5F5"),
    seal(mood),
  );

export const AVATAR_BOX = [-106, -112, 212, 212];

export const AVATAR = part(circle(0, -6, 106, linear(["#76A4F8", "#3A6FE0"])), sealHead("curious"));
