import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { useAuthStore } from '@/stores/auth';
import { useRoleStore } from '@/stores/role';
import { buildCurrentUser, mockApi, renderScreen } from '@/testing';

import { ProfileScreen } from './ProfileScreen';

async function confirmSignOut() {
  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out?');
  const [, confirmButton] = screen.getAllByRole('button', { name: 'Sign out' });
  await userEvent.press(confirmButton!);
}

it('shows the guest rating', () => {
  renderScreen(<ProfileScreen />, {
    user: buildCurrentUser({ rating_avg: 4.83, rating_count: 6 }),
  });

  expect(screen.getByText('4.8 · 6 reviews as a guest')).toBeOnTheScreen();
});

it('switches the role', async () => {
  renderScreen(<ProfileScreen />);

  await userEvent.press(screen.getByRole('radio', { name: /Hosting/ }));

  expect(useRoleStore.getState().role).toBe('host');
});

it('revokes the token at sign-out', async () => {
  const calls = mockApi('post', '/auth/logout');
  renderScreen(<ProfileScreen />);

  await confirmSignOut();

  await waitFor(() => expect(calls[0]?.headers.get('Authorization')).toBe('Bearer test-token'));
});

it('signs out when the server is unreachable', async () => {
  const calls = mockApi('post', '/auth/logout', HttpResponse.error());
  renderScreen(<ProfileScreen />);

  await confirmSignOut();

  await waitFor(() => expect(calls).toHaveLength(1));
  expect(useAuthStore.getState().token).toBeNull();
});
