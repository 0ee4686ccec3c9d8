import { selectPhotos, selectToast } from "../../store/selectors.js";
import { photoMoved } from "../../store/slices/records.js";
import { deleteAllData } from "../../store/thunks/lifecycle.js";
import { addPhotos, removePhoto } from "../../store/thunks/photos.js";
import { toggleFavourite } from "../../store/thunks/profile.js";
import { failure, MORNING } from "../support/device.js";
import { onboard, onboardedApp, pickPhotos } from "./parent.js";

let app;
let device;

beforeEach(async () => {
  app = await onboardedApp();
  device = app.device;
});

const shownIn = (run) => run.select(selectPhotos).map(({ uri }) => uri);
const pictures = (count) => Array.from({ length: count }, (_, index) => `picture-${index}`);

test("photos are stored by file name, and the picker's copies are removed", async () => {
  await pickPhotos(app, "mum", "dad");
  expect(device.picked.size).toBe(0);
  expect((await app.relaunch()).select(selectPhotos)).toEqual([
    { id: "id-2", localUri: "id-2.jpg", sortOrder: 0, addedAt: MORNING, uri: "mum" },
    { id: "id-3", localUri: "id-3.jpg", sortOrder: 1, addedAt: MORNING, uri: "dad" },
  ]);
});

test("cancelling the picker says nothing", async () => {
  await pickPhotos(app);
  expect([shownIn(app), app.toasts()]).toEqual([[], []]);
});

test("the picker is offered the room that is left, and more than that is left out", async () => {
  await pickPhotos(app, ...pictures(10));
  await pickPhotos(app, "a", "b", "c", "d", "e");
  expect(app.select(selectToast)).toMatchObject({ key: "photosLeftOver", values: { count: 3 } });
  await pickPhotos(app, "f");
  expect(device.pickerLimits).toEqual([12, 2]);
  expect([shownIn(app).slice(10), device.photos.size]).toEqual([["a", "b"], 12]);
});

test("two imports at once still stop at twelve", async () => {
  await pickPhotos(app, "first");
  device.selection = pictures(8);
  await app.run(addPhotos(), addPhotos());
  expect([shownIn(app).length, device.photos.size]).toEqual([12, 12]);
  expect(app.toasts()).toEqual(["photosLeftOver"]);
});

test("an unreadable file is counted, and the others are kept", async () => {
  await pickPhotos(app, "mum", "notes.txt", "dad");
  expect(shownIn(app)).toEqual(["mum", "dad"]);
  expect(app.select(selectToast)).toMatchObject({ key: "photosUnreadable", values: { count: 1 } });
});

test("photos that were added are not called a failure because tidying up was one", async () => {
  device.at(/photoFiles.clearPicked/, failure);
  await pickPhotos(app, "mum");
  expect([shownIn(app), app.toasts()]).toEqual([["mum"], []]);
  await app.relaunch();
  expect(device.picked.size).toBe(0);
});

test("a photo whose file has gone has no address, silently, and can be removed", async () => {
  await pickPhotos(app, "mum", "dad");
  device.photos.delete("id-2.jpg");
  app = await app.relaunch();
  expect([shownIn(app), app.toasts()]).toEqual([[undefined, "dad"], []]);
  await app.run(removePhoto(app.select(selectPhotos)[0]));
  expect(shownIn(await app.relaunch())).toEqual(["dad"]);
});

test.each([
  ["id-2", 1, ["b", "a", "c"]],
  ["id-4", 0, ["c", "a", "b"]],
  ["id-2", -1, ["a", "b", "c"]],
  ["id-4", 3, ["a", "b", "c"]],
  ["gone", 0, ["a", "b", "c"]],
])("moving %s to place %d gives %j", async (id, to, order) => {
  await pickPhotos(app, "a", "b", "c");
  await app.run(photoMoved({ id, to }));
  expect(shownIn(await app.relaunch())).toEqual(order);
});

test("removing takes the file too, and a later photo still goes last", async () => {
  await pickPhotos(app, "a", "b", "c");
  await app.run(...app.select(selectPhotos).slice(0, 2).map(removePhoto));
  await pickPhotos(app, "d");
  expect([...device.photos.values()]).toEqual(["c", "d"]);
  expect(shownIn(await app.relaunch())).toEqual(["c", "d"]);
});

test("a file that could not be removed goes at the next launch", async () => {
  await pickPhotos(app, "mum");
  device.at(/photoFiles.remove/, failure);
  await app.run(removePhoto(app.select(selectPhotos)[0]));
  expect([shownIn(app), device.photos.size]).toEqual([[], 1]);
  await app.relaunch();
  expect(device.photos.size).toBe(0);
});

test("photos whose records could not be written are written with the next save", async () => {
  device.at(/^INSERT/, failure);
  await pickPhotos(app, "mum", "dad");
  expect([shownIn(app), app.select(selectToast).key]).toEqual([["mum", "dad"], "saveFailed"]);
  device.mend();
  await app.run(toggleFavourite("dots"));
  expect(shownIn(await app.relaunch())).toEqual(["mum", "dad"]);
});

describe.each([/photoPicker.pick/, /photoPicker.shrink/, /photoFiles.keep/])(
  "Delete all data while an import waits at %s",
  (step) => {
    test.each([
      ["nothing", []],
      ["a new onboarding", [onboard({ name: "Noor" })]],
    ])("and then %s brings no photo back", async (_, actions) => {
      const carryOn = device.delay(step);
      await pickPhotos(app, "mum", "dad");
      await app.run(deleteAllData());
      await app.run(...actions);
      await carryOn();
      expect([shownIn(app), device.photos.size, device.picked.size]).toEqual([[], 0, 0]);
      expect(device.file.query("SELECT * FROM photos")).toEqual([]);
      expect(app.toasts()).toEqual(["deleted"]);
    });
  },
);
