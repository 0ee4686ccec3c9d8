import { randomUUID } from "expo-crypto";
import * as sqlite from "expo-sqlite";

import { watchSystemSetting } from "./accessibility.js";
import { camera } from "./camera.js";
import { capturePng } from "./capture.js";
import { createClock } from "./clock.js";
import { createDatabase } from "./database/createDatabase.js";
import { haptics } from "./haptics.js";
import { keepAwake } from "./keepAwake.js";
import { sound } from "./sound.js";

/** The services whose libraries work wherever the app runs. */
export const createCommonServices = (system) => ({
  system,
  sound,
  camera,
  haptics,
  keepAwake,
  capturePng,
  newId: randomUUID,
  clock: createClock(system.offsetAt),
  database: createDatabase({ sqlite, directory: system.databaseDirectory, guard: system.guard }),
  reduceMotion: watchSystemSetting("isReduceMotionEnabled", "reduceMotionChanged"),
});
