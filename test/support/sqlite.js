import initSqlJs from "sql.js";

/**
 * One database file on real SQLite, with the part of expo-sqlite's API that the app uses.
 * test/services/database.test.js runs the same calls through the library itself.
 */
export async function createDatabaseFile(contents) {
  const { Database } = await initSqlJs();
  let database = new Database(contents && Uint8Array.from(contents));
  let connections = 0;

  function query(sql, ...parameters) {
    const [{ columns, values } = { values: [] }] = database.exec(sql, parameters);
    return values.map((row) => Object.fromEntries(columns.map((name, i) => [name, row[i]])));
  }

  /** As a new process finds the file. `before(sql)` is awaited ahead of every statement. */
  function connect(before) {
    // Ends any transaction that the last process left open, as SQLite does from its journal.
    database.exec("SAVEPOINT killed; ROLLBACK");
    connections = 0;

    async function runAsync(sql, ...parameters) {
      await before(sql.trim());
      return query(sql, ...parameters);
    }

    const connection = {
      runAsync,
      getFirstAsync: async (sql) => (await runAsync(sql))[0] ?? null,
      prepareAsync: async (sql) => ({
        executeAsync: (...parameters) => runAsync(sql, ...parameters),
        async finalizeAsync() {},
      }),
      closeAsync: async () => void connections--,
      async execAsync(script) {
        for (const sql of script.split(";")) if (sql.trim()) await runAsync(sql);
      },
      async withTransactionAsync(task) {
        try {
          await runAsync("BEGIN");
          await task();
          await runAsync("COMMIT");
        } catch (error) {
          await runAsync("ROLLBACK");
          throw error;
        }
      },
    };

    return {
      async openDatabaseAsync() {
        connections++;
        return connection;
      },
      async deleteDatabaseAsync() {
        await before("deleteDatabase");
        if (connections > 0) throw new Error("Unable to delete a database that is open");
        database.close();
        database = new Database();
      },
    };
  }

  return { connect, query, bytes: () => Buffer.from(database.export()) };
}
