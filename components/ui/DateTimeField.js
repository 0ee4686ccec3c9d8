import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { formatDay, formatTime } from "../../i18n/format.js";
import { radius, row, spacing } from "../../theme/index.js";
import { useServices } from "../ServicesContext.js";
import Field from "./Field.js";
import Icon from "./Icon.js";
import IconButton from "./IconButton.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

const MODES = {
  date: { icon: "calendar-outline", format: formatDay },
  time: { icon: "time-outline", format: formatTime },
};

/** A day ("YYYY-MM-DD", no later than `latest`) or a time ("HH:mm"), chosen in the device's picker. */
export default function DateTimeField({
  mode,
  label,
  value,
  latest,
  placeholder,
  optional,
  problem,
  onChange,
}) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [picking, setPicking] = useState(false);
  const shown = value ? MODES[mode].format(value) : placeholder;

  function open() {
    Keyboard.dismiss();
    setPicking(true);
  }

  return (
    <Field label={label} optional={optional} problem={problem} focused={picking}>
      <Touchable label={`${label}, ${shown}`} onPress={open} style={styles.button}>
        <Icon name={MODES[mode].icon} />
        <Text variant="field" tone={value ? "ink" : "muted"} style={styles.value}>
          {shown}
        </Text>
        {!(optional && value) && <Icon name="chevron-forward" size={18} />}
      </Touchable>
      {optional && value && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t("common.clear", { label })}
          onPress={() => onChange(null)}
        />
      )}
      {picking && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value ?? latest}
          latest={latest}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    ...row,
    flex: 1,
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.lg,
  },
  value: { flex: 1 },
});
