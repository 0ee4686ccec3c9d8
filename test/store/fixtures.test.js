import { readFileSync } from "node:fs";
import { join } from "node:path";

import { createDatabase } from "../../services/database/createDatabase.js";
import { MIGRATIONS } from "../../services/database/migrations.js";
import { selectStreak } from "../../store/selectors.js";
import { createDevice } from "../support/device.js";
import { createDatabaseFile } from "../support/sqlite.js";
import { lengthsIn } from "./parent.js";

const fixture = (version) => readFileSync(join(__dirname, `../fixtures/version-${version}.db`));

async function load(contents) {
  const file = await createDatabaseFile(contents);
  const sqlite = file.connect(() => {});
  const tables = await createDatabase({ sqlite, guard: (work) => work() }).load();
  return { tables, schema: file.query("SELECT sql FROM sqlite_master ORDER BY name") };
}

test.each(MIGRATIONS.map((_, index) => index + 1))(
  "version %d has a fixture, which ends up with the schema of a new database",
  async (version) => {
    expect((await load(fixture(version))).schema).toEqual((await load()).schema);
  },
);

test("version 1 opens whole", async () => {
  expect((await load(fixture(1))).tables).toEqual({
    profile: [
      { id: "id-1", name: "Zoë O'Neil 🐣", birthDate: "2026-11-02", createdAt: 1799305200000 },
    ],
    settings: [
      {
        id: "singleton",
        dailyGoalMin: 3,
        keepScreenOn: true,
        rotationLock: "landscape",
        soundOn: true,
        hapticsOn: false,
        motionOn: true,
        lastSceneId: "forest",
        onboardingDone: true,
      },
    ],
    goalChanges: [
      { localDate: "2027-01-07", dailyGoalMin: 10 },
      { localDate: "2027-01-08", dailyGoalMin: 3 },
    ],
    reminders: [
      { id: "id-3", time: "09:30", enabled: false, notificationId: null },
      { id: "id-2", time: "18:00", enabled: true, notificationId: "notification-id-2" },
    ],
    favourites: [
      { sceneId: "ocean", addedAt: 1799305200000 },
      { sceneId: "dots", addedAt: 1799305320000 },
    ],
    sessions: [
      {
        id: "2027-01-06 07:00",
        startedAt: 1799215200000,
        endedAt: 1799216100000,
        durationSec: 900,
        sceneIds: "",
        source: "manual",
        localDate: "2027-01-06",
        utcOffsetMin: 60,
      },
      {
        id: "id-6",
        startedAt: 1799305200000,
        endedAt: 1799305320000,
        durationSec: 120,
        sceneIds: "stripes,bubbles",
        source: "timer",
        localDate: "2027-01-07",
        utcOffsetMin: 60,
      },
    ],
    checkpoint: [
      {
        id: "id-7",
        startedAt: 1799391720000,
        endedAt: 1799391735000,
        durationSec: 15,
        sceneIds: "forest",
        source: "timer",
        localDate: "2027-01-08",
        utcOffsetMin: 345,
      },
    ],
    photos: [
      { id: "id-5", localUri: "id-5.jpg", sortOrder: 0, addedAt: 1799305200000 },
      { id: "id-4", localUri: "id-4.jpg", sortOrder: 1, addedAt: 1799305200000 },
    ],
    unlocks: [
      { milestoneId: "sessions-1", unlockedAt: 1799305320000, seen: true },
      { milestoneId: "totalMinutes-15", unlockedAt: 1799305320000, seen: false },
    ],
  });
});

test("the app carries on from version 1, saving the session that was running", async () => {
  const device = await createDevice(fixture(1));
  device.pass(2 * 86_400);
  const app = await (await device.launch()).relaunch();
  expect([lengthsIn(app), app.select(selectStreak)]).toEqual([[900, 120, 15], 3]);
});
