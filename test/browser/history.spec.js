import Papa from "papaparse";

import { sharedBy } from "./support/downloads.js";
import { expect, onboarded, test } from "./support/fixtures.js";
import { addSession, expectStored, playExactly } from "./support/sessions.js";

test.beforeEach(async ({ page, parent }) => {
  await onboarded({ page, parent });
  await parent.visit("History");
});

test("acceptance 5: two days added and one played make a streak", async ({ page, parent }) => {
  await addSession(parent, "2 minutes", "5 January 2027");
  await addSession(parent, "2 minutes", "6 January 2027");
  await parent.visit("Home");
  await expect(page.getByLabel("Streak: 2 days")).toBeVisible();

  await playExactly({ page, parent }, 30);
  await expect(parent.sheet.getByText("3-Day Streak")).toBeVisible();
  await parent.press("Done");
  await expect(page.getByLabel("Streak: 3 days")).toBeVisible();
  await parent.visit("Milestones");
  await expect(parent.button("3-Day Streak, new, unlocked 7 Jan 2027")).toBeVisible();
});

test("acceptance 8: four sessions export as a header and four rows", async ({ page, parent }) => {
  await expect(page.getByText("No sessions yet — start your first one.")).toBeVisible();
  await parent.press("Export CSV");
  await expect(parent.message("no sessions to export")).toBeVisible();

  await playExactly({ page, parent }, 75, async () => {
    await parent.press("Start Bullseye");
    await expect(parent.timer).toBeVisible();
    await parent.followLink("scene/dots");
  });
  await parent.press("Done");
  await parent.visit("History");
  await addSession(parent, "5 minutes", "6 January 2027");
  await addSession(parent, "1 minute", "2 January 2027");
  await addSession(parent, "10 minutes", "4 January 2027");

  const { name, bytes } = await sharedBy(page, () => parent.press("Export CSV"));
  const [header, ...rows] = Papa.parse(bytes.toString("utf8")).data;
  expect(name).toBe("liftling-sessions-2027-01-07.csv");
  expect(header.join()).toBe("date,start_time,end_time,duration_seconds,scenes,source");
  expect(rows.map(([date, , , ...rest]) => [date, ...rest])).toEqual([
    ["2027-01-02", "60", "", "manual"],
    ["2027-01-04", "600", "", "manual"],
    ["2027-01-06", "300", "", "manual"],
    ["2027-01-07", "75", "bullseye,dots", "timer"],
  ]);
  for (const [date, start, end, seconds] of rows) {
    expect(start).toMatch(new RegExp(`^${date}T0[89]:\\d\\d:\\d\\d$`));
    expect(Date.parse(end) - Date.parse(start)).toBe(seconds * 1000);
  }
});

test("acceptance 10: two minutes edited to twelve meet the goal", async ({ parent, phone }) => {
  await addSession(parent, "2 minutes");
  await expect(parent.heading(/^Today/)).toHaveText("Today2 min");
  await parent.press(/Edit session$/);
  await parent.field("Minutes").fill("12");
  await parent.press("Save");

  await expect(parent.heading(/^Today/)).toHaveAccessibleName("Today Goal met 12 min");
  await expectStored(phone, [720]);
  await parent.visit("Home");
  await expect(parent.ring).toHaveAccessibleName("12 of 10 minutes, goal met");
});

test("the editor refuses what cannot be, and reads what people type", async ({ parent, phone }) => {
  await parent.press("Add session");
  const refusals = { soon: "as a number", 61: "60 minutes at most", 0.1: "at least 10 seconds" };
  for (const [typed, reason] of Object.entries(refusals)) {
    await parent.field("Minutes").fill(typed);
    await parent.press("Save");
    await expect(parent.message(reason)).toBeVisible();
    await expect(parent.field("Minutes")).toHaveValue(typed);
  }

  await parent.field("Minutes").fill(" 2,5 min");
  await parent.press(/^Start time/);
  await parent.pickTime("11:00");
  await parent.press("Save");
  await expect(parent.message("can’t start in the future")).toBeVisible();
  await parent.press("Back");
  await parent.press("Keep editing");
  await parent.radio("Yesterday").click();
  await parent.press("Save");
  await expect.poll(phone.tables).toMatchObject({
    sessions: [{ durationSec: 150, startedAt: Date.parse("2027-01-06T11:00Z") }],
  });
});

test("an overlap is noted, and deleting asks first and locks nothing", async ({
  page,
  parent,
  phone,
}) => {
  await addSession(parent, "5 minutes");
  await parent.press("Add session");
  await expect(page.getByText(/This overlaps the session at 08:5\d/)).toBeVisible();
  await parent.press("Back");

  await parent.press(/Edit session$/);
  await parent.press("Delete session");
  await parent.press("Cancel");
  await expectStored(phone, [300]);
  await parent.press("Delete session");
  await parent.press("Delete");
  await expect(page.getByText("No sessions yet")).toBeVisible();
  await expect
    .poll(phone.tables)
    .toMatchObject({ sessions: [], unlocks: [{ milestoneId: "sessions-1" }] });
});

test("the chart gives each day's figures, to a finger and in words", async ({ page, parent }) => {
  await addSession(parent, "10 minutes", "1 January 2027");
  await addSession(parent, "3 minutes", "2 January 2027");
  const chart = page.getByRole("slider");
  await expect(chart).toHaveAccessibleName(/last 7 days\. Goal met on 1 of them/);

  await chart.click({ position: { x: 10, y: 100 } });
  await expect(page.getByText("1 session · 7-day average 1 min 25 sec")).toBeVisible();
  await chart.press("ArrowRight");
  await expect(chart).toHaveAttribute(
    "aria-valuetext",
    "Sat 2 Jan: 3 minutes in 1 session. Goal of 10 minutes. 7-day average 1 minute 51 seconds.",
  );
  await expect(page.getByText("Average session").locator("..")).toContainText("6 min 30 sec");

  await parent.radio("30 days").click();
  await expect(chart).toHaveAccessibleName(/last 30 days/);
  await expect(page.getByText("Daily average").locator("..")).toContainText("Up 26 sec");
});
