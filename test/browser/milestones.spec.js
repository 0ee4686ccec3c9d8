import sharp from "sharp";

import { sharedBy } from "./support/downloads.js";
import { expect, MORNING, test } from "./support/fixtures.js";
import { addSession } from "./support/sessions.js";

const LONG_NAME = "Wilhelmina-Maximiliana Rosalie";

test.beforeEach(async ({ page, parent }) => {
  await page.clock.install({ time: MORNING });
  await page.goto("/");
  await parent.onboard({ name: LONG_NAME });
  await parent.visit("History");
  await addSession(parent, "5 minutes");
  await parent.visit("Milestones, 1 new");
});

test("badges show their date or how far is left, and are new until seen", async ({
  page,
  parent,
}) => {
  await expect(page.getByRole("group", { name: ", locked." })).toHaveCount(25);
  await expect(page.getByLabel(/^Little Sprout, locked.* 9 to go$/)).toBeVisible();
  await expect(page.getByLabel(/^Lift-Off, locked.* 10 to go$/)).toBeVisible();
  await expect(parent.button("First Session, new, unlocked 7 Jan 2027")).toBeVisible();

  await parent.visit("Home");
  await parent.visit("Milestones");
  await expect(parent.button("First Session, unlocked 7 Jan 2027")).toBeVisible();
});

test("the card that is shared is the preview, at 1080 pixels", async ({ page, parent }) => {
  await parent.press(/^First Session/);
  const preview = await page.getByRole("img", { name: `${LONG_NAME}: First Session` }).screenshot();
  const { name, bytes } = await sharedBy(page, () => parent.press("Share card"));
  await test.info().attach(name, { body: bytes, contentType: "image/png" });

  expect(name).toBe("liftling-sessions-1.png");
  expect(await sharp(bytes).metadata()).toMatchObject({ format: "png", width: 1080, height: 1080 });
  const [shown, shared] = await Promise.all(
    [preview, bytes].map((png) => sharp(png).resize(48, 48).removeAlpha().raw().toBuffer()),
  );
  const unlike = shown.filter((value, at) => Math.abs(value - shared[at]) > 40);
  expect(unlike.length / shown.length).toBeLessThan(0.01);
});
