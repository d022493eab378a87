import { getToday } from '../clock.ts';
import { defineRoute } from '../http/route.ts';
import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { getNationStatsOperation, getStatsOverviewOperation } from './schemas.ts';
import { findNationStats, findStatsOverview } from './statsQueries.ts';

export function createStatsRoutes({ pool, clock }: Services): Route[] {
  return [
    defineRoute(getStatsOverviewOperation, () => findStatsOverview(pool, getToday(clock))),
    defineRoute(getNationStatsOperation, ({ params }) =>
      findNationStats(pool, params.nation, getToday(clock)),
    ),
  ];
}
