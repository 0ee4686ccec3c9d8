import { circle, ellipse, group, joint, line, mirrored, part, volume } from "../../kit/shapes.js";
import { features, head, torso } from "../anatomy.js";
import { eyes, openMouth } from "../face.js";

const SKIN = volume("#4FCB78", "#1C9462");
const LIMB = volume("#35B06C", "#168058");
const TOES = "#22985F";
const LIPS = "#14594A";

function foot(x, y, colour) {
  const pads = [-13, 0, 13].map((spread) =>
    circle(x + spread, y + 5 - Math.abs(spread) / 8, 5.2, colour),
  );
  return [
    line(`M${x - 13} ${y + 3}L${x} ${y - 5}L${x + 13} ${y + 3}M${x} ${y - 5}v9`, colour, 7),
    pads,
  ];
}

function face() {
  return [
    joint(
      { at: [0, 22], mouth: { scaleX: 0.55, scaleY: 1.7 } },
      ellipse(0, 28, 30, 12, volume("#FFFBD8", "#F6DC82")),
    ),
    mirrored(circle(33, -35, 25, volume("#55D07C", "#2FAA6A"))),
    ellipse(0, 0, 68, 40, SKIN),
    joint(
      { at: [0, -36], blink: { scaleY: -0.92 } },
      mirrored(circle(33, -36, 17.5, volume("#FFFFFF", "#E2F2EA"))),
    ),
    eyes(33, -36, 10.5),
    features(
      mirrored(ellipse(48, 8, 11, 8, "#FFA9B0"), circle(7, -10, 2, LIPS)),
      joint({ hide: "mouth", mouth: { scaleX: -0.6 } }, line("M-33 5Q0 25 33 5", LIPS, 3.6)),
      joint({ mouth: { y: -10 } }, group({ y: 12, scaleY: 0.55 }, openMouth(0, 0, 56))),
    ),
  ];
}

export function frog() {
  const hindLeg = [
    joint(
      { at: [66, -48], air: { rotate: -14, y: 26 } },
      line("M66-48L56-14L68-12", TOES, 13),
      foot(70, -9, TOES),
    ),
    joint(
      { at: [44, -16], air: { rotate: 42, x: -8 } },
      ellipse(58, -38, 21, 32, LIMB, { rotate: 28 }),
    ),
  ];
  const arm = joint(
    { at: [32, -62], air: { rotate: -100 } },
    line("M33-62Q35-36 26-14", "#3DBB70", 14),
    foot(26, -8, "#3DBB70"),
  );
  return part(
    mirrored(hindLeg),
    torso(
      [0, -8],
      ellipse(0, -52, 50, 46, SKIN),
      ellipse(0, -42, 31, 33, volume("#FBFBD0", "#DDEB9C")),
    ),
    mirrored(arm),
    head(0, -106, { mouth: { y: -5 } }, face()),
  );
}
