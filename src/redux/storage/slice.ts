import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredChecks, StoredState } from './readStoredState';

export type StorageProblem = 'read_failed' | 'write_failed' | 'unreadable_data';

interface StorageState {
  /** `partial`: the screens can show, but nothing is written until the saved checks are read. */
  status: 'loading' | 'partial' | 'ready' | 'failed';
  /** The latest problem, until it has been shown to the user. */
  problem: StorageProblem | null;
}

const initialState: StorageState = { status: 'loading', problem: null };

export const stateRehydrated = createAction<StoredState>('storage/stateRehydrated');

export const savedChecksRehydrated = createAction<StoredChecks>('storage/savedChecksRehydrated');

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
    builder
      .addCase(stateRehydrated, () => ({ status: 'partial', problem: null }))
      .addCase(savedChecksRehydrated, () => ({ status: 'ready', problem: null }));
  },
  selectors: { selectIsStorageReady: (state) => state.status === 'ready' },
});

export const { storageProblemOccurred, storageProblemShown } = storageSlice.actions;
export const { selectIsStorageReady } = storageSlice.selectors;
