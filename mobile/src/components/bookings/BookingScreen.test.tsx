import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking, Platform } from 'react-native';

import type { Booking } from '@/services/bookings';
import { mockApi, pressButton, renderScreen, setOnline } from '@/testing';
import { buildBooking } from '@/testing/bookings';

import { BookingScreen } from './BookingScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const CANCELLED_BY_HOST: Partial<Booking> = {
  state: 'cancelled',
  cancelled_by: 'host',
  cancellation_reason: 'A pipe burst.',
  contact: null,
};

async function renderBooking(overrides: Partial<Booking> = {}) {
  mockApi('get', '/bookings/booking-1', buildBooking(overrides));
  const view = renderScreen(<BookingScreen />, {
    route: 'bookings/[id]',
    url: '/bookings/booking-1',
  });
  await screen.findByRole('heading', { name: 'Alfama Terrace' });
  return view;
}

it('shows the address, phone and arrival instructions of a confirmed booking', async () => {
  await renderBooking();

  expect(screen.getByText('Rua do Exemplo 14, Lisboa')).toBeOnTheScreen();
  expect(screen.getByText('+351 961 234 567')).toBeOnTheScreen();
  expect(screen.getByText('The key is in the lockbox.')).toBeOnTheScreen();
});

it('says that the stay is settled with the host', async () => {
  await renderBooking();

  expect(screen.getByText(/^Settled with the host/)).toBeOnTheScreen();
});

it('hides the contact details of a cached booking that has since ended', async () => {
  await renderBooking({ completes_at: '2020-01-01T00:00:00Z' });

  expect(screen.queryByText('Rua do Exemplo 14, Lisboa')).toBeNull();
});

it('opens the booked place', async () => {
  const { getPathname } = await renderBooking();

  await pressButton(/^See the place/);

  expect(getPathname()).toBe('/offers/response-1');
});

it('calls the other side', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderBooking();

  await pressButton('Call Inês');

  expect(openUrl).toHaveBeenLastCalledWith('tel:+351961234567');
});

it('opens the exact pin in the platform’s maps app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderBooking();

  await pressButton('Directions');

  expect(openUrl).toHaveBeenLastCalledWith(
    Platform.select({
      android: 'geo:38.7139,-9.1394?q=38.7139,-9.1394(Alfama%20Terrace)',
      ios: 'https://maps.apple.com/?ll=38.7139,-9.1394&q=Alfama%20Terrace',
    }),
  );
});

it('copies the address', async () => {
  await renderBooking();

  await pressButton('Copy address');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Rua do Exemplo 14, Lisboa');
});

it('opens the thread', async () => {
  const { getPathname } = await renderBooking();

  await pressButton('Message Inês');

  expect(getPathname()).toBe('/threads/response-1');
});

it('sends a host’s reason and their choice to keep the nights blocked', async () => {
  await renderBooking({ role: 'host' });
  const calls = mockApi('post', '/bookings/booking-1/cancel', buildBooking(CANCELLED_BY_HOST));

  await pressButton('Cancel booking');
  fireEvent.changeText(await screen.findByLabelText('Reason (optional)'), ' A pipe burst. ');
  await userEvent.press(screen.getByRole('switch', { name: 'Keep these nights blocked' }));
  await pressButton('Yes, cancel booking');

  await screen.findByText('Booking cancelled');
  expect(calls[0]?.body).toEqual({ reason: 'A pipe burst.', keep_nights_blocked: true });
});

it('does not offer a traveller to keep the nights blocked', async () => {
  await renderBooking();

  await pressButton('Cancel booking');

  await screen.findByLabelText('Reason (optional)');
  expect(screen.queryByRole('switch')).toBeNull();
});

it('disables cancellation while offline', async () => {
  await renderBooking();
  setOnline(false);

  await pressButton('Cancel booking');

  expect(await screen.findByRole('button', { name: 'Yes, cancel booking' })).toBeDisabled();
});

it('tells the traveller who cancelled and why, and offers to post again', async () => {
  await renderBooking({ ...CANCELLED_BY_HOST, allowed_actions: ['repost'] });

  expect(screen.getByText('Inês cancelled this booking')).toBeOnTheScreen();
  expect(screen.getByText('“A pipe burst.”')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Post again' })).toBeEnabled();
});

it('opens the review form after check-out', async () => {
  const { getPathname } = await renderBooking({ allowed_actions: ['review'] });

  await pressButton('Review');

  expect(getPathname()).toBe('/bookings/booking-1/review');
});
