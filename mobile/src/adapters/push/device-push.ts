import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { i18n } from '@/locales/i18n';

import type { PushAdapter, PushPermission } from './types';

// The server addresses every push to this Android channel.
const CHANNEL_ID = 'default';

const NO_PRESENTATION: Notifications.NotificationBehavior = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

// The tap that launches the app can arrive both as the last response and through the listener.
let lastTappedId: string | undefined;

function toPushPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** Android 13 and later show no permission dialog until the app has a channel. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('channelName', { ns: 'notifications' }),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const devicePushAdapter: PushAdapter = {
  getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createAndroidChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  async getRegistration() {
    const projectId: unknown = Constants.expoConfig?.extra?.eas?.projectId;
    if (typeof projectId !== 'string') return null;
    await createAndroidChannel();
    const { data: token } = await Notifications.getExpoPushTokenAsync({ projectId });
    return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  subscribeToTaps(listener) {
    function handleResponse({ notification: { request } }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      if (request.identifier === lastTappedId) return;
      lastTappedId = request.identifier;
      listener(request.content.data);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  subscribeToForegroundMessages(listener) {
    Notifications.setNotificationHandler({
      async handleNotification({ request: { content } }) {
        listener({ title: content.title ?? '', body: content.body ?? '', data: content.data });
        return NO_PRESENTATION;
      },
    });
    return () => Notifications.setNotificationHandler(null);
  },

  async setBadgeCount(count) {
    await Notifications.setBadgeCountAsync(count);
  },

  async clearDelivered() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.setBadgeCountAsync(0);
  },
};
