import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { formatRelativeDay, formatTotal } from "../../i18n/format.js";
import { selectToday } from "../../store/selectors.js";
import { row, spacing } from "../../theme/index.js";
import Text from "../ui/Text.js";
import GoalMetMark from "./GoalMetMark.js";

function DayHeading({ day }) {
  const today = useSelector(selectToday);
  return (
    <View accessible role="heading" aria-level={2} style={styles.heading}>
      <Text variant="subheading" style={styles.day}>
        {formatRelativeDay(day.localDate, today)}
      </Text>
      {day.goalMet && <GoalMetMark />}
      <Text variant="label" tone="muted">
        {formatTotal(day.totalSec)}
      </Text>
    </View>
  );
}

export default memo(DayHeading);

const styles = StyleSheet.create({
  heading: {
    ...row,
    flexWrap: "wrap",
    columnGap: spacing.sm,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  day: { flexGrow: 1, maxWidth: "100%" },
});
