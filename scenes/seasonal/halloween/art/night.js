import { cloud, grassTuft, sparkle } from "../../../art/scenery.js";
import { circle, group, line, linear, part, path, repeat, soft } from "../../../kit/shapes.js";
import { banks, halo, hills, scatter, skyDownTo } from "../../sketching.js";
import { AUTUMN, cottage, leaf, moon, oak, toadstool } from "./landmarks.js";

function sky({ width }, sites) {
  const bottom = sites.horizon.y + 30;
  return skyDownTo(
    width,
    bottom,
    ["#15184A", [0.42, "#2E2A78"], [0.72, "#7A3E96"], [0.94, "#F08A6A"]],
    scatter(34, [0, 0, width, bottom * 0.72], (index, size) =>
      index % 3 ? circle(0, 0, 0.8 + size, "#FFF0D8B0") : sparkle(3.5 + size * 4, "#FFE9A8"),
    ),
    group(sites.moon, halo(0, 0, 170, "#E8A8F0", 0.5)),
  );
}

function hillside({ width }, sites) {
  const { y } = sites.horizon;
  const bottom = y + 64;
  return part(
    hills(
      { width, y: y - 6, bottom, rise: 15, length: 300, phase: 0.3 },
      linear(["#8A4A9A", "#6A3C92"]),
    ),
    group(
      sites.cottage,
      path("M-170 70Q-80 0 0 0T170 70Z", linear(["#5A3488", "#472A7A"])),
      cottage(),
    ),
  );
}

function fence(width, y) {
  const posts = repeat(Math.ceil(width / 36) + 2, (index) =>
    group(
      { x: index * 36 - 20, y, rotate: Math.sin(index * 2.3) * 9 },
      soft("M-4 14V-24L0-30L4-24V14Z", "#33205E", 3),
    ),
  );
  return [
    line(`M-20 ${y - 16}Q${width / 2} ${y - 8} ${width + 20} ${y - 18}`, "#33205E", 5),
    posts,
  ];
}

function patch({ width, height }, sites) {
  const top = sites.horizon.y + 40;
  const depth = height - top;
  const litter = (index, size) =>
    index % 2
      ? grassTuft("#3F8A92")
      : group(
          { scaleY: 0.6, opacity: 0.85 },
          group({ rotate: size * 360, scale: 0.8 }, leaf(AUTUMN[index % 3])),
        );
  return part(
    fence(width, top),
    banks(
      { width, height },
      top,
      [0.2, ["#35608A", [0.5, "#252E68"]]],
      [0.7, ["#2B527E", [0.6, "#20265C"]]],
      [0.15, ["#254672", "#191A4A"]],
    ),
    scatter(30, [0, top + 20, width, depth - 20], litter),
    group(
      sites.toadstools,
      toadstool(),
      group({ x: 25, y: 5, scale: 0.66, rotate: 12 }, toadstool()),
    ),
  );
}

export function nightArt(size, sites) {
  return {
    sky: sky(size, sites),
    hillside: hillside(size, sites),
    patch: patch(size, sites),
    oak: group(sites.oak, oak()),
    moon: moon(),
    wisp: group({ scaleX: 1.2, scaleY: 0.6 }, cloud("#9A7AD8", "#5E48AC")),
    leaves: AUTUMN.map((fill) => part(leaf(fill))),
  };
}
