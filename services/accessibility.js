import { AccessibilityInfo } from "react-native";

import { attempt } from "./attempt.js";

export const accessibility = {
  /** How much the app itself must enlarge text. A phone does that for it. */
  textZoom: 1,
  announce(message) {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  },
};

/** Follows one of AccessibilityInfo's settings, given its query and its event. */
export function watchSystemSetting(query, event) {
  const listeners = new Set();
  let on = false;

  function update(value) {
    on = value;
    listeners.forEach((listener) => listener());
  }

  attempt(async () => update(await AccessibilityInfo[query]()));
  AccessibilityInfo.addEventListener(event, update);

  return {
    isOn: () => on,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
