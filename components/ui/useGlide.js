import { useEffect, useRef, useState } from "react";

import useReduceMotion from "./useReduceMotion.js";

/** A number that eases to `target` over `duration` milliseconds, starting out at `initial`. */
export default function useGlide(target, duration, initial = target) {
  const still = useReduceMotion();
  const [value, setValue] = useState(initial);
  const latest = useRef(initial);

  useEffect(() => {
    const from = latest.current;
    if (still || from === target) return undefined;
    let began = null;
    let frame = requestAnimationFrame(function advance(now) {
      began ??= now;
      const left = Math.max(0, 1 - (now - began) / duration);
      latest.current = target + (from - target) * left ** 3;
      setValue(latest.current);
      if (left > 0) frame = requestAnimationFrame(advance);
    });
    return () => cancelAnimationFrame(frame);
  }, [target, duration, still]);

  return still ? target : value;
}
