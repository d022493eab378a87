import * as Notifications from 'expo-notifications';

import { createPush } from '../../src/services/push';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

describe('createPush', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads the permission %j as %s', async (status, expected) => {
    notifications.getPermissionsAsync.mockResolvedValue(
      status as Notifications.NotificationPermissionsStatus,
    );

    expect(await createPush().getPermission()).toBe(expected);
  });

  it('has no token in a build without push credentials', async () => {
    notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No Firebase app'));

    expect(await createPush().getToken()).toBeNull();
  });

  it.each([
    [
      { alertId: 'a', carrierId: 'ENG-CBDU1' },
      { alertId: 'a', carrierId: 'ENG-CBDU1' },
    ],
    [{}, null],
    [{ alertId: 7 }, null],
  ])('delivers the launching tap with data %j as %j', (data, expected) => {
    notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { content: { data } } },
    } as unknown as Notifications.NotificationResponse);
    const listener = jest.fn();

    createPush().onOpen(listener);

    expect(listener.mock.calls).toEqual([[expected]]);
  });
});
