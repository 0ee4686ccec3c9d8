// Everything under the waterline that is not an animal.
import { sparkle, star } from "../../art/scenery.js";
import { branchCoral, shell, swaying, tubeSponge, weed } from "../../art/sea/reef.js";
import { spine, taper, tendril } from "../../art/sea/tendril.js";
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
  volume,
} from "../../kit/shapes.js";
import { billow, scatter, swells } from "../outlines.js";
import { BLEED } from "./layout.js";

const HAZE = ["#27B4BC", "#1CA2B2"];

function water({ width }, { sea, bed }) {
  const depth = bed.y - sea.y;
  const body = rect(
    -BLEED,
    sea.y + 4,
    width + BLEED * 2,
    depth + 36,
    linear(["#9CF0E2", [0.4, "#45D0CC"], "#14A0B4"]),
  );
  const count = Math.ceil(width / 90) + 1;
  return group(
    { clip: body },
    body,
    repeat(count, (index) => {
      const x = index * 100 - 60 + scatter(index) * 40;
      return path(
        `M${x} ${sea.y}h${16 + scatter(index, 1) * 22}l${depth * 0.36} ${depth * 0.8}h-60Z`,
        linear(["#FFFFFF38", "#FFFFFF00"]),
      );
    }),
    repeat(count, (index) =>
      group(
        {
          x: index * 90,
          y: bed.y + 8,
          scale: Math.min(1.25, depth / 250) * (0.7 + scatter(index) * 0.5),
        },
        group(
          { y: -36, scaleX: index % 2 ? 1 : -1 },
          index % 3 === 1 ? weed(110, HAZE) : branchCoral(HAZE),
        ),
        billow(0, -6, 56, 36, 9, linear(["#1A9FB0", "#12869F"])),
      ),
    ),
  );
}

function sand({ width, height }, { bed, anemone: { scale } }) {
  const depth = height - bed.y;
  const on = (across, down, size, thing) =>
    group({ x: width * across, y: bed.y + depth * down, scale: size * scale }, thing);
  return part(
    on(0.52, 0.1, 0.72, branchCoral(["#FFA9A0", "#F5647E"])),
    on(0.62, 0.12, 0.75, tubeSponge(["#FFE07A", "#F5A23C"], "#C9702E")),
    on(0.97, 0.1, 0.8, branchCoral(["#FFC178", "#F58345"])),
    path(
      `${swells(-BLEED, bed.y, (width + BLEED * 2) / 2, 5, 2)}V${height + BLEED}H${-BLEED}Z`,
      linear(["#FFF3CE", "#F3CC92"]),
    ),
    repeat(9, (index) =>
      on(
        scatter(index),
        0.25 + scatter(index, 1) * 0.7,
        1,
        line("M-18 0q9-5 18 0t18 0", "#DDA96A59", 2.5),
      ),
    ),
    on(0.85, 0.62, 0.8, group({ rotate: 18 }, star(17, volume("#FFB05C", "#F5763C")))),
    on(0.94, 0.92, 0.75, shell(["#FFFFFF", "#FFA9BE"])),
  );
}

function anemone() {
  const arms = (count, length, colours) =>
    repeat(count, (index) => {
      const side = (index / (count - 1)) * 2 - 1;
      const points = spine({
        x: side * 22,
        y: -14,
        length: length * (1 - side * side * 0.2),
        heading: (along) => -90 + side * 52 + Math.sin(along * 5 + index) * 16,
        radius: taper(6, 5.5),
      });
      const tip = points.at(-1);
      return [
        tendril(points, linear([[0.2, colours[0]], colours[1]])),
        circle(tip.x, tip.y, 7.5, colours[0]),
      ];
    });
  return {
    back: swaying(5, 0, arms(8, 72, ["#E2A8FA", "#9552D0"])),
    front: part(
      swaying(6, 0.25, arms(7, 42, ["#FFE0F6", "#D56FD8"])),
      path("M-33-18Q0-28 33-18Q27-6 34 4Q0 13-34 4Q-27-6-33-18Z", volume("#B874E0", "#7F45BC")),
    ),
  };
}

export function lagoonArt(size, layout) {
  return {
    water: water(size, layout),
    sand: sand(size, layout),
    anemone: anemone(),
    shadow: ellipse(0, 0, 72, 11, glow("#B07A48"), { opacity: 0.5 }),
    glint: sparkle(11, "#FFFFFF"),
    bubble: part(
      circle(0, 0, 7, "#FFFFFF30", { stroke: "#FFFFFFB3", strokeWidth: 1.3 }),
      circle(-2.4, -2.6, 1.7, "#FFFFFF"),
    ),
  };
}
