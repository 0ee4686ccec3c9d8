import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { findScene } from "../../data/scenes.js";
import { formatLength, formatTime, speakLength, USES_24_HOURS } from "../../i18n/format.js";
import { scenesOf, startTimeOf } from "../../rules/sessions.js";
import { makeStyles, radius, row, spacing } from "../../theme/index.js";
import SceneThumbnail from "../scenes/SceneThumbnail.js";
import Card from "../ui/Card.js";
import Icon from "../ui/Icon.js";
import IconDisc from "../ui/IconDisc.js";
import Text from "../ui/Text.js";
import useLayout from "../ui/useLayout.js";

function SessionRow({ session, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cramped } = useLayout();
  const [scene, ...others] = scenesOf(session).flatMap((id) => findScene(id) ?? []);
  const time = formatTime(startTimeOf(session));
  const what = scene
    ? t("history.scenes", { title: scene.title, count: others.length })
    : t("history.manual");
  const picture = scene ? (
    <SceneThumbnail sceneId={scene.id} style={styles.picture} />
  ) : (
    <IconDisc name="pencil" tint="lavender" size={48} />
  );

  return (
    <View style={row}>
      {!cramped && (
        <Text aria-hidden variant="tiny" largestScale={1.1} style={styles.time}>
          {time}
        </Text>
      )}
      <View style={styles.rail}>
        <View style={styles.dot} />
      </View>
      <Card
        label={t("history.session", { length: speakLength(session.durationSec), what, time })}
        onPress={() => onPress(session.id)}
        style={styles.card}
      >
        {!cramped && picture}
        <View style={styles.words}>
          <Text variant="label">{formatLength(session.durationSec)}</Text>
          <Text variant="caption" tone="muted">
            {cramped ? `${time} · ${what}` : what}
          </Text>
        </View>
        {!cramped && <Icon name="chevron-forward" size={18} />}
      </Card>
    </View>
  );
}

export default memo(SessionRow);

const useStyles = makeStyles((palette) => ({
  time: { width: USES_24_HOURS ? 42 : 62 },
  rail: {
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    width: 2,
    marginLeft: spacing.xs,
    marginRight: spacing.md,
    backgroundColor: palette.soft,
  },
  dot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: palette.accent },
  card: {
    ...row,
    flex: 1,
    gap: spacing.md,
    marginVertical: spacing.xs,
    padding: 10,
    borderRadius: radius.lg,
  },
  picture: { width: 48, height: 48, borderRadius: radius.md },
  words: { flex: 1 },
}));
