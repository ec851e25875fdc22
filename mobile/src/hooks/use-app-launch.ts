import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import type { TokenStorageAdapter } from '@/adapters/token-storage/types';
import { monitorConnectivity, monitorForeground } from '@/services/connectivity';
import { persistOfflineCache } from '@/services/offline-cache';
import { configureSession, restoreSession } from '@/services/session';
import { appFonts } from '@/theme';

/** Returns true once the fonts, the network state and the stored session are loaded. */
export function useAppLaunch(apiUrl: string, tokenStorage: TokenStorageAdapter): boolean {
  const [areFontsLoaded, fontError] = useFonts(appFonts);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    configureSession(apiUrl, tokenStorage);
    monitorForeground();
    // A failed step leaves the app signed out or assumed online, never stuck on the splash screen.
    void Promise.allSettled([monitorConnectivity(apiUrl), restoreSession()]).then(() =>
      setIsRestored(true),
    );
  }, [apiUrl, tokenStorage]);

  useEffect(() => (isRestored ? persistOfflineCache() : undefined), [isRestored]);

  return isRestored && (areFontsLoaded || fontError !== null);
}
