import { onlineManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { ExpoRoot, Stack, useGlobalSearchParams, usePathname } from 'expo-router';
import { type ComponentType, type ReactElement, useEffect } from 'react';

import type { Adapters } from '@/adapters/types';
import { AppProviders } from '@/components/launch/AppProviders';
import { ToastOutlet } from '@/components/ui';
import { type CurrentUser, setCurrentUser } from '@/services/me';
import { configureSession } from '@/services/session';
import { useAuthStore } from '@/stores/auth';
import { type Role, useRoleStore } from '@/stores/role';

import { createAdapters } from './adapters';
import { API_URL, mockApi } from './api-server';
import { buildCurrentUser } from './users';

const TEST_TOKEN = 'test-token';

interface AppOptions {
  /** The path to open. */
  url?: string;
  /** The signed-in user, or null to start signed out. */
  user?: CurrentUser | null;
  role?: Role;
  isOnline?: boolean;
  adapters?: Partial<Adapters>;
}

interface ScreenOptions extends AppOptions {
  /** The screen's route, such as `requests/[id]`. It gives `url` its parameters. */
  route?: string;
}

export function setOnline(isOnline: boolean): void {
  act(() => onlineManager.setOnline(isOnline));
}

/** Puts the app in the signed-in state without a sign-in screen. */
export function signInAs(user: CurrentUser): void {
  useAuthStore.setState({ token: TEST_TOKEN });
  setCurrentUser(user);
  mockApi('get', '/me', user);
}

// The router's own renderRouter turns on fake timers, under which msw never answers, and
// replaces Reanimated with a mock that the sheets cannot use.
function createRouteContext(routes: Record<string, ComponentType>) {
  const loadRoute = (file: string) => ({
    default: routes[file.slice('./'.length, -'.tsx'.length)],
  });
  return Object.assign(loadRoute, {
    id: 'test-routes',
    keys: () => Object.keys(routes).map((route) => `./${route}.tsx`),
    resolve: (file: string) => file,
  }) as Parameters<typeof ExpoRoot>[0]['context'];
}

/** Renders `routes`, keyed by their path under `app/`, inside the app's providers. */
export function renderRoutes(routes: Record<string, ComponentType>, options: AppOptions = {}) {
  const { url = '/', user = buildCurrentUser(), role = 'traveller', isOnline = true } = options;
  const adapters = { ...createAdapters(), ...options.adapters };
  configureSession(API_URL, adapters.tokenStorage);
  onlineManager.setOnline(isOnline);
  useRoleStore.setState({ role });
  if (user) signInAs(user);

  let currentRoute = { pathname: url, params: {} };
  const Layout = routes._layout ?? DefaultLayout;

  function RecordingLayout() {
    const pathname = usePathname();
    const params = useGlobalSearchParams();
    useEffect(() => {
      currentRoute = { pathname, params };
    });
    return <Layout />;
  }

  render(
    <AppProviders adapters={adapters}>
      <ExpoRoot
        context={createRouteContext({ ...routes, _layout: RecordingLayout })}
        location={url}
      />
    </AppProviders>,
  );

  return {
    adapters,
    getPathname: () => currentRoute.pathname,
    getParams: (): Record<string, unknown> => currentRoute.params,
  };
}

/** Renders one screen or component. Every other path opens an empty screen. */
export function renderScreen(element: ReactElement, options: ScreenOptions = {}) {
  const route = options.route ?? (options.url?.slice(1).split('?')[0] || 'index');
  const EmptyScreen = () => null;
  return renderRoutes(
    { index: EmptyScreen, '[...unmatched]': EmptyScreen, [route]: () => element },
    options,
  );
}

function DefaultLayout() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ToastOutlet />
    </>
  );
}
