import { expect, test } from "./support/fixtures.js";
import { listen } from "./support/speaker.js";

const COW = [110, 335];
const hand = (x, y) => [0, 1, 2].map((finger) => [x + finger * 24, y + (finger % 2) * 20]);

test.beforeEach(async ({ page, parent }) => {
  await page.goto("/");
  await parent.onboard();
});

/** Slaps each place in turn with three fingers, until `check` passes. */
async function slapUntil(phone, places, check) {
  let slaps = 0;
  await expect(async () => {
    await phone.putDown(...hand(...places[slaps++ % places.length]));
    await phone.liftAll();
    await check();
  }).toPass({ intervals: [400], timeout: 60_000 });
}

const PITCH = [
  [90, 760],
  [200, 700],
  [290, 760],
  [170, 600],
];
const PLAYS = [
  { id: "bubbles", what: "pops a bubble", places: [[170, 422]], sound: /^pop-/ },
  { id: "ball-kick", what: "scores a goal", places: PITCH, sound: /^goal$/ },
  { id: "animal-sounds", what: "makes the cow moo", places: [COW], sound: /^cow/ },
];

for (const { id, what, places, sound } of PLAYS) {
  test(`a hand ${what}, with sound and haptics`, async ({ page, parent, phone }) => {
    const speaker = await listen(page);
    await parent.followLink(`scene/${id}`);
    await expect(parent.timer).toBeVisible();
    await slapUntil(phone, places, async () => {
      expect(await speaker.heard()).toContainEqual(expect.stringMatching(sound));
      expect(await speaker.heard()).toContain(`ambience-${id}`);
      expect(await speaker.buzzes()).toBeGreaterThan(0);
    });
  });
}

async function playWithout(parent, setting) {
  await parent.visit("Settings");
  await parent.toggle(setting).click();
  await expect(parent.toggle(setting)).not.toBeChecked();
  await parent.followLink("scene/bubbles");
  await expect(parent.timer).toBeVisible();
}

test("with sound off, touches are felt and not heard", async ({ page, parent, phone }) => {
  const speaker = await listen(page);
  await playWithout(parent, "Sound");
  await slapUntil(phone, PITCH, async () => expect(await speaker.buzzes()).toBeGreaterThan(4));
  expect(await speaker.heard()).toEqual([]);
});

test("with haptics off, touches are heard and not felt", async ({ page, parent, phone }) => {
  const speaker = await listen(page);
  await playWithout(parent, "Haptics");
  await slapUntil(phone, PITCH, async () =>
    expect((await speaker.heard()).length).toBeGreaterThan(4),
  );
  expect(await speaker.buzzes()).toBe(0);
});

/** Notes which of the player's holds on the device are in force, each with its argument if it has one. */
async function watchDevice(page) {
  const held = await page.evaluateHandle(() => {
    const inForce = {};
    const methods = { tilt: "subscribe", keepAwake: "hold", orientation: "lock" };
    for (const [service, method] of Object.entries(methods)) {
      const take = liftling[service][method];
      liftling[service][method] = (argument) => {
        const release = take(argument);
        inForce[service] = typeof argument === "string" ? argument : true;
        return () => void (delete inForce[service], release());
      };
    }
    return inForce;
  });
  return () => held.jsonValue();
}

test("the sensor, the screen and the rotation lock follow their settings", async ({
  page,
  parent,
  phone,
}) => {
  const inForce = await watchDevice(page);
  await parent.press("Start Bullseye");
  await expect.poll(inForce).toEqual({ tilt: true, keepAwake: true });
  await phone.leaveApp();
  await expect.poll(inForce).toEqual({});
  await phone.returnToApp();
  await page.emulateMedia({ reducedMotion: "reduce" });
  await expect.poll(inForce).toEqual({ keepAwake: true });
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await parent.endSession();

  await parent.followLink("settings");
  await parent.toggle("Keep screen on").click();
  await parent.radio("Landscape").click();
  await playWithout(parent, "Motion effects");
  await expect.poll(inForce).toEqual({ orientation: "landscape" });
  await parent.endSession();
  await parent.followLink("home");
  await expect.poll(inForce).toEqual({});
});
