import { features, head, legs, sheen, torso, whiskerLips } from "../../../art/anatomy.js";
import { cheeks, eyes, INK, openMouth } from "../../../art/face.js";
import {
  ellipse,
  glow,
  joint,
  linear,
  marked,
  mirrored,
  part,
  path,
  soft,
  volume,
} from "../../../kit/shapes.js";

const COAT = volume("#FFA04A", "#EC6428");
const BIB = linear(["#FFFFFF", "#FFE7D0"]);
const SOCK = "#63353A";
const SKULL =
  "M0-40C26-40 42-25 47-5L61 9Q54 12 55 19C42 34 16 42 0 42S-42 34-55 19Q-54 12-61 9L-47-5C-42-25-26-40 0-40Z";
const rate = 1.4;

function face() {
  const ear = joint(
    {
      at: [26, -28],
      sway: { rotate: 4, rate: 0.33 },
      crouch: { rotate: -10 },
      act: { rotate: 14 },
    },
    marked(
      path("M8-35C16-56 32-72 44-74C53-58 52-34 44-14Z", COAT),
      path("M21-33Q28-50 39-57Q44-42 40-24Z", BIB),
      ellipse(44, -74, 22, 13, SOCK),
    ),
  );
  return [
    mirrored(ear),
    marked(path(SKULL, COAT), path("M0 17C12 16 14-6 64 6V46H-64V6C-14-6-12 16 0 17Z", BIB)),
    sheen(-16, -27, 18),
    mirrored(ellipse(21, -20, 5, 3, "#FFE0B8")),
    cheeks(35, 17, 10),
    features(
      eyes(21, -3, 7.2),
      openMouth(0, 25, 15),
      whiskerLips(0, 20, 0.8),
      soft("M-5 14Q0 12 5 14L0 19Z", INK, 5),
      ellipse(-2, 13, 2.4, 1.2, "#FFFFFF99"),
    ),
  ];
}

function leg(far) {
  const coat = far ? "#D85A28" : "#F37A34";
  return [
    path(
      "M-13 0a13 13 0 0 1 26 0L7 38H-7Z",
      linear([`${coat}00`, [0.35, coat], [0.55, coat], [0.8, SOCK]]),
    ),
    ellipse(2.5, 38, 10.5, 6.5, SOCK),
  ];
}

/** Reads `walk`, `crouch` (before a pounce) and `act` (stretched out in the air). */
export function fox() {
  const hips = [
    [-26, 0.5, { rotate: 50 }],
    [36, 0, { rotate: -60 }],
    [-39, 0, { rotate: 60 }],
    [17, 0.5, { rotate: -50 }],
  ];
  const [farLegs, nearLegs] = legs({ y: -44, rate, swing: 26, hips }, leg);
  const tail = joint(
    {
      at: [-46, -60],
      sway: { rotate: 7, rate: 0.4 },
      crouch: { rotate: 13, rate: 1.7 },
      act: { rotate: -30 },
    },
    marked(
      path(
        "M-42-52C-70-36-112-48-116-88C-118-108-110-126-98-138C-92-118-70-114-60-96C-55-86-52-76-40-72Z",
        COAT,
      ),
      path("M-125-88L-109-98L-104-86L-93-100L-83-93L-76-116L-90-145H-125Z", BIB),
    ),
  );
  const lowering = { at: [-40, -50], crouch: { rotate: 11, y: 3 }, walk: { y: 2, rate: rate * 2 } };
  return part(
    farLegs,
    joint(
      lowering,
      tail,
      torso(
        [0, -30],
        marked(
          path("M-56-56C-56-84-24-84 0-84S52-88 52-58C52-30 22-27-4-28S-56-28-56-56Z", COAT),
          ellipse(34, -58, 21, 27, BIB),
          ellipse(30, -68, 36, 16, glow("#B9552B"), { opacity: 0.35 }),
        ),
      ),
    ),
    nearLegs,
    head(34, -106, { crouch: { x: 10, y: 30 }, walk: { rotate: 3, rate } }, face()),
  );
}
