import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatDay } from "../../i18n/format.js";
import { makeStyles, radius, spacing } from "../../theme/index.js";
import { useServices } from "../ServicesContext.js";
import Card from "../ui/Card.js";
import ProgressBar from "../ui/ProgressBar.js";
import Text from "../ui/Text.js";
import Badge from "./Badge.js";
import { describeMilestone } from "./wording.js";

/** A badge with its date, or while locked, what it takes and how far there is to go from `reached`. */
function MilestoneTile({ milestone, reached, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useServices();
  const { title, measure, threshold, unlock } = milestone;

  const face = (
    <>
      <Badge milestone={milestone} locked={!unlock} size={88} />
      <Text variant="eyebrow" centre>
        {title}
      </Text>
      <Text variant="tiny" tone="muted" centre style={styles.target}>
        {t(`milestones.target.${measure}`, { count: threshold })}
      </Text>
    </>
  );

  if (!unlock) {
    const left = t("milestones.left", { left: Math.max(1, threshold - reached) });
    return (
      <Card
        accessible
        role="group"
        aria-label={t("milestones.lockedLabel", {
          title,
          what: describeMilestone(milestone),
          left,
        })}
        style={[styles.tile, styles.locked]}
      >
        {face}
        <ProgressBar share={Math.min(reached, threshold - 1) / threshold} style={styles.progress} />
        <Text variant="tiny" tone="muted" centre>
          {left}
        </Text>
      </Card>
    );
  }

  const date = formatDay(clock.dayOf(unlock.unlockedAt), "medium");
  return (
    <Card
      label={t(unlock.seen ? "milestones.unlockedLabel" : "milestones.unseenLabel", {
        title,
        date,
      })}
      onPress={() => onPress(milestone.id)}
      style={styles.tile}
    >
      {face}
      <Text variant="tiny" tone="accent" centre>
        {date}
      </Text>
      {!unlock.seen && (
        <View style={styles.flag}>
          <Text variant="tiny" tone="onAccent">
            {t("milestones.new")}
          </Text>
        </View>
      )}
    </Card>
  );
}

export default memo(MilestoneTile);

const useStyles = makeStyles((palette) => ({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 6,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radius.lg,
  },
  locked: { backgroundColor: `${palette.card}99` },
  target: { flexGrow: 1 },
  progress: { width: "70%", marginTop: 6, marginBottom: 2 },
  flag: {
    position: "absolute",
    top: -4,
    right: -2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.full,
    backgroundColor: palette.tints.rose[1],
  },
}));
