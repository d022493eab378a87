import { buildLabelKey, findHeader, getCell } from '../tables/header.ts';
import type { ColumnAliases, Header } from '../tables/header.ts';
import type { TableRow } from '../tables/table.ts';
import { InvalidValueError, RejectionError } from './rejections.ts';
import type { SourceDefinition, SourceRow } from './sourceDefinition.ts';
import type { SourceSettings } from './sourceSettings.ts';

const MAX_QUOTED_HEADER_LENGTH = 2000;

export interface ColumnMapping {
  headerRowNumber: number;
  /** The header name of each field, or null if the file lacks the column. */
  columnNames: Record<string, string | null>;
  /** The field in the header's last column, if it is mapped. */
  lastField: string | undefined;
  readFields: (row: TableRow) => SourceRow<string>;
  /** Throws if the row's cells do not line up with the header. */
  validateShape: (row: TableRow) => void;
}

export function mergeAliases(
  { aliases }: SourceDefinition,
  { columns, values }: SourceSettings,
): ColumnAliases<string> {
  const fields = Object.keys(aliases);
  const unknownField = Object.keys({ ...columns, ...values }).find((key) => !fields.includes(key));
  if (unknownField !== undefined) {
    throw new Error(
      `Invalid SOURCES_FILE: unknown field "${unknownField}". Expected one of ${fields.join(', ')}`,
    );
  }
  return Object.fromEntries(
    Object.entries(aliases).map(([field, names]) => [field, [...(columns[field] ?? []), ...names]]),
  );
}

function requireHeader(
  leadingRows: TableRow[],
  aliases: ColumnAliases<string>,
  requiredFields: readonly string[],
): Header<string> {
  const header = findHeader(leadingRows, aliases);
  const missingNames = requiredFields
    .filter((field) => header?.columnIndexes[field] === undefined)
    .map((field) => `"${aliases[field]?.[0]}" (${field})`);
  if (header && missingNames.length === 0) return header;
  const receivedHeader = JSON.stringify((header ?? leadingRows[0])?.cells);
  throw new RejectionError(
    `Missing required column ${missingNames.join(', ')}. ` +
      `Header received: ${receivedHeader.slice(0, MAX_QUOTED_HEADER_LENGTH)}`,
  );
}

function rejectRepeatedColumns({ cells, columnIndexes }: Header<string>): void {
  const labelKeys = cells.map(buildLabelKey);
  const repeatedName = cells.find(
    (name, index) =>
      Object.values(columnIndexes).includes(index) &&
      labelKeys.lastIndexOf(buildLabelKey(name)) !== index,
  );
  if (repeatedName) throw new RejectionError(`The header has two "${repeatedName}" columns.`);
}

function validateShape(header: Header<string>, minCellCount: number, row: TableRow): void {
  const { cells, rowNumber, isUnterminated } = row;
  const columnCount = header.cells.length;
  if (cells.length === columnCount) return;
  if (isUnterminated && cells.length < columnCount) {
    throw new RejectionError(
      `The file is truncated: it ends at line ${rowNumber} after ${cells.length} of ${columnCount} cells.`,
    );
  }
  if (cells.length < minCellCount || cells.slice(columnCount).some((cell) => cell.trim())) {
    const expected = `${columnCount} cells, received ${cells.length}`;
    throw new InvalidValueError('row', cells.join(','), expected);
  }
}

export function createColumnMapping(
  leadingRows: TableRow[],
  definition: SourceDefinition,
  settings: SourceSettings,
): ColumnMapping {
  const aliases = mergeAliases(definition, settings);
  const header = requireHeader(leadingRows, aliases, definition.requiredFields);
  rejectRepeatedColumns(header);

  const columns = Object.keys(aliases).map((field) => {
    const labels = Object.entries(settings.values[field] ?? {});
    const replacements = new Map(labels.map(([label, value]) => [buildLabelKey(label), value]));
    return { field, index: header.columnIndexes[field], replacements };
  });
  const minCellCount = Math.max(...columns.map(({ index = 0 }) => index + 1));

  function readFields(row: TableRow): SourceRow<string> {
    const fields: SourceRow<string> = {};
    for (const { field, index, replacements } of columns) {
      const text = getCell(row, index);
      fields[field] =
        replacements.size > 0 ? (replacements.get(buildLabelKey(text)) ?? text) : text;
    }
    return fields;
  }

  return {
    headerRowNumber: header.rowNumber,
    columnNames: Object.fromEntries(
      columns.map(({ field, index }) => [field, getCell(header, index) || null]),
    ),
    lastField: columns.find(({ index }) => index === header.cells.length - 1)?.field,
    readFields,
    validateShape: (row) => validateShape(header, minCellCount, row),
  };
}
