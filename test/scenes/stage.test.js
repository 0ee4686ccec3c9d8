import { clipTo, drawPart, enter, place, stretch } from "../../scenes/kit/place.js";
import {
  circle,
  ellipse,
  glow,
  group,
  joint,
  line,
  outline,
  part,
  path,
  rect,
  repeat,
  volume,
} from "../../scenes/kit/shapes.js";
import { MOST_PIXELS_KEPT } from "../../scenes/stage/bitmaps.js";
import * as projectors from "../../scenes/stage/projector.js";
import { recordArt } from "../../scenes/stage/recordArt.js";
import { createSenses } from "../../scenes/stage/run.js";
import { createShapePainter } from "../../scenes/stage/shapePainter.js";
import { createPlayback } from "../../scripts/scenes/playback.js";
import { loadSkia } from "../../scripts/scenes/skia.js";
import { createUiRuntime } from "../support/worklets.js";

const SIDE = 390;
const MIDDLE = SIDE / 2;
const screen = { width: SIDE, height: SIDE };
const ground = (colour) => rect(0, 0, SIDE, SIDE, colour);
const NIGHT = ground("#20305A");
const TOY = part(
  ellipse(-20, 0, 50, 22, volume("#FFE680", "#F2853F"), { rotate: 40 }),
  group({ x: 30, rotate: 25, scaleY: 1.6 }, line("M-20-30Q30 0 0 30", "#6FE3D2", 12)),
  group({ y: 50, clip: circle(0, 0, 24) }, path("M-60 10 0-40 60 10Z", "#FFFFFF")),
);

let Skia;
beforeAll(async () => {
  Skia = await loadSkia();
});

function asVectors(...nodes) {
  const surface = Skia.Surface.Make(SIDE, SIDE);
  const painter = createShapePainter(Skia);
  painter.draw(surface.getCanvas(), part(nodes), 1);
  const image = surface.makeImageSnapshot();
  const pixels = image.readPixels();
  [image, painter, surface].forEach((object) => object.dispose());
  return pixels;
}

/** Draws a frame with each of `draws`. Gives the last one, and a tally of the bitmaps made. */
function onStage(description, ...draws) {
  const tally = { fills: 0, pixels: 0, mostPixels: 0 };
  const MakeImage = (format, ...rest) => {
    const image = Skia.Image.MakeImage(format, ...rest);
    const dispose = image.dispose.bind(image);
    tally.fills++;
    tally.pixels += format.width * format.height;
    tally.mostPixels = Math.max(tally.mostPixels, tally.pixels);
    image.dispose = () => {
      tally.pixels -= format.width * format.height;
      dispose();
    };
    return image;
  };
  const scene = { art: () => description, draw: (canvas, _, art) => draws.shift()(canvas, art) };
  const playback = createPlayback({ ...Skia, Image: { MakeImage } }, scene, { screen });
  let pixels;
  while (draws.length > 0) pixels = playback.pixels();
  playback.dispose();
  return { pixels, tally };
}

/** Resampling softens edges, so a few bytes may be some way out, and none far out. */
function expectAlike(pixels, reference, worstAllowed = 100) {
  let worst = 0;
  let total = 0;
  pixels.forEach((byte, at) => {
    const difference = Math.abs(byte - reference[at]);
    worst = Math.max(worst, difference);
    total += difference;
  });
  expect(worst).toBeLessThanOrEqual(worstAllowed);
  expect(total / pixels.length).toBeLessThan(0.5);
}

const showToy =
  ({ x = MIDDLE, scale = 1, scaleX = 1, rotate = 0, opacity = 1 }) =>
  (canvas, [night, toy]) => {
    place(canvas, night);
    stretch(canvas, toy, x, MIDDLE, scale * scaleX, scale, rotate, opacity);
  };
const posed = (pose, ...nodes) => group({ x: MIDDLE, y: MIDDLE, ...pose }, nodes);

describe("a frame drawn through bitmaps matches plain vectors", () => {
  it.each([
    ["as described", [{}]],
    ["turned and mirrored", [{ rotate: 70, scaleX: -1.2 }]],
    ["scaled up after it was shown small", [{ scale: 0.3 }, { scale: 1 }, { scale: 2.6 }]],
    ["scaled down after it was shown large", [{ scale: 2.6 }, { scale: 0.4 }]],
    ["mostly off the screen", [{ x: -30, rotate: 200, scale: 1.5 }]],
  ])("%s", (_, poses) => {
    const { pixels, tally } = onStage([NIGHT, TOY], ...poses.map(showToy));
    expect(tally.fills).toBeGreaterThan(0);
    expectAlike(pixels, asVectors(NIGHT, posed(poses.at(-1), TOY)));
  });

  it("with a thin line unbroken at a fraction of its bitmap's size", () => {
    const ring = circle(0, 0, 150, null, { stroke: "#FFFFFF", strokeWidth: 3 });
    const { pixels } = onStage([NIGHT, ring], showToy({}), showToy({ scale: 0.11 }));
    expectAlike(pixels, asVectors(NIGHT, posed({ scale: 0.11 }, ring)));
  });

  it.each([
    ["a sprite", part],
    ["a jointed part", (...shapes) => joint({}, shapes)],
  ])("with %s faded as one picture", (_, make) => {
    const front = circle(0, 0, 60, volume("#FFE680", "#F2853F"));
    const pose = { scale: 1.5, rotate: 30, opacity: 0.4 };
    const { pixels } = onStage([NIGHT, make(circle(0, 0, 40, "#FF0000"), front)], showToy(pose));
    expectAlike(pixels, asVectors(NIGHT, posed(pose, front)), 40);
  });

  it("with a glow filled at a quarter of the detail", () => {
    const haze = circle(0, 0, 150, glow("#FFFFFF"), { detail: 1 / 4 });
    const { pixels, tally } = onStage([NIGHT, haze], showToy({}));
    expect(tally.mostPixels).toBeLessThan(80 * 80);
    expectAlike(pixels, asVectors(NIGHT, posed({}, haze)), 4);
  });

  it("inside a clip, and after it", () => {
    const porthole = rect(-30, -40, 60, 80);
    const { pixels } = onStage([NIGHT, TOY, outline(porthole)], (canvas, [night, toy, edge]) => {
      place(canvas, night);
      enter(canvas, MIDDLE, MIDDLE, 2, 2, 20);
      clipTo(canvas, edge);
      place(canvas, toy, 10, 0);
      canvas.restore();
      place(canvas, toy, 70, 70, 1.2);
    });
    const clipped = posed({ scale: 2, rotate: 20, clip: porthole }, group({ x: 10 }, TOY));
    expectAlike(pixels, asVectors(NIGHT, clipped, group({ x: 70, y: 70, scale: 1.2 }, TOY)));
  });

  it.each([1.1, 0.7, 0.2])("with no dark fringe round a light shape at scale %d", (scale) => {
    const art = [ground("#FFFFFF"), path("M-90 60 0-80 90 60Z", "#FFFFFF")];
    const { pixels, tally } = onStage(art, showToy({}), showToy({ scale, rotate: 17 }));
    expect(tally.fills).toBe(1);
    expect(pixels.reduce((least, byte) => Math.min(least, byte))).toBeGreaterThanOrEqual(254);
  });
});

describe("the stage's bitmaps", () => {
  it("are not filled for what is off the screen or squashed flat", () => {
    const unseen = [{ x: -120 }, { x: SIDE + 120, rotate: 45 }, { scaleX: 0.0001 }];
    expect(onStage([NIGHT, TOY], ...unseen.map(showToy)).tally.fills).toBe(0);
  });

  it("are filled twice for a sprite that grows from a fifth of its size and shrinks again", () => {
    const poses = repeat(21, (i) => ({ scale: 1 - Math.abs(i - 10) * 0.08 }));
    expect(onStage([NIGHT, TOY], ...poses.map(showToy)).tally.fills).toBe(2);
  });

  it("stay within their budget, and are all let go with the scene", () => {
    const EACH = 1210 * 1210;
    const sheets = repeat(16, () => line("M0 0 1200 1200", "#FFFFFF", 2));
    const { tally } = onStage(
      sheets,
      ...sheets.map((_, i) => (canvas, art) => place(canvas, art[i])),
    );
    expect(tally.fills).toBe(sheets.length);
    expect(tally.mostPixels).toBeLessThan(MOST_PIXELS_KEPT + EACH);
    expect(tally.pixels).toBe(0);
  });

  it("give way to vectors for a sprite too large to keep", () => {
    const { pixels, tally } = onStage([NIGHT, TOY], showToy({ scale: 14 }));
    expect(tally.fills).toBe(0);
    expectAlike(pixels, asVectors(NIGHT, posed({ scale: 14 }, TOY)), 2);
  });
});

describe("the projector, as serialised worklets", () => {
  function create(size, seed, { failsIn }) {
    "worklet";
    if (failsIn === "create") throw new Error("create failed");
    return { failsIn };
  }

  function step(world) {
    "worklet";
    if (world.failsIn === "step" && world.time > 0.03) throw new Error("step failed");
  }

  function draw(canvas, world, art) {
    "worklet";
    enter(canvas, 100, 100);
    drawPart(canvas, art, world);
    if (world.failsIn === "draw" && world.time > 0.03) throw new Error("draw failed");
    canvas.restore();
  }

  it.each(["create", "step", "draw"])(
    "unloads a scene whose %s throws, and plays the next",
    (failsIn) => {
      const toUi = createUiRuntime();
      const ui = toUi({ ...projectors });
      const { art, dispose } = recordArt(Skia, TOY);
      const projector = ui.createProjector(Skia);
      const showing = {
        scene: { create, step, draw },
        art,
        screen,
        pixelRatio: 1,
        seed: 1,
        bitmaps: [],
      };
      const load = (id, inputs) => ui.loadProjector(projector, toUi({ ...showing, id, inputs }));
      const nextFrame = () => ui.project(projector, createSenses(), 0.02, () => {});

      expect(() => {
        load("faulty", { failsIn });
        expect(nextFrame()).not.toBeNull();
        nextFrame();
      }).toThrow(`${failsIn} failed`);
      expect(nextFrame()).toBeNull();

      load("sound", {});
      const surface = Skia.Surface.Make(SIDE, SIDE);
      surface.getCanvas().clear(Skia.Color(NIGHT.fill));
      surface.getCanvas().drawPicture(nextFrame());
      expectAlike(
        surface.makeImageSnapshot().readPixels(),
        asVectors(NIGHT, group({ x: 100, y: 100 }, TOY)),
      );
      surface.dispose();
      ui.disposeProjector(projector);
      dispose();
    },
  );
});
