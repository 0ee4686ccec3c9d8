import { Directory, Paths } from "expo-file-system";
import { AccessibilityInfo } from "react-native";

import { bridge } from "../modules/system-bridge/index.js";

// On iOS the database lives in the app's one App Group, where the widget can read it.
const [appGroup] = Object.values(Paths.appleSharedContainers);
const databaseDirectory = appGroup && new Directory(appGroup, "SQLite").uri;

/** For extras that the app works without, and that the next launch or save tries again. */
const attempt = async (...jobs) => {
  await Promise.allSettled(jobs.map(async (job) => job()));
};

async function beginBackgroundTask() {
  try {
    return await bridge.beginBackgroundTask?.();
  } catch {
    return undefined;
  }
}

/**
 * Android keeps only the first dozen or so entries, so the interactive scenes lead and the other
 * categories take turns.
 */
function searchEntries(scenes) {
  const rank = (scene) =>
    scene.interactive
      ? -1
      : scenes.filter(({ category }) => category === scene.category).indexOf(scene);
  return [...scenes]
    .sort((a, b) => rank(a) - rank(b))
    .map(({ id, title, searchKeywords }) => ({
      url: `liftling://scene/${id}`,
      title,
      keywords: searchKeywords,
    }));
}

export const system = {
  /** The directory argument for expo-sqlite; undefined means its default. */
  databaseDirectory,

  /** Runs `work` while keeping iOS from suspending the app, and settles as it does. */
  async guard(work) {
    const task = await beginBackgroundTask();
    try {
      return await work();
    } finally {
      if (task !== undefined) attempt(() => bridge.endBackgroundTask(task));
    }
  },

  /** Minutes east of UTC. Hermes keeps the zone it started in, so the system is asked first. */
  offsetAt: (instant) => bridge.offsetAt?.(instant) ?? 0 - new Date(instant).getTimezoneOffset(),

  refreshWidgets: () => attempt(() => bridge.refreshWidgets?.()),

  /** Puts the scenes in system search, and keeps the database and photos out of iCloud backups. */
  prepare: (scenes) =>
    attempt(
      () => bridge.indexScenes?.(searchEntries(scenes)),
      () => bridge.excludeFromBackup?.(new Directory(appGroup ?? Paths.document, "SQLite").uri),
      () => bridge.excludeFromBackup?.(new Directory(Paths.document, "photos").uri),
    ),

  speak: (text) =>
    attempt(() =>
      bridge.speak ? bridge.speak(text) : AccessibilityInfo.announceForAccessibility(text),
    ),
};
