import { setupListeners } from '@reduxjs/toolkit/query';

import { getLondonDate, getNextLondonMidnight } from '../domain/dates';
import type { Unsubscribe } from '../services/types';
import { refreshAlerts } from './alerts/thunks';
import { refreshPushRegistration, resyncDevice, syncDevice } from './device/thunks';
import { selectIsPro } from './pro/selectors';
import { notifyProEnded, refreshEntitlement } from './pro/thunks';
import { refreshSavedCarriers, refreshSavedCarriersIfDue } from './saved/refresh';
import { connectivityChanged, todayChanged } from './session/slice';
import { rehydrateState } from './storage/thunks';
import type { AppThunk } from './types';
import { sendUsageCounts, trackEvent } from './usage/thunks';

const RETRY_INTERVAL_MS = 60_000;

/** Brings the phone and the server up to date with each other. */
function syncWithServer(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!(await dispatch(rehydrateState()))) return;
    void dispatch(refreshPushRegistration());
    await dispatch(refreshEntitlement());
    // The server also refuses a purchase that it cannot verify yet, so it is asked again.
    await dispatch(getState().pro.refusedToken === null ? syncDevice() : resyncDevice());
    await Promise.all([dispatch(refreshAlerts()), dispatch(refreshSavedCarriersIfDue())]);
  };
}

/** Timers do not run while the app is suspended, so the date is also read on each return. */
function watchLondonDate(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services: { clock, appActivity } }) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateDate(): void {
      const now = clock.now();
      dispatch(todayChanged(getLondonDate(now)));
      clearTimeout(timer);
      timer = setTimeout(updateDate, getNextLondonMidnight(now).getTime() - now.getTime());
    }
    updateDate();
    const unsubscribe = appActivity.onChange(updateDate);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  };
}

function watchConnectivity(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services: { network, appActivity } }) =>
    setupListeners(dispatch, (_dispatch, { onOnline, onOffline }) => {
      function updateConnectivity(isOnline: boolean): void {
        if (isOnline === getState().session.isOnline) return;
        dispatch(connectivityChanged(isOnline));
        dispatch(isOnline ? onOnline() : onOffline());
        if (isOnline) void dispatch(syncWithServer());
      }
      function readConnectivity(): void {
        void network.getIsOnline().then(updateConnectivity);
      }
      readConnectivity();
      const subscriptions = [
        network.onChange(updateConnectivity),
        appActivity.onChange(readConnectivity),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    });
}

/** Starts everything that runs while the screens are mounted. */
export function startForegroundLifecycle(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services: { appActivity, billing, push } }) => {
    const retryTimer = setInterval(() => {
      void dispatch(syncDevice());
      void dispatch(sendUsageCounts());
    }, RETRY_INTERVAL_MS);
    const subscriptions = [
      dispatch(watchLondonDate()),
      dispatch(watchConnectivity()),
      appActivity.onChange((isInForeground) => {
        void (isInForeground ? dispatch(syncWithServer()) : dispatch(sendUsageCounts()));
      }),
      billing.onEntitlementChange(() => void dispatch(refreshEntitlement())),
      push.onReceive(() => void dispatch(refreshAlerts())),
      () => clearInterval(retryTimer),
    ];
    dispatch(trackEvent('app_opened'));
    void dispatch(syncWithServer());
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/** The 12-hour task. Resolves to whether it succeeded. */
export function runBackgroundRefresh(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { persistence }) => {
    if (!(await dispatch(rehydrateState()))) return false;
    await dispatch(refreshEntitlement());
    // The server can end Pro while nothing on the phone changes.
    const syncFailure = await dispatch(resyncDevice());
    if (!selectIsPro(getState())) {
      // The task is unregistered when Pro ends, so this notifies once.
      await dispatch(notifyProEnded());
      return persistence.flush();
    }
    // Alerts go first, because the system can end the task before a long list has refreshed.
    const alertsFailure = await dispatch(refreshAlerts());
    const refreshOutcome = await dispatch(refreshSavedCarriers());
    const isStored = await persistence.flush();
    return isStored && !syncFailure && !alertsFailure && refreshOutcome === 'refreshed';
  };
}
