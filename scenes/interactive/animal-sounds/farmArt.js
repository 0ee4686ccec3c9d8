import { between, createRandom } from "../../kit/random.js";
import { contactShadow } from "../../art/face.js";
import { cloud, flower, grassTuft, heart, star } from "../../art/scenery.js";
import { circle, glow, group, line, linear, part, path, rect, repeat } from "../../kit/shapes.js";
import { appleTree, barn, bush, butterfly, pond, sun, tallFlower, windmill } from "./landmarks.js";
import { layoutFor } from "./layout.js";

// How far a layer that slides with tilt reaches past the screen.
const BLEED = 40;
const PETALS = ["#FFFFFF", "#FFA9C0", "#FFE27A", "#C9B2FF"];
const POST_SPACING = 34;
const AREA_PER_PLANT = 4600;

/** The line y = heightAt(x) across the screen, as path data. */
function contour(width, heightAt) {
  const points = repeat(Math.ceil((width + BLEED * 2) / 8) + 1, (index) => index * 8 - BLEED);
  return `M${points.map((x) => `${x} ${heightAt(x).toFixed(1)}`).join("L")}`;
}

const land = (width, heightAt, bottom, fill) =>
  path(`${contour(width, heightAt)}V${bottom}H${-BLEED}Z`, fill);

function hills(width, { horizon, mill }) {
  const farAt = (x) => horizon - 58 + Math.cos((x - mill.x) / 74 + 0.5) * 18;
  const nearAt = (x) => mill.y + 13 - Math.cos((x - mill.x) / 88) * 15;
  const furrows = repeat(3, (row) =>
    line(
      contour(width, (x) => nearAt(x) + 14 + row * 12),
      "#E9F3AE88",
      4,
    ),
  );
  const copses = repeat(Math.ceil(width / 96), (index) => {
    const x = index * 96 + 14 + Math.sin(index * 5) * 22;
    return group({ x, y: farAt(x) + 4, scale: 0.42 }, bush("#93CFBE"));
  });
  return {
    far: part(copses, land(width, farAt, horizon, linear(["#AEDFD2", "#CDEEDB"]))),
    middle: part(
      land(width, nearAt, horizon + 24, linear(["#BFE79E", "#93D48E"])),
      furrows,
      group(mill, windmill()),
    ),
  };
}

function fence(width, groundAt, gate) {
  const posts = repeat(Math.ceil(width / POST_SPACING) + 2, (index) => index * POST_SPACING - 22);
  const reach = 44 * gate.scale;
  const runs = [posts.filter((x) => x < gate.x - reach), posts.filter((x) => x > gate.x + reach)];
  return runs.map((run) => [
    [9, 19].map((up) =>
      line(`M${run.map((x) => `${x} ${groundAt(x) - up}`).join("L")}`, "#D9B488", 4),
    ),
    run.map((x) => [
      contactShadow(x, groundAt(x) + 2, 10),
      line(`M${x} ${groundAt(x) - 1}v-24`, "#EBCDA2", 7),
    ]),
  ]);
}

function plants({ width, height }, { horizon, spots, pond }) {
  const top = horizon + 46;
  const random = createRandom(11);
  const count = Math.round((width * (height - top)) / AREA_PER_PLANT);
  return repeat(count, (index) => {
    // Steps of the golden ratio scatter them evenly, without rows or clumps.
    const x = ((index * 0.618) % 1) * width + between(random, -12, 12);
    const depth = index / count;
    const y = top + depth * (height - top);
    const near = (site, above) =>
      Math.hypot(x - site.x, y - site.y + above * site.scale) < 112 * site.scale;
    const inTheOpen = !near(pond, 0) && !spots.some((spot) => near(spot, 84));
    const plant =
      inTheOpen && index % 3 > 0
        ? group({ scale: 0.7 }, flower(PETALS[index % PETALS.length]))
        : grassTuft("#55B26C99");
    return group({ x, y, scale: 0.6 + depth * 0.5 }, plant);
  });
}

function field(size, layout) {
  const { width, height } = size;
  const { horizon } = layout;
  const depth = height - horizon;
  const edgeAt = (x) => horizon - 8 + Math.sin(x / 110) * 4;
  const roll = (share, phase) => {
    const top = horizon + depth * share;
    return land(
      width,
      (x) => top + Math.sin(x / 120 + phase) * depth * 0.04,
      top + depth * 0.3,
      linear(["#D2F29A88", "#D2F29A00"]),
    );
  };
  const hedge = repeat(Math.ceil(width / 74) + 1, (index) =>
    group(
      {
        x: index * 74 + Math.sin(index * 4) * 14,
        y: edgeAt(index * 74),
        scale: 0.7 + (index % 3) * 0.13,
      },
      bush(),
    ),
  );
  const track = path(
    "M-24 0H24C28 26 56 44 44 86H-52C-20 50-32 26-24 0Z",
    linear(["#F7E7B4", "#F3E5ACCC", "#F3E5AC00"]),
  );
  return part(
    hedge,
    land(width, edgeAt, height + 2, linear(["#B7E78C", "#92D87A", "#6CC56E"])),
    roll(0.36, 2.4),
    roll(0.68, 5.2),
    plants(size, layout),
    group(layout.barn, track, barn()),
    group(layout.tree, appleTree()),
    fence(width, (x) => edgeAt(x) + 36, layout.barn),
    group(layout.pond, pond()),
  );
}

function verge({ width, height }) {
  const leaves = [-52, -24, 4, 32, 58].map((rotate, index) =>
    group(
      { rotate, scale: index % 2 ? 1 : 0.8 },
      path("M0 4C-16-16-10-40 0-54C10-40 16-16 0 4Z", linear(["#58BC72", "#2C8C5E"])),
    ),
  );
  return [4, width - 4].map((x, side) =>
    group(
      { x, y: height + 10, scaleX: side ? -1 : 1 },
      group({ x: 14, y: -22, scale: 0.9 }, tallFlower(PETALS[side], side / 3)),
      leaves,
    ),
  );
}

/** In the order that the particle styles in answers.js count them. */
function sparks() {
  return [
    part(
      circle(0, 0, 34, glow("#FFF6C2"), { opacity: 0.55 }),
      circle(0, 0, 30, null, { stroke: "#FFD046", strokeWidth: 4 }),
    ),
    ...["#FFD23F", "#FFFFFF", "#FF9DB4"].map((colour) => part(star(11, colour))),
    // A particle points along its flight, and hearts fly upwards.
    ...["#FF6F91", "#FF9DB4"].map((colour) =>
      part(group({ rotate: 90, scale: 0.6 }, heart(colour))),
    ),
  ];
}

export function farmArt(size) {
  const layout = layoutFor(size);
  return {
    sky: rect(
      -2,
      -2,
      size.width + 4,
      layout.horizon + 2,
      linear(["#6EC2F8", [0.55, "#BCE6FD"], [0.85, "#FDF8E4"]]),
    ),
    sun: sun(),
    cloud: cloud(),
    ...hills(size.width, layout),
    field: field(size, layout),
    verge: verge(size),
    sprouts: PETALS.map((petal, index) => tallFlower(petal, index / 4)),
    butterflies: [butterfly("#FF8FB1", 0), butterfly("#A98CF5", 0.4)],
    shadow: contactShadow(0, 0, 92),
    sparks: sparks(),
  };
}
