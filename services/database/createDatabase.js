import { createTurns } from "../../rules/turns.js";
import { MIGRATIONS } from "./migrations.js";
import { DELETE_EVERYTHING, SAVE, SELECT_EVERYTHING, TRIGGERS } from "./queries.js";

export const DATABASE_NAME = "liftling.db";

// Widgets read this file too. With a rollback journal an idle connection holds no lock, and iOS
// ends an app that is suspended while holding one in a shared folder.
const PRAGMAS = `PRAGMA busy_timeout = 3000; PRAGMA journal_mode = DELETE;
  PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY;`;

async function migrate(connection) {
  const { user_version: version } = await connection.getFirstAsync("PRAGMA user_version");
  if (version > MIGRATIONS.length) throw new Error("The database is from a newer release");
  for (let step = version; step < MIGRATIONS.length; step++) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[step]} PRAGMA user_version = ${step + 1};`),
    );
  }
}

/**
 * The app's one connection, used by one job at a time. `sqlite` is expo-sqlite, and `guard` runs a
 * job while keeping the app from being suspended.
 */
export function createDatabase({ sqlite, directory, guard }) {
  const inTurn = createTurns();
  let connection = null;
  let saving = null;

  const job = (work) => (argument) => inTurn(() => guard(() => work(argument)));

  async function close() {
    const closing = connection;
    // Finalising frees a statement, and then reports its last failure once more.
    await saving?.finalizeAsync().catch(() => {});
    connection = saving = null;
    await closing?.closeAsync();
  }

  return {
    /** Opens and upgrades the database, and returns each table's rows. */
    load: job(async () => {
      await close();
      connection = await sqlite.openDatabaseAsync(DATABASE_NAME, {}, directory);
      await connection.execAsync(PRAGMAS);
      await migrate(connection);
      for (const statement of TRIGGERS) await connection.runAsync(statement);
      saving = await connection.prepareAsync(SAVE);
      const tables = Object.entries(await connection.getFirstAsync(SELECT_EVERYTHING));
      return Object.fromEntries(tables.map(([name, rows]) => [name, JSON.parse(rows)]));
    }),

    /** Applies every change ({ table, remove, put }, one to a table) or none. */
    write: job((changes) =>
      saving.executeAsync(
        JSON.stringify(Object.fromEntries(changes.map((change) => [change.table, change]))),
      ),
    ),

    empty: job(() => connection.execAsync(DELETE_EVERYTHING)),

    vacuum: job(() => connection.execAsync("VACUUM")),

    /** Removes the file itself, for one that cannot be opened. */
    destroy: job(async () => {
      await close();
      await sqlite.deleteDatabaseAsync(DATABASE_NAME, directory);
    }),
  };
}
