import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import {
  formatDay,
  formatLength,
  formatRelativeDay,
  formatTotal,
  speakLength,
} from "../../i18n/format.js";
import { selectSeries, selectToday } from "../../store/selectors.js";
import { cover, makeStyles, radius, row, spacing } from "../../theme/index.js";
import Card from "../ui/Card.js";
import Later from "../ui/Later.js";
import Text from "../ui/Text.js";
import useLayout from "../ui/useLayout.js";
import ChartLegend from "./ChartLegend.js";
import DailyChart from "./DailyChart.js";
import GoalMetMark from "./GoalMetMark.js";

const PLOT_HEIGHT = 150;
const SCALE_WIDTH = 30;
const STEPS = { ArrowLeft: -1, ArrowRight: 1, decrement: -1, increment: 1 };
const ADJUSTMENTS = [{ name: "increment" }, { name: "decrement" }];

// The chart library loads only when this renders, and the figures need not wait for it.
const LazyChart = (props) => <DailyChart {...useDeferredValue(props)} />;

function Tick(props) {
  return <Text variant="tiny" tone="muted" largestScale={1} {...props} />;
}

function DayTicks({ series }) {
  const styles = useStyles();
  const isWeek = series.length <= 7;
  const marked = isWeek ? series : [0, 10, 19, 29].map((index) => series[index]);
  return (
    <View aria-hidden style={styles.days}>
      {marked.map(({ localDate }) => (
        <Tick key={localDate} centre style={isWeek && styles.fill}>
          {formatDay(localDate, isWeek ? "weekday" : "short")}
        </Tick>
      ))}
    </View>
  );
}

/** Daily totals. Touching a bar, or adjusting the chart with a screen reader, gives that day's figures. */
export default function ChartCard({ days }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useSelector(selectToday);
  const series = useSelector((state) => selectSeries(state, days));
  const width = useLayout().contentWidth - spacing.gutter * 2 - SCALE_WIDTH;
  const [chosenDate, setChosenDate] = useState(null);

  const day = series.find(({ localDate }) => localDate === chosenDate) ?? series.at(-1);
  const index = series.indexOf(day);
  const choose = (next) => series[next] && setChosenDate(series[next].localDate);
  const follow = ({ nativeEvent }) =>
    void choose(Math.floor((nativeEvent.locationX / width) * days));
  const tallest = Math.max(
    ...series.flatMap((each) => [each.totalSec, each.averageSec, each.goalMin * 60]),
  );
  const topMin = Math.ceil((tallest * 1.05) / 120) * 2;

  const dayName = formatRelativeDay(day.localDate, today);
  const averageSec = Math.floor(day.averageSec);
  const spoken = t("history.bar", {
    day: dayName,
    total: speakLength(day.totalSec),
    count: day.sessionCount,
    goal: day.goalMet ? t("goal.met") : t("history.goalOf", { goal: day.goalMin }),
    average: speakLength(averageSec),
  });

  return (
    <Card>
      <View>
        <Text variant="eyebrow" tone="accent">
          {dayName}
        </Text>
        <View style={styles.figure}>
          <Text variant="title">{formatTotal(day.totalSec)}</Text>
          {day.goalMet && <GoalMetMark />}
        </View>
        <Text variant="caption" tone="muted">
          {t("history.barCaption", { count: day.sessionCount, average: formatLength(averageSec) })}
        </Text>
      </View>
      <View style={styles.chart}>
        <View style={styles.fill}>
          <View
            accessible
            role="slider"
            accessibilityRole="adjustable"
            tabIndex={0}
            aria-label={t("history.chart", {
              days,
              met: series.filter((each) => each.goalMet).length,
            })}
            aria-valuemin={1}
            aria-valuemax={days}
            aria-valuenow={index + 1}
            aria-valuetext={spoken}
            accessibilityActions={ADJUSTMENTS}
            onAccessibilityAction={({ nativeEvent }) =>
              choose(index + STEPS[nativeEvent.actionName])
            }
            onKeyDown={({ nativeEvent }) => choose(index + STEPS[nativeEvent.key])}
            onStartShouldSetResponder={() => true}
            onResponderGrant={follow}
            onResponderMove={follow}
            style={styles.plot}
          >
            <View style={styles.drawing}>
              <View
                style={[styles.chosen, { left: (index * width) / days, width: width / days }]}
              />
              <Later>
                <LazyChart series={series} topSec={topMin * 60} width={width} />
              </Later>
            </View>
            <View style={cover} />
          </View>
          <DayTicks series={series} />
        </View>
        <View aria-hidden style={styles.scale}>
          <Tick>{topMin}</Tick>
          <Tick>{topMin / 2}</Tick>
          <Tick>{t("goal.unit")}</Tick>
        </View>
      </View>
      <ChartLegend />
    </Card>
  );
}

const useStyles = makeStyles((palette) => ({
  figure: { ...row, flexWrap: "wrap", columnGap: spacing.md },
  chart: { flexDirection: "row" },
  fill: { flex: 1 },
  plot: {
    height: PLOT_HEIGHT + 1,
    borderBottomWidth: 1,
    borderColor: palette.line,
    cursor: "pointer",
  },
  drawing: { ...cover, pointerEvents: "none" },
  chosen: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderTopLeftRadius: radius.sm,
    borderTopRightRadius: radius.sm,
    backgroundColor: palette.wash,
  },
  days: { ...row, justifyContent: "space-between", paddingTop: 6 },
  scale: {
    width: SCALE_WIDTH,
    height: PLOT_HEIGHT + 16,
    marginTop: -8,
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
}));
