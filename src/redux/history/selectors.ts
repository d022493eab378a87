import { createSelector } from '@reduxjs/toolkit';
import { uniqBy } from 'es-toolkit/array';

import type { Carrier, Nation, SearchPage } from '../../api/types';
import { normaliseQuery, searchLocally } from '../../domain/localSearch';
import type { RegisterDates } from '../../domain/sources';
import type { SearchEntry } from '../storage/schemas';
import type { RootState } from '../types';
import { getHistoryKey } from './slice';

export type HistoryItem = { key: string } & (
  SearchEntry | { kind: 'carrier'; carrier: Carrier; at: string }
);

export interface CachedRow {
  carrier: Carrier;
  /** Pass these to `useAssessment`. */
  dates: RegisterDates | undefined;
}

const selectHistory = (state: RootState): RootState['history'] => state.history;
const selectChecks = (state: RootState): RootState['checks'] => state.checks;

/** Newest first. */
export const selectHistoryItems = createSelector([selectHistory, selectChecks], (history, checks) =>
  history.flatMap((entry): HistoryItem[] => {
    const key = getHistoryKey(entry);
    if (entry.kind === 'search') return [{ key, ...entry }];
    const carrier = checks[entry.carrierId]?.carrier;
    return carrier ? [{ key, kind: 'carrier', carrier, at: entry.at }] : [];
  }),
);

const selectSearchEntries = createSelector([selectHistory], (history) =>
  history.filter((entry) => entry.kind === 'search'),
);

/** The stored search that this very row came from. */
export function selectHistoryPageByCarrier(
  state: RootState,
  row?: Carrier,
): SearchPage | undefined {
  return row && selectSearchEntries(state).find(({ page }) => page.results.includes(row))?.page;
}

function listRows({ page }: SearchEntry): CachedRow[] {
  return page.results.map((carrier) => ({ carrier, dates: page }));
}

/** The stored results of the same query, then any other stored carrier that matches it. */
export const selectCachedRows = createSelector(
  [
    selectSearchEntries,
    selectChecks,
    (_state: RootState, query: string) => query,
    (_state: RootState, _query: string, nation: Nation | null) => nation,
  ],
  (entries, checks, query, nation): CachedRow[] => {
    const checkedRows = Object.values(checks).map(({ carrier }) => ({ carrier, dates: undefined }));
    const getId = (row: CachedRow): string => row.carrier.id;
    const storedRows = uniqBy([...entries.flatMap(listRows), ...checkedRows], getId);
    const sameQueryRows = entries
      .filter((entry) => normaliseQuery(entry.query) === normaliseQuery(query))
      .flatMap(listRows);
    return uniqBy([...sameQueryRows, ...searchLocally(storedRows, query)], getId).filter(
      (row) => nation === null || row.carrier.nation === nation,
    );
  },
);
