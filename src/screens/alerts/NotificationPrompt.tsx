import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { useNotificationSettings } from './useNotificationSettings';

/** Renders nothing once notifications are allowed. */
export function NotificationPrompt(): ReactElement | null {
  const { permission, changePermission } = useNotificationSettings();

  return permission === 'granted' ? null : (
    <Banner
      icon="notifications-off-outline"
      title="Notifications are off"
      message="Alerts still reach your inbox, but you won’t be told when one arrives."
      action={{ label: 'Turn on notifications', onPress: changePermission }}
    />
  );
}
