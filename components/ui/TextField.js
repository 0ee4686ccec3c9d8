import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { spacing, unoutlined, usePalette } from "../../theme/index.js";
import Field from "./Field.js";
import Icon from "./Icon.js";
import { useType } from "./Text.js";

export default function TextField({
  label,
  help,
  problem,
  invalid = Boolean(problem),
  icon,
  ...input
}) {
  const palette = usePalette();
  const typeStyle = useType("field", 2);
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} help={help} problem={problem} invalid={invalid} focused={focused}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} tone={focused ? "accent" : "muted"} />
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[typeStyle, styles.input, icon && styles.afterIcon, { color: palette.ink }]}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  icon: { position: "absolute", left: spacing.lg, pointerEvents: "none" },
  // The box around the input shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    ...unoutlined,
  },
  afterIcon: { paddingLeft: 50 },
});
