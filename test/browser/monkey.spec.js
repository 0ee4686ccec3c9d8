import { between, chance, createRandom, pick } from "../../scenes/kit/random.js";
import { WINDOWS } from "../../scripts/preview/windows.js";
import { expect, test } from "./support/fixtures.js";
import { listen } from "./support/speaker.js";

const SCENES = ["bubbles", "ball-kick", "animal-sounds", "photos", "mirror"];
const GESTURES_A_ROUND = 1000;

/** A tap, a swipe or a palm: the path of each of its fingers. A third land on a button. */
function gesture(random, { width, height }, buttons) {
  const anywhere = () => [between(random, 0, width - 1), between(random, 0, height - 1)];
  const start = chance(random) < 1 / 3 ? buttons[pick(random, buttons.length)] : anywhere();
  const near = () => start.map((value) => Math.abs(value - between(random, 0, 70)));
  const palm = Array.from({ length: 2 + pick(random, 8) }, () => [near(), near()]);
  return [[[start]], [[start, near(), anywhere()]], [[start], ...palm]][pick(random, 3)];
}

/** Runs in the page, since the browser's own input takes a frame for every event. */
async function perform(gestures) {
  // Only a pointer that the browser itself knows of can be captured.
  Element.prototype.setPointerCapture = Element.prototype.releasePointerCapture = () => {};
  const send = (target, type, pointerId, [clientX, clientY]) =>
    target.dispatchEvent(
      new PointerEvent(type, { pointerId, clientX, clientY, pointerType: "touch", bubbles: true }),
    );
  for (const [count, paths] of gestures.entries()) {
    const targets = paths.map(([start]) => document.elementFromPoint(...start));
    paths.forEach((path, i) => send(targets[i], "pointerdown", i + 2, path[0]));
    paths.forEach((path, i) => path.forEach((at) => send(targets[i], "pointermove", i + 2, at)));
    paths.forEach((path, i) => send(targets[i], "pointerup", i + 2, path.at(-1)));
    if (paths.length === 1) send(targets[0], "click", 2, paths[0][0]);
    if (count % 40 === 0) await new Promise(requestAnimationFrame);
  }
}

test("10,000 taps, swipes and palms, with turns and Back, never leave the player @sweep", async ({
  page,
  parent,
  phone,
}) => {
  test.slow();
  const random = createRandom(2027);
  await page.goto("/");
  await parent.onboard();
  await parent.visit("Scenes");
  const speaker = await listen(page);

  for (const id of SCENES) {
    await parent.followLink(`scene/${id}`);
    for (const window of [WINDOWS.landscape, WINDOWS.phone]) {
      await page.setViewportSize(window);
      await expect(parent.button("Switch scene")).toBeInViewport();
      await phone.nextFrame();
      const buttons = await page
        .getByRole("button")
        .evaluateAll((all) =>
          all.map((one) => one.getBoundingClientRect()).map(({ x, y }) => [x + 20, y + 20]),
        );
      const round = Array.from({ length: GESTURES_A_ROUND }, () =>
        gesture(random, window, buttons),
      );
      await page.evaluate(`(${perform})(${JSON.stringify(round)})`);
      await page.keyboard.press("Escape");
      await page.evaluate(() => history.back());
      await page.waitForTimeout(300);

      await expect(parent.timer).toBeVisible();
      await expect(parent.sheet).toBeHidden({ timeout: 1 });
    }
  }

  expect(await speaker.buzzes()).toBeGreaterThan(20);
  await expect.poll(phone.tables).toMatchObject({
    sessions: [],
    checkpoint: [{ sceneIds: SCENES.join(",") }],
  });
  await parent.endSession();
});
