import { StyleSheet, View } from "react-native";

import { centred, spacing } from "../../theme/index.js";
import MascotPortrait from "../art/MascotPortrait.js";
import Text from "./Text.js";
import useLayout from "./useLayout.js";

/** The mascot, one sentence, and as children the action that fills the space. */
export default function EmptyState({ mood = "curious", message, children }) {
  const { short, sideways } = useLayout();
  return (
    <View style={[styles.empty, sideways && styles.beside]}>
      <MascotPortrait mood={mood} width={short ? 140 : 230} />
      <View style={styles.words}>
        <Text variant="field" centre style={styles.message}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { ...centred, flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.xxl },
  beside: { flexDirection: "row", paddingVertical: 0 },
  words: { flexShrink: 1, alignItems: "center", gap: spacing.lg, maxWidth: "100%" },
  message: { maxWidth: 250 },
});
