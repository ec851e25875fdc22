import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { devicePushAdapter } from './device-push';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[phone]' })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

const notification = {
  request: { identifier: 'push-1', content: { title: 'Maya', body: 'Hello', data: { id: 1 } } },
} as unknown as Notifications.Notification;

function setProjectId(projectId: string | undefined) {
  Object.assign(Constants, { expoConfig: { extra: { eas: { projectId } } } });
}

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the status %j is %s', async (status, permission) => {
  notifications.getPermissionsAsync.mockResolvedValue(
    status as Notifications.NotificationPermissionsStatus,
  );

  expect(await devicePushAdapter.getPermission()).toBe(permission);
});

it('only Android creates a channel when asking for permission', async () => {
  notifications.setNotificationChannelAsync.mockClear();

  await devicePushAdapter.requestPermission();

  const channelIds = notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ android: ['default'], default: [] }));
});

it('a build without a project id has no registration', async () => {
  setProjectId(undefined);

  expect(await devicePushAdapter.getRegistration()).toBeNull();
});

it('the registration has the token and the platform', async () => {
  setProjectId('project-1');

  expect(await devicePushAdapter.getRegistration()).toEqual({
    token: 'ExponentPushToken[phone]',
    platform: Platform.OS,
  });
});

it('a launch tap that is also sent to the listener is reported once', () => {
  const response = { notification, actionIdentifier: 'default' };
  notifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  devicePushAdapter.subscribeToTaps(listener);
  notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);

  expect(listener.mock.calls).toEqual([[{ id: 1 }]]);
});

it('a foreground push goes to the listener instead of a system banner', async () => {
  const listener = jest.fn();
  devicePushAdapter.subscribeToForegroundMessages(listener);

  const handler = notifications.setNotificationHandler.mock.lastCall?.[0];
  const behavior = await handler?.handleNotification(notification);

  expect(listener).toHaveBeenCalledWith({ title: 'Maya', body: 'Hello', data: { id: 1 } });
  expect(behavior?.shouldShowBanner).toBe(false);
});
