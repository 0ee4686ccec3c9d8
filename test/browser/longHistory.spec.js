import { expect, MORNING, test } from "./support/fixtures.js";
import { addSession } from "./support/sessions.js";

test("of 2,000 sessions, only those near the screen are in the page", async ({ page, parent }) => {
  const rows = parent.button(/Edit session$/);
  await page.clock.install({ time: MORNING });
  await page.goto("/history?sample=2000");
  await expect(rows.nth(8)).toBeAttached();
  await addSession(parent, "5 minutes");
  await expect(rows.first()).toHaveAccessibleName(/^5 minutes, Added by you/);
  await page.waitForTimeout(1000);
  expect(await rows.count()).toBeLessThan(60);

  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(parent.heading(/^25 Dec 2026/)).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
});
