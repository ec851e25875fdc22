import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

// Both values are null until the first check ends, which counts as online.
function reportNetworkState({ isConnected, isInternetReachable }: NetInfoState): void {
  onlineManager.setOnline(isConnected !== false && isInternetReachable !== false);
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
  reportNetworkState(await NetInfo.fetch());
}

/** Makes TanStack Query refetch the mounted queries when the app returns to the foreground. */
export function monitorForeground(): void {
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is "inactive" behind a system dialog, which is no reason to refetch afterwards.
      if (state === 'inactive') return;
      setFocused(state === 'active');
    });
    return () => subscription.remove();
  });
}
