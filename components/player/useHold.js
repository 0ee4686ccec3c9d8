import { useContext, useEffect, useEffectEvent, useId, useRef, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HOLD_MS } from "../../rules/hold.js";
import { HoldContext } from "./usePlayerTouches.js";

const HINT_MS = 2000;
const HOLD_KEYS = ["Enter", " "];

/**
 * Calls `onHold` when one finger, or Enter or Space, has stayed on a view for long enough. Spread
 * `viewProps` on that view. `phase` is "idle", "holding", or "hinting" after letting go too soon.
 */
export default function useHold(onHold) {
  const name = useId();
  const { surface, screen, register } = useContext(HoldContext);
  const insets = useSafeAreaInsets();
  const view = useRef(null);
  const timeout = useRef(null);
  const holding = useRef(false);
  const [layout, setLayout] = useState(null);
  const [phase, setPhase] = useState("idle");

  function setHeld(held) {
    if (!held && !holding.current) return;
    holding.current = held;
    clearTimeout(timeout.current);
    setPhase(held ? "holding" : "hinting");
    timeout.current = setTimeout(
      () => {
        holding.current = false;
        setPhase("idle");
        if (held) onHold();
      },
      held ? HOLD_MS : HINT_MS,
    );
  }

  const onHeld = useEffectEvent(setHeld);

  useEffect(() => {
    let unregister = null;
    let current = true;
    view.current.measureLayout(surface.current, (x, y, width, height) => {
      if (current) unregister = register(name, { x, y, width, height }, (held) => onHeld(held));
    });
    return () => {
      current = false;
      unregister?.();
      // The button is moving from under the finger, and would not hear it lift.
      clearTimeout(timeout.current);
      setPhase("idle");
    };
  }, [name, surface, register, screen, insets, layout]);

  const letGo = () => setHeld(false);

  const viewProps = {
    ref: view,
    tabIndex: 0,
    onLayout: ({ nativeEvent }) => setLayout(nativeEvent.layout),
    onKeyDown: ({ nativeEvent: { key, repeat } }) =>
      HOLD_KEYS.includes(key) && !repeat && setHeld(true),
    onKeyUp: ({ nativeEvent: { key } }) => HOLD_KEYS.includes(key) && letGo(),
    onBlur: letGo,
  };
  return { phase, viewProps };
}
