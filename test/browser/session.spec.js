import { expect, onboarded, test } from "./support/fixtures.js";
import { endExactly, expectStored, playExactly, startExactly } from "./support/sessions.js";
import { listen } from "./support/speaker.js";

test.beforeEach(onboarded);

test("acceptance 2: two minutes of Stripes are saved", async ({ page, parent, phone }) => {
  await parent.visit("Scenes");
  await playExactly({ page, parent }, 120, () => parent.press("Stripes, Contrast scene"));

  await expect(parent.sheet.getByText("2 min", { exact: true })).toBeVisible();
  await expect(parent.sheet.getByLabel("2 of 10 minutes")).toBeVisible();
  await expect(parent.sheet.getByText("First Session")).toBeVisible();
  await parent.press("Done");
  await expect(parent.button("Start Stripes")).toBeVisible();
  await expect.poll(phone.tables).toMatchObject({
    sessions: [{ durationSec: 120, sceneIds: "stripes", source: "timer", localDate: "2027-01-07" }],
    unlocks: [{ milestoneId: "sessions-1", seen: false }],
    checkpoint: [],
  });

  await page.reload();
  await expect(parent.ring).toHaveAccessibleName("2 of 10 minutes");
  await expect(page.getByLabel("1 session today")).toBeVisible();
  await expect(parent.button("Latest milestone: First Session")).toBeVisible();
});

test("acceptance 4: five seconds are not saved, but ten are", async ({ page, parent, phone }) => {
  await playExactly({ page, parent }, 5);
  await expect(parent.message("shorter than 10 seconds")).toBeVisible();
  await expect(parent.ring).toHaveAccessibleName("0 of 10 minutes");
  await expect.poll(phone.tables).toMatchObject({ sessions: [], checkpoint: [] });

  await playExactly({ page, parent }, 10);
  await expect(parent.sheet.getByText("10 sec", { exact: true })).toBeVisible();
  await expectStored(phone, [10]);
});

test("a reload in mid-session loses under 5 s, and saves it once", async ({
  page,
  parent,
  phone,
}) => {
  await startExactly({ page, parent });
  await page.clock.fastForward(59_000);
  for (const shown of ["1:00", "1:01", "1:02", "1:03"]) {
    await expect(parent.timer).toHaveText(shown);
    await page.clock.fastForward(1000);
  }
  await expect.poll(phone.tables).toMatchObject({ checkpoint: [{ durationSec: 60 }] });
  // A kill gives no notice, where a reload would say that the page is being hidden.
  await phone.breakService("database.write");
  await page.clock.resume();

  await page.reload();
  await expect(parent.message("Your interrupted session was saved: 1 min.")).toBeVisible();
  await expectStored(phone, [60]);
  await page.reload();
  await expect(parent.ring).toHaveAccessibleName("1 of 10 minutes");
  await expectStored(phone, [60]);
});

test("two minutes away pause a session, and any more end it", async ({ page, parent, phone }) => {
  async function stayAway(seconds) {
    await phone.leaveApp();
    await page.clock.fastForward(seconds * 1000);
    await phone.returnToApp();
  }
  await startExactly({ page, parent });
  await page.clock.fastForward(29_000);
  await stayAway(120);
  await page.clock.fastForward(15_000);
  await expect(parent.timer).toHaveText("0:45");

  await stayAway(121);
  await page.clock.resume();
  await expect(parent.sheet.getByText("45 sec", { exact: true })).toBeVisible();
  await expectStored(phone, [45]);
});

test("the timer marks the goal, and chimes out at an hour", async ({ page, parent, phone }) => {
  const speaker = await listen(page);
  await startExactly({ page, parent });
  await page.clock.fastForward("09:58");
  await expect(parent.timer).toHaveAccessibleName("Elapsed time: 9 minutes 59 seconds");
  await page.clock.fastForward(1000);
  await expect(parent.timer).toHaveAccessibleName(/10 minutes\. Today’s goal is reached/);

  await page.clock.fastForward("55:00");
  await page.clock.resume();
  await expect(parent.heading("A whole hour! Time for a rest.")).toBeVisible();
  await expect.poll(speaker.heard).toContain("chime");
  await expectStored(phone, [3600]);
});

test("setting the clock back changes no length", async ({ page, parent, phone }) => {
  await startExactly({ page, parent });
  await page.clock.setSystemTime("2027-01-05T03:00:00Z");
  await page.clock.fastForward(27_500);
  await endExactly({ page, parent });
  await expect
    .poll(phone.tables)
    .toMatchObject({ sessions: [{ durationSec: 30, localDate: "2027-01-07" }] });
});

test("today rolls over at midnight, and the streak waits a day", async ({ page, parent }) => {
  await playExactly({ page, parent }, 180);
  await parent.press("Done");
  await expect(page.getByLabel("1 session today")).toBeVisible();

  await page.clock.fastForward("15:00:00");
  await expect(parent.ring).toHaveAccessibleName("0 of 10 minutes");
  await expect(page.getByLabel("Streak: 1 day")).toBeVisible();
  await page.clock.fastForward("24:00:00");
  await expect(page.getByLabel("Streak: 0 days")).toBeVisible();
});
