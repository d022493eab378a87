import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate';

import { api } from '../../api/api';
import type { Carrier, CheckSnapshot } from '../../api/types';
import { mergeSnapshots, type SnapshotOrigin } from '../../domain/snapshots';
import { historyCleared } from '../history/slice';
import { carriersSaved } from '../saved/slice';
import type { Check } from '../storage/schemas';
import { deviceDataDeleted, stateRehydrated } from '../storage/slice';

type ChecksState = Record<string, Check>;

const initialState: ChecksState = {};

/** Reads the state as it was before this action, without creating a draft for the check. */
function getPreviousCheck(state: ChecksState, carrierId: string): Check | undefined {
  return original(state)?.[carrierId];
}

function storeSnapshot(state: ChecksState, snapshot: CheckSnapshot, origin: SnapshotOrigin): void {
  const previous = getPreviousCheck(state, snapshot.carrierId)?.snapshot ?? null;
  // A slow batch can arrive after the same carrier was checked on Result.
  if (origin === 'stored' && previous && previous.takenAt > snapshot.takenAt) return;
  state[snapshot.carrierId] = {
    carrier: snapshot.carrier,
    snapshot: mergeSnapshots(previous, snapshot, origin),
  };
}

function updateRows(state: ChecksState, carriers: Carrier[]): void {
  for (const carrier of carriers) {
    const check = getPreviousCheck(state, carrier.id);
    if (check && !isEqual(check.carrier, carrier)) state[carrier.id] = { ...check, carrier };
  }
}

function markRemoved(state: ChecksState, carrierId: string): void {
  const check = state[carrierId];
  if (check) check.carrier.regStatus = 'removed';
}

export const checksSlice = createSlice({
  name: 'checks',
  initialState,
  reducers: {
    /** The server no longer knows a carrier that is known here only from a search row. */
    carrierNotFound(state, { payload: carrier }: PayloadAction<Carrier>) {
      state[carrier.id] ??= { carrier: { ...carrier, regStatus: 'removed' }, snapshot: null };
    },
  },
  extraReducers: (builder) => {
    const { endpoints } = api;
    builder
      .addCase(stateRehydrated, (state, { payload }) => {
        const { checks, saved } = payload;
        const fallbacks = Object.entries(saved).map(([id, { carrier }]): [string, Check] => [
          id,
          { carrier, snapshot: null },
        ]);
        return { ...Object.fromEntries(fallbacks), ...checks, ...original(state) };
      })
      .addCase(deviceDataDeleted, () => initialState)
      .addCase(historyCleared, (state, { payload: { unsavedCarrierIds } }) => {
        for (const carrierId of unsavedCarrierIds) delete state[carrierId];
      })
      .addCase(carriersSaved, (state, { payload }) => {
        for (const { carrier } of payload) state[carrier.id] ??= { carrier, snapshot: null };
      })
      .addMatcher(endpoints.getCarrier.matchFulfilled, (state, { payload }) => {
        storeSnapshot(state, payload, 'live');
      })
      .addMatcher(endpoints.getCarrier.matchRejected, (state, { payload, meta }) => {
        if (payload?.kind === 'not_found') markRemoved(state, meta.arg.originalArgs);
      })
      .addMatcher(endpoints.listSnapshots.matchFulfilled, (state, { payload }) => {
        for (const snapshot of payload.snapshots) storeSnapshot(state, snapshot, 'stored');
        for (const carrierId of payload.unknownCarrierIds) markRemoved(state, carrierId);
      })
      .addMatcher(endpoints.searchCarriers.matchFulfilled, (state, { payload, meta }) => {
        // When a further page arrives, the payload repeats the earlier, older ones.
        const isFurtherPage = 'direction' in meta.arg && meta.arg.direction === 'forward';
        const pages = isFurtherPage ? payload.pages.slice(-1) : payload.pages;
        updateRows(
          state,
          pages.flatMap((page) => page.results),
        );
      })
      .addMatcher(endpoints.listRecent.matchFulfilled, (state, { payload }) => {
        updateRows(state, payload.carriers);
      })
      .addMatcher(endpoints.getNationStats.matchFulfilled, (state, { payload }) => {
        updateRows(state, payload.upcomingExpiries ?? []);
      })
      .addMatcher(endpoints.matchImport.matchFulfilled, (state, { payload }) => {
        updateRows(
          state,
          payload.rows.flatMap((row) => row.candidates),
        );
      });
  },
});

export const { carrierNotFound } = checksSlice.actions;
