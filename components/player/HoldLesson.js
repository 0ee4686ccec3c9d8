import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { centred, radius, row, spacing, SUNSHINE, TARGET } from "../../theme/index.js";
import Text from "../ui/Text.js";
import Touchable from "../ui/Touchable.js";
import { overScene, useSafePadding } from "./overScene.js";

const SHOWN_MS = 15_000;

/** Teaches the hold, over the first session's scene. */
export default function HoldLesson() {
  const { t } = useTranslation();
  const padding = useSafePadding();
  const [shown, setShown] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setShown(false), SHOWN_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (!shown) return null;
  return (
    <View style={[overScene.controls, styles.lane, padding]}>
      <View role="note" style={[overScene.pill, styles.lesson]}>
        <Text variant="caption" largestScale={1.4} style={[overScene.text, styles.words]}>
          {t("player.lesson")}
        </Text>
        <Touchable label={t("player.gotIt")} onPress={() => setShown(false)} style={styles.dismiss}>
          <Text variant="label" largestScale={1.4} style={styles.dismissText}>
            {t("player.gotIt")}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { justifyContent: "flex-end", alignItems: "center" },
  lesson: {
    ...row,
    width: "100%",
    maxWidth: 420,
    paddingLeft: spacing.lg,
    borderRadius: radius.lg,
  },
  words: { flex: 1, paddingVertical: spacing.md },
  dismiss: { ...centred, minHeight: TARGET, paddingHorizontal: spacing.lg },
  dismissText: { color: SUNSHINE },
});
