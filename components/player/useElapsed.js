import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import { activeMs, isPaused } from "../../rules/sessionTimer.js";
import { selectTimer } from "../../store/selectors.js";
import { useServices } from "../ServicesContext.js";

/** The running session's length in seconds, renewed as each second turns. */
export default function useElapsed() {
  const { clock } = useServices();
  const timer = useSelector(selectTimer);
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    if (!timer) return undefined;
    let timeout = null;
    (function read() {
      const ms = activeMs(timer, clock.read());
      setSeconds(Math.floor(ms / 1000));
      if (!isPaused(timer)) timeout = setTimeout(read, 1000 - (ms % 1000));
    })();
    return () => clearTimeout(timeout);
  }, [clock, timer]);

  return seconds;
}
