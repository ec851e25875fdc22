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

function subscribeToWindowEvent<Detail>(name: string, listener: (detail: Detail) => void) {
  const handleEvent = (event: Event) => listener((event as CustomEvent<Detail>).detail);
  window.addEventListener(name, handleEvent);
  return () => window.removeEventListener(name, handleEvent);
}

/**
 * Grants permission when asked. On `window`, a "push-tap" CustomEvent simulates a tap and a
 * "push-message" one an arrival.
 */
export const previewPushAdapter: PushAdapter = {
  getPermission: async () =>
    (localStorage.getItem(PERMISSION_KEY) as PushPermission | null) ?? 'undetermined',

  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },

  openSettings: async () => localStorage.setItem(PERMISSION_KEY, 'granted'),
  getRegistration: async () => ({ token: getDeviceToken(), platform: 'ios' }),
  subscribeToTaps: (listener) => subscribeToWindowEvent('push-tap', listener),
  subscribeToForegroundMessages: (listener) => subscribeToWindowEvent('push-message', listener),
  setBadgeCount: async () => {},
  clearDelivered: async () => {},
};
