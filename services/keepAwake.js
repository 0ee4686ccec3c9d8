import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { createTurns } from "../rules/turns.js";
import { attempt } from "./attempt.js";

const TAG = "player";
const inTurn = createTurns();

export const keepAwake = {
  /** Keeps the screen on until the returned function is called. */
  hold() {
    attempt(() => inTurn(() => activateKeepAwakeAsync(TAG)));
    return () => void attempt(() => inTurn(() => deactivateKeepAwake(TAG)));
  },
};
