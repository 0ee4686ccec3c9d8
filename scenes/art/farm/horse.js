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
} from "../../kit/shapes.js";
import { features, head, hoofedLeg, legs, sheen, torso } from "../anatomy.js";
import { cheeks, eyes, openMouth, smile } from "../face.js";
import { STRIDES } from "./strides.js";

const COAT = volume("#D99358", "#AB6238");
const MANE = volume("#74463A", "#4A2C2E");
const CREAM = "#FFF4E4";
const HIND_HIP = [-52, -62];
const rate = STRIDES.horse;

function face() {
  const ear = joint(
    { at: [20, -32], sway: { rotate: 6, rate: 0.4 }, act: { rotate: 14, rate: 2 } },
    path("M10-34Q12-56 27-64Q38-48 30-26Z", COAT),
    path("M18-36Q19-49 26-55Q31-45 27-33Z", "#F5B0A0"),
  );
  return group(
    { rotate: -20 },
    mirrored(ear),
    marked(
      path(
        "M0-42C28-42 39-24 38-4C37 14 29 26 28 44H-28C-29 26-37 14-38-4C-39-24-28-42 0-42Z",
        COAT,
      ),
      path("M2-34Q12-20 7-4Q7 12 14 30H-10Q-3 12-3-4Q-8-20 2-34Z", CREAM),
    ),
    joint(
      { at: [0, 20], mouth: { scaleY: 0.2 }, lookX: { x: 1.5 } },
      ellipse(0, 42, 33, 24, volume("#FBE0C4", "#E6B48E")),
      mirrored(ellipse(13, 34, 3.6, 5, "#A2634A", { rotate: 20 })),
      joint({ hide: "mouth" }, smile(0, 48, 22, "#8C3A52")),
      openMouth(0, 44, 25),
      joint({ show: "mouth" }, rect(-7, 44, 14, 6, "#FFFFFF", { radius: 2.5 })),
    ),
    features(eyes(20, -5, 7.5), cheeks(25, 13, 9)),
    joint(
      { at: [0, -44], sway: { rotate: 4, rate: 0.5 }, act: { rotate: 12, rate: 2 } },
      path(
        "M-16-40C-12-58 16-56 20-38Q21-26 13-20Q11-28 6-30Q0-20-12-20Q-6-28-8-32Q-16-30-16-40Z",
        MANE,
      ),
    ),
  );
}

export function horse() {
  const leg = (far) =>
    hoofedLeg(19, 62, far ? "#9A5834" : "#BC7443", "#6B4C48", far ? "#E2D2C2" : CREAM);
  const pair = (hips) => legs({ y: -62, rate, swing: 26, hips }, leg);
  const paw = (phase) => ({ rotate: 22, rate: 2, phase });
  const tail = joint(
    {
      at: [-70, -98],
      sway: { rotate: 6, rate: 0.4 },
      act: { rotate: 40 },
      walk: { rotate: 10, rate },
    },
    path(
      "M-66-100C-88-122-108-100-103-72C-101-56-104-46-110-38Q-96-34-89-46Q-88-36-92-28C-70-40-78-72-70-86Z",
      MANE,
    ),
    line("M-84-100Q-96-88-93-62", "#94614C", 2.6),
  );
  const mane = joint(
    { at: [20, -180], sway: { rotate: 1.5, rate: 0.5 }, act: { rotate: 5, rate: 2 } },
    path(
      "M30-194C8-204-12-190-10-176C-26-172-28-158-22-150C-36-144-36-130-30-124C-42-116-38-104-24-104L20-120Z",
      MANE,
    ),
  );
  const [farHind, nearHind] = pair([
    [-35, 0.5],
    [-56, 0],
  ]);
  const [farFore, nearFore] = pair([
    [26, 0, paw(0)],
    [5, 0.5, paw(0.5)],
  ]).map((fore) => joint({ at: [20, -66], act: { rotate: -34, x: -3, y: -4 } }, fore));
  const rearing = (...children) => joint({ at: HIND_HIP, act: { rotate: -22 } }, children);
  return part(
    farHind,
    rearing(
      tail,
      farFore,
      mane,
      torso(
        [-16, -46],
        path(
          "M-40-118Q-18-114-12-122Q-2-146 10-170L52-150Q46-120 48-90C48-60 34-46 8-46H-40C-90-46-90-120-40-118Z",
          COAT,
        ),
        sheen(-48, -102, 20),
        [
          [-58, -84, 4],
          [-46, -92, 3],
          [-45, -77, 3.5],
        ].map((spot) => circle(...spot, "#F6D2A8AA")),
      ),
      nearFore,
      head(
        40,
        -156,
        { act: { rotate: 6 }, mouth: { rotate: 3, rate: 3 }, walk: { rotate: 5, rate } },
        face(),
      ),
    ),
    nearHind,
  );
}
