import type { AppThunk } from '../types';
import { createStorageReader } from './reader';
import { readChecks, readStoredState } from './readStoredState';
import {
  savedChecksRehydrated,
  selectIsStorageReady,
  stateRehydrated,
  storageProblemOccurred,
} from './slice';

/** Loads in two steps, so that Search does not wait for a long saved list's snapshots. */
function loadStoredState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, persistence }) => {
    const reader = createStorageReader(services.storage);
    const state = await readStoredState(reader, services);
    dispatch(stateRehydrated(state));
    const checks = await readChecks(reader, Object.keys(state.saved));
    const hasNewUnreadableValue = await reader.backUpUnreadableValues();
    persistence.start(reader.valuesByKey);
    dispatch(savedChecksRehydrated({ saved: state.saved, checks }));
    if (hasNewUnreadableValue) dispatch(storageProblemOccurred('unreadable_data'));
  };
}

/** Resolves to whether the stored state is loaded. After a failure, the next call tries again. */
export function rehydrateState(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { mutexes }) =>
    mutexes.rehydration.runExclusive(async () => {
      if (selectIsStorageReady(getState())) return true;
      try {
        await dispatch(loadStoredState());
        return true;
      } catch {
        dispatch(storageProblemOccurred('read_failed'));
        return false;
      }
    });
}

/** Resolves to whether the current state reached storage, and reports it if not. */
export function flushStorage(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { persistence }) => {
    const isStored = await persistence.flush();
    if (!isStored) dispatch(storageProblemOccurred('write_failed'));
    return isStored;
  };
}
