import type { Queryable } from '../database/pool.ts';
import type { Nation } from '../ingest/schemas.ts';
import { buildNationCondition, HAS_EXPIRY_DATES_SQL } from './registerStats.ts';

/**
 * Both counts compare the current file with the previous one, and belong to the file's date.
 *
 * New: a number that no earlier file listed.
 *
 * Lapsed: a registration that the previous file listed with an expiry date that had not passed,
 * and that the date rule makes `lapsed` on this file's date. That is, its expiry date has now
 * passed, or has arrived and the row is gone, as in England. The next comparison excludes it,
 * because it is then unlisted or past its expiry date, so it counts once. A registration that was
 * renewed in time, revoked, or removed before its expiry date never counts.
 *
 * The first file has nothing to be compared with, however often it is loaded.
 */
const STORE_DAILY_COUNTS_SQL = `
  WITH runs AS (
    SELECT * FROM ingest_runs WHERE source = $1 AND outcome = 'applied'
  ),
  file AS (
    SELECT source_date AS date, coalesce(
      (SELECT max(source_date) FROM runs WHERE source_date < sources.source_date),
      source_date - 1) AS previous_date
    FROM sources
    WHERE source = $1 AND (SELECT count(DISTINCT (source_date, checksum)) FROM runs) > 1
  )
  INSERT INTO register_daily_counts (date, nation, new_count, lapsed_count)
  SELECT date, $1,
    (SELECT count(*) FROM carrier_changes
     WHERE change_date = date AND kind = 'first_seen' AND ${buildNationCondition('carrier_id')}),
    CASE WHEN ${HAS_EXPIRY_DATES_SQL} THEN
      (SELECT count(*) FROM carriers
       WHERE ${buildNationCondition('id')}
         AND expiry_date >= previous_date
         AND (last_seen_date IS NULL OR last_seen_date >= previous_date)
         AND (source_status IS NULL OR source_status = 'lapsed')
         AND get_registration_status(NULL, expiry_date, last_seen_date, date, 0) = 'lapsed')
    END
  FROM file
  ON CONFLICT (date, nation)
    DO UPDATE SET new_count = excluded.new_count, lapsed_count = excluded.lapsed_count`;

/** Stores how many registrations were new, and how many lapsed, in the nation's current file. */
export async function storeDailyCounts(database: Queryable, nation: Nation): Promise<void> {
  await database.query(STORE_DAILY_COUNTS_SQL, [nation]);
}
