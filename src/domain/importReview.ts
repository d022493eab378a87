import { groupBy, uniq, xor } from 'es-toolkit/array';

import type { Carrier, ImportRow, MatchStatus } from '../api/types';
import { MAX_NOTE_LENGTH } from './limits';
import { NATION_DETAILS, NATIONS } from './nations';
import type { RegisterDates } from './sources';
import { formatCount, formatList, formatNumber, joinParts, joinSentences } from './text';
import type { Chip } from './tone';

export type ReviewGroup = MatchStatus | 'already_saved' | 'duplicate';

/** In the order of the review. The rows that need a decision come before the long, settled groups. */
export const REVIEW_GROUPS: Record<ReviewGroup, { title: string; explanation: string }> = {
  name_mismatch: {
    title: 'Different name',
    explanation:
      'The number belongs to a different name. It may be mistyped or borrowed, so ask to see the certificate.',
  },
  ambiguous: {
    title: 'Needs a choice',
    explanation: 'These are not confident matches. Tick a carrier only if it is the one you use.',
  },
  not_found: {
    title: 'Not found',
    explanation: 'This does not prove they are unregistered; ask for the certificate.',
  },
  matched: { title: 'Matched', explanation: 'Untick any that you don’t want to save.' },
  already_saved: {
    title: 'Already saved',
    explanation: 'These stay in Saved. A note is added only where there is none yet.',
  },
  duplicate: {
    title: 'Duplicates',
    explanation: 'Each carrier is saved once, with the notes of all its rows.',
  },
};

export interface ReviewRow extends ImportRow {
  group: ReviewGroup;
  /** For a duplicate, the first row that matched the same carrier. */
  originalRowNumber: number | null;
}

/** The ids of the ticked candidates, by row number. */
export type Selection = Readonly<Record<number, readonly string[]>>;

export interface ImportPlan {
  entries: { carrier: Carrier; note: string }[];
  newCarrierCount: number;
  /** Rows that add nothing to Saved and are not accounted for by it. */
  omittedRowNumbers: number[];
  longNoteRowNumbers: number[];
}

const MAX_LISTED_ROW_COUNT = 8;

export function groupImportRows(rows: ImportRow[], savedIds: ReadonlySet<string>): ReviewRow[] {
  const firstRowNumbers = new Map<string, number>();
  return rows.map((row): ReviewRow => {
    const carrier = row.matchStatus === 'matched' ? row.candidates[0] : undefined;
    if (carrier === undefined) return { ...row, group: row.matchStatus, originalRowNumber: null };
    const originalRowNumber = firstRowNumbers.get(carrier.id);
    if (originalRowNumber !== undefined) return { ...row, group: 'duplicate', originalRowNumber };
    firstRowNumbers.set(carrier.id, row.rowNumber);
    const group = savedIds.has(carrier.id) ? 'already_saved' : 'matched';
    return { ...row, group, originalRowNumber: null };
  });
}

/** Only a confident match starts ticked. */
export function createInitialSelection(rows: ImportRow[]): Selection {
  return Object.fromEntries(
    rows
      .filter((row) => row.matchStatus === 'matched')
      .map((row) => [row.rowNumber, row.candidates.map((carrier) => carrier.id)]),
  );
}

export function toggleCandidate(
  selection: Selection,
  rowNumber: number,
  carrierId: string,
): Selection {
  return { ...selection, [rowNumber]: xor(selection[rowNumber] ?? [], [carrierId]) };
}

export function isNoteTooLong(note: string): boolean {
  return Array.from(note).length > MAX_NOTE_LENGTH;
}

export function planImport(
  rows: ReviewRow[],
  selection: Selection,
  savedIds: ReadonlySet<string>,
): ImportPlan {
  const listSelectedCarriers = (row: ReviewRow): Carrier[] =>
    row.candidates.filter(({ id }) =>
      selection[row.originalRowNumber ?? row.rowNumber]?.includes(id),
    );
  const choices = rows.flatMap((row) =>
    listSelectedCarriers(row).map((carrier) => ({ row, carrier })),
  );
  const entries = Object.values(groupBy(choices, ({ carrier }) => carrier.id)).flatMap((group) => {
    const note = uniq(group.flatMap(({ row }) => row.input.note ?? [])).join('; ');
    return group.slice(0, 1).map(({ row, carrier }) => ({ carrier, note, row }));
  });
  return {
    entries: entries.map(({ carrier, note }) => ({ carrier, note })),
    newCarrierCount: entries.filter(({ carrier }) => !savedIds.has(carrier.id)).length,
    omittedRowNumbers: rows
      .filter((row) => listSelectedCarriers(row).length === 0)
      .map((row) => row.rowNumber),
    longNoteRowNumbers: uniq(
      entries.filter(({ note }) => isNoteTooLong(note)).map(({ row }) => row.rowNumber),
    ),
  };
}

/** "row 4", "rows 4, 9 and 12", "rows 1, 2, 3, 4, 5, 6, 7, 8 and 40 more" */
function formatRowNumbers(rowNumbers: number[]): string {
  const listed = rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).map(String);
  const remainingCount = rowNumbers.length - listed.length;
  const items = remainingCount > 0 ? [...listed, `${formatNumber(remainingCount)} more`] : listed;
  return `${rowNumbers.length === 1 ? 'row' : 'rows'} ${formatList(items)}`;
}

/** What saving would leave behind. Empty if it loses nothing. */
export function describeImportLosses({
  omittedRowNumbers,
  longNoteRowNumbers,
}: ImportPlan): string {
  return joinSentences([
    omittedRowNumbers.length > 0 &&
      `${formatCount(omittedRowNumbers.length, 'row')} won’t be saved: ${formatRowNumbers(omittedRowNumbers)}.`,
    longNoteRowNumbers.length > 0 &&
      `${formatCount(longNoteRowNumbers.length, 'note')} will be cut to ${MAX_NOTE_LENGTH} characters: ${formatRowNumbers(longNoteRowNumbers)}.`,
  ]);
}

/** A green chip would read as approval of the firm in the list, which does not hold the number. */
export function listNumberHolderChips(chips: Chip[]): Chip[] {
  return [
    { tone: 'warning', label: 'Holds this number' },
    ...chips.filter(({ tone }) => tone !== 'success'),
  ];
}

export function describeImportInput({ input }: ImportRow): string {
  return joinParts([input.name, input.regNumber, input.postcode]) || 'No name or number';
}

/** Null if all four registers were searched. */
export function describeUnsearchedNations({ sourceDates }: RegisterDates): string | null {
  const names = NATIONS.filter((nation) => !(nation in sourceDates)).map(
    (nation) => NATION_DETAILS[nation].name,
  );
  return names.length === 0
    ? null
    : `${formatList(names)} could not be searched, so carriers registered there show as not found.`;
}
