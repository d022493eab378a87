import { ProblemError } from '../http/problems.ts';
import { findPrefixedNumber } from '../search/numberQuery.ts';
import { HEADER_SEARCH_ROW_COUNT } from '../tables/header.ts';
import { readTable } from '../tables/readTable.ts';
import { cleanCell, TableError } from '../tables/table.ts';
import type { TableRow } from '../tables/table.ts';
import { inferInput } from './inferInput.ts';
import { findListHeader, LIST_ALIASES } from './listHeader.ts';
import type { ListHeader } from './listHeader.ts';
import type { ListRow } from './matchList.ts';
import { MAX_IMPORT_ROW_COUNT } from './schemas.ts';
import type { ImportInput } from './schemas.ts';

/** Twice the XML of a workbook with 5,000 rows and 30 columns. */
const MAX_EXPANDED_BYTES = 16 * 1024 ** 2;
const MAX_CELL_LENGTH = 300;
const MAX_COLUMN_COUNT = 100;
/** A CSV export puts an apostrophe before text that a spreadsheet would run as a formula. */
const FORMULA_GUARD = /^'(?=[=+\-@])/;
/** Excel's delimiter declaration, or the Markdown fence around pasted text. */
const FORMATTING_LINE = /^(sep=.?|```\w*)$/;

function createRowLimitError(): ProblemError {
  return new ProblemError(
    413,
    'This list has more than 5,000 rows. Split it and import each part.',
  );
}

function trimRow({ rowNumber, cells }: TableRow): TableRow {
  return {
    rowNumber,
    cells: cells
      .slice(0, MAX_COLUMN_COUNT)
      .map((cell) => cell.slice(0, MAX_CELL_LENGTH).trim().replace(FORMULA_GUARD, '')),
  };
}

async function readRows(content: Buffer): Promise<TableRow[]> {
  const options = {
    maxBytes: MAX_EXPANDED_BYTES,
    maxWorkbookBytes: MAX_EXPANDED_BYTES,
    aliases: LIST_ALIASES,
  };
  const maxRowCount = MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;
  const rows: TableRow[] = [];
  try {
    for await (const batch of readTable(content, options)) {
      if (rows.length + batch.length > maxRowCount) throw createRowLimitError();
      rows.push(...batch.map(trimRow));
    }
  } catch (error) {
    throw error instanceof TableError ? new ProblemError(422, error.message) : error;
  }
  return rows.filter(({ cells }) => !FORMATTING_LINE.test(cells.join('')));
}

/** Reads each field from its column, or from the unlabelled cells if it has no column. */
function readInput(row: TableRow, columnIndexes: ListHeader['columnIndexes']): ImportInput {
  const cells = row.cells.map(cleanCell);
  const labelledIndexes = Object.values(columnIndexes);
  const inferred = inferInput(cells.filter((_cell, index) => !labelledIndexes.includes(index)));
  const getLabelled = (field: keyof ImportInput): string | null =>
    cells[columnIndexes[field] ?? -1] || null;

  const name = columnIndexes.name === undefined ? inferred.name : getLabelled('name');
  // Placeholders such as "N/A" and "TBC" have no digit. A vehicle's plate has no known prefix.
  const labelledNumber = getLabelled('regNumber')?.match(/.*\d.*/)?.[0];
  const numbers = [labelledNumber, inferred.regNumber].filter((text) => typeof text === 'string');
  const prefixedNumber = numbers.find(findPrefixedNumber);
  return {
    regNumber: prefixedNumber ?? labelledNumber ?? (name ? null : inferred.regNumber),
    name,
    postcode: getLabelled('postcode') ?? inferred.postcode,
    // A note is never matched, so it keeps its line breaks and emoji joiners.
    note: row.cells[columnIndexes.note ?? -1] || null,
  };
}

/** Returns every non-empty row below the header. Throws a 413 or 422 that is written for the user. */
export async function readList(content: Buffer): Promise<ListRow[]> {
  const rows = await readRows(content);
  const header = findListHeader(rows);
  const dataRows = rows.filter(
    (row) =>
      !header || (row.rowNumber > header.rowNumber && row.cells.join() !== header.cells.join()),
  );
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();
  if (dataRows.length === 0) throw new ProblemError(422, 'This list has headings but no rows.');
  return dataRows.map((row) => ({
    rowNumber: row.rowNumber,
    input: readInput(row, header?.columnIndexes ?? {}),
  }));
}
