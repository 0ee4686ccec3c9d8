import { picture } from "../../scripts/preview/pictures.js";
import { expect, onboarded, test } from "./support/fixtures.js";
import { addSession } from "./support/sessions.js";

test.use({ permissions: ["notifications"] });

test.beforeEach(async ({ page, parent }) => {
  await page.addInitScript(() => {
    window.notices = [];
    window.Notification = class extends Notification {
      constructor(...details) {
        super(...details);
        window.notices.push(this);
      }
    };
  });
  await onboarded({ page, parent });
  await parent.visit("Settings");
});

const noticesShown = (page) => page.evaluate(() => window.notices.length);

async function addReminder(parent, time) {
  await parent.press("Add reminder");
  await parent.pickTime(time);
}

async function scheduleReminder(parent, phone, time) {
  await parent.press(/^Reminders/);
  await addReminder(parent, time);
  await expect
    .poll(phone.tables)
    .toMatchObject({ reminders: [{ notificationId: expect.any(String) }] });
  await parent.press("Back");
}

test("acceptance 6: three reminders are the limit, and none share a time", async ({
  page,
  parent,
}) => {
  await parent.press(/^Reminders/);
  await addReminder(parent, "10:15");
  await parent.toggle("Reminder at 10:15").click();
  await addReminder(parent, "10:15");
  await expect(parent.message("already a reminder at that time")).toBeVisible();

  await addReminder(parent, "16:00");
  await addReminder(parent, "07:45");
  await expect(parent.button("Add reminder")).toBeDisabled();
  await expect(page.getByText("limit of 3 reminders")).toBeVisible();
  await expect(parent.button(/change time$/)).toContainText(["07:45", "10:15", "16:00"]);

  await parent.press("Remove reminder at 16:00");
  await expect(parent.button("Add reminder")).toBeEnabled();
});

test("a reminder comes daily, opens Home, and keeps out of play", async ({
  page,
  parent,
  phone,
}) => {
  await scheduleReminder(parent, phone, "09:30");
  await page.clock.fastForward("31:00");
  await page.evaluate(() => window.notices[0].onclick());
  await expect(parent.ring).toBeVisible();

  await page.clock.fastForward("23:50:00");
  await parent.press(/^Start/);
  await expect(parent.timer).toBeVisible();
  await page.clock.fastForward("20:00");
  await parent.endSession();
  await parent.press("Done");
  await expect(parent.button(/^Start/)).toBeVisible();
  expect(await noticesShown(page)).toBe(1);
  await page.clock.fastForward("24:00:00");
  expect(await noticesShown(page)).toBe(2);
});

test.describe(() => {
  test.use({ permissions: [] });

  test("with notifications denied, the list warns and stays editable", async ({
    parent,
    phone,
  }) => {
    await parent.press(/^Reminders/);
    await addReminder(parent, "10:15");
    await expect(parent.message("Notifications are turned off")).toBeVisible();
    await parent.press("10:15, change time");
    await parent.pickTime("11:00");
    await expect
      .poll(phone.tables)
      .toMatchObject({ reminders: [{ time: "11:00", notificationId: null }] });
  });
});

test("a new name and goal show at once, and yesterday keeps its goal", async ({ page, parent }) => {
  await parent.visit("History");
  await addSession(parent, "10 minutes");
  await page.clock.fastForward("24:00:00");
  await parent.visit("Settings");
  await parent.press("Mila, edit profile");
  await parent.field("Baby's name").fill("李明");
  await parent.press("Save");
  await parent.press("Daily goal, 10 minutes");
  await parent.radio(/^15 minutes/).click();
  await parent.press("Back");

  await parent.visit("Home");
  await expect(page.getByText("李明").filter({ visible: true })).toHaveCount(1);
  await expect(parent.ring).toHaveAccessibleName("0 of 15 minutes");
  await parent.visit("History");
  await expect(parent.heading("Yesterday Goal met 10 min")).toBeVisible();
});

test("acceptance 12: deleting all data leaves nothing behind", async ({ page, parent, phone }) => {
  await scheduleReminder(parent, phone, "10:00");
  await parent.press(/^Photos/);
  await parent.addPhotos([await picture("sun.jpg", 200, 150)]);
  await expect(parent.button("Remove photo 1")).toBeVisible();
  await parent.followLink("history");
  await addSession(parent, "5 minutes");

  await parent.visit("Settings");
  await parent.press("Delete all data");
  await parent.field("Type DELETE to confirm").fill("delet");
  await parent.press("Delete everything");
  await expect(parent.message("type the word shown")).toBeVisible();
  expect((await phone.tables()).sessions).toHaveLength(1);
  await parent.field("Type DELETE to confirm").fill(" Delete ");
  await parent.press("Delete everything");

  await expect(parent.message("All data has been deleted")).toBeVisible();
  await expect(parent.field("Baby's name")).toHaveValue("");
  expect(Object.values(await phone.tables()).flat()).toEqual([]);
  expect(await phone.photoFiles()).toEqual({});
  await page.clock.fastForward("02:00:00");
  expect(await noticesShown(page)).toBe(0);

  await parent.onboard({ name: "Jo" });
  await parent.visit("History");
  await expect(page.getByText("No sessions yet")).toBeVisible();
});
