import { pipeline } from 'node:stream/promises';
import type { PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { HEADER_SEARCH_ROW_COUNT } from '../tables/header.ts';
import { readTable } from '../tables/readTable.ts';
import type { TableRow } from '../tables/table.ts';
import { createColumnMapping, mergeAliases } from './columnMapping.ts';
import type { ColumnMapping } from './columnMapping.ts';
import { formatCopyValue } from './copyFormat.ts';
import { omitIncompleteValue } from './incompleteValues.ts';
import type { IngestLog } from './ingestLog.ts';
import { InvalidValueError } from './rejections.ts';
import type { IgnoredValueReporter, RowParser, SourceDefinition } from './sourceDefinition.ts';
import type { SourceSettings } from './sourceSettings.ts';

/** Parsing a workbook takes about ten times its XML's size in memory. */
const MAX_WORKBOOK_BYTES = 128 * 1024 ** 2;

interface StagingJob {
  filePath: string;
  definition: SourceDefinition;
  settings: SourceSettings;
  parseRow: RowParser<string, string>;
  log: IngestLog;
}

/** Joins the leading batches, so that the first holds every row that could be the header. */
async function* joinLeadingBatches(batches: AsyncIterable<TableRow[]>): AsyncGenerator<TableRow[]> {
  let leadingRows: TableRow[] | null = [];
  for await (const rows of batches) {
    const batch: TableRow[] = leadingRows?.concat(rows) ?? rows;
    leadingRows = leadingRows && batch.length < HEADER_SEARCH_ROW_COUNT ? batch : null;
    if (!leadingRows) yield batch;
  }
  if (leadingRows) yield leadingRows;
}

function formatBatch(rows: TableRow[], mapping: ColumnMapping, job: StagingJob): string {
  const { definition, parseRow, log } = job;
  const columns = Object.keys(definition.stagingColumns);
  const lines: string[] = [];
  for (const row of rows) {
    const { rowNumber, cells } = row;
    if (rowNumber <= mapping.headerRowNumber) continue;
    log.rowCount += 1;
    const fields = mapping.readFields(row);
    const reportIgnoredValue: IgnoredValueReporter = (error) =>
      log.addIgnoredValue(error.describeAtLine(rowNumber));
    try {
      mapping.validateShape(row);
      const completeFields = row.isUnterminated
        ? omitIncompleteValue(fields, mapping.lastField, definition, reportIgnoredValue)
        : fields;
      const values = parseRow(completeFields, reportIgnoredValue);
      if (values === null) continue;
      log.addSampleRow(values);
      lines.push(
        `${rowNumber}\t${columns.map((column) => formatCopyValue(values[column])).join('\t')}\n`,
      );
    } catch (error) {
      if (!(error instanceof InvalidValueError)) throw error;
      const keys = definition.listInvalidRowKeys?.(fields, cells) ?? [];
      log.addInvalidRow({ message: error.describeAtLine(rowNumber), keys });
    }
  }
  return lines.join('');
}

async function* generateCopyData(job: StagingJob): AsyncGenerator<string> {
  const { filePath, definition, settings, log } = job;
  const batches = readTable(filePath, {
    maxBytes: definition.maxBytes,
    maxWorkbookBytes: MAX_WORKBOOK_BYTES,
    aliases: mergeAliases(definition, settings),
  });
  let mapping: ColumnMapping | undefined;
  for await (const rows of joinLeadingBatches(batches)) {
    mapping ??= createColumnMapping(rows, definition, settings);
    log.columnNames = mapping.columnNames;
    const text = formatBatch(rows, mapping, job);
    if (text) yield text;
    log.reportProgress('reading');
  }
}

/** Streams the file's valid rows into the temporary table `staging`. */
export async function stageFile(client: PoolClient, job: StagingJob): Promise<void> {
  const columns = Object.entries(job.definition.stagingColumns).map((column) => column.join(' '));
  await client.query(
    `CREATE TEMPORARY TABLE staging (row_number integer, ${columns.join(', ')}) ON COMMIT DROP`,
  );
  await pipeline(generateCopyData(job), client.query(copyFrom('COPY staging FROM STDIN')));
  // The planner needs little more than the row count, and a full sample is ten times slower.
  await client.query(
    'SET LOCAL default_statistics_target = 10; ANALYZE staging; RESET default_statistics_target',
  );
}
