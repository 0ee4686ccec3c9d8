import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "../../components/ui/Button.js";
import Sheet from "../../components/ui/Sheet.js";
import TextButton from "../../components/ui/TextButton.js";
import { timeAt } from "../../rules/days.js";
import { centred, radius, row, spacing, type, usePalette } from "../../theme/index.js";

const NUDGES = { "−1 hour": -60, "−5 min": -5, "+5 min": 5, "+1 hour": 60 };

/** The browser's own time input, for typing, with buttons for a mouse. */
export default function TimeSheet({ title, value, onPick, onClose }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [time, setTime] = useState(value);
  const nudge = (minutes) => setTime(timeAt(Date.parse(`2000-01-02T${time || value}Z`), minutes));
  const look = {
    alignSelf: "center",
    padding: spacing.lg,
    border: `2px solid ${palette.line}`,
    borderRadius: radius.lg,
    background: palette.wash,
    color: palette.ink,
    colorScheme: palette.dark ? "dark" : "light",
    font: `36px ${type.title.fontFamily}`,
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button title={t("common.done")} disabled={!time} onPress={() => onPick(time)} />}
    >
      <input
        type="time"
        aria-label="Time"
        required
        value={time}
        onChange={(event) => setTime(event.target.value)}
        style={look}
      />
      <View style={styles.nudges}>
        {Object.entries(NUDGES).map(([label, minutes]) => (
          <TextButton key={label} title={label} onPress={() => nudge(minutes)} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ nudges: { ...row, ...centred, flexWrap: "wrap" } });
