import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredState } from './readStoredState';

export type StorageProblem = 'read_failed' | 'write_failed' | 'unreadable_data';

interface StorageState {
  status: 'loading' | 'ready' | 'failed';
  /** The latest problem, until it has been shown to the user. */
  problem: StorageProblem | null;
}

const initialState: StorageState = { status: 'loading', problem: null };

export const stateRehydrated = createAction<StoredState>('storage/stateRehydrated');

/** Carries the new install's identity. */
export const deviceDataDeleted = createAction<StoredState['device']>('storage/deviceDataDeleted');

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageProblemOccurred(state, { payload }: PayloadAction<StorageProblem>) {
      state.problem = payload;
      if (payload === 'read_failed') state.status = 'failed';
    },
    storageProblemShown(state) {
      state.problem = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(stateRehydrated, () => ({ status: 'ready', problem: null }));
  },
  selectors: { selectIsStorageReady: (state) => state.status === 'ready' },
});

export const { storageProblemOccurred, storageProblemShown } = storageSlice.actions;
export const { selectIsStorageReady } = storageSlice.selectors;
