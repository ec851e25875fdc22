import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager, type QueryCacheNotifyEvent } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { NetworkError } from './api-error';
import { queryClient } from './query-client';

function reportNetworkState({ isConnected, isInternetReachable }: NetInfoState): void {
  // `isInternetReachable` is null during a check. The last state, at launch online, then holds.
  const isOnline = isConnected === false ? false : isInternetReachable;
  if (isOnline !== null) onlineManager.setOnline(isOnline);
}

// NetInfo checks once a minute, and a phone without signal often still counts as connected.
function recheckAfterFailedRequest(event: QueryCacheNotifyEvent): void {
  if (event.type !== 'updated' || event.action.type !== 'failed') return;
  if (event.action.error instanceof NetworkError) void NetInfo.refresh();
}

/** Feeds the network state to TanStack Query, and resolves once the first state is known. */
export async function monitorConnectivity(apiUrl: string): Promise<void> {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    // Any response proves the connection. A failing server is an error state, not "Offline".
    reachabilityTest: async () => true,
  });
  onlineManager.setEventListener(() => NetInfo.addEventListener(reportNetworkState));
  queryClient.getQueryCache().subscribe(recheckAfterFailedRequest);
  reportNetworkState(await NetInfo.fetch());
}

/** Makes TanStack Query refetch the mounted queries when the app returns to the foreground. */
export function monitorForeground(): void {
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is "inactive" behind a system dialog, which is no reason to refetch afterwards.
      if (state === 'inactive') return;
      setFocused(state === 'active');
      // The check that the system interrupted in the background has reported "unreachable".
      if (state === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}
