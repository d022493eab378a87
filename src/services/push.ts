import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import type { NotificationPermission, NotificationTarget, Push } from './types';

type PermissionsStatus = Notifications.NotificationPermissionsStatus;

const CHANNEL_ID = 'alerts';

const targetSchema = z.object({ alertId: z.string(), carrierId: z.string() });

/** Android 13 shows its permission prompt only once a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Carrier alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** On Android the user can turn off the channel, or the app's notifications, and stay `granted`. */
async function isTurnedOff({ status }: PermissionsStatus): Promise<boolean> {
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return (
    status === Notifications.PermissionStatus.DENIED ||
    channel?.importance === Notifications.AndroidImportance.NONE
  );
}

async function resolvePermission(permissions: PermissionsStatus): Promise<NotificationPermission> {
  if (permissions.granted) return (await isTurnedOff(permissions)) ? 'denied' : 'granted';
  if (permissions.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL)
    return 'granted';
  // Android 13 reports `denied` before the first prompt, so `canAskAgain` decides.
  return permissions.canAskAgain ? 'undetermined' : 'denied';
}

function getTarget(response: Notifications.NotificationResponse): NotificationTarget {
  return targetSchema.safeParse(response.notification.request.content.data).data ?? null;
}

export function createPush(): Push {
  let lastOpenedId: string | undefined;
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => resolvePermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      return resolvePermission(await Notifications.requestPermissionsAsync());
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
        // A tap during launch is both the last response and an event.
        const { identifier } = response.notification.request;
        if (identifier === lastOpenedId) return;
        lastOpenedId = identifier;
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
