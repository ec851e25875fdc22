import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildCurrentUser, buildErrorResponse, mockApi, renderScreen, setOnline } from '@/testing';

import { MagicLinkScreen } from './MagicLinkScreen';

const LINK_URL = '/magic-link?token=mailed-token';

function mockValidLink(user = buildCurrentUser()) {
  mockApi('get', '/me', user);
  return mockApi('post', '/auth/magic/verify', { token: 'new', was_password_revoked: false });
}

it('uses the token once and takes a new user to profile setup', async () => {
  const calls = mockValidLink(buildCurrentUser({ is_profile_complete: false }));

  const { getPathname } = renderScreen(<MagicLinkScreen />, { url: LINK_URL, user: null });

  await waitFor(() => expect(getPathname()).toBe('/profile-setup'));
  expect(calls.map((call) => call.body)).toEqual([{ token: 'mailed-token' }]);
});

it('explains an expired link', async () => {
  mockApi('post', '/auth/magic/verify', buildErrorResponse(401, { code: 'link_expired' }));

  renderScreen(<MagicLinkScreen />, { url: LINK_URL, user: null });

  expect(await screen.findByText(/It has expired or was already used/)).toBeOnTheScreen();
});

it('can retry after a server error', async () => {
  mockApi('post', '/auth/magic/verify', buildErrorResponse(500));
  const { getPathname } = renderScreen(<MagicLinkScreen />, { url: LINK_URL, user: null });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockValidLink();

  await userEvent.press(retryButton);

  await waitFor(() => expect(getPathname()).toBe('/'));
});

it('waits for a connection', async () => {
  mockValidLink();
  const options = { url: LINK_URL, user: null, isOnline: false };
  const { getPathname } = renderScreen(<MagicLinkScreen />, options);
  expect(screen.getByText('We’ll sign you in as soon as you’re connected.')).toBeOnTheScreen();

  setOnline(true);

  await waitFor(() => expect(getPathname()).toBe('/'));
});

it('leaves the token unused when the user stays signed in', async () => {
  const calls = mockValidLink();
  const { getPathname } = renderScreen(<MagicLinkScreen />, { url: LINK_URL });

  await userEvent.press(screen.getByRole('button', { name: 'Stay signed in' }));

  expect(getPathname()).toBe('/');
  expect(calls).toHaveLength(0);
});
