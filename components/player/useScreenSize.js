import { useMemo } from "react";
import { useWindowDimensions } from "react-native";

/** The stage's `screen`, which keeps its identity until the size changes. */
export default function useScreenSize() {
  const { width, height } = useWindowDimensions();
  return useMemo(() => ({ width, height }), [width, height]);
}
