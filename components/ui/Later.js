import { useDeferredValue } from "react";

/** Shows its children a moment after the rest of the screen: for what is slow, or below the fold. */
export default function Later({ unless = false, children }) {
  return useDeferredValue(true, unless) ? children : null;
}
