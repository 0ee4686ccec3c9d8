import { Text as NativeText, StyleSheet } from "react-native";

import { type, usePalette } from "../../theme/index.js";
import { useServices } from "../ServicesContext.js";

// Headings are large already, and at twice the size a single word would not fit a small phone.
const LARGEST_SCALE = { hero: 1.3, display: 1.3, title: 1.5 };

/** A type style, enlarged where the reader wants larger text and the system does not see to it. */
export function useType(variant, largestScale) {
  const zoom = Math.min(useServices().accessibility.textZoom, largestScale);
  const { fontSize, lineHeight } = type[variant];
  return [
    styles[variant],
    zoom !== 1 && { fontSize: fontSize * zoom, lineHeight: lineHeight * zoom },
  ];
}

/** `tone` names a colour of the palette. `level` makes the text a heading. */
export default function Text({
  variant = "body",
  tone = "ink",
  largestScale = LARGEST_SCALE[variant] ?? 2,
  centre,
  level,
  style,
  ...props
}) {
  const palette = usePalette();
  const typeStyle = useType(variant, largestScale);
  return (
    <NativeText
      {...(level && { role: "heading", "aria-level": level })}
      maxFontSizeMultiplier={largestScale}
      style={[typeStyle, { color: palette[tone] }, centre && styles.centre, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...type, centre: { textAlign: "center", maxWidth: "100%" } });
