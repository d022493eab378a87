import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart, type DataSet } from 'react-native-gifted-charts';
import Svg, { Line } from 'react-native-svg';

import type { DailyCounts } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { formatShortDate } from '../../../domain/dates';
import { summariseTrend } from '../../../domain/statistics';
import { findKnownRanges } from '../../../domain/statisticsCharts';
import type { ColorName } from '../../../theme/colors';
import { SPACING } from '../../../theme/metrics';
import { useColors } from '../../../theme/useTheme';
import { AxisLabels } from './AxisLabels';
import { ChartImage } from './ChartImage';
import { useAxes } from './useAxes';

interface Series {
  key: 'newCount' | 'lapsedCount';
  label: string;
  color: ColorName;
  dashPattern?: number[];
}

const SERIES: Series[] = [
  { key: 'newCount', label: 'New', color: 'accent' },
  { key: 'lapsedCount', label: 'Lapsed', color: 'neutral', dashPattern: [4, 3] },
];

const LINE_THICKNESS = 2;
const POINT_RADIUS = 3;
const SWATCH_WIDTH = 18;

export function TrendChart({ days }: { days: readonly DailyCounts[] }): ReactElement {
  const colors = useColors();
  const { labelWidth, plotWidth, chartProps } = useAxes(
    SERIES.flatMap(({ key }) => days.map((day) => day[key])),
  );

  // Each range of known days is a line of its own, so a day without data is a gap.
  const dataSet = SERIES.flatMap(({ key, color, dashPattern }): DataSet[] => {
    const counts = days.map((day) => day[key]);
    // The zeros are outside every range. The chart would extrapolate a missing value below the axis.
    const data = counts.map((count) => ({ value: count ?? 0 }));
    return findKnownRanges(counts).map((range) => ({
      ...range,
      data,
      color: colors[color],
      strokeDashArray: dashPattern,
      hideDataPoints: range.startIndex !== range.endIndex,
      dataPointsColor: colors[color],
      dataPointsRadius: POINT_RADIUS,
      // The fill always spans the whole axis.
      areaChart: key === 'newCount' && !counts.includes(null),
    }));
  });
  const labelledDays = [days[0], days[Math.floor(days.length / 2)], days.at(-1)];

  return (
    <ChartImage label={summariseTrend(days)}>
      <LineChart
        {...chartProps}
        dataSet={dataSet}
        thickness={LINE_THICKNESS}
        initialSpacing={POINT_RADIUS}
        spacing={(plotWidth - 2 * POINT_RADIUS) / (days.length - 1)}
        startFillColor={colors.accent}
        endFillColor={colors.accent}
        startOpacity={0.24}
        endOpacity={0.04}
      />
      <AxisLabels
        labels={labelledDays.flatMap((day) => (day ? formatShortDate(day.date) : []))}
        style={{ marginLeft: labelWidth }}
      />
    </ChartImage>
  );
}

export function TrendLegend(): ReactElement {
  const colors = useColors();

  return (
    <View aria-hidden style={styles.legend}>
      {SERIES.map(({ label, color, dashPattern }) => (
        <View key={label} style={styles.legendEntry}>
          <Svg width={SWATCH_WIDTH} height={LINE_THICKNESS}>
            <Line
              x2={SWATCH_WIDTH}
              y1="50%"
              y2="50%"
              stroke={colors[color]}
              strokeWidth={LINE_THICKNESS}
              strokeDasharray={dashPattern}
            />
          </Svg>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: SPACING.md },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
