import { lockAsync, OrientationLock, unlockAsync } from "expo-screen-orientation";

import { attempt } from "./attempt.js";

export const orientation = {
  /** Holds the screen in "portrait" or "landscape" until the returned function is called. */
  lock(way) {
    // A lock that allows upside-down throws on iPhones with a notch.
    const lock = way === "portrait" ? OrientationLock.PORTRAIT_UP : OrientationLock.LANDSCAPE;
    attempt(() => lockAsync(lock));
    return () => void attempt(() => unlockAsync());
  },
};
