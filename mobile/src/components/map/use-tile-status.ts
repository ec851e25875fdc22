import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';

export const TILE_TIMEOUT_MS = 10_000;

/**
 * react-native-maps has no tile error event, so a timeout stands in for one. Offline counts as
 * failed at once, since iOS reports tiles as loaded also when they failed.
 */
export function useTileStatus() {
  const isOnline = useIsOnline();
  // A map on a covered screen is detached and loads nothing, so its timeout does not run.
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'timedOut'>('loading');

  useEffect(() => {
    if (status !== 'loading' || !isOnline || !isFocused) return;
    const timer = setTimeout(() => setStatus('timedOut'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, isOnline, isFocused]);

  return {
    hasFailed: !isOnline || status === 'timedOut',
    canRetry: isOnline,
    markLoaded: () => setStatus('loaded'),
    retry: () => setStatus('loading'),
  };
}
