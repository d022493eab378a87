import type { AppThunk } from '../types';
import { readStoredState } from './readStoredState';
import { selectIsStorageReady, stateRehydrated, storageProblemOccurred } from './slice';

/** Resolves to whether the stored state is loaded. After a failure, the next call tries again. */
export function rehydrate(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { services, persistence, mutexes }) =>
    mutexes.rehydration.runExclusive(async () => {
      if (selectIsStorageReady(getState())) return true;
      const result = await readStoredState(services).catch(() => null);
      if (result === null) {
        dispatch(storageProblemOccurred('read_failed'));
        return false;
      }
      persistence.start(result.valuesByKey);
      dispatch(stateRehydrated(result.state));
      if (result.hasNewUnreadableKey) dispatch(storageProblemOccurred('unreadable_data'));
      return true;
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
