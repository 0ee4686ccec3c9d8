// Rows cross to and from SQLite as one JSON text, so any number of them costs one native call.

const SESSION = "id startedAt endedAt durationSec sceneIds source localDate utcOffsetMin";

const table = (values, { flags = "", order } = {}) => {
  const [key] = values.split(" ");
  const columns = `${values} ${flags}`.trim().split(" ");
  return { key, columns, flags: flags.split(" "), order: order ?? key };
};

const TABLES = {
  profile: table("id name birthDate createdAt"),
  settings: table("id dailyGoalMin rotationLock lastSceneId", {
    flags: "keepScreenOn soundOn hapticsOn motionOn onboardingDone",
  }),
  goalChanges: table("localDate dailyGoalMin"),
  reminders: table("id time notificationId", { flags: "enabled", order: "time" }),
  favourites: table("sceneId addedAt", { order: "addedAt" }),
  sessions: table(SESSION, { order: "startedAt" }),
  checkpoint: table(SESSION),
  photos: table("id localUri sortOrder addedAt", { order: "sortOrder" }),
  unlocks: table("milestoneId unlockedAt", { flags: "seen", order: "unlockedAt" }),
};

function selectRows([name, { columns, flags, order }]) {
  const fields = columns.map((column) =>
    flags.includes(column)
      ? `'${column}', json(iif(${column}, 'true', 'false'))`
      : `'${column}', ${column}`,
  );
  return `(SELECT json_group_array(json_object(${fields.join(", ")}))
    FROM (SELECT * FROM ${name} ORDER BY ${order}, rowid)) AS ${name}`;
}

/** One row, with a JSON array for each table. */
export const SELECT_EVERYTHING = `SELECT ${Object.entries(TABLES).map(selectRows).join(", ")}`;

export const DELETE_EVERYTHING = Object.keys(TABLES)
  .map((name) => `DELETE FROM ${name};`)
  .join(" ");

/** Takes a JSON array of rows. */
export function putRows(name) {
  const { columns } = TABLES[name];
  const values = columns.map((column) => `value ->> '${column}'`);
  return `INSERT OR REPLACE INTO ${name} (${columns.join(", ")})
    SELECT ${values.join(", ")} FROM json_each(?)`;
}

/** Takes a JSON array of rows. */
export function deleteRows(name) {
  const { key } = TABLES[name];
  return `DELETE FROM ${name} WHERE ${key} IN (SELECT value ->> '${key}' FROM json_each(?))`;
}
