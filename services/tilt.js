import { getOrientationAsync, Orientation } from "expo-screen-orientation";
import { Accelerometer } from "expo-sensors";
import { Platform } from "react-native";

import { bridge } from "../modules/system-bridge/index.js";
import { createTiltFilter } from "../rules/tilt.js";
import { attempt } from "./attempt.js";

const SAMPLE_MS = 50;
const FACING_MS = 500;

/** How many quarter turns anticlockwise the phone is held, for each way up the screen can be. */
const QUARTER_TURNS = {
  [Orientation.LANDSCAPE_RIGHT]: 1,
  [Orientation.PORTRAIT_DOWN]: 2,
  [Orientation.LANDSCAPE_LEFT]: 3,
};

// Android fixes its sensors' axes to a device's natural way up, which on a tablet may be landscape.
const quarterTurns = async () =>
  bridge.quarterTurns?.() ?? QUARTER_TURNS[await getOrientationAsync()] ?? 0;

export const tilt = {
  /** Reports { x, y } until the returned function is called. The accelerometer needs no permission. */
  subscribe(listener) {
    // iOS reports gravity, and Android the push against it.
    const sign = Platform.OS === "android" ? -1 : 1;
    const filter = createTiltFilter();
    let sensor = null;
    let turns = 0;

    // Android has no event for a half turn, since the window keeps its size.
    const checkFacing = () => attempt(async () => (turns = await quarterTurns()));
    const checking = setInterval(checkFacing, FACING_MS);
    checkFacing();

    attempt(() => {
      Accelerometer.setUpdateInterval(SAMPLE_MS);
      sensor = Accelerometer.addListener(({ x, y, timestamp }) =>
        listener(filter({ x: x * sign, y: -y * sign }, timestamp, turns)),
      );
    });
    return () => {
      clearInterval(checking);
      sensor?.remove();
    };
  },
};
