import { screen, userEvent } from '@testing-library/react-native';

import { buildErrorResponse, mockApi, renderScreen } from '@/testing';

import { SignUpScreen } from './SignUpScreen';

async function renderSignUp() {
  const about = { terms_url: 'https://example.com/terms', privacy_url: null, data_credits: [] };
  mockApi('get', '/about', about);
  renderScreen(<SignUpScreen />, { url: '/sign-up?email=maya@example.com', user: null });
  await screen.findByRole('link', { name: 'Terms of use' });
}

async function submitPassword(password: string) {
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', { name: 'Create account' }));
}

it('omits a link that the operator has not configured', async () => {
  await renderSignUp();

  expect(screen.queryByRole('link', { name: 'Privacy policy' })).not.toBeOnTheScreen();
});

it('refuses a short password', async () => {
  await renderSignUp();

  await submitPassword('short');

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
});

it('says when the address already has an account', async () => {
  mockApi('post', '/auth/signup', buildErrorResponse(400, { code: 'email_taken', attr: 'email' }));
  await renderSignUp();

  await submitPassword('long phrase');

  expect(await screen.findByText(/This address already has an account/)).toBeOnTheScreen();
});
