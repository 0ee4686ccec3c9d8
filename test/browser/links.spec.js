import { expect, MORNING, onboarded, test } from "./support/fixtures.js";
import { addSession } from "./support/sessions.js";

const PLACES = {
  settings: (parent) => parent.heading("Settings"),
  home: (parent) => parent.ring,
  scenes: (parent) => parent.heading("Scenes"),
  history: (parent) => parent.heading("History"),
  today: (parent) => parent.ring,
  milestones: (parent) => parent.heading("Milestones"),
  "scene/no-such-scene": (parent) => parent.heading("Scenes"),
  "no-such-page": (parent) => parent.ring,
  start: (parent) => parent.scene("Bullseye"),
  "scene/dots": (parent) => parent.scene("Dots"),
};

let spoken;

test.beforeEach(async ({ page }) => {
  spoken = [];
  await page.exposeFunction("say", (text) => spoken.push(text));
  await page.addInitScript(() => (speechSynthesis.speak = ({ text }) => window.say(text)));
});

for (const start of ["cold", "warm"]) {
  test(`every link leads to its place from a ${start} start @sweep`, async ({
    page,
    parent,
    phone,
  }) => {
    await onboarded({ page, parent });
    await parent.visit("History");
    await addSession(parent, "3 minutes");
    await expect.poll(phone.tables).toMatchObject({ sessions: [{ durationSec: 180 }] });

    for (const [path, place] of Object.entries(PLACES)) {
      await (start === "cold" ? page.goto(`/${path}`) : parent.followLink(path));
      await expect(place(parent), path).toBeVisible();
    }
    expect(spoken).toEqual(["3 minutes of tummy time today. The goal is 10 minutes."]);

    await page.clock.fastForward(20_000);
    await parent.endSession();
    await parent.press("Done");
    await expect(parent.button("Start Dots")).toBeVisible();
  });
}

test("links are dropped during onboarding, and what was typed is kept", async ({
  page,
  parent,
}) => {
  await page.clock.install({ time: MORNING });
  await page.goto("/scene/dots");
  await parent.field("Baby's name").fill("Mi");
  for (const path of Object.keys(PLACES)) await parent.followLink(path);
  await expect(parent.field("Baby's name")).toHaveValue("Mi");

  await parent.onboard();
  await expect(parent.button("Start Bullseye")).toBeVisible();
  expect(spoken).toEqual([]);
});

test("during a session, only a scene's link changes anything", async ({ page, parent, phone }) => {
  await onboarded({ page, parent });
  await parent.followLink("scene/stripes");
  await expect(parent.timer).toBeVisible();
  await page.clock.fastForward("02:00");
  for (const path of Object.keys(PLACES)) {
    await parent.followLink(path);
    await expect(parent.scene(path === "scene/dots" ? "Dots" : "Stripes"), path).toBeVisible();
  }
  await expect(parent.timer).toHaveText(/^2:/);
  await parent.endSession();
  await expect.poll(phone.tables).toMatchObject({ sessions: [{ sceneIds: "stripes,dots" }] });

  await parent.followLink("start");
  await expect(parent.timer).toHaveText(/^0:/);
  await expect(parent.sheet).toBeHidden();
});
