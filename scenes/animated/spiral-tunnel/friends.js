// Those who float out of the tunnel. Each is drawn around its middle, about 70 in radius.
import { features, sheen } from "../../art/anatomy.js";
import { cheeks, eyes, openMouth, smile } from "../../art/face.js";
import { cloud, heart, star } from "../../art/scenery.js";
import {
  circle,
  ellipse,
  group,
  joint,
  line,
  linear,
  marked,
  mirrored,
  part,
  path,
  soft,
  volume,
} from "../../kit/shapes.js";

const FEATHER = linear(["#FFFFFF", "#D9E6FF"]);

function face(x, y, scale) {
  const mouth = [joint({ hide: "mouth" }, smile(0, 10, 14)), openMouth(0, 8, 16)];
  return group({ x, y, scale }, features(eyes(15, -2, 6), cheeks(25, 10, 9), mouth));
}

const feeler = (colour) =>
  joint(
    { at: [8, -40], sway: { rotate: 7, rate: 0.5 } },
    line("M8-40Q10-58 21-64", colour, 3.4),
    circle(22, -65, 5.5, volume("#FFE680", "#FFA62E")),
  );

function twinkle() {
  return part(
    joint(
      { sway: { rotate: 7, rate: 0.3 }, breath: { scale: 0.03 }, act: { rotate: 16, rate: 0.8 } },
      group({ y: 4 }, star(76, "#F59A23")),
      star(75, volume("#FFF3A0", "#FFBE2E")),
      sheen(-10, -26, 16, -50),
      face(0, 2, 1.05),
    ),
  );
}

function butterfly() {
  const wing = joint(
    { sway: { scaleX: 0.16, rate: 0.7 }, act: { rotate: -8 } },
    path("M4 4C40-2 70 18 60 46S10 56 4 14Z", volume("#FFD45E", "#FF8F33")),
    path("M4 0C14-56 66-72 78-44S56 14 4 10Z", volume("#FFA9C6", "#FF4F8B")),
    circle(53, -32, 14, "#FFF6E0"),
    circle(53, -32, 7.5, "#FFB23E"),
    circle(44, -6, 5, "#FFF6E0"),
    circle(40, 34, 10, "#FFF6E0"),
    circle(40, 34, 5, "#FF6B9B"),
  );
  const coat = volume("#FFF8E6", "#FFD199");
  return part(
    mirrored(wing, feeler("#FFE9C7")),
    ellipse(0, 22, 14, 34, coat),
    line("M-11 24Q0 30 11 24M-9 38Q0 43 9 38", "#F5B06B", 3),
    ellipse(0, -18, 30, 27, coat),
    face(0, -18, 0.78),
  );
}

function bee() {
  const wing = joint(
    { at: [26, -4], sway: { rotate: 12, rate: 1.1 } },
    path("M24 0C44-2 72 4 68 20S34 22 24 4Z", FEATHER),
    path("M24-4C36-44 78-50 80-26S48 4 24 2Z", FEATHER),
    line("M36-8Q52-24 66-27", "#B9CDF5", 2.4),
  );
  const fur = volume("#FFEE80", "#FFB020");
  const arm = joint(
    { at: [28, 22], act: { rotate: 30, rate: 1 } },
    line("M28 22L45 34", "#FFC93C", 10),
  );
  return part(
    mirrored(wing, group({ y: -8 }, feeler("#6B4A3A")), line("M13 62v12h5", "#FFB020", 9), arm),
    marked(
      ellipse(0, 32, 35, 36, fur),
      line("M-38 26Q0 42 38 26M-36 48Q0 64 36 48", "#6B4A3A", 11),
    ),
    ellipse(0, -16, 43, 37, fur),
    sheen(-16, -36, 16),
    face(0, -15, 1.08),
  );
}

function rainbowCloud() {
  const bands = ["#FF6B81", "#FFA94D", "#FFE066", "#7BE08A", "#74CFFF"].map((colour, i) => {
    const radius = 62 - i * 8;
    return line(`M${-radius} 10v-14a${radius} ${radius} 0 0 1 ${radius * 2} 0v14`, colour, 8.6);
  });
  return part(
    joint({ at: [0, 14], breath: { scaleY: 0.04 }, act: { scaleY: 0.2 } }, bands),
    group({ x: 3, y: 30, scale: 1.5 }, cloud("#FFFFFF", "#D5E2FF")),
    face(-4, 21, 1.1),
  );
}

function wingedHeart() {
  const wing = joint(
    { at: [40, -4], sway: { rotate: 16, rate: 0.6 }, act: { rotate: -14 } },
    path("M38-8C52-38 78-44 92-40Q96-26 84-20Q90-8 74-3Q74 10 58 8Q46 14 38 4Z", FEATHER),
  );
  return part(
    mirrored(wing),
    joint(
      { breath: { scale: 0.03 }, act: { scale: 0.08, rate: 1 } },
      group({ scale: 3.3 }, heart(volume("#FFA0AE", "#F5385F"))),
      sheen(-30, -28, 18, -35),
      face(0, 2, 1.1),
    ),
  );
}

function balloonist() {
  const fur = volume("#FFFFFF", "#E6DCEB");
  const ear = joint(
    { at: [10, 22], sway: { rotate: 6, rate: 0.4 }, act: { rotate: 22 } },
    ellipse(12, 5, 7.5, 19, fur),
    ellipse(12, 6, 3.6, 13, "#FFB3C2"),
  );
  const envelope = path(
    "M0-96C66-96 68-30 20 0H-20C-68-30-66-96 0-96Z",
    volume("#FF9A8A", "#F0435A"),
  );
  return part(
    line("M-22-4L-27 62M22-4L27 62", "#FFE9C7", 2.2),
    marked(
      envelope,
      ellipse(0, -46, 33, 56, volume("#FFFBEA", "#FFD9A0")),
      ellipse(0, -46, 13, 56, volume("#FFD84D", "#FF9F2E")),
    ),
    sheen(-26, -70, 18, -40),
    mirrored(ear),
    ellipse(0, 40, 27, 23, fur),
    face(0, 39, 0.7),
    soft("M-25 65H25L20 86H-20Z", volume("#F2BE7E", "#C9853F"), 8),
    line("M-29 63H29", "#FFD9A0", 7),
    line("M-22 74H22M-20 82H20", "#B9753566", 2),
    mirrored(ellipse(17, 62, 7, 5.5, fur)),
  );
}

function chick() {
  const down = volume("#FFC98A", "#FF7F3F");
  const wing = joint(
    { at: [40, 4], sway: { rotate: 22, rate: 0.8 }, act: { rotate: -20 } },
    path(
      "M36-6C56-22 76-22 86-16Q86-4 76-1Q76 11 64 11Q56 26 36 20Z",
      volume("#FFA45C", "#F2622E"),
    ),
  );
  return part(
    mirrored(wing, line("M14 46v14l-6 5m6-5l6 5", "#FFD45E", 4.4)),
    line("M0-46Q-2-60-12-63M2-46Q5-62 14-62", "#FFA45C", 7),
    marked(circle(0, 0, 50, down), ellipse(0, 40, 36, 27, "#FFF3DC")),
    sheen(-18, -30, 17),
    features(
      eyes(19, -10, 7),
      cheeks(32, 4, 10),
      joint({ mouth: { scaleY: 0.6 } }, soft("M-6 2H6L0 12Z", "#C9482B", 3)),
      soft("M-8 0Q0-6 8 0L0 8Z", "#FFE066", 4),
    ),
  );
}

export const FRIENDS = [bee, butterfly, twinkle, balloonist, wingedHeart, rainbowCloud, chick];
