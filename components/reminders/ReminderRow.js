import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatTime } from "../../i18n/format.js";
import { partOfDay } from "../../rules/days.js";
import { centred, row, spacing, TARGET } from "../../theme/index.js";
import { useServices } from "../ServicesContext.js";
import IconButton from "../ui/IconButton.js";
import IconDisc from "../ui/IconDisc.js";
import Problem from "../ui/Problem.js";
import SwitchMark from "../ui/SwitchMark.js";
import Text from "../ui/Text.js";
import Touchable from "../ui/Touchable.js";
import useLayout from "../ui/useLayout.js";

const DISCS = {
  morning: { name: "partly-sunny", tint: "sky" },
  afternoon: { name: "sunny", tint: "cream" },
  evening: { name: "moon", tint: "lavender" },
};

/** `onSave(reminder)` returns a problem's code to refuse a change. */
export default function ReminderRow({ reminder, onSave, onRemove }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { cramped } = useLayout();
  const [picking, setPicking] = useState(false);
  const [problem, setProblem] = useState(null);
  const { enabled } = reminder;
  const time = formatTime(reminder.time);
  const change = (changes) => setProblem(onSave({ ...reminder, ...changes }));

  return (
    <View style={styles.reminder}>
      <View style={styles.line}>
        <Touchable
          label={t("reminders.change", { time })}
          onPress={() => setPicking(true)}
          style={styles.time}
        >
          {!cramped && <IconDisc {...DISCS[partOfDay(reminder.time)]} />}
          <View>
            <Text variant="heading" tone={enabled ? "ink" : "muted"}>
              {time}
            </Text>
            <Text variant="caption" tone="accent">
              {t("reminders.changeShort")}
            </Text>
          </View>
        </Touchable>
        <Touchable
          role="switch"
          aria-checked={enabled}
          label={t("reminders.toggle", { time })}
          onPress={() => change({ enabled: !enabled })}
          style={styles.toggle}
        >
          <SwitchMark on={enabled} />
        </Touchable>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            tone="muted"
            label={t("reminders.remove", { time })}
            onPress={onRemove}
          />
        )}
      </View>
      {problem && <Problem code={problem} />}
      {picking && (
        <DateTimePicker
          mode="time"
          title={t("reminders.time")}
          value={reminder.time}
          onPick={(picked) => change({ time: picked })}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reminder: { gap: spacing.xs, paddingVertical: 10 },
  line: { ...row, flexWrap: "wrap", gap: spacing.xs },
  time: { ...row, flexGrow: 1, gap: spacing.md, minHeight: TARGET },
  toggle: { ...centred, minHeight: TARGET },
});
