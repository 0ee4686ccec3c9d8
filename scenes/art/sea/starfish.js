import { around, circle, glow, linear, part, path } from "../../kit/shapes.js";
import { frontFace, paddle } from "./features.js";

const SKIN = "#FFD84F";
const ARM = "M-36-14C-24-30-23-50-14-66C-7-79 7-79 14-66C23-50 24-30 36-14Q0 14-36-14Z";

export function starfish() {
  const arm = [
    path(ARM, linear(["#FFA43A", [0.56, SKIN]])),
    circle(0, -64, 2.6, "#FFF3C4"),
    circle(-4, -54, 3.2, "#FFF3C4"),
    circle(5, -45, 3.6, "#FFF3C4"),
  ];
  return part(
    around(5, (index) => paddle({ at: [0, -20], degrees: 6, rate: 0.45, phase: index * 0.3 }, arm)),
    circle(-2, -4, 42, glow("#FFF0A0", 0.25)),
    frontFace(0, -5, 1.02),
  );
}
