import { createSlice, isAnyOf, original, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate';

import { api } from '../../api/api';
import type { Carrier, CheckSnapshot, SnapshotList } from '../../api/types';
import { mergeSnapshots, type SnapshotOrigin } from '../../domain/snapshots';
import { historyCleared } from '../history/slice';
import { carriersSaved } from '../saved/slice';
import type { Check } from '../storage/schemas';
import { deviceDataDeleted, savedChecksRehydrated, stateRehydrated } from '../storage/slice';
import { restoreChecks } from './restore';

type ChecksState = Record<string, Check>;

const initialState: ChecksState = {};

/** Reads the state as it was before this action, without creating a draft for the check. */
function getPreviousCheck(state: ChecksState, carrierId: string): Check | undefined {
  return original(state)?.[carrierId];
}

function storeSnapshot(state: ChecksState, snapshot: CheckSnapshot, origin: SnapshotOrigin): void {
  const previous = getPreviousCheck(state, snapshot.carrierId);
  // A slow batch can arrive after the same carrier was checked on Result.
  if (origin === 'stored' && previous?.snapshot && previous.snapshot.takenAt > snapshot.takenAt)
    return;
  state[snapshot.carrierId] = {
    carrier: snapshot.carrier,
    snapshot: previous ? mergeSnapshots(previous, snapshot, origin) : snapshot,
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
    snapshotListsReceived(state, { payload: lists }: PayloadAction<SnapshotList[]>) {
      for (const { snapshots, unknownCarrierIds } of lists) {
        for (const snapshot of snapshots) storeSnapshot(state, snapshot, 'stored');
        for (const carrierId of unknownCarrierIds) markRemoved(state, carrierId);
      }
    },
  },
  extraReducers: (builder) => {
    const { endpoints } = api;
    builder
      .addCase(deviceDataDeleted, () => initialState)
      .addCase(historyCleared, (state, { payload: { unsavedCarrierIds } }) => {
        for (const carrierId of unsavedCarrierIds) delete state[carrierId];
      })
      .addCase(carriersSaved, (state, { payload }) => {
        for (const { carrier } of payload) state[carrier.id] ??= { carrier, snapshot: null };
      })
      .addMatcher(isAnyOf(stateRehydrated, savedChecksRehydrated), (state, { payload }) =>
        restoreChecks(original(state) ?? initialState, payload),
      )
      .addMatcher(endpoints.getCarrier.matchFulfilled, (state, { payload }) => {
        storeSnapshot(state, payload, 'live');
      })
      .addMatcher(endpoints.getCarrier.matchRejected, (state, { payload, meta }) => {
        if (payload?.kind === 'not_found') markRemoved(state, meta.arg.originalArgs);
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

export const { carrierNotFound, snapshotListsReceived } = checksSlice.actions;
