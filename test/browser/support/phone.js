/** The device around the app: its storage, its life cycle and its glass. */
export function phoneAround(page) {
  const devTools = page.context().newCDPSession(page);
  const touch = async (type, points) =>
    (await devTools).send("Input.dispatchTouchEvent", {
      type,
      touchPoints: points.map(([x, y], id) => ({ x, y, id })),
    });

  const show = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, state);

  return {
    /** Every table, read back from SQLite. */
    tables: () => page.evaluate(() => liftling.database.load()),
    photoFiles: () => page.evaluate(() => liftling.photoFiles.list()),

    leaveApp: () => show("hidden"),
    returnToApp: () => show("visible"),

    /** Each takes every finger that is on the glass, as [x, y]. */
    putDown: (...points) => touch("touchStart", points),
    slide: (...points) => touch("touchMove", points),
    liftAll: () => touch("touchEnd", []),
    /** Waits for the browser to paint, whatever the page's clock is doing. Slides arrive only then. */
    nextFrame: () => page.screenshot({ clip: { x: 0, y: 0, width: 1, height: 1 } }),

    /** Makes a service's method, such as "database.write", reject. Resolves with how to mend it. */
    async breakService(path) {
      const mend = await page.evaluateHandle(([service, method]) => {
        const working = liftling[service][method];
        liftling[service][method] = () => Promise.reject(new Error("Out of order"));
        return () => void (liftling[service][method] = working);
      }, path.split("."));
      return () => mend.evaluate((restore) => restore());
    },
  };
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}
