import { findCarriers } from '../carriers/carrierQueries.ts';
import { addCalendarDays } from '../clock.ts';
import type { Queryable } from '../database/pool.ts';
import { findLatestEnforcement } from '../enforcement/enforcementQueries.ts';
import { findLoadedSources } from '../ingest/loadedSources.ts';
import { NATIONS } from '../ingest/schemas.ts';
import type { Nation } from '../ingest/schemas.ts';
import type { DailyCounts, NationStats, NationSummary, StatsOverview } from './schemas.ts';

const TREND_DAY_COUNT = 30;
const LATEST_ENFORCEMENT_COUNT = 20;

const SUMMARY_COLUMNS = `
  nation, date, json_build_object('date', source_date, 'kind', source_date_kind) AS "sourceDate",
  registration_count AS "registrationCount", renewals_due_count AS "renewalsDueCount"`;

const FIND_SUMMARIES_SQL = `
  SELECT latest.*
  FROM unnest($1::text[]) AS requested_nation, LATERAL (
    SELECT ${SUMMARY_COLUMNS} FROM register_stats
    WHERE nation = requested_nation ORDER BY date DESC LIMIT 1
  ) AS latest`;

const FIND_NATION_STATS_SQL = `
  SELECT ${SUMMARY_COLUMNS}, upcoming_carrier_ids AS "upcomingCarrierIds",
    expiries_by_month AS "expiriesByMonth", by_type AS "byType", by_region AS "byRegion"
  FROM register_stats
  WHERE nation = $1 ORDER BY date DESC LIMIT 1`;

const FIND_DAILY_COUNTS_SQL = `
  SELECT date, nation, new_count AS "newCount", lapsed_count AS "lapsedCount"
  FROM register_daily_counts
  WHERE date >= $1
  ORDER BY array_position($2, nation)`;

interface DailyCountRow {
  date: string;
  nation: Nation;
  newCount: number;
  lapsedCount: number | null;
}

type NationStatsRow = Omit<NationStats, 'upcomingExpiries'> & {
  upcomingCarrierIds: string[] | null;
};

/** Returns the sum of the counts that are known, or null if none is. */
function sumKnownCounts(counts: (number | null)[]): number | null {
  const knownCounts = counts.filter((count) => count !== null);
  return knownCounts.length === 0 ? null : knownCounts.reduce((sum, count) => sum + count);
}

function buildEmptySummary(nation: Nation): NationSummary {
  return { nation, date: null, sourceDate: null, registrationCount: null, renewalsDueCount: null };
}

function buildDailyCounts(date: string, allRows: DailyCountRow[]): DailyCounts {
  const rows = allRows.filter((row) => row.date === date);
  return {
    date,
    newCount: sumKnownCounts(rows.map((row) => row.newCount)),
    lapsedCount: sumKnownCounts(rows.map((row) => row.lapsedCount)),
    newCountNations: rows.map((row) => row.nation),
    lapsedCountNations: rows.filter((row) => row.lapsedCount !== null).map((row) => row.nation),
  };
}

export async function findStatsOverview(
  database: Queryable,
  today: string,
): Promise<StatsOverview> {
  const dates = Array.from({ length: TREND_DAY_COUNT }, (_value, index) =>
    addCalendarDays(today, index + 1 - TREND_DAY_COUNT),
  );
  const [summaries, dailyCounts, latestEnforcement, sources] = await Promise.all([
    database.query<NationSummary>({
      name: 'find_nation_summaries',
      text: FIND_SUMMARIES_SQL,
      values: [NATIONS],
    }),
    database.query<DailyCountRow>({
      name: 'find_daily_counts',
      text: FIND_DAILY_COUNTS_SQL,
      values: [dates[0], NATIONS],
    }),
    findLatestEnforcement(database, LATEST_ENFORCEMENT_COUNT),
    findLoadedSources(database),
  ]);
  return {
    today: buildDailyCounts(today, dailyCounts.rows),
    days: dates.map((date) => buildDailyCounts(date, dailyCounts.rows)),
    renewalsDueCount: sumKnownCounts(summaries.rows.map((summary) => summary.renewalsDueCount)),
    nations: NATIONS.map(
      (nation) => summaries.rows.find((row) => row.nation === nation) ?? buildEmptySummary(nation),
    ),
    latestEnforcement,
    enforcementSourceDate: sources.enforcement?.sourceDate ?? null,
  };
}

export async function findNationStats(
  database: Queryable,
  nation: Nation,
  today: string,
): Promise<NationStats> {
  const { rows } = await database.query<NationStatsRow>({
    name: 'find_nation_stats',
    text: FIND_NATION_STATS_SQL,
    values: [nation],
  });
  const { upcomingCarrierIds, ...stats } = rows[0] ?? {
    ...buildEmptySummary(nation),
    upcomingCarrierIds: null,
    expiriesByMonth: null,
    byType: null,
    byRegion: null,
  };
  return {
    ...stats,
    upcomingExpiries:
      upcomingCarrierIds && (await findCarriers(database, upcomingCarrierIds, today)),
  };
}
