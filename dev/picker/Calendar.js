import { useState } from "react";
import { View } from "react-native";

import Grid from "../../components/ui/Grid.js";
import IconButton from "../../components/ui/IconButton.js";
import Text from "../../components/ui/Text.js";
import Touchable from "../../components/ui/Touchable.js";
import { formatDay } from "../../i18n/format.js";
import { addDays } from "../../rules/days.js";
import { centred, makeStyles, radius, row } from "../../theme/index.js";

const firstOfMonth = (day) => `${day.slice(0, 8)}01`;

export default function Calendar({ value, latest, onPick }) {
  const styles = useStyles();
  const [first, setFirst] = useState(firstOfMonth(value));
  const sinceMonday = (new Date(first).getUTCDay() + 6) % 7;
  const cells = Array.from({ length: 42 }, (_, index) => addDays(first, index - sinceMonday));
  const next = firstOfMonth(addDays(first, 31));

  return (
    <>
      <View style={row}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setFirst(firstOfMonth(addDays(first, -1)))}
        />
        <Text
          variant="subheading"
          centre
          largestScale={1.3}
          aria-live="polite"
          style={styles.month}
        >
          {formatDay(first, "month")}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={next > latest}
          onPress={() => setFirst(next)}
        />
      </View>
      <Grid columns={7} gap={2}>
        {cells.slice(0, 7).map((day) => (
          <Text key={day} aria-hidden variant="tiny" tone="muted" centre largestScale={1.2}>
            {formatDay(day, "weekday")}
          </Text>
        ))}
        {cells.map((day) =>
          firstOfMonth(day) === first ? (
            <Touchable
              key={day}
              label={formatDay(day)}
              aria-pressed={day === value}
              disabled={day > latest}
              onPress={() => onPick(day)}
              style={[styles.day, day === latest && styles.today, day === value && styles.chosen]}
            >
              <Text variant="label" tone={day === value ? "onAccent" : "ink"} largestScale={1.5}>
                {Number(day.slice(8))}
              </Text>
            </Touchable>
          ) : (
            <View key={day} style={styles.day} />
          ),
        )}
      </Grid>
    </>
  );
}

const useStyles = makeStyles((palette) => ({
  month: { flex: 1 },
  day: { ...centred, height: 46, borderRadius: radius.md },
  today: { backgroundColor: palette.soft },
  chosen: { backgroundColor: palette.accent },
}));
