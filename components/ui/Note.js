import { StyleSheet, View } from "react-native";

import { radius, spacing, usePalette } from "../../theme/index.js";
import Icon from "./Icon.js";
import Text from "./Text.js";

/** A tinted aside, or with `warning` a banner. `action` goes beneath the words. */
export default function Note({ icon = "information-circle-outline", warning, action, children }) {
  const palette = usePalette();
  const [backgroundColor, colour] = warning ? palette.tints.cream : [palette.soft, palette.accent];
  return (
    <View role={warning ? "alert" : "note"} style={[styles.note, { backgroundColor }]}>
      <View style={styles.line}>
        <Icon name={warning ? "warning-outline" : icon} size={20} colour={colour} />
        <Text variant="caption" style={styles.words}>
          {children}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.lg },
  line: { flexDirection: "row", gap: spacing.md },
  words: { flex: 1, alignSelf: "center" },
});
