import { StackActions } from '@react-navigation/native';

import { showToast } from '../components/AppToast';
import { useNotificationOpen } from '../redux/alerts/hooks';
import { useStorageProblems } from '../redux/storage/hooks';
import { useFirstPermissionRequest } from '../screens/alerts/useFirstPermissionRequest';
import type { NotificationTarget } from '../services/types';
import { navigationRef } from './navigationRef';

function openNotificationTarget(target: NotificationTarget): void {
  if (target === null) {
    navigationRef.navigate('Alerts');
    return;
  }
  // A Result that is already open for this carrier predates the alert, so a new one is pushed.
  navigationRef.dispatch(StackActions.push('Result', { carrierId: target.carrierId }));
}

/** Runs the effects that last as long as the app and may navigate. */
export function AppEffects(): null {
  useNotificationOpen(openNotificationTarget);
  useFirstPermissionRequest();
  useStorageProblems((message) => showToast({ type: 'error', message }));
  return null;
}
