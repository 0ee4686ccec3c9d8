import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { formatStopwatch, speakLength } from "../../i18n/format.js";
import { isGoalMet } from "../../rules/goal.js";
import { selectSessionDay } from "../../store/selectors.js";
import { endSession, tickSession } from "../../store/thunks/player.js";
import { OVER_SCENE, row, spacing } from "../../theme/index.js";
import { useServices } from "../ServicesContext.js";
import Icon from "../ui/Icon.js";
import Text from "../ui/Text.js";
import HoldButton from "./HoldButton.js";
import { overScene, useSafePadding } from "./overScene.js";
import useElapsed from "./useElapsed.js";

/** The timer and the two corner buttons. */
export default function PlayerControls({ onSwitch }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { accessibility } = useServices();
  const padding = useSafePadding();
  const seconds = useElapsed();
  const day = useSelector(selectSessionDay);
  const goalReached = isGoalMet(day.totalSec + seconds, day.goalMin);
  const spoken = t(goalReached ? "player.elapsedWithGoal" : "player.elapsedIs", {
    length: speakLength(seconds),
  });

  useEffect(() => {
    dispatch(tickSession());
  }, [dispatch, seconds]);

  const end = () => dispatch(endSession());
  const actions = [
    { name: "end", label: t("player.end"), run: end },
    { name: "switch", label: t("player.switch"), run: onSwitch },
    { name: "elapsed", label: t("player.elapsed"), run: () => accessibility.announce(spoken) },
  ];
  const others = (name) => actions.filter((action) => action.name !== name);

  return (
    <View style={[overScene.controls, padding]}>
      <View style={styles.line}>
        <HoldButton
          icon="close"
          label={t("player.end")}
          hint={t("player.endHint")}
          actions={others("end")}
          onHold={end}
        />
        <View accessible role="timer" aria-label={spoken} style={[overScene.pill, styles.timer]}>
          <Text variant="subheading" largestScale={1.4} style={[overScene.text, styles.digits]}>
            {formatStopwatch(seconds)}
          </Text>
          {goalReached && <Icon name="checkmark-circle" size={20} colour={OVER_SCENE.success} />}
        </View>
        <HoldButton
          icon="grid-outline"
          label={t("player.switch")}
          hint={t("player.switchHint")}
          side="right"
          actions={others("switch")}
          onHold={onSwitch}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...row, gap: spacing.sm },
  timer: {
    ...row,
    gap: 6,
    marginRight: "auto",
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  digits: { fontVariant: ["tabular-nums"] },
});
