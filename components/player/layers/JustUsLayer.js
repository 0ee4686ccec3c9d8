import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatStopwatch } from "../../../i18n/format.js";
import { nightLayout } from "../../../scenes/personal/just-us/layout.js";
import { centred, DARK } from "../../../theme/index.js";
import Text from "../../ui/Text.js";
import { overScene } from "../overScene.js";
import useElapsed from "../useElapsed.js";
import { unitsOf } from "./units.js";

// "60:00" is just under three ems wide.
const WIDEST_EMS = 3;

/** A timer that can be read from across the mat, in the patch of sky that the scene leaves for it. */
export default function JustUsLayer({ screen }) {
  const { t } = useTranslation();
  const seconds = useElapsed();
  const { size, unit } = unitsOf(screen);
  const { x, y, width, height } = nightLayout(size).timer;
  const box = {
    // A right-to-left system mirrors `left` but not the canvas, so the box is moved from the middle.
    left: (screen.width - width * unit) / 2,
    transform: [{ translateX: (x + (width - size.width) / 2) * unit }],
    top: y * unit,
    width: width * unit,
    height: height * unit,
  };
  const fontSize = Math.min(box.width / WIDEST_EMS, box.height * 0.6);
  return (
    <View style={overScene.above}>
      <View style={[styles.box, box]}>
        <Text
          aria-hidden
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
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...centred, position: "absolute", pointerEvents: "none" },
  dim: { color: DARK.muted },
  digits: { fontVariant: ["tabular-nums"] },
});
