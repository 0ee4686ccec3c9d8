import { createDatabase } from "../../services/database/createDatabase.js";
import { launchOn } from "./native/platform.js";
import { createSqliteModule } from "./native/sqlite.js";

async function launch(options) {
  const { ExpoSQLite, files } = await createSqliteModule();
  launchOn("ios", { ExpoSQLite });
  const sqlite = require("expo-sqlite");
  return { files, database: createDatabase({ sqlite, guard: (work) => work(), ...options }) };
}

const put = (table, ...rows) => ({ table, put: rows, remove: [] });
const DOTS = { sceneId: "dots", addedAt: 1799305200000 };
const OCEAN = { sceneId: "ocean", addedAt: 1799305200001 };
const INVALID = put("profile", { id: "a", name: null, createdAt: 0 });

test.each([
  [undefined, "/app/SQLite/liftling.db"],
  ["file:///group/SQLite/", "file:///group/SQLite/liftling.db"],
])("given the folder %s, %s is opened and can be destroyed", async (directory, path) => {
  const { files, database } = await launch({ directory });
  await database.load();
  await database.load();
  expect([...files.keys()]).toEqual([path]);
  await database.destroy();
  expect(files.size).toBe(0);
});

test("the connection waits for a widget, and holds no lock while idle", async () => {
  const { files, database } = await launch();
  await database.load();
  const [file] = files.values();
  const pragma = (name) => file.database.exec(`PRAGMA ${name}`)[0].values[0][0];
  expect(["busy_timeout", "journal_mode", "user_version"].map(pragma)).toEqual([3000, "delete", 1]);
});

test("rows come back with their types", async () => {
  const { database } = await launch();
  const reminder = { id: "007", time: "09:30", enabled: false, notificationId: null };
  await database.load();
  await database.write([put("favourites", OCEAN, DOTS), put("reminders", reminder)]);
  expect(await database.load()).toMatchObject({
    favourites: [DOTS, OCEAN],
    reminders: [reminder],
    sessions: [],
  });
});

test("of writes made at once, one that fails is undone whole and spoils no other", async () => {
  const { database } = await launch();
  const results = await Promise.allSettled([
    database.load(),
    database.write([put("favourites", DOTS), INVALID]),
    database.write([put("favourites", OCEAN)]),
    database.vacuum(),
  ]);
  expect(results.map(({ reason }) => reason?.message)).toEqual([
    undefined,
    "NOT NULL constraint failed: profile.name",
    undefined,
    undefined,
  ]);
  expect((await database.load()).favourites).toEqual([OCEAN]);
});

test("every job runs inside the guard against suspension", async () => {
  const { files, database } = await launch({ guard: async () => "held back" });
  const jobs = ["load", "write", "empty", "vacuum", "destroy"];
  for (const job of jobs) expect(await database[job]([])).toBe("held back");
  expect(files.size).toBe(0);
});
