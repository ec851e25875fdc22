import { screen, userEvent } from '@testing-library/react-native';

import { useAuthStore } from '@/stores/auth';
import { buildErrorResponse, buildPage, mockApi, pressButton, renderScreen } from '@/testing';
import { buildBooking } from '@/testing/bookings';

import { DeleteAccountScreen } from './DeleteAccountScreen';

const BOOKING = buildBooking({ id: 'booking-1' });

async function openConfirmation() {
  mockApi('get', '/bookings', buildPage([]));
  renderScreen(<DeleteAccountScreen />);
  const options = { name: 'Delete my account', disabled: false };
  await userEvent.press(await screen.findByRole('button', options));
  return screen.findByRole('button', { name: 'Delete for good' });
}

it('links to the booking that blocks the deletion', async () => {
  mockApi('get', '/bookings', buildPage([BOOKING]));
  const { getPathname } = renderScreen(<DeleteAccountScreen />);

  await pressButton(/Your trip/);

  expect(getPathname()).toBe('/bookings/booking-1');
});

it('ends the session once the account is deleted', async () => {
  mockApi('delete', '/me');

  await userEvent.press(await openConfirmation());

  expect(await screen.findByText('Your account is deleted.')).toBeOnTheScreen();
  expect(useAuthStore.getState().token).toBeNull();
});

it('shows a booking that was made while the screen was open', async () => {
  mockApi('delete', '/me', buildErrorResponse(409, { code: 'account_has_booking' }));
  const confirmButton = await openConfirmation();
  mockApi('get', '/bookings', buildPage([BOOKING]));

  await userEvent.press(confirmButton);

  expect(await screen.findByText('You have a confirmed booking')).toBeOnTheScreen();
});
