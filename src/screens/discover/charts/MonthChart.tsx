import type { ReactElement } from 'react';
import { BarChart } from 'react-native-gifted-charts';

import { summariseFigures, type MonthFigure } from '../../../domain/statistics';
import { formatNumber } from '../../../domain/text';
import { useColors } from '../../../theme/useTheme';
import { AxisLabels } from './AxisLabels';
import { ChartImage } from './ChartImage';
import { FigureTable } from './FigureTable';
import { useAxes } from './useAxes';

const BAR_GAP = 6;
const BAR_RADIUS = 4;

export function MonthChart({ months }: { months: readonly MonthFigure[] }): ReactElement {
  const colors = useColors();
  const { labelWidth, plotWidth, chartProps } = useAxes(months.map(({ count }) => count));
  const columnWidth = plotWidth / months.length;

  return (
    <>
      <ChartImage label={`Renewals by month. ${summariseFigures(months)}`}>
        <BarChart
          {...chartProps}
          data={months.map(({ count }) => ({ value: count }))}
          frontColor={colors.accent}
          barWidth={columnWidth - BAR_GAP}
          spacing={BAR_GAP}
          initialSpacing={BAR_GAP / 2}
          barBorderTopLeftRadius={BAR_RADIUS}
          barBorderTopRightRadius={BAR_RADIUS}
          disablePress
        />
        {/* Every second month has a label, two columns wide and centred on its own. */}
        <AxisLabels
          labels={months.filter((_, index) => index % 2 === 0).map(({ axisLabel }) => axisLabel)}
          labelWidth={2 * columnWidth}
          style={{ width: plotWidth, marginLeft: labelWidth - columnWidth / 2 }}
        />
      </ChartImage>
      <FigureTable
        name="monthly figures"
        columnNames={['Due']}
        rows={months.map(({ label, count }) => ({ label, values: [formatNumber(count)] }))}
      />
    </>
  );
}
