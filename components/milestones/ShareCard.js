import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { LIGHT, type } from "../../theme/index.js";
import Drawing from "../art/Drawing.js";
import { CARD_BOX, shareCardArt } from "../art/shareCard.js";
import { describeMilestone } from "./wording.js";

/** The square picture that is shared, the same at any `size`, in any theme and at any text size. */
export default function ShareCard({ ref, milestone, name, date, size }) {
  const { t } = useTranslation();
  const art = useMemo(() => shareCardArt(milestone), [milestone]);
  const unit = size / CARD_BOX[2];
  const nameSize = Math.max(14, Math.min(34, 380 / [...name].length));

  const line = (words, { fontFamily }, points, color) => (
    <Text
      allowFontScaling={false}
      style={{
        fontFamily,
        color,
        textAlign: "center",
        fontSize: points * unit,
        lineHeight: points * unit * 1.32,
      }}
    >
      {words}
    </Text>
  );

  return (
    <View ref={ref} collapsable={false} style={[styles.card, { width: size, height: size }]}>
      <Drawing art={art} box={CARD_BOX} width={size} />
      <View style={styles.words}>
        {line(name, type.hero, nameSize, LIGHT.ink)}
        {line(milestone.title, type.title, 18, LIGHT.accent)}
        {line(describeMilestone(milestone), type.body, 12, LIGHT.muted)}
      </View>
      <View style={styles.foot}>
        {line(date, type.label, 10, LIGHT.muted)}
        {line(t("appName"), type.title, 10, LIGHT.accent)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: LIGHT.card, overflow: "hidden" },
  words: {
    position: "absolute",
    top: "66%",
    right: "5%",
    bottom: "9%",
    left: "5%",
    justifyContent: "center",
  },
  foot: {
    position: "absolute",
    right: "6%",
    bottom: "3.5%",
    left: "6%",
    flexDirection: "row",
    justifyContent: "space-between",
  },
});
