import { cheeringArms } from "../art/crowd.js";
import { animalHead, pawColour } from "../art/crowd/heads.js";
import { contactShadow } from "../art/face.js";
import { circle, ellipse, glow, group, joint, mirrored, part, path } from "../kit/shapes.js";

const BODY = "M0-72C24-72 36-44 35-24C34-6 20-2 0-2S-34-6-35-24C-36-44-24-72 0-72Z";
const SHOULDER = {
  at: [23, -53],
  raised: { rotate: -104, x: 3 },
  flapping: { rotate: 14, rate: 1.1 },
};
const PALE = { elephant: "#FBD5E3", rabbit: "#FFD3DC", mouse: "#FFE3E3", panda: "#FFFFFF" };

function foot(coat, pale) {
  const toes = [-6.5, 0, 6.5].map((x) => circle(x, Math.abs(x) * 0.4 - 9, 2.6, pale));
  return joint(
    { at: [22, -4], sway: { rotate: 5, rate: 0.3 }, cheer: { rotate: 12, rate: 1.1 } },
    group(
      { x: 27, y: -14, rotate: 22 },
      ellipse(0, 0, 14, 16, coat),
      ellipse(0, 4, 7.5, 7, pale),
      toes,
    ),
  );
}

/**
 * One of the crowd's animals, whole, sitting on the origin and about 125 high. `wave` raises one
 * paw and `cheer` both. `hat` is drawn around the top of its head, and `collar` around its throat.
 */
export function cub(kind, { hat, collar, grounded = true } = {}) {
  const coat = pawColour(kind);
  const pale = PALE[kind] ?? "#FDEBCF";
  return part(
    grounded && contactShadow(0, 0, 60),
    path(BODY, coat),
    ellipse(0, -27, 20, 21, pale),
    ellipse(0, -58, 27, 11, glow("#1B2B52"), { opacity: 0.25 }),
    cheeringArms(SHOULDER, ellipse(29, -38, 9.5, 20, coat, { rotate: -20 })),
    mirrored(foot(coat, pale)),
    joint(
      { at: [0, -62], breath: { y: 1.2 }, lookX: { x: 2.5, rotate: 6 }, lookY: { y: 1.5 } },
      group({ y: -90 }, animalHead(kind), hat && group({ y: -28 }, hat)),
    ),
    collar && group({ y: -55 }, collar),
  );
}

export function bowTie(colour) {
  return [
    mirrored(path("M0 0L13-7Q17 0 13 7Z", colour)),
    circle(0, 0, 4, colour),
    circle(-1, -1, 2, "#FFFFFF66"),
  ];
}
