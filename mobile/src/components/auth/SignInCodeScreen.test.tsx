import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { usePasswordNoticeStore } from '@/stores/password-notice';
import { buildCurrentUser, buildErrorResponse, mockApi, renderScreen } from '@/testing';

import { SignInCodeScreen } from './SignInCodeScreen';

function renderCodeEntry() {
  renderScreen(<SignInCodeScreen />, { url: '/sign-in-code?email=maya@example.com', user: null });
  return screen.getByLabelText('6-digit code');
}

function mockWrongCode() {
  return mockApi('post', '/auth/magic/verify', buildErrorResponse(401, { code: 'wrong_code' }));
}

it('submits a pasted code without its spaces', async () => {
  const calls = mockWrongCode();

  await userEvent.paste(renderCodeEntry(), ' 482 913 ');

  await screen.findByText(/That code isn’t right/);
  expect(calls.map((call) => call.body)).toEqual([{ email: 'maya@example.com', code: '482913' }]);
});

it('spends no attempt on a seventh digit', async () => {
  const calls = mockWrongCode();
  const input = renderCodeEntry();
  await userEvent.paste(input, '482913');
  await screen.findByText(/That code isn’t right/);

  await userEvent.type(input, '7');

  expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
  expect(calls).toHaveLength(1);
});

it('records that the sign-in revoked the password', async () => {
  mockApi('post', '/auth/magic/verify', { token: 'new-token', was_password_revoked: true });
  mockApi('get', '/me', buildCurrentUser());

  await userEvent.paste(renderCodeEntry(), '482913');

  await waitFor(() => expect(usePasswordNoticeStore.getState().isPending).toBe(true));
});

it('clears the old code when a new mail is sent', async () => {
  mockApi('post', '/auth/magic');
  const input = renderCodeEntry();
  await userEvent.paste(input, '482');

  await userEvent.press(screen.getByRole('button', { name: 'Send a new e-mail' }));

  await screen.findByText('We sent a new link and code.');
  expect(input).toHaveDisplayValue('');
});
