import { useWindowDimensions } from 'react-native';
import type { BarChartPropsType, LineChartPropsType } from 'react-native-gifted-charts';

import { AXIS_SECTION_COUNT, getAxisMaximum } from '../../../domain/statisticsCharts';
import { formatNumber } from '../../../domain/text';
import { SPACING } from '../../../theme/metrics';
import { TEXT_STYLES } from '../../../theme/typography';
import { useColors } from '../../../theme/useTheme';
import { useChartWidth } from './useChartWidth';

export const PLOT_HEIGHT = 120;

/** The widest digit of the caption style, in points. */
const DIGIT_WIDTH = 9;

interface Axes {
  labelWidth: number;
  plotWidth: number;
  chartProps: Omit<BarChartPropsType & LineChartPropsType, 'data'>;
}

/** The size, vertical axis and gridlines of a line or column chart of `counts`. */
export function useAxes(counts: readonly (number | null)[]): Axes {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const maxValue = getAxisMaximum(counts);
  const labelWidth = formatNumber(maxValue).length * DIGIT_WIDTH * fontScale + SPACING.sm;
  const plotWidth = useChartWidth() - labelWidth;

  return {
    labelWidth,
    plotWidth,
    chartProps: {
      width: plotWidth,
      height: PLOT_HEIGHT,
      maxValue,
      noOfSections: AXIS_SECTION_COUNT,
      formatYLabel: (label: string) => formatNumber(Number(label)),
      yAxisLabelWidth: labelWidth,
      yAxisTextStyle: { ...TEXT_STYLES.caption, color: colors.textSecondary },
      yAxisLabelContainerStyle: { justifyContent: 'flex-end', paddingRight: SPACING.xs },
      yAxisThickness: 0,
      xAxisColor: colors.controlBorder,
      xAxisLabelsHeight: 0,
      rulesType: 'solid',
      rulesColor: colors.border,
      endSpacing: 0,
      disableScroll: true,
    },
  };
}
