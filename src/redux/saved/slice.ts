import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MAX_NOTE_LENGTH } from '../../domain/limits';
import type { SavedCarrier, SavedRefresh } from '../storage/schemas';
import { deviceDataDeleted, stateRehydrated } from '../storage/slice';

interface SavedState {
  byId: Record<string, SavedCarrier>;
  /** Saves whose stored value is damaged. They stay on the server's watchlist. */
  unreadableIds: string[];
  lastRefresh: SavedRefresh;
  isRefreshing: boolean;
}

const initialState: SavedState = {
  byId: {},
  unreadableIds: [],
  lastRefresh: null,
  isRefreshing: false,
};

export function truncateNote(note: string): string {
  return Array.from(note.trim()).slice(0, MAX_NOTE_LENGTH).join('');
}

export const savedSlice = createSlice({
  name: 'saved',
  initialState,
  reducers: {
    carriersSaved(state, { payload }: PayloadAction<SavedCarrier[]>) {
      for (const saved of payload) state.byId[saved.carrier.id] = saved;
    },
    carriersRemoved(state, { payload: carrierIds }: PayloadAction<string[]>) {
      for (const carrierId of carrierIds) delete state.byId[carrierId];
      if (state.unreadableIds.length > 0) {
        state.unreadableIds = state.unreadableIds.filter((id) => !carrierIds.includes(id));
      }
    },
    noteChanged(state, { payload }: PayloadAction<{ carrierId: string; note: string }>) {
      const saved = state.byId[payload.carrierId];
      if (saved) saved.note = truncateNote(payload.note);
    },
    savedRefreshStarted(state) {
      state.isRefreshing = true;
    },
    savedRefreshFinished(state, { payload }: PayloadAction<SavedRefresh>) {
      state.isRefreshing = false;
      state.lastRefresh = payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(stateRehydrated, (_state, { payload }) => ({
        ...initialState,
        byId: payload.saved,
        unreadableIds: payload.unreadableSavedIds,
        lastRefresh: payload.savedRefresh ?? null,
      }))
      .addCase(deviceDataDeleted, () => initialState);
  },
});

export const {
  carriersSaved,
  carriersRemoved,
  noteChanged,
  savedRefreshStarted,
  savedRefreshFinished,
} = savedSlice.actions;
