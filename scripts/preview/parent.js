/** What a parent does in the app, on a Playwright page. Tests, screenshots and the benchmark share it. */
export function parentAt(page) {
  const byRole = (role) => (name) =>
    page.getByRole(role, { name, exact: typeof name === "string" || undefined });
  const button = byRole("button");
  const radio = byRole("radio");
  const timer = page.getByRole("timer");

  const parent = {
    button,
    radio,
    timer,
    toggle: byRole("switch"),
    heading: byRole("heading"),
    field: byRole("textbox"),
    sheet: page.getByRole("dialog"),
    ring: page.getByRole("progressbar", { name: / of \d+ minutes/ }),
    message: (text) => page.getByRole("alert").filter({ hasText: text }),
    scene: (title) => byRole("img")(`${title} scene`),

    press: (name) => button(name).click(),
    visit: (tab) => page.getByRole("tab", { name: tab }).click(),
    followLink: (path) => page.evaluate((to) => liftling.links.open(`liftling://${to}`), path),

    async onboard({ name = "Mila", goal = 10 } = {}) {
      await parent.field("Baby's name").fill(name);
      await parent.press("Continue");
      await radio(new RegExp(`^${goal} minutes`)).click();
      await parent.press("Continue");
      await parent.press("Skip");
      await parent.ring.waitFor();
    },

    /** Keeps the mouse down on a button until `wait` resolves. */
    async hold(name, wait) {
      await button(name).hover();
      await page.mouse.down();
      await wait();
      await page.mouse.up();
    },
    endSession: () => parent.hold("End session", () => timer.waitFor({ state: "detached" })),
    openSwitcher: () => parent.hold("Switch scene", () => parent.sheet.waitFor()),

    async pickTime(time) {
      await parent.sheet.getByLabel("Time", { exact: true }).fill(time);
      await parent.press("Done");
    },

    async addPhotos(files) {
      const chooser = page.waitForEvent("filechooser");
      await parent.press("Add photos");
      await (await chooser).setFiles(files);
    },
  };
  return parent;
}
