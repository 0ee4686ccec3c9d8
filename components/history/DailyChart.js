import { DashPathEffect } from "@shopify/react-native-skia";
import { memo, useMemo } from "react";
import { Bar, CartesianChart, Line } from "victory-native";

import { usePalette } from "../../theme/index.js";
import { chartColours } from "./chartColours.js";

const SERIES = ["met", "unmet", "average", "goal"];
const NO_AXIS = { lineWidth: 0, labelOffset: 0 };
const NO_AXES = [NO_AXIS];

/** The bars and lines alone. Each day has an equal share of the width; `topSec` is the top edge. */
function DailyChart({ series, topSec, width }) {
  const colours = chartColours(usePalette());
  const data = useMemo(
    () =>
      series.map((day, index) => ({
        index,
        met: day.goalMet ? day.totalSec : null,
        unmet: day.goalMet || day.totalSec === 0 ? null : day.totalSec,
        average: day.averageSec,
        goal: day.goalMin * 60,
      })),
    [series],
  );
  const slot = width / series.length;
  const barWidth = Math.min(30, slot * 0.62);
  const bars = { barWidth, roundedCorners: { topLeft: barWidth / 3, topRight: barWidth / 3 } };
  const acrossEachDay = (points) =>
    points.flatMap((point) =>
      [-1, 1].map((side) => ({ ...point, x: point.x + (side * slot) / 2 })),
    );

  return (
    <CartesianChart
      data={data}
      xKey="index"
      yKeys={SERIES}
      domain={{ x: [-0.5, series.length - 0.5], y: [0, topSec] }}
      xAxis={NO_AXIS}
      yAxis={NO_AXES}
    >
      {({ points, chartBounds }) => (
        <>
          <Bar {...bars} chartBounds={chartBounds} points={points.unmet} color={colours.unmet} />
          <Bar {...bars} chartBounds={chartBounds} points={points.met} color={colours.met} />
          <Line points={acrossEachDay(points.goal)} color={colours.goal} strokeWidth={1.5}>
            <DashPathEffect intervals={[5, 5]} />
          </Line>
          <Line
            points={points.average}
            color={colours.average}
            strokeWidth={3}
            strokeCap="round"
            curveType="monotoneX"
          />
        </>
      )}
    </CartesianChart>
  );
}

export default memo(DailyChart);
