import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { MAX_SESSION_SEC } from "../../data/limits.js";
import { findMilestone } from "../../data/milestones.js";
import { formatLength } from "../../i18n/format.js";
import { selectBabyName, selectDay } from "../../store/selectors.js";
import { makeStyles, radius, row, spacing } from "../../theme/index.js";
import MascotPortrait from "../art/MascotPortrait.js";
import GoalProgress from "../home/GoalProgress.js";
import Badge from "../milestones/Badge.js";
import { describeMilestone } from "../milestones/wording.js";
import Button from "../ui/Button.js";
import Feature from "../ui/Feature.js";
import Sheet from "../ui/Sheet.js";
import Text from "../ui/Text.js";
import useLayout from "../ui/useLayout.js";

export default function SummarySheet({ outcome: { session, unlockedIds }, onDone }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cramped, short } = useLayout();
  const name = useSelector(selectBabyName);
  const day = useSelector((state) => selectDay(state, session.localDate));
  const capped = session.durationSec === MAX_SESSION_SEC;

  return (
    <Sheet
      title={t(capped ? "summary.capTitle" : "summary.title", { name })}
      footer={<Button title={t("common.done")} onPress={onDone} />}
    >
      <View style={styles.length}>
        <View accessible style={styles.figure}>
          <Text variant="eyebrow" tone="accent">
            {t("summary.session")}
          </Text>
          <Text variant="display">{formatLength(session.durationSec)}</Text>
        </View>
        {!cramped && !short && <MascotPortrait mood="delighted" width={132} />}
      </View>
      <View style={styles.panel}>
        <GoalProgress
          day={day}
          fromSec={day.totalSec - session.durationSec}
          ringSize={short ? 84 : 104}
        />
      </View>
      {unlockedIds.map(findMilestone).map((milestone) => (
        <View key={milestone.id} accessible style={[styles.panel, styles.unlock]}>
          <Feature
            picture={<Badge milestone={milestone} size={76} />}
            eyebrow={t("summary.unlocked")}
            title={milestone.title}
            caption={describeMilestone(milestone)}
          />
        </View>
      ))}
    </Sheet>
  );
}

const useStyles = makeStyles((palette) => ({
  length: { ...row, gap: spacing.md },
  figure: { flex: 1 },
  panel: { padding: spacing.lg, borderRadius: radius.lg, backgroundColor: palette.wash },
  unlock: { paddingVertical: spacing.md, backgroundColor: palette.tints.cream[0] },
}));
