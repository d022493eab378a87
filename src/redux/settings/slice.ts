import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LeadDays } from '../../api/types';
import type { Settings } from '../storage/schemas';
import { deviceDataDeleted, stateRehydrated } from '../storage/slice';

const initialState: Settings = { leadDays: 30, isDiagnosticsEnabled: true };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    leadDaysChanged(state, { payload }: PayloadAction<LeadDays>) {
      state.leadDays = payload;
    },
    diagnosticsToggled(state, { payload: isEnabled }: PayloadAction<boolean>) {
      state.isDiagnosticsEnabled = isEnabled;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(stateRehydrated, (state, { payload }) => payload.settings ?? state)
      // Deleting data must not opt the user back in to diagnostics.
      .addCase(deviceDataDeleted, ({ isDiagnosticsEnabled }) => ({
        ...initialState,
        isDiagnosticsEnabled,
      }));
  },
});

export const { leadDaysChanged, diagnosticsToggled } = settingsSlice.actions;
