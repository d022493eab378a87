import { findPrefixedNumber } from '../search/numberQuery.ts';
import { countMappedColumns, findHeader, HEADER_SEARCH_ROW_COUNT } from '../tables/header.ts';
import type { ColumnAliases, Header } from '../tables/header.ts';
import type { TableRow } from '../tables/table.ts';
import { hasCorporateSuffix } from '../text/names.ts';
import { parsePostcode } from '../text/postcodes.ts';
import type { ImportInput } from './schemas.ts';

export type ListHeader = Header<keyof ImportInput>;

function combineLabels(stems: string[], endings: string[]): string[] {
  return stems.flatMap((stem) => endings.map((ending) => `${stem} ${ending}`));
}

const HOLDERS = ['waste carrier', 'waste carriers', 'carrier', 'carriers', 'waste', 'EA', ''];
const PERMITS = combineLabels(HOLDERS, ['licence', 'license', 'registration']);
const FIRMS = ['business', 'company', 'supplier', 'contractor', 'subcontractor', 'firm', 'vendor'];
const CARRIERS = ['organisation', 'haulier', 'waste carrier', 'carrier'];

/** "Reg" and "Number" are left out: they often head a vehicle's plate or a telephone number. */
export const LIST_ALIASES: ColumnAliases<keyof ImportInput> = {
  regNumber: combineLabels(['WCL', 'CBDU', ...PERMITS], ['number', 'no', 'num', 'ref', '']).concat(
    'reg number',
    'reg no',
  ),
  name: [
    ...combineLabels([...FIRMS, ...CARRIERS, 'legal', 'registered'], ['name']),
    ...combineLabels(FIRMS, ['', 's']),
    'name',
    'trading name',
    ...combineLabels(CARRIERS, ['', 's']),
  ],
  postcode: ['postcode', 'postal code', 'zip', 'zip code'],
  note: ['note', 'notes', 'comment', 'comments', 'remarks'],
};

function checkHoldsIdentifier({ cells }: TableRow): boolean {
  return cells.some((cell) => findPrefixedNumber(cell) !== null || parsePostcode(cell) !== null);
}

/** Returns null for a list without a header. */
export function findListHeader(rows: TableRow[]): ListHeader | null {
  const header = findHeader(rows, LIST_ALIASES);
  if (!header || countMappedColumns(header) > 1) return header;
  // One label can also be a value ("Carrier"), and the rows above a false header would be lost.
  const followsData = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .some((row) => row.rowNumber <= header.rowNumber && checkHoldsIdentifier(row));
  return followsData || header.cells.some(hasCorporateSuffix) ? null : header;
}
