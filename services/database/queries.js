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

function changeRows([name, { key, columns }]) {
  const rows = (list) => `json_each(NEW.changes, '$.${name}.${list}')`;
  const values = columns.map((column) => `value ->> '${column}'`);
  return `DELETE FROM ${name} WHERE ${key} IN (SELECT value ->> '${key}' FROM ${rows("remove")});
    INSERT OR REPLACE INTO ${name} (${columns.join(", ")})
    SELECT ${values.join(", ")} FROM ${rows("put")};`;
}

const trigger = (event, statementsFor) =>
  `CREATE TEMP TRIGGER IF NOT EXISTS on${event} INSTEAD OF ${event} ON everything
    BEGIN ${Object.entries(TABLES).map(statementsFor).join(" ")} END`;

// These make a change to any number of tables one statement. It is stored whole or not at all, and
// never holds the file locked while it waits for JavaScript. None of them is kept in the file.
export const TRIGGERS = [
  "CREATE TEMP VIEW IF NOT EXISTS everything AS SELECT NULL AS changes",
  trigger("INSERT", changeRows),
  trigger("DELETE", ([name]) => `DELETE FROM ${name};`),
];

/** Takes a JSON object with { remove, put } for each table that changes. */
export const SAVE = "INSERT INTO everything VALUES (?)";
export const DELETE_EVERYTHING = "DELETE FROM everything";
