import { ellipse, group, joint, line, linear, mirrored, path, volume } from "../../kit/shapes.js";
import { beak, features, head, legs, torso } from "../anatomy.js";
import { cheeks, eyes } from "../face.js";
import { STRIDES } from "./strides.js";

const RUSSET = volume("#EE8648", "#BC4A34");
const GOLD = volume("#FFF3CE", "#FBC45A");
const RED = volume("#FF6E6A", "#DF3A4E");
const PLUMES = [
  ["#5A6FD8", "#3A459E", -46],
  ["#2FB7B0", "#1A7F8C", -22],
  ["#3F8FE8", "#2A56B4", 2],
  ["#25A58E", "#14696E", 26],
];
const rate = STRIDES.rooster;

function plume([light, dark, rotate], index) {
  return joint(
    {
      at: [-36, -78],
      sway: { rotate: 3, rate: 0.45, phase: index * 0.12 },
      act: { rotate: rotate * 0.3 + 6, scale: 0.06 },
    },
    group(
      { x: -34, y: -76, rotate },
      path("M8 0C10-50-16-82-46-72C-62-66-68-48-64-34C-54-54-30-52-12 6Z", linear([light, dark])),
    ),
  );
}

function face() {
  return [
    joint(
      {
        at: [0, -30],
        sway: { rotate: 3, rate: 0.6 },
        act: { scale: 0.2 },
        walk: { rotate: 8, rate: rate * 2 },
      },
      path("M-20-24C-38-38-24-56-13-45C-18-68 8-72 8-50C18-66 38-52 20-26Z", RED),
    ),
    path(
      "M0-36C26-36 37-16 36 6Q35 26 40 50Q30 54 24 48Q20 64 8 66Q0 62-4 54Q-14 64-26 60Q-28 52-26 46Q-38 50-46 44C-36 28-37 16-37 2C-37-18-26-36 0-36Z",
      GOLD,
    ),
    features(
      group(
        { x: 2 },
        eyes(15, -7, 7),
        cheeks(24, 9, 8),
        joint(
          {
            at: [2, 16],
            mouth: { y: 8 },
            act: { rotate: 12, rate: 3 },
            sway: { rotate: 4, rate: 0.6 },
          },
          group({ x: 2 }, mirrored(path("M0 14C14 20 15 40 6 40S-1 26 0 14Z", RED))),
        ),
        beak(2, 8, 1.1),
      ),
    ),
  ];
}

export function rooster() {
  const leg = (far) => line("M0 0V38M-9 40L0 37L18 40M0 37L14 33", far ? "#E0952A" : "#F9B23C", 6);
  return group(
    { x: 10 },
    PLUMES.map(plume),
    legs(
      {
        y: -43,
        rate,
        swing: 34,
        hips: [
          [18, 0.5, { rotate: -50 }],
          [-8, 0],
        ],
      },
      leg,
    ),
    joint(
      { at: [-20, -40], act: { scale: 0.1 } },
      torso([0, -30], ellipse(4, -74, 54, 44, RUSSET)),
    ),
    joint(
      {
        at: [10, -80],
        act: { rotate: 34 },
        mouth: { rotate: 10, rate: 2.5 },
        breath: { rotate: 2 },
      },
      path(
        "M14-84C0-98-26-90-46-84Q-48-75-38-72Q-42-62-30-61Q-28-51-14-52C8-52 22-70 14-84Z",
        volume("#B8503A", "#853038"),
      ),
      line("M-28-77Q-14-74-4-78M-20-65Q-8-63 2-69", "#E58650", 2.6),
    ),
    head(24, -142, { act: { y: -10, rotate: -11 }, walk: { x: 7, rate: rate * 2 } }, face()),
  );
}
