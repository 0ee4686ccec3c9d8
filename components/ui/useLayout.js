import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_WIDTH, spacing } from "../../theme/index.js";
import { useServices } from "../ServicesContext.js";

const SHORT_HEIGHT = 700;
const CRAMPED_WIDTH = 250;

/**
 * How much room there is. `textRoom` is the content's width measured in normal-sized text, and
 * where that is `cramped`, things that stood side by side go one above the other.
 */
export default function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { textZoom } = useServices().accessibility;
  const contentWidth = Math.min(CONTENT_WIDTH, width - left - right - spacing.gutter * 2);
  const textRoom = contentWidth / Math.min(2, fontScale * textZoom);
  return {
    contentWidth,
    textRoom,
    cramped: textRoom < CRAMPED_WIDTH,
    short: height < SHORT_HEIGHT,
  };
}
