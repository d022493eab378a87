import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import type { Services } from '../services.ts';
import type { IngestProgress } from './ingestLog.ts';
import { ingestSource } from './ingestSource.ts';
import type { IngestOptions, IngestReport } from './ingestSource.ts';
import { SOURCE_IDS, sourceIdSchema } from './schemas.ts';
import { downloadUrlSchema } from './sourceSettings.ts';

const PROGRESS_INTERVAL_ROWS = 100_000;

const USAGE = `Usage: npm run ingest -- --source SOURCE [options]

  --source SOURCE           ${SOURCE_IDS.join(', ')}
  --file PATH               Load this CSV, XLSX or ZIP file, with no network request
  --url URL                 Download this URL instead of the configured one
  --source-date YYYY-MM-DD  The file's publication date
  --dry-run                 Show the column mapping, sample rows and counts, and change nothing
  --force                   Accept an older date, or too many invalid or missing rows`;

const OPTIONS = {
  source: { type: 'string' },
  file: { type: 'string' },
  url: { type: 'string' },
  'source-date': { type: 'string' },
  'dry-run': { type: 'boolean' },
  force: { type: 'boolean' },
  help: { type: 'boolean' },
} as const;

const argumentsSchema = z
  .object({
    source: sourceIdSchema,
    file: z.string().optional(),
    url: downloadUrlSchema.optional(),
    'source-date': z.iso.date('Expected a date as YYYY-MM-DD').optional(),
    'dry-run': z.boolean().optional(),
    force: z.boolean().optional(),
  })
  .refine(({ file, url }) => !(file && url), 'Pass --file or --url, not both');

type Output = Pick<Console, 'log' | 'error'>;

function parseOptions(values: unknown, workingDirectory: string): IngestOptions {
  const { data, error } = argumentsSchema.safeParse(values);
  if (error) throw new Error(`${z.prettifyError(error)}\n\n${USAGE}`);
  const filePath = data.file === undefined ? undefined : resolve(workingDirectory, data.file);
  if (filePath && !statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`Invalid --file "${data.file}": there is no file at ${filePath}`);
  }
  return {
    source: data.source,
    filePath,
    url: data.url,
    sourceDate: data['source-date'],
    isDryRun: data['dry-run'],
    isForced: data.force,
  };
}

function createProgressPrinter(output: Output): (progress: IngestProgress) => void {
  let previousLine = '';
  return ({ phase, rowCount }) => {
    const roundedCount = rowCount - (rowCount % PROGRESS_INTERVAL_ROWS);
    const line = {
      downloading: 'Downloading...',
      reading: roundedCount > 0 ? `Read ${roundedCount} rows...` : 'Reading...',
      applying: `Applying ${rowCount} rows...`,
    }[phase];
    if (line !== previousLine) output.error(line);
    previousLine = line;
  };
}

function printMapping({ columnNames, sampleRows }: IngestReport, output: Output): void {
  if (Object.keys(columnNames).length === 0) return;
  output.log('Column mapping:');
  for (const [field, name] of Object.entries(columnNames)) {
    output.log(`  ${field}: ${name === null ? '(no column)' : `"${name}"`}`);
  }
  output.log('Sample rows:');
  for (const row of sampleRows) output.log(`  ${JSON.stringify(row)}`);
}

function printInvalidRows({ invalidRowMessages, counts }: IngestReport, output: Output): void {
  for (const message of invalidRowMessages) output.error(message);
  const omittedCount = (counts.invalid ?? 0) - invalidRowMessages.length;
  if (omittedCount > 0) output.error(`${omittedCount} more rows are invalid.`);
}

function formatSummary({ outcome, sourceDate, counts }: IngestReport, source: string): string {
  const heading = outcome === 'dry_run' ? `Dry run of ${source}` : `Loaded ${source}`;
  const countList = Object.entries(counts).map(([name, count]) => `${name} ${count}`);
  return `${heading} (${sourceDate?.kind} on ${sourceDate?.date}): ${countList.join(', ')}.`;
}

/** Runs `npm run ingest` and returns its exit code. Throws if `args` are invalid. */
export async function runIngestCommand(
  services: Services,
  args: string[],
  workingDirectory: string,
  output: Output,
): Promise<number> {
  const { values } = parseArgs({ args, options: OPTIONS });
  if (values.help) {
    output.log(USAGE);
    return 0;
  }
  const options = parseOptions(values, workingDirectory);
  const onProgress = createProgressPrinter(output);
  const report = await ingestSource(services, { ...options, onProgress });

  if (options.isDryRun) printMapping(report, output);
  printInvalidRows(report, output);
  for (const message of report.ignoredValueMessages) output.error(`${message}. Value ignored.`);
  if (report.outcome === 'rejected') {
    output.error(`Rejected ${options.source}, and nothing changed. ${report.message}`);
    return 1;
  }
  output.log(formatSummary(report, options.source));
  return 0;
}
