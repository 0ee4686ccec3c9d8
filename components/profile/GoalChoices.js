import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GOAL_CHOICES } from "../../data/limits.js";
import { centred, makeStyles, radius, spacing } from "../../theme/index.js";
import Grid from "../ui/Grid.js";
import Icon from "../ui/Icon.js";
import IconDisc from "../ui/IconDisc.js";
import Text from "../ui/Text.js";
import Touchable from "../ui/Touchable.js";
import useLayout from "../ui/useLayout.js";

const DISCS = [
  { name: "leaf", tint: "mint" },
  { name: "sunny", tint: "cream" },
  { name: "balloon", tint: "rose" },
  { name: "rocket", tint: "lavender" },
];

export default function GoalChoices({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Grid role="radiogroup" aria-label={t("goal.title")} columns={useLayout().cramped ? 1 : 2}>
      {GOAL_CHOICES.map((minutes, index) => {
        const chosen = minutes === value;
        const title = t("units.minutes", { count: minutes });
        const hint = t(`goal.hints.${minutes}`);
        return (
          <Touchable
            key={minutes}
            role="radio"
            aria-checked={chosen}
            label={`${title}, ${hint}`}
            onPress={() => onChange(minutes)}
            style={[styles.choice, chosen && styles.chosen]}
          >
            <IconDisc {...DISCS[index]} size={44} />
            <View>
              <Text variant="subheading">{title}</Text>
              <Text variant="caption" tone="muted">
                {hint}
              </Text>
            </View>
            <View style={[styles.tick, chosen && styles.ticked]}>
              {chosen && <Icon name="checkmark" size={15} tone="onAccent" />}
            </View>
          </Touchable>
        );
      })}
    </Grid>
  );
}

const useStyles = makeStyles((palette) => ({
  choice: {
    flexGrow: 1,
    gap: 10,
    padding: 14,
    borderWidth: 2,
    borderColor: palette.line,
    borderRadius: radius.lg,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.wash },
  tick: {
    ...centred,
    position: "absolute",
    top: spacing.md,
    right: spacing.md,
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderColor: palette.outline,
    borderRadius: radius.full,
  },
  ticked: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
