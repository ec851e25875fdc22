import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildCurrentUser, buildErrorResponse, mockApi, renderScreen } from '@/testing';

import { PasswordScreen } from './PasswordScreen';

async function saveNewPassword() {
  await userEvent.paste(screen.getByLabelText('New password'), 'another long phrase');
  await userEvent.press(screen.getByRole('button', { name: 'Save password' }));
}

it('sets a first password without asking for the current one', async () => {
  mockApi('put', '/me/password');
  const user = buildCurrentUser({ has_password: false, is_current_password_required: false });
  const { getPathname } = renderScreen(<PasswordScreen />, { user });

  await saveNewPassword();

  await waitFor(() => expect(getPathname()).toBe('/profile'));
});

it('says when the current password is wrong', async () => {
  const error = { code: 'wrong_password', attr: 'current_password' };
  mockApi('put', '/me/password', buildErrorResponse(400, error));
  const user = buildCurrentUser({ is_current_password_required: true });
  renderScreen(<PasswordScreen />, { user });

  await userEvent.paste(screen.getByLabelText('Current password'), 'wrong');
  await saveNewPassword();

  expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
});
