import { StyleSheet, View } from "react-native";

import { row, spacing } from "../../theme/index.js";
import Icon from "./Icon.js";
import Text from "./Text.js";
import useLayout from "./useLayout.js";

/** A picture beside an eyebrow, a title and a caption: the inside of most cards. */
export default function Feature({ picture, eyebrow, title, caption, large, leadsOn }) {
  const { cramped } = useLayout();
  return (
    <View style={cramped ? styles.stacked : styles.beside}>
      {picture}
      <View style={[styles.words, !cramped && styles.fill]}>
        {eyebrow && (
          <Text variant="eyebrow" tone="accent">
            {eyebrow}
          </Text>
        )}
        <Text variant={large ? "heading" : "subheading"}>{title}</Text>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </View>
      {leadsOn && !cramped && <Icon name="chevron-forward" size={18} />}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { ...row, gap: spacing.lg },
  stacked: { gap: spacing.md },
  words: { gap: 2 },
  fill: { flex: 1 },
});
