import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { companiesSource } from '../companies/companiesSource.ts';
import { runInTransaction } from '../database/pool.ts';
import { enforcementSource } from '../enforcement/enforcementSource.ts';
import type { Services } from '../services.ts';
import { computeStatistics } from '../stats/computeStatistics.ts';
import { TableError } from '../tables/table.ts';
import { downloadSource, parseCompanyFileDate } from './download.ts';
import { IngestLog } from './ingestLog.ts';
import type { IngestProgress } from './ingestLog.ts';
import { recordRun } from './ingestRuns.ts';
import { loadFile } from './loadFile.ts';
import { createRegisterSource } from './register/registerSource.ts';
import { RejectionError } from './rejections.ts';
import { nationSchema } from './schemas.ts';
import type { SourceId } from './schemas.ts';
import type { SourceDefinition } from './sourceDefinition.ts';
import { loadSourceSettings } from './sourceSettings.ts';

export interface IngestOptions {
  source: SourceId;
  /** Without it, the file is downloaded from `url`, else from the configured URL. */
  filePath?: string;
  url?: string;
  sourceDate?: string;
  isDryRun?: boolean;
  isForced?: boolean;
  onProgress?: (progress: IngestProgress) => void;
}

type IngestOutcome = { outcome: 'applied' | 'dry_run' } | { outcome: 'rejected'; message: string };

export type IngestReport = IngestOutcome &
  Pick<
    IngestLog,
    | 'sourceDate'
    | 'counts'
    | 'columnNames'
    | 'sampleRows'
    | 'invalidRowMessages'
    | 'ignoredValueMessages'
  >;

type IngestServices = Pick<Services, 'config' | 'clock' | 'logger' | 'pool'>;

function getSourceDefinition(source: SourceId): SourceDefinition {
  if (source === 'companies') return companiesSource;
  if (source === 'enforcement') return enforcementSource;
  return createRegisterSource(source);
}

async function fetchAndLoad(
  { config, clock, pool }: IngestServices,
  options: IngestOptions,
  log: IngestLog,
  startedAt: Date,
): Promise<void> {
  const { source, isDryRun, isForced = false } = options;
  const settings = loadSourceSettings(config, source);
  const job = { source, definition: getSourceDefinition(source), settings, isForced, clock, log };

  const load = (filePath: string, fileDate: string | undefined): Promise<void> =>
    runInTransaction(pool, async (client) => {
      await loadFile(client, { ...job, filePath, publishedDate: options.sourceDate ?? fileDate });
      const run = { source, log, startedAt, finishedAt: clock.now() };
      if (isDryRun) await client.query('ROLLBACK AND CHAIN');
      else await recordRun(client, { ...run, outcome: 'applied', message: null });
    });

  if (options.filePath !== undefined) {
    return load(options.filePath, parseCompanyFileDate(options.filePath));
  }
  const url = options.url ?? settings.url;
  if (url === null) {
    throw new Error(`Source ${source} has no URL: pass --file or --url, or set it in SOURCES_FILE`);
  }
  const directory = await mkdtemp(join(tmpdir(), 'kerbcheck-download-'));
  try {
    const filePath = join(directory, source);
    log.reportProgress('downloading');
    await load(filePath, await downloadSource(source, url, filePath));
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

function buildReport(outcome: IngestOutcome, log: IngestLog): IngestReport {
  const { sourceDate, counts, columnNames, sampleRows, invalidRowMessages, ignoredValueMessages } =
    log;
  return {
    ...outcome,
    sourceDate,
    counts,
    columnNames,
    sampleRows,
    invalidRowMessages,
    ignoredValueMessages,
  };
}

/**
 * Loads one source's file in one transaction and records the run, unless it is a dry run. An unfit
 * file resolves as `rejected`. A failure that a retry may cure, such as a download's, is thrown.
 */
export async function ingestSource(
  services: IngestServices,
  options: IngestOptions,
): Promise<IngestReport> {
  const { clock, logger, pool } = services;
  const { source, isDryRun } = options;
  const log = new IngestLog(options.onProgress);
  const startedAt = clock.now();
  try {
    await fetchAndLoad(services, options, log, startedAt);
  } catch (error) {
    const isRejection = error instanceof RejectionError || error instanceof TableError;
    const outcome = isRejection ? 'rejected' : 'failed';
    const message = error instanceof Error ? error.message : String(error);
    if (!isDryRun) {
      const run = { source, outcome, message, log, startedAt, finishedAt: clock.now() } as const;
      await recordRun(pool, run).catch((recordError: unknown) => {
        logger.warn({ source, err: recordError }, 'The ingest run could not be recorded');
      });
    }
    if (!isRejection) throw error;
    return buildReport({ outcome: 'rejected', message }, log);
  }
  if (isDryRun) return buildReport({ outcome: 'dry_run' }, log);
  if (nationSchema.safeParse(source).success) await computeStatistics(services);
  return buildReport({ outcome: 'applied' }, log);
}
