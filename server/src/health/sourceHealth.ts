import type { Queryable } from '../database/pool.ts';
import { SOURCE_IDS } from '../ingest/schemas.ts';
import type { SourceHealth } from './schemas.ts';

type SourceHealthRow = Omit<SourceHealth, 'lastRunAt'> & { lastRunAt: Date | null };

/** Returns one entry for every source, loaded or not. */
export async function findSourceHealth(
  database: Queryable,
  today: string,
): Promise<SourceHealth[]> {
  const { rows } = await database.query<SourceHealthRow>({
    name: 'find_source_health',
    text: `SELECT ids.source,
             CASE WHEN sources.source IS NOT NULL THEN
               json_build_object('date', sources.source_date, 'kind', sources.source_date_kind)
             END AS "sourceDate",
             $2::date - sources.source_date AS "ageDays",
             last_run.outcome AS "lastOutcome",
             last_run.finished_at AS "lastRunAt"
           FROM unnest($1::text[]) WITH ORDINALITY AS ids (source, position)
           LEFT JOIN sources USING (source)
           LEFT JOIN LATERAL (
             SELECT outcome, finished_at FROM ingest_runs
             WHERE ingest_runs.source = ids.source ORDER BY id DESC LIMIT 1
           ) AS last_run ON true
           ORDER BY ids.position`,
    values: [SOURCE_IDS, today],
  });
  return rows.map((row) => ({ ...row, lastRunAt: row.lastRunAt?.toISOString() ?? null }));
}
