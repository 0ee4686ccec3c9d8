import {
  features,
  head,
  hoofedLeg,
  legs,
  sheen,
  torso,
  whiskerLips,
} from "../../../art/anatomy.js";
import { cheeks, eyes, openMouth } from "../../../art/face.js";
import {
  ellipse,
  glow,
  joint,
  line,
  linear,
  marked,
  mirrored,
  part,
  path,
  volume,
} from "../../../kit/shapes.js";

const COAT = volume("#EDAE6C", "#C67840");
const CREAM = "#FFF4E0";
const DARK = "#5A3638";
const SPOTS = [
  [-46, -92],
  [-30, -101],
  [-12, -99],
  [-31, -85],
  [-14, -83],
  [2, -90],
];
const rate = 0.9;

function face() {
  const ear = joint(
    { at: [28, -18], sway: { rotate: 7, rate: 0.3 }, joy: { rotate: 10, rate: 1.5 } },
    path("M26-16C30-42 56-52 72-47C72-26 52-6 26-16Z", COAT),
    path("M35-20C40-36 54-43 64-41C62-28 50-17 35-20Z", linear(["#FFE3D6", "#FFB0B0"])),
  );
  return [
    mirrored(ear),
    mirrored(line("M13-30Q14-48 21-60M15-46L6-55", "#8E5A42", 6.5)),
    marked(
      path("M0-36C26-36 40-18 40 2C40 20 20 38 0 38S-40 20-40 2C-40-18-26-36 0-36Z", COAT),
      path("M-13-38H13Q9-10 0 10Q-9-10-13-38Z", linear(["#B5683A", "#B5683A00"])),
      mirrored(ellipse(19, 2, 19, 19, glow("#FFDFB4", 0.35))),
      ellipse(0, 27, 19, 16, CREAM),
    ),
    sheen(-19, -24, 12),
    cheeks(27, 16, 9),
    features(
      eyes(18, 0, 7),
      openMouth(0, 27, 11),
      joint(
        { graze: { y: 1.6, rate: 1.8 } },
        whiskerLips(0, 22, 0.65, DARK),
        ellipse(0, 18, 7, 5, DARK),
        ellipse(-2, 16.4, 2.4, 1.2, "#FFFFFF99"),
      ),
    ),
  ];
}

/** Reads `walk`, `graze` and `act` (legs flung out in a skip). */
export function fawn() {
  const hips = [
    [-30, 0.5, { rotate: 20 }],
    [28, 0.75, { rotate: -26 }],
    [-45, 0, { rotate: 26 }],
    [12, 0.25, { rotate: -20 }],
  ];
  const [farLegs, nearLegs] = legs({ y: -66, rate, swing: 16, hips }, (far) =>
    hoofedLeg(15, 66, far ? "#B46B3C" : "#D68F52", DARK),
  );
  return part(
    joint(
      { at: [-54, -94], sway: { rotate: 9, rate: 0.6 }, graze: { rotate: 14, rate: 1.6 } },
      marked(
        path("M-50-88C-70-86-80-104-76-120C-60-118-48-106-50-88Z", COAT),
        ellipse(-74, -98, 11, 22, CREAM),
      ),
    ),
    farLegs,
    torso(
      [-10, -52],
      marked(
        path("M-61-82C-61-112-30-111-8-108S42-110 42-80C42-54 14-50-10-51S-61-54-61-82Z", COAT),
        ellipse(-10, -48, 30, 10, CREAM),
        SPOTS.map(([x, y]) => ellipse(x, y, 5, 3.8, CREAM)),
      ),
    ),
    nearLegs,
    joint(
      { at: [22, -84], graze: { rotate: 104 } },
      marked(
        path(
          "M4-84L24-142H54L41-80Q22-60 4-84Z",
          linear(["#C98046", [0.65, "#DF9B5B"], "#DF9B5B00"]),
        ),
        ellipse(45, -104, 12, 30, CREAM, { rotate: 12 }),
      ),
      joint(
        { at: [42, -152], graze: { rotate: -96 } },
        head(42, -152, { walk: { rotate: 3, rate } }, face()),
      ),
    ),
  );
}
