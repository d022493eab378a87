import { getToday } from '../clock.ts';
import { runInTransaction } from '../database/pool.ts';
import { NATIONS } from '../ingest/schemas.ts';
import type { Nation } from '../ingest/schemas.ts';
import type { Services } from '../services.ts';
import { storeDailyCounts } from './dailyCounts.ts';
import { storeRegisterStats } from './registerStats.ts';

const FIND_STALE_NATIONS_SQL = `
  SELECT source AS nation, max(id) AS "ingestRunId"
  FROM ingest_runs
  WHERE source = ANY ($1) AND outcome = 'applied'
  GROUP BY source
  EXCEPT
  SELECT nation, ingest_run_id FROM register_stats WHERE date = $2`;

/** Stores today's statistics, skipping each nation that has no new file since they were stored. */
export function computeStatistics({
  pool,
  clock,
}: Pick<Services, 'pool' | 'clock'>): Promise<void> {
  return runInTransaction(pool, async (client) => {
    // A concurrent computation waits for this one. Readers do not.
    await client.query('LOCK TABLE register_stats IN EXCLUSIVE MODE');
    const today = getToday(clock);
    const { rows } = await client.query<{ nation: Nation; ingestRunId: string }>(
      FIND_STALE_NATIONS_SQL,
      [NATIONS, today],
    );
    for (const { nation, ingestRunId } of rows) {
      await storeRegisterStats(client, nation, today, ingestRunId);
      await storeDailyCounts(client, nation);
    }
  });
}
