import { AxeBuilder } from "@axe-core/playwright";

import { tourFirstDay, tourSixWeeks } from "../../scripts/preview/tour.js";
import { enlargeText, WINDOWS } from "../../scripts/preview/windows.js";
import { findLayoutFaults } from "./support/clipping.js";
import { expect, MORNING, onboarded, test } from "./support/fixtures.js";

const WCAG = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const LONG_NAME = "Wilhelmina-Maximiliana Rosalie";

const SET_UPS = [
  { colorScheme: "light", viewport: WINDOWS.phone, text: 100, axe: true },
  { colorScheme: "dark", viewport: WINDOWS.small, text: 100, axe: true },
  { colorScheme: "light", viewport: WINDOWS.small, text: 200, axe: false },
];

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG).analyze();
  return violations.map(({ id, nodes }) => `${id} at ${nodes[0].html.slice(0, 160)}`);
}

for (const { text, axe, ...options } of SET_UPS) {
  test.describe(`${options.colorScheme}, ${options.viewport.width} wide, ${text}% text`, () => {
    test.use(options);
    for (const tour of [tourFirstDay, tourSixWeeks]) {
      test(`${tour.name} finds nothing clipped, small or against WCAG @sweep`, async ({ page }) => {
        test.slow();
        const faults = [];
        await enlargeText(page, text);
        await page.clock.install({ time: MORNING });
        async function inspect(screen) {
          const found = [
            await page.evaluate(findLayoutFaults),
            axe ? await findViolations(page) : [],
          ];
          faults.push(...found.flat().map((fault) => `${screen}: ${fault}`));
        }
        await tour(page, inspect, LONG_NAME);
        expect(faults).toEqual([]);
        expect(await page.evaluate(() => liftling.accessibility.textZoom)).toBe(text / 100);
      });
    }
  });
}

test("the layout check notices a squeezed button", async ({ page, parent }) => {
  await page.goto("/");
  await parent.button("Continue").evaluate(({ style }) => {
    Object.assign(style, { minHeight: 0, height: "4px", padding: 0, overflow: "hidden" });
  });
  expect(await page.evaluate(findLayoutFaults)).toEqual([
    '"Continue" does not fit',
    '"Continue" is too small',
  ]);
});

test("a sheet takes the focus, keeps it and gives it back", async ({ page, parent }) => {
  await page.goto("/");
  await parent.button(/^Birth date/).press("Enter");
  for (let presses = 0; presses < 4; presses++) {
    await expect(parent.sheet.locator(":focus")).toHaveCount(1);
    await page.keyboard.press("Shift+Tab");
  }
  await page.keyboard.press("Escape");
  await expect(parent.button(/^Birth date/)).toBeFocused();
});

test("each field and its button fit above a keyboard", async ({ page, parent }) => {
  async function checkForm(field, button) {
    await page.setViewportSize({ ...WINDOWS.small, height: WINDOWS.small.height - 260 });
    await parent.field(field).click();
    await expect(parent.field(field)).toBeInViewport({ ratio: 0.95 });
    await expect(parent.button(button)).toBeInViewport({ ratio: 1 });
    await page.setViewportSize(WINDOWS.small);
  }
  await page.goto("/");
  await checkForm("Baby's name", "Continue");
  await onboarded({ page, parent });
  const forms = [
    ["History", "Add session", "Seconds", "Save"],
    ["Settings", /edit profile$/, "Baby's name", "Save"],
    ["Settings", "Delete all data", "Type DELETE to confirm", "Delete everything"],
  ];
  for (const [tab, opener, field, button] of forms) {
    await parent.visit(tab);
    await parent.press(opener);
    await checkForm(field, button);
    await parent.press("Back");
  }
});
