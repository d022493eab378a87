import { showToast } from '../../components/AppToast';
import { requestNotificationPermission } from '../../redux/device/thunks';
import { useAppDispatch } from '../../redux/hooks';
import { useNotificationPermission } from '../../redux/session/hooks';
import { useServices } from '../../services/ServicesContext';
import type { NotificationPermission } from '../../services/types';

interface NotificationSettings {
  permission: NotificationPermission;
  /** Shows the system prompt or, once that has been answered, the system settings. */
  changePermission: () => void;
}

export function useNotificationSettings(): NotificationSettings {
  const dispatch = useAppDispatch();
  const { links } = useServices();
  const permission = useNotificationPermission();

  function changePermission(): void {
    const change =
      permission === 'undetermined'
        ? dispatch(requestNotificationPermission())
        : links.openSystemSettings();
    change.catch(() =>
      showToast({
        type: 'error',
        message: 'Open your phone’s settings, then Kerbcheck, then Notifications.',
      }),
    );
  }

  return { permission, changePermission };
}
