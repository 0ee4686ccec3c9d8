import { SCENES } from "../../data/scenes.js";
import words from "../../locales/en/animalWords.js";
import { prepare } from "../../scenes/stage/preparation.js";
import * as projectors from "../../scenes/stage/projector.js";
import { createSenses } from "../../scenes/stage/run.js";
import { loadSkia } from "../../scripts/scenes/skia.js";
import { changedShare, requireScene } from "../support/scenes.js";
import { createUiRuntime } from "../support/worklets.js";

const screen = { width: 39, height: 84 };

let Skia;
let images;

beforeEach(async () => {
  const real = await loadSkia();
  const MakeImage = (...given) => {
    images.push(real.Image.MakeImage(...given));
    return images.at(-1);
  };
  Skia = { ...real, Image: { MakeImage } };
  images = [];
});

const prepared = (id) =>
  prepare(Skia, requireScene(id), { id, screen, pixelRatio: 1, inputs: { words } }, 5);
const keptImages = () => images.filter((image) => !image.ref.isDeleted());

/** How a scene opens after `steps` of preparation, and how many bitmaps the UI thread filled. */
function open(id, steps) {
  const preparation = prepared(id);
  const fills = preparation.fills();
  for (let step = 0; step < steps; step++) if (fills.next().done) break;
  const filledAhead = images.length;

  const toUi = createUiRuntime();
  const ui = toUi({ ...projectors });
  const projector = ui.createProjector(Skia);
  const surface = Skia.Surface.Make(screen.width, screen.height);
  ui.loadProjector(projector, toUi(preparation.finish()));
  // A sprite that shows at two sizes settles on one bitmap in the first frame.
  const [, second] = [0, 0].map((seconds) =>
    ui.project(projector, createSenses(), seconds, () => {}),
  );
  surface.getCanvas().drawPicture(second);
  const pixels = surface.makeImageSnapshot().readPixels();
  ui.disposeProjector(projector);
  [preparation, surface].forEach((object) => object.dispose());
  return { pixels, filledLate: images.length - filledAhead };
}

test.each(SCENES)("$id opens alike however far it was prepared, and keeps nothing", ({ id }) => {
  const [cold, partly, ready] = [0, 1, Infinity].map((steps) => open(id, steps));
  expect([partly.filledLate, ready.filledLate]).toEqual([cold.filledLate - 1, 0]);
  expect([partly, ready].map(({ pixels }) => changedShare(cold.pixels, pixels))).toEqual([0, 0]);
  expect(keptImages()).toHaveLength(0);
});

test("a preparation that is never called for lets its bitmaps go", () => {
  const preparation = prepared("bubbles");
  Array.from(preparation.fills());
  expect(keptImages().length).toBeGreaterThan(0);
  preparation.dispose();
  expect(keptImages()).toHaveLength(0);
});
