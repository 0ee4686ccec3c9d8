import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/index.js";
import Text from "./Text.js";

export default function Section({ title, lead, children }) {
  return (
    <View style={styles.section}>
      <View>
        <Text variant="subheading" level={2}>
          {title}
        </Text>
        {lead && (
          <Text variant="caption" tone="muted">
            {lead}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md, marginTop: spacing.xs } });
