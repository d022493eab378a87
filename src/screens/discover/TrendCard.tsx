import type { ReactElement } from 'react';

import type { DailyCounts } from '../../api/types';
import { AppText } from '../../components/AppText';
import { formatShortDate } from '../../domain/dates';
import {
  describeDailyCoverage,
  describeTrendCoverage,
  formatOptionalCount,
} from '../../domain/statistics';
import { capitaliseText } from '../../domain/text';
import { ChartCard, NoData } from './charts/ChartCard';
import { FigureTable } from './charts/FigureTable';
import { TrendChart, TrendLegend } from './charts/TrendChart';

const TITLE = 'Last 30 days';

export function TrendCard({ days }: { days: readonly DailyCounts[] }): ReactElement {
  if (days.every(({ newCount }) => newCount === null)) {
    return (
      <ChartCard title={TITLE}>
        <NoData reason="Trends start once a register has published a second file." />
      </ChartCard>
    );
  }
  const rows = days.map((day) => ({
    label: formatShortDate(day.date),
    detail: capitaliseText(describeDailyCoverage(day)),
    values: [day.newCount, day.lapsedCount].map(formatOptionalCount),
  }));

  return (
    <ChartCard title={TITLE} trailing={<TrendLegend />}>
      <TrendChart days={days} />
      <AppText variant="caption" color="textSecondary">
        {describeTrendCoverage(days)}
      </AppText>
      <FigureTable name="daily figures" columnNames={['New', 'Lapsed']} rows={rows.reverse()} />
    </ChartCard>
  );
}
