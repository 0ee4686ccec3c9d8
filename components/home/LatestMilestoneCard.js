import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { MILESTONES } from "../../data/milestones.js";
import { selectLatestMilestone } from "../../store/selectors.js";
import { spacing } from "../../theme/index.js";
import Badge from "../milestones/Badge.js";
import { describeMilestone } from "../milestones/wording.js";
import Card from "../ui/Card.js";
import Feature from "../ui/Feature.js";

export default function LatestMilestoneCard({ onPress }) {
  const { t } = useTranslation();
  const latest = useSelector(selectLatestMilestone);
  const words = latest
    ? { eyebrow: t("home.latest"), title: latest.title, caption: describeMilestone(latest) }
    : { eyebrow: t("home.first"), title: t("home.firstTitle"), caption: t("home.firstCaption") };
  return (
    <Card
      label={`${words.eyebrow}: ${words.title}`}
      onPress={onPress}
      style={{ paddingVertical: spacing.md }}
    >
      <Feature
        leadsOn
        picture={<Badge milestone={latest ?? MILESTONES[0]} locked={!latest} size={72} />}
        {...words}
      />
    </Card>
  );
}
