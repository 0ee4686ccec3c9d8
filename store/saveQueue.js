import { createTurns } from "../rules/turns.js";

const rowsOf = (value) => (Array.isArray(value) ? value : value === null ? [] : [value]);

/** Rows are never changed in place, so the same object means the same row. */
function changesBetween(stored, wanted) {
  return Object.keys(wanted)
    .filter((table) => stored[table] !== wanted[table])
    .map((table) => {
      const gone = new Set(rowsOf(stored[table]));
      const put = rowsOf(wanted[table]).filter((row) => !gone.delete(row));
      return { table, put, remove: [...gone] };
    });
}

const differsBeyondCheckpoint = (a, b) =>
  Object.keys(a).some((table) => table !== "checkpoint" && a[table] !== b[table]);

/**
 * Keeps the database in step with the store. Each save writes, in one transaction, whatever differs
 * from what the database is known to hold, so the next save makes good one that failed.
 */
export function createSaveQueue({ database, getRecords, onSaved, onFailed }) {
  const inTurn = createTurns();
  let stored = null;
  let refused = null;

  async function write() {
    const wanted = getRecords();
    const before = stored;
    if (before === null || before === wanted) return;
    try {
      await database.write(changesBetween(before, wanted));
    } catch {
      // A session checkpoints every few seconds, and one message about that is enough.
      if (refused === null || differsBeyondCheckpoint(refused, wanted)) onFailed();
      refused = wanted;
      return;
    }
    stored = wanted;
    refused = null;
    if (differsBeyondCheckpoint(before, wanted)) onSaved();
  }

  return {
    save: () => inTurn(write),

    /** Runs a job that makes the store and the database agree by itself. Unsaved changes are dropped. */
    replace: (job) =>
      inTurn(async () => {
        await job();
        stored = getRecords();
        refused = null;
      }),
  };
}
