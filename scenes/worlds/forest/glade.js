import { contactShadow } from "../../art/face.js";
import { grassTuft } from "../../art/scenery.js";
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
} from "../../kit/shapes.js";
import { billow, scatter, swells } from "../outlines.js";
import { AUTUMN, berryBush, bluebell, fern, leaf, toadstool } from "./plants.js";
import { birch, bough, canopy, oak } from "./trees.js";

// How far each layer reaches past the screen, so that tilting never shows its edge.
const BLEED = 26;
const MORNING = {
  sky: ["#FFD98E", "#FFF6CF", "#E9F5C4"],
  far: "#E6D79A",
  near: "#B4C78E",
  crowns: "#FBC877",
  thicket: ["#B5DCA2", "#7CC496"],
};
const EVENING = {
  sky: ["#7E6CCB", "#E79CC0", "#FFD3A6"],
  far: "#C98FBC",
  near: "#9579B4",
  crowns: "#A878BE",
  thicket: ["#8C95BE", "#559A9C"],
};

function farTrees(width, floor, spacing, girth, colour, lane) {
  return repeat(Math.ceil(width / spacing) + 1, (index) => {
    const x = (index + scatter(index, lane) * 0.6 - 0.2) * spacing;
    const fork = floor * (0.42 + scatter(index, lane + 1) * 0.25);
    const side = index % 2 ? 1 : -1;
    return [
      path(
        `M${x - girth} ${floor}Q${x - girth * 0.4} ${fork} ${x - girth * 0.6 + side * 8} 0h${girth * 1.1}Q${x + girth * 0.7} ${fork} ${x + girth} ${floor}Z`,
        colour,
      ),
      line(`M${x} ${fork}q${side * 30}-16 ${side * 38}-62`, colour, girth * 0.55),
    ];
  });
}

function depths({ width }, { horizon, canopy: top }, light) {
  const floor = horizon.y + 24;
  const sky = rect(-BLEED, -BLEED, width + BLEED * 2, floor + BLEED, linear(light.sky));
  const along = (spacing, make) =>
    repeat(Math.ceil(width / spacing) + 1, (index) => make(index * spacing, scatter(index)));
  return group(
    { clip: sky },
    sky,
    farTrees(width, floor, 62, 8, light.far, 0),
    ellipse(horizon.x, horizon.y * 0.66, 150, 140, glow("#FFFBE2", 0.1), { opacity: 0.75 }),
    farTrees(width, floor, 128, 14, light.near, 1),
    along(105, (x, vary) => billow(x, top.y * 1.3 + 22 + vary * 22, 60, 36, 10, light.crowns)),
    along(84, (x, vary) => billow(x, floor - 34 - vary * 20, 48, 34, 9, light.thicket[0])),
    along(98, (x, vary) => billow(x - 30, floor - 10 - vary * 14, 54, 26, 10, light.thicket[1])),
  );
}

function floor({ width, height }, layout) {
  const { x, y } = layout.horizon;
  const depth = height - y;
  const strewn = (count, lane, make) =>
    repeat(count, (index) => {
      const near = scatter(index + lane * 7, 1);
      return group(
        {
          x: scatter(index + lane * 5) * width,
          y: y + 24 + near * (depth - 30),
          scale: 0.55 + near * 0.45,
        },
        make(index),
      );
    });
  const ground = `${swells(-BLEED, y, (width + BLEED * 2) / 2, 5, 2)}V${height + BLEED}H${-BLEED}Z`;
  return part(
    path(ground, linear(["#8FCF86", [0.4, "#45A87C"], "#1C6F6B"])),
    ellipse(x, y + depth * 0.36, width * 0.48, depth * 0.34, glow("#E9F59C", 0.1), {
      opacity: 0.6,
    }),
    strewn(9, 3, () => ellipse(0, 0, 34, 7, "#F4FBB024")),
    strewn(14, 0, () => grassTuft("#1F7D6699")),
    strewn(16, 1, (index) =>
      group({ scaleY: 0.55 }, group({ rotate: index * 67, scale: 0.85 }, leaf(AUTUMN[index % 3]))),
    ),
    group({ x: width * 0.3, y: y + 6, scale: 0.8 }, berryBush(["#62BE88", "#2F8E74"])),
    group({ x: width * 0.7, y: y + 4, scale: 0.66 }, berryBush(["#74C78C", "#3C9A78"])),
    [layout.oak, layout.birch].map((tree) =>
      contactShadow(Math.min(tree.x, width - 70), tree.y + 4, 90),
    ),
  );
}

function undergrowth(flip, scale) {
  return group(
    { scale, scaleX: flip },
    group({ x: -4, y: 14, scale: 1.3 }, fern("#6FD09A", "#3FAA86")),
    flip > 0
      ? [
          group({ x: 26, y: 0, rotate: -6 }, toadstool()),
          group({ x: 58, y: 2, scale: 0.62, rotate: 10 }, toadstool()),
        ]
      : [
          group({ x: 16, y: 2, scale: 1.15 }, bluebell()),
          group({ x: 44, y: 8, scale: 0.9 }, bluebell()),
        ],
  );
}

export function gladeArt(size, layout) {
  return {
    morning: depths(size, layout, MORNING),
    evening: depths(size, layout, EVENING),
    floor: floor(size, layout),
    oak: oak(layout),
    bough: bough(layout),
    birch: birch(layout),
    canopy: canopy(size, layout),
    corners: [undergrowth(1, layout.rabbit.scale), undergrowth(-1, layout.rabbit.scale)],
    sunbeam: path(
      `M-9 0H9L30 ${layout.fawn.y}H-30Z`,
      linear(["#FFFBE0B3", [0.6, "#FFF8C859"], "#FFF8C800"]),
    ),
    leaves: AUTUMN.map(leaf),
    firefly: part(circle(0, 0, 17, glow("#FFF08A", 0.1)), circle(0, 0, 4, "#FFFFFF")),
    shadow: ellipse(0, 0, 70, 13, glow("#0F4A4C"), { opacity: 0.42 }),
  };
}
