import type { ReactElement } from 'react';

import type { NationStats } from '../../api/types';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { formatDate } from '../../domain/dates';
import { NATION_DETAILS } from '../../domain/nations';
import { describeSourceDate } from '../../domain/sources';
import {
  listBusinessTypeFigures,
  listMonthFigures,
  listRegionFigures,
  listSummaryFigures,
  NO_DATA,
} from '../../domain/statistics';
import { ChartCard, NoData } from './charts/ChartCard';
import { HorizontalBarChart } from './charts/HorizontalBarChart';
import { MonthChart } from './charts/MonthChart';
import { ShareChart } from './charts/ShareChart';
import { FigureTiles } from './FigureTiles';
import { UpcomingExpiries } from './UpcomingExpiries';

export function NationBreakdown({ stats }: { stats: NationStats }): ReactElement {
  const { date, sourceDate, expiriesByMonth, byType, byRegion } = stats;
  const { name, regulatorInSentence } = NATION_DETAILS[stats.nation];

  if (date === null || sourceDate === null) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        tone="neutral"
        title={`${NO_DATA} for ${name}`}
        message="This register hasn’t been loaded yet. Choose another nation, or pull down to refresh."
      />
    );
  }
  const sourceNote = describeSourceDate(sourceDate);

  return (
    <>
      <FigureTiles figures={listSummaryFigures(stats)} />
      <Footnote>
        Counted on {formatDate(date)} from data published by {regulatorInSentence}.
      </Footnote>
      <ChartCard title="Renewals by month" trailing={sourceNote}>
        {expiriesByMonth ? (
          <MonthChart months={listMonthFigures(expiriesByMonth)} />
        ) : (
          <NoData reason="This register doesn’t publish expiry dates." />
        )}
      </ChartCard>
      <ChartCard title="Business types" trailing={sourceNote}>
        {byType ? (
          <ShareChart figures={listBusinessTypeFigures(byType)} />
        ) : (
          <NoData reason="This register doesn’t publish business types." />
        )}
      </ChartCard>
      <ChartCard title="Regions (approximate)" trailing={sourceNote}>
        {byRegion ? (
          <>
            <HorizontalBarChart figures={listRegionFigures(byRegion)} />
            <AppText variant="caption" color="textSecondary">
              Worked out from each registration’s postcode. Postcodes can cross boundaries.
            </AppText>
          </>
        ) : (
          <NoData reason="This register doesn’t publish postcodes." />
        )}
      </ChartCard>
      <UpcomingExpiries carriers={stats.upcomingExpiries} sourceDate={sourceDate} />
    </>
  );
}
