import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";

import { goalProgress, wholeMinutes } from "../../rules/goal.js";
import { centred, cover, usePalette } from "../../theme/index.js";
import Text from "../ui/Text.js";
import useGlide from "../ui/useGlide.js";

function Arc({ size, from, to, colour }) {
  const { soft } = usePalette();
  const share = useGlide(to, 900, from);
  const strokeWidth = size / 10;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: "none",
  };
  const length = 2 * Math.PI * circle.r;
  return (
    <View style={styles.arc}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={soft} />
        {share > 0 && (
          <Circle
            {...circle}
            stroke={colour}
            strokeLinecap="round"
            strokeDasharray={[length * share, length]}
          />
        )}
      </Svg>
    </View>
  );
}

/** A day's minutes against its goal. The arc grows from `fromSec`. */
export default function GoalRing({
  day: { totalSec, goalMin, goalMet },
  fromSec = totalSec,
  size,
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const minutes = wholeMinutes(totalSec);
  const progress = goalProgress(totalSec, goalMin);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t(goalMet ? "goal.ringMet" : "goal.ring", { minutes, goal: goalMin })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(progress * 100)}
      style={[centred, { width: size, height: size }]}
    >
      <Arc
        size={size}
        from={goalProgress(fromSec, goalMin)}
        to={progress}
        colour={goalMet ? palette.successArc : palette.accentLight}
      />
      <Text variant={size > 110 && minutes < 100 ? "title" : "subheading"} largestScale={1}>
        {minutes}
        <Text variant="label" tone="muted" largestScale={1}>{`/${goalMin}`}</Text>
      </Text>
      <Text variant="tiny" tone="muted" largestScale={1.3}>
        {t("goal.unit")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ arc: { ...cover, transform: [{ rotate: "-90deg" }] } });
