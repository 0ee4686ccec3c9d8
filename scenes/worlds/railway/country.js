// The layers that roll by. Each piece stands on the origin.
import { marked } from "../../art/farm/anatomy.js";
import { cloud, flower, grassTuft } from "../../art/scenery.js";
import {
  circle,
  ellipse,
  glow,
  group,
  line,
  linear,
  part,
  path,
  rect,
  repeat,
  soft,
  volume,
} from "../../kit/shapes.js";
import { billow, scatter } from "../outlines.js";
import { TRACK_LENGTH } from "./layout.js";

const HIGH_SKY = "#6CC4F4";
const LOW_SKY = "#BDEBF7";

// Flat colour costs far less than a bitmap, so only a band of the sky is shaded.
function sky({ width }, { hills: { y } }) {
  return [
    rect(-10, -10, width + 20, y * 0.5 + 20, HIGH_SKY),
    rect(-10, y * 0.5, width + 20, y * 0.5 + 20, LOW_SKY),
    rect(
      -10,
      y * 0.34,
      width + 20,
      y * 0.28,
      linear([HIGH_SKY, [0.2, "#76C9F4"], [0.8, "#B3E6F7"], LOW_SKY]),
    ),
  ];
}

function mountain(height) {
  const peak = `M-140 16V-20L-20 ${14 - height}Q0 ${-8 - height} 20 ${14 - height}L140-20V16Z`;
  return part(
    marked(
      path(peak, linear(["#62B4CC", "#B4E6E2"])),
      group(
        { y: -height },
        path("M-70 52Q-44 78-28 54Q-12 84 6 58Q26 82 40 54L70 62V0H-70Z", "#FFFFFF"),
      ),
      path(
        `M4 ${-height}Q30 ${-height * 0.6} 16 ${-height * 0.45}T50 16H140V${-height}Z`,
        "#3A86B026",
      ),
    ),
  );
}

function cottage(x, y) {
  return group(
    { x, y },
    rect(-14, -18, 28, 20, "#FFF8EA"),
    soft("M-17-18L0-32L17-18Z", "#E87878", 3),
    rect(-4, -10, 8, 12, "#8C9BD8", { radius: 3 }),
  );
}

function hill(height, colours, furrow) {
  const dome = path(
    `M-210 8C-130 ${-height * 0.3}-90 ${-height} 0 ${-height}S130 ${-height * 0.3} 210 8Z`,
    linear(colours),
  );
  return marked(
    dome,
    repeat(7, (index) =>
      line(
        `M${index * 22 - 56} ${-height - 4}Q${index * 44 - 120} ${-height * 0.6} ${index * 54 - 170} 12`,
        furrow,
        8,
      ),
    ),
  );
}

function tree(colours) {
  return part(
    path("M-7 2L-4-40H4L7 2Z", "#9A6A50"),
    billow(0, -62, 30, 30, 8, volume(...colours)),
    billow(30, -6, 15, 7, 6, volume("#8FD890", "#4FAE78")),
  );
}

function firs() {
  const fir = [
    rect(-4, -14, 8, 16, "#8A5E4A"),
    repeat(3, (tier) =>
      soft(
        `M${tier * 6 - 26} ${-16 - tier * 23}L0 ${-54 - tier * 21}L${26 - tier * 6} ${-16 - tier * 23}Z`,
        linear(["#5CC49A", "#2E9078"]),
        6,
      ),
    ),
  ];
  return part(group({ x: 32, scale: 0.7 }, fir), fir);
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
  const { hills } = layout;
  return {
    sky: sky(size, layout),
    clouds: [cloud(), group({ y: 46, scale: 0.7 }, cloud())],
    mountains: [mountain(215), mountain(160), mountain(190)],
    hills: [
      part(hill(104, ["#FFE488", "#F5C65C"], "#E8AE4459"), cottage(10, -100)),
      part(hill(80, ["#B2E498", "#84CE88"], "#6CBC7A4D")),
      part(hill(96, ["#FFD6DC", "#FBB4C4"], "#F590AC59")),
      part(hill(76, ["#B2E498", "#84CE88"], "#6CBC7A4D"), cottage(-14, -72)),
    ],
    meadow: rect(-10, hills.y, size.width + 20, size.height - hills.y + 10, "#8ACF74"),
    sun: part(
      circle(0, 0, 62, glow("#FFF8D6", 0.5), { opacity: 0.75 }),
      circle(0, 0, 38, volume("#FFF6B0", "#FFD04F")),
    ),
    trees: [firs(), tree(["#FFD3E2", "#F58FB4"]), tree(["#9ADE8C", "#48AA72"])],
    track: [track()],
    tufts: repeat(3, (index) =>
      group(
        { y: scatter(index) * 24 },
        ellipse(10, 4, 42, 9, "#A2DC82"),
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
