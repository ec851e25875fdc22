import './global.css';
import './locales/i18n';

import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import type { Adapters } from '@/adapters/types';
import { AppProviders } from '@/components/launch/AppProviders';
import { useAppLaunch } from '@/hooks/use-app-launch';

// The root layout hides it once there is a screen to show.
void SplashScreen.preventAutoHideAsync();

const routes = require.context('./app');

interface AppRootProps {
  adapters: Adapters;
  /** The API's address, without a trailing slash. */
  apiUrl: string;
}

/** The whole app. Each entry point renders it with its own adapters. */
export function AppRoot({ adapters, apiUrl }: AppRootProps) {
  const isLaunched = useAppLaunch(apiUrl, adapters.tokenStorage);
  if (!isLaunched) return null;

  return (
    <AppProviders adapters={adapters}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
