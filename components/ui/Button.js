import { LinearGradient } from "expo-linear-gradient";
import { ActivityIndicator, StyleSheet } from "react-native";

import { centred, cover, radius, row, spacing, usePalette } from "../../theme/index.js";
import Icon from "./Icon.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";
import useSingleAction from "./useSingleAction.js";

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** A screen's main action. It shows as busy until a promise from `onPress` settles. */
export default function Button({ title, icon, danger, disabled, onPress }) {
  const palette = usePalette();
  const [press, busy] = useSingleAction(onPress);
  const backgroundColor = danger ? palette.danger : palette.accent;
  return (
    <Touchable
      label={title}
      aria-busy={busy}
      disabled={disabled}
      onPress={press}
      style={[styles.button, { backgroundColor, boxShadow: palette.floatingShadow }]}
    >
      {!danger && (
        <LinearGradient
          colors={[palette.accentLight, palette.accent]}
          start={TOP_LEFT}
          end={BOTTOM_RIGHT}
          style={styles.sheen}
        />
      )}
      {busy && <ActivityIndicator aria-hidden color={palette.onAccent} />}
      {icon && !busy && <Icon name={icon} size={20} tone="onAccent" />}
      <Text variant="field" tone="onAccent" centre style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...row,
    ...centred,
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
  sheen: { ...cover, borderRadius: radius.lg },
  title: { flexShrink: 1 },
});
