import type { NotificationPermission } from '../../services/types';
import { useAppSelector } from '../hooks';

/** The date in London. It changes at midnight there. */
export function useToday(): string {
  return useAppSelector((state) => state.session.today);
}

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.session.isOnline);
}

export function useNotificationPermission(): NotificationPermission {
  return useAppSelector((state) => state.session.notificationPermission);
}
