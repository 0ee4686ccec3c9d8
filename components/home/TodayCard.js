import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { selectStreak } from "../../store/selectors.js";
import { makeStyles, row, spacing } from "../../theme/index.js";
import Card from "../ui/Card.js";
import IconDisc from "../ui/IconDisc.js";
import Text from "../ui/Text.js";
import useLayout from "../ui/useLayout.js";
import GoalProgress from "./GoalProgress.js";

function Figure({ icon, tint, value, caption, label }) {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={label} style={styles.figure}>
      <IconDisc name={icon} tint={tint} />
      <View style={styles.words}>
        <Text variant="heading">{value}</Text>
        <Text variant="tiny" tone="muted">
          {caption}
        </Text>
      </View>
    </View>
  );
}

export default function TodayCard({ day }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cramped, short } = useLayout();
  const streak = useSelector(selectStreak);
  const count = day.sessionCount;
  return (
    <Card>
      <GoalProgress day={day} ringSize={short ? 96 : 124} />
      <View style={[styles.figures, !cramped && row]}>
        <View style={!cramped && styles.words}>
          <Figure
            icon="flame"
            tint="cream"
            value={streak}
            caption={t("home.streak")}
            label={t("home.streakLabel", { count: streak })}
          />
        </View>
        {!cramped && <View style={styles.hairline} />}
        <View style={!cramped && styles.words}>
          <Figure
            icon="happy"
            tint="lavender"
            value={count}
            caption={t("home.sessions", { count })}
            label={t("home.sessionsLabel", { count })}
          />
        </View>
      </View>
    </Card>
  );
}

const useStyles = makeStyles((palette) => ({
  figures: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
  figure: { ...row, gap: 10 },
  words: { flex: 1 },
  hairline: { alignSelf: "stretch", width: 1, backgroundColor: palette.line },
}));
