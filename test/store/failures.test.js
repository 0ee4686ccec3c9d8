import { SAVE } from "../../services/database/queries.js";
import { selectStatus, selectToast } from "../../store/selectors.js";
import { enterBackground, enterForeground } from "../../store/thunks/lifecycle.js";
import { exportCsv, openSystemSettings, shareMilestoneCard } from "../../store/thunks/outside.js";
import { addPhotos } from "../../store/thunks/photos.js";
import { endSession, playScene } from "../../store/thunks/player.js";
import { toggleFavourite } from "../../store/thunks/profile.js";
import { removeReminder, saveReminder } from "../../store/thunks/reminders.js";
import { deleteSession } from "../../store/thunks/sessions.js";
import { failure } from "../support/device.js";
import { atEachStep, STATEMENTS } from "./faults.js";
import { addSession, freshApp, lengthsIn, onboard, onboardedApp, play, watch } from "./parent.js";

async function appInUse() {
  const app = await onboardedApp({ reminderTimes: ["09:30"] });
  await app.run(addSession(app, "2027-01-05", 60));
  return app.relaunch();
}

describe("a failed write", () => {
  test.each([
    ["onboarding", freshApp, (app) => app.run(onboard({ reminderTimes: ["09:30"] })), []],
    ["a session", appInUse, (app) => play(app, "dots", 12), [60, 12]],
    ["adding", appInUse, (app) => app.run(addSession(app, "2027-01-06", 900)), [60, 900]],
    ["editing", appInUse, (app) => app.run(addSession(app, "2027-01-05", 900)), [900]],
    ["deleting", appInUse, (app) => app.run(deleteSession("2027-01-05 07:00")), []],
  ])(
    "at any statement of %s keeps the state, says so, and goes with the next save",
    async (_, arrange, act, lengths) => {
      async function check(app) {
        expect(app.select(selectToast)).toMatchObject({ tone: "error", key: "saveFailed" });
        expect([app.records().profile.name, lengthsIn(app)]).toEqual(["Mila", lengths]);
        await app.run(toggleFavourite("ocean"));
        const next = await app.relaunch();
        expect([next.records(), next.toasts()]).toEqual([app.records(), []]);
      }
      const tried = await atEachStep({ arrange, act, check, fault: failure, only: STATEMENTS });
      expect(tried).toContain(SAVE);
    },
  );

  test("is tried again on leaving the app", async () => {
    const app = await appInUse();
    app.device.at(/^INSERT/, failure);
    await app.run(addSession(app, "2027-01-06", 90));
    app.device.mend();
    await app.run(enterBackground());
    expect(lengthsIn(await app.relaunch())).toEqual([60, 90]);
  });

  test("that SQLite refuses half-way stores none of it, and does not jam the saves", async () => {
    const app = await appInUse();
    const { query } = app.device.file;
    query("CREATE TRIGGER refusal BEFORE INSERT ON unlocks BEGIN SELECT RAISE(ABORT, 'full'); END");
    await app.run(addSession(app, "2027-01-06", 900));
    expect(app.toasts()).toContain("saveFailed");
    expect(query("SELECT durationSec FROM sessions")).toEqual([{ durationSec: 60 }]);
    query("DROP TRIGGER refusal");
    await app.run(toggleFavourite("ocean"));
    expect(lengthsIn(await app.relaunch())).toEqual([60, 900]);
  });

  test("does not bring back a session that was deleted before the retry", async () => {
    const app = await appInUse();
    app.device.at(/^INSERT/, failure);
    await app.run(addSession(app, "2027-01-06", 90));
    app.device.mend();
    await app.run(deleteSession("2027-01-06 07:00"));
    expect(lengthsIn(await app.relaunch())).toEqual([60]);
  });

  test("is mentioned at the start and end of a session, and not at each checkpoint", async () => {
    const app = await appInUse();
    app.device.at(/^INSERT/, failure);
    await app.run(playScene("dots"));
    await watch(app, 30);
    expect(app.toasts()).toEqual(["saveFailed"]);
    await app.run(endSession());
    expect(app.toasts()).toEqual(["saveFailed", "saveFailed"]);
  });
});

test("changes made during a slow write follow it", async () => {
  const app = await appInUse();
  const finish = app.device.delay(/^INSERT/);
  await app.run(addSession(app, "2027-01-06", 90));
  await app.run(addSession(app, "2027-01-06", 120), deleteSession("2027-01-05 07:00"));
  await finish();
  expect(lengthsIn(await app.relaunch())).toEqual([120]);
});

describe("a failing service", () => {
  test.each([
    ["reminderScheduler.schedule", saveReminder({ time: "14:00" }), "remindersFailed"],
    ["reminderScheduler.cancel", removeReminder("id-2"), "remindersFailed"],
    ["reminderScheduler.cancelAll", enterForeground(), "remindersFailed"],
    ["reminderScheduler.permissionStatus", enterForeground(), "remindersFailed"],
    ["photoPicker.pick", addPhotos(), "photosFailed"],
    ["photoPicker.shrink", addPhotos(), "photosUnreadable"],
    ["photoFiles.keep", addPhotos(), "photosUnreadable"],
    ["photoFiles.list", addPhotos(), "photosUnreadable"],
    ["sharing.share", exportCsv(), "shareFailed"],
    ["capture", shareMilestoneCard("sessions-1", failure), "shareFailed"],
    ["openSystemSettings", openSystemSettings(), "settingsFailed"],
  ])("%s gives a toast, and nothing rejects", async (step, action, toast) => {
    const app = await appInUse();
    app.device.selection = ["mum"];
    app.device.at(new RegExp(`^${step}$`), failure);
    await app.dispatch(action);
    await app.run();
    expect(app.toasts()).toEqual([toast]);
    expect(app.records().photos).toEqual([]);
  });

  test("never stops a launch", async () => {
    let launched;
    const tried = await atEachStep({
      arrange: appInUse,
      act: async ({ device }) => (launched = await device.launch()),
      fault: failure,
      only: /^[a-z]/,
      check: () => {
        expect([launched.select(selectStatus), lengthsIn(launched)]).toEqual(["ready", [60]]);
      },
    });
    expect(tried).toEqual(
      expect.arrayContaining(["photoFiles.list", "reminderScheduler.schedule"]),
    );
  });
});
