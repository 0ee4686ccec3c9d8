import { expect, onboarded, test } from "./support/fixtures.js";
import { centreOf } from "./support/phone.js";
import { expectStored, startExactly } from "./support/sessions.js";

test.beforeEach(async ({ page, parent }) => {
  await onboarded({ page, parent });
  await startExactly({ page, parent });
});

test("acceptance 3: a tap on a corner only says to hold", async ({ page, parent }) => {
  await parent.press("End session");
  await expect(page.getByText("Hold to finish")).toBeVisible();
  await parent.press("Switch scene");
  await expect(page.getByText("Hold to switch")).toBeVisible();

  await page.clock.fastForward(3000);
  await expect(parent.timer).toHaveText("0:04");
  await expect(parent.sheet).toBeHidden();
});

test("a palm, a slide off, a slide on and a short press end nothing", async ({
  page,
  parent,
  phone,
}) => {
  const [x, y] = await centreOf(parent.button("End session"));
  const attempts = [
    () => phone.putDown([x, y], [x + 40, y + 50]),
    () => phone.putDown([x, y]).then(() => phone.putDown([x, y], [x + 40, y + 50])),
    () => phone.putDown([x, y]).then(() => phone.slide([x, y + 90])),
    () => phone.putDown([x, y + 90]).then(() => phone.slide([x, y])),
  ];
  for (const attempt of attempts) {
    await attempt();
    await phone.nextFrame();
    await page.clock.fastForward(3000);
    await phone.liftAll();
  }
  await phone.putDown([x, y]);
  await page.clock.fastForward(1400);
  await phone.liftAll();
  await page.clock.fastForward(1600);
  await expect(parent.timer).toHaveText("0:16");
});

test("a parent can leave while the baby plays, whose hand then presses nothing", async ({
  page,
  parent,
  phone,
}) => {
  const baby = [195, 795];
  await page.clock.fastForward(20_500);
  await phone.putDown(baby);
  await phone.putDown(baby, await centreOf(parent.button("End session")));
  await expect(page.getByText("Hold to finish")).toBeVisible();
  await page.clock.fastForward(1500);
  await page.clock.resume();

  const underHand = ([x, y]) => document.elementFromPoint(x, y).closest("button")?.ariaLabel;
  await expect.poll(() => page.evaluate(underHand, baby)).toBe("Done");
  await phone.liftAll();
  await page.waitForTimeout(500);
  await expect(parent.button("Done")).toBeVisible();
  await expectStored(phone, [23]);
});

test("a keyboard holds Enter or Space", async ({ page, parent }) => {
  await parent.button("End session").press("Enter");
  await page.clock.fastForward(12_000);
  await expect(parent.timer).toHaveText("0:13");

  await page.keyboard.down(" ");
  await page.clock.fastForward(1500);
  await page.clock.resume();
  await expect(parent.button("Done")).toBeInViewport();
  await page.keyboard.up(" ");
  await expect(parent.sheet.getByText("14 sec", { exact: true })).toBeVisible();
});

test("the switcher carries the session on, and closes when left alone", async ({
  page,
  parent,
  phone,
}) => {
  await page.clock.resume();
  await parent.openSwitcher();
  await page.clock.fastForward(10_000);
  await expect(parent.sheet).toBeHidden();

  await parent.openSwitcher();
  await parent.press("Dots, Contrast scene");
  await expect(parent.scene("Dots")).toBeVisible();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => centreOf(parent.scene("Dots"))).toEqual([422, 195]);
  await parent.endSession();
  await expect.poll(phone.tables).toMatchObject({ sessions: [{ sceneIds: "bullseye,dots" }] });
});

test("letting go after a whole hold brings no hint", async ({ page, parent, phone }) => {
  await phone.putDown(await centreOf(parent.button("Switch scene")));
  await page.clock.runFor(200);
  await expect(page.getByText("Hold to switch")).toBeVisible();
  await page.clock.runFor(1500);
  await expect(parent.sheet).toBeAttached();
  await phone.liftAll();
  await page.clock.runFor(200);
  await expect(page.getByText("Hold to switch")).not.toBeAttached();
});

test("the hold is taught until there is a first session", async ({ page, parent }) => {
  const lesson = page.getByText("press and hold a corner button");
  await expect(lesson).toBeVisible();
  await parent.press("Got it");
  await expect(lesson).toBeHidden();

  await page.clock.fastForward(10_000);
  await page.clock.resume();
  await parent.endSession();
  await parent.press("Done");
  await startExactly({ page, parent });
  await expect(lesson).toBeHidden();
});
