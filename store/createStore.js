import { configureStore } from "@reduxjs/toolkit";

import { createTurns } from "../rules/turns.js";
import { createSaveQueue } from "./saveQueue.js";
import app, { showToast } from "./slices/app.js";
import onboarding from "./slices/onboarding.js";
import player from "./slices/player.js";
import records from "./slices/records.js";

/** Thunks get the services as their extra argument, along with the queues that order their work. */
export function createStore(services) {
  const saves = createSaveQueue({
    database: services.database,
    getRecords: () => store.getState().records,
    onSaved: () => services.system.refreshWidgets(),
    onFailed: () => store.dispatch(showToast("error", "saveFailed")),
  });

  // All that a thunk changes before it returns is one save, which is under way before React renders.
  let depth = 0;
  const saveChanges = (api) => (next) => (action) => {
    const before = api.getState().records;
    depth++;
    try {
      return next(action);
    } finally {
      if (--depth === 0 && api.getState().records !== before) saves.save();
    }
  };

  const queues = { saves, inReminderTurn: createTurns(), inImportTurn: createTurns() };
  const store = configureStore({
    reducer: { app, onboarding, player, records },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { ...services, ...queues } },
        // Both walk the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(saveChanges),
    devTools: false,
  });
  return store;
}
