import * as Notifications from 'expo-notifications';

import { createPush } from '../../src/services/push';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/NotificationPermissions.types'),
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const { AndroidImportance, IosAuthorizationStatus } = Notifications;
const target = { alertId: 'a', carrierId: 'ENG-CBDU1' };

function buildPermissions(fields: object) {
  return { canAskAgain: true, ...fields } as Notifications.NotificationPermissionsStatus;
}

function buildResponse(data: object, identifier = 'notification-1') {
  const request = { identifier, content: { data } };
  return { notification: { request } } as unknown as Notifications.NotificationResponse;
}

function emitResponse(response: Notifications.NotificationResponse) {
  notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

beforeEach(() => jest.resetAllMocks());

describe('the notification permission', () => {
  it.each([
    [{ granted: true, status: 'granted' }, 'granted'],
    [{ granted: false, ios: { status: IosAuthorizationStatus.PROVISIONAL } }, 'granted'],
    [{ granted: false, status: 'denied' }, 'undetermined'],
    [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
    [{ granted: true, status: 'denied' }, 'denied'],
  ])('for %j is %s', async (fields, expected) => {
    notifications.getPermissionsAsync.mockResolvedValue(buildPermissions(fields));

    expect(await createPush().getPermission()).toBe(expected);
  });

  it('is denied when the user has turned off the Android channel', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(buildPermissions({ granted: true }));
    notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: AndroidImportance.NONE,
    } as Notifications.NotificationChannel);

    expect(await createPush().getPermission()).toBe('denied');
  });

  it('is requested only once the channel exists', async () => {
    notifications.requestPermissionsAsync.mockImplementation(async () =>
      buildPermissions({
        granted: notifications.setNotificationChannelAsync.mock.calls.length > 0,
      }),
    );

    expect(await createPush().requestPermission()).toBe('granted');
  });
});

describe('a notification', () => {
  it('has no token in a build without push credentials', async () => {
    notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No Firebase app'));

    expect(await createPush().getToken()).toBeNull();
  });

  it('is raised locally with its target, on the channel that was created', async () => {
    await createPush().showLocal({ title: 'Title', body: 'Body', target });

    const channelId = notifications.setNotificationChannelAsync.mock.lastCall?.[0];
    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { title: 'Title', body: 'Body', data: target },
      trigger: { channelId },
    });
  });
});

describe('a tap', () => {
  it.each([
    [target, target],
    [{}, null],
    [{ alertId: 7 }, null],
  ])('that launched the app with data %j is delivered as %j', (data, expected) => {
    notifications.getLastNotificationResponse.mockReturnValue(buildResponse(data));
    const listener = jest.fn();

    createPush().onOpen(listener);

    expect(listener.mock.calls).toEqual([[expected]]);
  });

  it('is delivered once when it also arrives as an event', () => {
    notifications.getLastNotificationResponse.mockReturnValue(buildResponse(target));
    const listener = jest.fn();
    createPush().onOpen(listener);

    emitResponse(buildResponse(target));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('on another notification is delivered too', () => {
    notifications.getLastNotificationResponse.mockReturnValue(buildResponse(target));
    const listener = jest.fn();
    createPush().onOpen(listener);

    emitResponse(buildResponse({}, 'notification-2'));

    expect(listener.mock.calls).toEqual([[target], [null]]);
  });
});
