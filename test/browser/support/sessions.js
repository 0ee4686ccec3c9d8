import { expect } from "./fixtures.js";

const HOLD_MS = 1500;

/** Stops the page's clock, so that time passes only as the test says. */
async function stopClock(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
}

/** With the clock stopped, opens the player by `open` and lets its first second pass. */
export async function startExactly({ page, parent }, open = () => parent.press(/^Start/)) {
  await stopClock(page);
  await open();
  await expect(parent.timer).toHaveText("0:00");
  for (let step = 0; step < 4; step++) await page.clock.fastForward(250);
  await expect(parent.timer).toHaveText("0:01");
}

/** Holds the close button for 1.5 s of a stopped clock, then lets the clock run. */
export async function endExactly({ page, parent }) {
  await parent.hold("End session", async () => {
    await expect(page.getByText("Hold to finish")).toBeVisible();
    await page.clock.fastForward(HOLD_MS);
  });
  await expect(parent.timer).toBeHidden();
  await page.clock.resume();
}

/** A session of exactly `seconds`, up to its summary. */
export async function playExactly(fixtures, seconds, open) {
  await startExactly(fixtures, open);
  await fixtures.page.clock.fastForward((seconds - 1) * 1000 - HOLD_MS);
  await endExactly(fixtures);
}

/** From History. `day` is as the calendar names it; without one, the session has just ended. */
export async function addSession(parent, length, day) {
  await parent.press("Add session");
  await parent.radio(length).click();
  if (day) {
    await parent.press(/^Date/);
    await parent.press(day);
  }
  await parent.press("Save");
  await expect(parent.heading("History")).toBeVisible();
}

/** Waits until the database holds sessions of these lengths, and no others. */
export const expectStored = (phone, lengths) =>
  expect
    .poll(phone.tables)
    .toMatchObject({ sessions: lengths.map((durationSec) => ({ durationSec })) });
