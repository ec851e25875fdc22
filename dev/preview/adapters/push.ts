import type { PushAdapter, PushPermission } from '@/adapters/push/types';

const PERMISSION_KEY = 'preview/push-permission';
const DEVICE_TOKEN_KEY = 'preview/push-token';

function getDeviceToken(): string {
  const token =
    localStorage.getItem(DEVICE_TOKEN_KEY) ??
    `ExponentPushToken[preview-${Math.random().toString(36).slice(2)}]`;
  localStorage.setItem(DEVICE_TOKEN_KEY, token);
  return token;
}

/** Grants permission when asked. A "push-tap" CustomEvent on `window` simulates a tap. */
export const previewPushAdapter: PushAdapter = {
  getPermission: async () =>
    (localStorage.getItem(PERMISSION_KEY) as PushPermission | null) ?? 'undetermined',

  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },

  getRegistration: async () => ({ token: getDeviceToken(), platform: 'ios' }),

  subscribeToTaps(listener) {
    const handleTap = (event: Event) => listener((event as CustomEvent).detail);
    window.addEventListener('push-tap', handleTap);
    return () => window.removeEventListener('push-tap', handleTap);
  },

  setBadgeCount: async () => {},
};
