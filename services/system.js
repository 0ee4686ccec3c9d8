import { Directory, Paths } from "expo-file-system";
import { AccessibilityInfo } from "react-native";

import { bridge } from "../modules/system-bridge/index.js";
import { attempt } from "./attempt.js";

// On iOS the database lives in the app's one App Group, where the widget can read it.
const [appGroup] = Object.values(Paths.appleSharedContainers);
const databaseDirectory = appGroup && new Directory(appGroup, "SQLite").uri;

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
    const task = await attempt(() => bridge.beginBackgroundTask?.());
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
  async prepare(scenes) {
    const exclude = (...path) =>
      attempt(() => bridge.excludeFromBackup?.(new Directory(...path).uri));
    await Promise.all([
      attempt(() => bridge.indexScenes?.(searchEntries(scenes))),
      exclude(appGroup ?? Paths.document, "SQLite"),
      exclude(Paths.document, "photos"),
    ]);
  },

  speak: (text) =>
    attempt(() =>
      bridge.speak ? bridge.speak(text) : AccessibilityInfo.announceForAccessibility(text),
    ),
};
