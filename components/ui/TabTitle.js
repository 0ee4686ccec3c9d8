import { StyleSheet, View } from "react-native";

import { row, spacing } from "../../theme/index.js";
import Text from "./Text.js";

export default function TabTitle({ title, lead, action }) {
  return (
    <View>
      <View style={styles.line}>
        <Text variant="display" level={1}>
          {title}
        </Text>
        {action}
      </View>
      {lead && <Text tone="muted">{lead}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    ...row,
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.sm,
    minHeight: 48,
  },
});
