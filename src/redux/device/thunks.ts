import { isEqual } from 'es-toolkit/predicate';

import { api, UNTRACKED } from '../../api/api';
import { getFailure, type ApiFailure } from '../../api/failure';
import type { NotificationPermission } from '../../services/types';
import { selectIsPro } from '../pro/selectors';
import { notificationPermissionChanged } from '../session/slice';
import { selectIsStorageReady } from '../storage/slice';
import type { AppThunk } from '../types';
import { selectDeviceUpdate } from './selectors';
import { pushTokenChanged } from './slice';

/**
 * - `lazy` sends a change, but does not register an install that has saved nothing.
 * - `required` sends a change.
 * - `forced` sends even if nothing changed.
 */
type SyncMode = 'lazy' | 'required' | 'forced';

/** Sends the watchlist, settings and purchase. Resolves to null if the server is up to date. */
export function syncDevice(mode: SyncMode = 'lazy'): AppThunk<Promise<ApiFailure | null>> {
  return (dispatch, getState, { mutexes }) =>
    mutexes.device.runExclusive(async (): Promise<ApiFailure | null> => {
      await mutexes.rehydration.waitForUnlock();
      const { stored, syncedUpdate } = getState().device;
      if (stored === null || !selectIsStorageReady(getState())) return { kind: 'storage' };
      const update = selectDeviceUpdate(getState());
      if (mode === 'lazy' && !stored.isRegistered && update.watchlist.length === 0) return null;
      if (mode !== 'forced' && isEqual(update, syncedUpdate)) return null;
      const { error } = await dispatch(api.endpoints.putDevice.initiate(update, UNTRACKED));
      return getFailure(error);
    });
}

/** Asks the server about the purchase again, without registering an install that has saved nothing. */
export function resyncDevice(): AppThunk<Promise<ApiFailure | null>> {
  return (dispatch, getState) =>
    dispatch(syncDevice(getState().device.stored?.isRegistered ? 'forced' : 'lazy'));
}

/** Reads the notification permission, which the user can change in the system settings. */
export function refreshPushRegistration(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { push } }) => {
    const permission = await push.getPermission();
    dispatch(notificationPermissionChanged(permission));
    // With a token the server would mark alerts as pushed, although none could be shown.
    if (permission !== 'granted' || !selectIsPro(getState())) {
      dispatch(pushTokenChanged(null));
      return;
    }
    const token = await push.getToken();
    if (token !== null) dispatch(pushTokenChanged(token));
  };
}

/** Shows the system prompt, unless the user has already answered it. */
export function requestNotificationPermission(): AppThunk<Promise<NotificationPermission>> {
  return async (dispatch, _getState, { services: { push } }) => {
    const permission = await push.requestPermission();
    dispatch(notificationPermissionChanged(permission));
    void dispatch(refreshPushRegistration());
    return permission;
  };
}
