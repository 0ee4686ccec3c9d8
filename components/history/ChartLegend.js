import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { row, spacing, usePalette } from "../../theme/index.js";
import Text from "../ui/Text.js";
import { chartColours } from "./chartColours.js";

const STROKES = { met: 1, average: 1, goal: 3 };

export default function ChartLegend() {
  const { t } = useTranslation();
  const colours = chartColours(usePalette());
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(STROKES).map(([name, strokes]) => (
        <View key={name} style={styles.entry}>
          {Array.from({ length: strokes }, (_, index) => (
            <View key={index} style={[styles[name], { backgroundColor: colours[name] }]} />
          ))}
          <Text variant="tiny" tone="muted" style={styles.name}>
            {t(`history.legend.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    ...row,
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  entry: { ...row, gap: 2, maxWidth: "100%" },
  name: { flexShrink: 1, marginLeft: spacing.xs },
  met: { width: 10, height: 10, borderRadius: 3 },
  average: { width: 16, height: 3, borderRadius: 2 },
  goal: { width: 4, height: 1.5 },
});
