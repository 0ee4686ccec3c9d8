import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_WIDTH, spacing } from "../../theme/index.js";
import { useServices } from "../ServicesContext.js";

/** The strip that a page's footer has on a phone that lies `sideways`. */
export const SIDE_WIDTH = 230;

const SIDEWAYS_HEIGHT = 500;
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
  const sideways = height < SIDEWAYS_HEIGHT && width > CONTENT_WIDTH;
  const margins = left + right + spacing.gutter * 2 + (sideways ? SIDE_WIDTH : 0);
  const contentWidth = Math.min(CONTENT_WIDTH, width - margins);
  const textRoom = contentWidth / Math.min(2, fontScale * textZoom);
  return {
    contentWidth,
    textRoom,
    sideways,
    cramped: textRoom < CRAMPED_WIDTH,
    short: height < SHORT_HEIGHT,
  };
}
