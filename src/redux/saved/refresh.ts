import { chunk } from 'es-toolkit/array';

import { api, UNTRACKED } from '../../api/api';
import { getFailure } from '../../api/failure';
import type { SnapshotList } from '../../api/types';
import { FREE_SAVED_LIMIT } from '../../domain/limits';
import { snapshotListsReceived } from '../checks/slice';
import { selectIsPro } from '../pro/selectors';
import type { AppThunk, RootState } from '../types';
import { selectSavedIds } from './selectors';
import { savedRefreshFinished, savedRefreshStarted } from './slice';

/** Small enough for a response to arrive within the timeout on a weak signal. */
const CARRIERS_PER_REQUEST = 200;

/** Each update sorts and stores the whole list, so one per request would take quadratic time. */
const MAX_STORE_UPDATE_COUNT = 5;

const AUTOMATIC_REFRESH_INTERVAL_MS = 60 * 60 * 1000;

/** `pro_required`: Pro has ended, and the list is longer than the free limit. */
type RefreshOutcome = 'refreshed' | 'failed' | 'pro_required';

function selectCanRefresh(state: RootState): boolean {
  return selectIsPro(state) || selectSavedIds(state).length <= FREE_SAVED_LIMIT;
}

/** Resolves to the number of carriers that could not be fetched. */
function fetchSnapshots(carrierIds: string[]): AppThunk<Promise<number>> {
  return async (dispatch) => {
    const batches = chunk(carrierIds, CARRIERS_PER_REQUEST);
    const listsPerUpdate = Math.ceil(batches.length / MAX_STORE_UPDATE_COUNT);
    const lists: SnapshotList[] = [];
    let fetchedCount = 0;
    for (const batch of batches) {
      const { data, error } = await dispatch(
        api.endpoints.listSnapshots.initiate(batch, UNTRACKED),
      );
      if (data) {
        lists.push(data);
        fetchedCount += batch.length;
      }
      if (lists.length === listsPerUpdate) dispatch(snapshotListsReceived(lists.splice(0)));
      // Each remaining batch would wait for the same failure.
      const failureKind = getFailure(error)?.kind;
      if (failureKind === 'offline' || failureKind === 'timeout') break;
    }
    dispatch(snapshotListsReceived(lists));
    return carrierIds.length - fetchedCount;
  };
}

/** Re-checks the whole list, and records how many re-checks failed. */
export function refreshSavedCarriers(): AppThunk<Promise<RefreshOutcome>> {
  return (dispatch, getState, { services: { clock }, mutexes }) =>
    mutexes.saved.runExclusive(async (): Promise<RefreshOutcome> => {
      if (!selectCanRefresh(getState())) return 'pro_required';
      const carrierIds = selectSavedIds(getState());
      if (carrierIds.length === 0) return 'refreshed';
      dispatch(savedRefreshStarted());
      const failedCount = await dispatch(fetchSnapshots(carrierIds));
      const finishedAt = clock.now().toISOString();
      dispatch(savedRefreshFinished({ finishedAt, carrierCount: carrierIds.length, failedCount }));
      return failedCount === 0 ? 'refreshed' : 'failed';
    });
}

/** Without a re-check, Saved would stay green beside an alert about the same carrier. */
function selectOutdatedIds(state: RootState): string[] {
  const getTakenAt = (id: string): string => state.checks[id]?.snapshot?.takenAt ?? '';
  const alertedIds = new Set(
    state.alerts.inbox
      .filter((alert) => alert.createdAt > getTakenAt(alert.carrierId))
      .map((alert) => alert.carrierId),
  );
  return selectSavedIds(state).filter((id) => getTakenAt(id) === '' || alertedIds.has(id));
}

/** Re-checks the saved carriers that have no snapshot, or an alert that is newer than it. */
export function refreshOutdatedSnapshots(): AppThunk<Promise<void>> {
  return (dispatch, getState, { mutexes }) =>
    mutexes.saved.runExclusive(async () => {
      await mutexes.rehydration.waitForUnlock();
      const state = getState();
      if (selectCanRefresh(state)) await dispatch(fetchSnapshots(selectOutdatedIds(state)));
    });
}

/** Automatic re-checks of the whole list are part of Pro. */
export function refreshSavedCarriersIfDue(): AppThunk<Promise<unknown>> {
  return (dispatch, getState, { services: { clock } }) => {
    const { lastRefresh, isRefreshing } = getState().saved;
    const isRecent =
      lastRefresh?.failedCount === 0 &&
      clock.now().getTime() - Date.parse(lastRefresh.finishedAt) < AUTOMATIC_REFRESH_INTERVAL_MS;
    const isDue = selectIsPro(getState()) && !isRecent && !isRefreshing;
    return isDue ? dispatch(refreshSavedCarriers()) : dispatch(refreshOutdatedSnapshots());
  };
}
