import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import type { PoolClient } from 'pg';
import { formatLondonDate } from '../clock.ts';
import type { Clock } from '../clock.ts';
import { createDateParser } from './dates.ts';
import type { IngestLog } from './ingestLog.ts';
import { findChecksumDate, saveLoadedSource } from './ingestRuns.ts';
import { findLoadedSources } from './loadedSources.ts';
import { exceedsPercentage, RejectionError, rejectUnlessForced } from './rejections.ts';
import type { SourceDate, SourceId } from './schemas.ts';
import type { IngestContext, SourceDefinition } from './sourceDefinition.ts';
import type { SourceSettings } from './sourceSettings.ts';
import { stageFile } from './stageFile.ts';

const MAX_INVALID_PERCENT = 1;

interface LoadJob {
  source: SourceId;
  definition: SourceDefinition;
  settings: SourceSettings;
  filePath: string;
  publishedDate: string | undefined;
  isForced: boolean;
  clock: Clock;
  log: IngestLog;
}

export async function computeChecksum(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

function validateSourceDate(context: IngestContext): void {
  const { sourceDate, previousSourceDate, today } = context;
  if (previousSourceDate !== null && sourceDate.date < previousSourceDate) {
    rejectUnlessForced(
      context,
      `The source date ${sourceDate.date} is older than the current one, ${previousSourceDate}`,
    );
  }
  // A future date would pass stale data off as fresh and block every later file.
  if (sourceDate.date > today) {
    rejectUnlessForced(context, `The source date ${sourceDate.date} is later than today, ${today}`);
  }
}

function validateRowCounts(context: IngestContext, log: IngestLog): void {
  const { rowCount, invalidRowCount, invalidRowMessages } = log;
  if (rowCount === 0) throw new RejectionError('The file has a header but no rows.');
  if (invalidRowCount === rowCount) {
    throw new RejectionError(`The file has no valid rows. First: ${invalidRowMessages[0]}`);
  }
  if (exceedsPercentage(invalidRowCount, rowCount, MAX_INVALID_PERCENT)) {
    rejectUnlessForced(
      context,
      `${invalidRowCount} of ${rowCount} rows are invalid (limit ${MAX_INVALID_PERCENT}%). ` +
        `First: ${invalidRowMessages[0]}`,
    );
  }
}

/** Replaces the source's data with the file's, inside the caller's transaction on `client`. */
export async function loadFile(client: PoolClient, job: LoadJob): Promise<void> {
  const { source, definition, publishedDate, log } = job;
  log.checksum = await computeChecksum(job.filePath);
  await client.query("SELECT pg_advisory_xact_lock(hashtext('ingest'), hashtext($1))", [source]);
  // Joining a whole register in the default 4 MB spills to disk.
  await client.query("SET LOCAL work_mem = '128MB'");

  const now = job.clock.now();
  const today = formatLondonDate(now);
  const sourceDate: SourceDate = publishedDate
    ? { date: publishedDate, kind: 'published' }
    : ((await findChecksumDate(client, source, log.checksum)) ?? { date: today, kind: 'loaded' });
  const previousSourceDate = (await findLoadedSources(client))[source]?.sourceDate.date ?? null;
  const { parseDate, rejectMonthFirstDates } = createDateParser();
  const context: IngestContext = {
    database: client,
    now,
    today,
    sourceDate,
    previousSourceDate,
    isForced: job.isForced,
    parseDate,
  };
  log.sourceDate = sourceDate;
  log.isFirstLoad = previousSourceDate === null;
  validateSourceDate(context);

  await stageFile(client, { ...job, parseRow: await definition.createRowParser(context) });
  rejectMonthFirstDates();
  for (const row of (await definition.removeConflictingRows?.(context)) ?? []) {
    log.addInvalidRow(row);
  }
  validateRowCounts(context, log);

  log.reportProgress('applying');
  await saveLoadedSource(client, source, sourceDate, now);
  log.appliedCounts = await definition.applyStaging(context, log.invalidRowKeys);
}
