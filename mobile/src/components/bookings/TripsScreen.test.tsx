import { screen, userEvent } from '@testing-library/react-native';

import type { Booking, BookingGroup } from '@/services/bookings';
import { buildPage, mockApi, pressButton, renderScreen } from '@/testing';
import { buildBooking } from '@/testing/bookings';
import { buildBadges } from '@/testing/notifications';

import { TripsScreen } from './TripsScreen';

function renderTrips(groups: Partial<Record<BookingGroup | 'awaitingReview', Booking[]>>) {
  mockApi('get', '/badges', buildBadges());
  mockApi('get', '/bookings/awaiting-review', buildPage(groups.awaitingReview ?? []));
  mockApi('get', '/bookings', ({ query }) => buildPage(groups[query.group as BookingGroup] ?? []));
  return renderScreen(<TripsScreen />, { route: 'trips', url: '/trips' });
}

it('separates the current stay from the upcoming ones', async () => {
  renderTrips({
    confirmed: [buildBooking({ has_started: true }), buildBooking({ id: 'booking-2' })],
  });

  expect(await screen.findByRole('heading', { name: 'Staying now' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Coming up' })).toBeOnTheScreen();
});

it('opens a past trip', async () => {
  const { getPathname } = renderTrips({ past: [buildBooking({ state: 'completed' })] });

  await userEvent.press(await screen.findByRole('tab', { name: 'Past' }));
  await pressButton(/Alfama Terrace/);

  expect(getPathname()).toBe('/bookings/booking-1');
});

it('prompts for a review even when no trip is upcoming', async () => {
  const { getPathname } = renderTrips({ awaitingReview: [buildBooking()] });
  await screen.findByText('No trips booked');

  await pressButton(/How was Alfama Terrace/);

  expect(getPathname()).toBe('/bookings/booking-1/review');
});
