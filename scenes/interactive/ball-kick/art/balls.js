// Each ball is a plain skin, prints that turn with it, and light that stays put.
import { mix, TAU } from "../../../kit/motion.js";
import { brush, circle, ellipse, glow, line, part, radial, repeat } from "../../../kit/shapes.js";
import { DRAWN_RADIUS } from "../balls.js";

const GOLDEN = (1 + Math.sqrt(5)) / 2;

const unit = (point) => point.map((value) => value / Math.hypot(...point));
const towards = (from, to, amount) => unit(from.map((value, i) => mix(value, to[i], amount)));
const areNeighbours = (a, b) => a !== b && a[0] * b[0] + a[1] * b[1] + a[2] * b[2] > 0.4;
const swapAxes = (point, by) => point.map((_, i) => point[(i + by) % 3]);

/** The point `angle` radians from the near (1) or far (-1) `pole`, `turn` turns around it. */
function around(pole, angle, turn) {
  const reach = Math.sin(angle);
  return [Math.sin(turn * TAU) * reach, -Math.cos(turn * TAU) * reach, Math.cos(angle) * pole];
}

/** A marking through `corners`, each side bent over the ball in `steps` pieces. */
function patch(corners, steps) {
  const side = (corner, i) =>
    repeat(steps, (step) => towards(corner, corners[(i + 1) % corners.length], step / steps));
  return corners.map(side).flat(2);
}

function inRingOrder([first, ...others]) {
  const ring = [first];
  while (ring.length <= others.length) {
    ring.push(others.find((point) => !ring.includes(point) && areNeighbours(point, ring.at(-1))));
  }
  return ring;
}

/** A football's pentagons sit on the twelve corners of an icosahedron. */
function footballPrints() {
  const centres = [-1, 1].flatMap((a) =>
    [-GOLDEN, GOLDEN].flatMap((b) => repeat(3, (by) => unit(swapAxes([0, a, b], by)))),
  );
  const neighboursOf = (centre, among) => among.filter((other) => areNeighbours(centre, other));
  const pentagons = centres.map((centre) =>
    patch(
      inRingOrder(neighboursOf(centre, centres)).map((other) => towards(centre, other, 1 / 3)),
      3,
    ),
  );
  const seams = centres.flatMap((centre, i) =>
    neighboursOf(centre, centres.slice(i)).map((other) =>
      [1 / 3, 2 / 3].flatMap((amount) => towards(centre, other, amount)),
    ),
  );
  return [
    { ink: brush("#A9B5D3", { strokeWidth: 1.6 }), markings: seams },
    { ink: brush("#24335F"), markings: pentagons },
  ];
}

// A stripe is cut at the equator, because a marking must span less than a quarter turn.
function beachPrints() {
  const CAP = 0.24;
  const halfStripe = (pole, from, to) =>
    [
      repeat(9, (i) => around(pole, mix(CAP, TAU / 4, i / 9), from)),
      repeat(8, (i) => around(pole, TAU / 4 + 0.01, mix(from, to, i / 8))),
      repeat(9, (i) => around(pole, mix(TAU / 4 + 0.01, CAP, i / 9), to)),
      repeat(3, (i) => around(pole, CAP, mix(to, from, i / 3))),
    ].flat(2);
  return ["#FF4F5E", "#2F86F2", "#FFC72E"].map((colour, i) => {
    const [from, to] = [i / 3 + 0.44, i / 3 + 0.64];
    return { ink: brush(colour), markings: [halfStripe(1, from, to), halfStripe(-1, to, from)] };
  });
}

function toyPrints() {
  const starAt = (pole) =>
    repeat(5, (i) => [
      around(pole, 0.47, i / 5 - 0.022),
      around(pole, 0.52, i / 5),
      around(pole, 0.47, i / 5 + 0.022),
      around(pole, 0.28, i / 5 + 0.1),
    ]).flat();
  const stars = [-1, 1].flatMap((pole) =>
    repeat(3, (by) => starAt(pole).flatMap((point) => swapAxes(point, by))),
  );
  const spotAt = (pole, turn) => {
    const centre = around(pole, Math.atan(Math.SQRT2), turn);
    const across = around(pole, TAU / 4, turn + 0.25);
    const down = around(pole, Math.atan(Math.SQRT2) + TAU / 4, turn);
    return repeat(12, (i) => {
      const [x, y] = around(1, 0.16, i / 12);
      return unit(centre.map((value, axis) => value + across[axis] * x + down[axis] * y));
    }).flat();
  };
  const spots = [-1, 1].flatMap((pole) => repeat(4, (i) => spotAt(pole, (i + 0.5) / 4)));
  return [
    { ink: brush("#FFE373"), markings: stars },
    { ink: brush("#FFD3F0"), markings: spots },
  ];
}

function ball(skin, shade, prints) {
  const shading = radial(
    [[0.45, `${shade}00`], [0.88, `${shade}52`], `${shade}42`],
    [0.38, 0.3],
    0.74,
  );
  const light = part(
    circle(0, 0, DRAWN_RADIUS - 0.1, shading),
    ellipse(-19, -26, 26, 20, glow("#FFFFFF", 0.1), { rotate: -35, opacity: 0.55 }),
    line("M-41-19A45 45 0 0 1-21-40", "#FFFFFFCC", 5),
  );
  return { skin: circle(0, 0, DRAWN_RADIUS - 0.4, skin), prints, light };
}

export function balls() {
  return [
    ball("#FFFFFF", "#3B559E", footballPrints()),
    ball("#FFFBF2", "#6B4580", beachPrints()),
    ball("#A45CF0", "#35127A", toyPrints()),
  ];
}
