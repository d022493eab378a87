import { partition } from 'es-toolkit/array';

import { getSavedGroup } from '../../domain/savedList';
import type { SavedRow } from '../../redux/saved/selectors';

export type SavedListItem =
  | { type: 'heading'; key: string; title: string }
  | { type: 'carrier'; key: string; row: SavedRow; isFirst: boolean; isLast: boolean };

function listSectionItems(title: string, rows: SavedRow[]): SavedListItem[] {
  if (rows.length === 0) return [];
  const carrierItems = rows.map((row, index): SavedListItem => {
    const isLast = index === rows.length - 1;
    return { type: 'carrier', key: row.carrier.id, row, isFirst: index === 0, isLast };
  });
  return [{ type: 'heading', key: title, title }, ...carrierItems];
}

/** FlashList has no sections, so their headings are items too. */
export function listSavedItems(rows: SavedRow[]): SavedListItem[] {
  const [currentRows, otherRows] = partition(rows, (row) => getSavedGroup(row) === 'success');
  return [
    ...listSectionItems('Needs attention', otherRows),
    ...listSectionItems('Current', currentRows),
  ];
}
