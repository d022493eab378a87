export interface TableRow {
  /** The number that a spreadsheet shows for this row: from 1, counting empty rows. */
  rowNumber: number;
  /** The cells as written. A workbook's dates are ISO strings. */
  cells: string[];
  /** Set on a text file's last row when no line break follows it. */
  isUnterminated?: boolean;
}

/** The file cannot be read as a table. The message names the cause and may be shown to users. */
export class TableError extends Error {}

export function formatMegabytes(byteCount: number): string {
  return `${Number((byteCount / 1024 ** 2).toFixed(1))} MB`;
}

export function hasContent({ cells }: TableRow): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

const FULL_WIDTH_TEXT = /[\uFF01-\uFF5E]+/g;
const IRREGULAR_SPACING = /[^ -~]| {2}/;

/** Trims a cell, drops invisible characters, and normalises its spacing and Unicode form. */
export function cleanCell(cell: string): string {
  if (!IRREGULAR_SPACING.test(cell)) return cell.trim();
  return cell
    .replace(/\p{Cf}/gu, '')
    .replace(FULL_WIDTH_TEXT, (text) => text.normalize('NFKC'))
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .normalize()
    .trim();
}
