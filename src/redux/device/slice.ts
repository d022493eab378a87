import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api } from '../../api/api';
import type { DeviceUpdate } from '../../api/types';
import type { StoredState } from '../storage/readStoredState';
import { deviceDataDeleted, stateRehydrated } from '../storage/slice';

interface DeviceState {
  /** Null until rehydration has succeeded. */
  stored: StoredState['device'] | null;
  /** What the server is known to hold. It is not persisted, so each launch syncs once. */
  syncedUpdate: DeviceUpdate | null;
}

const initialState: DeviceState = { stored: null, syncedUpdate: null };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    pushTokenChanged(state, { payload }: PayloadAction<string | null>) {
      if (state.stored) state.stored.pushToken = payload;
    },
  },
  extraReducers: (builder) => {
    const { putDevice, deleteDevice } = api.endpoints;
    builder
      .addCase(stateRehydrated, (_state, { payload }) => ({
        ...initialState,
        stored: payload.device,
      }))
      .addCase(deviceDataDeleted, (_state, { payload }) => ({ ...initialState, stored: payload }))
      // The server can apply a request whose response is lost, so its state is unknown from here.
      .addMatcher(isAnyOf(putDevice.matchPending, deleteDevice.matchPending), (state) => {
        if (state.stored) state.stored.isRegistered = true;
        state.syncedUpdate = null;
      })
      .addMatcher(putDevice.matchFulfilled, (state, { meta }) => {
        state.syncedUpdate = meta.arg.originalArgs;
      });
  },
});

export const { pushTokenChanged } = deviceSlice.actions;
