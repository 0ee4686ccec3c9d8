// expo-sqlite's native module on real SQLite, behaving as SQLiteModule.swift and .kt do.
import { readFileSync } from "node:fs";

import initSqlJs from "sql.js";

// In development the library offers each database to Expo's inspector, which is not running.
jest.mock("expo/devtools", () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));

class NativeStatement {
  async runAsync(_, parameters) {
    this.prepared.bind(Object.values(parameters));
    return { firstRowValues: this.prepared.step() ? this.prepared.get() : [] };
  }
  async getColumnNamesAsync() {
    return this.prepared.getColumnNames();
  }
  async finalizeAsync() {
    this.prepared.free();
  }
}

/** `files` maps each path to its { database, connections }. */
export async function createSqliteModule() {
  const wasmBinary = readFileSync(require.resolve("sql.js/dist/sql-wasm.wasm"));
  const { Database } = await initSqlJs({ wasmBinary });
  const files = new Map();

  class NativeDatabase {
    constructor(path) {
      if (!files.has(path)) files.set(path, { database: new Database(), connections: 0 });
      this.file = files.get(path);
      this.file.connections++;
    }
    async initAsync() {}
    async closeAsync() {
      this.file.connections--;
    }
    async execAsync(source) {
      this.file.database.exec(source);
    }
    async prepareAsync(statement, source) {
      statement.prepared = this.file.database.prepare(source);
    }
  }

  const ExpoSQLite = {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: "/app/SQLite",
    async ensureDatabasePathExistsAsync() {},
    async deleteDatabaseAsync(path) {
      if (files.get(path)?.connections > 0) throw new Error("The database is currently open");
      if (!files.delete(path)) throw new Error("Database not found");
    },
  };
  return { ExpoSQLite, files };
}
