import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { startLiveUpdates } from '@/services/socket/live-updates';
import { useAuthStore } from '@/stores/auth';

import { useIsOnline } from './use-is-online';

/** Holds the socket while the app is online and in the foreground; a return reconnects at once. */
export function useLiveUpdates(): void {
  const token = useAuthStore((state) => state.token);
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (token && isOnline && isForeground) return startLiveUpdates(token);
  }, [token, isOnline, isForeground]);
}
