import sharp from "sharp";

import { expect, test } from "./support/fixtures.js";

async function openScene({ page, parent }, id, name) {
  await page.goto("/");
  await parent.onboard({ name });
  await parent.followLink(`scene/${id}`);
  await parent.timer.waitFor();
}

async function expectTimerToRun({ timer }) {
  await expect(timer).not.toHaveText(await timer.textContent());
}

test.describe("Mirror", () => {
  const liveTracks = (page) =>
    page.evaluate(() => window.camera.tracks.filter((track) => track.readyState === "live").length);

  test.beforeEach(({ page }) =>
    page.addInitScript(() => {
      const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
      const camera = (window.camera = { tracks: [], requests: 0, busy: false });
      navigator.mediaDevices.getUserMedia = async (wanted) => {
        camera.requests++;
        if (camera.busy) throw new DOMException("The camera is busy", "NotReadableError");
        const stream = await open(wanted);
        camera.tracks.push(...stream.getTracks());
        return stream;
      };
    }),
  );

  test("without permission it explains, links to settings, and looks again on return", async ({
    context,
    page,
    parent,
    phone,
  }) => {
    await context.grantPermissions([]);
    await openScene({ page, parent }, "mirror");
    const explanation = page.getByText("Mirror needs the camera");
    await expect(explanation).toBeVisible();
    await expect(parent.scene("Mirror")).toBeVisible();
    await expectTimerToRun(parent);

    await parent.hold("Open settings", async () => (await page.waitForEvent("dialog")).accept());
    await phone.leaveApp();
    await expect(explanation).toBeHidden();
    await phone.returnToApp();
    await expectTimerToRun(parent);
    await expect(explanation).toBeVisible();
    expect(await page.evaluate(() => window.camera.requests)).toBe(1);

    await phone.leaveApp();
    await context.grantPermissions(["camera"]);
    await phone.returnToApp();
    await expect.poll(() => liveTracks(page)).toBe(1);
    await expect(explanation).toBeHidden();
  });

  test("it holds the camera only while playing, and survives its failing", async ({
    complaints,
    context,
    page,
    parent,
    phone,
  }) => {
    const expectTracks = (count) => expect.poll(() => liveTracks(page)).toBe(count);
    await context.grantPermissions(["camera"]);
    await openScene({ page, parent }, "mirror");
    await expectTracks(1);
    expect(await page.locator("video").boundingBox()).toEqual({
      x: 0,
      y: 0,
      ...page.viewportSize(),
    });

    await phone.leaveApp();
    await expectTracks(0);
    await page.evaluate(() => (window.camera.busy = true));
    await phone.returnToApp();
    await expect(page.getByText("The camera isn’t available")).toBeVisible();
    await expect(parent.button("Open settings")).toBeVisible();
    await expectTimerToRun(parent);

    await phone.leaveApp();
    await page.evaluate(() => (window.camera.busy = false));
    await phone.returnToApp();
    await expectTracks(1);
    await parent.followLink("scene/just-us");
    await expectTracks(0);
    await parent.followLink("scene/mirror");
    await expectTracks(1);
    await parent.endSession();
    await expectTracks(0);

    // expo-camera logs the failure, and also a camera released while it is still being set up.
    const logged = /The camera is busy|Failed to apply constraints/;
    complaints.splice(0, Infinity, ...complaints.filter((text) => !logged.test(text)));
  });
});

for (const [name, pieces] of [
  ["Zoë Maximiliana-Jo 李明 👩🏽‍🚀", [..."ZoëMaximiliana-Jo李明", "👩🏽‍🚀"]],
  ["ليلى प्रिया น้องน้ำผึ้ง", ["ليلى प्रिया", "น้องน้ำผึ้ง"]],
]) {
  test(`${name} bounces whole and on screen`, async ({ page, parent }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openScene({ page, parent }, "name", name);
    const letters = page.getByTestId("name").getByText(/./);
    await expect(letters).toHaveText(pieces);
    await expect(letters.last().locator("..")).toHaveCSS("opacity", "1");

    const { y } = await letters.first().boundingBox();
    await expect
      .poll(async () => Math.abs((await letters.first().boundingBox()).y - y))
      .toBeGreaterThan(20);
    const cutOff = await letters.evaluateAll((nodes) =>
      nodes.flatMap((node) => {
        const range = document.createRange();
        range.selectNodeContents(node);
        const { left, top, right, bottom } = range.getBoundingClientRect();
        const inside =
          left >= 0 && top >= 0 && right <= window.innerWidth && bottom <= window.innerHeight;
        return inside && node.scrollWidth <= node.clientWidth ? [] : [node.textContent];
      }),
    );
    expect(cutOff).toEqual([]);
  });
}

async function picture([width, height]) {
  const blank = sharp({ create: { width, height, channels: 3, background: "#E8505B" } });
  return {
    name: `${width}x${height}.png`,
    mimeType: "image/png",
    buffer: await blank.png().toBuffer(),
  };
}

test("Family Photos takes a hold to add photos, frames them unstretched, and skips lost ones", async ({
  page,
  parent,
  phone,
}) => {
  // Each photo on show: its own shape, and the shape that it is shown in.
  const shapes = () =>
    page
      .getByTestId("photos")
      .locator("img")
      .evaluateAll((images) =>
        images
          .filter((image) => image.checkVisibility({ opacityProperty: true }))
          .map((image) => [
            image.naturalWidth / image.naturalHeight,
            image.offsetWidth / image.offsetHeight,
          ]),
      );
  const expectShowing = (...aspects) =>
    expect
      .poll(shapes, { timeout: 60_000, intervals: [200] })
      .toEqual(aspects.map((aspect) => [aspect, expect.closeTo(aspect, 1)]));

  await page.setViewportSize({ width: 320, height: 568 });
  await openScene({ page, parent }, "photos");
  await parent.press("Add photos");
  await expectTimerToRun(parent);
  await expectTimerToRun(parent);
  await expect(parent.heading("Photos")).toBeHidden();

  await parent.hold("Add photos", () => parent.heading("Photos").waitFor());
  await parent.addPhotos(
    await Promise.all(
      [
        [300, 400],
        [400, 400],
        [900, 300],
        [400, 200],
      ].map(picture),
    ),
  );
  await expect.poll(async () => (await phone.tables()).photos).toHaveLength(4);
  await parent.press("Back");
  await expectShowing(3 / 4);
  await expect(parent.button("Add photos")).toBeHidden();

  const { photos } = await phone.tables();
  const names = photos
    .toSorted((a, b) => a.sortOrder - b.sortOrder)
    .map(({ localUri }) => localUri);
  await page.evaluate(async ([lost, damaged]) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("photos");
    await folder.removeEntry(lost);
    const file = await (await folder.getFileHandle(damaged)).createWritable();
    await file.write("not a picture");
    await file.close();
  }, names);
  await page.goto("/scene/photos");
  await expectShowing(3);
  await expectShowing(3, 2);
});
