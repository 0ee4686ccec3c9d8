// The layers that roll by. Each piece stands on the origin.
import { cheeks, smile } from "../../art/face.js";
import { cloud, flower, grassTuft } from "../../art/scenery.js";
import {
  circle,
  ellipse,
  glow,
  group,
  line,
  linear,
  marked,
  part,
  path,
  rect,
  repeat,
  volume,
} from "../../kit/shapes.js";
import { billow, scatter } from "../outlines.js";
import { GRASS } from "./hills.js";
import { TRACK_LENGTH } from "./layout.js";

const HIGH_SKY = "#6CC4F4";
const LOW_SKY = "#A8E2F7";
const MEADOW = linear(["#58B468", [0.18, "#B4E47C"], [0.6, "#7CCC68"], GRASS]);

// Flat colour costs far less than a bitmap, so only a band of the sky is shaded.
function sky({ width }, { mountains: { y }, hills }) {
  return [
    rect(-10, -10, width + 20, y * 0.66 + 20, HIGH_SKY),
    rect(-10, y * 0.66, width + 20, hills.y - 20 - y * 0.66, LOW_SKY),
    rect(
      -10,
      y * 0.52,
      width + 20,
      y * 0.28,
      linear([HIGH_SKY, [0.2, "#74C8F4"], [0.8, "#A0DEF7"], LOW_SKY]),
    ),
  ];
}

function mountain(height) {
  const peak = `M-150 8L-24 ${14 - height}Q0 ${-8 - height} 24 ${14 - height}L150 8Z`;
  return part(
    marked(
      path(peak, linear(["#7C80DC", "#A8B4F2"])),
      group(
        { y: -height, scaleY: 0.62 },
        path("M-70 52Q-44 78-28 54Q-12 84 6 58Q26 82 40 54L70 62V0H-70Z", "#FFFFFF"),
      ),
      path(
        `M4 ${-height}Q30 ${-height * 0.6} 16 ${-height * 0.45}T50 16H150V${-height}Z`,
        "#4A48B026",
      ),
    ),
  );
}

function fence() {
  return part(
    ellipse(14, 1, 62, 5, "#2C8C6640"),
    line("M-42-22H42M-42-10H42", "#EFDCC0", 4.5),
    repeat(4, (index) => line(`M${index * 24 - 36}-2V-30`, linear(["#FFFFFF", "#F7E8D0"]), 7)),
    billow(54, -13, 18, 9, 7, volume("#6CCB84", "#2C9466")),
  );
}

function sunflower(x, height, rotate) {
  return group(
    { x, rotate },
    line(`M0 0V${-height}`, "#2F9060", 4),
    path("M0-8Q4-28 22-24Q18-6 0-8ZM0-14Q-6-32-20-28Q-18-12 0-14Z", "#3AA56C"),
    group(
      { y: -height },
      repeat(6, (index) =>
        ellipse(0, 0, 5, 21, index % 2 ? "#FFD23F" : "#FFE470", { rotate: index * 30 }),
      ),
      circle(0, 0, 9.5, volume("#B87442", "#7C4634")),
    ),
  );
}

function flowerBed(petal) {
  return part(
    billow(0, 0, 40, 20, 9, volume("#58BC7C", "#2C8C66")),
    [
      [-24, -14],
      [2, -25],
      [25, -11],
    ].map(([x, y]) => group({ x, y, scale: 0.95 }, flower(petal))),
  );
}

// A length runs a little into the next, so that no seam shows.
function track() {
  const [left, length] = [-TRACK_LENGTH / 2 - 2, TRACK_LENGTH + 4];
  return part(
    rect(left, 3, length, 19, linear(["#EBD9BC", "#D2B898"])),
    repeat(TRACK_LENGTH / 34, (index) =>
      rect(left + 9 + index * 34, 5, 20, 9, "#AE8262", { radius: 3 }),
    ),
    rect(left, 0, length, 6, linear(["#B9C0DE", "#6A719E"])),
  );
}

export function countryArt(size, layout) {
  const { train } = layout;
  return {
    sky: sky(size, layout),
    clouds: [cloud(), group({ y: 46, scale: 0.7 }, cloud())],
    mountains: [mountain(136), mountain(104), mountain(122)],
    meadow: group(
      { y: train.y + 16, detail: 1 / 4 },
      rect(-40, 0, size.width + 80, size.height - train.y - 24, MEADOW),
    ),
    sun: part(
      circle(0, 0, 62, glow("#FFF8D6", 0.5), { opacity: 0.75 }),
      circle(0, 0, 38, volume("#FFF6B0", "#FFD04F")),
      line("M-20-3Q-13-12-6-3M6-3Q13-12 20-3", "#A8642C", 3),
      cheeks(22, 8, 9),
      smile(0, 10, 20, "#A8642C"),
    ),
    track: [track()],
    fences: [fence()],
    tufts: repeat(3, (index) =>
      group(
        { y: scatter(index) * 24 },
        ellipse(10, 4, 42, 9, "#2C8C6633"),
        grassTuft("#4AA45E"),
        group({ x: 26, y: 4, scale: 0.55 }, flower("#FFFFFF")),
      ),
    ),
    flowers: [
      part(sunflower(-18, 62, -7), sunflower(20, 42, 9)),
      flowerBed("#FF7078"),
      flowerBed("#FFFFFF"),
    ],
  };
}
