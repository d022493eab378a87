import { api, UNTRACKED } from '../../api/api';
import { getFailure, type ApiFailure } from '../../api/failure';
import { describeNotification } from '../../domain/alerts';
import { selectIsPro } from '../pro/selectors';
import { refreshOutdatedSnapshots } from '../saved/refresh';
import type { AppThunk } from '../types';
import { alertsNotified, alertsRead } from './slice';

/** The limit of POST /alerts/read. */
const MAX_READ_ID_COUNT = 500;

function sendPendingReads(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const alertIds = getState().alerts.pendingReadIds.slice(0, MAX_READ_ID_COUNT);
    if (alertIds.length > 0) {
      await dispatch(api.endpoints.markAlertsRead.initiate(alertIds, UNTRACKED));
    }
  };
}

/** Raises one local notification for the alerts that the server did not push. */
function notifyUnpushedAlerts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { push } }) => {
    const { inbox, notifiedIds } = getState().alerts;
    const alerts = inbox.filter(
      (alert) => alert.pushedAt === null && !alert.read && !notifiedIds.includes(alert.id),
    );
    const [first, ...others] = alerts;
    if (first === undefined) return;
    if (selectIsPro(getState()) && (await push.getPermission()) === 'granted') {
      const target = others.length === 0 ? { alertId: first.id, carrierId: first.carrierId } : null;
      await push.showLocal({ ...describeNotification([first, ...others]), target });
    }
    dispatch(alertsNotified(alerts.map((alert) => alert.id)));
  };
}

/** Resolves to null on success. */
export function refreshAlerts(): AppThunk<Promise<ApiFailure | null>> {
  return (dispatch, getState, { mutexes }) =>
    mutexes.alerts.runExclusive(async (): Promise<ApiFailure | null> => {
      const device = getState().device.stored;
      if (device === null) return { kind: 'storage' };
      if (!device.isRegistered) return null;
      await dispatch(sendPendingReads());
      const { error } = await dispatch(api.endpoints.listAlerts.initiate(undefined, UNTRACKED));
      if (error) return getFailure(error);
      void dispatch(refreshOutdatedSnapshots());
      // If the notification fails, its alerts stay unnotified and the next refresh tries again.
      await dispatch(notifyUnpushedAlerts()).catch(() => undefined);
      return null;
    });
}

/** Takes effect at once. If the server cannot be reached, it is told at the next refresh. */
export function markAlertsRead(alertIds: string[]): AppThunk<Promise<void>> {
  return (dispatch, _getState, { mutexes }) => {
    dispatch(alertsRead(alertIds));
    return mutexes.alerts.runExclusive(() => dispatch(sendPendingReads()));
  };
}
