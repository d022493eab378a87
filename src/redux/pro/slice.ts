import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate';

import { api } from '../../api/api';
import type { Entitlement } from '../../services/types';
import type { ProState } from '../storage/schemas';
import { stateRehydrated } from '../storage/slice';

const initialState: ProState = { entitlement: null, refusedToken: null, hasEverBeenPro: false };

export const proSlice = createSlice({
  name: 'pro',
  initialState,
  reducers: {
    entitlementChanged(state, { payload }: PayloadAction<Entitlement | null>) {
      if (!isEqual(state.entitlement, payload)) state.entitlement = payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(stateRehydrated, (state, { payload }) =>
        state.entitlement ? state : (payload.pro ?? state),
      )
      .addMatcher(api.endpoints.putDevice.matchFulfilled, (state, { payload, meta }) => {
        state.refusedToken = payload.isPro ? null : (meta.arg.originalArgs.purchaseToken ?? null);
        state.hasEverBeenPro ||= payload.isPro;
      });
  },
});

export const { entitlementChanged } = proSlice.actions;
