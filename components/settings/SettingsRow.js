import { StyleSheet, View } from "react-native";

import { row, spacing } from "../../theme/index.js";
import Icon from "../ui/Icon.js";
import IconDisc from "../ui/IconDisc.js";
import SwitchMark from "../ui/SwitchMark.js";
import Text from "../ui/Text.js";
import Touchable from "../ui/Touchable.js";
import useLayout from "../ui/useLayout.js";

/** A row that leads on, showing its `value`, or with `on` a row that is a switch. */
export default function SettingsRow({ icon, tint, label, value, on, danger, onPress }) {
  const { cramped } = useLayout();
  const isSwitch = on !== undefined;
  return (
    <Touchable
      role={isSwitch ? "switch" : "button"}
      aria-checked={on}
      label={value ? `${label}, ${value}` : label}
      onPress={onPress}
      style={styles.row}
    >
      {!cramped && <IconDisc name={icon} tint={tint} size={36} />}
      <View style={styles.words}>
        <Text variant="label" tone={danger ? "danger" : "ink"} style={styles.label}>
          {label}
        </Text>
        {value && <Text tone="muted">{value}</Text>}
      </View>
      {isSwitch ? <SwitchMark on={on} /> : <Icon name="chevron-forward" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...row, gap: spacing.md, minHeight: 58, paddingVertical: spacing.sm },
  words: {
    ...row,
    flex: 1,
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  label: { maxWidth: "100%" },
});
