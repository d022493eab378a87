import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { uniqBy } from 'es-toolkit/array';

import { normaliseQuery } from '../../domain/localSearch';
import type { HistoryEntry, SearchEntry } from '../storage/schemas';
import { deviceDataDeleted, stateRehydrated } from '../storage/slice';

const MAX_ENTRY_COUNT = 30;

/** Searches this close together, where one starts with the other, are one query being typed. */
const TYPING_WINDOW_MS = 60_000;

/** Newest first. */
const initialState: HistoryEntry[] = [];

export function getHistoryKey(entry: HistoryEntry): string {
  return entry.kind === 'carrier' ? entry.carrierId : `search:${normaliseQuery(entry.query)}`;
}

function prependEntry(entry: HistoryEntry, entries: HistoryEntry[]): HistoryEntry[] {
  return uniqBy([entry, ...entries], getHistoryKey).slice(0, MAX_ENTRY_COUNT);
}

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    searchCompleted(state, { payload }: PayloadAction<Omit<SearchEntry, 'kind'>>) {
      const entry: SearchEntry = { kind: 'search', ...payload };
      const [latest] = state;
      if (
        latest?.kind === 'search' &&
        Date.parse(entry.at) - Date.parse(latest.at) < TYPING_WINDOW_MS
      ) {
        const key = getHistoryKey(entry);
        const latestKey = getHistoryKey(latest);
        if (key.startsWith(latestKey)) return prependEntry(entry, state.slice(1));
        if (latestKey.startsWith(key)) return state;
      }
      return prependEntry(entry, state);
    },
    carrierViewed: (state, { payload }: PayloadAction<{ carrierId: string; at: string }>) =>
      prependEntry({ kind: 'carrier', ...payload }, state),
    historyCleared: (_state, _action: PayloadAction<{ unsavedCarrierIds: string[] }>) => [],
  },
  extraReducers: (builder) => {
    builder
      .addCase(stateRehydrated, (state, { payload }) => payload.history ?? state)
      .addCase(deviceDataDeleted, () => initialState);
  },
});

export const { searchCompleted, carrierViewed, historyCleared } = historySlice.actions;
