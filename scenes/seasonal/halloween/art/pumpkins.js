import { features, sheen } from "../../../art/anatomy.js";
import {
  ellipse,
  glow,
  group,
  joint,
  line,
  linear,
  mirrored,
  part,
  path,
  radial,
  soft,
  volume,
} from "../../../kit/shapes.js";

const CANDLE = linear(["#FFD84E", "#FFFBD0"]);
const CUT = "#C24A16";
const LEAF = volume("#7ED67A", "#2F9A62");

const FACES = {
  grinning: {
    eye: "M14-72Q16-96 30-96T46-72Q30-78 14-72Z",
    mouth: "M-42-55Q-26-47-8-46V-39H8V-46Q26-47 42-55Q36-19 0-19T-42-55Z",
  },
  cheery: { eye: "M17-70L31-93L44-70Z", mouth: "M-38-51Q0-38 38-51Q30-21 0-21T-38-51Z" },
  singing: {
    eye: "M18-76a12 14 0 1 0 24 0a12 14 0 1 0-24 0Z",
    mouth: "M-20-48Q0-43 20-48Q19-22 0-22T-20-48Z",
  },
};

/** A hole, with the thickness of the rind showing along its top. */
function carved(data, fill) {
  return [group({ y: -3 }, soft(data, CUT, 6)), soft(data, fill, 4)];
}

function rind(light, dark) {
  const skin = radial([[0.25, light], dark], [0.46, 0.36], 0.72);
  return [
    mirrored(ellipse(48, -61, 40, 56, skin)),
    mirrored(ellipse(27, -62, 39, 62, skin)),
    ellipse(0, -61, 32, 63, skin),
    sheen(-44, -100, 20, -40),
  ];
}

function pumpkin(face, light, dark) {
  const stalk = [
    line("M6-126q22-16 28-4t-7 7q-5-13 20-18", "#58BC6E", 3),
    path("M-4-121C-14-146-42-142-52-124C-38-112-18-112-4-121Z", LEAF),
    soft("M-8-119Q-7-136 2-146L13-141Q6-132 9-119Z", volume("#8CC860", "#3F8A4C"), 5),
  ];
  return part(
    rind(light, dark),
    ellipse(0, -56, 70, 52, glow("#FFD45E"), { opacity: 0.3 }),
    mirrored(ellipse(60, -58, 14, 10, glow("#FF5C6C"), { opacity: 0.8 })),
    joint({ at: [0, -120], sway: { rotate: 4, rate: 0.25 } }, stalk),
    features(
      joint({ at: [0, -78], blink: { scaleY: -0.8 } }, mirrored(carved(face.eye, CANDLE))),
      joint({ at: [0, -48], mouth: { scaleY: 0.25, scaleX: -0.1 } }, carved(face.mouth, CANDLE)),
    ),
  );
}

export function pumpkinArt() {
  return {
    pumpkins: [
      pumpkin(FACES.grinning, "#FF9E32", "#E4581C"),
      pumpkin(FACES.singing, "#FF8A3C", "#D94A22"),
      pumpkin(FACES.cheery, "#FFA630", "#E66A18"),
    ],
    candlelight: part(
      ellipse(0, 2, 132, 32, glow("#FFA63C", 0.25), { opacity: 0.65 }),
      ellipse(0, -1, 80, 12, glow("#2A1240", 0.6), { opacity: 0.6 }),
    ),
  };
}
