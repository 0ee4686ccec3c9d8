/**
 * Plays `act` once to learn its steps, and then afresh for each step that matches `only`, with
 * `fault` there. `check` gets the app and the second at which it struck. Returns the steps tried.
 */
export async function atEachStep({ arrange, act, fault, only = /./, check }) {
  const rehearsal = await arrange();
  rehearsal.device.steps.length = 0;
  await act(rehearsal);

  const steps = [...rehearsal.device.steps.entries()].filter(([, name]) => only.test(name));
  for (const [index, name] of steps) {
    const app = await arrange();
    let struckAt = null;
    app.device.at(index, (device) => {
      struckAt = device.steady / 1000;
      return fault(device);
    });
    await act(app);
    try {
      expect(struckAt).not.toBeNull();
      await check(app, struckAt);
    } catch (error) {
      error.message = `At step ${index}, ${name}:\n${error.message}`;
      throw error;
    }
  }
  return steps.map(([, name]) => name);
}

export const STATEMENTS = /^[A-Z]/;
