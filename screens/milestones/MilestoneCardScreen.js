import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, useWindowDimensions, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import ShareCard from "../../components/milestones/ShareCard.js";
import { describeMilestone } from "../../components/milestones/wording.js";
import { useServices } from "../../components/ServicesContext.js";
import BackHeader from "../../components/ui/BackHeader.js";
import Button from "../../components/ui/Button.js";
import Screen from "../../components/ui/Screen.js";
import Text from "../../components/ui/Text.js";
import useLayout from "../../components/ui/useLayout.js";
import { formatDay } from "../../i18n/format.js";
import { selectBabyName, selectMilestones } from "../../store/selectors.js";
import { shareMilestoneCard } from "../../store/thunks/outside.js";
import { centred, makeStyles, radius, spacing } from "../../theme/index.js";

const SHARED_PIXELS = 1080;

export default function MilestoneCardScreen({ route: { params } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const { clock, capturePng } = useServices();
  const { contentWidth, sideways } = useLayout();
  const room = useWindowDimensions().height - (sideways ? 130 : 240);
  const fullSize = useRef(null);
  const name = useSelector(selectBabyName);
  const milestone = useSelector(selectMilestones).find(({ id }) => id === params.id);
  const date = formatDay(clock.dayOf(milestone.unlock.unlockedAt));
  const card = { milestone, name, date };
  const share = () =>
    dispatch(shareMilestoneCard(milestone.id, () => capturePng(fullSize.current, SHARED_PIXELS)));

  return (
    <View style={styles.layers}>
      {/* A copy at full size lies behind the page, so that the picture is sharp on any screen. */}
      <View aria-hidden style={styles.behind}>
        <ShareCard ref={fullSize} {...card} size={SHARED_PIXELS / PixelRatio.get()} />
      </View>
      <Screen
        readOnly
        header={<BackHeader title={t("milestones.cardTitle")} />}
        footer={<Button icon="share-outline" title={t("milestones.share")} onPress={share} />}
      >
        <View style={styles.middle}>
          <View
            accessible
            role="img"
            aria-label={t("milestones.card", {
              name,
              date,
              title: milestone.title,
              what: describeMilestone(milestone),
            })}
            style={styles.preview}
          >
            <ShareCard {...card} size={Math.min(contentWidth, room)} />
          </View>
          <Text variant="caption" tone="muted" centre>
            {t("milestones.shareNote")}
          </Text>
        </View>
      </Screen>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  layers: { flex: 1, overflow: "hidden" },
  behind: { position: "absolute", top: 0, left: 0 },
  middle: { ...centred, flexGrow: 1, gap: spacing.lg },
  preview: { borderRadius: radius.xl, overflow: "hidden", boxShadow: palette.floatingShadow },
}));
