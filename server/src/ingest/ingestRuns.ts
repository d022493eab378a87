import type { Queryable } from '../database/pool.ts';
import type { IngestLog } from './ingestLog.ts';
import type { SourceDate, SourceId } from './schemas.ts';

interface IngestRun {
  source: SourceId;
  outcome: 'applied' | 'rejected' | 'failed';
  message: string | null;
  log: IngestLog;
  startedAt: Date;
  finishedAt: Date;
}

export async function recordRun(database: Queryable, run: IngestRun): Promise<void> {
  const { source, outcome, message, log, startedAt, finishedAt } = run;
  await database.query(
    `INSERT INTO ingest_runs (source, outcome, message, checksum, source_date, source_date_kind,
       is_first_load, counts, started_at, finished_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    [
      source,
      outcome,
      message,
      log.checksum,
      log.sourceDate?.date,
      log.sourceDate?.kind,
      log.isFirstLoad,
      log.counts,
      startedAt,
      finishedAt,
    ],
  );
}

/** Returns the date under which this file was loaded before: loading it again makes it no newer. */
export async function findChecksumDate(
  database: Queryable,
  source: SourceId,
  checksum: string,
): Promise<SourceDate | undefined> {
  const { rows } = await database.query<SourceDate>(
    `SELECT source_date AS date, source_date_kind AS kind FROM ingest_runs
     WHERE source = $1 AND checksum = $2 AND outcome = 'applied'
     ORDER BY id DESC LIMIT 1`,
    [source, checksum],
  );
  return rows[0];
}

export async function saveLoadedSource(
  database: Queryable,
  source: SourceId,
  { date, kind }: SourceDate,
  now: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO sources (source, source_date, source_date_kind, first_source_date, loaded_at)
     VALUES ($1, $2, $3, $2, $4)
     ON CONFLICT (source) DO UPDATE SET source_date = $2, source_date_kind = $3, loaded_at = $4`,
    [source, date, kind, now],
  );
}
