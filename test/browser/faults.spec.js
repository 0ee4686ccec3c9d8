import { expect, MORNING, onboarded, test } from "./support/fixtures.js";
import { addSession, expectStored, playExactly } from "./support/sessions.js";

test("a failed write keeps the session, says so, and goes with the next save", async ({
  page,
  parent,
  phone,
}) => {
  await onboarded({ page, parent });
  const mend = await phone.breakService("database.write");
  await playExactly({ page, parent }, 120);
  await expect(parent.message("Couldn’t save just now")).toBeVisible();
  await parent.press("Done");
  await expect(page.getByLabel("1 session today")).toBeVisible();
  await expectStored(phone, []);

  await mend();
  await parent.visit("Settings");
  await parent.toggle("Sound").click();
  await expectStored(phone, [120]);
});

test("a double tap saves once", async ({ page, parent, phone }) => {
  const twice = (name) =>
    parent.button(name).evaluate((button) => [button.click(), button.click()]);
  let downloads = 0;
  page.on("download", () => downloads++);
  await page.clock.install({ time: MORNING });
  await page.goto("/");
  await parent.field("Baby's name").fill("Mila");
  await twice("Continue");
  await expect(parent.radio(/^5 minutes/)).toBeVisible();
  await twice("Continue");
  await twice("Skip");

  await playExactly({ page, parent }, 20, () => twice(/^Start/));
  await twice("Done");
  await parent.visit("History");
  for (const length of ["1 minute", "2 minutes"]) {
    await twice("Add session");
    await parent.radio(length).click();
    await twice("Save");
  }
  await twice(/^1 minute.*Edit session$/);
  await twice("Delete session");
  await twice("Delete");
  await twice("Export CSV");

  await parent.visit("Settings");
  await twice(/edit profile$/);
  await parent.field("Baby's name").fill("Jo");
  await twice("Save");
  await twice(/^Reminders/);
  await twice("Add reminder");
  await twice("Done");
  await twice("Back");

  await expect(parent.button("Reminders, 1 a day")).toBeVisible();
  await expect.poll(phone.tables).toMatchObject({
    profile: [{ name: "Jo" }],
    sessions: [{ durationSec: 120 }, { durationSec: 20 }],
    reminders: [{ time: "09:30" }],
  });
  expect(downloads).toBe(1);

  await twice("Delete all data");
  await parent.field("Type DELETE to confirm").fill("DELETE");
  await twice("Delete everything");
  await expect(parent.message("All data has been deleted")).toBeVisible();
});

test("a share sheet, picker or scheduler that fails is reported", async ({
  page,
  parent,
  phone,
}) => {
  await onboarded({ page, parent });
  for (const method of ["sharing.share", "photoPicker.pick", "reminderScheduler.schedule"]) {
    await phone.breakService(method);
  }
  await parent.visit("History");
  await addSession(parent, "1 minute");
  await parent.press("Export CSV");
  await expect(parent.message("Couldn’t share that")).toBeVisible();

  await parent.visit("Settings");
  await parent.press(/^Photos/);
  await parent.press("Add photos");
  await expect(parent.message("Couldn’t add those photos")).toBeVisible();
  await parent.press("Back");
  await parent.press(/^Reminders/);
  await parent.press("Add reminder");
  await parent.press("Done");
  await expect(parent.message("Couldn’t update the reminders")).toBeVisible();
  await expect(parent.toggle("Reminder at 09:30")).toBeChecked();
});

/** Overwrites the start of SQLite's file, or puts it back, while the app is closed. */
async function setSignature(page, from, to) {
  const body = '<link rel="icon" href="data:," />';
  await page.route("/closed", (route) => route.fulfill({ contentType: "text/html", body }));
  await page.goto("/closed");
  const rewrite = async ([before, after]) => {
    async function visit(handle) {
      if (handle.kind === "directory") {
        return (await Array.fromAsync(handle.values(), visit)).includes(true);
      }
      const text = new TextDecoder("latin1").decode(await (await handle.getFile()).arrayBuffer());
      if (!text.includes(before)) return false;
      const file = await handle.createWritable({ keepExistingData: true });
      await file.write({ type: "write", position: text.indexOf(before), data: after });
      await file.close();
      return true;
    }
    return visit(await navigator.storage.getDirectory());
  };
  await expect(async () => expect(await page.evaluate(rewrite, [from, to])).toBe(true)).toPass();
  await page.goto("/");
}

test("a damaged database is left alone until the parent types the word", async ({
  page,
  parent,
  phone,
}) => {
  const [sound, spoilt] = ["SQLite format 3", "Milk spilt here"];
  await onboarded({ page, parent });
  await expect.poll(phone.tables).toMatchObject({ profile: [{ name: "Mila" }] });

  await setSignature(page, sound, spoilt);
  await parent.press("Retry");
  await expect(parent.message("still won’t open")).toBeVisible();
  await setSignature(page, spoilt, sound);
  await expect(page.getByText("Mila")).toBeVisible();

  await setSignature(page, sound, spoilt);
  await parent.press("Start again with no data");
  await parent.field("Type DELETE to confirm").fill("delete");
  await parent.press("Delete everything");
  await parent.onboard({ name: "Jo" });
  await expect.poll(phone.tables).toMatchObject({ profile: [{ name: "Jo" }] });
});

test("a second tab waits, with a message, for the first to close", async ({
  page,
  parent,
  context,
}) => {
  await onboarded({ page, parent });
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByText("Liftling is open in another tab")).toBeVisible();
  await page.close();
  await expect(second.getByLabel("0 of 10 minutes")).toBeVisible();
});
