import { expect, MORNING, test } from "./support/fixtures.js";

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: MORNING });
  await page.addInitScript(() => {
    const ask = Notification.requestPermission;
    window.timesAsked = 0;
    Notification.requestPermission = () => (window.timesAsked++, ask.call(Notification));
  });
  await page.goto("/");
});

test("acceptance 1: a name and a goal lead to an empty ring", async ({ page, parent, phone }) => {
  await parent.onboard({ name: "Mila", goal: 10 });

  await expect(parent.ring).toHaveAccessibleName("0 of 10 minutes");
  await expect(page.getByLabel("Streak: 0 days")).toBeVisible();
  await expect(parent.button("Start Bullseye")).toBeInViewport();
  expect(await page.evaluate(() => window.timesAsked)).toBe(0);
  await expect.poll(phone.tables).toMatchObject({
    profile: [{ name: "Mila", birthDate: null }],
    settings: [{ dailyGoalMin: 10, onboardingDone: true, keepScreenOn: true, rotationLock: "off" }],
    reminders: [],
  });

  await page.reload();
  await expect(parent.ring).toHaveAccessibleName("0 of 10 minutes");
});

test("a missing or long name is refused beside the field, and kept", async ({ parent }) => {
  const name = parent.field("Baby's name");
  await name.fill("   ");
  await parent.press("Continue");
  await expect(parent.message("Please enter a name")).toBeVisible();

  await name.fill("a".repeat(31));
  await parent.press("Continue");
  await expect(parent.message("30 characters or fewer")).toBeVisible();
  await expect(name).toHaveValue("a".repeat(31));
});

test("answers outlast going back, and a name stays text", async ({ page, parent, phone }) => {
  const name = "<b>Zoë</b> {{x}} $t(appName)'";
  await parent.field("Baby's name").fill(`  ${name} `);
  await parent.press(/^Birth date/);
  await expect(parent.button("8 January 2027")).toBeDisabled();
  await parent.press("2 January 2027");
  await parent.press("Continue");
  await expect(parent.heading(`A daily goal for ${name}`)).toBeVisible();
  await expect(parent.radio(/^5 minutes/)).toBeChecked();

  await parent.press("Back");
  await expect(parent.button("Birth date, 2 January 2027")).toBeVisible();
  await parent.press("Continue");
  await parent.press("Continue");
  await parent.press("Skip");

  await expect(page.getByText(name)).toBeVisible();
  await expect(page.getByText("5 days old")).toBeVisible();
  expect((await phone.tables()).profile).toMatchObject([{ name, birthDate: "2027-01-02" }]);
});

test.describe(() => {
  test.use({ permissions: ["notifications"] });

  test("turning reminders on asks, and schedules those chosen", async ({ page, parent, phone }) => {
    await parent.field("Baby's name").fill("Mila");
    await parent.press("Continue");
    await parent.press("Continue");
    await parent.toggle("Reminder at 18:00").click();
    expect(await page.evaluate(() => window.timesAsked)).toBe(0);
    await parent.press("Turn on reminders");

    const scheduled = { enabled: true, notificationId: expect.any(String) };
    await expect.poll(phone.tables).toMatchObject({
      reminders: [
        { time: "09:30", ...scheduled },
        { time: "18:00", ...scheduled },
      ],
    });
    expect(await page.evaluate(() => window.timesAsked)).toBeGreaterThan(0);
  });
});
