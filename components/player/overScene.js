import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { cover, OVER_SCENE, radius, spacing } from "../../theme/index.js";

/** The player's layers from back to front, and the look of what floats over a scene. */
export const overScene = StyleSheet.create({
  behind: { ...cover, zIndex: 0, pointerEvents: "none" },
  stage: { ...cover, zIndex: 1 },
  above: { ...cover, zIndex: 2, pointerEvents: "box-none" },
  controls: { ...cover, zIndex: 3, pointerEvents: "box-none" },
  pill: {
    borderWidth: 1,
    borderColor: OVER_SCENE.edge,
    borderRadius: radius.full,
    backgroundColor: OVER_SCENE.backing,
  },
  text: { color: OVER_SCENE.ink },
});

/** Padding that keeps a layer's content clear of notches and the home bar. */
export function useSafePadding() {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const clear = (inset) => Math.max(inset, spacing.gutter);
  return {
    paddingTop: clear(top),
    paddingRight: clear(right),
    paddingBottom: clear(bottom),
    paddingLeft: clear(left),
  };
}
