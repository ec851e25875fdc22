import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushAdapter, PushPermission } from './types';

function toPushPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

export const devicePushAdapter: PushAdapter = {
  getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),

  requestPermission: async () => toPushPermission(await Notifications.requestPermissionsAsync()),

  async getRegistration() {
    const projectId: unknown = Constants.expoConfig?.extra?.eas?.projectId;
    if (typeof projectId !== 'string') return null;
    try {
      const { data: token } = await Notifications.getExpoPushTokenAsync({ projectId });
      return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    } catch {
      // Simulators and Expo Go on Android have no push token. The app works without one.
      return null;
    }
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  async setBadgeCount(count) {
    await Notifications.setBadgeCountAsync(count);
  },
};
