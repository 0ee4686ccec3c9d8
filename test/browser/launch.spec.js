import { expect, test } from "./support/fixtures.js";

// Words that only that part's code holds.
const PARTS = {
  player: "player.elapsedWithGoal",
  stage: "A scene's shader does not compile",
  scene: "nextFriend",
  chart: "useCartesianChartContext",
  sheet: "overDragResistanceFactor",
  settings: "settings.routine",
};

/** In the page: notes the code of each module that runs, and how many had when Home appeared. */
function watchModules() {
  const modules = (window.modules = { run: [], beforeHome: null });
  let define;
  Object.defineProperty(window, "__d", {
    set: (metros) => (define = metros),
    get:
      () =>
      (factory, ...identity) =>
        define((...given) => (modules.run.push(String(factory)), factory(...given)), ...identity),
  });
  new MutationObserver(() => {
    if (document.querySelector("[role=tablist]")) modules.beforeHome ??= modules.run.length;
  }).observe(document, { childList: true, subtree: true });
}

const partsIn = (codes) =>
  Object.keys(PARTS).filter((name) => codes.some((code) => code.includes(PARTS[name])));

test("Home is shown before the code of any other screen has run", async ({ page, parent }) => {
  await page.addInitScript(watchModules);
  await page.goto("/?sample");
  await parent.visit("Settings");
  await parent.visit("History");
  await page.getByRole("slider").locator("canvas").waitFor();
  await parent.followLink("scene/bubbles");
  await parent.openSwitcher();

  const { run, beforeHome } = await page.evaluate(() => window.modules);
  expect(partsIn(run)).toEqual(Object.keys(PARTS));
  expect(partsIn(run.slice(0, beforeHome))).toEqual([]);
});

test("Home mounts the top of each other tab unseen, and a visit brings the rest", async ({
  page,
  parent,
}) => {
  const words = (text) => page.getByText(text, { exact: true });
  await page.goto("/?sample");
  await expect(words("Routine")).toBeAttached();
  await expect(page.getByRole("heading", { level: 1 })).toHaveText(["Today"]);
  await expect(words("Contrast")).toBeAttached();
  await expect(words("Seasonal")).not.toBeAttached();
  await expect(page.locator("canvas")).toHaveCount(0);

  await parent.visit("Scenes");
  await expect(parent.heading("Seasonal")).toBeVisible();
});
