import sharp from "sharp";

import { SCENES } from "../../data/scenes.js";
import { expect, test } from "./support/fixtures.js";
import { playExactly } from "./support/sessions.js";

test.beforeEach(async ({ page, parent }) => {
  await page.goto("/");
  await parent.onboard();
});

const cards = (parent) => parent.button(/, \w+ scene$/);

test("acceptance 9: a heart puts a scene in Favourites and on Home", async ({ page, parent }) => {
  await parent.visit("Scenes");
  await expect(cards(parent)).toHaveCount(24);
  await parent.radio("Favourites").click();
  await parent.press("Show all scenes");
  await page.getByRole("checkbox", { name: "Favourite Lava Lamp" }).click();
  await parent.radio("Favourites").click();
  await expect(cards(parent)).toHaveText(["Lava Lamp"]);

  await parent.visit("Home");
  await expect(parent.heading("Favourites")).toBeVisible();
  await expect(cards(parent)).toHaveAccessibleName("Lava Lamp, Animated scene");
  await parent.press(/^Start/);
  await expect(parent.scene("Lava Lamp")).toBeVisible();
});

/** A part of the screen, as a few pixels. */
async function glance(page, clip = { x: 0, y: 100, width: 390, height: 620 }) {
  const shot = await page.screenshot({ clip });
  return [...(await sharp(shot).resize(24, 40).removeAlpha().raw().toBuffer())];
}

// Bullseye stands in for a scene that fails, and in it green and blue hardly differ.
const hasColour = (rgb) =>
  rgb.some((green, at) => at % 3 === 1 && Math.abs(green - rgb[at + 1]) > 24);
const isDrawn = (rgb) => new Set(rgb).size > 30;

test("every scene opens by its link, and draws @sweep", async ({ page, parent, phone }) => {
  test.slow();
  for (const { id, title, category } of SCENES) {
    await parent.followLink(`scene/${id}`);
    await expect(parent.scene(title)).toBeVisible();
    await expect(async () => {
      await phone.nextFrame();
      const seen = await glance(page);
      expect([id, isDrawn(seen), hasColour(seen)]).toEqual([id, true, category !== "contrast"]);
    }).toPass({ timeout: 20_000 });
    await expect(parent.scene(title)).toBeVisible();
  }
});

test("turning the phone composes the scene afresh", async ({ page, parent }) => {
  await parent.followLink("scene/name");
  await expect.poll(async () => isDrawn(await glance(page))).toBe(true);
  await page.setViewportSize({ width: 844, height: 390 });
  const farSide = { x: 500, y: 100, width: 344, height: 180 };
  await expect.poll(async () => isDrawn(await glance(page, farSide))).toBe(true);
  await expect(page.getByTestId("name").getByText("M")).toBeInViewport();
});

test("the scene behind the summary turns with the phone", async ({ page, parent }) => {
  await page.clock.install();
  await playExactly({ page, parent }, 12, () => parent.followLink("scene/bubbles"));
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(parent.button("Done")).toBeInViewport({ ratio: 1 });
  const besideSheet = { x: 780, y: 0, width: 64, height: 390 };
  await expect.poll(async () => isDrawn(await glance(page, besideSheet))).toBe(true);
});

test.describe("the scene that waits behind Start", () => {
  test.beforeEach(async ({ page, parent }) => {
    await parent.visit("Scenes");
    await page.getByRole("checkbox", { name: "Favourite Just Us" }).click();
    await page.evaluate(() => {
      const { MakeSurface } = globalThis.CanvasKit;
      window.fills = [];
      globalThis.CanvasKit.MakeSurface = (...size) =>
        window.fills.push(size) && MakeSurface(...size);
    });
    await parent.visit("Home");
    await page.waitForFunction(() => window.fills.splice(0).some(([, height]) => height > 800));
  });

  test("opens with its bitmap already filled", async ({ page, parent }) => {
    await parent.press(/^Start/);
    await expect(parent.scene("Just Us")).toBeVisible();
    await expect.poll(async () => hasColour(await glance(page))).toBe(true);
    expect(await page.evaluate(() => window.fills)).toEqual([]);
  });

  test("gives way to any other", async ({ page, parent }) => {
    await parent.followLink("scene/stripes");
    await expect(parent.scene("Stripes")).toBeVisible();
    await expect.poll(async () => isDrawn(await glance(page))).toBe(true);
    expect(hasColour(await glance(page))).toBe(false);
  });
});

test("a scene that throws gives way to Bullseye, and the session goes on", async ({
  page,
  parent,
  phone,
}) => {
  await parent.followLink("scene/bubbles");
  await expect.poll(async () => isDrawn(await glance(page))).toBe(true);
  await page.evaluate(() => {
    const { prototype } = globalThis.CanvasKit.Canvas;
    const { concat } = prototype;
    prototype.concat = () => {
      prototype.concat = concat;
      throw new Error("Out of memory");
    };
  });

  await expect(parent.scene("Bullseye")).toBeVisible();
  await expect.poll(async () => hasColour(await glance(page))).toBe(false);
  expect(isDrawn(await glance(page))).toBe(true);
  expect((await phone.tables()).checkpoint).toMatchObject([{ sceneIds: "bubbles" }]);
});
