import { useFocusEffect } from "@react-navigation/native";
import { startTransition, useCallback, useState } from "react";

/** Becomes true a moment after the screen is first shown, however long before that it was mounted. */
export function useLater() {
  const [due, setDue] = useState(false);
  useFocusEffect(useCallback(() => startTransition(() => setDue(true)), []));
  return due;
}

/** Shows its children a moment after the rest of the screen: for what is slow, or below the fold. */
export default function Later({ unless = false, children }) {
  return useLater() || unless ? children : null;
}
