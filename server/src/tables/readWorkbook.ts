import { buffer } from 'node:stream/consumers';
import { zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { readEntry, rejectOversizedEntries } from './archive.ts';
import type { Archive } from './archive.ts';
import { countMappedColumns, findHeader } from './header.ts';
import type { ColumnAliases } from './header.ts';
import { hasContent, TableError } from './table.ts';
import type { TableRow } from './table.ts';

const BYTES_PER_ALLOCATED_CELL = 8;
/** A cover sheet can hold one known label, but a row with two is a header. */
const MIN_TABLE_COLUMN_COUNT = 2;
const DAMAGED_WORKBOOK_MESSAGE = 'The XLSX file is damaged. Save it again, or as CSV.';
const ROW_OR_CELL_TAG = /<(?:[^\s<>:]+:)?(row|c)\b([^<]*)/g;
const REFERENCE_ATTRIBUTE = /\br\s*=\s*["']([A-Z]*)([^"']*)/;

interface Sheet {
  name: string;
  rows: TableRow[];
}

export function isWorkbook({ entries }: Archive): boolean {
  return entries.some((entry) => entry.fileName === 'xl/workbook.xml');
}

function parseColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/**
 * read-excel-file allocates the whole rectangle up to a sheet's furthest cell. A row or cell without
 * a reference follows the previous one. Returns NaN if a reference is malformed.
 */
function countAllocatedCells(xml: string): number {
  let rowNumber = 0;
  let columnNumber = 0;
  let rowCount = 0;
  let columnCount = 1;
  for (const [, tagName, attributes = ''] of xml.matchAll(ROW_OR_CELL_TAG)) {
    const [, letters, digits] = REFERENCE_ATTRIBUTE.exec(attributes) ?? [];
    if (digits !== undefined) rowNumber = Number(digits);
    else if (tagName === 'row') rowNumber += 1;
    if (tagName === 'row') columnNumber = 0;
    else columnNumber = letters ? parseColumnNumber(letters) : columnNumber + 1;
    rowCount = Math.max(rowCount, rowNumber);
    columnCount = Math.max(columnCount, columnNumber);
  }
  return rowCount * columnCount;
}

/** read-excel-file has no limits, so it is given only entries whose real size has been checked. */
async function repackWithinLimit(archive: Archive, maxBytes: number): Promise<Buffer> {
  const entries = archive.entries.filter((entry) => /\.(xml|rels)$/.test(entry.fileName));
  rejectOversizedEntries(entries, maxBytes);
  const files: Record<string, Buffer> = {};
  let cellCount = 0;
  for (const entry of entries) {
    const content = await buffer(readEntry(archive, entry));
    files[entry.fileName] = content;
    cellCount += countAllocatedCells(content.toString());
  }
  if (Number.isNaN(cellCount)) throw new TableError(DAMAGED_WORKBOOK_MESSAGE);
  const maxCellCount = Math.floor(maxBytes / BYTES_PER_ALLOCATED_CELL);
  if (cellCount > maxCellCount) {
    throw new TableError(`The workbook spans more than ${maxCellCount} cells. Save it as CSV.`);
  }
  return Buffer.from(zipSync(files, { level: 0 }).buffer);
}

function formatCell(value: unknown): string {
  // A workbook's dates have no time zone; the library returns them as UTC.
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value === 'string') return value.replaceAll('\0', '');
  return typeof value === 'number' || typeof value === 'boolean' ? String(value) : '';
}

async function parseSheets(workbook: Buffer): Promise<Sheet[]> {
  try {
    return (await readXlsxFile(workbook)).map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({ rowNumber: index + 1, cells: values.map(formatCell) }))
        .filter(hasContent),
    }));
  } catch (cause) {
    throw new TableError(DAMAGED_WORKBOOK_MESSAGE, { cause });
  }
}

function selectSheet(sheets: Sheet[], aliases: ColumnAliases<string>): Sheet | undefined {
  const countColumns = ({ rows }: Sheet): number => countMappedColumns(findHeader(rows, aliases));
  const minColumnCount = Math.min(Math.max(...sheets.map(countColumns)), MIN_TABLE_COLUMN_COUNT);
  const tableSheets = sheets.filter((sheet) => countColumns(sheet) >= minColumnCount);
  if (tableSheets.length > 1) {
    const names = tableSheets.map((sheet) => sheet.name).join(', ');
    throw new TableError(`Several sheets hold a table (${names}). Put all the rows on one sheet.`);
  }
  return tableSheets[0];
}

/** Returns the rows of the sheet whose header fits `aliases`. Throws if several could hold rows. */
export async function readWorkbook(
  archive: Archive,
  maxBytes: number,
  aliases: ColumnAliases<string>,
): Promise<TableRow[]> {
  const sheets = await parseSheets(await repackWithinLimit(archive, maxBytes));
  const sheetsWithRows = sheets.filter((sheet) => sheet.rows.length > 0);
  return selectSheet(sheetsWithRows, aliases)?.rows ?? [];
}
