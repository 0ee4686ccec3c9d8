import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatStopwatch } from "../../../i18n/format.js";
import { centred, DARK, spacing } from "../../../theme/index.js";
import Text from "../../ui/Text.js";
import { overScene } from "../overScene.js";
import useElapsed from "../useElapsed.js";

/** A timer that can be read from across the mat. */
export default function JustUsLayer({ screen }) {
  const { t } = useTranslation();
  const seconds = useElapsed();
  const fontSize = Math.min(screen.width, screen.height) * 0.27;
  return (
    <View style={[overScene.above, styles.layer]}>
      <Text
        variant="title"
        largestScale={1}
        style={[styles.dim, styles.digits, { fontSize, lineHeight: fontSize * 1.2 }]}
      >
        {formatStopwatch(seconds)}
      </Text>
      <Text centre largestScale={1.4} style={styles.dim}>
        {t("player.justUs")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...centred, padding: spacing.gutter },
  dim: { color: DARK.muted },
  digits: { fontVariant: ["tabular-nums"] },
});
