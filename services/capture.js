import { Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

/** A square view that is laid out `pixels` wide, as a base64 PNG of that size. */
export const capturePng = (view, pixels) =>
  captureRef(view, {
    format: "png",
    result: "base64",
    // iOS reads a size as points, and by default cannot draw a view that is covered.
    ...(Platform.OS === "ios" ? { useRenderInContext: true } : { width: pixels, height: pixels }),
  });
