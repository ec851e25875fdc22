import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { ToastOutlet } from '@/components/ui';
import { useCurrentUser } from '@/services/me';
import { useAuthStore } from '@/stores/auth';
import { ThemeProvider } from '@/theme';

import { AccountLoadingScreen } from './AccountLoadingScreen';
import { RootNavigator } from './RootNavigator';

export function RootLayout() {
  const isSignedIn = useAuthStore((state) => state.token !== null);
  const { data: user } = useCurrentUser();

  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeProvider>
      <StatusBar style="auto" />
      {isSignedIn && !user ? (
        <AccountLoadingScreen />
      ) : (
        <RootNavigator isSignedIn={isSignedIn} hasProfile={user?.is_profile_complete ?? false} />
      )}
      <ToastOutlet />
    </ThemeProvider>
  );
}
