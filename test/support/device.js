import { createClock } from "../../services/clock.js";
import { createDatabase } from "../../services/database/createDatabase.js";
import { createStore } from "../../store/createStore.js";
import { selectToast } from "../../store/selectors.js";
import { openApp } from "../../store/thunks/lifecycle.js";
import { createReminderScheduler } from "./reminderScheduler.js";
import { createDatabaseFile } from "./sqlite.js";
import { offsetsOf } from "./zones.js";

/** 08:00 in Berlin, where every device starts. */
export const MORNING = Date.parse("2027-01-07T07:00:00Z");

// No stand-in uses a timer, so one turn of the event loop finishes all that can finish.
const settle = () => new Promise(setImmediate);

const fileServices = (device) => ({
  photoPicker: {
    async pick(limit) {
      device.pickerLimits.push(limit);
      device.selection.forEach((uri) => device.picked.add(uri));
      return device.selection.map((uri) => ({ uri }));
    },
    async shrink({ uri }) {
      if (!device.picked.has(uri) || uri.endsWith(".txt")) throw new Error("Not a picture");
      return uri;
    },
  },
  photoFiles: {
    list: async () => Object.fromEntries(device.photos),
    keep: async (name, uri) => void device.photos.set(name, uri),
    remove: async (name) => void device.photos.delete(name),
    clearPicked: async () => device.picked.clear(),
  },
  sharing: {
    share: async (file) => void device.exports.push(file),
    clear: async () => void device.exports.splice(0),
  },
});

/**
 * What outlasts a run of the app: the database file, photo files, notifications and the clocks.
 * Every SQL statement and every call to a service is a step, listed in `steps`, at which a test can
 * interfere through `at`.
 */
export async function createDevice(databaseContents) {
  const file = await createDatabaseFile(databaseContents);
  const { scheduler, notifications } = createReminderScheduler();
  let ids = 0;
  let interfere = null;

  async function step(name) {
    device.steps.push(name);
    await interfere?.(name);
  }

  const stepped = (service, methods) =>
    Object.fromEntries(
      Object.entries(methods).map(([name, method]) => [
        name,
        (...values) => step(`${service}.${name}`).then(() => method(...values)),
      ]),
    );

  function createServices() {
    const { photoPicker, photoFiles, sharing } = fileServices(device);
    return {
      database: createDatabase({ sqlite: file.connect(step), guard: (work) => work() }),
      reminderScheduler: stepped("reminderScheduler", scheduler),
      photoPicker: stepped("photoPicker", photoPicker),
      photoFiles: stepped("photoFiles", photoFiles),
      sharing: stepped("sharing", sharing),
      openSystemSettings: () => step("openSystemSettings"),
      system: { refreshWidgets: () => void device.widgetRefreshes++, prepare() {} },
      sound: { chime: () => void device.chimes++ },
      clock: device.clock,
      newId: () => `id-${++ids}`,
    };
  }

  const device = {
    file,
    notifications,
    zone: "Europe/Berlin",
    wall: MORNING,
    steady: 0,
    clock: createClock(
      (instant) => offsetsOf(device.zone)(instant),
      () => device.wall,
      () => device.steady,
    ),
    /** What the parent chooses in the picker, the picker's copies, and the app's own by name. */
    selection: [],
    picked: new Set(),
    photos: new Map(),
    pickerLimits: [],
    exports: [],
    chimes: 0,
    widgetRefreshes: 0,
    steps: [],

    pass(seconds) {
      device.wall += seconds * 1000;
      device.steady += seconds * 1000;
    },

    /** Awaits `fault` at each step that matches a pattern, or at the one so many steps from now. */
    at(where, fault) {
      let count = 0;
      interfere = (name) => (where.test?.(name) ?? count++ === where) && fault(device);
    },

    mend: () => void (interfere = null),

    /** Holds up matching steps until the returned function is called. */
    delay(where) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      device.at(where, () => released);
      return () => {
        release();
        return settle();
      };
    },

    /** Starts the real store afresh. An earlier run is simply abandoned, as by a kill. */
    async launch() {
      const store = createStore(createServices());
      const shown = new Set();
      store.subscribe(() => shown.add(selectToast(store.getState())));
      const app = {
        device,
        store,
        dispatch: store.dispatch,
        select: (selector, argument) => selector(store.getState(), argument),
        records: () => store.getState().records,
        toasts: () => [...shown].flatMap((toast) => toast?.key ?? []),
        /** Dispatches the actions in one tick, and waits for what follows from them. */
        run(...actions) {
          actions.forEach((action) => store.dispatch(action));
          return settle();
        },
        relaunch() {
          device.mend();
          return device.launch();
        },
      };
      await app.run(openApp());
      return app;
    },
  };
  return device;
}

export const failure = () => Promise.reject(new Error("The disk is full"));

/** Neither this step nor any later one of this run takes place. */
export function kill(device) {
  device.at(/./, kill);
  return new Promise(() => {});
}
