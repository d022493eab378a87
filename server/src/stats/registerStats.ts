import type { Queryable } from '../database/pool.ts';
import type { Nation } from '../ingest/schemas.ts';
import { getRegionsByPrefix, OTHER_REGION, UNKNOWN_REGION } from './regions.ts';

const RENEWAL_WINDOW_DAYS = 30;
const UPCOMING_EXPIRY_COUNT = 10;
const EXPIRY_MONTH_COUNT = 12;

/** Tests whether `column` is an id of the nation `$1`, as a range that the primary key can serve. */
export function buildNationCondition(column: string): string {
  return `${column} >= $1 || '-' AND ${column} < $1 || '.'`;
}

/** Tests whether the source of the nation `$1` publishes expiry dates. */
export const HAS_EXPIRY_DATES_SQL = `EXISTS (
  SELECT FROM carriers WHERE ${buildNationCondition('id')} AND expiry_date IS NOT NULL)`;

/** `in_force` is materialised, so every figure comes from one scan of `carriers`. */
const STORE_REGISTER_STATS_SQL = `
  WITH in_force AS MATERIALIZED (
    SELECT id, business_type, expiry_date, split_part(postcode, ' ', 1) AS district
    FROM carriers
    WHERE ${buildNationCondition('id')}
      AND get_effective_status(nation, source_status, expiry_date, last_seen_date, $2, 0)
        IN ('current', 'expiring')
  ),
  date_counts AS (SELECT expiry_date, count(*) FROM in_force GROUP BY expiry_date),
  type_counts AS (SELECT business_type, count(*) FROM in_force GROUP BY business_type),
  district_counts AS (SELECT district, count(*) FROM in_force GROUP BY district),
  region_counts AS (
    SELECT
      CASE WHEN district IS NULL THEN $5 ELSE coalesce(
        $4::jsonb ->> district, $4::jsonb ->> substring(district FROM '^[A-Z]+'), $6)
      END AS region,
      sum(count) AS count
    FROM district_counts
    GROUP BY region
  ),
  month_counts AS (
    SELECT to_char(month, 'YYYY-MM') AS month, coalesce(sum(count), 0) AS count
    FROM generate_series(0, ${EXPIRY_MONTH_COUNT - 1}) AS month_offset
    CROSS JOIN date_trunc('month', $2::date + make_interval(months => month_offset)) AS month
    LEFT JOIN date_counts ON date_trunc('month', expiry_date::timestamp) = month
    GROUP BY month
  ),
  expiries AS (
    SELECT
      (SELECT coalesce(sum(count), 0) FROM date_counts
       WHERE expiry_date <= $2::date + ${RENEWAL_WINDOW_DAYS}) AS renewals_due_count,
      ARRAY(SELECT id FROM in_force WHERE expiry_date IS NOT NULL
            ORDER BY expiry_date, id LIMIT ${UPCOMING_EXPIRY_COUNT}) AS upcoming_carrier_ids,
      (SELECT jsonb_object_agg(month, count) FROM month_counts) AS expiries_by_month
    WHERE ${HAS_EXPIRY_DATES_SQL}
  )
  INSERT INTO register_stats (nation, date, ingest_run_id, source_date, source_date_kind,
    registration_count, renewals_due_count, upcoming_carrier_ids, expiries_by_month, by_type,
    by_region)
  SELECT source, $2, $3, source_date, source_date_kind,
    (SELECT coalesce(sum(count), 0) FROM type_counts),
    renewals_due_count, upcoming_carrier_ids, expiries_by_month,
    (SELECT jsonb_object_agg(business_type, count) FROM type_counts
     HAVING bool_or(business_type <> 'unknown')),
    (SELECT jsonb_object_agg(region, count) FROM region_counts HAVING bool_or(region <> $5))
  FROM sources
  LEFT JOIN expiries ON true
  WHERE source = $1`;

/** Stores the figures of the nation's registrations that are in force on `date`. */
export async function storeRegisterStats(
  database: Queryable,
  nation: Nation,
  date: string,
  ingestRunId: string,
): Promise<void> {
  await database.query('DELETE FROM register_stats WHERE nation = $1 AND date = $2', [
    nation,
    date,
  ]);
  await database.query(STORE_REGISTER_STATS_SQL, [
    nation,
    date,
    ingestRunId,
    getRegionsByPrefix(nation),
    UNKNOWN_REGION,
    OTHER_REGION,
  ]);
}
