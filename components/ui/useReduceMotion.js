import { useSyncExternalStore } from "react";

import { useServices } from "../ServicesContext.js";

/** The system's reduce-motion setting, as it changes. */
export default function useReduceMotion() {
  const { reduceMotion } = useServices();
  return useSyncExternalStore(reduceMotion.subscribe, reduceMotion.isOn);
}
