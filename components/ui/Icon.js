import { memo } from "react";
import { StyleSheet } from "react-native";
import { parse, Svg } from "react-native-svg";

import { usePalette } from "../../theme/index.js";
import { ICONS } from "./icons.js";

const shapes = {};

function Icon({ name, size = 22, tone = "muted", colour }) {
  const palette = usePalette();
  shapes[name] ??= parse(`<svg>${ICONS[name].default.body}</svg>`).children;
  return (
    <Svg
      aria-hidden
      viewBox="0 0 512 512"
      width={size}
      height={size}
      color={colour ?? palette[tone]}
      style={styles.icon}
    >
      {shapes[name]}
    </Svg>
  );
}

export default memo(Icon);

const styles = StyleSheet.create({
  icon: { position: "relative", flexShrink: 0, pointerEvents: "none" },
});
