import { useEffect } from "react";
import { AppState } from "react-native";
import { useDispatch } from "react-redux";

import { msUntilNextMinute } from "../rules/days.js";
import { enterBackground, enterForeground, refreshToday } from "../store/thunks/lifecycle.js";
import { useServices } from "./ServicesContext.js";

/** Tells the store when the app leaves and returns, and as the day turns. */
export default function useAppLifecycle() {
  const dispatch = useDispatch();
  const { clock } = useServices();

  useEffect(() => {
    // iOS says "inactive" when a panel merely covers the app, which pauses nothing.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") dispatch(enterBackground());
      if (state === "active") dispatch(enterForeground());
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    let timeout = null;
    (function eachMinute() {
      dispatch(refreshToday());
      timeout = setTimeout(eachMinute, msUntilNextMinute(clock.now()));
    })();
    return () => clearTimeout(timeout);
  }, [clock, dispatch]);
}
