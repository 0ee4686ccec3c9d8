import { sharedBy } from "./support/downloads.js";
import { expect, MORNING, test } from "./support/fixtures.js";
import { playExactly } from "./support/sessions.js";

test("acceptance 11: every tab works with no network", async ({
  page,
  parent,
  context,
  request,
  baseURL,
}) => {
  // A phone has the app's own files on board, so the test hands those in past the dead network.
  await context.route(`${baseURL}/**`, async (route) =>
    route.fulfill({ response: await request.fetch(route.request()) }),
  );
  await context.setOffline(true);
  await page.clock.install({ time: MORNING });
  await page.goto("/");
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  await parent.onboard();

  await parent.visit("Scenes");
  await playExactly({ page, parent }, 180, () => parent.press("Dots, Contrast scene"));
  await parent.press("Done");
  await expect(page.getByLabel("1 session today")).toBeVisible();

  await parent.visit("History");
  const csv = await sharedBy(page, () => parent.press("Export CSV"));
  expect(csv.bytes.toString()).toContain(",180,dots,timer");

  await parent.visit("Milestones");
  await parent.press(/^First Session/);
  const card = await sharedBy(page, () => parent.press("Share card"));
  expect(card.bytes.length).toBeGreaterThan(50_000);
  await parent.press("Back");

  await parent.visit("Settings");
  await parent.press("Privacy");
  await expect(parent.heading("A new phone starts empty")).toBeVisible();
});
