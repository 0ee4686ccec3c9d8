import { StyleSheet, View } from "react-native";

import { centred, spacing } from "../../theme/index.js";
import MascotPortrait from "../art/MascotPortrait.js";
import Text from "./Text.js";
import useLayout from "./useLayout.js";

/** The mascot, one sentence, and as children the action that fills the space. */
export default function EmptyState({ mood = "curious", message, children }) {
  return (
    <View style={styles.empty}>
      <MascotPortrait mood={mood} width={useLayout().short ? 140 : 230} />
      <Text variant="field" centre style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { ...centred, flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.xxl },
  message: { width: 250 },
});
