import { useEffect, useRef } from 'react';

import { requestNotificationPermission } from '../../redux/device/thunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { useIsPro } from '../../redux/pro/hooks';
import { selectSavedIds } from '../../redux/saved/selectors';
import { useNotificationPermission } from '../../redux/session/hooks';

/** Asks for notifications at the moment a Pro user first has a carrier to watch, never at launch. */
export function useFirstPermissionRequest(): void {
  const dispatch = useAppDispatch();
  const permission = useNotificationPermission();
  const hasSavedCarrier = useAppSelector((state) => selectSavedIds(state).length > 0);
  const canReceiveAlerts = useIsPro() && hasSavedCarrier;
  const isHandled = useRef(canReceiveAlerts);

  useEffect(() => {
    if (!canReceiveAlerts || isHandled.current) return;
    isHandled.current = true;
    if (permission === 'undetermined') void dispatch(requestNotificationPermission());
  }, [dispatch, canReceiveAlerts, permission]);
}
