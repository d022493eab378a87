import { cleanCell } from './table.ts';
import type { TableRow } from './table.ts';

/** The number of leading rows in which a header is looked for. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** The header names of each field, preferred name first. */
export type ColumnAliases<Field extends string> = Record<Field, readonly string[]>;

export interface Header<Field extends string> extends TableRow {
  /** A field that the table lacks is absent. */
  columnIndexes: Partial<Record<Field, number>>;
}

/** Returns the key under which labels that differ in case, spacing or punctuation are equal. */
export function buildLabelKey(label: string): string {
  return label.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function mapColumns<Field extends string>(
  cells: string[],
  aliases: ColumnAliases<Field>,
): Header<Field>['columnIndexes'] {
  const labelKeys = cells.map(buildLabelKey);
  const columnIndexes: Header<Field>['columnIndexes'] = {};
  for (const field of Object.keys(aliases) as Field[]) {
    const columnIndex = aliases[field]
      .map((alias) => labelKeys.indexOf(buildLabelKey(alias)))
      .find((index) => index >= 0);
    if (columnIndex !== undefined) columnIndexes[field] = columnIndex;
  }
  return columnIndexes;
}

export function countMappedColumns(header: Header<string> | null): number {
  return header ? Object.keys(header.columnIndexes).length : 0;
}

/** Returns the first leading row that names the most fields, or null if no row names any. */
export function findHeader<Field extends string>(
  rows: TableRow[],
  aliases: ColumnAliases<Field>,
): Header<Field> | null {
  let bestHeader: Header<Field> | null = null;
  for (const row of rows.slice(0, HEADER_SEARCH_ROW_COUNT)) {
    const header = { ...row, columnIndexes: mapColumns(row.cells, aliases) };
    if (countMappedColumns(header) > countMappedColumns(bestHeader)) bestHeader = header;
  }
  return bestHeader;
}

/** Returns the cleaned cell, or '' if the table has no such column. */
export function getCell({ cells }: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : cleanCell(cells[columnIndex] ?? '');
}
