import { attempt } from 'es-toolkit/util';

import { api, UNTRACKED } from '../../api/api';
import { getFailure, type ApiFailure } from '../../api/failure';
import { historyCleared } from '../history/slice';
import { createDevice } from '../storage/readStoredState';
import { deviceDataDeleted } from '../storage/slice';
import { rehydrateState } from '../storage/thunks';
import type { AppThunk } from '../types';

/** Also forgets the snapshots of carriers that are not saved, since they show what was opened. */
export function clearHistory(): AppThunk {
  return (dispatch, getState) => {
    const { checks, saved } = getState();
    const unsavedCarrierIds = Object.keys(checks).filter((id) => !(id in saved.byId));
    dispatch(historyCleared({ unsavedCarrierIds }));
  };
}

/**
 * Deletes this install from the server, then everything on the phone, handover records included.
 * The purchase belongs to the store account and is kept. Resolves to null on success.
 */
export function deleteDeviceData(): AppThunk<Promise<ApiFailure | null>> {
  return async (dispatch, getState, { services, persistence, mutexes }) => {
    if (!(await dispatch(rehydrateState()))) return { kind: 'storage' };
    // A response that arrived after the deletion would put deleted data back.
    const releases = [
      await mutexes.saved.acquire(),
      await mutexes.alerts.acquire(),
      await mutexes.device.acquire(),
    ];
    try {
      // The server goes first: without the install ID, its record could never be deleted.
      if (getState().device.stored?.isRegistered) {
        const { error } = await dispatch(api.endpoints.deleteDevice.initiate(undefined, UNTRACKED));
        if (error) return getFailure(error);
      }
      const [fileError] = attempt(services.documents.deleteCachedFiles);
      const isErased = await persistence.erase(() =>
        dispatch(deviceDataDeleted(createDevice(services.createUuid()))),
      );
      return isErased && !fileError ? null : { kind: 'storage' };
    } finally {
      releases.forEach((release) => release());
    }
  };
}
