import type { ReactElement } from 'react';

import type { StatsOverview } from '../../api/types';
import { Footnote } from '../../components/Footnote';
import {
  describeOverviewFigures,
  listNationFigures,
  listOverviewFigures,
} from '../../domain/statistics';
import { useToday } from '../../redux/session/hooks';
import { ChartCard } from './charts/ChartCard';
import { HorizontalBarChart } from './charts/HorizontalBarChart';
import { EnforcementFeed } from './EnforcementFeed';
import { FigureTiles } from './FigureTiles';
import { TrendCard } from './TrendCard';

export function Overview({ overview }: { overview: StatsOverview }): ReactElement {
  const today = useToday();

  return (
    <>
      <FigureTiles figures={listOverviewFigures(overview, today)} />
      <Footnote>{describeOverviewFigures(overview)}</Footnote>
      <TrendCard days={overview.days} />
      <ChartCard title="Registrations by nation">
        <HorizontalBarChart figures={listNationFigures(overview.nations)} />
      </ChartCard>
      <EnforcementFeed
        actions={overview.latestEnforcement}
        sourceDate={overview.enforcementSourceDate}
      />
    </>
  );
}
