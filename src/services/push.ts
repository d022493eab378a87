import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import type { NotificationPermission, NotificationTarget, Push } from './types';

const CHANNEL_ID = 'alerts';

const targetSchema = z.object({ alertId: z.string(), carrierId: z.string() });

/** Android 13 shows its permission prompt only once a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Carrier alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android 13 reports `denied` before the first prompt, so `canAskAgain` decides. */
function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function getTarget(response: Notifications.NotificationResponse): NotificationTarget {
  return targetSchema.safeParse(response.notification.request.content.data).data ?? null;
}

export function createPush(): Push {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    // The call rejects in a build that has no push credentials. Local notifications still work.
    getToken: () =>
      Notifications.getDevicePushTokenAsync().then(
        (token) => String(token.data),
        () => null,
      ),

    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },

    onOpen(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener(getTarget(response));
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    async showLocal({ title, body, target }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        content: { title, body, data: target ?? {} },
        trigger: { channelId: CHANNEL_ID },
      });
    },
  };
}
