import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';
import { Slot } from 'expo-router';

import { Text } from '@/components/ui';
import { queryClient } from '@/services/query-client';
import { endSession, startSession } from '@/services/session';
import { useRoleStore } from '@/stores/role';
import { buildCurrentUser, buildErrorResponse, mockApi, renderRoutes } from '@/testing';

import { NotFoundScreen } from './NotFoundScreen';
import { RootLayout } from './RootLayout';

const EmptyScreen = () => null;

const routes = {
  _layout: RootLayout,
  '+not-found': NotFoundScreen,
  '(app)/_layout': Slot,
  '(app)/index': EmptyScreen,
  '(app)/bookings/[id]': EmptyScreen,
  '(app)/respond/[requestId]': EmptyScreen,
  '(auth)/_layout': Slot,
  '(auth)/sign-in': () => <Text>Sign in</Text>,
  'magic-link': EmptyScreen,
  'profile-setup': EmptyScreen,
};

afterEach(() => jest.mocked(useLinkingURL).mockReturnValue(null));

it('opens sign-in when signed out', async () => {
  renderRoutes(routes, { user: null });

  expect(await screen.findByText('Sign in')).toBeOnTheScreen();
});

it('opens profile setup for a user without a profile', async () => {
  const user = buildCurrentUser({ is_profile_complete: false });

  const { getPathname } = renderRoutes(routes, { user });

  await waitFor(() => expect(getPathname()).toBe('/profile-setup'));
});

it('returns to sign-in when the session ends', async () => {
  renderRoutes(routes, { url: '/bookings/b1' });

  await act(endSession);

  expect(await screen.findByText('Sign in')).toBeOnTheScreen();
});

it('opens a link that arrived while signed out after sign-in', async () => {
  jest.mocked(useLinkingURL).mockReturnValue('staycall://bookings/b1');
  mockApi('get', '/me', buildCurrentUser());
  const { getPathname } = renderRoutes(routes, { user: null, url: '/bookings/b1' });
  await screen.findByText('Sign in');

  await act(() => startSession('new-token'));

  await waitFor(() => expect(getPathname()).toBe('/bookings/b1'));
});

it('switches to the host role for a link to a host screen', () => {
  renderRoutes(routes, { role: 'traveller', url: '/respond/r1' });

  expect(useRoleStore.getState().role).toBe('host');
});

it('leads home from an unknown link', async () => {
  const { getPathname } = renderRoutes(routes, { url: '/nowhere' });

  await userEvent.press(screen.getByRole('button', { name: 'Go to Staycall' }));

  await waitFor(() => expect(getPathname()).toBe('/'));
});

it('offers a retry when the account is not cached and cannot be loaded', async () => {
  renderRoutes(routes);
  mockApi('get', '/me', buildErrorResponse(500));
  await act(() => queryClient.resetQueries());
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockApi('get', '/me', buildCurrentUser());

  await userEvent.press(retryButton);

  await waitFor(() => expect(screen.queryByText('We couldn’t load your account')).toBeNull());
});
