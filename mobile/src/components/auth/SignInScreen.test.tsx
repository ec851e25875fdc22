import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { useAuthStore } from '@/stores/auth';
import { buildCurrentUser, buildErrorResponse, mockApi, renderScreen } from '@/testing';

import { SignInScreen } from './SignInScreen';

function renderSignIn(isOnline = true) {
  return renderScreen(<SignInScreen />, { url: '/sign-in', user: null, isOnline });
}

async function submitCredentials(email = 'maya@example.com') {
  await userEvent.paste(screen.getByLabelText('E-mail'), email);
  await userEvent.paste(screen.getByLabelText('Password'), 'long phrase');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('starts a session with the trimmed address', async () => {
  const calls = mockApi('post', '/auth/login', { token: 'new-token' });
  mockApi('get', '/me', buildCurrentUser());
  renderSignIn();

  await submitCredentials(' maya@example.com ');

  await waitFor(() => expect(useAuthStore.getState().token).toBe('new-token'));
  expect(calls[0]?.body).toEqual({ email: 'maya@example.com', password: 'long phrase' });
});

it('refuses a malformed address without calling the API', async () => {
  renderSignIn();

  await submitCredentials('maya');

  expect(await screen.findByText('That doesn’t look like an e-mail address.')).toBeOnTheScreen();
});

it('explains a wrong password and keeps the input', async () => {
  mockApi('post', '/auth/login', buildErrorResponse(401, { code: 'wrong_credentials' }));
  renderSignIn();

  await submitCredentials();

  expect(await screen.findByText(/That e-mail and password don’t match/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('long phrase');
});

it('asks for a sign-in link without a password', async () => {
  mockApi('post', '/auth/magic');
  const { getPathname, getParams } = renderSignIn();

  await userEvent.paste(screen.getByLabelText('E-mail'), 'maya@example.com');
  await userEvent.press(screen.getByRole('button', { name: 'E-mail me a sign-in link' }));

  await waitFor(() => expect(getPathname()).toBe('/sign-in-code'));
  expect(getParams().email).toBe('maya@example.com');
});

it('disables both ways to sign in while offline, and says why', () => {
  renderSignIn(false);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'E-mail me a sign-in link' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to sign in.')).toBeOnTheScreen();
});
