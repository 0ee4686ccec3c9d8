import { selectOnboarded, selectStatus } from "../../store/selectors.js";
import { enterBackground, resetDatabase, retryOpening } from "../../store/thunks/lifecycle.js";
import { createDevice, failure } from "../support/device.js";
import { atEachStep, STATEMENTS } from "./faults.js";
import { addSession, lengthsIn, onboard, onboardedApp, pickPhotos } from "./parent.js";

async function appInUse() {
  const app = await onboardedApp({ reminderTimes: ["09:30"] });
  await pickPhotos(app, "mum");
  await app.run(addSession(app, "2027-01-05", 60));
  return app;
}

const after = (sql) => (file) => {
  file.query(sql);
  return file.bytes();
};

describe.each([
  ["is no database", () => Buffer.from("Not a database. ".repeat(300))],
  ["was cut short", (file) => file.bytes().subarray(0, 10_000)],
  ["has overwritten pages", (file) => file.bytes().fill(0xff, 4096)],
  ["lacks a table", after("DROP TABLE unlocks")],
  ["has lost its version", after("PRAGMA user_version = 0")],
  ["is from a newer release", after("PRAGMA user_version = 999")],
])("a file that %s", (_, damage) => {
  let device;
  let app;

  beforeEach(async () => {
    device = await createDevice(damage((await appInUse()).device.file));
    device.photos.set("id-3.jpg", "mum");
    app = await device.launch();
  });

  test("is neither written to nor removed, and nor are its photos", async () => {
    await app.run(retryOpening(), enterBackground());
    expect([app.select(selectStatus), app.toasts()]).toEqual(["damaged", ["stillDamaged"]]);
    const writes = /^(INSERT|DELETE|DROP|COMMIT|VACUUM|deleteDatabase)/;
    expect(device.steps.filter((step) => writes.test(step))).toEqual([]);
    expect(device.photos.size).toBe(1);
  });

  test("gives way to a fresh start on a reset", async () => {
    await app.run(resetDatabase(), resetDatabase());
    expect([app.select(selectStatus), app.select(selectOnboarded)]).toEqual(["ready", false]);
    expect([device.photos.size, app.toasts()]).toEqual([0, []]);
    await app.run(onboard({ name: "Noor" }));
    expect((await app.relaunch()).records().profile.name).toBe("Noor");
  });
});

test("a passing failure at any statement of a launch is mended by Retry", async () => {
  let app;
  async function check({ device }) {
    expect(app.select(selectStatus)).toBe("damaged");
    await app.run(retryOpening());
    expect([app.select(selectStatus), lengthsIn(app)]).toEqual(["ready", [60]]);
    expect([device.photos.size, device.notifications.times()]).toEqual([1, ["09:30"]]);
  }
  const act = async ({ device }) => (app = await device.launch());
  const tried = await atEachStep({
    arrange: appInUse,
    act,
    check,
    fault: failure,
    only: STATEMENTS,
  });
  expect(tried).toContain("PRAGMA user_version");
});

test("a reset cancels the reminders of the data that it removes", async () => {
  const first = await appInUse();
  first.device.file.query("DROP TABLE sessions");
  const app = await first.relaunch();
  expect(app.device.notifications.times()).toEqual(["09:30"]);
  await app.run(resetDatabase());
  expect(app.device.notifications.times()).toEqual([]);
});
