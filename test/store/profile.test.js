import {
  selectBabyName,
  selectFavouriteScenes,
  selectStartScene,
  selectStreak,
  selectTodaySummary,
} from "../../store/selectors.js";
import { settingsChanged } from "../../store/slices/records.js";
import { saveProfile, toggleFavourite } from "../../store/thunks/profile.js";
import { MORNING } from "../support/device.js";
import { onboardedApp, play } from "./parent.js";

test("onboarding stores the profile and the default settings, and asks for nothing", async () => {
  const app = await (await onboardedApp({ name: " Mila ", birthDate: "2026-11-02" })).relaunch();
  expect(app.records().profile).toEqual({
    id: "id-1",
    name: "Mila",
    birthDate: "2026-11-02",
    createdAt: MORNING,
  });
  expect(app.records().settings).toEqual({
    id: "singleton",
    dailyGoalMin: 10,
    keepScreenOn: true,
    rotationLock: "off",
    soundOn: true,
    hapticsOn: true,
    motionOn: true,
    lastSceneId: null,
    onboardingDone: true,
  });
  expect(app.select(selectTodaySummary)).toMatchObject({ totalSec: 0, goalMin: 10 });
  expect([app.select(selectStreak), app.device.notifications.asked]).toEqual([0, 0]);
});

test.each([
  "O'Neil",
  'Jo "Bean" \\n \\',
  "'); DROP TABLE sessions; --",
  '{"id":1}',
  "[1]",
  "007",
  "1e3",
  "null",
  "👩‍👧 ميلا 美",
])("the name %s stays text", async (name) => {
  const app = await (await onboardedApp({ name })).relaunch();
  expect(app.select(selectBabyName)).toBe(name);
  expect(app.device.file.query("SELECT name FROM profile")).toEqual([{ name }]);
});

test("editing the profile keeps its one row", async () => {
  const app = await onboardedApp({ birthDate: "2026-11-02" });
  await app.run(saveProfile({ name: "Noor ", birthDate: null }));
  expect(app.device.file.query("SELECT * FROM profile")).toEqual([
    { id: "id-1", name: "Noor", birthDate: null, createdAt: MORNING },
  ]);
});

test("Start opens the last scene, else the oldest favourite, else the bullseye", async () => {
  let app = await onboardedApp();
  expect(app.select(selectStartScene).id).toBe("bullseye");
  await app.run(...["winter", "lava-lamp", "dots"].map(toggleFavourite));
  await app.run(toggleFavourite("winter"));
  app = await app.relaunch();
  expect(app.select(selectStartScene).id).toBe("lava-lamp");
  await play(app, "ocean", 1);
  expect((await app.relaunch()).select(selectStartScene).id).toBe("ocean");
});

test("a stored scene that this release lacks is passed over", async () => {
  const app = await onboardedApp();
  await app.run(toggleFavourite("dinosaurs"), settingsChanged({ lastSceneId: "dinosaurs" }));
  expect(app.select(selectFavouriteScenes)).toEqual([]);
  expect(app.select(selectStartScene).id).toBe("bullseye");
});
