import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { ApiFailure } from '../../api/failure';
import type { Alert } from '../../api/types';
import { useServices } from '../../services/ServicesContext';
import type { NotificationTarget } from '../../services/types';
import { useAppDispatch, useAppSelector } from '../hooks';
import { markAlertsRead, refreshAlerts } from './thunks';

export function useUnreadAlertCount(): number {
  return useAppSelector((state) => state.alerts.inbox.filter((alert) => !alert.read).length);
}

interface AlertInbox {
  /** Newest first. */
  alerts: Alert[];
  isRefreshing: boolean;
  failure: ApiFailure | null;
  refresh: () => void;
}

/** The cached inbox, refreshed behind it on mount. */
export function useAlertInbox(): AlertInbox {
  const dispatch = useAppDispatch();
  const alerts = useAppSelector((state) => state.alerts.inbox);
  const [isRefreshing, setIsRefreshing] = useState(true);
  const [failure, setFailure] = useState<ApiFailure | null>(null);

  const fetchAlerts = useCallback(() => {
    void dispatch(refreshAlerts()).then((result) => {
      setFailure(result);
      setIsRefreshing(false);
    });
  }, [dispatch]);
  useEffect(fetchAlerts, [fetchAlerts]);

  return {
    alerts,
    isRefreshing,
    failure,
    refresh() {
      setIsRefreshing(true);
      fetchAlerts();
    },
  };
}

/**
 * Marks a tapped notification's alert as read and calls `onOpen`. The tap that launched the app
 * is delivered on mount, so mount this once navigation is ready.
 */
export function useNotificationOpen(onOpen: (target: NotificationTarget) => void): void {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const handleOpen = useEffectEvent((target: NotificationTarget) => {
    if (target) void dispatch(markAlertsRead([target.alertId]));
    onOpen(target);
  });

  useEffect(() => push.onOpen((target) => handleOpen(target)), [push]);
}
