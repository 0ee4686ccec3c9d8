import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/index.js";
import { PEEKING_BOX, sealPeeking } from "../art/decorations.js";
import Drawing from "../art/Drawing.js";
import Text from "../ui/Text.js";
import useLayout from "../ui/useLayout.js";
import { stageOf } from "./GoalProgress.js";

/** "Today", beside the pup, whose tummy is tucked behind the card that follows. */
export default function TodayHero({ day }) {
  const { t } = useTranslation();
  const { contentWidth, short, cramped } = useLayout();
  const art = useMemo(() => sealPeeking(day.goalMet ? "delighted" : "curious"), [day.goalMet]);
  const width = Math.min(contentWidth * (cramped ? 0.38 : 0.55), short ? 140 : 230);
  return (
    <View style={styles.hero}>
      <View style={styles.words}>
        <Text variant="hero" level={1}>
          {t("days.today")}
        </Text>
        <Text variant="caption" tone="muted">
          {t(`home.mood.${stageOf(day)}`)}
        </Text>
      </View>
      <Drawing art={art} box={PEEKING_BOX} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: "row",
    alignItems: "flex-end",
    paddingRight: spacing.md,
    marginBottom: -spacing.lg - 5,
  },
  words: { flex: 1, paddingBottom: spacing.gutter },
});
