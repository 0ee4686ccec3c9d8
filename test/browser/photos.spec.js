import sharp from "sharp";

import { picture } from "../../scripts/preview/pictures.js";
import { expect, onboarded, test } from "./support/fixtures.js";

test.beforeEach(async ({ page, parent }) => {
  await onboarded({ page, parent });
  await parent.visit("Settings");
  await parent.press(/^Photos/);
});

const shown = (page) => page.getByRole("img", { name: /^Photo \d+ of/ });
const widthsShown = (page) =>
  shown(page).evaluateAll((all) => all.map((one) => one.querySelector("img")?.naturalWidth));

test("photos are reordered and removed, and outlast a reload", async ({ page, parent, phone }) => {
  await parent.addPhotos(
    await Promise.all([100, 200, 300].map((w) => picture(`${w}.jpg`, w, 150))),
  );
  await parent.press("Move photo 3 earlier");
  await expect(page.getByText("Now photo 2 of 3")).toBeAttached();
  await parent.press("Remove photo 1");
  await expect.poll(() => widthsShown(page)).toEqual([300, 200]);
  await expect.poll(async () => Object.keys(await phone.photoFiles()).length).toBe(2);
  await expect.poll(phone.tables).toMatchObject({ photos: [{ sortOrder: 0 }, { sortOrder: 1 }] });

  await page.reload();
  await parent.press("Photos, 2 of 12");
  await expect.poll(() => widthsShown(page)).toEqual([300, 200]);
});

test("of fourteen, the first twelve are kept", async ({ page, parent }) => {
  const widths = Array.from({ length: 14 }, (_, index) => 100 + index);
  await parent.addPhotos(await Promise.all(widths.map((w) => picture(`${w}.jpg`, w, 100))));
  await expect(parent.message("room for 12 photos, so 2 were left out")).toBeVisible();
  await expect(parent.button("Add photos")).toBeDisabled();
  await shown(page).last().scrollIntoViewIfNeeded();
  await expect.poll(() => widthsShown(page)).toEqual(widths.slice(0, 12));
});

test("a broken file loses no other, and 48 megapixels are kept small, upright and unplaced", async ({
  page,
  parent,
  phone,
}) => {
  const asTaken = (image) =>
    image
      .withMetadata({ orientation: 6 })
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } });
  const huge = await picture("huge.jpg", 8000, 6000, undefined, asTaken);
  const broken = {
    name: "broken.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from("not a picture"),
  };
  expect((await sharp(huge.buffer).metadata()).exif).toBeDefined();

  await parent.addPhotos([huge, broken, await picture("small.jpg", 200, 150)]);
  await expect(parent.message("1 file couldn’t be added")).toBeVisible();
  await expect.poll(() => widthsShown(page)).toEqual([960, 200]);

  const [{ localUri }] = (await phone.tables()).photos;
  const read = async (uri) => [...(await (await fetch(uri)).bytes())];
  const bytes = await page.evaluate(read, (await phone.photoFiles())[localUri]);
  const { width, height, exif } = await sharp(Buffer.from(bytes)).metadata();
  expect({ width, height, exif }).toEqual({ width: 960, height: 1280, exif: undefined });
});
