import {
  circle,
  ellipse,
  glow,
  joint,
  line,
  marked,
  mirrored,
  part,
  path,
  rect,
  soft,
  volume,
} from "../../kit/shapes.js";
import { features, head, hoofedLeg, legs, sheen, torso } from "../anatomy.js";
import { cheeks, eyes, openMouth, smile } from "../face.js";
import { STRIDES } from "./strides.js";

const MILK = volume("#FFFFFF", "#E4D9D8");
const PATCH = volume("#7A636C", "#574755");
const HOOF = "#7A636C";
const rate = STRIDES.cow;

function face() {
  const ear = joint(
    { at: [40, -20], sway: { rotate: 5, rate: 0.35 }, act: { rotate: 16, rate: 2 } },
    path("M38-22C50-42 76-38 80-26C76-8 50-4 38-22Z", PATCH),
    path("M48-22C56-33 69-31 72-26C69-16 56-14 48-22Z", "#FFB3B8"),
  );
  const horn = path(
    "M18-42C27-48 29-56 28-65Q30-71 35-65C44-54 41-42 34-33Z",
    volume("#FFEDB0", "#F2BE5C"),
  );
  return [
    mirrored(horn, ear),
    marked(
      path("M0-49C34-49 49-28 50 2S34 46 0 46-51 32-50 2-34-49 0-49Z", MILK),
      path("M12-52C2-30 2 2 26 4S62-10 58-52Z", volume("#E2B487", "#C48F63")),
    ),
    path("M-16-44Q-20-58-7-55Q-1-66 7-55Q21-58 16-43Q12-33 4-39Q-2-31-7-39Q-15-35-16-44Z", PATCH),
    features(
      eyes(22, -12, 8),
      cheeks(38, 5, 11),
      joint(
        { at: [0, 4], mouth: { scaleY: 0.16, scaleX: -0.05 } },
        ellipse(0, 28, 44, 27, volume("#FFD3CE", "#F79EA6")),
        sheen(-16, 12, 16, -8),
        mirrored(ellipse(15, 19, 4, 5.5, "#D9707F", { rotate: 14 })),
        joint({ hide: "mouth" }, smile(0, 34, 21, "#8C3A52")),
        openMouth(0, 32, 23),
      ),
    ),
  ];
}

export function cow() {
  const leg = (far) => hoofedLeg(23, 50, far ? "#D5C8CB" : "#F6F0EE", HOOF);
  const bell = joint(
    { at: [28, -72], walk: { rotate: 14, rate }, act: { rotate: 30, rate: 1.8 } },
    circle(28, -45, 4.5, "#C98A22"),
    soft("M17-49Q19-69 28-69T39-49Z", volume("#FFE680", "#F5B02E"), 5),
  );
  const [farLegs, nearLegs] = legs(
    {
      y: -50,
      rate,
      swing: 17,
      hips: [
        [-42, 0.5],
        [31, 0.75],
        [-57, 0],
        [6, 0.25],
      ],
    },
    leg,
  );
  return part(
    joint(
      {
        at: [-74, -92],
        sway: { rotate: 8, rate: 0.4 },
        act: { rotate: 26 },
        mouth: { rotate: 14, rate: 2 },
      },
      line("M-74-92Q-94-88-93-62", "#E9DFDD", 6),
      path("M-93-68C-80-58-86-44-94-39C-102-46-105-60-93-68Z", PATCH),
    ),
    line("M-26-30v8M-16-30v8", "#F59AA5", 6),
    ellipse(-21, -35, 16, 11, "#FFB9BC"),
    farLegs,
    torso(
      [-16, -32],
      marked(
        rect(-82, -120, 134, 88, MILK, { radius: 42 }),
        path("M-66-124C-72-96-54-84-40-92S-14-100-20-124Z", PATCH),
        path("M-88-86C-72-90-60-78-65-68S-80-56-90-62Z", PATCH),
        path("M-38-68C-32-82-11-78-11-64S-22-48-32-51-41-60-38-68Z", PATCH),
        ellipse(26, -78, 44, 22, glow("#B9A7B0"), { opacity: 0.5 }),
      ),
    ),
    nearLegs,
    line("M-4-92Q24-56 50-88", "#EC5F6B", 9),
    bell,
    head(28, -134, { act: { rotate: -13, y: -9, x: 3 }, walk: { rotate: 4, rate } }, face()),
  );
}
